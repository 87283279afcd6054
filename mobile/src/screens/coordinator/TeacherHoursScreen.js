import { useLocalSearchParams } from 'expo-router';
import { addDay, noHours } from '@rules/claims';
import EmptyState from '@/components/EmptyState';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import DayItem, { keyOfDay } from '@/components/timesheets/DayItem';
import Period, { NO_DAYS, usePeriod } from '@/components/timesheets/Period';
import { nameOn } from '@/components/timesheets/wording';
import { itemsOf } from '@/context/api';
import { useTeacherDaysInfiniteQuery } from '@/context/timesheet-api';

function totalsOf(days) {
  const totals = noHours();
  for (const day of days) addDay(totals, day);
  return totals;
}

export default function TeacherHoursScreen() {
  const range = usePeriod();
  const query = useTeacherDaysInfiniteQuery({ id: useLocalSearchParams().id, ...range, limit: 100 });
  const days = itemsOf(query.currentData);
  const whole = days.length > 0 && !query.hasNextPage;
  return (
    <Screen roomy title={days.length ? nameOn(days[0]) : 'Hours'}>
      <PagedList
        query={query}
        header={<Period range={range} totals={whole && totalsOf(days)} />}
        empty={<EmptyState {...NO_DAYS} />}
        keyExtractor={keyOfDay}
        renderItem={({ item }) => <DayItem ofOneTeacher day={item} />}
      />
    </Screen>
  );
}
