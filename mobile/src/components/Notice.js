import { ScrollView, StyleSheet, View } from 'react-native';
import { tones } from '@/helpers/theme';
import { ButtonRow } from './Button';
import Icon from './Icon';
import Text from './Text';

/** Something to know before going on. `children` are its buttons. A `long` detail scrolls. */
export default function Notice({ tone = 'warn', icon, title, detail, long, children }) {
  const { tint, text, icon: usualIcon } = tones[tone];
  const words = Boolean(detail) && <Text kind="small">{detail}</Text>;
  return (
    <View role={tone === 'bad' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={icon ?? usualIcon} size={22} color={text} />
      <View style={styles.words}>
        <Text kind="strong" color={text}>
          {title}
        </Text>
        {long ? (
          <ScrollView nestedScrollEnabled tabIndex={0} style={styles.long}>
            {words}
          </ScrollView>
        ) : (
          words
        )}
        {Boolean(children) && <ButtonRow>{children}</ButtonRow>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: 16 },
  // Five and a half lines, so that it can be seen to go on.
  long: { maxHeight: 110 },
  words: { flex: 1, gap: 6 },
});
