import { usePaymentsQuery } from '@/context/timesheet-api';
import { NotSentTag } from '../NotSent';
import { Wrap } from '../Row';
import Tag from '../Tag';
import DayTag from './DayTag';
import { useUnsentTimesheet } from './paperwork';
import Payments from './Payments';

function Paid({ job }) {
  // Every card shares the one list.
  const { data } = usePaymentsQuery(undefined, { refetchOnMountOrArgChange: false });
  return <Payments payments={data?.items.filter((payment) => payment.job_id === job.id) ?? []} />;
}

/** What the server has of a teacher's timesheet, and whether this device has something else. */
export default function OwnTags({ job }) {
  const unsent = useUnsentTimesheet(job);
  const { timesheet } = job;
  if (!timesheet && !unsent) return null;
  return (
    <Wrap>
      {timesheet && <DayTag status={timesheet.status} hours={timesheet.hours} />}
      {timesheet?.by_coordinator && <Tag>Entered by a coordinator</Tag>}
      {timesheet && <Paid job={job} />}
      {unsent && <NotSentTag />}
    </Wrap>
  );
}
