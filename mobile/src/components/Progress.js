import { StyleSheet, View } from 'react-native';
import { palette } from '@/helpers/theme';

/** `done` is from 0 to 1. */
export default function Progress({ label, done }) {
  const percent = Math.round(done * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, backgroundColor: palette.line },
  bar: { height: 8, borderRadius: 4, backgroundColor: palette.leafFill },
});
