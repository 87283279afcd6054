import { sql } from 'kysely';
import { REFUSALS } from '../../rules/catalogue.js';
import { formatDate } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { conflict, found } from '../errors.js';
import { presentForTeacher, presentJob, stateOf } from '../matching/present.js';
import { matches } from '../matching/rule.js';
import { rowsFor } from '../matching/views.js';
import { markAlertOpened } from '../push/inbox.js';
import { tellHolders } from '../push/notices.js';
import { notifyCoordinators } from '../push/notify.js';
import { recordResponse, setHolder } from './bookings.js';
import { describe, idsOf, jobInRun, lockDays } from './rows.js';
import { visibleJob } from './teacher-view.js';

const refuse = (code) => conflict(code, REFUSALS[code]);

/** Answers all but one of those who race for a job, without their queueing for a lock. */
export async function refuseIfTaken(ctx, user, jobId) {
  const job = found(await first(ctx, sql`select status, assigned_to from jobs where id = ${jobId}`), 'job');
  if (job.status === 'assigned' && job.assigned_to !== user.id) throw refuse('taken');
}

/** Why a teacher who does not hold the job could not claim it. */
function refusalFor(row, version, now) {
  const state = stateOf(row, row, now);
  if (row.status === 'assigned') return refuse('taken');
  if (row.status === 'cancelled') return refuse('cancelled');
  if (row.ends_at <= now) return refuse('expired');
  if (row.version !== version) return refuse('changed');
  if (state !== 'overlap') return refuse('not_matched');
  return conflict(state, `${REFUSALS.overlap}${row.run_id ? `, on ${formatDate(row.clash_date)}` : ''}`);
}

/** Takes the offer of a job or a run off every list, once `holder` has it. */
export function closeOffer(tx, [{ id: job_id, offer_id, series_id }], holder) {
  tx.publish({ type: 'closed', job_id, reason: 'yours', user_ids: [holder] });
  tx.publish({ type: 'closed', job_id, offer_id, series_id, reason: 'taken' });
}

async function tellCoordinators(tx, user, [lead]) {
  const teacher = await first(tx, sql`select name from users where id = ${user.id}`);
  const late = lead.starts_at < tx.now() ? ', after its start' : '';
  await notifyCoordinators(tx, {
    kind: 'accepted',
    job_id: lead.id,
    about_user_id: user.id,
    title: `${teacher.name ?? 'A teacher'} accepted a job${late}`,
    body: describe({ ...lead, ...presentJob(lead, tx.now()) }),
  });
}

/** Gives a teacher the job, or every day of its run, as they saw it at `seenVersion`. */
export async function acceptJob(tx, user, jobId, seenVersion) {
  const job = await lockDays(tx, jobId);
  const { offer } = job;
  const version = seenVersion ?? job.version;

  let claimed;
  if (job.status === 'open') {
    // Without this, two clashing accepts by one teacher would each miss the other on PostgreSQL.
    await tx.lockRow('users', user.id);
    const onlyIf = sql`exists (select 1 from ${matches(tx)} as m
      where m.id = ${offer[0].id} and m.user_id = ${user.id} and m.version = ${version} and m.clash_date is null)`;
    const claim = async () => (claimed = await setHolder(tx, offer, { holder: user.id, onlyIf }));
    await tellHolders(tx, idsOf(offer), claim, { knownTo: user.id });
  }
  if (claimed) {
    await markAlertOpened(tx, user, job);
    await tellCoordinators(tx, user, offer);
    closeOffer(tx, offer, user.id);
  }

  const [row] = await rowsFor(tx, user.id, [jobId]);
  if (found(row, 'job').assigned_to !== user.id) throw refusalFor(row, version, tx.now());
  return presentForTeacher(row, tx.now());
}

/** Records that a teacher has turned down the job, or every day of its run. Their first reason is kept. */
export async function turnDown(tx, userId, jobId, reason) {
  const { offer } = await jobInRun(tx, jobId);
  const rows = await rowsFor(tx, userId, idsOf(offer));
  const unanswered = rows.filter((row) => !['rejected', 'released'].includes(row.response));
  if (!unanswered.length) return;
  await recordResponse(tx, unanswered, userId, 'rejected', reason);
  tx.publish({ type: 'closed', job_id: offer[0].id, reason: 'rejected', user_ids: [userId] });
  tx.publish({ type: 'reach', job_id: offer[0].id });
}

export async function rejectJob(tx, user, jobId, reason) {
  await tx.lockRow('users', user.id);
  const row = await visibleJob(tx, user, jobId);
  if (row.assigned_to === user.id)
    throw conflict('held', 'You have accepted this job. Contact your coordinator to give it up');
  await turnDown(tx, user.id, jobId, reason);
  await markAlertOpened(tx, user, row);
  return presentForTeacher(await visibleJob(tx, user, jobId), tx.now());
}
