import { useLocalSearchParams } from 'expo-router';
import TeacherDays from '@/components/timesheets/TeacherDays';
import { useUnpaidDaysInfiniteQuery } from '@/context/timesheet-api';

const EMPTY = { icon: 'cash-outline', title: 'Nothing is unpaid', detail: 'Days that have been paid are under Hours.' };

export default function UnpaidHoursScreen() {
  return <TeacherDays query={useUnpaidDaysInfiniteQuery({ id: useLocalSearchParams().id })} empty={EMPTY} />;
}
