import { sql } from 'kysely';
import { REFUSALS } from '../../rules/catalogue.js';
import { first } from '../db/queries.js';
import { conflict } from '../errors.js';
import { notify } from '../push/notify.js';
import { roadTimesForJob } from './road-times.js';
import { rematch } from './rematch.js';
import { describe, jobRow } from './rows.js';

/** Reads a job that is about to be changed. Until the transaction ends, neither it nor its holder's diary can move. */
export async function lockJob(tx, id) {
  await tx.lockMatching();
  await tx.lockRow('jobs', id);
  const job = await jobRow(tx, id);
  if (job.assigned_to) await tx.lockRow('users', job.assigned_to);
  return job;
}

export async function refuseIfPaid(tx, job) {
  if (await first(tx, sql`select 1 from timesheets where job_id = ${job.id}`)) {
    throw conflict('has_timesheet', 'This job has a timesheet, so it can no longer be changed');
  }
}

/** Until the holder opens this or the job ends, coordinators are asked to ring them. */
export const tellHolder = (tx, job, kind, title, body) =>
  notify(tx, [{ user_id: job.assigned_to, job_id: job.id, kind, title, body, chase_until: job.ends_at }]);

const setStatus = (tx, job, columns) => tx.db.updateTable('jobs').set(columns).where('id', '=', job.id).execute();

export const cancelJob = (ctx, id) =>
  ctx.write(async (tx) => {
    const job = await lockJob(tx, id);
    if (job.status === 'cancelled') return;
    await refuseIfPaid(tx, job);
    await setStatus(tx, job, { status: 'cancelled' });
    if (job.status === 'open') tx.publish({ type: 'closed', job_id: id, reason: 'cancelled' });
    if (job.assigned_to) await tellHolder(tx, job, 'cancelled', 'Your job is cancelled', describe(job));
    tx.publish({ type: 'desk' });
  });

export async function reopen(tx, job) {
  await rematch(tx, { job_id: job.id }, 'all', () => setStatus(tx, job, { status: 'open', assigned_to: null }));
  if (job.assigned_to) await tellHolder(tx, job, 'released', 'You are no longer booked for this job', describe(job));
  tx.publish({ type: 'desk' });
}

export async function reopenJob(ctx, id) {
  await roadTimesForJob(ctx, await jobRow(ctx, id));
  await ctx.write(async (tx) => {
    const job = await lockJob(tx, id);
    if (job.ends_at <= tx.now()) throw conflict('expired', REFUSALS.expired);
    if (job.status !== 'open') await reopen(tx, job);
  });
}
