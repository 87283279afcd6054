import { claimOf, hoursOf } from '../../rules/claims.js';
import { conflict, found } from '../errors.js';
import { jobRow } from '../jobs/rows.js';
import { dayOfJob, dayOfTimesheet, describeDay } from './days.js';
import { tell } from './news.js';
import { editTimesheet, submitTimesheet } from './timesheets.js';

// A coordinator enters or corrects the timesheet of a teacher who has rung it in.

/** Runs `write(userId)` for the job's holder, and tells them unless it was a repeat that changed nothing. */
async function forHolder(tx, jobId, title, write) {
  await tx.lockRow('jobs', jobId);
  await jobRow(tx, jobId);
  const day = await dayOfJob(tx, jobId);
  if (!day?.user_id) throw conflict('not_booked', 'Nobody holds this job, so it cannot take a timesheet');
  const timesheet = await write(day.user_id);
  if (timesheet.version !== day.version) {
    await tell(tx, [[day, `${title}: ${hoursOf(timesheet.hours)}`, `${describeDay(day)}\n${claimOf(timesheet)}`]]);
  }
  return timesheet;
}

export const enterTimesheet = (tx, coordinatorId, form) =>
  forHolder(tx, form.job_id, 'Timesheet entered for you', (userId) => submitTimesheet(tx, userId, form, coordinatorId));

export async function correctTimesheet(tx, coordinatorId, id, form) {
  const { job_id } = found(await dayOfTimesheet(tx, id), 'timesheet');
  return forHolder(tx, job_id, 'Timesheet changed for you', (userId) =>
    editTimesheet(tx, userId, id, form, coordinatorId),
  );
}
