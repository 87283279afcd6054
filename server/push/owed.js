import { sql } from 'kysely';
import { stillTrue, worded } from './live-records.js';

// A device is owed all that is unread and true, was written since it registered or alerts were turned on, and has no
// receipt from it. Once no device can be, a notification's `owed_until` is cleared. That column is in the index by user,
// so catching up reads only what has still to be delivered, however long the user's history or list of matches.

/** True if device d has not had its user's notification n. */
export const NOT_HAD = sql`n.id > d.owed_after
  and (select 1 from receipts r where r.notification_id = n.id and r.device_id = d.id) is null`;

/** What these devices, each `{user, device_id}`, are owed. It gives `{device_id, record}`, oldest first. */
export async function owedTo(ctx, devices) {
  const found = await worded(
    ctx,
    sql`select n.id, n.user_id, n.job_id, n.kind, n.title, n.body, n.sent_at, d.id as device_id
      from devices d join notifications n on n.user_id = d.user_id and n.owed_until > ${ctx.now()}
      where d.id ${ctx.anyOf(devices.map((device) => device.device_id))}
        and (select push_enabled from users where id = d.user_id) = 1 and n.read = 0 and ${NOT_HAD} and ${stillTrue(ctx)}
      order by n.id`,
  );
  return found.map(({ row, record }) => ({ device_id: row.device_id, record }));
}
