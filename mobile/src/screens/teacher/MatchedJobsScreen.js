import { router } from 'expo-router';
import { memo, useState } from 'react';
import { Platform, View } from 'react-native';
import { useSelector } from 'react-redux';
import AlertPrompts from '@/components/AlertPrompts';
import Button, { IconButton } from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import AcceptButton from '@/components/jobs/AcceptButton';
import JobCard from '@/components/jobs/JobCard';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import { selectMatched } from '@/context/board';
import { useMatchedJobsInfiniteQuery } from '@/context/teacher-api';
import { palette } from '@/helpers/theme';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';

const Offer = memo(function Offer({ job, place }) {
  return (
    <JobCard job={job}>
      <AcceptButton job={job} place={place} />
    </JobCard>
  );
});

export default function MatchedJobsScreen() {
  const query = useMatchedJobsInfiniteQuery(undefined, { refetchOnMountOrArgChange: false });
  const now = useNow();
  const jobs = useSelector(selectMatched).filter((job) => job.ends_at > now);

  // All that can push the cards up or down, besides other cards.
  const [promptHeight, setPromptHeight] = useState(0);
  const above = `${useOffline()} ${promptHeight}`;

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
          <View onLayout={({ nativeEvent }) => setPromptHeight(nativeEvent.layout.height)}>
            <AlertPrompts />
          </View>
        }
        empty={
          <EmptyState icon="calendar-outline" title="No matching jobs yet — check your availability">
            <Button role="link" title="Open calendar" onPress={() => router.navigate('/availability')} />
          </EmptyState>
        }
        renderItem={({ item, index }) => <Offer job={item} place={`${above} ${index}`} />}
      />
    </Screen>
  );
}
