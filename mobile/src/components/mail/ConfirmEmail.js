import { Platform } from 'react-native';
import { useMeQuery, useChangeMeMutation } from '@/context/account-api';
import { useConfirmEmail } from '@/context/mail-api';
import { useMe } from '@/hooks/useMe';
import Button from '../Button';
import Notice from '../Notice';

/** Asks for the address to be confirmed, for the reason given. `children` are more buttons. */
export function ConfirmNotice({ title, reason, children }) {
  const { email, mail } = useMe();
  const { send, sentTo } = useConfirmEmail();
  const sent = sentTo === email;
  // The link is opened somewhere else, perhaps on another device.
  useMeQuery(undefined, { skip: !sent, pollingInterval: 3000 });
  const progress = mail.refusal
    ? { title: 'The link could not be sent', detail: `If ${email} is wrong, change it in Settings.` }
    : { title: 'Check your email', detail: `Open the link that we are sending to ${email}. It may land in spam.` };
  return (
    <Notice tone="news" icon="mail" {...(sent ? progress : { title, detail: reason })}>
      <Button
        small
        online
        look={sent ? 'plain' : 'accent'}
        title={sent ? 'Send it again' : 'Confirm my email'}
        onPress={() => send(email).unwrap()}
      />
      {!sent && children}
    </Notice>
  );
}

const REASONS = {
  ios: 'This app cannot wake a locked iPhone, but your mail can.',
  web: 'A browser cannot alert you once this page is closed, but your mail can.',
};

/** For the teachers whom nothing else can reach while the app is closed. */
export default function ConfirmEmail() {
  const { mail, email, push_enabled } = useMe();
  const [changeMe] = useChangeMeMutation();
  const reason = REASONS[Platform.OS];
  if (!reason || !push_enabled || !mail?.available || !mail.enabled || mail.confirmed) return null;
  return (
    <ConfirmNotice title="Get jobs by email too" reason={`${reason} Confirm ${email} to get the alerts you miss.`}>
      <Button small online look="plain" title="No thanks" onPress={() => changeMe({ mail_enabled: false }).unwrap()} />
    </ConfirmNotice>
  );
}
