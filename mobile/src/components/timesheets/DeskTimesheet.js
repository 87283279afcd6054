import { useJobTimesheetQuery } from '@/context/timesheet-api';
import Card from '../Card';
import Loaded from '../Loaded';
import DayDetails from './DayDetails';

function Timesheet({ jobId }) {
  return (
    <Card title="Timesheet">
      <Loaded query={useJobTimesheetQuery(jobId)}>{(day) => <DayDetails day={day} />}</Loaded>
    </Card>
  );
}

/** Where a finished job's timesheet stands, for coordinators. Draws nothing for any other job. */
export default function DeskTimesheet({ job }) {
  return job.status === 'completed' && <Timesheet jobId={job.id} />;
}
