// A tab keeps to itself, so that a shared computer keeps nothing and two tabs can be two people. With "Keep me signed
// in", or from the home screen, it uses the storage that lasts, and that other tabs share.

const CHOICE = 'keep-signed-in';
const SETTLE_MS = 200;

const fromHomeScreen = window.matchMedia('(display-mode: standalone)').matches || navigator.standalone === true;

// A new tab joins a kept sign-in, if there is one.
const hasOwnSignIn = () => ['credentials', 'pending-sign-in'].some((key) => sessionStorage.getItem(key));
const isLasting = () => (sessionStorage.getItem(CHOICE) ? sessionStorage.getItem(CHOICE) === 'true' : !hasOwnSignIn());

const shelf = isLasting() ? localStorage : sessionStorage;
const lastSeen = new Map();

export const ownDisk = sessionStorage;

export const disk = {
  getItem: (key) => lastSeen.set(key, shelf.getItem(key)).get(key),
  setItem(key, text) {
    // Writing back what was read from another tab would undo what it has written since.
    if (lastSeen.get(key) === text) return;
    shelf.setItem(key, text);
    lastSeen.set(key, text);
  },
  removeItem(key) {
    shelf.removeItem(key);
    lastSeen.delete(key);
  },
};

export const keeping = {
  isOptional: !fromHomeScreen,
  lasts: shelf === localStorage,
  /** It holds from the next page load, which the sign-in page's return is. */
  choose: (keep) => sessionStorage.setItem(CHOICE, String(keep || fromHomeScreen)),
};

/** Returns the function that stops listening. */
export function onOtherTabsWrite(key, handler) {
  const hear = (event) => event.storageArea === shelf && [key, null].includes(event.key) && handler();
  window.addEventListener('storage', hear);
  return () => window.removeEventListener('storage', hear);
}

/** The lock is held a little longer than the work, since a write takes a moment to show in other tabs. */
export function oneTabAtATime(work) {
  if (shelf !== localStorage || !navigator.locks) return work();
  const settle = () => new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
  return new Promise((resolve, reject) => {
    navigator.locks.request('supply-teacher-jobs', () => work().then(resolve, reject).then(settle)).catch(reject);
  });
}
