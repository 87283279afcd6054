import { createContext, use, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { addControl, overlap } from '@/helpers/aim';
import { doubleTapLeft, spotOf } from '@/helpers/scene';

const MOMENT_MS = 400;
const ANYWHERE = { left: -Infinity, right: Infinity, top: -Infinity, bottom: Infinity };

/** The screen, sheet or banner that a control is on: see helpers/aim.js. */
export const Layer = createContext({ current: true });

/**
 * Makes a control known, through the `ref` to put on it. With a `guard`, `admits(event)` is false for a press on a spot
 * that another control had a moment ago, and for any press in the moment after `guard` changes.
 */
export function usePressGuard(guard, disabled) {
  const ref = useRef(null);
  const layer = use(Layer);
  const doubts = useRef([]);
  const meant = useRef(guard);
  const [wary, setWary] = useState(false);

  useLayoutEffect(() => {
    function beware(box) {
      const doubt = { box };
      doubts.current.push(doubt);
      setWary(true);
      function settle() {
        doubts.current = doubts.current.filter((other) => other !== doubt);
        setWary(doubts.current.length > 0);
      }
      setTimeout(settle, Math.max(MOMENT_MS, doubleTapLeft()));
    }
    if (guard && guard !== meant.current) beware(ANYWHERE);
    meant.current = guard;
    return addControl({ node: ref.current, layer, beware: guard ? beware : undefined });
  }, [guard, layer]);

  // react-native-web makes the prop a real `disabled`, which would swallow the press that is owed a nudge.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web' || disabled || !wary) return undefined;
    const node = ref.current;
    node.setAttribute('aria-disabled', 'true');
    return () => node.removeAttribute('aria-disabled');
  }, [wary, disabled]);

  function admits(event) {
    const { x = 0, y = 0 } = spotOf(event);
    return !doubts.current.some(({ box }) => overlap(box, { left: x, right: x, top: y, bottom: y }));
  }
  return { ref, wary, admits };
}
