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
import MailSettings from './mail/MailSettings';
import Row from './Row';
import Text from './Text';
import Toggle from './Toggle';

function howAlertsArrive({ permission, instant }) {
  if (permission === 'unavailable')
    return 'This browser has no notifications, so alerts show only while this page is on screen.';
  if (permission !== 'granted') return 'Until notifications are allowed, alerts show only while the app is on screen.';
  if (Platform.OS === 'web')
    return 'Alerts arrive only while this tab is open. A phone pauses its tabs when it is locked or you use another app.';
  if (Platform.OS === 'ios') {
    return 'Alerts are instant while the app is open. In the background your iPhone checks when it chooses, which can be hours later, and not at all once the app has been closed.';
  }
  return instant
    ? 'Alerts are instant, also in the background, unless your phone pauses or stops the app to save battery. If “Instant alerts are on” leaves your notifications, open the app again.'
    : 'Alerts are instant while the app is open. In the background your phone checks every 15 minutes at best.';
}

export default function AlertSettings() {
  const dispatch = useDispatch();
  const { push_enabled: enabled, mail, role } = useMe();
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
        detail={`On all your devices${mail?.available && role === 'teacher' ? ', and by email' : ''}. The bell lists them either way.`}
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
          {settings.permission && <Text kind="small">{howAlertsArrive(settings)}</Text>}
        </>
      )}
      <MailSettings />
      {enabled && <Button online look="plain" title="Send me a test alert" onPress={() => sendTest().unwrap()} />}
    </Card>
  );
}
