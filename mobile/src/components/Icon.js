import Ionicons from '@expo/vector-icons/Ionicons';
import { palette } from '@/helpers/theme';

/** Always beside words or inside a named control, so screen readers skip it. */
export default function Icon({ size = 20, color = palette.leafDeep, ...props }) {
  return <Ionicons aria-hidden size={size} color={color} {...props} />;
}
