import { AppState, Platform } from 'react-native';

// Notices a view being moved by anything but a scroll, whatever the cause and wherever it lies.

const LOOK_EVERY_MS = 100;
const SLIGHT = 8;

/** `top` is in the window. Scrolling changes neither `laidAt` nor `room`, the height of all that the view is inside. */
function placeOf(node) {
  const box = node?.getBoundingClientRect?.();
  if (!box?.height) return undefined;
  // From its centre, which stays put while a press shrinks it.
  const place = { top: box.top + box.height / 2, laidAt: 0, room: 0 };
  for (let view = node; view; view = view.offsetParent) {
    place.laidAt += view.offsetTop;
    place.room += view.offsetHeight;
  }
  return place;
}

// A scrolled list also slips down when it loses a row further on.
const isShift = (was, now) =>
  Math.abs(now.top - was.top) > SLIGHT && (Math.abs(now.laidAt - was.laidAt) > SLIGHT || now.room < was.room - SLIGHT);

const looks = new Set();
const lookAtAll = () => AppState.currentState === 'background' || looks.forEach((look) => look());
let stopLooking;

function startLooking() {
  const timer = setInterval(lookAtAll, LOOK_EVERY_MS);
  // A browser can also say at once that the page has changed.
  const observer = Platform.OS === 'web' ? new MutationObserver(lookAtAll) : undefined;
  observer?.observe(document.body, { childList: true, subtree: true });
  return () => {
    clearInterval(timer);
    observer?.disconnect();
  };
}

/** Calls `onShift` when `node` has moved. Gives `look()`, which checks now, `isAbove(depth)` and `stop()`. */
export function watchMovement(node, onShift) {
  let place = placeOf(node);
  function look() {
    const was = place;
    place = placeOf(node);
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
