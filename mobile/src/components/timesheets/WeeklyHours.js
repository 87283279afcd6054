import { useState } from 'react';
import { useWeeklyHoursQuery } from '@/context/timesheet-api';
import Button from '../Button';
import Card from '../Card';
import Row from '../Row';
import { rangeOf, totalOf, weekFrom } from './wording';

const AT_FIRST = 2;
const AT_A_TIME = 10;

/** A teacher's hours in each week that they worked. They are not saved, so without a connection there may be none. */
export default function WeeklyHours() {
  const weeks = useWeeklyHoursQuery().data?.items ?? [];
  const [shown, setShown] = useState(AT_FIRST);
  if (!weeks.length) return null;
  return (
    <Card title="Hours by week">
      {weeks.slice(0, shown).map((total) => (
        <Row key={total.week} title={rangeOf(weekFrom(total.week))} detail={totalOf(total)} />
      ))}
      {shown < weeks.length && (
        <Button small look="plain" title="Earlier weeks" onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </Card>
  );
}
