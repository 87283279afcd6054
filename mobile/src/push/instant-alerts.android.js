import NetInfo from '@react-native-community/netinfo';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';
import { stored } from '@/device/storage';
import { pushService } from './service';

// A foreground service. It does no work of its own: it keeps the app's JavaScript, and so its socket, alive.

const ID = 'instant-alerts';
let finish;

notifee.registerForegroundService(async () => {
  const stopWatching = NetInfo.addEventListener(({ isConnected }) => isConnected && pushService.wake());
  pushService.register();
  await new Promise((resolve) => (finish = resolve));
  stopWatching();
});

// The library insists on a handler. A tap on the service's own notification only opens the app.
notifee.onBackgroundEvent(async () => {});

async function start() {
  if (finish) return;
  await notifee.displayNotification({
    id: ID,
    title: 'Instant alerts are on',
    body: 'New jobs will reach you as soon as they are posted.',
    android: {
      channelId: await notifee.createChannel({ id: ID, name: 'Instant alerts', importance: AndroidImportance.LOW }),
      smallIcon: 'notification_icon',
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
      ongoing: true,
      pressAction: { id: 'default' },
    },
  });
}

export const instantAlerts = {
  /** True or false, or null if the teacher has not yet been asked. */
  isOn: () => stored.instantAlerts.read(),

  async set(on) {
    await (on ? start() : instantAlerts.stop());
    await stored.instantAlerts.write(on);
  },

  async stop() {
    finish?.();
    finish = undefined;
    await notifee.stopForegroundService();
  },

  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
};
