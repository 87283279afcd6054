import { router, useLocalSearchParams } from 'expo-router';
import ApplicationList from '@/components/people/ApplicationList';
import TeacherList from '@/components/people/TeacherList';
import Screen from '@/components/Screen';
import Segments from '@/components/Segments';

const LISTS = { applications: 'Applications', teachers: 'Teachers' };

/** The list is in the address, so that a link can name it. */
export default function PeopleScreen() {
  const shown = useLocalSearchParams().list === 'teachers' ? 'teachers' : 'applications';
  const List = shown === 'teachers' ? TeacherList : ApplicationList;
  const show = (list) => router.setParams({ list });
  return (
    <Screen home title="People">
      <List header={<Segments label="List" options={LISTS} value={shown} onChange={show} />} />
    </Screen>
  );
}
