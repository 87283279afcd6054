import { router } from 'expo-router';
import { Platform, StyleSheet } from 'react-native';
import Card from '../Card';
import Text from '../Text';
import Touchable from '../Touchable';
import Cautions from './Cautions';
import JobSummary from './JobSummary';

const firstLineOf = (notes) => notes.trim().split('\n')[0];

/** A job in a teacher's list. Its summary opens it; `children` go under that. */
export default function JobCard({ job, children, ...props }) {
  return (
    <Card testID={`job-${job.id}`} style={styles.card} {...props}>
      <Touchable role="link" style={styles.summary} onPress={() => router.push(`/job/${job.id}`)}>
        <JobSummary job={job} />
        {Boolean(job.notes) && job.status !== 'completed' && (
          <Text kind="small" numberOfLines={2}>
            <Text kind="smallStrong">Notes: </Text>
            {firstLineOf(job.notes)}
          </Text>
        )}
        <Cautions job={job} />
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // It lets a browser skip the cards that are out of sight, where it would paint a long list whole.
  card: Platform.select({ web: { contain: 'content' }, default: {} }),
  summary: { gap: 10 },
});
