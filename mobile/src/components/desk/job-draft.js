import { USUAL_TIMES } from '@rules/catalogue';
import { check } from '@rules/fields';
import { newJobForm } from '@rules/forms';
import { LIMITS } from '@rules/limits';
import { TERMS } from '@rules/terms';
import { addDays, londonDate, londonTime, nextSchoolDay, readDate, weekdayOf } from '@rules/time';
import { pick } from '@/helpers/merging';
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
export function valuesToPost(original) {
  const [today, time] = [londonDate(Date.now()), londonTime(Date.now())];
  const soonest = weekdayOf(today) < 5 && time < '12:00' ? today : nextSchoolDay(today);
  const after = original && nextSchoolDay(original.days?.at(-1).date ?? original.date);
  const job = original ?? { slot: 'full', ...USUAL_TIMES.full };
  return { ...valuesOf({ ...job, date: after > today ? after : soonest }), until: null, unticked: [], teacher: null };
}

export const lastDayOfRuns = (today) => addDays(today, LIMITS.calendarDays - 1);

/** The first day and the school days after it, up to `until`. Empty for a single day. */
export function daysOffered({ date, until }) {
  const first = readDate(date);
  if (!first || !(until > first)) return [];
  const days = [];
  for (let day = first; day <= until && days.length < LIMITS.calendarDays; day = nextSchoolDay(day)) days.push(day);
  return days;
}

/** The terms of a new job, with `dates` in place of `date` for a run, as `{value}`, or `{fields}` if any is at fault. */
export function termsOf(values) {
  const offered = daysOffered(values);
  const dates = offered.filter((day) => !values.unticked.includes(day));
  const when = offered.length ? { date: undefined, dates } : {};
  return check(newJobForm, { ...pick(values, TERMS), ...when });
}

/** Terms as the teachers' list takes them. */
export const filtersOf = (terms) => terms && { ...terms, date: undefined, dates: (terms.dates ?? [terms.date]).join() };
