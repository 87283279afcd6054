import { useDispatch } from 'react-redux';
import { showDone } from '@/context/toast';
import Form, { Submit } from '../form/Form';
import TextField from '../form/TextField';
import Sheet from '../Sheet';

const LABELS = { email: 'New email address', password: 'Your password' };

/** The form that changes an address, one's own or a teacher's. `children` are more fields. */
export default function AddressSheet({ title, hint, schema, initialValues, save, onClose, children }) {
  const dispatch = useDispatch();

  async function submit(values) {
    await save(values);
    dispatch(showDone('Email address changed', values.email));
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Form schema={schema} initialValues={initialValues} labels={LABELS} onSubmit={submit}>
        <TextField
          name="email"
          label={LABELS.email}
          hint={hint}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {children}
        <Submit title="Save address" />
      </Form>
    </Sheet>
  );
}
