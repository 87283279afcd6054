import { sql } from 'kysely';
import { isRunningOut, lastMarked, runningOutWords, slotsOf } from '../../rules/availability.js';
import { londonDate } from '../../rules/time.js';
import { all, distinct, groupBy } from '../db/queries.js';
import { atNow } from '../matching/columns.js';
import { presentForTeacher } from '../matching/present.js';
import { matches } from '../matching/rule.js';
import { alertId, wordAlerts } from './alerts.js';
import { isNotice } from './notice-wording.js';
import { wordNotices } from './notices.js';
import { matchRecord, recordOf } from './records.js';

// Whatever is read or sent, to the list, a device or the mail, is worded here from what is true at that moment.

const MOST_LIVE = 200;

/** True unless n has gone stale. Whether an alert has is for wordAlerts to say. */
export const stillTrue = atNow(`(n.live_until is null or n.live_until > :now)
  and (n.kind <> 'unfilled' or n.read = 0 and (select status from jobs where id = n.job_id) = 'open')`);

// The condition always holds. It needs all of m's tables, so that SQLite looks for no alert until it has a match.
const ALERT_OF_MATCH = sql.raw(
  `case when m.travel_estimated is not null then ${alertId('m.offer_id', 'm.user_id')} end`,
);

/** Joins each match m to its alert n. */
export const liveAlerts = (ctx) => sql`${matches(ctx)} as m join notifications n on n.id = ${ALERT_OF_MATCH}`;

/** True if n is unread, still true and not an alert. */
export const liveOthers = (ctx) => sql`n.kind <> 'match' and n.read = 0 and ${stillTrue(ctx)}`;

async function wordRunningOut(ctx, reminders) {
  const today = londonDate(ctx.now());
  const marks = await all(
    ctx,
    sql`select user_id, date, slot from availability
      where user_id ${ctx.anyOf(distinct(reminders, 'user_id'))} and date >= ${today}`,
  );
  const marksOf = groupBy(marks, (mark) => mark.user_id);
  return reminders.flatMap((reminder) => {
    const last = lastMarked(slotsOf(marksOf.get(reminder.user_id) ?? []), today);
    return isRunningOut(last, today) ? recordOf({ ...reminder, ...runningOutWords(last, today) }) : [];
  });
}

const asStored = (_ctx, rows) => rows.map(recordOf);
const worderOf = (row) =>
  isNotice(row) ? wordNotices : ({ match: wordAlerts, availability: wordRunningOut }[row.kind] ?? asStored);

/** Maps the id of each of these rows, which are `stillTrue`, to its record. Those with nothing left to say are left out. */
export async function recordsOf(ctx, rows) {
  const records = new Map();
  for (const [word, alike] of groupBy(rows, worderOf))
    for (const record of await word(ctx, alike)) records.set(record.id, record);
  return records;
}

/** The rows of this query that have something to say, each as `{row, record}`. */
export async function worded(ctx, query) {
  const rows = await all(ctx, query);
  const records = await recordsOf(ctx, rows);
  return rows.filter((row) => records.has(row.id)).map((row) => ({ row, record: records.get(row.id) }));
}

/** Of these notifications, those that are true and unread or, for a notice, unseen. Each says how it has gone out. */
export async function liveRecords(ctx, ids) {
  const found = await worded(
    ctx,
    sql`select n.* from notifications n where n.id ${ctx.anyOf(ids)} and ${stillTrue(ctx)} order by n.id`,
  );
  return found
    .filter(({ row }) => !(isNotice(row) ? row.opened_at : row.read))
    .map(({ row: { delivered_at, emailed_at }, record }) => ({ delivered_at, emailed_at, ...record }));
}

/** Of the jobs that a device has in its tray, the alerts that still hold. */
export async function stillOffered(ctx, user, jobIds) {
  if (!jobIds.length) return [];
  const rows = await all(
    ctx,
    sql`select m.*, n.id as alert_id, n.sent_at, n.read from ${liveAlerts(ctx)}
      where m.user_id = ${user.id} and m.id ${ctx.anyOf(jobIds)} order by n.id`,
  );
  return rows.map((row) => matchRecord({ ...row, id: row.alert_id }, presentForTeacher(row, ctx.now())));
}

/** The user's newest unread notifications that are still true and are not alerts, oldest first. */
export async function unreadOthers(ctx, user) {
  const found = await worded(
    ctx,
    sql`select n.* from notifications n where n.user_id = ${user.id} and ${liveOthers(ctx)}
      order by n.id desc limit ${sql.lit(MOST_LIVE)}`,
  );
  return found.reverse().map(({ record }) => record);
}
