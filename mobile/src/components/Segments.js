import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MovingView, useReducedMotion } from '@/helpers/motion';
import { easing, palette, TOUCH } from '@/helpers/theme';
import Text from './Text';

/** A grey track with a sliding thumb. `options` maps each value to its title. */
export default function Segments({ label, options, value, onChange }) {
  const values = Object.keys(options);
  const share = 100 / values.length;
  const room = useWindowDimensions().width / values.length;
  const tight = room < 96;
  // Text grows only as far as the longest title still fits its segment.
  const most = tight ? 1 : Math.min(room / 88, 1.3);
  const slide = useReducedMotion() ? null : easing('left', 200);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <MovingView style={[styles.thumb, slide, { width: `${share}%`, left: `${values.indexOf(value) * share}%` }]} />
      {values.map((each) => (
        <Pressable
          key={each}
          role="radio"
          aria-checked={each === value}
          style={styles.segment}
          onPress={() => onChange(each)}
        >
          <Text
            kind="smallStrong"
            most={most}
            centred
            color={each === value ? palette.paper : palette.ink}
            style={[styles.title, tight && styles.tight]}
          >
            {options[each]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: 16, backgroundColor: '#F1F1F1' },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 16,
    borderBottomWidth: 4,
    borderColor: palette.leafDeep,
    backgroundColor: palette.leafFill,
  },
  segment: { flex: 1, minHeight: TOUCH + 4, justifyContent: 'center', paddingVertical: 4, paddingHorizontal: 2 },
  tight: { fontSize: 12.5, letterSpacing: -0.2 },
  title: { width: '100%' },
});
