import { useAlertSettings } from '@/hooks/useAlertSettings';
import { useMe } from '@/hooks/useMe';
import { tray } from '@/push/tray';
import Button from './Button';
import Notice from './Notice';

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

/** What a teacher with a new profile is asked, one thing at a time. */
export default function AlertPrompts() {
  const settings = useAlertSettings();
  if (!useMe().push_enabled) return null;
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
