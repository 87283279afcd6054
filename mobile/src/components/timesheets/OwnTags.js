import { NotSentTag } from '../NotSent';
import { Wrap } from '../Row';
import DayTag from './DayTag';
import { useUnsentTimesheet } from './paperwork';

/** What the server has of a teacher's timesheet, and whether this device has something else. */
export default function OwnTags({ job }) {
  const unsent = useUnsentTimesheet(job);
  const { timesheet } = job;
  if (!timesheet && !unsent) return null;
  return (
    <Wrap>
      {timesheet && <DayTag status={timesheet.status} hours={timesheet.hours} />}
      {unsent && <NotSentTag />}
    </Wrap>
  );
}
