import { handlerSet } from './create-service';

// The browser's notifications. A page keeps its own list of them, and takes them with it when it closes.

const showing = new Map();
const taps = handlerSet();
const STATES = { granted: 'granted', default: 'unasked' };

window.addEventListener('pagehide', () => showing.forEach(({ notification }) => notification?.close()));

const tapped = (alert) => taps.call(alert, { accept: false });

navigator.serviceWorker?.addEventListener('message', ({ data }) => data.tapped && tapped(data.tapped));

/** Phones' browsers raise notifications only through a service worker, which also hears the tap: see public/taps.js. */
async function raise(title, options) {
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      tapped(options.data);
    };
    return { notification };
  } catch {
    const worker = await navigator.serviceWorker.getRegistration();
    await worker.showNotification(title, options);
    const [notification] = await worker.getNotifications({ tag: options.tag });
    return { notification };
  }
}

export const tray = {
  inFront: () => document.visibilityState === 'visible',

  // An iPhone's browser has no notifications, and no page has them over plain HTTP.
  permission: async () =>
    window.Notification && window.isSecureContext ? (STATES[Notification.permission] ?? 'denied') : 'unavailable',

  askPermission: async () => STATES[await Notification.requestPermission()] ?? 'denied',

  list: async () => [...showing.values()].map(({ alert }) => alert),

  async show(alert, { quietly }) {
    if ((await tray.permission()) !== 'granted') return false;
    const { key, title, body, data } = alert;
    // Tabs that share a sign-in raise the same tag, which the browser shows and sounds once.
    const tag = `${key}-${data.ids[0]}`;
    if (showing.get(key)?.tag !== tag) await tray.dismiss(key);

    const raised = await raise(title, { body, data: alert, tag, silent: quietly, icon: '/app/icons/192.png' }).catch(
      () => {},
    );
    if (!raised) return false;
    const { notification } = raised;
    showing.set(key, { alert, tag, notification });
    if (notification)
      notification.onclose = () => showing.get(key)?.notification === notification && showing.delete(key);
    return true;
  },

  async dismiss(key) {
    showing.get(key)?.notification?.close();
    showing.delete(key);
  },

  onTap: taps.add,
};
