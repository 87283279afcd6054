import { usePathname } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goTo } from '@/helpers/destinations';
import { palette, TOUCH } from '@/helpers/theme';
import { useMe } from '@/hooks/useMe';
import { useTabs } from '@/hooks/useTabs';
import Count, { counted } from './Count';
import Icon from './Icon';
import Logo from './Logo';
import Text from './Text';
import Touchable from './Touchable';

// The tab that a screen is under when it is opened by its address.
const PARENTS = {
  holidays: 'settings',
  hours: 'timesheets',
  pay: 'timesheets',
  review: 'queue',
  teacher: 'queue',
  school: 'schools',
  'school-form': 'schools',
};

function Item({ name, title, icon, waiting, selected }) {
  const color = selected ? palette.paper : palette.ink;
  return (
    <Touchable
      role="tab"
      label={title}
      {...counted(`${name}-count`, waiting)}
      aria-selected={selected}
      style={[styles.item, selected && styles.selected]}
      onPress={() => goTo(`/${name}`)}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={22} color={color} />
      <Text kind="strong" color={color} most={1.3} style={styles.title}>
        {title}
      </Text>
      <Count id={`${name}-count`} count={waiting} />
    </Touchable>
  );
}

/** The tabs at a desk. They stay beside the screens opened from them, with Jobs first. */
export default function SideNav() {
  const all = useTabs();
  const tabs = [...all.filter(({ name }) => name === 'jobs'), ...all.filter(({ name }) => name !== 'jobs')];
  const { top } = useSafeAreaInsets();
  const here = usePathname().slice(1);
  const [selected, select] = useState(PARENTS[here.split('/')[0]] ?? 'jobs');
  if (here !== selected && tabs.some(({ name }) => name === here)) select(here);

  return (
    <View role="navigation" style={[styles.side, { paddingTop: top }]}>
      <View style={styles.agency}>
        <Logo />
        <Text kind="smallStrong" numberOfLines={2}>
          {useMe().agency.name}
        </Text>
      </View>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {tabs.map((tab) => (
          <Item key={tab.name} {...tab} selected={tab.name === selected} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  side: { width: 208, paddingHorizontal: 12, backgroundColor: palette.paper },
  agency: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 64, paddingHorizontal: 4 },
  tabs: { gap: 4 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH,
    paddingHorizontal: 12,
    borderRadius: 22,
  },
  selected: { backgroundColor: palette.leafFill, boxShadow: `0 3px 0 ${palette.leafDeep}` },
  title: { flex: 1 },
});
