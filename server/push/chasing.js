import { sql } from 'kysely';
import { page } from '../db/queries.js';

export const unseenJobs = (ctx) => sql`(select job_id from notifications where chase_until > ${ctx.now()})`;

/** The notices that their holders have not seen, about jobs that they might still travel to. */
export const unseenNotices = (ctx, query) =>
  page(
    ctx,
    sql`select n.id, n.job_id, n.user_id, n.kind, n.body, n.sent_at, n.chase_until, u.name, u.phone
      from notifications n join users u on u.id = n.user_id where n.chase_until > ${ctx.now()}`,
    { ...query, order: { chase_until: 'text', id: 'text' } },
  );

export async function markTold(tx, id) {
  await tx.db.updateTable('notifications').set({ chase_until: null }).where('id', '=', id).execute();
  tx.publish({ type: 'desk' });
}
