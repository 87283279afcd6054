import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette, TOUCH } from '@/helpers/theme';
import { useOffline } from '@/hooks/useOffline';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LOOKS = {
  main: { face: palette.leafFill, lip: palette.leafDeep, text: palette.paper },
  accent: { face: palette.violet, lip: palette.violetDeep, text: palette.paper },
  danger: { face: palette.red, lip: palette.redDeep, text: palette.paper },
  plain: { face: palette.paper, lip: '#CFCFCF', text: palette.ink, edge: palette.line },
  off: { face: palette.field, lip: palette.line, text: palette.grey, edge: palette.line },
};

/** A pill on a darker lip. `online` disables it without a connection; `guard` is for what is hard to undo. */
export default function Button({ title, icon, look = 'main', small, disabled, online, busy, style, ...props }) {
  const off = (useOffline() && online) || disabled;
  const { face, lip, text, edge = face } = LOOKS[off ? 'off' : look];
  return (
    <Touchable disabled={Boolean(off || busy)} style={[styles.lip, { backgroundColor: lip }, style]} {...props}>
      {(working) => (
        <View style={[styles.face, small && styles.small, { backgroundColor: face, borderColor: edge }]}>
          {working || busy ? <ActivityIndicator aria-hidden color={text} /> : icon && <Icon name={icon} color={text} />}
          <Text kind={small ? 'smallStrong' : 'strong'} color={text} centred>
            {title}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** Buttons side by side, which stack when the screen is narrow or the text is large. */
export const ButtonRow = ({ children }) => <View style={styles.row}>{children}</View>;
export const WIDE = { flexGrow: 1 };

export function IconButton({ icon, color = palette.ink, children, ...props }) {
  return (
    <Touchable style={styles.icon} {...props}>
      <Icon name={icon} size={24} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  lip: { borderRadius: 30, paddingBottom: 4, maxWidth: '100%' },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 22,
    paddingVertical: 8,
    borderRadius: 30,
    borderWidth: 1,
  },
  small: { minHeight: TOUCH - 4, paddingHorizontal: 14, gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  icon: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
