import { useLocalSearchParams } from 'expo-router';
import { useLeaveGuard } from '@/components/form/Form';
import Loaded from '@/components/Loaded';
import Calendar from '@/components/people/Calendar';
import Screen from '@/components/Screen';
import { useSaveTheirDaysMutation, useTeacherQuery, useTheirDaysQuery } from '@/context/people-api';
import { useMarksOver } from '@/hooks/useMarks';

const WORDS = {
  intro: 'They are offered jobs only on marked days, and are told what you change.',
  stillBooked: 'They are still booked on',
  giveUp: 'To take them off a job, open it and Replace.',
};

export default function TeacherDaysScreen() {
  const { id } = useLocalSearchParams();
  const [send, sending] = useSaveTheirDaysMutation();
  const marks = useMarksOver(useTheirDaysQuery(id), [(body) => send({ ...body, id }), sending], `availability-${id}`);
  useLeaveGuard(marks.changes.length > 0 && !marks.saving, marks.discard);
  return (
    <Screen title={useTeacherQuery(id).currentData?.name ?? 'Availability'}>
      <Loaded query={marks.query}>{({ booked }) => <Calendar marks={marks} booked={booked} words={WORDS} />}</Loaded>
    </Screen>
  );
}
