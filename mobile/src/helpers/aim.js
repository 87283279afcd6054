import { Dimensions } from 'react-native';

// Finds the guarded controls that have just come where a finger may be aiming at something else.

/**
 * Controls take each other's places only within a layer: a screen or a sheet. A layer is `{current}`, which says whether
 * it is in sight. The banner's lies over all the others.
 */
export const BANNER = { current: true };

const controls = new Set();

/** Takes `{node, layer}` and, if it is guarded, `beware(box)`. Returns the function that removes it. */
export function addControl(control) {
  controls.add(control);
  return () => void controls.delete(control);
}

export const boxOf = (node) => node?.getBoundingClientRect?.();
export const overlap = (a, b) => a?.left < b?.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Where each control in sight is now. */
export function survey() {
  const { width, height } = Dimensions.get('window');
  // With a margin, since a phone's window leaves out its system bars.
  const around = { left: -width, right: 2 * width, top: -height, bottom: 2 * height };
  const boxes = [...controls].filter(({ layer }) => layer.current).map((control) => [control, boxOf(control.node)]);
  return new Map(boxes.filter(([, box]) => overlap(box, around)));
}

/** Warns each guarded control that has appeared, moved or been uncovered since `before` of what was in its place. */
export function warnSince(before) {
  const lifted = [...before].filter(([other]) => other.layer === BANNER && !controls.has(other));
  for (const [control, box] of survey()) {
    if (!control.beware) continue;
    const was = before.get(control);
    const came = was?.top !== box?.top || was?.left !== box?.left;
    const displaced = came
      ? [...before].filter(([other]) => other !== control && [other.layer, BANNER].includes(control.layer))
      : [];
    for (const [, place] of [...displaced, ...lifted]) if (overlap(box, place)) control.beware(place);
  }
}

/** Warns each guarded control, other than `node`, that lies in this `place`. */
export function warnAt(place, node) {
  for (const [control, box] of survey()) if (control.node !== node && overlap(box, place)) control.beware?.(place);
}
