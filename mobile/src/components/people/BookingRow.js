import { router } from 'expo-router';
import { lessonOf, whenOf } from '@rules/wording';
import Unsound from '../desk/Unsound';
import Row from '../Row';

/** Opens the job. One that is unsound says why, and can be replaced from here. */
export default function BookingRow({ job }) {
  return (
    <>
      <Row
        role="link"
        icon="briefcase"
        title={whenOf(job)}
        detail={[job.school_name, lessonOf(job)].filter(Boolean).join(' · ')}
        onPress={() => router.push(`/job/${job.id}`)}
      />
      <Unsound job={job} />
    </>
  );
}
