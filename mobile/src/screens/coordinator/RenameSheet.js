import { useDispatch } from 'react-redux';
import { renameForm } from '@rules/forms';
import Form, { Submit } from '@/components/form/Form';
import TextField from '@/components/form/TextField';
import Sheet from '@/components/Sheet';
import { useRenameTeacherMutation } from '@/context/people-api';
import { showDone } from '@/context/toast';

export default function RenameSheet({ teacher: { application_id, name, version }, onClose }) {
  const dispatch = useDispatch();
  const [rename] = useRenameTeacherMutation();

  async function submit(values) {
    await rename({ ...values, id: application_id }).unwrap();
    dispatch(showDone('Name changed', values.legal_name));
    onClose();
  }

  return (
    <Sheet title="Change their name" onClose={onClose}>
      <Form
        schema={renameForm}
        initialValues={{ legal_name: name, version }}
        labels={{ legal_name: 'Legal name' }}
        onSubmit={submit}
      >
        <TextField
          name="legal_name"
          label="Legal name"
          hint="It changes on their past jobs and timesheets too."
          autoCapitalize="words"
        />
        <Submit title="Save name" />
      </Form>
    </Sheet>
  );
}
