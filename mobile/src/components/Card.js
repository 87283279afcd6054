import { StyleSheet, View } from 'react-native';
import { palette, SHADOW } from '@/helpers/theme';
import Text from './Text';
import Touchable from './Touchable';

export default function Card({ title, onPress, style, children, ...props }) {
  const Box = onPress ? Touchable : View;
  return (
    <Box onPress={onPress} style={[styles.card, style]} {...props}>
      {title && <Text kind="heading">{title}</Text>}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, borderRadius: 20, backgroundColor: palette.paper, ...SHADOW },
});
