import { sql } from 'kysely';
import { coordinatorIds } from '../accounts/users.js';
import { risingIds } from './ids.js';

// These sort before and after every instant, whatever the clock says.
const LONG_AGO = '0';
export const FOR_EVER = '9';

const BLANK = { job_id: null, title: null, body: null, about_user_id: null, live_until: null };

/**
 * Stores notifications in the transaction that causes them, and returns their rows. A draft is `{user_id, kind, title}`
 * and any other columns. One with `about_user_id` is deleted with that person, and one past `live_until` is not sent.
 */
export async function notify(tx, drafts) {
  if (!drafts.length) return [];
  const [nextId, sent_at] = [await risingIds(tx), tx.now()];
  const rows = drafts.map((draft) => ({
    id: nextId(),
    ...BLANK,
    ...draft,
    sent_at,
    owed_until: draft.live_until ?? FOR_EVER,
  }));
  await tx.insertMany('notifications', rows);
  tx.publish({ type: 'notified', user_ids: [...new Set(rows.map((row) => row.user_id))] });
  return rows;
}

export const notifyCoordinators = async (tx, draft) =>
  notify(
    tx,
    (await coordinatorIds(tx)).map((user_id) => ({ ...draft, user_id })),
  );

/** Notes that these users' notifications of one kind no longer hold: all, or those about some jobs or a person. */
export const retire = (tx, { user_ids, kind, job_ids, about_user_id }) =>
  sql`update notifications set live_until = ${LONG_AGO}, owed_until = null
    where user_id ${tx.anyOf(user_ids)} and kind = ${kind} and kind <> 'match' and read = 0
      ${job_ids ? sql`and job_id ${tx.anyOf(job_ids)}` : sql``}
      ${about_user_id ? sql`and about_user_id = ${about_user_id}` : sql``}`.execute(tx.db);
