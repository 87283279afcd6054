import { sql } from 'kysely';
import { all, bit, first, page } from '../db/queries.js';
import { found } from '../errors.js';
import { timesheetsFor } from '../timesheets/timesheets.js';
import { JOB_COLUMNS, matches, ROAD_TIME, SUITED, TEACHER_COLUMNS } from '../matching/rule.js';
import { presentForTeacher } from '../matching/present.js';

/** Every job as it stands for one teacher, matching or not. Follow it with a where clause. */
const standing = (userId) => sql`
  select ${sql.raw(`${JOB_COLUMNS}, ${TEACHER_COLUMNS}`)}, r.response,
    ${bit(sql`exists (select 1 from ${SUITED} as m where m.id = j.id and m.user_id = p.user_id)`)} as suited
  from jobs j
  join schools s on s.id = j.school_id
  join teacher_profiles p on p.user_id = ${userId}
  left join job_responses r on r.job_id = j.id and r.user_id = p.user_id
  ${sql.raw(ROAD_TIME)}`;

export const standingWith = (ctx, userId, jobId) => first(ctx, sql`${standing(userId)} where j.id = ${jobId}`);

/** A teacher may see a job that suits them, or that they were alerted to or answered. */
export async function visibleJob(ctx, user, jobId) {
  const row = found(await standingWith(ctx, user.id, jobId), 'job');
  if (user.access === 'former_teacher') return found(row.response === 'accepted' && row, 'job');
  if (row.suited || row.response) return row;
  const alerted = sql`select 1 from notifications where kind = 'match' and job_id = ${jobId} and user_id = ${user.id}`;
  return found((await first(ctx, alerted)) && row, 'job');
}

export async function jobsByIds(ctx, userId, ids) {
  const rows = ids.length ? await all(ctx, sql`${standing(userId)} where j.id ${ctx.anyOf(ids)}`) : [];
  const now = ctx.now();
  return rows.map((row) => presentForTeacher(row, now));
}

/** Adds to each job that the teacher worked their timesheet, and whether they have left feedback. */
async function withTimesheets(ctx, jobs) {
  const worked = jobs.filter((job) => job.state === 'yours' && job.status === 'completed');
  const paperwork = await timesheetsFor(
    ctx,
    worked.map((job) => job.id),
  );
  return jobs.map((job) => ({ ...job, timesheet: null, has_feedback: false, ...paperwork.get(job.id) }));
}

export async function readJob(ctx, user, jobId) {
  const [job] = await withTimesheets(ctx, [presentForTeacher(await visibleJob(ctx, user, jobId), ctx.now())]);
  return job;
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

export async function myJobs(ctx, user, { segment, ...query }) {
  const now = ctx.now();
  const accepted = sql`
    select j.id, j.starts_at, case
        when j.status <> 'assigned' or j.assigned_to is null or j.assigned_to <> r.user_id then 'history'
        when j.ends_at > ${now} then 'upcoming'
        when t.status is null or t.status = 'queried' then 'completed'
        else 'history' end as segment
    from job_responses r join jobs j on j.id = r.job_id left join timesheets t on t.job_id = j.id
    where r.user_id = ${user.id} and r.response = 'accepted'`;
  const listed = await page(
    ctx,
    segment ? sql`select * from (${accepted}) as accepted where segment = ${segment}` : accepted,
    { ...query, order: { starts_at: 'text', id: 'text' }, newestFirst: !segment || segment === 'history' },
  );
  const ids = listed.items.map((item) => item.id);
  const jobs = new Map((await withTimesheets(ctx, await jobsByIds(ctx, user.id, ids))).map((job) => [job.id, job]));
  return { ...listed, items: listed.items.map((item) => ({ ...jobs.get(item.id), segment: item.segment })) };
}
