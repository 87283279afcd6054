import { useFormikContext } from 'formik';
import { useState } from 'react';
import { JOB_SLOTS, USUAL_TIMES } from '@rules/catalogue';
import { holidayOn, nextSchoolDay } from '@rules/holidays';
import { slotFor } from '@rules/slots';
import { addDays, formatDate, londonDate, readDate, readTime, weekdayOf } from '@rules/time';
import { useHolidays } from '@/hooks/useHolidays';
import { useNow } from '@/hooks/useNow';
import { Chips } from '../form/ChipsField';
import Field, { Pair, useFormField } from '../form/Field';
import { DateField, TimeField, typedDate } from '../form/ReadFields';
import Segments from '../Segments';
import Tag from '../Tag';

/** Today is among them even in a holiday, since not every school keeps the same ones. */
function comingDays(today, holidays) {
  const days = [weekdayOf(today) < 5 ? today : nextSchoolDay(today, holidays)];
  while (days.length < 5) days.push(nextSchoolDay(days.at(-1), holidays));
  const names = { [today]: 'Today', [addDays(today, 1)]: 'Tomorrow' };
  return days.map((date) => [date, names[date] ?? formatDate(date, 'ddd D')]);
}

export function DayFields() {
  const { value, set } = useFormField('date');
  const today = londonDate(useNow());
  const holidays = useHolidays();
  const holiday = holidayOn(readDate(value), holidays);
  return (
    <>
      <DateField name="date" label="Date" />
      {holiday && <Tag tone="warn">{`Holiday: ${holiday.label}`}</Tag>}
      <Chips
        label="Coming days"
        options={comingDays(today, holidays)}
        value={readDate(value)}
        onChange={(day) => set(typedDate(day))}
      />
    </>
  );
}

/** The slot follows the times that are typed. Choosing one fills in its usual times, but never over anyone's own. */
export function TimeFields() {
  const { values, setValues } = useFormikContext();
  const { error } = useFormField('slot', { eager: true });
  const [chosen, setChosen] = useState();
  const [typed, setTyped] = useState(false);
  const usual = Object.entries(USUAL_TIMES[values.slot]).every(([name, time]) => values[name] === time);

  function choose(slot) {
    setChosen(slot);
    setValues({ ...values, slot, ...(usual && !typed && USUAL_TIMES[slot]) });
  }

  const typing = (name) => (text) => {
    const next = { ...values, [name]: text };
    const [start_time, end_time] = [readTime(next.start_time), readTime(next.end_time)];
    setTyped(true);
    setValues(start_time < end_time ? { ...next, slot: slotFor({ slot: chosen, start_time, end_time }) } : next);
  };

  return (
    <>
      <Field label="Slot" error={error}>
        <Segments label="Slot" options={JOB_SLOTS} value={values.slot} onChange={choose} />
      </Field>
      <Pair>
        <TimeField half name="start_time" label="Start" onChangeText={typing('start_time')} />
        <TimeField half name="end_time" label="End" onChangeText={typing('end_time')} />
      </Pair>
    </>
  );
}
