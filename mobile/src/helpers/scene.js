// When what is under the finger is replaced: by another screen, or by a sheet or a banner coming or going.

const DOUBLE_TAP_MS = 500;
export const FINGER = 56;

const watchers = new Set();
let lastPress;

/** Calls `watcher(depth)` at each change. Returns the function that stops it. */
export function watchScene(watcher) {
  watchers.add(watcher);
  return () => void watchers.delete(watcher);
}

/** `depth` is how far down the window the change reaches. */
export function sceneChanged(depth = Infinity) {
  if (lastPress && lastPress.y < depth) lastPress.overtaken = true;
  for (const watcher of [...watchers]) watcher(depth);
}

/** The last press, as `{x, y, until}`, while another in its place would be a double tap's second half on something new. */
export const echoZone = () => (lastPress?.overtaken && performance.now() < lastPress.until ? lastPress : undefined);

/** Notes a press, and says whether it is such a second half. A key or a screen reader presses at no place. */
export function isEcho(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x && !y) return false;
  // By the events' own times, since drawing a new screen can keep the second tap waiting.
  const soon = lastPress?.overtaken && event.timeStamp - lastPress.at < DOUBLE_TAP_MS;
  if (soon && Math.hypot(x - lastPress.x, y - lastPress.y) < FINGER / 2) return true;
  lastPress = { x, y, at: event.timeStamp, until: performance.now() + DOUBLE_TAP_MS };
  return false;
}
