import { useJobTimesheetQuery } from '@/context/timesheet-api';
import Card from '../Card';
import Loaded from '../Loaded';
import DayTag from './DayTag';

function Timesheet({ jobId }) {
  return (
    <Card title="Timesheet">
      <Loaded query={useJobTimesheetQuery(jobId)}>{(day) => <DayTag {...day} />}</Loaded>
    </Card>
  );
}

/** Where a finished job's timesheet stands, for coordinators. Draws nothing for any other job. */
export default function DeskTimesheet({ job }) {
  return job.status === 'completed' && <Timesheet jobId={job.id} />;
}
