import { useState } from 'react';
import { ownAddressForm } from '@rules/forms';
import { useChangeMeMutation } from '@/context/account-api';
import { useConfirmEmail } from '@/context/mail-api';
import { useMe } from '@/hooks/useMe';
import TextField from '../form/TextField';
import Notice from '../Notice';
import Row from '../Row';
import AddressSheet from './AddressSheet';

function OwnAddressSheet({ onClose }) {
  const me = useMe();
  const [changeMe] = useChangeMeMutation();
  const { send } = useConfirmEmail();

  async function save(values) {
    const { email, mail } = await changeMe(values).unwrap();
    // If this fails, Settings still offers "Confirm my email".
    if (mail.available && !mail.confirmed) send(email);
  }

  return (
    <AddressSheet
      title="Change your email address"
      hint="You will sign in with it. Links that were sent to the old one stop working."
      schema={ownAddressForm}
      initialValues={{ email: me.email, password: '' }}
      save={save}
      onClose={onClose}
    >
      <TextField
        name="password"
        label="Your password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
      />
    </AddressSheet>
  );
}

/** The row in Settings that changes one's own address. */
export default function OwnEmail() {
  const { mail } = useMe();
  const [changing, setChanging] = useState(false);
  return (
    <>
      {Boolean(mail?.refusal) && <Notice icon="mail-unread" title="Email is not reaching you" detail={mail.refusal} />}
      <Row icon="mail" title="Change your email address" onPress={() => setChanging(true)} />
      {changing && <OwnAddressSheet onClose={() => setChanging(false)} />}
    </>
  );
}
