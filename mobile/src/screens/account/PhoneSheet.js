import { useDispatch } from 'react-redux';
import * as field from '@rules/fields';
import Form, { Submit } from '@/components/form/Form';
import TextField from '@/components/form/TextField';
import Sheet from '@/components/Sheet';
import { useChangeMeMutation } from '@/context/account-api';
import { showDone } from '@/context/toast';
import { spokenPhone } from '@/helpers/links';
import { useMe } from '@/hooks/useMe';

const phoneForm = field.record({ phone: field.phone().required('Enter your phone number') });

export default function PhoneSheet({ onClose }) {
  const dispatch = useDispatch();
  const { phone } = useMe();
  const [change] = useChangeMeMutation();

  async function submit(values) {
    await change(values).unwrap();
    dispatch(showDone('Phone number saved', spokenPhone(values.phone)));
    onClose();
  }

  return (
    <Sheet title="Your phone number" onClose={onClose}>
      <Form
        schema={phoneForm}
        initialValues={{ phone: spokenPhone(phone ?? '') }}
        labels={{ phone: 'Phone' }}
        onSubmit={submit}
      >
        <TextField
          name="phone"
          label="Phone"
          hint="Your coordinator rings this about jobs."
          autoComplete="tel"
          inputMode="tel"
        />
        <Submit title="Save number" />
      </Form>
    </Sheet>
  );
}
