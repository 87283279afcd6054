import { router } from 'expo-router';
import { useState } from 'react';
import { APPROVED_TOGETHER } from '@rules/claims';
import Button, { ButtonRow } from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import Segments from '@/components/Segments';
import ApproveTogether from '@/components/timesheets/ApproveTogether';
import DayItem, { keyOfDay } from '@/components/timesheets/DayItem';
import ToPayCard from '@/components/timesheets/ToPayCard';
import { itemsOf } from '@/context/api';
import { useTimesheetsInfiniteQuery } from '@/context/timesheet-api';

const SEGMENTS = { submitted: 'Submitted', queried: 'Queried', missing: 'Missing', approved: 'Approved' };

const WHEN_EMPTY = {
  submitted: 'Teachers send one after each job.',
  queried: 'One that you query waits here for its teacher.',
  missing: 'Every finished job has its timesheet.',
  approved: 'Approve them under Submitted.',
};

export default function TimesheetsScreen() {
  const [status, setStatus] = useState('submitted');
  const query = useTimesheetsInfiniteQuery({ status, ...(status === 'submitted' && { limit: APPROVED_TOGETHER }) });
  return (
    <Screen home title="Timesheets">
      <PagedList
        query={query}
        header={
          <>
            <ToPayCard />
            <Segments label="Status" options={SEGMENTS} value={status} onChange={setStatus} />
            <ButtonRow>
              <Button
                small
                look="accent"
                icon="calculator-outline"
                title="Hours"
                onPress={() => router.push('/hours')}
              />
              <ApproveTogether days={itemsOf(query.currentData)} />
            </ButtonRow>
          </>
        }
        empty={<EmptyState icon="time-outline" title={`No ${status} timesheets`} detail={WHEN_EMPTY[status]} />}
        keyExtractor={keyOfDay}
        renderItem={({ item }) => <DayItem day={item} />}
      />
    </Screen>
  );
}
