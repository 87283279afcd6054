// Stand-ins for the tray, background tasks and Android's foreground service.

jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => (global.phone.tasks[name] = task),
  isTaskRegisteredAsync: async (name) => global.phone.scheduled.has(name),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name, options) => void global.phone.scheduled.set(name, options),
  unregisterTaskAsync: async (name) => void global.phone.scheduled.delete(name),
}));

jest.mock('react-native-notify-kit', () => {
  const { phone } = global;
  if (require('react-native').Platform.OS !== 'android') throw new Error('This library is linked on Android only');
  let service;

  // ForegroundService.java: starting and stopping both start the service, which Android refuses in the background.
  function startService() {
    if (phone.inFront || phone.foregroundService) return;
    phone.crashes.push('ForegroundServiceStartNotAllowedException');
    throw new Error('startForegroundService() not allowed');
  }

  return {
    __esModule: true,
    AndroidImportance: { LOW: 2 },
    AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_SPECIAL_USE: 'specialUse' },
    default: {
      registerForegroundService: (task) => (service = task),
      onBackgroundEvent() {},
      ...phone.untilKilled({
        createChannel: async ({ id }) => id,
        async displayNotification({ android }) {
          if (!android.asForegroundService) return;
          startService();
          if (!phone.foregroundService) setTimeout(service);
          phone.foregroundService = android.foregroundServiceTypes;
        },
        async stopForegroundService() {
          startService();
          phone.foregroundService = undefined;
        },
      }),
    },
  };
});

jest.mock('expo-notifications', () => {
  const { phone } = global;
  const { setImmediate: nextTurn, setTimeout: sleep } = require('node:timers/promises');
  const android = require('react-native').Platform.OS === 'android';
  const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
  // Android 13 says 'denied' until it has asked.
  const permissions = async () => ({
    status: phone.permission ?? (android ? 'denied' : 'undetermined'),
    canAskAgain: phone.permission !== 'denied',
  });
  let handler;

  // ExpoPresentationDelegate.kt: once anything is presented, its channel decides whether it pops up and vibrates.
  function effectsOf({ content, trigger }, behaviour) {
    const sounds = content.sound && behaviour.shouldPlaySound;
    if (!android) return { listed: behaviour.shouldShowList, popsUp: sounds && behaviour.shouldShowBanner, sounds };
    const { importance, enableVibrate } = phone.channels.get(trigger.channelId);
    const noisy = sounds && importance >= AndroidImportance.DEFAULT;
    return {
      listed: importance > AndroidImportance.NONE && (behaviour.shouldShowList || behaviour.shouldShowBanner),
      popsUp: sounds && importance >= AndroidImportance.HIGH,
      sounds: noisy,
      vibrates: noisy && enableVibrate,
    };
  }

  async function present(request) {
    const notification = { date: Date.now(), request };
    const behaviour = phone.inFront
      ? await handler?.handleNotification(notification)
      : { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };
    await sleep(phone.postingMs);
    const { listed, popsUp, sounds, vibrates } = behaviour ? effectsOf(request, behaviour) : {};
    if (!listed || phone.permission !== 'granted') return;
    phone.tray.set(request.identifier, notification);
    if (sounds) phone.sounded.push(request.content.title);
    if (popsUp) phone.poppedUp.push(request.content.title);
    if (vibrates) phone.vibrated.push(request.content.title);
  }

  return {
    AndroidImportance,
    IosAuthorizationStatus: { PROVISIONAL: 3 },
    setNotificationHandler: (given) => (handler = given),
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => (phone.lastResponse = null),
    addNotificationResponseReceivedListener: (listener) => phone.listen('response', listener),
    ...phone.untilKilled({
      getPermissionsAsync: permissions,
      async requestPermissionsAsync() {
        if (!android || phone.channels.size) phone.permission ??= phone.answerToPrompt;
        return permissions();
      },
      // Of a channel that exists, only the name changes.
      setNotificationChannelAsync: async (id, channel) =>
        void phone.channels.set(id, { ...(phone.channels.get(id) ?? channel), name: channel.name }),
      getNotificationChannelAsync: async (id) => phone.channels.get(id) ?? null,
      deleteNotificationChannelAsync: async (id) => void phone.channels.delete(id),
      async setNotificationCategoryAsync(id, actions) {
        if (/[:-]/.test(id)) throw new Error('Category ids take no : or -');
        phone.categories.set(id, actions);
      },
      // ExpoSchedulingDelegate.kt: it resolves before the system has posted anything.
      async scheduleNotificationAsync(request) {
        if (android && !phone.channels.has(request.trigger.channelId)) throw new Error('No such channel');
        present(request);
      },
      getPresentedNotificationsAsync: () => nextTurn().then(() => [...phone.tray.values()]),
      dismissNotificationAsync: async (id) => void phone.tray.delete(id),
    }),
  };
});
