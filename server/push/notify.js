import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { coordinatorIds } from '../accounts/users.js';

const BLANK = {
  job_id: null,
  run_id: null,
  body: null,
  about_user_id: null,
  live_until: null,
  chase_until: null,
  seen: null,
};

/**
 * Stores notifications in the transaction that causes them, and returns their rows. A draft is `{user_id, kind, title}`
 * and any other columns. One with `about_user_id` is deleted with that person, and one past `live_until` is not sent.
 */
export async function notify(tx, drafts) {
  const sent_at = tx.now();
  // Ids rise with time, which keeps lists in order.
  const rows = drafts.map((draft) => ({ id: newId(), ...BLANK, ...draft, sent_at }));
  await tx.insertMany('notifications', rows);
  if (rows.length)
    tx.publish({ type: 'notified', user_ids: [...new Set(rows.map((row) => row.user_id))], job_ids: [] });
  return rows;
}

export const notifyCoordinators = async (tx, draft) =>
  notify(
    tx,
    (await coordinatorIds(tx)).map((user_id) => ({ ...draft, user_id })),
  );

// Earlier than any instant, so that no correction of the clock can undo it.
const LONG_AGO = '0';

/** Notes that these users' notifications of one kind no longer hold: all of them, or those about `job_ids`. */
export const retire = (tx, { user_ids, kind, job_ids }) =>
  sql`update notifications set live_until = ${LONG_AGO} where user_id ${tx.anyOf(user_ids)} and kind = ${kind}
    and kind <> 'match' and read = 0 ${job_ids ? sql`and job_id ${tx.anyOf(job_ids)}` : sql``}`.execute(tx.db);
