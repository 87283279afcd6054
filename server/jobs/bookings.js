import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { all } from '../db/queries.js';
import { dropReminders, followBookings } from './follow-ups.js';
import { idsOf } from './rows.js';

const ANSWER_AGAIN =
  'on conflict (job_id, user_id) do update set response = excluded.response, reason = excluded.reason, at = excluded.at';

/** Records one teacher's response to each of these jobs: 'accepted', 'rejected', or 'released' if taken off it. */
export const recordResponse = (tx, jobs, user_id, response, reason = null) =>
  tx.insertMany(
    'job_responses',
    jobs.map((job) => ({ job_id: job.id, user_id, response, reason, at: tx.now() })),
    ANSWER_AGAIN,
  );

/**
 * The one place where jobs change hands, and bookings start and end. It is one conditional update: all of `jobs`, which
 * the caller has locked, must be as they were read and meet `onlyIf`. Returns whether they did.
 *
 * With `holder`, they are booked, `by` a coordinator or else by the teacher's own accept. Without, they get `status`, and
 * a booking ends for `reason`. Any reason but 'cancelled' keeps its teacher from being offered the job again.
 */
export async function setHolder(
  tx,
  jobs,
  { holder = null, by = null, status = 'assigned', reason, onlyIf = sql`1 = 1` },
) {
  const [ids, now] = [idsOf(jobs), tx.now()];
  const changed = await all(
    tx,
    sql`update jobs set status = ${status}, assigned_to = ${holder}, revision = revision + 1
      where id ${tx.anyOf(ids)} and status = ${jobs[0].status} and ${onlyIf} returning id`,
  );
  if (changed.length !== jobs.length) return false;

  if (holder) {
    const booking = { user_id: holder, booked_by: by, accepted: Number(!by), booked_at: now };
    await tx.insertMany(
      'bookings',
      ids.map((job_id) => ({ id: newId(), job_id, ...booking })),
    );
    await recordResponse(tx, jobs, holder, 'accepted');
    await followBookings(tx, jobs);
    // A job has one piece of feedback, and it is that of the teacher who works it.
    await sql`delete from feedback where job_id ${tx.anyOf(ids)} and user_id <> ${holder}`.execute(tx.db);
  } else {
    await sql`update bookings set ended_at = ${now}, end_reason = ${reason} where job_id ${tx.anyOf(ids)} and ended_at is null`.execute(
      tx.db,
    );
    await dropReminders(tx, jobs);
    const takenOff = reason === 'cancelled' ? [] : jobs.filter((job) => job.assigned_to);
    for (const job of takenOff) await recordResponse(tx, [job], job.assigned_to, 'released');
  }
  tx.publish({ type: 'desk' });
  return true;
}
