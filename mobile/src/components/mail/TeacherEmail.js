import { useState } from 'react';
import { teachersAddressForm } from '@rules/forms';
import { useChangeTeachersAddressMutation } from '@/context/mail-api';
import Contact from '../Contact';
import Notice from '../Notice';
import Row from '../Row';
import AddressSheet from './AddressSheet';

/** A teacher's address on their page, with what the mail server said of it, and the way to mend it. */
export default function TeacherEmail({ teacher: { user_id, email, mail_refusal, status } }) {
  const [changing, setChanging] = useState(false);
  const [change] = useChangeTeachersAddressMutation();
  return (
    <>
      <Contact name="Email" email={email} />
      {Boolean(mail_refusal) && (
        <Notice icon="mail-unread" title="Email refused" detail={`Ring them to check the address.\n${mail_refusal}`} />
      )}
      {status === 'approved' && (
        <Row icon="create" title="Change their email address" onPress={() => setChanging(true)} />
      )}
      {changing && (
        <AddressSheet
          title="Change their email address"
          hint="Links sent to the old one stop working. Ask them to sign in with the new one and confirm it, or invite them again if they have never signed in."
          schema={teachersAddressForm}
          initialValues={{ email }}
          save={(values) => change({ ...values, id: user_id, previous: email }).unwrap()}
          onClose={() => setChanging(false)}
        />
      )}
    </>
  );
}
