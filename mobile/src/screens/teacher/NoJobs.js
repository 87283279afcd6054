import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { clearanceOf } from '@rules/checks';
import { londonDate } from '@rules/time';
import Button from '@/components/Button';
import Contact from '@/components/Contact';
import EmptyState from '@/components/EmptyState';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';

/** Why Jobs is empty, and what to do about it. */
export default function NoJobs() {
  const { cleared_until, agency } = useMe();
  const { state, words } = clearanceOf(cleared_until, londonDate(useNow()));
  return (
    <View style={styles.empty}>
      {state === 'lapsed' ? (
        <>
          <EmptyState icon="shield-outline" title={`${words}. Ask your coordinator to renew it`} />
          <Contact {...agency} name="Coordinator" />
        </>
      ) : (
        <EmptyState icon="calendar-outline" title="No matching jobs yet — check your availability">
          <Button role="link" title="Open calendar" onPress={() => router.navigate('/availability')} />
        </EmptyState>
      )}
    </View>
  );
}

// Keeps "Open calendar" below where the first card's Accept will come, so that a tap there can mean only one thing.
const styles = StyleSheet.create({ empty: { paddingTop: 64 } });
