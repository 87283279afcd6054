import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import { accountApi, useSendTestAlertMutation } from '@/context/account-api';
import { useAlertSettings } from '@/hooks/useAlertSettings';
import { useMe } from '@/hooks/useMe';
import { instantAlerts } from '@/push/instant-alerts';
import { pushService } from '@/push/service';
import { PermissionPrompt } from './AlertPrompts';
import Button from './Button';
import Card from './Card';
import Row from './Row';
import Text from './Text';
import Toggle from './Toggle';

function howAlertsArrive({ permission, instant }) {
  if (Platform.OS === 'web') return 'In a browser, alerts arrive only while this tab is open.';
  if (permission !== 'granted') return 'Until notifications are allowed, you see new jobs only while the app is open.';
  if (Platform.OS === 'ios') {
    return 'Alerts are instant while the app is open. In the background your iPhone checks when it chooses, which can be hours later, and not at all once you swipe the app away. Keep the app open when you are waiting for work.';
  }
  return instant
    ? 'Alerts are instant, also in the background, unless your phone stops the app to save battery. After restarting your phone, open the app once.'
    : 'Alerts are instant while the app is open. In the background your phone checks every 15 minutes at best.';
}

export default function AlertSettings() {
  const dispatch = useDispatch();
  const enabled = useMe().push_enabled;
  const settings = useAlertSettings();
  const [sendTest] = useSendTestAlertMutation();

  async function setEnabled(value) {
    await pushService.setEnabled(value);
    dispatch(accountApi.util.updateQueryData('me', undefined, (me) => ({ ...me, push_enabled: value })));
  }

  return (
    <Card title="Alerts">
      <Toggle
        icon="notifications"
        title="Notifications"
        detail="On all your devices. The bell lists them either way."
        value={enabled}
        onChange={setEnabled}
      />
      {enabled && (
        <>
          <PermissionPrompt settings={settings} />
          {instantAlerts && settings.permission === 'granted' && (
            <Toggle
              icon="flash"
              title="Instant alerts"
              detail="Stay connected in the background"
              value={settings.instant}
              onChange={settings.setInstant}
            />
          )}
          {settings.instant && (
            <Row
              icon="battery-charging"
              title="Battery settings"
              detail="Let this app run unrestricted"
              onPress={instantAlerts.openBatterySettings}
            />
          )}
          <Text kind="small">{howAlertsArrive(settings)}</Text>
          <Button online look="plain" title="Send me a test alert" onPress={() => sendTest().unwrap()} />
        </>
      )}
    </Card>
  );
}
