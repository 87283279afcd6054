import { useChangeMeMutation } from '@/context/account-api';
import { useAlertSettings } from '@/hooks/useAlertSettings';
import { useMe } from '@/hooks/useMe';
import { tray } from '@/push/tray';
import Button from './Button';
import Lookout from './Lookout';
import ConfirmEmail, { ConfirmNotice } from './mail/ConfirmEmail';
import Notice from './Notice';
import Text from './Text';

export function PermissionPrompt({ settings: { permission, askPermission } }) {
  if (permission === 'unasked') {
    return (
      <Notice
        tone="news"
        title="Hear about jobs first"
        detail="A job goes to the first teacher who accepts. Alerts tell you as soon as one suits you."
      >
        <Button small look="accent" title="Turn on alerts" onPress={askPermission} />
      </Notice>
    );
  }
  if (permission !== 'denied') return null;
  const where = tray.openSettings ? 'your settings' : 'your browser’s settings for this site';
  return (
    <Notice
      icon="notifications-off"
      title="Notifications are off"
      detail={`Enable them in ${where} to be alerted. New jobs still appear in your list.`}
    >
      {tray.openSettings && <Button small look="plain" title="Open settings" onPress={tray.openSettings} />}
    </Notice>
  );
}

function DevicePrompt({ settings }) {
  if (settings.permission !== 'granted' || settings.instant !== null) return <PermissionPrompt settings={settings} />;
  return (
    <Notice
      tone="news"
      icon="flash"
      title="Get alerts while the app is closed"
      detail="Instant alerts keeps a connection open, and uses a little battery. Without it, a job can take 15 minutes or more to reach you."
    >
      <Button small look="accent" title="Turn on Instant alerts" onPress={() => settings.setInstant(true)} />
      <Button small look="plain" title="Not now" onPress={() => settings.setInstant(false)} />
    </Notice>
  );
}

/** What will reach a teacher whose browser has no notifications, as Safari on an iPhone has none. */
function WithoutNotifications() {
  const { mail, email } = useMe();
  const [changeMe] = useChangeMeMutation();
  const title = 'This browser cannot alert you';
  const limit = 'New jobs show only while this page is on screen.';

  if (!mail?.available)
    return <Notice tone="news" title={title} detail={`${limit} Look each morning, or ask your agency to ring you.`} />;
  if (!mail.enabled) {
    return (
      <Notice tone="news" icon="mail" title={title} detail={`${limit} Your job emails are off.`}>
        <Button
          small
          online
          look="accent"
          title="Turn on job emails"
          onPress={() => changeMe({ mail_enabled: true }).unwrap()}
        />
      </Notice>
    );
  }
  if (!mail.confirmed)
    return <ConfirmNotice title={title} reason={`${limit} Confirm ${email} to get them by email.`} />;
  return <Text kind="small">{`${title}, so jobs and changes that you miss here are emailed to ${email}.`}</Text>;
}

function Prompts({ settings }) {
  if (!useMe().push_enabled || !settings.permission) return null;
  if (settings.permission === 'unavailable') return <WithoutNotifications />;
  return (
    <>
      <DevicePrompt settings={settings} />
      <ConfirmEmail />
    </>
  );
}

/** What a teacher is asked on Jobs, until alerts can reach them. */
export default function AlertPrompts() {
  const settings = useAlertSettings();
  return (
    <>
      <Prompts settings={settings} />
      <Lookout on={settings} />
    </>
  );
}
