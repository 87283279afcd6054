import { Linking, Platform } from 'react-native';

/** Each comma makes the dialler pause, so that the switchboard has answered before the extension is keyed. */
export const ring = (phone) => Linking.openURL(`tel:${phone.replace(' ext ', ',,').replace(/\s/g, '')}`);
export const write = (email) => Linking.openURL(`mailto:${encodeURIComponent(email).replace('%40', '@')}`);

/** +447700900123 as people here write it: 07700 900123. An extension stays after it. */
export const spokenPhone = (phone) => phone.replace(/^\+44(2\d|\d{4})/, '0$1 ');

const APPLE_MODES = { car: 'd', transit: 'r', walk: 'w', bike: 'c' };

/** Hands over to the phone's own maps app. A browser has none, so it goes to a maps site, on that tap only. */
export function openInMaps({ lat, lng, name }, mode) {
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Linking.openURL(
    Platform.select({
      ios: `maps://?daddr=${lat},${lng}&dirflg=${APPLE_MODES[mode] ?? 'd'}`,
      android: `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
      default: `https://www.openstreetmap.org/directions?route=;${lat},${lng}`,
    }),
  );
}
