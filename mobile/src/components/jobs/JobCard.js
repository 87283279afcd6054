import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import Card from '../Card';
import Text from '../Text';
import Touchable from '../Touchable';
import Cautions from './Cautions';
import JobSummary from './JobSummary';

const firstLineOf = (notes) => notes.trim().split('\n')[0];

/** A job in a teacher's list. Its summary opens it; `children` go under that. */
export default function JobCard({ job, children, ...props }) {
  return (
    <Card testID={`job-${job.id}`} {...props}>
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

const styles = StyleSheet.create({ summary: { gap: 10 } });
