import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { endsInFuture, FUTURE_END, isSettled } from '../../rules/claims.js';
import { workedHours } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { conflict, found, invalid, refuseIfStale } from '../errors.js';
import { announce, retireNotices } from './news.js';

// `by`, where a function takes it, is the coordinator who is writing for the teacher.

const SETTLED = {
  approved: 'This timesheet is approved, so it cannot be changed',
  not_worked: 'A coordinator has marked this day as not worked, so it takes no timesheet',
};

const timesheetOf = (ctx, jobId) => first(ctx, sql`select * from timesheets where job_id = ${jobId}`);

/** Locks and returns a job that this teacher has finished. */
export async function lockWorkedJob(tx, userId, jobId) {
  await tx.lockRow('jobs', jobId);
  // Otherwise a note could slip in while the account is being deleted, and outlast it.
  await tx.lockRow('users', userId);
  const job = await first(
    tx,
    sql`select id, status, date, ends_at, school_id from jobs j where id = ${jobId} and (assigned_to = ${userId}
      or status = 'cancelled' and exists (select 1 from bookings b where b.job_id = j.id and b.user_id = ${userId}))`,
  );
  if (found(job, 'job').status !== 'assigned') throw conflict('cancelled', 'This job was cancelled');
  if (job.ends_at > tx.now()) throw conflict('not_completed', 'This job has not finished yet');
  return job;
}

/** Whether a stored row already says what was sent, as after a double tap or a lost reply. */
export const holds = (row, values) => Object.keys(values).every((name) => row[name] === values[name]);

/** The teacher's other claim that day, of one of these `statuses`, that has some of the same time. Touching is not that. */
export const overlapOf = (ctx, { user_id, job_id, date, actual_start, actual_end }, statuses) =>
  first(
    ctx,
    sql`select t.actual_start, t.actual_end, s.name as school_name
      from jobs j join timesheets t on t.job_id = j.id join schools s on s.id = j.school_id
      where j.assigned_to = ${user_id} and j.date = ${date} and j.id <> ${job_id} and t.status ${ctx.anyOf(statuses)}
        and t.hours > 0 and t.actual_start < ${actual_end} and t.actual_end > ${actual_start}
      order by t.actual_start limit 1`,
  );

export const overlapping = ({ actual_start, actual_end, school_name }) =>
  conflict(
    'overlap',
    `These times overlap the timesheet for ${school_name}, ${actual_start}–${actual_end}. Correct one of the two`,
  );

async function submitted(tx, user_id, { id: job_id, date }, form, by) {
  if (endsInFuture(date, form.actual_end, tx.now())) throw invalid({ actual_end: FUTURE_END });
  const other = await overlapOf(tx, { ...form, user_id, job_id, date }, ['submitted', 'queried', 'approved']);
  if (other) throw overlapping(other);
  await retireNotices(tx, user_id, job_id);
  announce(tx, [user_id]);
  const author = { by_coordinator: Number(Boolean(by)), entered_by: by };
  return { ...form, ...author, hours: workedHours(form), status: 'submitted', submitted_at: tx.now() };
}

/** Gives a locked job its timesheet. */
export async function addTimesheet(tx, columns) {
  await tx.insertMany('timesheets', [{ id: newId(), version: 1, ...columns }]);
  await sql`update jobs set claimed = 1 where id = ${columns.job_id}`.execute(tx.db);
  return timesheetOf(tx, columns.job_id);
}

export async function submitTimesheet(tx, userId, { job_id, ...form }, by = null) {
  const job = await lockWorkedJob(tx, userId, job_id);
  const earlier = await timesheetOf(tx, job_id);
  if (!earlier) return addTimesheet(tx, { job_id, user_id: userId, ...(await submitted(tx, userId, job, form, by)) });

  if (earlier.status === 'not_worked') throw conflict('not_worked', SETTLED.not_worked);
  if (holds(earlier, form)) return earlier;
  const own = !by && !earlier.by_coordinator;
  throw conflict('exists', own ? 'You have already sent a timesheet for this job' : 'This job already has a timesheet');
}

export async function editTimesheet(tx, userId, id, { version, ...form }, by = null) {
  const { job_id } = found(
    await first(tx, sql`select job_id from timesheets where id = ${id} and user_id = ${userId}`),
    'timesheet',
  );
  // The teacher is locked too, so that two edits cannot come to overlap.
  const job = await lockWorkedJob(tx, userId, job_id);
  await tx.lockRow('timesheets', id);
  const timesheet = await timesheetOf(tx, job_id);
  const { status } = timesheet;
  const overtaken = version && version < timesheet.version && status === 'approved';
  if (holds(timesheet, form) && (status === 'submitted' || overtaken)) return timesheet;
  if (isSettled(status)) throw conflict(status, SETTLED[status]);
  refuseIfStale(version, timesheet.version, 'This timesheet has changed since you opened it');

  const columns = { ...(await submitted(tx, userId, job, form, by)), version: timesheet.version + 1 };
  return tx.db.updateTable('timesheets').set(columns).where('id', '=', id).returningAll().executeTakeFirst();
}
