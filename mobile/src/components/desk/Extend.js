import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { nextSchoolDay } from '@rules/holidays';
import { TERMS } from '@rules/terms';
import { addDays, formatDate, londonDate, londonTime, weekdayOf } from '@rules/time';
import { countOf, lessonOf, timesOf } from '@rules/wording';
import { useExtendCoverMutation, useMisfitsQuery, usePreviewQuery } from '@/context/desk-api';
import { useJobQuery } from '@/context/teacher-api';
import { showToast } from '@/context/toast';
import { pick } from '@/helpers/merging';
import { useHolidays } from '@/hooks/useHolidays';
import { useNow } from '@/hooks/useNow';
import Button from '../Button';
import { Chips } from '../form/ChipsField';
import Field from '../form/Field';
import { useSheet } from '../SheetHost';
import ActionSheet from './ActionSheet';
import { AgreedOnPhone, Misfit } from './booking';
import DateSheet from './DateSheet';
import DayTicks from './DayTicks';
import { filtersOf, lastDayOfRuns, ticked, weekdaysFrom } from './job-draft';
import { holderOf, outcomeOf } from './status';

/** `days` are the cover's so far. The new ones take the details of the last, and start out as its latest holder's. */
function ExtendSheet({ job, days, offered, onClose }) {
  const dispatch = useDispatch();
  const [extend] = useExtendCoverMutation();
  const [key] = useState(randomUUID);
  // A day that was cut short is two jobs, and the first has its start.
  const { date, end_time } = days.at(-1);
  const last = { ...(useJobQuery(days.find((day) => day.date === date).id).currentData ?? job), end_time };
  const held = days.filter((day) => day.assigned_to);
  const names = new Map(held.map((day) => [day.assigned_to, holderOf(day)]));

  const [flipped, setFlipped] = useState([]);
  const [user_id, setUserId] = useState(held.at(-1)?.assigned_to ?? null);
  const [told, setTold] = useState(false);
  const dates = ticked(offered, flipped, useHolidays());
  const name = names.get(user_id);
  const terms = { ...pick(last, TERMS), dates };
  const filters = { ...filtersOf(terms), user_id };
  const counts = usePreviewQuery(terms, { skip: Boolean(name) || !dates.length }).currentData?.days;
  const { currentData: reasons = [], isFetching } = useMisfitsQuery(filters, { skip: !name || !dates.length });

  async function run() {
    const seen = pick(job, ['id', 'revision', 'cover_revision']);
    const booking = name && { book_user_id: user_id, told };
    const added = await extend({ ...seen, dates, ...booking, headers: { 'Idempotency-Key': key } }).unwrap();
    const count = countOf(added.made.length, 'more day');
    dispatch(showToast(outcomeOf(added, name ? `${name} is booked for ${count}` : `${count} on offer`)));
    router.replace(`/job/${added.id}`);
  }

  const action = {
    title: reasons.length ? 'Book anyway' : `${name ? 'Book' : 'Offer'} ${countOf(dates.length, 'more day')}`,
    disabled: !dates.length || reasons.some((reason) => reason.blocks),
    busy: isFetching,
    run,
  };
  return (
    <ActionSheet
      title={`Extend to ${formatDate(offered.at(-1))}`}
      about={`${lessonOf(last)} · ${timesOf(last)}`}
      job={job}
      actions={[action]}
      onClose={onClose}
    >
      <DayTicks offered={offered} flipped={flipped} onChange={setFlipped} counts={counts} />
      {names.size > 0 && (
        <Field label="Teacher">
          <Chips
            label="Teacher"
            options={[...names, [null, 'Offer to everyone']]}
            value={user_id}
            onChange={setUserId}
          />
        </Field>
      )}
      <Misfit name={name} reasons={reasons} />
      {name && <AgreedOnPhone value={told} onChange={setTold} />}
    </ActionSheet>
  );
}

/** Adds days to the end of a job's cover: "she is off next week too". */
export default function Extend({ job, ...button }) {
  const show = useSheet();
  const now = useNow();
  const today = londonDate(now);
  const days = (job.run_days.length ? job.run_days : [job]).filter((day) => day.status !== 'cancelled');
  if (!days.length) return null;

  const last = days.at(-1);
  const lastOver = londonTime(now) < last.end_time ? addDays(today, -1) : today;
  const first = nextSchoolDay(last.date > lastOver ? last.date : lastOver);
  const chooseDays = (until) =>
    show((close) => <ExtendSheet job={job} days={days} offered={weekdaysFrom(first, until)} onClose={close} />);
  const calendar = (close) => (
    <DateSheet
      title="Extend until…"
      marked={first}
      allowed={(date) => date >= first && date <= lastDayOfRuns(today) && weekdayOf(date) < 5}
      onPick={chooseDays}
      onClose={close}
    />
  );
  return <Button online title="Extend" {...button} onPress={() => show(calendar)} />;
}
