import disk from './disk';
import vault from './vault';

// The one door to what the app keeps on the device.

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
});

export const stored = {
  credentials: slot(vault, 'credentials'),
  pendingSignIn: slot(vault, 'pending-sign-in'),
  savedData: slot(disk, 'saved-data'),
  shownAlerts: slot(disk, 'shown-alerts'),
  lastAlertTap: slot(disk, 'last-alert-tap'),
  instantAlerts: slot(disk, 'instant-alerts'),
  drafts: (userId) => slot(disk, `drafts-${userId}`),
};

/** All that belongs to a sign-in. Drafts belong to a user, and outlast one that merely expired. */
export const forgetSignIn = () =>
  Promise.all([stored.savedData, stored.shownAlerts, stored.instantAlerts].map((each) => each.remove()));
