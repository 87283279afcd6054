import { router } from 'expo-router';
import { personForm } from '@rules/forms';
import { useAddTeacherMutation } from '@/context/people-api';
import Form, { Submit } from '../form/Form';
import TextField, { THEIR_EMAIL } from '../form/TextField';
import Sheet from '../Sheet';
import Text from '../Text';

export default function AddTeacherSheet({ onClose }) {
  const [add] = useAddTeacherMutation();

  async function submit(values, { headers }) {
    const { user_id } = await add({ ...values, headers }).unwrap();
    onClose();
    router.push(`/teacher/${user_id}`);
  }

  return (
    <Sheet title="Add a teacher" onClose={onClose}>
      <Form schema={personForm} initialValues={{ name: '', email: '', phone: '' }} onSubmit={submit}>
        <Text>Adding them approves them. They get no email until you invite them.</Text>
        <TextField name="name" label="Legal name" autoCapitalize="words" autoComplete="off" autoFocus />
        <TextField name="email" label="Email address" {...THEIR_EMAIL} />
        <TextField name="phone" label="Phone" inputMode="tel" autoComplete="off" />
        <Submit title="Add teacher" />
      </Form>
    </Sheet>
  );
}
