import { router } from 'expo-router';
import { lessonOf, whenOf } from '@rules/wording';
import Row from '../Row';

/** Opens the job, where it can be replaced. */
export default function BookingRow({ job }) {
  return (
    <Row
      role="link"
      icon="briefcase"
      title={whenOf(job)}
      detail={[job.school_name, lessonOf(job)].filter(Boolean).join(' · ')}
      onPress={() => router.push(`/job/${job.id}`)}
    />
  );
}
