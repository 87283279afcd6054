import { router } from 'expo-router';
import Card from '../Card';
import Touchable from '../Touchable';
import JobSummary from './JobSummary';

/** A job in a list. Its summary opens it; `children` go under that. */
export default function JobCard({ job, children }) {
  return (
    <Card testID={`job-${job.id}`}>
      <Touchable role="link" onPress={() => router.push(`/job/${job.id}`)}>
        <JobSummary job={job} />
      </Touchable>
      {children}
    </Card>
  );
}
