import { StyleSheet, View } from 'react-native';
import { tones } from '@/helpers/theme';
import Icon from './Icon';
import Text from './Text';

export default function Tag({ tone = 'plain', icon, children }) {
  const { tint, text } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text kind="smallStrong" color={text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 14,
  },
});
