import { useDispatch } from 'react-redux';
import { teacherDetailsForm } from '@rules/forms';
import { useChangeDetailsMutation } from '@/context/people-api';
import { showDone } from '@/context/toast';
import { spokenPhone } from '@/helpers/links';
import Form, { Submit } from '../form/Form';
import TextField from '../form/TextField';
import Sheet from '../Sheet';

export default function DetailsSheet({ teacher: { user_id, name, phone, revision }, onClose }) {
  const dispatch = useDispatch();
  const [change] = useChangeDetailsMutation();

  async function submit(values) {
    await change({ ...values, id: user_id }).unwrap();
    dispatch(showDone('Details saved', values.name));
    onClose();
  }

  return (
    <Sheet title="Change their name or phone" onClose={onClose}>
      <Form
        schema={teacherDetailsForm}
        initialValues={{ name, phone: spokenPhone(phone ?? ''), revision }}
        labels={{ name: 'Legal name', phone: 'Phone' }}
        onSubmit={submit}
      >
        <TextField
          name="name"
          label="Legal name"
          hint="It changes on their past jobs and timesheets too."
          autoCapitalize="words"
        />
        <TextField name="phone" label="Phone" inputMode="tel" />
        <Submit title="Save details" />
      </Form>
    </Sheet>
  );
}
