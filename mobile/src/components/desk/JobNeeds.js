import { isRun } from '@rules/wording';
import { itemsOf } from '@/context/api';
import { useUnopenedInfiniteQuery } from '@/context/desk-api';
import Notice from '../Notice';
import { SplitButton } from './DeskActions';
import { holderOf, isStuck, useUrgency } from './status';
import Unopened from './Unopened';

const ADVICE = {
  matches_nobody: [
    'This job matches nobody',
    'It goes to a teacher as soon as their availability suits it. You can also edit it, or book someone.',
  ],
  nobody_free: ['Nobody who matches is free', 'They all hold other jobs then. You can edit it, or book someone else.'],
  all_said_no: ['Everyone who matches has said no', 'You can edit it, or book someone else.'],
  starts_soon: ['This job starts soon, and is still open', 'Ring round, and book whoever says yes.'],
  started: ['This job has started, and is still open', 'A teacher can still accept it. Cancel it if it is too late.'],
};

function Advice({ job }) {
  const look = { tone: useUrgency()(job), icon: 'alert-circle' };
  if (job.unsound) {
    const detail = `${job.unsound.words}. They stay booked until you replace them.`;
    return <Notice {...look} title={`${holderOf(job)} needs replacing`} detail={detail} />;
  }
  if (job.unfilled) {
    return (
      <Notice title="Nobody was booked for this job" detail="If someone worked it, book them so they can be paid." />
    );
  }
  if (isRun(job) && isStuck(job)) {
    return (
      <Notice
        {...look}
        title={`Nobody is free for all ${job.days.length} days`}
        detail="Teachers may be free for some of them."
      >
        <SplitButton small job={job} />
      </Notice>
    );
  }
  const [title, detail] = ADVICE[job.needs] ?? [];
  return title && <Notice {...look} title={title} detail={detail} />;
}

/** What one job needs from a coordinator, and what can be done about it. */
export default function JobNeeds({ job }) {
  const notices = itemsOf(useUnopenedInfiniteQuery().data).filter((notice) =>
    [job, ...job.run_days].some((day) => day.id === notice.job_id),
  );
  return (
    <>
      <Advice job={job} />
      {notices.map((notice) => (
        <Unopened key={notice.id} notice={notice} />
      ))}
    </>
  );
}
