import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { AppState, Linking, Platform } from 'react-native';
import { stored } from '@/device/storage';

// The phone's notification tray. Every notification is local: no push token is asked for, so no vendor is involved.

const ACCEPT = 'accept';
const OFFER_CATEGORY = 'offer';
const POSTED_WITHIN_MS = 2000;
const android = Platform.OS === 'android';
const { AndroidImportance, IosAuthorizationStatus } = Notifications;

// On Android the channel alone decides whether an alert pops up. One that exists on a phone cannot be changed, so a
// change here needs a new id, and the old one retired.
const CHANNELS = {
  alerts: { name: 'Jobs and changes', importance: AndroidImportance.MAX, enableVibrate: true },
  'in-front': { name: 'While the app is open', importance: AndroidImportance.DEFAULT, enableVibrate: true },
  quiet: { name: 'Silent alerts', importance: AndroidImportance.LOW },
};
const RETIRED_CHANNEL = 'jobs';

// While the app is open it drops its own banner, so the system only lists the alert and sounds it.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: !request.content.data?.quietly,
    shouldSetBadge: false,
  }),
});

async function setUp() {
  if (android) {
    for (const [id, channel] of Object.entries(CHANNELS)) await Notifications.setNotificationChannelAsync(id, channel);
    await Notifications.deleteNotificationChannelAsync(RETIRED_CHANNEL);
  }
  // An action reaches an app that was closed only by opening it.
  await Notifications.setNotificationCategoryAsync(OFFER_CATEGORY, [
    {
      identifier: ACCEPT,
      buttonTitle: 'Accept',
      options: { opensAppToForeground: true, isAuthenticationRequired: true },
    },
  ]);
}

let ready;
const prepared = () => (ready ??= setUp());

// Android 13 reports 'denied' before it has ever asked, so only canAskAgain tells the two apart.
function permissionOf({ status, canAskAgain, ios }) {
  if (status === 'granted' || ios?.status === IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

const isSwitchedOff = async (channelId) =>
  android && (await Notifications.getNotificationChannelAsync(channelId))?.importance === AndroidImportance.NONE;

/** Scheduling resolves before the system has posted. This asks until it has, as timers can stall in the background. */
async function isPosted(key, showing) {
  const deadline = Date.now() + POSTED_WITHIN_MS;
  // The last look begins after the deadline, in case drawing a screen took all the time.
  for (let last = false; !last;) {
    last = Date.now() >= deadline;
    if ((await tray.list()).some((alert) => alert.key === key && alert.data.showing === showing)) return true;
  }
  return false;
}

export const tray = {
  inFront: () => AppState.currentState === 'active',

  /** 'granted', 'denied' or 'unasked'. A browser can also be 'unavailable'. */
  async permission() {
    const permission = permissionOf(await Notifications.getPermissionsAsync());
    return permission === 'granted' && (await isSwitchedOff('alerts')) ? 'denied' : permission;
  },

  async askPermission() {
    await prepared(); // Android 13 shows no prompt until a channel exists.
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  async list() {
    const requests = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request);
    return requests
      .filter(({ content }) => content.data?.offers)
      .map(({ identifier, content: { title, body, data } }) => ({ key: identifier, title, body, data }));
  },

  async show({ key, title, body, data }, { quietly }) {
    if ((await tray.permission()) !== 'granted') return false;
    await prepared();
    const loudChannel = tray.inFront() ? 'in-front' : 'alerts';
    const channelId = quietly ? 'quiet' : loudChannel;
    if (await isSwitchedOff(channelId)) return false;

    const showing = randomUUID();
    await Notifications.scheduleNotificationAsync({
      identifier: key,
      content: {
        title,
        body,
        data: { ...data, quietly, showing },
        sound: !quietly,
        interruptionLevel: quietly ? 'passive' : 'active',
        ...(data.acceptable && { categoryIdentifier: OFFER_CATEGORY }),
      },
      trigger: android ? { channelId } : null,
    });
    // An iPhone can be set to show banners and list nothing.
    return (await isPosted(key, showing)) || !android;
  },

  dismiss: (key) => Notifications.dismissNotificationAsync(key),

  /** Calls `handler({key, data}, {accept})` once for each tap, the one that started the app included. */
  onTap(handler) {
    const inTurn = pLimit(1);
    async function handle({ actionIdentifier, notification: { date, request } }) {
      Notifications.clearLastNotificationResponse();
      // One tap can be reported twice, and again when Android restarts the app from its list of recent apps.
      const tap = [request.identifier, date, actionIdentifier].join();
      if (!request.content.data?.offers || tap === (await stored.lastAlertTap.read())) return;
      await stored.lastAlertTap.write(tap);
      handler({ key: request.identifier, data: request.content.data }, { accept: actionIdentifier === ACCEPT });
    }
    const enqueue = (response) => {
      if (response) inTurn(handle, response).catch((error) => console.warn(error));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(enqueue);
    enqueue(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
