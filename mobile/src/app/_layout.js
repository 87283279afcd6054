import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider, useSelector } from 'react-redux';
import Button from '@/components/Button';
import { ConfirmProvider } from '@/components/Confirm';
import EmptyState from '@/components/EmptyState';
import Interlude from '@/components/Interlude';
import Lookout from '@/components/Lookout';
import { EchoCatcher } from '@/components/Nudge';
import Toast from '@/components/Toast';
import { selectMe } from '@/context/account-api';
import { resumeSession, signOut, startApp } from '@/context/lifecycle';
import { store } from '@/context/store';
import { sceneChanged } from '@/helpers/scene';
import { useNow } from '@/hooks/useNow';
import { useCoordinatorScreens } from '@/screens/on-demand';

export { default as ErrorBoundary } from '@/screens/account/CrashScreen';

SplashScreen.preventAutoHideAsync();
startApp();

function Screens() {
  const status = useSelector((state) => state.session.status);
  const [fontsLoaded, fontsFailed] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold });
  // A browser swaps the font in when it arrives, so it need not wait.
  const ready = status !== 'starting' && Boolean(fontsLoaded || fontsFailed || Platform.OS === 'web');
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  // At once, whichever screen is open: after the next release the server will no longer have them.
  useCoordinatorScreens(useSelector((state) => selectMe(state)?.role === 'coordinator'));

  if (!ready) return null;
  if (status === 'locked') {
    return (
      <Interlude>
        <EmptyState
          icon="lock-closed-outline"
          title="Your sign-in could not be read"
          detail="Unlock your phone and try again."
        >
          <Button title="Try again" onPress={resumeSession} />
          <Button title="Sign out" look="plain" onPress={signOut} />
        </EmptyState>
      </Interlude>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === 'signed_in'}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signed_out'}>
        <Stack.Screen name="(signed-out)/welcome" />
      </Stack.Protected>
    </Stack>
  );
}

/** Tells the press guard of each change of screen, and of all that the store and the clock change. */
function Scene() {
  const pathname = usePathname();
  useLayoutEffect(() => sceneChanged(), [pathname]);
  return (
    <>
      <Lookout on={useSyncExternalStore(store.subscribe, store.getState)} />
      <Lookout on={useNow()} />
      <EchoCatcher />
    </>
  );
}

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <Provider store={store}>
        <ConfirmProvider>
          <StatusBar style="dark" />
          <Screens />
          <Toast />
          <Scene />
        </ConfirmProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}
