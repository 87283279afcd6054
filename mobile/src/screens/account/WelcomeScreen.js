import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Button from '@/components/Button';
import Logo from '@/components/Logo';
import Notice from '@/components/Notice';
import Text from '@/components/Text';
import WelcomePicture from '@/components/WelcomePicture';
import { openSignIn } from '@/context/sign-in';
import { COLUMN, palette } from '@/helpers/theme';

export default function WelcomeScreen() {
  const insets = useSafeAreaInsets();
  const notice = useSelector((state) => state.session.notice);
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={[styles.column, { paddingTop: insets.top }]}>
      <View style={styles.brand}>
        <Logo />
        <Text kind="heading">Supply Teacher Jobs</Text>
      </View>
      <View style={styles.picture}>
        <View style={StyleSheet.absoluteFill}>
          <WelcomePicture />
        </View>
      </View>
      <View style={styles.lawn}>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + 28 }]}>
          <Text kind="display" centred>
            The right job, in one tap
          </Text>
          <Text muted centred>
            Hear about supply work that suits you as soon as it is posted. Accept first, and it is yours.
          </Text>
          {notice && <Notice tone="news" icon="information-circle" title={notice} />}
          <Button title="Sign in" onPress={() => openSignIn()} />
          <Button title="Apply to join" look="plain" onPress={() => openSignIn('create')} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.meadow },
  column: { flexGrow: 1 },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10, padding: 24 },
  picture: { flexGrow: 1, minHeight: 150 },
  lawn: { paddingTop: 16, marginTop: -1, backgroundColor: palette.leaf },
  sheet: {
    ...COLUMN,
    gap: 14,
    padding: 28,
    borderTopLeftRadius: 44,
    borderTopRightRadius: 44,
    backgroundColor: palette.paper,
  },
});
