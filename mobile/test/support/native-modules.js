// Stand-ins for the native modules, each doing what its library documents. They act on `global.phone`, which outlasts
// a restart of the app: see phone.js.

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    list = () => [];
  },
}));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) => crypto.hash(algorithm, text, encoding),
  };
});

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: (url) => global.phone.browse(url) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: async () => ({ assets: [global.phone.pickedFile] }) }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: `file:///cache/out.${format}` }) }),
    }),
  },
}));

jest.mock('@react-native-async-storage/async-storage', () => {
  const { disk } = global.phone;
  const store = {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
    removeItem: async (key) => void disk.delete(key),
  };
  return { __esModule: true, default: global.phone.untilKilled(store) };
});

jest.mock('expo-secure-store', () => {
  const { phone } = global;
  const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    ...phone.untilKilled({
      async getItemAsync(key) {
        const { value = null, options } = phone.keychain.get(key) ?? {};
        const readableLocked = options?.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
        if (phone.lock === 'since restart' || (phone.lock && !readableLocked))
          throw new Error('User interaction is not allowed');
        return value;
      },
      setItemAsync: async (key, value, options) => void phone.keychain.set(key, { value, options }),
      deleteItemAsync: async (key) => void phone.keychain.delete(key),
    }),
  };
});

jest.mock('@react-native-community/netinfo', () => ({
  configure: (settings) => (global.phone.netInfoSettings = settings),
  addEventListener(listener) {
    Promise.resolve().then(() => listener({ isConnected: global.phone.online }));
    return global.phone.listen('network', listener).remove;
  },
}));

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
  return {
    __esModule: true,
    AndroidImportance: { LOW: 2 },
    AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_SPECIAL_USE: 'specialUse' },
    default: {
      registerForegroundService: (task) => (service = task),
      onBackgroundEvent() {},
      createChannel: async ({ id }) => id,
      async displayNotification({ android }) {
        if (!android.asForegroundService) return;
        phone.foregroundService = android.foregroundServiceTypes;
        service();
      },
      stopForegroundService: async () => (phone.foregroundService = undefined),
    },
  };
});

jest.mock('expo-notifications', () => {
  const { phone } = global;
  const android = require('react-native').Platform.OS === 'android';
  // Android 13 says 'denied' until it has asked.
  const permissions = async () => ({
    status: phone.permission ?? (android ? 'denied' : 'undetermined'),
    canAskAgain: phone.permission !== 'denied',
  });
  let handler;

  return {
    AndroidImportance: { MAX: 7, LOW: 4 },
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
      setNotificationChannelAsync: async (id, channel) => void phone.channels.set(id, channel),
      async setNotificationCategoryAsync(id, actions) {
        if (/[:-]/.test(id)) throw new Error('Category ids take no : or -');
        phone.categories.set(id, actions);
      },
      async scheduleNotificationAsync(request) {
        if (android && !phone.channels.has(request.trigger.channelId)) throw new Error('No such channel');
        const notification = { date: Date.now(), request };
        const behaviour = phone.inFront
          ? await handler?.handleNotification(notification)
          : { shouldShowList: true, shouldPlaySound: true };
        if (!behaviour?.shouldShowList) return;
        phone.tray.set(request.identifier, notification);
        if (request.content.sound && behaviour.shouldPlaySound) phone.sounded.push(request.content.title);
      },
      getPresentedNotificationsAsync: async () => [...phone.tray.values()],
      dismissNotificationAsync: async (id) => void phone.tray.delete(id),
    }),
  };
});
