import { router } from 'expo-router';
import { formatDate } from '@rules/time';
import { lessonOf } from '@rules/wording';
import { useJobTimesheetQuery } from '@/context/timesheet-api';
import Loaded from '../Loaded';
import Row from '../Row';
import Sheet from '../Sheet';
import Text from '../Text';
import DayDetails from './DayDetails';
import { nameOn } from './wording';

export default function DaySheet({ day, onClose }) {
  const query = useJobTimesheetQuery(day.job_id);
  const { job } = day;
  function openJob() {
    onClose();
    router.push(`/job/${job.id}`);
  }
  return (
    <Sheet title={nameOn(day)} onClose={onClose}>
      {Boolean(day.teacher_email) && <Text muted>{day.teacher_email}</Text>}
      <Row
        role="link"
        title={lessonOf(job)}
        detail={`${job.school.name} · ${formatDate(job.date)}`}
        onPress={openJob}
      />
      <Loaded query={query}>{(present) => <DayDetails day={present} onApproved={onClose} />}</Loaded>
    </Sheet>
  );
}
