import { sql } from 'kysely';
import { isOnOffer } from '../../rules/catalogue.js';
import { all, bit, first, page } from '../db/queries.js';
import { atNow, onOffer } from '../matching/columns.js';
import { presentForTeacher } from '../matching/present.js';
import { rowsFor } from '../matching/views.js';
import { topicsOf } from './alerts.js';
import { liveMatches, liveNotices, liveRecords, stillTrue, unreadNotices } from './live-records.js';
import { matchRecord, recordOf, TOPIC } from './records.js';

const UNREAD_SHOWN = 100;

// An alert to a run follows it from day to day.
const offeredJob = atNow(`coalesce((select d.id from jobs d where d.run_id = n.run_id and ${onOffer('d')}
  order by d.starts_at limit 1), n.job_id)`);

/** Once its days are offered separately, it stands for the first that still matches, as it does on the bell. */
async function followSplitRuns(ctx, alerts) {
  const ids = alerts.filter((alert) => alert.run_id && !alert.read).map((alert) => alert.id);
  for (const { id, job_id } of ids.length ? await liveRecords(ctx, ids) : [])
    alerts.find((alert) => alert.id === id).offered = job_id;
}

/** What has gone stale is listed as read. */
export async function listNotifications(ctx, user, query) {
  const { items, next } = await page(
    ctx,
    sql`select n.*, ${offeredJob(ctx)} as offered, ${bit(stillTrue(ctx))} as holds from notifications n where n.user_id = ${user.id}`,
    { ...query, order: { id: 'text' }, newestFirst: true },
  );
  const alerts = items.filter((item) => item.kind === 'match');
  await followSplitRuns(ctx, alerts);
  const ids = alerts.map((item) => item.offered);
  const now = ctx.now();
  const jobs = new Map((await rowsFor(ctx, user.id, ids)).map((row) => [row.id, presentForTeacher(row, now)]));
  function present(item) {
    if (item.kind !== 'match') return recordOf({ ...item, read: item.read || !item.holds });
    const job = jobs.get(item.offered);
    return matchRecord({ ...item, read: item.read || !isOnOffer(job) }, job);
  }
  return { items: items.map(present), next };
}

export const countUnread = (ctx, user) =>
  first(
    ctx,
    sql`select count(*) as unread from (
      select n.id from notifications n where n.user_id = ${user.id} and ${liveNotices(ctx)}
      union select n.id from ${liveMatches(ctx)} where m.user_id = ${user.id} and n.read = 0
      limit ${sql.lit(UNREAD_SHOWN)}) as unread`,
  );

/** The unread notices about jobs that the teacher holds or held. */
export const holdersNotices = (ctx, user) => unreadNotices(ctx, user, sql`and n.seen is not null`);

const aboutJob = (ctx, job) => sql`${sql.raw(TOPIC)} ${ctx.anyOf(topicsOf([job]))}`;

/** The teacher's live notice about this job or its run, or null. */
export async function noticeAbout(ctx, user, job) {
  const notice = await first(
    ctx,
    sql`select n.* from notifications n where n.seen is not null and ${aboutJob(ctx, job)} and n.user_id = ${user.id} and ${stillTrue(ctx)}`,
  );
  return notice ? recordOf(notice) : null;
}

async function open(tx, user, which) {
  const opened = await all(
    tx,
    sql`update notifications as n set read = 1, opened_at = ${tx.now()}, chase_until = null, seen = null
      where ${which} and n.user_id = ${user.id} and n.opened_at is null returning job_id, kind`,
  );
  for (const { job_id, kind } of opened) {
    if (kind === 'match') tx.publish({ type: 'reach', job_id });
    else tx.publish({ type: 'changed', user_ids: [user.id] });
    if (kind !== 'match' && job_id) tx.publish({ type: 'desk' });
  }
}

/** Marks one of the user's notifications as opened, which coordinators see, and which clears it on their other devices. */
export const markOpened = (tx, user, { id }) => open(tx, user, sql`n.id = ${id}`);

export const markAlertOpened = (tx, user, job) => open(tx, user, sql`n.kind = 'match' and ${aboutJob(tx, job)}`);

/** Clears the bell, as far as `up_to`. It does not count as opening, so a coordinator still rings about a cancellation. */
export async function markAllRead(tx, user, up_to) {
  await sql`update notifications set read = 1 where user_id = ${user.id} and read = 0 ${up_to ? sql`and id <= ${up_to}` : sql``}`.execute(
    tx.db,
  );
  tx.publish({ type: 'changed', user_ids: [user.id] });
}
