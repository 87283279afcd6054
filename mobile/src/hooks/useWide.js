import { useWindowDimensions } from 'react-native';
import { useMe } from './useMe';

const DESK_WIDTH = 900;

/** Whether this is a coordinator at a desk, who gets side navigation and one-line rows. */
export function useWide() {
  const { width } = useWindowDimensions();
  return useMe().role === 'coordinator' && width >= DESK_WIDTH;
}
