import { sql } from 'kysely';
import { first, page } from '../db/queries.js';
import { jobsByIds } from '../jobs/teacher-view.js';
import { recordMaker } from './records.js';

const UNREAD_SHOWN = 100;

export async function listNotifications(ctx, user, query) {
  const { items, next } = await page(ctx, sql`select * from notifications where user_id = ${user.id}`, {
    ...query,
    order: { id: 'text' },
    newestFirst: true,
  });
  const ids = items.filter((item) => item.kind === 'match').map((item) => item.job_id);
  const jobs = new Map((await jobsByIds(ctx, user.id, ids)).map((job) => [job.id, job]));
  const recordOf = recordMaker();
  return { items: items.map((item) => recordOf(item, jobs.get(item.job_id))), next };
}

export const countUnread = (ctx, user) =>
  first(
    ctx,
    sql`select count(*) as unread from (
      select 1 from notifications where user_id = ${user.id} and read = 0 limit ${sql.lit(UNREAD_SHOWN)}) as unread`,
  );

/** Marks the user's notifications with this `id` or `job_id` as opened, which coordinators see. */
export async function markOpened(tx, user, which) {
  const opened = await tx.db
    .updateTable('notifications')
    .set({ read: 1, opened_at: tx.now(), chase_until: null })
    .where((eb) => eb.and({ ...which, user_id: user.id }))
    .where('opened_at', 'is', null)
    .returning(['job_id', 'kind'])
    .execute();
  for (const { job_id, kind } of opened)
    if (job_id) tx.publish(kind === 'match' ? { type: 'reach', job_id } : { type: 'desk' });
}

/** Clears the bell. It does not count as opening, so a coordinator still rings about a cancellation. */
export const markAllRead = (ctx, user) =>
  ctx.db.updateTable('notifications').set({ read: 1 }).where('user_id', '=', user.id).where('read', '=', 0).execute();
