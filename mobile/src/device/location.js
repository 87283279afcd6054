import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

/** Asks for permission, so it is only ever called from a tap. */
export async function whereAmI() {
  if (!(await requestForegroundPermissionsAsync()).granted) {
    throw new Error('Location is off for this app. You can allow it in your settings');
  }
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
  return { lat: Number(coords.latitude.toFixed(4)), lng: Number(coords.longitude.toFixed(4)) };
}
