import { StyleSheet, View } from 'react-native';
import { palette } from '@/helpers/theme';
import Text from './Text';

/** Props that give a control the Count with this `id` as its description, and leave its name alone. */
export const counted = (id, count) => count > 0 && { 'aria-describedby': id, accessibilityHint: `${count} waiting` };

/** How many are waiting. */
export default function Count({ id, count, style }) {
  if (!count) return null;
  return (
    <View id={id} aria-hidden aria-label={`${count} waiting`} style={[styles.count, style]}>
      <Text kind="smallStrong" allowFontScaling={false} color={palette.paper} style={styles.figure}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 20, paddingHorizontal: 5, borderRadius: 10, backgroundColor: palette.violet },
  figure: { fontSize: 12, lineHeight: 20, textAlign: 'center' },
});
