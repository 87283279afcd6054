import { createContext, use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '@/helpers/motion';
import { sceneChanged } from '@/helpers/scene';
import { COLUMN, GUTTER, palette } from '@/helpers/theme';
import { Layer } from '@/hooks/usePressGuard';
import Button, { IconButton } from './Button';
import Notice from './Notice';
import { EchoCatcher } from './Nudge';
import Text from './Text';
import { Banner } from './Toast';

const Hold = createContext(null);

/** While a sheet holds unsaved `work`, a tap outside does not close it, and its X asks first. */
export function useHoldSheet(work) {
  const hold = use(Hold);
  useEffect(() => {
    if (!work || !hold) return undefined;
    hold(true);
    return () => hold(false);
  }, [work, hold]);
}

const FADE_MS = 400;
let clearAt = 0;

/** iOS does not present a modal while another is fading out, so a sheet that follows another waits for it. */
function useTurn() {
  const [ready, setReady] = useState(Platform.OS !== 'ios');
  useLayoutEffect(() => {
    const timer = setTimeout(setReady, Math.max(0, clearAt - performance.now()), true);
    return () => {
      clearTimeout(timer);
      clearAt = performance.now() + FADE_MS;
    };
  }, []);
  return ready;
}

/** Mounted after the catcher inside the sheet, so that it too hears of the sheet's arrival. */
function Arrival() {
  useLayoutEffect(() => {
    sceneChanged();
    return () => sceneChanged();
  }, []);
  return null;
}

/** What scrolls in a sheet, above a `footer` that stays in sight. */
export const SheetBody = ({ footer, children }) => (
  <>
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
    {footer && <View style={styles.footer}>{footer}</View>}
  </>
);

/** A bottom sheet, shown for as long as it is mounted. What a `tall` one holds scrolls by itself. */
export default function Sheet({ title, onClose, tall, footer, children }) {
  const insets = useSafeAreaInsets();
  const animation = useReducedMotion() ? 'none' : 'fade';
  const ready = useTurn();
  const layer = useRef(true);
  const [work, hold] = useState(false);
  const [asking, setAsking] = useState(false);
  const close = () => (work ? setAsking(true) : onClose());
  return (
    <Modal
      visible={ready}
      transparent
      statusBarTranslucent
      animationType={animation}
      aria-label={title}
      onRequestClose={close}
    >
      <Layer value={layer}>
        <KeyboardAvoidingView behavior="padding" style={styles.shade}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={[styles.above, { minHeight: insets.top + 24 }]}
            onPress={work ? Keyboard.dismiss : onClose}
          />
          <View style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom }]}>
            <View style={styles.header}>
              <Text kind="heading">{title}</Text>
              <IconButton icon="close" label="Close" onPress={close} />
            </View>
            {/* Not a second sheet: iOS shows one modal at a time. */}
            {asking && work && (
              <View style={styles.content}>
                <Notice title="Discard what you typed?">
                  <Button small look="plain" title="Keep editing" onPress={() => setAsking(false)} />
                  <Button guard small look="danger" title="Discard" onPress={onClose} />
                </Notice>
              </View>
            )}
            <Hold value={hold}>{tall ? children : <SheetBody footer={footer}>{children}</SheetBody>}</Hold>
          </View>
        </KeyboardAvoidingView>
      </Layer>
      <Banner pinned={work} onLeave={onClose} />
      <EchoCatcher />
      <Arrival />
    </Modal>
  );
}

const styles = StyleSheet.create({
  shade: { flex: 1, backgroundColor: palette.shade },
  above: { flex: 1 },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
    backgroundColor: palette.paper,
  },
  tall: { flex: 8 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 10,
    paddingLeft: GUTTER,
  },
  content: { gap: 12, padding: GUTTER, paddingTop: 0 },
  footer: { gap: 12, padding: GUTTER, paddingTop: 8 },
});
