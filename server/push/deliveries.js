import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { matches } from '../matching/rule.js';
import { presentForTeacher } from '../matching/present.js';
import { recordMaker } from './records.js';

// A row in deliveries means that a device has not yet acknowledged a notification.

/** The matches that are alerts to `n` and still hold, each worded as its job is now. */
async function standingMatches(ctx, { columns, from, where }) {
  const rows = await all(
    ctx,
    sql`select m.*, n.id as notification_id, n.sent_at, n.read ${columns} from ${from}
      join ${matches(ctx)} as m on m.id = n.job_id and m.user_id = n.user_id where n.kind = 'match' and ${where}`,
  );
  const [recordOf, now] = [recordMaker(), ctx.now()];
  return rows.map((row) => ({
    device_id: row.device_id,
    record: recordOf({ ...row, id: row.notification_id, job_id: row.id, kind: 'match' }, presentForTeacher(row, now)),
  }));
}

/**
 * What these devices are owed, as `{device_id, record}`, oldest first. A match that no longer holds is held back: its
 * delivery stays, so it still goes out if the job is reopened.
 */
export async function owedTo(ctx, deviceIds) {
  const from = sql`deliveries d join notifications n on n.id = d.notification_id`;
  const where = sql`d.device_id ${ctx.anyOf(deviceIds)}`;
  const notices = await all(ctx, sql`select d.device_id, n.* from ${from} where ${where} and n.kind <> 'match'`);
  const recordOf = recordMaker();
  return [
    ...notices.map((row) => ({ device_id: row.device_id, record: recordOf(row) })),
    ...(await standingMatches(ctx, { columns: sql`, d.device_id`, from, where })),
  ].sort((a, b) => (a.record.id < b.record.id ? -1 : 1));
}

/** Of the jobs that a device has in its tray, the alerts that still hold. */
export async function stillStanding(ctx, user, jobIds) {
  if (!jobIds.length) return [];
  const where = sql`n.user_id = ${user.id} and n.job_id ${ctx.anyOf(jobIds)}`;
  const alerts = await standingMatches(ctx, { columns: sql``, from: sql`notifications n`, where });
  return alerts.map(({ record }) => record);
}

/** Takes any number of `{notification_id, device_id}` in one transaction. Repeats and strangers do nothing. */
export async function acknowledge(ctx, acks) {
  if (!acks.length) return;
  await ctx.write(async (tx) => {
    const settled = await all(
      tx,
      sql`delete from deliveries where notification_id ${tx.anyOf(acks.map((ack) => ack.notification_id))}
        and notification_id || device_id ${tx.anyOf(acks.map((ack) => ack.notification_id + ack.device_id))}
        returning notification_id`,
    );
    const delivered = await all(
      tx,
      sql`update notifications set delivered_at = ${tx.now()}
        where id ${tx.anyOf(settled.map((row) => row.notification_id))} and delivered_at is null returning job_id`,
    );
    for (const job_id of new Set(delivered.map((row) => row.job_id))) if (job_id) tx.publish({ type: 'reach', job_id });
  });
}
