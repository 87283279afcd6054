import { AppState, Platform } from 'react-native';

// Notices a view being moved by anything but a scroll, whatever the cause and wherever it lies.

const LOOK_EVERY_MS = 100;
const SLIGHT = 8;

/**
 * Scrolling changes neither `laidAt` nor `room`, the height of all that the view is inside. Asking is slow, so views that
 * are looked at together share what is `known` of the views around them.
 */
function layoutOf(view, known) {
  if (!view) return { laidAt: 0, room: 0 };
  if (!known.has(view)) {
    const { laidAt, room } = layoutOf(view.offsetParent, known);
    known.set(view, { laidAt: laidAt + view.offsetTop, room: room + view.offsetHeight });
  }
  return known.get(view);
}

/** `top` is in the window, and is of the view's centre, which stays put while a press shrinks it. */
function placeOf(node, known = new Map()) {
  const box = node?.getBoundingClientRect?.();
  return box?.height ? { top: box.top + box.height / 2, ...layoutOf(node, known) } : undefined;
}

// A scrolled list also slips down when it loses a row further on.
const isShift = (was, now) =>
  Math.abs(now.top - was.top) > SLIGHT && (Math.abs(now.laidAt - was.laidAt) > SLIGHT || now.room < was.room - SLIGHT);

const looks = new Set();
let stopLooking;

function lookAtAll() {
  if (AppState.currentState === 'background') return;
  const known = new Map();
  for (const look of looks) look(known);
}

function startLooking() {
  const timer = setInterval(lookAtAll, LOOK_EVERY_MS);
  // A browser can also say that the page has changed, in time for the frame that shows it.
  let frame;
  function lookInNextFrame() {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(lookAtAll);
  }
  const observer = Platform.OS === 'web' ? new MutationObserver(lookInNextFrame) : undefined;
  observer?.observe(document.body, { childList: true, subtree: true });
  return () => {
    clearInterval(timer);
    observer?.disconnect();
  };
}

/** Calls `onShift` when `node` has moved. Gives `look()`, which checks now, `isAbove(depth)` and `stop()`. */
export function watchMovement(node, onShift) {
  let place = placeOf(node);
  function look(known) {
    const was = place;
    place = placeOf(node, known);
    if (was && place && isShift(was, place)) onShift();
  }

  if (!looks.size) stopLooking = startLooking();
  looks.add(look);
  return {
    look,
    isAbove: (depth) => (node?.getBoundingClientRect?.().top ?? 0) < depth,
    stop() {
      looks.delete(look);
      if (!looks.size) stopLooking();
    },
  };
}
