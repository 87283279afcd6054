import { router } from 'expo-router';
import { useDispatch } from 'react-redux';
import { isRun } from '@rules/wording';
import { useReopenJobMutation, useSplitRunMutation } from '@/context/desk-api';
import { showToast } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import Button, { ButtonRow, WIDE } from '../Button';
import { useConfirm } from '../Confirm';
import TeacherSheet from '../people/TeacherSheet';
import { Footer } from '../Screen';
import { useSheet } from '../SheetHost';
import { useBook } from './booking';
import CancelSheet from './CancelSheet';
import ReplaceSheet from './ReplaceSheet';
import { isStuck, laterDaysOf, outcomeOf } from './status';

// Each action sends the revision of the job as it was when its button was pressed.

/** A button that asks `question`, and then makes `write`. Its second choice takes a run's later days too. */
function Asking({ job, question, write, done, ...button }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  async function press() {
    const answer = await confirm({ look: 'main', ...question });
    if (!answer) return;
    const changed = await write({ id: job.id, revision: job.revision, following: answer === 'instead' }).unwrap();
    dispatch(showToast(outcomeOf(changed, done)));
  }
  return <Button online {...button} onPress={press} />;
}

export function SplitButton({ job, ...button }) {
  const [split] = useSplitRunMutation();
  const question = {
    title: 'Offer the days separately?',
    message: `It becomes ${job.days.length} single jobs, which may go to different teachers. This cannot be undone.`,
    yes: 'Yes, offer them separately',
  };
  return (
    <Asking
      job={job}
      title="Offer the days separately"
      question={question}
      write={split}
      done="Days offered separately"
      {...button}
    />
  );
}

function ReopenButton({ job, over }) {
  const [reopen] = useReopenJobMutation();
  const question = {
    title: 'Reopen this job?',
    message: over
      ? 'It is over, so nobody is alerted. You can then book the teacher who worked it.'
      : 'It goes back on the lists of the teachers who match. Those who were alerted before are not alerted again, so ring or book them.',
    yes: 'Yes, reopen it',
    instead: laterDaysOf(job).length ? 'Reopen it and the later days' : undefined,
  };
  return <Asking job={job} icon="refresh" title="Reopen" question={question} write={reopen} done="Job reopened" />;
}

function BookButton({ job }) {
  const show = useSheet();
  const book = useBook();
  const picker = (close) => (
    <TeacherSheet
      title="Book a teacher"
      filters={{ job_id: job.id }}
      onClose={close}
      onPick={(teacher) => {
        close();
        book(job, teacher);
      }}
    />
  );
  return <Button online icon="person-add" title="Book a teacher" onPress={() => show(picker)} />;
}

/** The one thing most likely to be wanted next, at the foot of a job's page. */
export function MainAction({ job }) {
  const show = useSheet();
  const over = job.ends_at <= useNow();
  const replace = () => show((close) => <ReplaceSheet job={job} onClose={close} />);

  let button;
  if (job.replaced_by)
    button = <Button role="link" title="Open its replacement" onPress={() => router.push(`/job/${job.replaced_by}`)} />;
  else if (job.status === 'open') button = <BookButton job={job} />;
  else if (job.status === 'cancelled') button = <ReopenButton job={job} over={over} />;
  else if (!over) button = <Button online icon="swap-horizontal" title="Replace" onPress={replace} />;
  return button && <Footer>{button}</Footer>;
}

export function OtherActions({ job }) {
  const show = useSheet();
  const changeable = job.status !== 'cancelled' && !job.timesheet;
  const openForm = (params) => router.push({ pathname: '/job-form', params });
  const cancel = () => show((close) => <CancelSheet job={job} onClose={close} />);

  const action = { small: true, look: 'plain', style: WIDE };
  return (
    <ButtonRow>
      {changeable && <Button {...action} title="Edit" onPress={() => openForm({ edit: job.id })} />}
      <Button {...action} title="Duplicate" onPress={() => openForm({ copy: job.id })} />
      {changeable && <Button {...action} online title="Cancel job" onPress={cancel} />}
      {isRun(job) && !isStuck(job) && <SplitButton {...action} job={job} />}
    </ButtonRow>
  );
}
