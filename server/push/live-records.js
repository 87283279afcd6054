import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { atNow } from '../matching/columns.js';
import { presentForTeacher } from '../matching/present.js';
import { matches } from '../matching/rule.js';
import { ALERT_ID, matchRecord, recordOf } from './records.js';

// Notifications that are still true. A match is true while it holds, so one that was kept back goes out on a reopening.

/** True if n, which is not a match, has not gone stale. */
export const stillTrue = atNow(`(n.live_until is null or n.live_until > :now)
  and (n.kind <> 'unfilled' or (select status from jobs where id = n.job_id) = 'open')`);

// The condition always holds. It needs all of m's tables, so that SQLite looks for no alert until it has a match.
const ALERT_OF_MATCH = sql.raw(`case when m.travel_estimated is not null then ${ALERT_ID} end`);

/** `from` and `where` for the unread n that are not matches and are still true, and for the n that are true matches. */
export const liveNotices = (ctx) => sql`n.kind <> 'match' and n.read = 0 and ${stillTrue(ctx)}`;
export const liveMatches = (ctx) => sql`${matches(ctx)} as m join notifications n on n.id = ${ALERT_OF_MATCH}`;

const NOTHING = sql``;
const byId = (a, b) => (a.record.id < b.record.id ? -1 : 1);

async function noticesWhere(ctx, { columns = NOTHING, join = NOTHING, where, limit = NOTHING }) {
  const rows = await all(
    ctx,
    sql`select n.* ${columns} from notifications n ${join} where ${liveNotices(ctx)} and ${where} order by n.id ${limit}`,
  );
  return rows.map((row) => ({ row, record: recordOf(row) }));
}

async function matchesWhere(ctx, { columns = NOTHING, join = NOTHING, where, limit = NOTHING }) {
  const rows = await all(
    ctx,
    sql`select m.*, n.id as alert_id, n.sent_at, n.read, n.delivered_at ${columns} from ${liveMatches(ctx)} ${join}
      where ${where} order by n.id, m.starts_at ${limit}`,
  );
  // An alert to a run whose days are now offered separately stands for the first of them.
  const firsts = new Map();
  for (const row of rows.reverse()) firsts.set(row.alert_id + row.device_id, row);
  const now = ctx.now();
  return [...firsts.values()].map((row) => ({
    row,
    record: matchRecord(
      { id: row.alert_id, user_id: row.user_id, sent_at: row.sent_at, read: row.read },
      presentForTeacher(row, now),
    ),
  }));
}

/** Of these notifications, those that are unread and still true, worded as of now. Each has `delivered_at`. */
export async function liveRecords(ctx, ids) {
  const where = sql`n.id ${ctx.anyOf(ids)} and n.read = 0`;
  // Naming the jobs saves looking through all that each teacher matches.
  const jobs = await all(
    ctx,
    sql`select n.job_id as id from notifications n where ${where} and n.kind = 'match'
      union select j.id from notifications n join jobs j on j.series_id = n.run_id where ${where}`,
  );
  const ofThoseJobs = sql`${where} and m.user_id = n.user_id and m.id ${ctx.anyOf(jobs.map((job) => job.id))}`;
  const found = [...(await noticesWhere(ctx, { where })), ...(await matchesWhere(ctx, { where: ofThoseJobs }))];
  return found.sort(byId).map(({ row, record }) => ({ ...record, delivered_at: row.delivered_at }));
}

/**
 * What these devices, each `{user, device_id}`, are owed: all that is unread and true, was written since they registered
 * or alerts were turned on, and has no receipt. It gives `{device_id, record}`, oldest first. With `job_ids`, it looks
 * for matches to those only.
 */
export async function owedTo(ctx, devices, { job_ids, most } = {}) {
  const [userIds, deviceIds] = [devices.map(({ user }) => user.id), devices.map(({ device_id }) => device_id)];
  // Planners are made to start from the users. From the devices, PostgreSQL may work out everybody's matches first.
  const query = (owner, among = NOTHING) => ({
    columns: sql`, d.id as device_id`,
    join: sql`join devices d on d.user_id = ${owner}`,
    where: sql`${owner} ${ctx.anyOf(userIds)} and d.id || '' ${ctx.anyOf(deviceIds)} and n.read = 0 and n.id > d.owed_after
      and (select push_enabled from users where id = d.user_id) = 1
      and (select 1 from receipts r where r.notification_id = n.id and r.device_id = d.id) is null ${among}`,
    limit: most && sql`limit ${sql.lit(most)}`,
  });
  const among = job_ids && sql`and m.id ${ctx.anyOf(job_ids)}`;
  const found = [
    ...(await noticesWhere(ctx, query(sql`n.user_id`))),
    ...(job_ids?.length === 0 ? [] : await matchesWhere(ctx, query(sql`m.user_id`, among))),
  ];
  return found
    .sort(byId)
    .slice(0, most)
    .map(({ row, record }) => ({ device_id: row.device_id, record }));
}

/** Of the jobs that a device has in its tray, the alerts that still hold. */
export async function stillOffered(ctx, user, jobIds) {
  if (!jobIds.length) return [];
  const found = await matchesWhere(ctx, { where: sql`m.user_id = ${user.id} and m.id ${ctx.anyOf(jobIds)}` });
  return found.sort(byId).map(({ record }) => record);
}

const MOST_LIVE = 200;

/** The user's newest unread notifications that are not matches and are still true, oldest first. */
export async function unreadNotices(ctx, user, where = NOTHING) {
  const rows = await all(
    ctx,
    sql`select n.* from notifications n where n.user_id = ${user.id} and ${liveNotices(ctx)} ${where}
      order by n.id desc limit ${sql.lit(MOST_LIVE)}`,
  );
  return rows.reverse().map(recordOf);
}
