import { useFormikContext } from 'formik';
import { JOB_SLOTS, USUAL_TIMES } from '@rules/catalogue';
import { addDays, formatDate, londonDate, nextSchoolDay, readDate, weekdayOf } from '@rules/time';
import { useNow } from '@/hooks/useNow';
import { Chips } from '../form/ChipsField';
import { Pair } from '../form/Field';
import TextField, { FIGURES } from '../form/TextField';
import Segments from '../Segments';

export const typedDate = (date) => formatDate(date, 'DD/MM/YYYY');

function comingDays(today) {
  const days = [weekdayOf(today) < 5 ? today : nextSchoolDay(today)];
  while (days.length < 5) days.push(nextSchoolDay(days.at(-1)));
  const names = { [today]: 'Today', [addDays(today, 1)]: 'Tomorrow' };
  return days.map((date) => [date, names[date] ?? formatDate(date, 'ddd D')]);
}

/** A job's date and times. Choosing a slot fills in its usual times. */
export default function WhenFields() {
  const { values, setValues } = useFormikContext();
  const today = londonDate(useNow());
  const date = readDate(values.date);
  return (
    <>
      <TextField name="date" label="Date" hint={date && formatDate(date, 'dddd D MMMM YYYY')} {...FIGURES} />
      <Chips
        label="Coming days"
        options={comingDays(today)}
        value={date}
        onChange={(day) => void setValues({ ...values, date: typedDate(day) })}
      />
      <Segments
        label="Slot"
        options={JOB_SLOTS}
        value={values.slot}
        onChange={(slot) => setValues({ ...values, slot, ...USUAL_TIMES[slot] })}
      />
      <Pair>
        <TextField half name="start_time" label="Start" {...FIGURES} />
        <TextField half name="end_time" label="End" {...FIGURES} />
      </Pair>
    </>
  );
}
