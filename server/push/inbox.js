import { sql } from 'kysely';
import { lessonOf } from '../../rules/wording.js';
import { all, bit, distinct, first, page } from '../db/queries.js';
import { atNow, onOffer } from '../matching/columns.js';
import { presentForTeacher } from '../matching/present.js';
import { rowsFor } from '../matching/views.js';
import { alertId } from './alerts.js';
import { markTold } from './chasing.js';
import { liveAlerts, liveOthers, recordsOf, stillTrue, unreadOthers, worded } from './live-records.js';
import { isNotice } from './notice-wording.js';
import { matchRecord, recordOf } from './records.js';

const UNREAD_SHOWN = 100;

// An alert to a run follows it from day to day.
const shownJob = atNow(`coalesce((select d.id from jobs d where d.offer_id = n.offer_id and ${onOffer('d')}
  order by d.starts_at limit 1), n.job_id)`);

// What the list calls those whose own words would now mislead.
const PAST_TITLES = {
  booked: 'An earlier booking',
  changed: 'An earlier change',
  cancelled: 'An earlier cancellation',
  released: 'An earlier change',
  availability: 'An earlier reminder to mark your days',
  clearance: 'An earlier reminder about your clearance',
  clearances: 'An earlier reminder about clearance',
  unfilled: 'A job was still open near its start',
};

/** One that has gone stale is listed as read. `job` is its job as the user reads that now. */
function pastRecord(row, job) {
  if (row.kind === 'match') return matchRecord({ ...row, read: true }, job);
  if (!PAST_TITLES[row.kind]) return recordOf({ ...row, read: true });
  const body = job ? `${lessonOf(job)} at ${job.school.name}` : null;
  return recordOf({ ...row, title: PAST_TITLES[row.kind], body, read: true });
}

export async function listNotifications(ctx, user, query) {
  const listed = await page(ctx, sql`select id from notifications where user_id = ${user.id} and part_of is null`, {
    ...query,
    order: { id: 'text' },
    newestFirst: true,
  });
  const rows = await all(
    ctx,
    sql`select n.*, ${shownJob(ctx)} as shown, ${bit(stillTrue(ctx))} as holds from notifications n
      where n.id ${ctx.anyOf(distinct(listed.items, 'id'))} order by n.id desc`,
  );
  const live = await recordsOf(
    ctx,
    rows.filter((row) => row.holds),
  );
  const past = rows.filter((row) => !live.has(row.id) && row.shown);
  const jobs = await rowsFor(ctx, user.id, distinct(past, 'shown'));
  const jobOf = new Map(jobs.map((job) => [job.id, presentForTeacher(job, ctx.now())]));
  return { items: rows.map((row) => live.get(row.id) ?? pastRecord(row, jobOf.get(row.shown))), next: listed.next };
}

export const countUnread = (ctx, user) =>
  first(
    ctx,
    sql`select count(*) as unread from (
      select n.id from notifications n where n.user_id = ${user.id} and ${liveOthers(ctx)}
      union select n.id from ${liveAlerts(ctx)} where m.user_id = ${user.id} and n.read = 0
      limit ${sql.lit(UNREAD_SHOWN)}) as unread`,
  );

export const unreadNotices = async (ctx, user) => (await unreadOthers(ctx, user)).filter(isNotice);

/** The teacher's unseen notice about this job's cover, or null. */
export async function noticeAbout(ctx, user, job) {
  const found = await worded(
    ctx,
    sql`select n.* from notifications n where n.opened_at is null and n.id in (
      select d.notification_id from jobs j join notice_days d on d.job_id = j.id and d.user_id = ${user.id}
      where j.cover_id = ${job.cover_id}) order by n.id desc`,
  );
  // A cover that was migrated can have several.
  const records = found.map(({ record }) => record);
  return records.find((record) => record.job_ids.includes(job.id)) ?? records[0] ?? null;
}

async function open(tx, user, id) {
  const opened = await first(
    tx,
    sql`update notifications set read = 1, opened_at = ${tx.now()}, owed_until = null
      where id = ${id} and user_id = ${user.id} and opened_at is null returning id, job_id, kind`,
  );
  if (!opened) return;
  if (opened.kind === 'match') tx.publish({ type: 'reach', job_id: opened.job_id });
  else tx.publish({ type: 'changed', user_ids: [user.id] });
  if (isNotice(opened)) await markTold(tx, opened.id);
}

/** Marks one of the user's notifications as seen, which coordinators are shown, and which clears it on their other devices. */
export const markOpened = (tx, user, { id }) => open(tx, user, id);

export const markAlertOpened = (tx, user, job) =>
  open(
    tx,
    user,
    sql`(select ${sql.raw(alertId('j.offer_id', 'u.id'))} from jobs j, users u where j.id = ${job.id} and u.id = ${user.id})`,
  );

/** Clears the bell, as far as `up_to`. It does not count as seeing, so a coordinator still rings about a cancellation. */
export async function markAllRead(tx, user, up_to) {
  await sql`update notifications set read = 1, owed_until = null
    where user_id = ${user.id} and read = 0 ${up_to ? sql`and id <= ${up_to}` : sql``}`.execute(tx.db);
  tx.publish({ type: 'changed', user_ids: [user.id] });
}
