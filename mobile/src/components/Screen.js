import { useIsFocused } from 'expo-router';
import { createContext, use, useLayoutEffect, useRef } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/helpers/destinations';
import { COLUMN, DESK_COLUMN, GUTTER, palette } from '@/helpers/theme';
import { Layer } from '@/hooks/usePressGuard';
import { useWide } from '@/hooks/useWide';
import Bell from './Bell';
import { IconButton } from './Button';
import Freshness from './Freshness';
import Logo from './Logo';
import Text from './Text';

const Column = createContext(COLUMN);

/** The width that the screen's content keeps to. */
export const useColumn = () => use(Column);

/**
 * The frame of every signed-in screen. A `home` screen has the logo and the bell; any other, a way back. A `roomy` one
 * spreads out at a desk.
 */
export default function Screen({ title, home, roomy = home, actions, children }) {
  const wide = useWide();
  const column = wide && roomy ? DESK_COLUMN : COLUMN;
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const layer = useRef(focused);
  useLayoutEffect(() => void (layer.current = focused), [focused]);
  // In a browser, tabs that are not in front stay in the page, where the keyboard could reach an unseen Accept.
  const behind = !focused && Platform.OS === 'web';
  return (
    <Layer value={layer}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, { backgroundColor: home ? palette.meadow : palette.mist }, behind && styles.behind]}
      >
        <View style={[column, styles.header, { marginTop: insets.top }, !home && styles.inner]}>
          {home ? !wide && <Logo /> : <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
          <Text kind="title" style={[styles.title, home && wide && styles.flush]} most={1.4}>
            {title}
          </Text>
          {actions}
          {home && <Bell />}
        </View>
        <Freshness>
          <View role="main" style={[styles.screen, !home && { marginBottom: insets.bottom }]}>
            <Column value={column}>{children}</Column>
          </View>
        </Freshness>
      </KeyboardAvoidingView>
    </Layer>
  );
}

/** A screen's scrolling column. */
export function Body({ style, children }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useColumn(), styles.body, style]}
    >
      {children}
    </ScrollView>
  );
}

/** Stays under the Body, for a screen's main action. */
export const Footer = ({ style, children }) => (
  <View style={[styles.footer, style]}>
    <View style={[useColumn(), styles.actions]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  behind: { visibility: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingTop: 6,
    paddingLeft: GUTTER,
    paddingRight: 10,
  },
  inner: { paddingLeft: 4 },
  title: { flex: 1, marginLeft: 10 },
  flush: { marginLeft: 0 },
  body: { gap: 14, paddingHorizontal: GUTTER, paddingBottom: 48 },
  footer: {
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: palette.paper,
    boxShadow: '0 -4px 16px rgba(0, 0, 0, 0.08)',
  },
  actions: { gap: 10, padding: GUTTER },
});
