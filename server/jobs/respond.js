import { sql } from 'kysely';
import { REFUSALS } from '../../rules/catalogue.js';
import { formatDate } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { conflict, found, notFound } from '../errors.js';
import { atNow, HIDDEN } from '../matching/columns.js';
import { presentForTeacher, stateOf } from '../matching/present.js';
import { matches } from '../matching/rule.js';
import { blockOn, rowsFor } from '../matching/views.js';
import { markAlertOpened } from '../push/inbox.js';
import { notifyCoordinators } from '../push/notify.js';
import { recordAnswer } from './answers.js';
import { claimDays } from './bookings.js';
import { changeBookings } from './changes.js';
import { reviewFirstRefusals } from './first-refusal.js';
import { describe, lockDays } from './rows.js';
import { visibleJob } from './teacher-view.js';

const refuse = (code) => conflict(code, REFUSALS[code]);
const isHidden = atNow(HIDDEN);

/** Answers all but one of those who race for a job, without their queueing for a lock. */
export async function refuseIfTaken(ctx, user, jobId) {
  const job = await first(
    ctx,
    sql`select j.status, j.assigned_to from jobs j join users u on u.id = ${user.id}
      where j.id = ${jobId} and (j.assigned_to = u.id or not ${isHidden(ctx)})`,
  );
  if (found(job, 'job').status === 'assigned' && job.assigned_to !== user.id) throw refuse('taken');
}

/** Why a teacher who does not hold the job could not claim it. */
async function refusalFor(ctx, row, version) {
  const now = ctx.now();
  const state = stateOf(row, row, now);
  if (row.hidden) return notFound('job');
  if (row.status === 'assigned') return refuse('taken');
  if (row.status === 'cancelled') return refuse('cancelled');
  if (row.ends_at <= now) return refuse('expired');
  if (row.version !== version) return refuse('changed');
  if (state !== 'overlap')
    return conflict('not_matched', REFUSALS[(await blockOn(ctx, row.user_id, row.id)) ?? 'not_matched']);
  return conflict(state, `${REFUSALS.overlap}${row.open_days ? `, on ${formatDate(row.clash_date)}` : ''}`);
}

/** Takes an offer off every list, once `holder` has it. */
export function closeOffer(tx, [{ id: job_id }], holder) {
  tx.publish({ type: 'closed', job_id, reason: 'yours', user_ids: [holder] });
  tx.publish({ type: 'closed', job_id, reason: 'taken' });
}

async function tellCoordinators(tx, user, days) {
  const teacher = await first(tx, sql`select name from users where id = ${user.id}`);
  const late = days[0].starts_at < tx.now() ? ', after its start' : '';
  await notifyCoordinators(tx, {
    kind: 'accepted',
    job_id: days[0].id,
    about_user_id: user.id,
    title: `${teacher.name ?? 'A teacher'} accepted a job${late}`,
    body: describe({ ...days[0], days }),
  });
}

/** Gives a teacher every day of the job's offer, as they saw it at `seenVersion`. */
export async function acceptJob(tx, user, jobId, seenVersion) {
  const job = await lockDays(tx, jobId);
  const { offer } = job;
  const version = seenVersion ?? job.version;
  // A refusal is explained as of the instant that caused it, even if a first refusal has run out since.
  const now = tx.now();
  const then = { ...tx, now: () => now };

  let claimed;
  if (job.status === 'open') {
    // Without this, two clashing accepts by one teacher would each miss the other on PostgreSQL.
    await tx.lockRow('users', user.id);
    const onlyIf = sql`exists (select 1 from ${matches(then)} as m
      where m.id = ${offer[0].id} and m.user_id = ${user.id} and m.version = ${version} and m.clash_date is null)`;
    const claim = async () => (claimed = await claimDays(tx, offer, { holder: user.id, onlyIf }));
    await changeBookings(tx, offer, claim, { knownTo: user.id });
  }
  if (claimed) {
    await markAlertOpened(tx, user, job);
    await tellCoordinators(tx, user, offer);
    closeOffer(tx, offer, user.id);
  }

  const [row] = await rowsFor(then, user.id, [jobId]);
  if (found(row, 'job').assigned_to !== user.id) throw await refusalFor(then, row, version);
  return presentForTeacher(row, now);
}

/** Records that a teacher has turned down a locked job's offer. Their first reason is kept. */
export async function turnDown(tx, userId, { offer }, reason) {
  const [{ id: job_id, response, hidden }] = await rowsFor(tx, userId, [offer[0].id]);
  if (['rejected', 'released'].includes(response)) return;
  await recordAnswer(tx, offer, userId, 'rejected', reason);
  await reviewFirstRefusals(tx, { job_ids: [job_id], user_ids: [userId] });
  if (!hidden) tx.publish({ type: 'closed', job_id, reason: 'rejected', user_ids: [userId] });
  tx.publish({ type: 'reach', job_id });
  if (offer[0].first_until) tx.publish({ type: 'desk' });
}

export async function rejectJob(tx, user, jobId, reason) {
  const job = await lockDays(tx, jobId);
  await tx.lockRow('users', user.id);
  await visibleJob(tx, user, jobId);
  if (job.assigned_to === user.id)
    throw conflict('held', 'You have accepted this job. Contact your coordinator to give it up');
  await turnDown(tx, user.id, job, reason);
  await markAlertOpened(tx, user, job);
  return presentForTeacher(await visibleJob(tx, user, jobId), tx.now());
}
