import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { COLUMN, palette } from '@/helpers/theme';
import { useTabs } from '@/hooks/useTabs';
import Count, { counted } from './Count';
import Icon from './Icon';
import Text from './Text';

const HEIGHT = 64;
const NOTCH = 116;
const BUTTON = 56;
const NOTCH_PATH = `M0 0C14 0 20 4 24 14C30 30 42 39 58 39C74 39 86 30 92 14C96 4 102 0 116 0V${HEIGHT}H0Z`;

function Tab({ name, title, icon, waiting, raised, selected, onPress }) {
  const size = useWindowDimensions().width < 360 ? styles.narrow : styles.label;
  const color = selected ? palette.leafDeep : palette.grey;
  return (
    <Pressable
      role="tab"
      aria-label={title}
      {...counted(`${name}-count`, waiting)}
      aria-selected={selected}
      style={({ pressed }) => [styles.tab, raised && styles.middle, pressed && styles.pressed]}
      onPress={onPress}
    >
      {raised ? (
        <View style={styles.ring}>
          <View style={styles.button}>
            <Icon name={icon} size={26} color={palette.paper} />
          </View>
        </View>
      ) : (
        <Icon name={selected ? icon : `${icon}-outline`} size={24} color={color} />
      )}
      <Text kind="smallStrong" color={color} allowFontScaling={false} style={size}>
        {title}
      </Text>
      <View style={[styles.dot, selected && styles.selected]} />
      <Count id={`${name}-count`} count={waiting} style={[styles.count, raised && styles.raisedCount]} />
    </Pressable>
  );
}

/** White, with a notch for the raised button of the middle tab. */
export default function TabBar({ state, navigation }) {
  const tabs = useTabs();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.bar}>
      <View style={styles.ground}>
        <View style={styles.wing} />
        <Svg aria-hidden width={NOTCH} height={HEIGHT}>
          <Path d={NOTCH_PATH} fill={palette.paper} />
        </Svg>
        <View style={styles.wing} />
      </View>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab, index) => (
          <Tab
            key={tab.name}
            {...tab}
            raised={index === (tabs.length - 1) / 2}
            selected={tab.name === state.routes[state.index].name}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
      <View style={{ height: bottom, backgroundColor: palette.paper }} />
    </View>
  );
}

/** For a Footer just above the bar: the notch's own colour, and room for the raised button. */
export const CLEAR_OF_TABS = {
  paddingBottom: 22,
  borderTopLeftRadius: 0,
  borderTopRightRadius: 0,
  backgroundColor: palette.meadow,
};

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.meadow },
  ground: { position: 'absolute', top: 0, left: 0, right: 0, height: HEIGHT, flexDirection: 'row' },
  wing: { flex: 1, marginHorizontal: -0.5, backgroundColor: palette.paper },
  tabs: { ...COLUMN, flexDirection: 'row', height: HEIGHT },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 1, paddingBottom: 2 },
  middle: { flexGrow: 0, flexShrink: 0, flexBasis: BUTTON + 4, marginTop: -BUTTON / 2 - 4 },
  count: { position: 'absolute', top: 6, left: '50%', marginLeft: 5 },
  raisedCount: { top: 2, marginLeft: 12 },
  pressed: { opacity: 0.6 },
  // It sets the button apart from a green Accept that scrolls behind it, and catches the taps that just miss.
  ring: { padding: 7, paddingBottom: 9, borderRadius: 40, backgroundColor: palette.meadow },
  button: {
    width: BUTTON,
    height: BUTTON,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON / 2,
    backgroundColor: palette.leafFill,
    boxShadow: `0 4px 0 ${palette.leafDeep}`,
  },
  label: { fontSize: 12, lineHeight: 16, flexShrink: 0 },
  narrow: { fontSize: 10.5, lineHeight: 16, flexShrink: 0, letterSpacing: -0.3 },
  dot: { width: 4, height: 4, borderRadius: 2 },
  selected: { backgroundColor: palette.leafDeep },
});
