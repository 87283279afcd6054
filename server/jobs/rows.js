import { sql } from 'kysely';
import { TERMS } from '../../rules/terms.js';
import { headlineOf } from '../../rules/wording.js';
import { all, first } from '../db/queries.js';
import { conflict, found, refuseIfStale } from '../errors.js';
import { JOB_COLUMNS } from '../matching/columns.js';
import { jobRows } from '../matching/views.js';

/** What the days of a run on offer have in common. */
export const SHARED = [...TERMS.filter((name) => name !== 'date'), 'notes', 'lesson_plan_path'];

export const pick = (job, names) => Object.fromEntries(names.map((name) => [name, job[name]]));
export const sameIn = (names, a, b) => names.every((name) => a[name] === b[name]);
export const onOfferNow = (ctx, day) => day.status === 'open' && day.ends_at > ctx.now();
export const idsOf = (jobs) => jobs.map((job) => job.id);
export const describe = (job) => `${headlineOf(job)} at ${job.school_name}`;

export const jobRow = async (ctx, id) => found((await jobRows(ctx, [id]))[0], 'job');

const withItsRun = (id) =>
  sql`id in (select ${id} union all select id from jobs where run_id = (select run_id from jobs where id = ${id}))`;

/**
 * A job's row, with `run`, the rows of all its run's days in order, and `offer`, those that are taken or turned down
 * together with it. For a job on its own, both hold it alone.
 */
export async function jobInRun(ctx, id) {
  const run = await all(
    ctx,
    sql`select ${sql.raw(JOB_COLUMNS)} from jobs j join schools s on s.id = j.school_id where j.${withItsRun(id)} order by j.starts_at`,
  );
  const job = found(
    run.find((day) => day.id === id),
    'job',
  );
  const offer = run.filter((day) => onOfferNow(ctx, day));
  return { ...job, run, offer: offer.includes(job) ? offer : [job] };
}

function presently({ status, replaced_by }) {
  if (replaced_by) return 'It has been replaced';
  return { open: 'It is open', assigned: 'It is booked', cancelled: 'It is cancelled' }[status];
}

/** Reads a job whose holder is about to change. Until the transaction ends, no day of its run can move. */
export async function lockDays(tx, id, revision) {
  await tx.lockRows('jobs', withItsRun(id));
  const job = await jobInRun(tx, id);
  refuseIfStale(revision, job.revision, `This job has changed since you opened it. ${presently(job)}. Check it again`);
  return job;
}

/** The same for a change that can alter who matches it. Its holders' diaries cannot move either. */
export async function lockJob(tx, id, revision) {
  await tx.lockMatching();
  const job = await lockDays(tx, id, revision);
  for (const holder of new Set(job.run.flatMap((day) => day.assigned_to ?? []))) await tx.lockRow('users', holder);
  return job;
}

/** The job alone or, with `following`, with the later days of its run that are in the same state and hands. */
export const daysFrom = (job, following) =>
  job.run.filter(
    (day) =>
      day.id === job.id || (following && day.starts_at > job.starts_at && sameIn(['status', 'assigned_to'], day, job)),
  );

export async function refuseIfTimesheet(tx, jobs) {
  if (await first(tx, sql`select 1 from timesheets where job_id ${tx.anyOf(idsOf(jobs))}`)) {
    throw conflict('has_timesheet', 'This job has a timesheet, so it can no longer be changed');
  }
}
