import { router } from 'expo-router';
import { memo, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import AlertPrompts from '@/components/AlertPrompts';
import Button, { IconButton } from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import AcceptButton from '@/components/jobs/AcceptButton';
import CutShort from '@/components/jobs/CutShort';
import JobCard from '@/components/jobs/JobCard';
import UnreadNotices from '@/components/jobs/UnreadNotices';
import ConfirmEmail from '@/components/mail/ConfirmEmail';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import { selectMatched } from '@/context/board';
import { useMatchedJobsInfiniteQuery } from '@/context/teacher-api';
import { palette } from '@/helpers/theme';
import { useNow } from '@/hooks/useNow';
import { isOver } from '@/hooks/useTeacherJob';
import CalendarPrompt from './CalendarPrompt';

const Offer = memo(function Offer({ job }) {
  return (
    <JobCard job={job}>
      <AcceptButton job={job} />
    </JobCard>
  );
});

export default function MatchedJobsScreen() {
  const query = useMatchedJobsInfiniteQuery(undefined, { refetchOnMountOrArgChange: false });
  const now = useNow();
  const jobs = useSelector(selectMatched).filter((job) => !isOver(job, now));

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
      <PagedList
        query={query}
        items={jobs}
        header={
          <>
            <UnreadNotices />
            <CalendarPrompt />
            <AlertPrompts />
            <ConfirmEmail />
          </>
        }
        empty={
          <EmptyState icon="calendar-outline" title="No matching jobs yet — check your availability">
            <Button role="link" title="Open calendar" onPress={() => router.navigate('/availability')} />
          </EmptyState>
        }
        ListFooterComponent={<CutShort query={query} />}
        renderItem={({ item }) => <Offer job={item} />}
      />
    </Screen>
  );
}
