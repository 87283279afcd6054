import { sql } from 'kysely';
import { all, first, page } from '../db/queries.js';
import { found } from '../errors.js';
import { presentForTeacher } from '../matching/present.js';
import { matches } from '../matching/rule.js';
import { rowsFor } from '../matching/views.js';
import { ALERTS } from '../push/alerts.js';
import { markAlertOpened, markOpened, noticeAbout } from '../push/inbox.js';
import { idsOf, jobRow } from './rows.js';

/** A job as it lies for a teacher. One that is held for others does not exist, unless they have been booked for it. */
async function existingJob(ctx, user, jobId) {
  const [row] = await rowsFor(ctx, user.id, [jobId]);
  return found(row && (!row.hidden || ['accepted', 'released'].includes(row.response)) && row, 'job');
}

/** A teacher may see a job that suits them, or that they were alerted to or answered. A former one, only their bookings. */
export async function visibleJob(ctx, user, jobId) {
  const row = await existingJob(ctx, user, jobId);
  if (row.role === 'teacher' && (row.suited || row.response)) return row;
  const grounds =
    row.role === 'teacher'
      ? sql`select 1 from ${sql.raw(ALERTS)} as a where offer_id = ${row.offer_id} and user_id = ${user.id}`
      : sql`select 1 from bookings where job_id = ${jobId} and user_id = ${user.id}`;
  return found((await first(ctx, grounds)) && row, 'job');
}

/** Adds to each job that the teacher worked their timesheet, and whether they have left feedback. */
async function withTimesheets(ctx, jobs) {
  const worked = idsOf(jobs.filter((job) => job.state === 'yours' && job.status === 'completed'));
  const rowsOf = (table) =>
    worked.length ? all(ctx, sql`select * from ${sql.table(table)} where job_id ${ctx.anyOf(worked)}`) : [];
  const [timesheets, feedback] = [await rowsOf('timesheets'), await rowsOf('feedback')];
  return jobs.map((job) => ({
    ...job,
    timesheet: timesheets.find((row) => row.job_id === job.id) ?? null,
    has_feedback: feedback.some((row) => row.job_id === job.id && row.user_id === job.assigned_to),
  }));
}

export async function readJob(ctx, user, jobId) {
  // The notice is read first, so that the job is never older than what the notice says of it.
  const notice = await noticeAbout(ctx, user, await jobRow(ctx, jobId));
  const [job] = await withTimesheets(ctx, [presentForTeacher(await visibleJob(ctx, user, jobId), ctx.now())]);
  return { ...job, notice };
}

/** Marks the job's alert as opened, and its notice if that is the one on the screen. With no `notice_id`, any is. */
export async function openJob(tx, user, jobId, notice_id) {
  const job = await existingJob(tx, user, jobId);
  await markAlertOpened(tx, user, job);
  const id = notice_id === undefined ? (await noticeAbout(tx, user, job))?.id : notice_id;
  if (id) await markOpened(tx, user, { id });
}

export function matchedJobs(ctx, user, query) {
  const now = ctx.now();
  return page(ctx, sql`select m.*, 1 - m.favourite as rank from ${matches(ctx)} as m where m.user_id = ${user.id}`, {
    ...query,
    order: { rank: 'integer', date: 'text', travel_min: 'integer', start_time: 'text', id: 'text' },
    present: (row) => presentForTeacher(row, now),
  });
}

export const SEGMENTS = ['upcoming', 'completed', 'history'];

/** A booking that has ended is listed as what became of it, even if the job is on offer again. */
const stateOfBooking = (row) => {
  if (row.assigned_to === row.user_id) return 'yours';
  return row.status === 'cancelled' && row.response !== 'released' ? 'cancelled' : 'released';
};

export async function myJobs(ctx, user, { segment, ...query }) {
  const now = ctx.now();
  const booked = sql`
    select j.id, j.starts_at, case
        when j.assigned_to is null or j.assigned_to <> ${user.id} then 'history'
        when j.ends_at > ${now} then 'upcoming'
        when t.status is null or t.status = 'queried' then 'completed'
        else 'history' end as segment
    from jobs j left join timesheets t on t.job_id = j.id
    where j.id in (select job_id from bookings where user_id = ${user.id})`;
  const listed = await page(
    ctx,
    segment ? sql`select * from (${booked}) as booked where segment = ${segment}` : booked,
    {
      ...query,
      order: { starts_at: 'text', id: 'text' },
      newestFirst: !segment || segment === 'history',
    },
  );
  const rows = await rowsFor(ctx, user.id, idsOf(listed.items));
  const jobs = await withTimesheets(
    ctx,
    rows.map((row) => presentForTeacher(row, now, stateOfBooking(row))),
  );
  return {
    ...listed,
    items: listed.items.map(({ id, segment }) => ({ ...jobs.find((job) => job.id === id), segment })),
  };
}
