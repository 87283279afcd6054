import { StyleSheet, View } from 'react-native';
import { tones } from '@/helpers/theme';
import { ButtonRow } from './Button';
import Icon from './Icon';
import Text from './Text';

/** Something to know before going on. `children` are its buttons. */
export default function Notice({ tone = 'warn', icon, title, detail, children }) {
  const { tint, text, icon: usualIcon } = tones[tone];
  return (
    <View role={tone === 'bad' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={icon ?? usualIcon} size={22} color={text} />
      <View style={styles.words}>
        <Text kind="strong" color={text}>
          {title}
        </Text>
        {Boolean(detail) && <Text kind="small">{detail}</Text>}
        {Boolean(children) && <ButtonRow>{children}</ButtonRow>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: 16 },
  words: { flex: 1, gap: 6 },
});
