import { useFormikContext } from 'formik';
import { USUAL_TIMES } from '@rules/catalogue';
import { FIRST_REFUSAL } from '@rules/covers';
import { check } from '@rules/fields';
import { newJobForm } from '@rules/forms';
import { holidayOn, isSchoolDay, nextSchoolDay } from '@rules/holidays';
import { LIMITS } from '@rules/limits';
import { TERMS } from '@rules/terms';
import { addDays, londonDate, londonTime, readDate } from '@rules/time';
import { pick } from '@/helpers/merging';
import { useHolidays } from '@/hooks/useHolidays';
import { typedDate } from '../form/ReadFields';
import { holderOf } from './status';

// The values of the job form, and how they become a request.

const valuesOf = (job) => ({
  ...pick(job, TERMS),
  school: job.school && pick(job.school, ['id', 'name']),
  last_year_group: job.last_year_group ?? null,
  date: typedDate(job.date),
  notes: job.notes ?? '',
  plan: job.lesson_plan_path ? { name: 'Attached', path: job.lesson_plan_path } : null,
});

export const valuesToEdit = (job) => ({
  ...valuesOf(job),
  revision: job.revision,
  holder: holderOf(job),
  following: false,
});

/** A morning's job is most likely for today; an afternoon's, for the next school day; a copy, for the day after. */
export function valuesToPost(original, holidays) {
  const [today, time] = [londonDate(Date.now()), londonTime(Date.now())];
  const soonest = isSchoolDay(today, holidays) && time < '12:00' ? today : nextSchoolDay(today, holidays);
  const after = original && nextSchoolDay(original.days?.at(-1).date ?? original.date, holidays);
  const job = original ?? { slot: 'full', ...USUAL_TIMES.full };
  return {
    ...valuesOf({ ...job, date: after > today ? after : soonest }),
    until: null,
    flipped: [],
    teacher: null,
    told: false,
    asked: [],
    first_minutes: FIRST_REFUSAL.usualMinutes,
  };
}

export const lastDayOfRuns = (today) => addDays(today, LIMITS.calendarDays - 1);

/** `first`, and the weekdays after it up to `last`. */
export function weekdaysFrom(first, last) {
  const days = [];
  for (let day = first; day <= last && days.length < LIMITS.calendarDays; day = nextSchoolDay(day)) days.push(day);
  return days;
}

/** The days that the form's run may have. Empty for a single day. */
export function daysOffered({ date, until }) {
  const first = readDate(date);
  return first && until > first ? weekdaysFrom(first, until) : [];
}

/** Holidays start unticked, and other days ticked. Those that have been `flipped` are the other way. */
export const ticked = (offered, flipped, holidays) =>
  offered.filter((date) => flipped.includes(date) === Boolean(holidayOn(date, holidays)));

/** The terms of a new job, with `dates` in place of `date` for a run, as `{value}`, or `{fields}` if any is at fault. */
export function termsOf(values, holidays) {
  const offered = daysOffered(values);
  const dates = ticked(offered, values.flipped, holidays);
  const when = offered.length ? { date: undefined, dates } : {};
  return check(newJobForm, { ...pick(values, TERMS), ...when });
}

/** The terms in the form that is open. */
export const useTerms = () => termsOf(useFormikContext().values, useHolidays());

/** Terms as the teachers' list takes them. */
export const filtersOf = (terms) => terms && { ...terms, date: undefined, dates: (terms.dates ?? [terms.date]).join() };
