import { StyleSheet, View } from 'react-native';
import { palette, TOUCH } from '@/helpers/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A line of a list or a card: an icon, a title over its detail, and `children` at the end. */
export default function Row({ icon, title, detail, color, end = 'chevron-forward', children, onPress, ...props }) {
  const Box = onPress ? Touchable : View;
  return (
    <Box onPress={onPress} style={styles.row} {...props}>
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} color={color} />
        </View>
      )}
      <View style={styles.words}>
        <Text kind="strong" color={color}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text kind="small" muted>
            {detail}
          </Text>
        )}
      </View>
      {children}
      {onPress && end && <Icon name={end} size={22} color={palette.leafFill} />}
    </Box>
  );
}

/** One fact, after its icon. */
export function Fact({ icon, children }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={18} />
      <Text>{children}</Text>
    </View>
  );
}

/** Things on one line, which wrap when it is full. */
export const Wrap = ({ spread, children, ...props }) => (
  <View style={[styles.wrap, spread && styles.spread]} {...props}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH },
  badge: {
    width: 38,
    height: 38,
    borderRadius: 19,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.mist,
  },
  words: { flex: 1 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  spread: { justifyContent: 'space-between' },
});
