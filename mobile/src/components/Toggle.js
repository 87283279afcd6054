import { StyleSheet, View } from 'react-native';
import { palette } from '@/helpers/theme';
import Row from './Row';

/** A row that is a switch, so that all of it can be pressed. */
export default function Toggle({ value, onChange, ...row }) {
  return (
    <Row role="switch" aria-checked={Boolean(value)} end={null} onPress={() => onChange(!value)} {...row}>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: palette.outline },
  on: { alignItems: 'flex-end', backgroundColor: palette.leafFill },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: palette.paper },
});
