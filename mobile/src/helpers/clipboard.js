import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

/** Resolves to whether `text` was copied. In a browser expo-clipboard reports success even when it was refused. */
export async function copyText(text) {
  try {
    if (Platform.OS !== 'web') return await setStringAsync(text);
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
}
