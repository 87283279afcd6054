import { useChangeMeMutation } from '@/context/account-api';
import { useMe } from '@/hooks/useMe';
import Toggle from '../Toggle';
import { ConfirmNotice } from './ConfirmEmail';

function whatMailDoes({ mail, email }) {
  if (!mail.enabled) return 'Off: nothing is emailed, not even a cancellation.';
  if (!mail.confirmed) return 'Nothing is emailed until you confirm your address.';
  return `Jobs that reach none of your devices, and changes that you have not seen, go to ${email}.`;
}

export default function MailSettings() {
  const me = useMe();
  const [changeMe] = useChangeMeMutation();
  if (!me.mail?.available) return null;
  return (
    <>
      {me.role === 'teacher' && me.push_enabled && (
        <Toggle
          icon="mail"
          title="Job emails"
          detail={whatMailDoes(me)}
          value={me.mail.enabled}
          onChange={(mail_enabled) => changeMe({ mail_enabled }).unwrap()}
        />
      )}
      {!me.mail.confirmed && (
        <ConfirmNotice
          title="Your address is not confirmed"
          reason={`Once ${me.email} is confirmed, you can also reset a forgotten password yourself.`}
        />
      )}
    </>
  );
}
