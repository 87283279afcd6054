import { disk, onOtherTabsWrite, ownDisk } from './disk';
import { ownVault, vault } from './vault';

// The one door to what the app keeps on the device. A browser's tabs may share `disk` and `vault`, but never their own.

const slot = (store, key) => ({
  async read() {
    const text = await store.getItem(key);
    try {
      return JSON.parse(text);
    } catch {
      return null; // What cannot be understood is dropped. A store that cannot be opened still throws.
    }
  },
  write: async (value) => store.setItem(key, JSON.stringify(value)),
  remove: async () => store.removeItem(key),
  /** Calls `handler` when another tab changes it. Returns the function that stops that. */
  watch: (handler) => onOtherTabsWrite(key, handler),
});

export const stored = {
  credentials: slot(vault, 'credentials'),
  pendingSignIn: slot(ownVault, 'pending-sign-in'),
  // Set when the server ends a sign-in, for Welcome to say so even if that happened with no screen.
  signInRefused: slot(ownDisk, 'sign-in-refused'),
  // Set from asking for the account to be deleted until the outcome is known.
  deletionAsked: slot(disk, 'deletion-asked'),
  savedData: slot(disk, 'saved-data'),
  shownAlerts: slot(ownDisk, 'shown-alerts'),
  lastAlertTap: slot(disk, 'last-alert-tap'),
  instantAlerts: slot(disk, 'instant-alerts'),
  drafts: (userId) => slot(disk, `drafts-${userId}`),
};

const OF_A_SIGN_IN = ['savedData', 'shownAlerts', 'instantAlerts', 'signInRefused', 'deletionAsked'];

/** All that belongs to a sign-in. Drafts belong to a user, and outlast one that merely expired. */
export const forgetSignIn = () => Promise.all(OF_A_SIGN_IN.map((name) => stored[name].remove()));
