import { useDispatch } from 'react-redux';
import { QUALIFICATIONS, SUBJECTS } from '@rules/catalogue';
import { applicationForm } from '@rules/forms';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Documents from '@/components/Documents';
import ChipsField, { optionsOf } from '@/components/form/ChipsField';
import Form, { Submit } from '@/components/form/Form';
import PickerField from '@/components/form/PickerField';
import TextField from '@/components/form/TextField';
import { useSaveApplicationMutation, useSubmitApplicationMutation } from '@/context/people-api';
import { draftDropped } from '@/context/drafts';
import { showDone } from '@/context/toast';
import { spokenPhone } from '@/helpers/links';

const DRAFT = 'application';

export default function ApplicationForm({ application }) {
  const dispatch = useDispatch();
  const [save] = useSaveApplicationMutation();
  const [submit] = useSubmitApplicationMutation();

  const initialValues = {
    legal_name: application.legal_name ?? '',
    phone: spokenPhone(application.phone ?? ''),
    postcode: application.address ?? application.postcode ?? '',
    subjects: application.subjects,
    qualification: application.qualification ?? null,
  };

  async function send(values) {
    // A retry after a lost reply finds the application already sent, and goes on to be told so.
    await save(values)
      .unwrap()
      .catch((error) => error.code === 'locked' || Promise.reject(error));
    await submit().unwrap();
  }

  async function saveDraft({ values, setFieldTouched }) {
    const { error } = await save(values);
    for (const name of Object.keys(error?.fields ?? {})) setFieldTouched(name);
    if (error) throw error;
    dispatch(draftDropped(DRAFT));
    dispatch(showDone('Draft saved'));
  }

  return (
    <Form schema={applicationForm} initialValues={initialValues} draft={DRAFT} onSubmit={send}>
      {(formik) => (
        <>
          <Card title="About you">
            <TextField name="legal_name" label="Legal name" autoComplete="name" autoCapitalize="words" />
            <TextField name="phone" label="Phone" autoComplete="tel" inputMode="tel" />
            <TextField name="postcode" label="Home postcode or address" autoComplete="postal-code" />
          </Card>
          <Card title="Your teaching">
            <PickerField many name="subjects" label="Subjects" options={optionsOf(SUBJECTS)} />
            <ChipsField name="qualification" label="Qualification level" options={optionsOf(QUALIFICATIONS)} />
          </Card>
          <Documents documents={application.documents} />
          <Submit title="Submit application" />
          <Button online look="plain" title="Save draft" onPress={() => saveDraft(formik)} />
        </>
      )}
    </Form>
  );
}
