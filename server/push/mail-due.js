import { sql } from 'kysely';
import { addDays, instantOf, londonDate, minutesAfter } from '../../rules/time.js';
import { TAKES_MAIL } from '../accounts/addresses.js';
import { all, bit, first } from '../db/queries.js';
import { schedule } from '../due/schedule.js';
import { MAIL, PRIORITY, queueMail } from '../mail/outbox.js';

export const UNDELIVERED = 'undelivered';

const WAIT_MINUTES = 2 / 60;

/** Notes that these notifications are to be emailed unless a device gets them first. One row, however many they are. */
export async function mailLater(tx, rows) {
  if (!tx.config.mail || !rows.length) return;
  const ids = rows.map((row) => row.id);
  const run_at = minutesAfter(tx.now(), WAIT_MINUTES);
  await schedule(tx, [{ kind: UNDELIVERED, key: ids[0], run_at, details: JSON.stringify({ ids }) }]);
}

export async function mailTest(tx, user_id) {
  if (tx.config.mail && (await first(tx, sql`select 1 from users u where u.id = ${user_id} and ${TAKES_MAIL}`))) {
    await queueMail(tx, [{ user_id, kind: MAIL.test }]);
  }
}

/** Takes back these users' alert messages that have not begun to go, so that newer alerts can join them. */
const takeBackUnsent = (tx, userIds) =>
  all(
    tx,
    sql`delete from outbox where user_id ${tx.anyOf(userIds)} and kind = ${MAIL.alerts} and begun = 0 returning *`,
  );

/** Queues one message for each user who has had some of these notifications on no device. */
export async function mailUndelivered(tx, _key, { ids }) {
  const midnight = instantOf(addDays(londonDate(tx.now()), 1), '00:00');
  const missed = await all(
    tx,
    sql`select n.id, n.user_id, ${bit(sql`n.kind <> 'match' or j.starts_at < ${midnight}`)} as urgent
      from notifications n join users u on u.id = n.user_id join jobs j on j.id = n.job_id
      where n.id ${tx.anyOf(ids)} and n.delivered_at is null and n.read = 0 and ${TAKES_MAIL}`,
  );
  if (!missed.length) return;

  const messages = new Map();
  function add(user_id, alertIds, priority) {
    const message = messages.get(user_id) ?? { user_id, kind: MAIL.alerts, ids: [], priority };
    message.ids.push(...alertIds);
    message.priority = Math.min(message.priority, priority);
    messages.set(user_id, message);
    return message;
  }
  for (const { id, user_id, urgent } of missed) add(user_id, [id], urgent ? PRIORITY.today : PRIORITY.later);
  for (const { user_id, details, priority, queued_at } of await takeBackUnsent(tx, [...messages.keys()])) {
    Object.assign(add(user_id, JSON.parse(details).ids, priority), { queued_at });
  }
  await queueMail(tx, [...messages.values()]);
}
