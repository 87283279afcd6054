import { StyleSheet, View } from 'react-native';
import { palette } from '@/helpers/theme';
import { useWide } from '@/hooks/useWide';
import Card from './Card';
import { OneLine } from './Text';
import Touchable from './Touchable';

/** One record of a list: a card on a phone, and one line at a desk. Its Cells open it; `actions` come after them. */
export default function ListItem({ onPress, label, actions, children, ...props }) {
  const wide = useWide();
  const Frame = wide ? View : Card;
  const Box = onPress ? Touchable : View;
  return (
    <Frame style={wide && styles.line} {...props}>
      <Box {...(onPress && { role: 'link', label, onPress })} style={wide ? styles.across : styles.down}>
        <OneLine value={wide}>{children}</OneLine>
      </Box>
      {actions}
    </Frame>
  );
}

/** At a desk, a column `width` wide or with a share of what is left, which may `wrap`. On a phone, a line of the card. */
export function Cell({ share = 1, width, wrap, children }) {
  const column = width ? { width } : { flex: share };
  return (
    <View style={[styles.cell, useWide() ? [styles.column, column, wrap && styles.wrapping] : styles.wrapping]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: 10,
    backgroundColor: palette.paper,
  },
  across: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 34 },
  down: { gap: 4 },
  cell: { flexDirection: 'row', alignItems: 'center', columnGap: 8, rowGap: 4 },
  column: { overflow: 'hidden' },
  wrapping: { flexWrap: 'wrap' },
});
