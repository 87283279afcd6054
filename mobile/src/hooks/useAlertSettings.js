import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { instantAlerts } from '@/push/instant-alerts';
import { tray } from '@/push/tray';

const readSettings = async () => ({ permission: await tray.permission(), instant: await instantAlerts?.isOn() });

/** How alerts are set on this device. `instant` is undefined where there is no such thing, and null until chosen. */
export function useAlertSettings() {
  const [settings, setSettings] = useState({});
  const reread = useCallback(() => readSettings().then(setSettings), []);

  // Permission is changed in the system's settings, while the app is in the background.
  useFocusEffect(
    useCallback(() => {
      reread();
      const subscription = AppState.addEventListener('change', reread);
      return () => subscription.remove();
    }, [reread]),
  );

  return {
    ...settings,
    askPermission: () => tray.askPermission().then(reread),
    setInstant: (on) => instantAlerts.set(on).then(reread),
  };
}
