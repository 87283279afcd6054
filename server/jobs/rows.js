import { sql } from 'kysely';
import { laterDays } from '../../rules/covers.js';
import { TERMS } from '../../rules/terms.js';
import { headlineOf } from '../../rules/wording.js';
import { all, distinct, first, groupBy } from '../db/queries.js';
import { conflict, found, refuseIfStale } from '../errors.js';
import { jobRows } from '../matching/views.js';

/** What the days of an offer have in common. */
export const SHARED = [...TERMS.filter((name) => name !== 'date'), 'notes', 'lesson_plan_path'];

export const pick = (job, names) => Object.fromEntries(names.map((name) => [name, job[name]]));
export const sameIn = (names, a, b) => names.every((name) => a[name] === b[name]);
export const idsOf = (jobs) => jobs.map((job) => job.id);
export const groupsOf = (rows, column) => [...groupBy(rows, (row) => row[column]).values()];
export const heldAmong = (days) => days.filter((day) => day.assigned_to);
export const describe = (job) => `${headlineOf(job)} at ${job.school_name}`;

export function stillOffered(ctx, days) {
  const now = ctx.now();
  return days.filter((day) => day.status === 'open' && day.ends_at > now);
}

export const jobRow = async (ctx, id) => found((await jobRows(ctx, [id]))[0], 'job');

const inCoverOf = (id) => sql`cover_id = (select cover_id from jobs where id = ${id})`;

/** Whether a job stands for its date: it is not cancelled, nor a part that was cut short. */
export const isStanding = (day) => day.status !== 'cancelled' && !day.replaced_by;

/** A cancelled job stays in its cover, to be reopened, until another takes its place or its date. */
function presentAmong(days) {
  const outranks = (other, day) => isStanding(other) || (!other.replaced_by && other.id > day.id);
  const superseded = (day) => day.replaced_by || days.some((other) => other.date === day.date && outranks(other, day));
  return days.filter((day) => day.status !== 'cancelled' || !superseded(day));
}

/**
 * A job's row, with three lists of rows, each earliest first. `history` has every job that its cover has had, `cover`
 * the present ones, and `offer` those that are taken or turned down with it, or else it alone.
 */
export async function jobInCover(ctx, id) {
  const history = await all(
    ctx,
    sql`select j.*, s.name as school_name from jobs j join schools s on s.id = j.school_id
      where j.${inCoverOf(id)} order by j.starts_at, j.id`,
  );
  const job = found(
    history.find((day) => day.id === id),
    'job',
  );
  const offer = stillOffered(ctx, history).filter((day) => day.offer_id === job.offer_id);
  return {
    ...job,
    history,
    cover: presentAmong(history),
    offer: offer.includes(job) ? offer : [job],
    cover_revision: history.reduce((sum, day) => sum + day.revision, 0),
  };
}

function presently({ status, replaced_by }) {
  if (replaced_by) return 'It has been replaced';
  return { open: 'It is open', assigned: 'It is booked', cancelled: 'It is cancelled' }[status];
}

/**
 * Reads a job whose holder is about to change, if it is as it was `seen`. Until the transaction ends, no day of its
 * cover can move.
 */
export async function lockDays(tx, id, seen = {}) {
  await tx.lockRows('jobs', inCoverOf(id));
  const job = await jobInCover(tx, id);
  refuseIfStale(
    seen.revision,
    job.revision,
    `This job has changed since you opened it. ${presently(job)}. Check it again`,
  );
  refuseIfStale(
    seen.cover_revision,
    job.cover_revision,
    'Another of these days has changed since you opened it. Check them again',
  );
  return job;
}

/** The same for a change that can alter who matches it. Its holders' diaries cannot move either. */
export async function lockJob(tx, id, seen) {
  await tx.lockMatching();
  const job = await lockDays(tx, id, seen);
  await tx.lockRows('users', sql`id ${tx.anyOf(distinct(heldAmong(job.history), 'assigned_to'))}`);
  return job;
}

/** The job alone or, with `following`, with the later days of its cover that `action` reaches. */
export const daysReached = (ctx, action, job, following) => [
  job,
  ...(following ? laterDays(action, job, job.cover, ctx.now()) : []),
];

export const updateJobs = (tx, jobs, columns) =>
  tx.db
    .updateTable('jobs')
    .set({ ...columns, revision: sql`revision + 1` })
    .where(sql`id ${tx.anyOf(idsOf(jobs))}`)
    .execute();

export async function refuseIfTimesheet(tx, jobs) {
  if (await first(tx, sql`select 1 from timesheets where job_id ${tx.anyOf(idsOf(jobs))}`)) {
    throw conflict('has_timesheet', 'This job has a timesheet, so it can no longer be changed');
  }
}
