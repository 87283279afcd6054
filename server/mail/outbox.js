import { sql } from 'kysely';
import { v7 as newId } from 'uuid';

// A row of the outbox says what its message is about. The text is made when it is sent: see sender.js.

export const MAIL = {
  alerts: 'mail_alerts',
  booking: 'mail_booking',
  test: 'mail_test',
  confirm: 'mail_confirm',
  reset: 'mail_reset',
};

/** Links that someone is waiting for; news of bookings; today's offers; the rest; and mail to many that can wait. */
export const PRIORITY = { awaited: 0, booking: 1, today: 2, later: 3, bulk: 4 };

/** `place` is a teacher's place on a job's call list, so the top of every list goes before the bottom of any. */
export const IN_ORDER = sql`order by o.priority, o.place, o.queued_at, o.id`;

/** Takes any number of `{kind, user_id?, priority?, place?}`, with whatever else the kind needs. An `id` waits once. */
export async function queueMail(tx, messages) {
  if (!tx.config.mail) return;
  const rows = messages.map((message) => {
    const {
      id = newId(),
      kind,
      user_id = null,
      priority = PRIORITY.awaited,
      place = 1,
      queued_at = tx.now(),
      ...details
    } = message;
    return { id, kind, user_id, priority, place, queued_at, details: JSON.stringify(details) };
  });
  await tx.insertMany('outbox', rows, 'on conflict do nothing');
}
