import { useFormikContext } from 'formik';
import { use, useLayoutEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { QUALIFICATIONS, SUBJECTS } from '@rules/catalogue';
import * as field from '@rules/fields';
import { applicationDraftForm, applicationForm } from '@rules/forms';
import { NO_DOCUMENTS } from '@rules/limits';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Documents from '@/components/Documents';
import ChipsField, { optionsOf } from '@/components/form/ChipsField';
import Form, { Submit } from '@/components/form/Form';
import PickerField from '@/components/form/PickerField';
import TextField from '@/components/form/TextField';
import { Refetch } from '@/components/Loaded';
import { ANSWER_TITLES, answersOf, wordsFor } from '@/components/people/answers';
import { APPLICATION_DRAFT, useSaveApplicationMutation, useSubmitApplicationMutation } from '@/context/people-api';
import { showDone, showToast } from '@/context/toast';
import { merge, pick } from '@/helpers/merging';

const WITH_DOCUMENTS = applicationForm.shape({ documents: field.whole(1, Infinity, NO_DOCUMENTS) });

const LABELS = Object.fromEntries(
  Object.entries(ANSWER_TITLES).map(([name, title]) => [name, [title, (answers) => wordsFor(name, answers)]]),
);

const valuesOf = (application) => ({
  ...answersOf(application),
  version: application.version,
  documents: application.documents.length,
});

/** Saves the answers that can be stored. One that is half typed stays in the form, as an edit. */
function SaveDraft() {
  const dispatch = useDispatch();
  const refetch = use(Refetch);
  const [save] = useSaveApplicationMutation();
  const form = useFormikContext();
  const latest = useRef(form);
  useLayoutEffect(() => {
    latest.current = form;
  });

  async function saveDraft() {
    await form.settle().catch(() => {});
    const { values, base, markSaved, setValues, setSubmitting, setFieldTouched } = latest.current;
    const unfinished = Object.keys(field.check(applicationDraftForm, values).fields ?? {});
    const sent = { ...values, ...pick(base, unfinished) };
    for (const name of unfinished) setFieldTouched(name);

    setSubmitting(true);
    const { data, error } = await save(sent);
    if (error?.status === 409) await refetch();
    if (data) {
      setValues((typed) => merge(sent, typed, valuesOf(data)));
      markSaved(valuesOf(data));
    }
    setSubmitting(false);
    if (error) throw error;

    const body = `Still to finish: ${unfinished.map((name) => ANSWER_TITLES[name]).join(', ')}`;
    dispatch(
      unfinished.length ? showToast({ tone: 'warn', title: 'The rest is saved', body }) : showDone('Draft saved'),
    );
  }

  return <Button online look="plain" title="Save draft" disabled={form.isSubmitting} onPress={saveDraft} />;
}

export default function ApplicationForm({ application }) {
  const [save] = useSaveApplicationMutation();
  const [submit] = useSubmitApplicationMutation();
  const { documents, status } = application;

  async function send(values) {
    const saved = await save(values).unwrap();
    await submit({ version: saved.version }).unwrap();
  }

  return (
    <Form
      schema={WITH_DOCUMENTS}
      initialValues={valuesOf(application)}
      labels={LABELS}
      draft={APPLICATION_DRAFT}
      onSubmit={send}
    >
      <Card title="About you">
        <TextField name="legal_name" label="Legal name" autoComplete="name" autoCapitalize="words" />
        <TextField name="phone" label="Phone" autoComplete="tel" inputMode="tel" />
        <TextField name="postcode" label="Home postcode or address" autoComplete="postal-code" />
      </Card>
      <Card title="Your teaching">
        <PickerField many name="subjects" label="Subjects" options={optionsOf(SUBJECTS)} />
        <ChipsField name="qualification" label="Qualification level" options={optionsOf(QUALIFICATIONS)} />
      </Card>
      <Documents documents={documents} expiring={status !== 'info_needed'} />
      <Submit guard title="Submit application" />
      <SaveDraft />
    </Form>
  );
}
