import { memo, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import AlertPrompts from '@/components/AlertPrompts';
import { IconButton } from '@/components/Button';
import AcceptButton from '@/components/jobs/AcceptButton';
import CutShort from '@/components/jobs/CutShort';
import JobCard from '@/components/jobs/JobCard';
import Today from '@/components/jobs/Today';
import UnreadNotices from '@/components/jobs/UnreadNotices';
import LongList from '@/components/LongList';
import Lookout from '@/components/Lookout';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import { selectMatched } from '@/context/board';
import { useMatchedJobsInfiniteQuery } from '@/context/teacher-api';
import { palette } from '@/helpers/theme';
import { useNow } from '@/hooks/useNow';
import { useFinger, useStillRows } from '@/hooks/useStill';
import { isOver } from '@/hooks/useTeacherJob';
import CalendarPrompt from './CalendarPrompt';
import NoJobs from './NoJobs';

// A card that comes or goes above a scrolled list moves nothing in sight. Chromium sees to that by itself.
const ANCHORED = Platform.OS === 'web' ? undefined : { minIndexForVisible: 0, autoscrollToTopThreshold: 10 };

const Offer = memo(function Offer({ job, over }) {
  return (
    <JobCard job={job} {...over(job.id)}>
      <AcceptButton job={job} />
    </JobCard>
  );
});

export default function MatchedJobsScreen() {
  const query = useMatchedJobsInfiniteQuery(undefined, { refetchOnMountOrArgChange: false });
  const now = useNow();
  const jobs = useSelector(selectMatched).filter((job) => !isOver(job, now));
  const [touched, over] = useFinger();
  const rows = useStillRows(jobs, touched);

  // When a run's first day ends, the server lists it by its next.
  const movedOn = jobs.find((job) => job.ends_at <= now)?.id;
  const refetch = useEffectEvent(() => query.refetch());
  useEffect(() => {
    if (movedOn) refetch();
  }, [movedOn]);

  return (
    <Screen
      home
      title="Jobs"
      // A browser has no pull to refresh.
      actions={
        Platform.OS === 'web' && (
          <IconButton icon="refresh" color={palette.leafDeep} label="Refresh" onPress={query.refetch} />
        )
      }
    >
      <Lookout on={touched} />
      <PagedList
        query={query}
        items={rows}
        List={LongList}
        maintainVisibleContentPosition={ANCHORED}
        header={
          <>
            <Today still={Boolean(touched)} />
            <UnreadNotices still={Boolean(touched)} />
            <CalendarPrompt />
            <AlertPrompts />
          </>
        }
        empty={<NoJobs />}
        ListFooterComponent={<CutShort query={query} />}
        renderItem={({ item }) => <Offer job={item} over={over} />}
      />
    </Screen>
  );
}
