import { router, useLocalSearchParams } from 'expo-router';
import { countOf } from '@rules/wording';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import CutShort from '@/components/jobs/CutShort';
import JobCard from '@/components/jobs/JobCard';
import { stateWordsOf } from '@/components/jobs/states';
import UnreadNotices from '@/components/jobs/UnreadNotices';
import Notice from '@/components/Notice';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import Segments from '@/components/Segments';
import Tag from '@/components/Tag';
import TimesheetStatus from '@/components/timesheets/TimesheetStatus';
import WeeklyHours from '@/components/timesheets/WeeklyHours';
import { SEGMENTS, useMyJobsInfiniteQuery } from '@/context/teacher-api';
import { useMyJobs } from '@/hooks/useMyJobs';
import { useTimesheetsDue } from '@/hooks/useTimesheetsDue';

const EMPTY = {
  upcoming: { icon: 'briefcase-outline', title: 'Nothing booked yet', detail: 'Jobs that you accept appear here.' },
  completed: { icon: 'time-outline', title: 'No timesheets due', detail: 'A job moves here when it ends.' },
  history: {
    icon: 'albums-outline',
    title: 'No past jobs yet',
    detail: 'A job moves here once its timesheet is sent.',
  },
};

const show = (segment) => router.setParams({ segment });

function Outcome({ job }) {
  const [words, tone] = stateWordsOf(job) ?? [];
  if (job.state !== 'yours') return words && <Tag tone={tone}>{words}</Tag>;
  return job.status === 'completed' && <TimesheetStatus job={job} />;
}

export default function MyJobsScreen({ home }) {
  const asked = useLocalSearchParams().segment;
  const due = useTimesheetsDue();
  const usual = useMyJobs('upcoming').length === 0 && due > 0 ? 'completed' : 'upcoming';
  const segment = Object.hasOwn(SEGMENTS, asked) ? asked : usual;
  const query = useMyJobsInfiniteQuery({ segment });
  // A former teacher has no offline copy to fetch this for them.
  useMyJobsInfiniteQuery({ segment: 'completed' }, { refetchOnMountOrArgChange: false });
  const jobs = useMyJobs(segment);

  return (
    <Screen home={home} title="My jobs">
      <PagedList
        query={query}
        items={jobs}
        header={
          <>
            <Segments label="Which jobs" options={SEGMENTS} value={segment} onChange={show} />
            <UnreadNotices />
            {segment !== 'completed' && due > 0 && (
              <Notice tone="news" icon="time" title={`${countOf(due, 'timesheet')} due`}>
                <Button
                  small
                  look="accent"
                  title={due > 1 ? 'Show them' : 'Show it'}
                  onPress={() => show('completed')}
                />
              </Notice>
            )}
            {segment === 'history' && <WeeklyHours />}
          </>
        }
        empty={<EmptyState {...EMPTY[segment]} />}
        ListFooterComponent={<CutShort query={query} />}
        renderItem={({ item }) => (
          <JobCard job={item}>
            <Outcome job={item} />
          </JobCard>
        )}
      />
    </Screen>
  );
}
