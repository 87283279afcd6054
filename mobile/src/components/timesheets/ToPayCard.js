import { router, useIsFocused } from 'expo-router';
import { hoursOf } from '@rules/claims';
import { countOf } from '@rules/wording';
import { useToPayQuery } from '@/context/timesheet-api';
import Card from '../Card';
import Row from '../Row';
import { lineOf, marksOf, remaindersOf } from './wording';

const detailOf = (run) =>
  `${lineOf(marksOf(run), countOf(run.teachers, 'teacher'))}\n${lineOf(remaindersOf(run)) || 'Nothing waiting or missing'}`;

/** The open pay run in brief, and the way to it. It has its two lines from the start, so that the list stays still. */
export default function ToPayCard() {
  // The tab stays mounted, and would otherwise total the run again at every post and accept.
  const { data: run } = useToPayQuery(undefined, { skip: !useIsFocused() });
  return (
    <Card>
      <Row
        role="link"
        icon="cash-outline"
        title={run ? `To pay: ${hoursOf(run.hours)}` : 'To pay'}
        detail={run ? detailOf(run) : 'Each teacher’s total\nPast pay runs'}
        onPress={() => router.push('/pay')}
      />
    </Card>
  );
}
