import { sql } from 'kysely';
import { AVAILABILITY_SLOTS } from '../../rules/catalogue.js';
import { LIMITS } from '../../rules/limits.js';
import { addDays, formatDate, londonDate } from '../../rules/time.js';
import { all } from '../db/queries.js';
import { conflict, invalid } from '../errors.js';
import { calendarRevision, storeMarks } from '../jobs/marks.js';
import { rematch } from '../jobs/rematch.js';
import { followMarks } from './reminder.js';

/** The marks from today on, and the days on which the teacher holds a job. Marking a day never undoes a booking. */
export async function readAvailability(ctx, userId) {
  const today = londonDate(ctx.now());
  const revision = await calendarRevision(ctx, userId);
  const rows = await all(
    ctx,
    sql`select date, slot from availability where user_id = ${userId} and date >= ${today}
      union select date, 'booked' from jobs
        where assigned_to = ${userId} and status = 'assigned' and ends_at > ${ctx.now()}
      order by date`,
  );
  return {
    user_id: userId,
    today,
    revision,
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

/**
 * Takes days that have passed `checkDays`, and returns those that it changed. It is stale only if it would change a day
 * that has been marked since `revision`, so two people can mark different days at once.
 */
export async function saveAvailability(tx, user_id, { days, revision: seen }) {
  let changed = [];
  if (!days.length) return changed;
  await rematch(tx, { user_id }, 'new', async () => {
    const stored = await all(
      tx,
      sql`select date, slot, revision from availability where user_id = ${user_id} and date >= ${londonDate(tx.now())}`,
    );
    const marks = new Map(stored.map((mark) => [mark.date, mark]));
    changed = days.filter(({ date, slot }) => marks.get(date)?.slot !== slot);
    const unseen = seen && changed.map(({ date }) => marks.get(date)).find((mark) => mark?.revision > seen);
    if (unseen) {
      const mark = AVAILABILITY_SLOTS[unseen.slot];
      throw conflict('changed', `${formatDate(unseen.date)} has been changed elsewhere, to ${mark}. Nothing was saved`);
    }

    await followMarks(tx, user_id, stored, changed);
    await storeMarks(tx, user_id, changed);
  });
  tx.publish({ type: 'changed', user_ids: [user_id] });
  return changed;
}
