import { router } from 'expo-router';
import { hoursOf, NAMELESS } from '@rules/claims';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import ListItem, { Cell } from '@/components/ListItem';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import Tag from '@/components/Tag';
import Text from '@/components/Text';
import Period, { NO_DAYS, usePeriod } from '@/components/timesheets/Period';
import { remaindersOf } from '@/components/timesheets/wording';
import { useHoursInfiniteQuery } from '@/context/timesheet-api';
import { saveFile } from '@/net/downloads';

const idOf = (teacher) => teacher.user_id ?? 'deleted';

function TeacherHours({ teacher, range }) {
  return (
    <ListItem onPress={() => router.push({ pathname: '/hours/[id]', params: { id: idOf(teacher), ...range } })}>
      <Cell share={2}>
        <Text kind="strong">{teacher.name ?? NAMELESS}</Text>
      </Cell>
      <Cell share={3}>
        <Text kind="small" muted>
          {teacher.email ?? 'Everyone who has deleted their account'}
        </Text>
      </Cell>
      <Cell share={6}>
        <Tag tone={teacher.approved_hours ? 'good' : 'plain'}>{`${hoursOf(teacher.approved_hours)} approved`}</Tag>
        {remaindersOf(teacher).map(([words, tone]) => (
          <Tag key={words} tone={tone}>
            {words}
          </Tag>
        ))}
      </Cell>
    </ListItem>
  );
}

export default function HoursScreen() {
  const range = usePeriod();
  const query = useHoursInfiniteQuery({ ...range, limit: 100 });
  const { from, to } = range;
  const download = () =>
    saveFile({ path: `/coordinator/timesheets.csv?from=${from}&to=${to}`, name: `timesheets-${from}-to-${to}` });

  return (
    <Screen roomy title="Hours">
      <PagedList
        query={query}
        keyExtractor={idOf}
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
