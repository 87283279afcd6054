import { Platform } from 'react-native';

/** The web app talks to the server that served it. A phone build is told its server when it is bundled. */
export const SERVER_URL =
  Platform.OS === 'web' ? window.location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000');
