import { sql } from 'kysely';
import { LIMITS } from '../../rules/limits.js';
import { addDays, formatDate, londonDate } from '../../rules/time.js';
import { all } from '../db/queries.js';
import { invalid } from '../errors.js';
import { rematch } from '../jobs/rematch.js';
import { followMarks } from './reminder.js';

const REMARK =
  'on conflict (date, user_id) do update set slot = excluded.slot where availability.slot <> excluded.slot';

/** The marks from today on, and the days on which the teacher holds a job. Marking a day never undoes a booking. */
export async function readAvailability(ctx, userId) {
  const today = londonDate(ctx.now());
  const rows = await all(
    ctx,
    sql`select date, slot from availability where user_id = ${userId} and date >= ${today}
      union select date, 'booked' from jobs
        where assigned_to = ${userId} and status = 'assigned' and ends_at > ${ctx.now()}
      order by date`,
  );
  return {
    today,
    days: rows.filter((row) => row.slot !== 'booked'),
    booked: rows.filter((row) => row.slot === 'booked').map((row) => row.date),
  };
}

export function checkDays(ctx, days) {
  const today = londonDate(ctx.now());
  const last = addDays(today, LIMITS.calendarDays);
  const seen = new Set();
  days.forEach(({ date }, index) => {
    const refuse = (reason) => invalid({ [`days[${index}].date`]: `${formatDate(date, 'D MMM YYYY')} ${reason}` });
    if (date < today || date > last) throw refuse(`is not within the next ${LIMITS.calendarDays} days`);
    if (seen.has(date)) throw refuse('is given twice');
    seen.add(date);
  });
}

/** Takes days that have passed `checkDays`. */
export async function saveAvailability(tx, user_id, days) {
  if (!days.length) return;
  const rows = days.map((day) => ({ user_id, ...day }));
  await rematch(tx, { user_id }, 'new', async () => {
    await followMarks(tx, user_id, days);
    await tx.insertMany('availability', rows, REMARK);
  });
  tx.publish({ type: 'changed', user_ids: [user_id] });
}
