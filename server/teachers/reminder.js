import { sql } from 'kysely';
import { lastMarked, runningOutWords, slotsOf, WARNING_DAYS } from '../../rules/availability.js';
import { addDays, instantOf, londonDate } from '../../rules/time.js';
import { isTeacher } from '../accounts/users.js';
import { all } from '../db/queries.js';
import { schedule } from '../due/schedule.js';
import { notify } from '../push/notify.js';

// The reminder that a teacher's marks are about to run out. There is one for each time that their last day moves.

const AFTER_SCHOOL = '17:00';

const marksFrom = (tx, user_id, today) =>
  all(tx, sql`select date, slot from availability where user_id = ${user_id} and date >= ${today}`);

/** `days` are about to join the `stored` marks. Someone who marks only a few days ahead is left until the last of them. */
export async function followMarks(tx, user_id, stored, days) {
  const today = londonDate(tx.now());
  const [was, last] = [stored, [...stored, ...days]].map((marks) => lastMarked(slotsOf(marks), today));
  if (last === was) return;

  const run_at = (last ? [addDays(last, -WARNING_DAYS), last] : [])
    .map((date) => instantOf(date, AFTER_SCHOOL))
    .find((instant) => instant > tx.now());
  if (run_at) await schedule(tx, [{ kind: 'availability', key: user_id, run_at }]);
  await sql`update notifications set read = 1 where user_id = ${user_id} and kind = 'availability' and read = 0`.execute(
    tx.db,
  );
}

export async function remindToMark(tx, user_id) {
  if (!(await isTeacher(tx, user_id))) return;
  const today = londonDate(tx.now());
  const last = lastMarked(slotsOf(await marksFrom(tx, user_id, today)), today);
  await notify(tx, [{ user_id, kind: 'availability', ...runningOutWords(last, today) }]);
}
