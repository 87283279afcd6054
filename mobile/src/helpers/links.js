import { Linking, Platform } from 'react-native';
import { directionsUrl, emailUrl, phoneUrl } from '@rules/contacts';

export { spokenPhone } from '@rules/contacts';

export const ring = (phone) => Linking.openURL(phoneUrl(phone));
export const write = (email) => Linking.openURL(emailUrl(email));

const APPLE_MODES = { car: 'd', transit: 'r', walk: 'w', bike: 'c' };

/** Hands over to the phone's own maps app. A browser has none, so it goes to a maps site, on that tap only. */
export function openInMaps({ lat, lng, name }, mode) {
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Linking.openURL(
    Platform.select({
      ios: `maps://?daddr=${lat},${lng}&dirflg=${APPLE_MODES[mode] ?? 'd'}`,
      android: `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
      default: directionsUrl({ lat, lng }),
    }),
  );
}
