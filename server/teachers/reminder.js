import { sql } from 'kysely';
import { runningOutWords, WARNING_DAYS } from '../../rules/availability.js';
import { addDays, instantOf, londonDate } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { schedule } from '../due/schedule.js';
import { notify } from '../push/notify.js';

// The reminder that a teacher's marks are about to run out. A mark is never removed, so their last day only ever moves
// later, and there is one reminder for each time that it does.

const AFTER_SCHOOL = '17:00';

/** Someone who marks only a few days ahead knows it, and is left until the last of them. */
export async function marksExtended(tx, user_id, last) {
  const run_at = [addDays(last, -WARNING_DAYS), last]
    .map((date) => instantOf(date, AFTER_SCHOOL))
    .find((instant) => instant > tx.now());
  if (run_at) await schedule(tx, [{ kind: 'availability', key: user_id, run_at }]);
  await sql`update notifications set read = 1 where user_id = ${user_id} and kind = 'availability' and read = 0`.execute(
    tx.db,
  );
}

export async function remindToMark(tx, user_id) {
  const { last } = await first(
    tx,
    sql`select max(a.date) as last from availability a join users u on u.id = a.user_id
      where a.user_id = ${user_id} and u.role = 'teacher'`,
  );
  if (last) await notify(tx, [{ user_id, kind: 'availability', ...runningOutWords(last, londonDate(tx.now())) }]);
}
