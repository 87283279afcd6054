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

const NOTHING_TO_COPY = 'Only what you change here is copied to the later days, and nothing has changed yet';

function editQuestion(holder, { misfits, replaces }) {
  const others = misfits.filter((misfit) => misfit !== 'past');
  const message = [
    misfits.includes('past') && `This puts the job in the past, so it counts as worked and ${holder} can claim for it.`,
    others.length && `It would no longer suit ${holder}:\n${listMisfits(others)}`,
    replaces.length &&
      `It replaces what was set separately for ${replaces.map((date) => formatDate(date)).join(', ')}.`,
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
  async function maySave(holder, change) {
    const { misfits, replaces } = await checkEdit(change).unwrap();
    const doubtful = misfits.length + replaces.length > 0 && !misfits.some(rulesOut);
    return !doubtful || confirm(editQuestion(holder, { misfits, replaces }));
  }

  async function submit(clean, { typed, base }) {
    const { following } = typed;
    const change = { ...clean, id: job.id, following };
    const changed = differences(typed, base).filter((name) => name !== 'following');
    if (following && !changed.length) throw { fields: { following: NOTHING_TO_COPY } };
    const needsCheck = base.holder && (following || changed.some((name) => TERMS.includes(name)));
    if (needsCheck && !(await maySave(base.holder, { ...change, new_plan: changed.includes('plan') }))) return false;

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
