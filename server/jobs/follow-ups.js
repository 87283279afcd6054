import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { coordinatorIds } from '../accounts/users.js';
import { all } from '../db/queries.js';
import { schedule } from '../due/schedule.js';
import { retire } from '../push/notify.js';
import { heldAmong, idsOf } from './rows.js';

/** A job that is still open this long before its start needs a coordinator. */
export const SOON_MINUTES = 45;

// Whoever posts a job later than that knows it already, so its alert is given a moment to work.
const GRACE_MINUTES = 1;

// A slip and its correction make one true message to the school.
const CONFIRM_AFTER_MINUTES = 2;

/** For jobs that have just come on offer. */
export function followOffers(tx, jobs) {
  const earliest = minutesAfter(tx.now(), GRACE_MINUTES);
  return schedule(
    tx,
    jobs.flatMap(({ id: key, starts_at, ends_at }) => [
      { kind: 'job-unfilled', key, run_at: [minutesAfter(starts_at, -SOON_MINUTES), earliest].sort()[1] },
      { kind: 'job-ends', key, run_at: ends_at },
    ]),
  );
}

/** For jobs that are reopened, or have moved while on offer. An earlier warning about one no longer holds. */
export async function followOffersAgain(tx, jobs) {
  if (!jobs.length) return;
  await retire(tx, { user_ids: await coordinatorIds(tx), kind: 'unfilled', job_ids: idsOf(jobs) });
  await followOffers(tx, jobs);
}

/** For jobs that have just been booked, or have moved while booked. */
export const followBookings = (tx, jobs) =>
  schedule(
    tx,
    jobs.map(({ id: key, ends_at }) => ({ kind: 'timesheet-reminder', key, run_at: ends_at })),
  );

/** For a cover whose holders, days or times may have changed. */
export const followCover = (tx, key) =>
  schedule(tx, [{ kind: 'school-confirmation', key, run_at: minutesAfter(tx.now(), CONFIRM_AFTER_MINUTES) }]);

/** The same for each cover with a coming booking that is `which`, a condition on its job. */
export async function followCovers(tx, which) {
  const booked = sql`select distinct cover_id from jobs where ${which} and status = 'assigned' and ends_at > ${tx.now()}`;
  for (const { cover_id } of await all(tx, booked)) await followCover(tx, cover_id);
}

/** For jobs with no timesheet that their holder turns out not to have worked, or not yet. */
export async function dropReminders(tx, jobs) {
  const held = heldAmong(jobs);
  if (!held.length) return;
  await sql`delete from notifications where user_id ${tx.anyOf(held.map((job) => job.assigned_to))}
    and kind = 'timesheet' and job_id ${tx.anyOf(idsOf(held))}`.execute(tx.db);
}
