import { useIsFocused } from 'expo-router';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/helpers/destinations';
import { COLUMN, GUTTER, palette } from '@/helpers/theme';
import { useOffline } from '@/hooks/useOffline';
import Bell from './Bell';
import { IconButton } from './Button';
import Icon from './Icon';
import Logo from './Logo';
import Text from './Text';

function OfflineBanner() {
  if (!useOffline()) return null;
  return (
    <View role="status" style={styles.offline}>
      <Icon name="cloud-offline" size={18} color={palette.ink} />
      <Text kind="smallStrong">Offline — showing saved data</Text>
    </View>
  );
}

/** The frame of every signed-in screen. A `home` screen has the logo and the bell; any other, a way back. */
export default function Screen({ title, home, actions, children }) {
  const insets = useSafeAreaInsets();
  // In a browser, tabs that are not in front stay in the page, where the keyboard could reach an unseen Accept.
  const behind = !useIsFocused() && Platform.OS === 'web';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: home ? palette.meadow : palette.mist }, behind && styles.behind]}
    >
      <View style={[styles.header, { marginTop: insets.top }, !home && styles.inner]}>
        {home ? <Logo /> : <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
        <Text kind="title" style={styles.title} most={1.4}>
          {title}
        </Text>
        {actions}
        {home && <Bell />}
      </View>
      <OfflineBanner />
      <View role="main" style={[styles.screen, !home && { marginBottom: insets.bottom }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling column. */
export function Body({ style, children }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.body, style]}>
      {children}
    </ScrollView>
  );
}

/** Stays under the Body, for a screen's main action. */
export const Footer = ({ style, children }) => (
  <View style={[styles.footer, style]}>
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  behind: { visibility: 'hidden' },
  header: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingLeft: GUTTER,
    paddingRight: 10,
  },
  inner: { paddingLeft: 4 },
  title: { flex: 1, marginLeft: 10 },
  offline: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 8,
    marginBottom: 10,
    padding: 8,
    backgroundColor: palette.amber,
  },
  body: { ...COLUMN, gap: 14, paddingHorizontal: GUTTER, paddingBottom: 48 },
  footer: {
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: palette.paper,
    boxShadow: '0 -4px 16px rgba(0, 0, 0, 0.08)',
  },
  actions: { ...COLUMN, gap: 10, padding: GUTTER },
});
