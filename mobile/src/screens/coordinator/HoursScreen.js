import { router } from 'expo-router';
import { hoursOf } from '@rules/claims';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import Period, { NO_DAYS, usePeriod } from '@/components/timesheets/Period';
import TeacherTotal, { idOfTeacher } from '@/components/timesheets/TeacherTotal';
import { remaindersOf } from '@/components/timesheets/wording';
import { useSaveFile } from '@/components/useSaveFile';
import { useHoursInfiniteQuery } from '@/context/timesheet-api';

const TeacherHours = ({ teacher, range }) => (
  <TeacherTotal
    teacher={teacher}
    tags={[
      [`${hoursOf(teacher.approved_hours)} approved`, teacher.approved_hours ? 'good' : 'plain'],
      ...remaindersOf(teacher),
    ]}
    onPress={() => router.push({ pathname: '/hours/[id]', params: { id: idOfTeacher(teacher), ...range } })}
  />
);

export default function HoursScreen() {
  const range = usePeriod();
  const query = useHoursInfiniteQuery({ ...range, limit: 100 });
  const save = useSaveFile();
  const { from, to } = range;
  const download = () =>
    save({ path: `/coordinator/timesheets.csv?from=${from}&to=${to}`, name: `timesheets-${from}-to-${to}` });

  return (
    <Screen roomy title="Hours">
      <PagedList
        query={query}
        keyExtractor={idOfTeacher}
        header={
          <Period range={range} totals={query.currentData?.pages[0].totals}>
            <Button online small icon="download-outline" title="Download CSV" onPress={download} />
          </Period>
        }
        empty={<EmptyState {...NO_DAYS} />}
        renderItem={({ item }) => <TeacherHours teacher={item} range={range} />}
      />
    </Screen>
  );
}
