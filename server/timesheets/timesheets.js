import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { workedHours } from '../../rules/time.js';
import { all, first } from '../db/queries.js';
import { conflict, found } from '../errors.js';

export const timesheetRow = (ctx, id) => first(ctx, sql`select * from timesheets where id = ${id}`);

/** Maps each of these jobs to its `{timesheet, has_feedback}`. */
export async function timesheetsFor(ctx, jobIds) {
  const paperwork = new Map(jobIds.map((id) => [id, {}]));
  if (!jobIds.length) return paperwork;
  const rowsOf = (table) => all(ctx, sql`select * from ${sql.table(table)} where job_id ${ctx.anyOf(jobIds)}`);
  for (const row of await rowsOf('timesheets')) paperwork.get(row.job_id).timesheet = row;
  for (const row of await rowsOf('feedback')) paperwork.get(row.job_id).has_feedback = true;
  return paperwork;
}

/**
 * Adds the one row that `table` may hold for a job the user has worked. Sending the same values again, as a double
 * tap or a retry does, answers with the first row.
 */
const addOnce = (ctx, user, table, { values, extra, repeated }) =>
  ctx.write(async (tx) => {
    await tx.lockRow('jobs', values.job_id);
    const job = await first(
      tx,
      sql`select status, ends_at from jobs where id = ${values.job_id} and assigned_to = ${user.id}`,
    );
    if (found(job, 'job').status !== 'assigned') throw conflict('cancelled', 'This job was cancelled');
    if (job.ends_at > tx.now()) throw conflict('not_completed', 'This job has not finished yet');

    const stored = () => first(tx, sql`select * from ${sql.table(table)} where job_id = ${values.job_id}`);
    const earlier = await stored();
    if (earlier && Object.keys(values).some((name) => earlier[name] !== values[name]))
      throw conflict('exists', repeated);
    if (!earlier) await tx.insertMany(table, [{ id: newId(), user_id: user.id, ...values, ...extra }]);
    tx.publish({ type: 'desk' });
    return stored();
  });

const submitted = (ctx, form) => ({ hours: workedHours(form), status: 'submitted', submitted_at: ctx.now() });

export const submitTimesheet = (ctx, user, values) =>
  addOnce(ctx, user, 'timesheets', {
    values,
    extra: { ...submitted(ctx, values), version: 1 },
    repeated: 'You have already sent a timesheet for this job',
  });

export const leaveFeedback = (ctx, user, values) =>
  addOnce(ctx, user, 'feedback', { values, repeated: 'You have already left feedback for this job' });

export const editTimesheet = (ctx, user, id, form) =>
  ctx.write(async (tx) => {
    await tx.lockRow('timesheets', id);
    const timesheet = await timesheetRow(tx, id);
    found(timesheet?.user_id === user.id, 'timesheet');
    if (timesheet.status === 'approved')
      throw conflict('approved', 'This timesheet is approved, so it cannot be changed');
    const columns = { ...form, ...submitted(tx, form), version: timesheet.version + 1 };
    tx.publish({ type: 'desk' });
    return tx.db.updateTable('timesheets').set(columns).where('id', '=', id).returningAll().executeTakeFirst();
  });
