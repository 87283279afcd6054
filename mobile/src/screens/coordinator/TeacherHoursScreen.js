import { useLocalSearchParams } from 'expo-router';
import { addDay, noHours } from '@rules/claims';
import Period, { NO_DAYS, usePeriod } from '@/components/timesheets/Period';
import TeacherDays from '@/components/timesheets/TeacherDays';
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
    <TeacherDays query={query} header={<Period range={range} totals={whole && totalsOf(days)} />} empty={NO_DAYS} />
  );
}
