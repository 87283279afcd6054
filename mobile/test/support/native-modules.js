import './native-alerts';
import './native-files';

// Stand-ins for the native modules, each doing what its library's source does. They act on `global.phone`, which
// outlasts a restart of the app: see phone.js.

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
// require.context is Metro's.
jest.mock('@/screens/coordinator', () => (file) => require(`../../src/screens/coordinator/${file}`));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true], isLoaded: () => true }));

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

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: async () => ({ granted: Boolean(global.phone.position) }),
  getCurrentPositionAsync: async () => ({ coords: global.phone.position }),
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
