import { router, useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';
import EmptyState from '@/components/EmptyState';
import JobCard from '@/components/jobs/JobCard';
import { STANDINGS } from '@/components/jobs/states';
import TimesheetStatus from '@/components/jobs/TimesheetStatus';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import Segments from '@/components/Segments';
import Tag from '@/components/Tag';
import { selectMine } from '@/context/board';
import { SEGMENTS, useMyJobsInfiniteQuery } from '@/context/teacher-api';
import { useNow } from '@/hooks/useNow';
import { asOf } from '@/hooks/useTeacherJob';

const EMPTY = {
  upcoming: { icon: 'briefcase-outline', title: 'Nothing booked yet', detail: 'Jobs that you accept appear here.' },
  completed: { icon: 'time-outline', title: 'No timesheets due', detail: 'A job moves here when it ends.' },
  history: {
    icon: 'albums-outline',
    title: 'No past jobs yet',
    detail: 'A job moves here once its timesheet is sent.',
  },
};

function Outcome({ job }) {
  if (job.state !== 'yours') return <Tag tone={STANDINGS[job.state][1]}>{STANDINGS[job.state][0]}</Tag>;
  return job.status === 'completed' && <TimesheetStatus job={job} />;
}

export default function MyJobsScreen({ home }) {
  const asked = useLocalSearchParams().segment;
  const segment = Object.hasOwn(SEGMENTS, asked) ? asked : 'upcoming';
  const query = useMyJobsInfiniteQuery({ segment });
  const now = useNow();

  // A job that ends while the app is open or offline moves across without waiting for the server.
  const segmentOf = (job) => (job.segment === 'upcoming' && job.ends_at <= now ? 'completed' : job.segment);
  const here = useSelector(selectMine).filter((job) => segmentOf(job) === segment);
  const jobs = [...new Map(here.map((job) => [job.id, asOf(job, now)])).values()];

  return (
    <Screen home={home} title="My jobs">
      <PagedList
        query={query}
        items={jobs}
        header={
          <Segments
            label="Which jobs"
            options={SEGMENTS}
            value={segment}
            onChange={(next) => router.setParams({ segment: next })}
          />
        }
        empty={<EmptyState {...EMPTY[segment]} />}
        renderItem={({ item }) => (
          <JobCard job={item}>
            <Outcome job={item} />
          </JobCard>
        )}
      />
    </Screen>
  );
}
