import { useDispatch } from 'react-redux';
import { JOB_SLOTS } from '@rules/catalogue';
import { jobForm } from '@rules/forms';
import { TERMS } from '@rules/terms';
import { isRun, lessonOf } from '@rules/wording';
import { useCheckEditMutation, useEditJobMutation } from '@/context/desk-api';
import { showToast } from '@/context/toast';
import { goBack } from '@/helpers/destinations';
import { isSame, pick } from '@/helpers/merging';
import Card from '../Card';
import { useConfirm } from '../Confirm';
import { useFormField } from '../form/Field';
import Form, { LeaveGuard, Submit } from '../form/Form';
import { rulesOut } from '../people/misfits';
import { Body, Footer } from '../Screen';
import Text from '../Text';
import { listMisfits } from './booking';
import { valuesToEdit } from './job-draft';
import { LessonFields, NoteFields } from './JobFields';
import { holderOf } from './status';
import { useSavePlan } from './useSavePlan';
import { DayFields, TimeFields } from './WhenFields';
import WhichDays from './WhichDays';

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

function moveQuestion(holder, misfits) {
  const others = misfits.filter((misfit) => misfit !== 'past');
  const message = [
    misfits.includes('past') && `This puts the job in the past, so it counts as worked and ${holder} can claim for it.`,
    others.length && `It would no longer suit ${holder}:\n${listMisfits(others)}`,
  ];
  return {
    title: `${holder} holds this job`,
    message: message.filter(Boolean).join('\n\n'),
    yes: 'Save anyway',
    no: 'Keep editing',
  };
}

/** Whom and which days an edit touches. */
function Scope({ job }) {
  const { value, set } = useFormField('following');
  const holder = holderOf(job);
  if (isRun(job)) return <Text>{`Changes apply to all ${job.days.length} days. A new date moves only this one.`}</Text>;
  if (!holder) return null;
  return (
    <Card>
      <Text>{`${holder} holds this job, and will be told of any change.`}</Text>
      <WhichDays job={job} value={value} onChange={set} />
    </Card>
  );
}

/** `job` is the server's copy, and follows it while the form is open. */
export default function EditForm({ job }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [checkEdit] = useCheckEditMutation();
  const [edit] = useEditJobMutation();
  const savePlan = useSavePlan();

  // The server words the refusal of a clash itself.
  async function mayMove(holder, change) {
    const { misfits } = await checkEdit(change).unwrap();
    return !misfits.length || misfits.some(rulesOut) || confirm(moveQuestion(holder, misfits));
  }

  async function submit(clean, { typed, base }) {
    const change = { ...clean, id: job.id, following: typed.following };
    const moved = !isSame(pick(typed, TERMS), pick(base, TERMS));
    if (base.holder && moved && !(await mayMove(base.holder, change))) return false;

    const saved = await edit(change).unwrap();
    dispatch(showToast(await savePlan(saved, typed, 'Job saved')));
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
