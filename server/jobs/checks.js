import { sql } from 'kysely';
import { LIMITS } from '../../rules/limits.js';
import { addDays, formatDate, instantOf, londonDate } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { invalid } from '../errors.js';

// What a job's form cannot check by itself.

export const withInstants = (day) => ({
  ...day,
  starts_at: instantOf(day.date, day.start_time),
  ends_at: instantOf(day.date, day.end_time),
});

/** It is stored as null for a job of one year group. */
export const lastYearOf = ({ year_group, last_year_group }) => (last_year_group > year_group ? last_year_group : null);

export async function checkSchool(ctx, id) {
  const school = await first(ctx, sql`select * from schools where id = ${id}`);
  if (!school) throw invalid({ school_id: 'Choose a school' });
  if (school.archived_at) throw invalid({ school_id: 'This school is archived. Restore it from its page first' });
}

/** `ofRun` is for one of a list of dates. A day that is booked `mayBeOver`. */
export function checkDate(ctx, { date, ends_at }, { mayBeOver, ofRun }) {
  const today = londonDate(ctx.now());
  const refuse = (field, alone, inRun) =>
    invalid(ofRun ? { dates: `${formatDate(date)} ${inRun}` } : { [field]: alone });
  if (!mayBeOver && ends_at <= ctx.now()) {
    throw date < today
      ? refuse('date', 'This date has passed', 'has passed')
      : refuse('end_time', 'This time has passed', 'is over by now');
  }
  const days = ofRun ? LIMITS.calendarDays : LIMITS.jobDaysAhead;
  if (date > addDays(today, days) || date < addDays(today, -days)) {
    throw refuse('date', `Choose a date within ${days} days`, `is not within ${days} days`);
  }
}
