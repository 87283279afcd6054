import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette } from '@/helpers/theme';
import Icon from './Icon';
import Text from './Text';

/** Fills the place of content that is not there. `children` say what to do next. */
export default function EmptyState({ icon, title, detail, children }) {
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} color={palette.leafFill} />
      </View>
      <Text kind="strong" centred>
        {title}
      </Text>
      {Boolean(detail) && <Text centred>{detail}</Text>}
      {children}
    </View>
  );
}

export const Spinner = () => (
  <ActivityIndicator aria-label="Loading" size="large" color={palette.leafDeep} style={styles.spinner} />
);

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: 14, paddingVertical: 32, paddingHorizontal: 16 },
  disc: {
    width: 80,
    height: 80,
    borderRadius: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.paper,
  },
  spinner: { padding: 32 },
});
