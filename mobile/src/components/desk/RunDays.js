import { router } from 'expo-router';
import { NAMELESS } from '@rules/claims';
import { formatDate } from '@rules/time';
import { isRun, spanOf } from '@rules/wording';
import Card from '../Card';
import Row from '../Row';
import Text from '../Text';

const WITHOUT_TEACHER = { open: 'Nobody yet', cancelled: 'Cancelled' };

/** Who has each day of a job's run. While it is on offer whole, the job's own facts list them. */
export default function RunDays({ job }) {
  if (isRun(job) || !(job.run_days?.length > 1)) return null;
  return (
    <Card title={spanOf([...new Set(job.run_days.map((day) => day.date))])}>
      {job.run_days.map(({ id, date, status, teacher_name }) => (
        <Row
          key={id}
          title={formatDate(date)}
          detail={WITHOUT_TEACHER[status] ?? teacher_name ?? NAMELESS}
          {...(id !== job.id && { role: 'link', onPress: () => router.replace(`/job/${id}`) })}
        >
          {id === job.id && <Text kind="smallStrong">This day</Text>}
        </Row>
      ))}
    </Card>
  );
}
