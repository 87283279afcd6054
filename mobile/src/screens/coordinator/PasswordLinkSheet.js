import { useState } from 'react';
import { passwordLinkForm } from '@rules/forms';
import Button from '@/components/Button';
import Form, { Submit } from '@/components/form/Form';
import TextField from '@/components/form/TextField';
import Sheet from '@/components/Sheet';
import Text from '@/components/Text';
import { useMakePasswordLinkMutation } from '@/context/people-api';
import { copyText } from '@/helpers/clipboard';

/** For an applicant or teacher who has forgotten their password. */
export default function PasswordLinkSheet({ email = '', onClose }) {
  const [makeLink, { data: link }] = useMakePasswordLinkMutation();
  const [copied, setCopied] = useState(false);
  return (
    <Sheet title="Password reset link" onClose={onClose}>
      {link ? (
        <>
          <Text>Send them this link. It works once, within a day, and signs them out everywhere.</Text>
          <Text selectable kind="small">
            {link.url}
          </Text>
          <Button
            icon="copy-outline"
            title={copied ? 'Copied' : 'Copy link'}
            onPress={() => copyText(link.url).then(setCopied)}
          />
        </>
      ) : (
        <Form schema={passwordLinkForm} initialValues={{ email }} onSubmit={(values) => makeLink(values).unwrap()}>
          <TextField
            name="email"
            label="Their email address"
            hint="Be sure who is asking: the link opens their account."
            inputMode="email"
            autoCapitalize="none"
          />
          <Submit title="Make link" />
        </Form>
      )}
    </Sheet>
  );
}
