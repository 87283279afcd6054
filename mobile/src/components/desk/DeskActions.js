import { router } from 'expo-router';
import { useDispatch } from 'react-redux';
import { isRun } from '@rules/wording';
import { useSplitRunMutation } from '@/context/desk-api';
import { showToast } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import Button, { ButtonRow, WIDE } from '../Button';
import { useConfirm } from '../Confirm';
import TeacherSheet from '../people/TeacherSheet';
import { Footer } from '../Screen';
import { useSheet } from '../SheetHost';
import { BookSheet } from './booking';
import CancelSheet from './CancelSheet';
import Extend from './Extend';
import ReopenSheet from './ReopenSheet';
import Replace from './Replace';
import { isStuck, outcomeOf } from './status';
import { scopeOf } from './WhichDays';

// Each action sends the revision of the job as it was when its button was pressed.

export function SplitButton({ job, ...button }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [split] = useSplitRunMutation();
  const question = {
    title: 'Offer the days separately?',
    message: `It becomes ${job.days.length} single jobs, which may go to different teachers. This cannot be undone.`,
    yes: 'Yes, offer them separately',
    look: 'main',
  };
  async function press() {
    if (!(await confirm(question))) return;
    dispatch(showToast(outcomeOf(await split(scopeOf(job)).unwrap(), 'Days offered separately')));
  }
  return <Button online title="Offer the days separately" {...button} onPress={press} />;
}

function BookButton({ job }) {
  const show = useSheet();
  const book = (teacher) => show((close) => <BookSheet job={job} teacher={teacher} onClose={close} />);
  const picker = (close) => (
    <TeacherSheet title="Book a teacher" filters={{ job_id: job.id }} onPick={book} onClose={close} />
  );
  return <Button online icon="person-add" title="Book a teacher" onPress={() => show(picker)} />;
}

/** The one thing most likely to be wanted next, at the foot of a job's page. */
export function MainAction({ job }) {
  const show = useSheet();
  const over = job.ends_at <= useNow();
  const reopen = () => show((close) => <ReopenSheet job={job} onClose={close} />);

  let button;
  if (job.replaced_by)
    button = <Button role="link" title="Open its replacement" onPress={() => router.push(`/job/${job.replaced_by}`)} />;
  else if (job.status === 'open') button = <BookButton job={job} />;
  else if (job.status === 'cancelled') button = <Button online icon="refresh" title="Reopen" onPress={reopen} />;
  else if (!over) button = <Replace job={job} />;
  return button && <Footer>{button}</Footer>;
}

export function OtherActions({ job }) {
  const show = useSheet();
  const over = job.ends_at <= useNow();
  const changeable = job.status !== 'cancelled' && !job.timesheet;
  const openForm = (params) => router.push({ pathname: '/job-form', params });
  const cancel = () => show((close) => <CancelSheet job={job} onClose={close} />);

  const action = { small: true, look: 'plain', style: WIDE };
  return (
    <ButtonRow>
      {changeable && <Button {...action} title="Edit" onPress={() => openForm({ edit: job.id })} />}
      <Extend {...action} job={job} />
      <Button {...action} title="Duplicate" onPress={() => openForm({ copy: job.id })} />
      {changeable && <Button {...action} online title="Cancel job" onPress={cancel} />}
      {changeable && over && job.teacher && !job.replaced_by && (
        <Replace {...action} icon={undefined} title="Did not turn up" job={job} />
      )}
      {isRun(job) && !isStuck(job) && <SplitButton {...action} job={job} />}
    </ButtonRow>
  );
}
