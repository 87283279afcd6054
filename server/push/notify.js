import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { all } from '../db/queries.js';
import { recordMaker } from './records.js';

/**
 * Stores notifications in the transaction that causes them, with a delivery for each device that is owed one.
 * A draft is `{user_id, kind, job_id?, title?, body?, chase_until?}`; a match has `job` in place of any text.
 */
export async function notify(tx, drafts) {
  if (!drafts.length) return;
  const sent_at = tx.now();
  const rows = drafts.map(({ user_id, kind, job_id = null, title = null, body = null, chase_until = null }) => {
    // Ids rise with time, which keeps lists in order and puts a thousand new rows on a few pages.
    return { id: newId(), user_id, job_id, kind, title, body, sent_at, chase_until };
  });
  await tx.insertMany('notifications', rows);

  const user_ids = [...new Set(rows.map((row) => row.user_id))];
  const devicesOf = new Map(user_ids.map((id) => [id, []]));
  const devices = await all(
    tx,
    sql`select d.id, d.user_id from devices d join users u on u.id = d.user_id
      where d.user_id ${tx.anyOf(user_ids)} and u.push_enabled = 1`,
  );
  for (const device of devices) devicesOf.get(device.user_id).push(device.id);

  const recordOf = recordMaker();
  const owed = rows.flatMap((row, index) =>
    devicesOf.get(row.user_id).map((device_id) => ({ device_id, record: recordOf(row, drafts[index].job) })),
  );
  await tx.insertMany(
    'deliveries',
    owed.map(({ device_id, record }) => ({ notification_id: record.id, device_id })),
  );
  tx.publish({ type: 'notified', user_ids, local: { owed } });
}
