import { router } from 'expo-router';
import { TIMESHEET_STATUSES } from '@rules/catalogue';
import { countOf } from '@rules/wording';
import Button from '../Button';
import Tag from '../Tag';
import { TIMESHEET_TONES } from './states';

/** Where a completed job's timesheet stands, and the way to it while it can be sent or changed. */
export default function TimesheetStatus({ job: { id, timesheet } }) {
  const open = () => router.push(`/timesheet/${id}`);
  if (!timesheet) return <Button title="Fill in timesheet" look="accent" onPress={open} />;
  const { status, hours } = timesheet;
  return (
    <>
      <Tag tone={TIMESHEET_TONES[status]}>{`${TIMESHEET_STATUSES[status]} · ${countOf(hours, 'hour')}`}</Tag>
      {status !== 'approved' && (
        <Button title="Edit timesheet" look={status === 'queried' ? 'accent' : 'plain'} onPress={open} />
      )}
    </>
  );
}
