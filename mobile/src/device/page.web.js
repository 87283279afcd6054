const LOOK_FOR_RELEASE_MS = 60 * 60_000;
const LEFT_ALONE_MS = 60_000;
const RETRY_MS = 1000;

/** Browsers withhold the cryptography that signing in needs from pages on plain HTTP, except at localhost. */
export const needsHttps = !window.isSecureContext;

let lastUsed = -Infinity;
for (const name of ['pointerdown', 'click', 'keydown', 'wheel'])
  window.addEventListener(name, () => (lastUsed = Date.now()), { capture: true, passive: true });

/** A page is reloaded into a new release, or restored with its browser, whether or not anybody is there. */
export const mayHaveOpenedItself = () =>
  lastUsed < 0 && ['reload', 'back_forward'].includes(performance.getEntriesByType('navigation')[0]?.type);

export function watchOnline(onChange) {
  for (const name of ['online', 'offline']) window.addEventListener(name, onChange);
}

const asking = new AbortController();

/** Has the browser ask before the tab is closed or reloaded, whenever `wouldLoseWork()`. */
export const askBeforeLeaving = (wouldLoseWork) =>
  window.addEventListener('beforeunload', (event) => wouldLoseWork() && event.preventDefault(), {
    signal: asking.signal,
  });

export function reloadPage() {
  asking.abort();
  window.location.reload();
}

/**
 * Installs the service worker that holds the app for use with no signal. When it has fetched a new release, the page
 * reloads into that as soon as nobody is using it and `wouldLoseWork()` is false.
 */
export function keepAppCurrent(wouldLoseWork) {
  const { serviceWorker } = navigator;
  if (!serviceWorker || __DEV__) return;

  const unattended = () => document.hidden || Date.now() - lastUsed > LEFT_ALONE_MS;
  const midway = () =>
    wouldLoseWork() || location.pathname.endsWith('/callback') || document.querySelector('[role=dialog]');

  let { controller } = serviceWorker;
  let waiting;
  serviceWorker.addEventListener('controllerchange', () => {
    // The first worker holds the release that is already running.
    if (controller) waiting ??= setInterval(() => unattended() && !midway() && reloadPage(), RETRY_MS);
    ({ controller } = serviceWorker);
  });

  // Fetching the app a second time must not slow the first screen.
  const loaded = new Promise((resolve) =>
    document.readyState === 'complete' ? resolve() : window.addEventListener('load', resolve),
  );
  const registered = loaded.then(() => serviceWorker.register('/app/sw.js', { scope: '/' })).catch(() => {});
  const look = () => registered.then((registration) => registration?.update()).catch(() => {});
  document.addEventListener('visibilitychange', () => document.hidden || look());
  window.addEventListener('online', look);
  setInterval(look, LOOK_FOR_RELEASE_MS);
}
