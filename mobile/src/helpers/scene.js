// When what is under the finger is replaced: by another screen, a sheet coming or going, or a banner being closed.

export const DOUBLE_TAP_MS = 500;
export const FINGER = 56;

const watchers = new Set();
let lastPress;

/** Calls `watcher` at each change. Returns the function that stops it. */
export function watchScene(watcher) {
  watchers.add(watcher);
  return () => void watchers.delete(watcher);
}

export function sceneChanged() {
  if (lastPress) lastPress.overtaken = true;
  for (const watcher of [...watchers]) watcher();
}

/** A key or a screen reader presses at no place. */
export const spotOf = (event) => ({ x: event?.nativeEvent?.pageX, y: event?.nativeEvent?.pageY });

/** For how many more milliseconds a press could be a double tap's second half. */
export const doubleTapLeft = () => (lastPress?.until ?? 0) - performance.now();

/** The last press, as `{x, y, until}`, while another in its place would be a double tap's second half on something new. */
export const echoZone = () => (lastPress?.overtaken && doubleTapLeft() > 0 ? lastPress : undefined);

/** Notes a press, and says whether it is such a second half. */
export function isEcho(event) {
  const { x, y } = spotOf(event);
  if (!x && !y) return false;
  // By the events' own times, since drawing a new screen can keep the second tap waiting.
  const soon = lastPress?.overtaken && event.timeStamp - lastPress.at < DOUBLE_TAP_MS;
  if (soon && Math.hypot(x - lastPress.x, y - lastPress.y) < FINGER / 2) return true;
  lastPress = { x, y, at: event.timeStamp, until: performance.now() + DOUBLE_TAP_MS };
  return false;
}
