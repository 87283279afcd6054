import { sql } from 'kysely';
import { all, distinct, groupBy } from '../db/queries.js';
import { recordsOf, stillTrue } from './live-records.js';

// A device is owed all that is unread and true, was written since it registered or alerts were turned on, and has no
// receipt from it. Once no device can be, a notification's `owed_until` is cleared. That column is in the index by user,
// so catching up reads only what has still to be delivered, however long the user's history or list of matches.

/** True if device d has not had its user's notification n. */
export const NOT_HAD = sql`n.id > d.owed_after
  and (select 1 from receipts r where r.notification_id = n.id and r.device_id = d.id) is null`;

/** What these devices, each `{device_id, sent?}`, are owed, but for the ids already `sent`. It gives `{device_id, record}`, oldest first. */
export async function owedTo(ctx, devices) {
  const owed = await all(
    ctx,
    sql`select n.id, n.user_id, n.job_id, n.kind, n.title, n.body, n.sent_at, d.id as device_id
      from devices d join notifications n on n.user_id = d.user_id and n.owed_until > ${ctx.now()}
      where d.id ${ctx.anyOf(distinct(devices, 'device_id'))}
        and (select push_enabled from users where id = d.user_id) = 1 and n.read = 0 and ${NOT_HAD} and ${stillTrue(ctx)}
      order by n.id`,
  );
  const asking = groupBy(devices, (device) => device.device_id);
  const rows = owed.filter((row) => asking.get(row.device_id).some(({ sent }) => !sent?.has(row.id)));
  const records = await recordsOf(ctx, rows);
  return rows.flatMap(({ id, device_id }) => (records.has(id) ? { device_id, record: records.get(id) } : []));
}
