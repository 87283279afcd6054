import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { all, distinct, first } from '../db/queries.js';
import { JOB_COLUMNS } from '../matching/columns.js';
import { presentJob, statusOf } from '../matching/present.js';
import { suited, suitedOrRejected } from '../matching/rule.js';
import { ALERTS } from '../push/alerts.js';
import { unseenJobs } from '../push/chasing.js';
import { askedFirst } from './first-refusal.js';
import { SOON_MINUTES } from './follow-ups.js';
import { jobInCover } from './rows.js';
import { withUnsound } from './unsound.js';

// Jobs as coordinators see them.

const isIn = (relation, teacher, condition = sql``) =>
  sql`(select 1 from ${relation} as m where m.id = j.id and m.user_id = ${teacher} ${condition}) is not null`;

// Given a join, PostgreSQL goes through every teacher in the hope of an early match.
const anyone = (relation, condition) => sql`(select 1 from teacher_lessons who
  where who.subject = j.subject and who.year_group = j.year_group and ${isIn(relation, sql`who.user_id`, condition)}
  limit 1) is not null`;

const FREE = sql`and m.clash_date is null`;
const ITS_ALERTS = sql.raw(`${ALERTS} as a where a.offer_id = j.offer_id`);
const FIRST_ALERTED = sql`(select min(a.user_id) from ${ITS_ALERTS})`;

/** One who was alerted is usually still free, which saves looking through all who teach the subject. */
export const someoneIsFree = (ctx) => sql`(${isIn(suited(ctx), FIRST_ALERTED, FREE)} or ${anyone(suited(ctx), FREE)})`;
export const startsSoon = (ctx) => sql`j.starts_at <= ${minutesAfter(ctx.now(), SOON_MINUTES)}`;

/** Why j needs a coordinator, other than for being unsound, or null. */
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

const datesInCover = (condition) =>
  sql.raw(`(select count(distinct d.date) from jobs d where d.cover_id = j.cover_id
    and d.replaced_by is null ${condition})`);

const placeInCover = ({ dates_before, dates_after }) =>
  dates_before || dates_after ? { position: dates_before + 1, count: dates_before + 1 + dates_after } : null;

const isUnfilled = (row, now) => row.status === 'open' && row.ends_at <= now;

/** These jobs, in the order given. */
export async function deskJobs(ctx, ids) {
  const rows = await all(
    ctx,
    sql`select ${sql.raw(JOB_COLUMNS)}, u.name as teacher_name, u.phone as teacher_phone, ${needs(ctx)} as needs,
        (select 1 from ${ITS_ALERTS} limit 1) as alerted_anyone,
        ${datesInCover('and d.date < j.date')} as dates_before, ${datesInCover('and d.date > j.date')} as dates_after
      from jobs j join schools s on s.id = j.school_id
      left join users u on u.id = j.assigned_to
      where j.id ${ctx.anyOf(ids)}`,
  );
  const now = ctx.now();
  return (await withUnsound(ctx, rows))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((row) => ({
      ...presentJob(row, now),
      created_by: row.created_by,
      teacher: row.assigned_to && { user_id: row.assigned_to, name: row.teacher_name, phone: row.teacher_phone },
      unfilled: isUnfilled(row, now),
      alerted_anyone: Boolean(row.alerted_anyone),
      needs: row.unsound ? 'unsound' : row.needs,
      unsound: row.unsound,
      replaced_by: row.replaced_by,
      run: placeInCover(row),
    }));
}

const bookingsOf = (ctx, id) =>
  all(
    ctx,
    sql`select b.*, holder.name, u.name as booked_by_name, u.email as booked_by_email from bookings b
      left join users holder on holder.id = b.user_id left join users u on u.id = b.booked_by
      where b.job_id = ${id} order by b.booked_at, b.id`,
  );

async function presentDays(ctx, days) {
  const holders = await all(ctx, sql`select id, name from users where id ${ctx.anyOf(distinct(days, 'assigned_to'))}`);
  const now = ctx.now();
  return (await withUnsound(ctx, days)).map((day) => ({
    ...day,
    status: statusOf(day, now),
    unfilled: isUnfilled(day, now),
    teacher_name: holders.find((holder) => holder.id === day.assigned_to)?.name ?? null,
  }));
}

/** One job, with who has held it, the days of its cover and its timesheet. */
export async function deskJob(ctx, id) {
  const { cover, history, cover_revision } = await jobInCover(ctx, id);
  const [job] = await deskJobs(ctx, [id]);
  return {
    ...job,
    bookings: await bookingsOf(ctx, id),
    run_days: history.length > 1 ? await presentDays(ctx, cover) : [],
    cover_revision,
    asked_first: job.first_until ? await askedFirst(ctx, id) : [],
    timesheet: (await first(ctx, sql`select id, status, hours from timesheets where job_id = ${id}`)) ?? null,
  };
}
