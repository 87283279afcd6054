import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { londonDate } from '@rules/time';
import { lessonOf, timesOf, travelOf } from '@rules/wording';
import { schoolApi } from '@/context/school-api';
import { openInMaps } from '@/helpers/links';
import { palette } from '@/helpers/theme';
import { useMe } from '@/hooks/useMe';
import { useMyJobs } from '@/hooks/useMyJobs';
import { useNow } from '@/hooks/useNow';
import { useHeldRows } from '@/hooks/useStill';
import Card from '../Card';
import Contact from '../Contact';
import Row from '../Row';

const JobRow = ({ job, when }) => (
  <Row
    role="link"
    icon="today"
    color={palette.violet}
    title={`${when} at ${job.school.name}`}
    detail={`${timesOf(job)} · ${lessonOf(job)}`}
    onPress={() => router.push(`/job/${job.id}`)}
  />
);

/** On a day that a teacher is working: where and when, the way there and whom to ring, all from the saved copy. */
export default function Today({ still }) {
  const today = londonDate(useNow());
  const jobs = useMyJobs('upcoming').filter(({ state, date }) => state === 'yours' && date === today);
  const [job, ...later] = useHeldRows(jobs, still);
  const school = useSelector((state) => job && schoolApi.endpoints.school.select(job.school_id)(state).data);
  const { agency } = useMe();
  if (!job) return null;

  const contact = school?.contacts.find(({ phone }) => phone);
  return (
    <Card testID="today" style={styles.card}>
      <JobRow job={job} when="Today" />
      <Row
        role="link"
        icon="navigate"
        end="open-outline"
        title="Directions"
        detail={[job.school.address, job.travel_mode && travelOf(job)].filter(Boolean).join('\n')}
        onPress={() => (school ? openInMaps(school, job.travel_mode) : router.push(`/school/${job.school_id}`))}
      />
      {contact && <Contact name={contact.role} phone={contact.phone} />}
      <Contact name={agency.name} phone={agency.phone} />
      {later.map((next) => (
        <JobRow key={next.id} job={next} when="Then" />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6, paddingVertical: 10 } });
