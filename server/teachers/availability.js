import { sql } from 'kysely';
import { LIMITS } from '../../rules/limits.js';
import { addDays, formatDate, londonDate } from '../../rules/time.js';
import { all } from '../db/queries.js';
import { invalid } from '../errors.js';
import { rematch } from '../jobs/rematch.js';
import { roadTimesForTeacher } from '../jobs/road-times.js';

const REMARK =
  'on conflict (date, user_id) do update set slot = excluded.slot where availability.slot <> excluded.slot';

/** The marks from today on, and the days on which the teacher holds a job. Marking a day never undoes a booking. */
export async function readAvailability(ctx, user) {
  const today = londonDate(ctx.now());
  const days = await all(
    ctx,
    sql`select date, slot from availability where user_id = ${user.id} and date >= ${today} order by date`,
  );
  const booked = await all(
    ctx,
    sql`select distinct date from jobs
      where assigned_to = ${user.id} and status = 'assigned' and ends_at > ${ctx.now()} order by date`,
  );
  return { today, days, booked: booked.map((job) => job.date) };
}

export async function saveAvailability(ctx, user, days) {
  const today = londonDate(ctx.now());
  const last = addDays(today, LIMITS.calendarDays);
  const seen = new Set();
  days.forEach(({ date }, index) => {
    const refuse = (reason) => invalid({ [`days[${index}].date`]: `${formatDate(date, 'D MMM YYYY')} ${reason}` });
    if (date < today || date > last) throw refuse(`is not within the next ${LIMITS.calendarDays} days`);
    if (seen.has(date)) throw refuse('is given twice');
    seen.add(date);
  });

  const user_id = user.id;
  const rows = days.map((day) => ({ user_id, ...day }));
  const dates = days.filter((day) => day.slot !== 'none').map((day) => day.date);
  await roadTimesForTeacher(ctx, user_id, { alert: 'new', dates });
  await ctx.write((tx) => rematch(tx, { user_id }, 'new', () => tx.insertMany('availability', rows, REMARK)));
}
