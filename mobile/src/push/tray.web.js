import { handlerSet } from './create-service';

// The browser's notifications. A page cannot list them, so it keeps its own, and takes them with it when it closes.

const showing = new Map();
const taps = handlerSet();
const STATES = { granted: 'granted', default: 'unasked' };

window.addEventListener('pagehide', () => showing.forEach(({ notification }) => notification.close()));

export const tray = {
  permission: async () => STATES[window.Notification?.permission] ?? 'denied',
  askPermission: async () => STATES[await Notification.requestPermission()] ?? 'denied',

  list: async () => [...showing.values()].map(({ alert }) => alert),

  async show(alert, { quietly }) {
    if ((await tray.permission()) !== 'granted') return;
    let notification;
    try {
      notification = new Notification(alert.title, {
        body: alert.body,
        tag: alert.key,
        silent: quietly,
        renotify: !quietly,
      });
    } catch {
      return; // Chrome on Android allows them only from a service worker. The banner in the app still shows.
    }
    showing.set(alert.key, { alert, notification });
    notification.onclose = () => showing.get(alert.key)?.notification === notification && showing.delete(alert.key);
    notification.onclick = () => {
      window.focus();
      taps.call(alert.data, { accept: false });
      tray.dismiss(alert.key);
    };
  },

  async dismiss(key) {
    showing.get(key)?.notification.close();
    showing.delete(key);
  },

  onTap: taps.add,
};
