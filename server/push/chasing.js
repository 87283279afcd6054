import { sql } from 'kysely';
import { page } from '../db/queries.js';
import { wordNotices } from './notices.js';

// Coordinators chase a notice while it has a day that its holder might still travel to, until it is seen or they have
// told the holder themselves.

/** SQL for the list of jobs to chase: the day that each such notice leads with. */
export const unseenJobs = (ctx) => sql`(select job_id from (
    select job_id, row_number() over (partition by notification_id || '' order by position) as place
    from notice_days where chase_until > ${ctx.now()}
  ) as chased where place = 1)`;

export async function unseenNotices(ctx, query) {
  const { items, next } = await page(
    ctx,
    sql`select n.id, n.user_id, n.body, n.sent_at, chased.chase_until, u.name, u.phone from (
        select notification_id || '' as id, max(chase_until) as chase_until from notice_days
        where chase_until > ${ctx.now()} group by 1
      ) as chased join notifications n on n.id = chased.id join users u on u.id = n.user_id`,
    { ...query, order: { chase_until: 'text', id: 'text' } },
  );
  const records = await wordNotices(ctx, items);
  return { items: records.map((record) => ({ ...items.find(({ id }) => id === record.id), ...record })), next };
}

export async function markTold(tx, id) {
  await sql`update notice_days set chase_until = null where notification_id = ${id}`.execute(tx.db);
  tx.publish({ type: 'desk' });
}
