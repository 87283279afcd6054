import { router } from 'expo-router';
import Button from '../Button';
import DayTag from './DayTag';

/** Where a completed job's timesheet stands, and the way to it while it can be sent or changed. */
export default function TimesheetStatus({ job: { id, timesheet } }) {
  const open = () => router.push(`/timesheet/${id}`);
  if (!timesheet) return <Button title="Fill in timesheet" look="accent" onPress={open} />;
  const { status, hours } = timesheet;
  return (
    <>
      <DayTag status={status} hours={hours} />
      {status !== 'approved' && (
        <Button title="Edit timesheet" look={status === 'queried' ? 'accent' : 'plain'} onPress={open} />
      )}
    </>
  );
}
