import { sql } from 'kysely';
import { first } from '../db/queries.js';
import { dayOfJob, describeDay } from './days.js';
import { tell } from './news.js';

async function remind(tx, job_id) {
  await tx.lockRow('jobs', job_id);
  const day = await dayOfJob(tx, job_id);
  if (day?.status !== 'missing' || !day.user_id) return;
  tx.publish({ type: 'desk' });

  // Editing a finished job makes this due again.
  const { user_id } = day;
  const earlier = sql`select 1 from notifications where user_id = ${user_id} and job_id = ${job_id} and kind = 'timesheet'`;
  if (await first(tx, earlier)) return;
  await tell(tx, [[day, 'Send your timesheet', describeDay(day)]]);
}

export const timesheetTasks = { 'timesheet-reminder': remind };
