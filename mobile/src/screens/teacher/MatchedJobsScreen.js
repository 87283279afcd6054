import { router } from 'expo-router';
import { memo, useRef, useState } from 'react';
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

  // All that can push the cards up or down, besides the cards above them.
  const [promptHeight, setPromptHeight] = useState(0);
  const [slips, setSlips] = useState(0);
  const above = `${useOffline()} ${promptHeight} ${slips}`;

  // A scrolled list slips down when a card further on leaves it too short.
  const view = useRef({ top: 0, height: 0 });
  function noteHeight(_width, height) {
    if (height < view.current.height && view.current.top > 0) setSlips(slips + 1);
    view.current.height = height;
  }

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
        onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
        onContentSizeChange={noteHeight}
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
