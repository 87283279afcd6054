import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/Button';
import DayBoard from '@/components/desk/DayBoard';
import { NeedsLine, NeedsList, useNeeds } from '@/components/desk/Needs';
import Screen, { useColumn } from '@/components/Screen';
import { GUTTER } from '@/helpers/theme';
import { useWide } from '@/hooks/useWide';

function Jobs() {
  const wide = useWide();
  const needs = useNeeds();
  const [open, setOpen] = useState(false);
  if (open && !needs.count) setOpen(false);
  return (
    <>
      <View style={[useColumn(), styles.top, wide && styles.across]}>
        <Button small={wide} look="accent" icon="add" title="Post a job" onPress={() => router.push('/job-form')} />
        {needs.count > 0 && (
          <NeedsLine needs={needs} open={open} style={wide && styles.grow} onPress={() => setOpen(!open)} />
        )}
      </View>
      {open ? <NeedsList needs={needs} onClose={() => setOpen(false)} /> : <DayBoard />}
    </>
  );
}

export default function DeskJobsScreen() {
  return (
    <Screen home title="Jobs">
      <Jobs />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: 10 },
  across: { flexDirection: 'row' },
  grow: { flex: 1 },
});
