import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { all, first } from '../db/queries.js';
import { found } from '../errors.js';
import { JOB_COLUMNS } from '../matching/columns.js';
import { presentJob, statusOf } from '../matching/present.js';
import { suited, suitedOrRejected } from '../matching/rule.js';
import { alertedTo } from '../push/alerts.js';
import { unseenJobs } from '../push/chasing.js';
import { SOON_MINUTES } from './follow-ups.js';

// Jobs as coordinators see them.

const anyone = (relation, condition = sql``) =>
  sql`(select 1 from ${relation} as m where m.id = j.id ${condition} limit 1) is not null`;

const FREE = sql`and m.clash_date is null`;
const FIRST_ALERTED = sql.raw(`and m.user_id = (select min(user_id) from ${alertedTo('j.offer_id')} as alerted)`);

/** One who was alerted is usually still free, which saves looking through all who teach the subject. */
export const someoneIsFree = (ctx) =>
  sql`(${anyone(suited(ctx), sql`${FREE} ${FIRST_ALERTED}`)} or ${anyone(suited(ctx), FREE)})`;
export const startsSoon = (ctx) => sql`j.starts_at <= ${minutesAfter(ctx.now(), SOON_MINUTES)}`;

/** Why j needs a coordinator, or null. */
const needs = (ctx) => sql`case
  when j.status <> 'open' or j.ends_at <= ${ctx.now()} then case when j.id in ${unseenJobs(ctx)} then 'unseen' end
  when j.starts_at <= ${ctx.now()} then 'started'
  when ${someoneIsFree(ctx)} then case when ${startsSoon(ctx)} then 'starts_soon' when j.id in ${unseenJobs(ctx)} then 'unseen' end
  when ${anyone(suited(ctx))} then 'nobody_free'
  when ${anyone(
    suitedOrRejected(ctx),
    sql`and exists (select 1 from job_responses r
    where r.job_id = m.id and r.user_id = m.user_id and r.response = 'rejected')`,
  )} then 'all_said_no'
  else 'matches_nobody' end`;

const daysInRun = (condition) => sql.raw(`(select count(*) from jobs d where d.run_id = j.run_id ${condition})`);

/** These jobs, in the order given. */
export async function deskJobs(ctx, ids) {
  const rows = await all(
    ctx,
    sql`select ${sql.raw(JOB_COLUMNS)}, u.name as teacher_name, u.phone as teacher_phone, ${needs(ctx)} as needs,
        (select 1 from ${sql.raw(alertedTo('j.offer_id'))} as alerted limit 1) as alerted_anyone,
        ${daysInRun('')} as run_count, ${daysInRun('and d.starts_at <= j.starts_at')} as run_position
      from jobs j join schools s on s.id = j.school_id
      left join users u on u.id = j.assigned_to
      where j.id ${ctx.anyOf(ids)}`,
  );
  const now = ctx.now();
  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((row) => ({
      ...presentJob(row, now),
      created_by: row.created_by,
      teacher: row.assigned_to && { user_id: row.assigned_to, name: row.teacher_name, phone: row.teacher_phone },
      unfilled: row.status === 'open' && row.ends_at <= now,
      alerted_anyone: Boolean(row.alerted_anyone),
      needs: row.needs,
      replaced_by: row.replaced_by,
      run: row.run_id && { position: row.run_position, count: row.run_count },
    }));
}

const bookingsOf = (ctx, id) =>
  all(
    ctx,
    sql`select b.*, holder.name, u.email as booked_by_email from bookings b
      left join users holder on holder.id = b.user_id left join users u on u.id = b.booked_by
      where b.job_id = ${id} order by b.booked_at, b.id`,
  );

async function daysOfRun(ctx, run_id) {
  const days = await all(
    ctx,
    sql`select j.id, j.date, j.status, j.ends_at, u.name as teacher_name from jobs j
      left join users u on u.id = j.assigned_to where j.run_id = ${run_id} order by j.starts_at`,
  );
  return days.map((day) => ({ ...day, status: statusOf(day, ctx.now()) }));
}

/** One job, with who has held it, the days of its run and its timesheet. */
export async function deskJob(ctx, id) {
  const job = found((await deskJobs(ctx, [id]))[0], 'job');
  return {
    ...job,
    bookings: await bookingsOf(ctx, id),
    run_days: job.run_id ? await daysOfRun(ctx, job.run_id) : [],
    timesheet: (await first(ctx, sql`select id, status, hours from timesheets where job_id = ${id}`)) ?? null,
  };
}
