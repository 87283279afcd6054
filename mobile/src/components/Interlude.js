import { StyleSheet, View } from 'react-native';
import { palette } from '@/helpers/theme';

/** A bare screen, for before the app knows who is there. */
export default function Interlude({ children }) {
  return (
    <View role="main" style={styles.screen}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center', backgroundColor: palette.meadow } });
