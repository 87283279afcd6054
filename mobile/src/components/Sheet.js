import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GUTTER, palette } from '@/helpers/theme';
import { IconButton } from './Button';
import Text from './Text';

/** A bottom sheet, shown for as long as it is mounted. A `tall` one holds a list that scrolls by itself. */
export default function Sheet({ title, onClose, tall, footer, children }) {
  const insets = useSafeAreaInsets();
  const animation = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal transparent statusBarTranslucent animationType={animation} aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.shade}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={[styles.above, { minHeight: insets.top + 24 }]}
          onPress={onClose}
        />
        <View style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Text kind="heading">{title}</Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {tall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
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
    paddingLeft: GUTTER + 4,
  },
  content: { gap: 12, padding: GUTTER, paddingTop: 0 },
  footer: { padding: GUTTER, paddingTop: 8 },
});
