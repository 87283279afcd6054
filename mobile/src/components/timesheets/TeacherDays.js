import { itemsOf } from '@/context/api';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import Screen from '../Screen';
import DayItem, { keyOfDay } from './DayItem';
import { nameOn } from './wording';

/** A screen of one teacher's days, under their name. */
export default function TeacherDays({ query, header, empty }) {
  const [day] = itemsOf(query.currentData);
  return (
    <Screen roomy title={day ? nameOn(day) : 'Hours'}>
      <PagedList
        query={query}
        header={header}
        empty={<EmptyState {...empty} />}
        keyExtractor={keyOfDay}
        renderItem={({ item }) => <DayItem ofOneTeacher day={item} />}
      />
    </Screen>
  );
}
