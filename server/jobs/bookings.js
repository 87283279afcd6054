import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { all } from '../db/queries.js';
import { recordAnswer } from './answers.js';
import { reviewFirstRefusals } from './first-refusal.js';
import { dropReminders, followBookings } from './follow-ups.js';
import { groupsOf, heldAmong, idsOf, updateJobs } from './rows.js';

// The one place where jobs change hands, and bookings start and end. The caller has locked the days.

/**
 * One conditional update, which gives `holder` these days if they are open and meet `onlyIf`. Returns whether it did.
 * They are booked `by` a coordinator, or else by the teacher's own accept.
 */
export async function claimDays(tx, days, { holder, by = null, onlyIf }) {
  const claimed = await all(
    tx,
    sql`update jobs set status = 'assigned', assigned_to = ${holder}, revision = revision + 1
      where id ${tx.anyOf(idsOf(days))} and status = 'open' and ${onlyIf} returning id`,
  );
  if (claimed.length !== days.length) return false;

  const booking = { user_id: holder, booked_by: by, accepted: Number(!by), booked_at: tx.now() };
  await tx.insertMany(
    'bookings',
    days.map((day) => ({ id: newId(), job_id: day.id, ...booking })),
  );
  await recordAnswer(tx, days, holder, 'accepted');
  await followBookings(tx, days);
  await reviewFirstRefusals(tx, { user_ids: [holder] });
  tx.publish({ type: 'desk' });
  return true;
}

/**
 * Leaves these days with no holder and this `status`, and ends their bookings for `reason`. Any reason but 'cancelled'
 * keeps a holder from being offered the day again.
 */
export async function releaseDays(tx, days, { status, reason }) {
  await updateJobs(tx, days, { status, assigned_to: null });
  await sql`update bookings set ended_at = ${tx.now()}, end_reason = ${reason}
    where job_id ${tx.anyOf(idsOf(days))} and ended_at is null`.execute(tx.db);
  await dropReminders(tx, days);
  for (const held of reason === 'cancelled' ? [] : groupsOf(heldAmong(days), 'assigned_to'))
    await recordAnswer(tx, held, held[0].assigned_to, 'released');
  tx.publish({ type: 'desk' });
}
