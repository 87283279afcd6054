import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { SUBJECTS, USUAL_TIMES, YEAR_GROUPS } from '@rules/catalogue';
import { jobForm } from '@rules/forms';
import { londonDate, londonTime, nextSchoolDay, weekdayOf } from '@rules/time';
import Button, { IconButton } from '@/components/Button';
import Card from '@/components/Card';
import { optionsOf } from '@/components/form/ChipsField';
import { useFormField } from '@/components/form/Field';
import Form, { LeaveGuard, Submit } from '@/components/form/Form';
import PickerField, { SheetField } from '@/components/form/PickerField';
import SchoolSheet from '@/components/form/SchoolSheet';
import TextField from '@/components/form/TextField';
import WhenFields, { typedDate } from '@/components/jobs/WhenFields';
import Loaded from '@/components/Loaded';
import Row from '@/components/Row';
import Screen, { Body, Footer } from '@/components/Screen';
import {
  useAttachPlanMutation,
  useCreateJobMutation,
  useEditJobMutation,
  useRemovePlanMutation,
} from '@/context/desk-api';
import { useJobQuery } from '@/context/teacher-api';
import { showDone, showToast } from '@/context/toast';
import { pickFile } from '@/device/pickers';
import { goBack } from '@/helpers/destinations';
import { palette } from '@/helpers/theme';

/** A morning's job is most likely for today; an afternoon's, for the next school day. */
function blankJob() {
  const [today, time] = [londonDate(Date.now()), londonTime(Date.now())];
  const date = weekdayOf(today) < 5 && time < '12:00' ? today : nextSchoolDay(today);
  return { school_id: null, subject: null, year_group: null, date, slot: 'full', ...USUAL_TIMES.full, notes: '' };
}

function copyOf(job) {
  const [next, today] = [nextSchoolDay(job.date), londonDate(Date.now())];
  return { ...job, id: undefined, date: next > today ? next : blankJob().date, lesson_plan_path: null };
}

function SchoolField() {
  const { values, setValues } = useFormikContext();
  const { error } = useFormField('school_id');
  const pick = (school) => setValues({ ...values, school, school_id: school.id });
  return (
    <SheetField
      label="School"
      error={error}
      chosen={values.school?.name}
      sheet={(close) => <SchoolSheet onPick={pick} onClose={close} />}
    />
  );
}

function PlanField({ plan, onChange }) {
  if (!plan)
    return (
      <Button small look="plain" icon="attach" title="Attach a lesson plan" onPress={() => pickFile().then(onChange)} />
    );
  return (
    <Row icon="document-text" title="Lesson plan" detail={plan.name}>
      <IconButton
        icon="trash-outline"
        color={palette.redDeep}
        label="Remove the lesson plan"
        onPress={() => onChange(undefined)}
      />
    </Row>
  );
}

function JobForm({ source }) {
  const dispatch = useDispatch();
  // The job as it was when the form opened. Its version is what stops this edit overwriting a colleague's.
  const [job] = useState(source);
  const [key] = useState(randomUUID);
  const [plan, setPlan] = useState(job.lesson_plan_path ? { name: 'Attached' } : undefined);
  const [create] = useCreateJobMutation();
  const [edit] = useEditJobMutation();
  const [attachPlan] = useAttachPlanMutation();
  const [removePlan] = useRemovePlanMutation();

  function savePlan(id) {
    if (plan?.uri) return attachPlan({ id, file: plan });
    return !plan && job.lesson_plan_path ? removePlan({ id }) : {};
  }

  async function submit(values) {
    const saving = job.id
      ? edit({ ...values, id: job.id, version: job.version })
      : create({ ...values, headers: { 'Idempotency-Key': key } });
    const saved = await saving.unwrap();
    const title = job.id ? 'Job saved' : 'Job posted';
    const { error } = await savePlan(saved.id);

    if (error)
      dispatch(
        showToast({
          tone: 'warn',
          title: `${title}, but not its lesson plan`,
          body: `${error.message}. Edit the job to try again.`,
        }),
      );
    else if (saved.status === 'open' && !saved.alerted_anyone)
      dispatch(showToast({ tone: 'warn', title: `${title}, but it matches nobody` }));
    else dispatch(showDone(title));
    if (job.id) goBack();
    else router.replace(`/job/${saved.id}`);
  }

  return (
    <Form schema={jobForm} initialValues={{ ...job, date: typedDate(job.date) }} onSubmit={submit}>
      <LeaveGuard />
      <Body>
        <Card>
          <SchoolField />
          <PickerField name="subject" label="Subject" options={optionsOf(SUBJECTS)} />
          <PickerField name="year_group" label="Year group" options={[...YEAR_GROUPS.entries()]} />
        </Card>
        <Card>
          <WhenFields />
        </Card>
        <Card>
          <TextField name="notes" label="Notes (optional)" multiline />
          <PlanField plan={plan} onChange={setPlan} />
        </Card>
      </Body>
      <Footer>
        <Submit title={job.id ? 'Save changes' : 'Create job'} />
      </Footer>
    </Form>
  );
}

/** Blank, or with `edit` or `copy` naming a job. */
export default function JobFormScreen() {
  const { edit, copy } = useLocalSearchParams();
  const query = useJobQuery(edit ?? copy, { skip: !edit && !copy });
  return (
    <Screen title={edit ? 'Edit job' : 'Post a job'}>
      {edit || copy ? (
        <Loaded query={query}>{(job) => <JobForm source={edit ? job : copyOf(job)} />}</Loaded>
      ) : (
        <JobForm source={blankJob()} />
      )}
    </Screen>
  );
}
