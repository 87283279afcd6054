import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Button from '@/components/Button';
import Logo from '@/components/Logo';
import Notice from '@/components/Notice';
import Text from '@/components/Text';
import Toggle from '@/components/Toggle';
import WelcomePicture from '@/components/WelcomePicture';
import { useAgencyQuery } from '@/context/agency-api';
import { openSignIn } from '@/context/sign-in';
import { keeping } from '@/device/disk';
import { needsHttps } from '@/device/page';
import { COLUMN, palette } from '@/helpers/theme';

function WaysIn() {
  const [keep, setKeep] = useState(false);
  return (
    <>
      {needsHttps && (
        <Notice
          icon="lock-open"
          title="Signing in needs HTTPS"
          detail="This page was opened over plain HTTP. Ask your agency for its https:// address."
        />
      )}
      {keeping.isOptional && !needsHttps && (
        <Toggle title="Keep me signed in" detail="Not on a shared computer" value={keep} onChange={setKeep} />
      )}
      <Button title="Sign in" disabled={needsHttps} onPress={() => openSignIn({ keep })} />
      <Button
        title="Apply to join"
        look="plain"
        disabled={needsHttps}
        onPress={() => openSignIn({ prompt: 'create', keep })}
      />
    </>
  );
}

export default function WelcomeScreen() {
  const insets = useSafeAreaInsets();
  const notice = useSelector((state) => state.session.notice);
  const { data: agency } = useAgencyQuery();
  return (
    <ScrollView
      role="main"
      tabIndex={0}
      style={styles.screen}
      contentContainerStyle={[styles.column, { paddingTop: insets.top }]}
    >
      <View style={styles.brand}>
        <View>
          <Logo />
        </View>
        <Text kind="heading">{agency?.name ?? 'Supply Teacher Jobs'}</Text>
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
          <WaysIn />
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
