import NetInfo from '@react-native-community/netinfo';
import pLimit from 'p-limit';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';
import { stored } from '@/device/storage';
import { pushService } from './service';
import { tray } from './tray';

// A foreground service. It does no work of its own: it keeps the app's JavaScript, and so its socket, alive.

const ID = 'instant-alerts';
let started = false;
let finish;

notifee.registerForegroundService(async () => {
  const stopWatching = NetInfo.addEventListener(({ isConnected }) => isConnected && pushService.wake());
  pushService.register();
  await new Promise((resolve) => (finish = resolve));
  stopWatching();
});

// The library insists on a handler. A tap on the service's own notification only opens the app.
notifee.onBackgroundEvent(async () => {});

// Android lets only an app that is in front start a service. The library also stops one by starting it, so one that is
// not running is left alone.
async function start() {
  if (started || !tray.inFront()) return;
  await notifee.displayNotification({
    id: ID,
    title: 'Instant alerts are on',
    body: 'The app stays connected to hear about new jobs.',
    android: {
      channelId: await notifee.createChannel({ id: ID, name: 'Instant alerts', importance: AndroidImportance.LOW }),
      smallIcon: 'notification_icon',
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
      ongoing: true,
      pressAction: { id: 'default' },
    },
  });
  started = true;
}

async function stop() {
  if (!started) return;
  started = false;
  finish?.();
  await notifee.stopForegroundService();
}

const inTurn = pLimit(1);

export const instantAlerts = {
  /** True or false, or null if the teacher has not yet been asked. */
  isOn: () => stored.instantAlerts.read(),

  async set(on) {
    await inTurn(on ? start : stop);
    await stored.instantAlerts.write(on);
  },

  /** The service dies with the app's process, and nothing but the app starts it again. */
  resume: () => inTurn(async () => (await instantAlerts.isOn()) && start()),

  stop: () => inTurn(stop),

  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
};
