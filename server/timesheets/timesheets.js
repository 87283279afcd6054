import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { endsInFuture, FUTURE_END } from '../../rules/claims.js';
import { workedHours } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { conflict, found, invalid, refuseIfStale } from '../errors.js';

const timesheetOf = (ctx, jobId) => first(ctx, sql`select * from timesheets where job_id = ${jobId}`);

/** Locks and returns a job that this teacher has finished. */
export async function lockWorkedJob(tx, userId, jobId) {
  await tx.lockRow('jobs', jobId);
  // Otherwise a note could slip in while the account is being deleted, and outlast it.
  await tx.lockRow('users', userId);
  const job = await first(
    tx,
    sql`select status, date, ends_at, school_id from jobs j where id = ${jobId} and (assigned_to = ${userId}
      or status = 'cancelled' and exists (select 1 from bookings b where b.job_id = j.id and b.user_id = ${userId}))`,
  );
  if (found(job, 'job').status !== 'assigned') throw conflict('cancelled', 'This job was cancelled');
  if (job.ends_at > tx.now()) throw conflict('not_completed', 'This job has not finished yet');
  return job;
}

/** Whether a stored row already says what was sent, as after a double tap or a lost reply. */
export const holds = (row, values) => Object.keys(values).every((name) => row[name] === values[name]);

export function announce(tx, userId) {
  tx.publish({ type: 'desk' });
  tx.publish({ type: 'changed', user_ids: [userId] });
}

/** A reminder, query or approval is no longer news once its timesheet has moved on. */
export const retireNotices = (tx, userId, jobId) =>
  sql`update notifications set live_until = ${tx.now()}
    where user_id = ${userId} and job_id = ${jobId} and kind = 'timesheet' and live_until is null`.execute(tx.db);

function submitted(tx, date, form) {
  if (endsInFuture(date, form.actual_end, tx.now())) throw invalid({ actual_end: FUTURE_END });
  return { ...form, hours: workedHours(form), status: 'submitted', submitted_at: tx.now() };
}

export async function submitTimesheet(tx, userId, { job_id, ...form }) {
  const job = await lockWorkedJob(tx, userId, job_id);
  const earlier = await timesheetOf(tx, job_id);
  if (earlier && holds(earlier, form)) return earlier;
  if (earlier) throw conflict('exists', 'You have already sent a timesheet for this job');

  await tx.insertMany('timesheets', [
    { id: newId(), job_id, user_id: userId, version: 1, ...submitted(tx, job.date, form) },
  ]);
  await retireNotices(tx, userId, job_id);
  announce(tx, userId);
  return timesheetOf(tx, job_id);
}

export async function editTimesheet(tx, userId, id, { version, ...form }) {
  await tx.lockRow('timesheets', id);
  const timesheet = found(
    await first(
      tx,
      sql`select t.*, j.date from timesheets t join jobs j on j.id = t.job_id where t.id = ${id} and t.user_id = ${userId}`,
    ),
    'timesheet',
  );
  const overtaken = version && version < timesheet.version && timesheet.status === 'approved';
  if (holds(timesheet, form) && (timesheet.status === 'submitted' || overtaken)) return timesheet;
  if (timesheet.status === 'approved')
    throw conflict('approved', 'This timesheet is approved, so it cannot be changed');
  refuseIfStale(version, timesheet.version, 'This timesheet has changed since you opened it');

  const columns = { ...submitted(tx, timesheet.date, form), version: timesheet.version + 1 };
  await retireNotices(tx, userId, timesheet.job_id);
  announce(tx, userId);
  return tx.db.updateTable('timesheets').set(columns).where('id', '=', id).returningAll().executeTakeFirst();
}
