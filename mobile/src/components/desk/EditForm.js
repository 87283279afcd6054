import { useDispatch } from 'react-redux';
import { JOB_SLOTS } from '@rules/catalogue';
import { jobForm } from '@rules/forms';
import { TERMS } from '@rules/terms';
import { formatDate } from '@rules/time';
import { isRun, lessonOf } from '@rules/wording';
import { useCheckEditMutation, useEditJobMutation } from '@/context/desk-api';
import { showToast } from '@/context/toast';
import { goBack } from '@/helpers/destinations';
import { differences } from '@/helpers/merging';
import Card from '../Card';
import { useConfirm } from '../Confirm';
import { useFormField } from '../form/Field';
import Form, { LeaveGuard, Submit } from '../form/Form';
import { Body, Footer } from '../Screen';
import Text from '../Text';
import { listReasons } from './booking';
import { valuesToEdit } from './job-draft';
import { LessonFields, NoteFields } from './JobFields';
import { holderOf, outcomeOf } from './status';
import { useSendPlan } from './useSendPlan';
import { DayFields, TimeFields } from './WhenFields';
import WhichDays, { scopeOf, useLaterDays } from './WhichDays';

const LESSON = ['Lesson', lessonOf];
const TIMES = ['Times', (job) => `${job.start_time}–${job.end_time}, ${JOB_SLOTS[job.slot]}`];
const LABELS = {
  holder: ['Booked', (job) => job.holder ?? 'nobody now'],
  school: 'School',
  subject: LESSON,
  year_group: LESSON,
  last_year_group: LESSON,
  date: 'Date',
  slot: TIMES,
  start_time: TIMES,
  end_time: TIMES,
  notes: 'Notes',
  plan: ['Lesson plan', (job) => (job.plan ? 'a new file' : 'removed')],
};

const NOTHING_TO_COPY = 'Only what you change here is copied to the later days, and nothing has changed yet';

function editQuestion(holder, { misfits, reasons, replaces }) {
  const names = [...new Set(reasons.flatMap((reason) => reason.name ?? []))];
  const message = [
    misfits.includes('past') && `This puts the job in the past, so it counts as worked and ${holder} can claim for it.`,
    ...names.map(
      (name) => `It would no longer suit ${name}:\n${listReasons(reasons.filter((reason) => reason.name === name))}`,
    ),
    replaces.length &&
      `It replaces what was set separately for ${replaces.map((date) => formatDate(date)).join(', ')}.`,
  ];
  return {
    title: holder ? `${holder} holds this job` : 'Change the later days too?',
    message: message.filter(Boolean).join('\n\n'),
    yes: 'Save anyway',
    no: 'Keep editing',
  };
}

/** Whom and which days an edit touches. */
function Scope({ job }) {
  const { value, set } = useFormField('following');
  const later = useLaterDays('edit', job);
  const holder = holderOf(job);
  if (isRun(job)) return <Text>{`Changes apply to all ${job.days.length} days. A new date moves only this one.`}</Text>;
  if (!holder && !later.length) return null;
  return (
    <Card>
      {holder && <Text>{`${holder} holds this job, and will be told of any change.`}</Text>}
      <WhichDays job={job} later={later} value={value} onChange={set} />
    </Card>
  );
}

/** `job` is the server's copy, and follows it while the form is open. */
export default function EditForm({ job }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [checkEdit] = useCheckEditMutation();
  const [edit] = useEditJobMutation();
  const sendPlan = useSendPlan();

  // The server words the refusal of a clash itself.
  async function maySave(holder, change) {
    const found = await checkEdit(change).unwrap();
    const question = editQuestion(holder, found);
    return !question.message || found.reasons.some((reason) => reason.blocks) || confirm(question);
  }

  async function submit(clean, { typed, base }) {
    const { following } = typed;
    const change = { ...scopeOf(job, following), ...clean };
    const changed = differences(typed, base).filter((name) => name !== 'following');
    if (following && !changed.length) throw { fields: { following: NOTHING_TO_COPY } };
    const needsCheck = following || (base.holder && changed.some((name) => TERMS.includes(name)));
    if (needsCheck && !(await maySave(base.holder, { ...change, new_plan: changed.includes('plan') }))) return false;

    const plan_id = changed.includes('plan') ? ((await sendPlan(typed.plan)) ?? null) : undefined;
    const saved = await edit({ ...change, plan_id }).unwrap();
    dispatch(showToast(outcomeOf(saved, 'Job saved')));
    return goBack();
  }

  return (
    <Form schema={jobForm} initialValues={valuesToEdit(job)} labels={LABELS} onSubmit={submit}>
      <LeaveGuard />
      <Body>
        <Scope job={job} />
        <LessonFields />
        <Card>
          <DayFields />
          <TimeFields />
        </Card>
        <NoteFields />
      </Body>
      <Footer>
        <Submit title="Save changes" />
      </Footer>
    </Form>
  );
}
