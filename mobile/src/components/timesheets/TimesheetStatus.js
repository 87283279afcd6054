import { router } from 'expo-router';
import Button, { ButtonRow, WIDE } from '../Button';
import FeedbackButton from './FeedbackButton';
import OwnTags from './OwnTags';
import { useUnsentTimesheet } from './paperwork';

const ACTIONS = {
  submitted: 'Edit timesheet',
  queried: 'Edit timesheet',
  approved: 'View timesheet',
  not_worked: 'View details',
};

/** Where a completed job's timesheet stands, and the ways to it and to feedback. */
export default function TimesheetStatus({ job }) {
  const unsent = useUnsentTimesheet(job);
  const status = job.timesheet?.status;
  const due = !status || status === 'queried' || unsent;
  return (
    <>
      <OwnTags job={job} />
      <ButtonRow>
        <Button
          small={!due}
          look={due ? 'accent' : 'plain'}
          style={WIDE}
          title={ACTIONS[status] ?? 'Fill in timesheet'}
          onPress={() => router.push(`/timesheet/${job.id}`)}
        />
        {status && <FeedbackButton small style={WIDE} job={job} />}
      </ButtonRow>
    </>
  );
}
