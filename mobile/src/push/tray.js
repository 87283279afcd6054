import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { stored } from '@/device/storage';

// The phone's notification tray. Every notification is local: no push token is asked for, so no vendor is involved.

const ACCEPT = 'accept';
const OFFER_CATEGORY = 'offer';
const { AndroidImportance, IosAuthorizationStatus } = Notifications;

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
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('jobs', {
      name: 'Jobs and changes',
      importance: AndroidImportance.MAX,
    });
    await Notifications.setNotificationChannelAsync('quiet', {
      name: 'Reworded alerts',
      importance: AndroidImportance.LOW,
    });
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

export const tray = {
  /** 'granted', 'denied' or 'unasked'. */
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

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
    if ((await tray.permission()) !== 'granted') return;
    await prepared();
    await Notifications.scheduleNotificationAsync({
      identifier: key,
      content: {
        title,
        body,
        data: { ...data, quietly },
        sound: !quietly,
        interruptionLevel: quietly ? 'passive' : 'active',
        ...(data.acceptable && { categoryIdentifier: OFFER_CATEGORY }),
      },
      trigger: Platform.OS === 'android' ? { channelId: quietly ? 'quiet' : 'jobs' } : null,
    });
  },

  dismiss: (key) => Notifications.dismissNotificationAsync(key),

  /** Calls `handler(data, {accept})` once for each tap, the one that started the app included. */
  onTap(handler) {
    let queue = Promise.resolve();
    async function handle({ actionIdentifier, notification: { date, request } }) {
      Notifications.clearLastNotificationResponse();
      // One tap can be reported twice, and again when Android restarts the app from its list of recent apps.
      const tap = [request.identifier, date, actionIdentifier].join();
      if (!request.content.data?.offers || tap === (await stored.lastAlertTap.read())) return;
      await stored.lastAlertTap.write(tap);
      handler(request.content.data, { accept: actionIdentifier === ACCEPT });
      await tray.dismiss(request.identifier);
    }
    const enqueue = (response) => {
      if (response) queue = queue.then(() => handle(response)).catch((error) => console.warn(error));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(enqueue);
    enqueue(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
