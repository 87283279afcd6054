import { sql } from 'kysely';
import { differencesOf, isSettled } from '../../rules/claims.js';
import { instantOf } from '../../rules/time.js';
import { headlineOf } from '../../rules/wording.js';
import { all, first, page } from '../db/queries.js';
import { found } from '../errors.js';
import { batchesOf } from './batches.js';
import { paymentsFor, readLedger } from './ledger.js';

// A day is a booked job, with its timesheet if it has one. Every list, total and download reads these.

export const BOOKED = sql`jobs j left join timesheets t on t.job_id = j.id`;

export const NAMED = sql`join schools s on s.id = j.school_id
  left join users u on u.id = j.assigned_to`;

export const statusAt = (now) =>
  sql`coalesce(t.status, case when j.ends_at <= ${now} then 'missing' else 'upcoming' end)`;

/** A deleted account cannot be chased. */
export const missingAt = (now) =>
  sql`j.claimed = 0 and j.ends_at <= ${now} and t.job_id is null and j.assigned_to is not null`;

const daysWhere = (ctx, condition) => sql`
  select t.id, j.id as job_id, j.assigned_to as user_id, ${statusAt(ctx.now())} as status,
    t.actual_start, t.actual_end, t.break_min, t.hours, t.note, t.coordinator_note, t.version, t.submitted_at,
    t.by_coordinator, coalesce(c.name, c.email) as entered_by_name,
    u.name as teacher_name, u.email as teacher_email, u.phone as teacher_phone,
    j.subject, j.year_group, j.last_year_group, j.date, j.slot, j.start_time, j.end_time, j.ends_at,
    s.name as school_name, b.booked_at as accepted_at
  from ${BOOKED} ${NAMED}
  left join users c on c.id = t.entered_by
  left join bookings b on b.job_id = j.id and b.ended_at is null and b.accepted = 1
  where j.status = 'assigned' and ${condition}`;

export const dayOfJob = (ctx, jobId) => first(ctx, daysWhere(ctx, sql`j.id = ${jobId}`));
export const dayOfTimesheet = (ctx, id) => first(ctx, daysWhere(ctx, sql`t.id = ${id}`));

export const describeDay = (day) => `${headlineOf(day)} at ${day.school_name}`;

async function present(ctx, days) {
  const decisions = await all(
    ctx,
    sql`select d.*, u.email as decided_by_email, coalesce(u.name, u.email) as decided_by_name
      from timesheet_decisions d left join users u on u.id = d.decided_by
      where d.timesheet_id ${ctx.anyOf(days.flatMap((day) => day.id ?? []))} order by d.version`,
  );
  const jobIds = days.map((day) => day.job_id);
  const feedback = await all(
    ctx,
    sql`select f.*, u.name as teacher_name from feedback f join users u on u.id = f.user_id
      where f.job_id ${ctx.anyOf(jobIds)} order by f.id`,
  );
  const payments = await paymentsFor(ctx, jobIds);
  return days.map((day) => {
    const ofDay = (rows) => rows.filter((row) => row.job_id === day.job_id);
    return {
      ...day,
      job: { ...day, id: day.job_id, school: { name: day.school_name } },
      feedback: ofDay(feedback).find((left) => left.user_id === day.user_id) ?? null,
      earlier_feedback: ofDay(feedback).filter((left) => left.user_id !== day.user_id),
      differences: day.hours ? differencesOf(day) : [],
      decisions: decisions.filter((decision) => decision.timesheet_id === day.id),
      payments: ofDay(payments),
    };
  });
}

async function pageOfDays(ctx, condition, options) {
  const { items, next } = await page(ctx, daysWhere(ctx, condition), options);
  return { items: await present(ctx, items), next };
}

export const readDay = async (ctx, jobId) => (await present(ctx, [found(await dayOfJob(ctx, jobId), 'booking')]))[0];

const BY_END = { ends_at: 'text', job_id: 'text' };

/** Those that wait come oldest first; the settled and the missing, newest first. */
export function listTimesheets(ctx, { status, ...query }) {
  if (status === 'missing')
    return pageOfDays(ctx, missingAt(ctx.now()), { ...query, order: BY_END, newestFirst: true });
  return pageOfDays(ctx, status ? sql`t.status = ${status}` : sql`t.submitted_at > ''`, {
    ...query,
    order: { submitted_at: 'text', id: 'text' },
    newestFirst: !status || isSettled(status),
  });
}

// A job ends on its own date, so the indexes of ends serve a range of dates.
const edgesOf = ({ from, to }) => [instantOf(from, '00:00'), instantOf(to, '23:59')];

/** With no `userId`, the days of deleted accounts. */
const heldBy = (userId) => (userId ? sql`j.assigned_to = ${userId}` : sql`j.assigned_to is null`);

export function listDaysOf(ctx, userId, { from, to, ...query }) {
  const [start, end] = edgesOf({ from, to });
  const within = sql`${heldBy(userId)} and j.ends_at between ${start} and ${end}`;
  return pageOfDays(ctx, within, { ...query, order: BY_END });
}

/** A finished day is unpaid while it is not settled, or the open pay run has something to pay for it. */
async function unpaidBy(ctx, userId) {
  const { open_run } = await readLedger(ctx);
  return sql`${heldBy(userId)} and j.ends_at <= ${ctx.now()} and (t.id is null or t.status in ('submitted', 'queried')
    or exists (select 1 from pay_lines l
      where l.job_id = j.id and l.pay_run = ${open_run} and l.settled_hours <> l.paid_before))`;
}

export const listUnpaidDays = async (ctx, userId, query) =>
  pageOfDays(ctx, await unpaidBy(ctx, userId), { ...query, order: BY_END });

export const unpaidDays = async (ctx, userId) =>
  present(ctx, await all(ctx, sql`${daysWhere(ctx, await unpaidBy(ctx, userId))} order by j.ends_at`));

/** Every day in a range, earliest first and in batches, as `select` reads it. */
export function daysBetween(ctx, range, select) {
  const [start, end] = edgesOf(range);
  return batchesOf(ctx, sql`${select} where j.status = 'assigned' and j.ends_at <= ${end}`, start);
}
