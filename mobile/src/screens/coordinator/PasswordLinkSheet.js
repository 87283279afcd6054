import { passwordLinkForm } from '@rules/forms';
import Form, { Submit } from '@/components/form/Form';
import TextField, { THEIR_EMAIL } from '@/components/form/TextField';
import LinkToSend from '@/components/people/LinkToSend';
import Sheet from '@/components/Sheet';
import { useMakePasswordLinkMutation } from '@/context/people-api';

/** For an applicant or teacher who has forgotten their password. */
export default function PasswordLinkSheet({ email = '', onClose }) {
  const [makeLink, { data: link }] = useMakePasswordLinkMutation();
  return (
    <Sheet title="Password reset link" onClose={onClose}>
      {link ? (
        <LinkToSend url={link.url}>
          Send them this link. It works once, within a day, and signs them out everywhere.
        </LinkToSend>
      ) : (
        <Form schema={passwordLinkForm} initialValues={{ email }} onSubmit={(values) => makeLink(values).unwrap()}>
          <TextField
            name="email"
            label="Their email address"
            hint="Be sure who is asking: the link opens their account."
            {...THEIR_EMAIL}
          />
          <Submit title="Make link" />
        </Form>
      )}
    </Sheet>
  );
}
