import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { differencesOf } from '../../rules/claims.js';
import { instantOf } from '../../rules/time.js';
import { headlineOf } from '../../rules/wording.js';
import { all, first, page } from '../db/queries.js';
import { found } from '../errors.js';

// A day is a booked job, with its timesheet if it has one. Every list, total and download reads these.

const BATCH = 50;

export const BOOKED = sql`jobs j left join timesheets t on t.job_id = j.id`;

export const NAMED = sql`join schools s on s.id = j.school_id
  left join users u on u.id = j.assigned_to`;

export const statusAt = (now) =>
  sql`coalesce(t.status, case when j.ends_at <= ${now} then 'missing' else 'upcoming' end)`;

const daysWhere = (ctx, condition) => sql`
  select t.id, j.id as job_id, j.assigned_to as user_id, ${statusAt(ctx.now())} as status,
    t.actual_start, t.actual_end, t.break_min, t.hours, t.note, t.coordinator_note, t.version, t.submitted_at,
    u.name as teacher_name, u.email as teacher_email, u.phone as teacher_phone,
    j.subject, j.year_group, j.last_year_group, j.date, j.start_time, j.end_time, j.ends_at,
    s.name as school_name, f.rating, f.comment, b.booked_at as accepted_at
  from ${BOOKED} ${NAMED}
  left join feedback f on f.job_id = j.id
  left join bookings b on b.job_id = j.id and b.ended_at is null and b.accepted = 1
  where j.status = 'assigned' and ${condition}`;

export const dayOfJob = (ctx, jobId) => first(ctx, daysWhere(ctx, sql`j.id = ${jobId}`));
export const dayOfTimesheet = (ctx, id) => first(ctx, daysWhere(ctx, sql`t.id = ${id}`));

export const describeDay = (day) => `${headlineOf(day)} at ${day.school_name}`;

async function present(ctx, days) {
  const decisions = await all(
    ctx,
    sql`select d.*, u.email as decided_by_email from timesheet_decisions d left join users u on u.id = d.decided_by
      where d.timesheet_id ${ctx.anyOf(days.flatMap((day) => day.id ?? []))} order by d.version`,
  );
  return days.map((day) => ({
    ...day,
    job: { ...day, id: day.job_id, school: { name: day.school_name } },
    feedback: day.rating && { rating: day.rating, comment: day.comment },
    differences: day.id ? differencesOf(day) : [],
    decisions: decisions.filter((decision) => decision.timesheet_id === day.id),
  }));
}

async function pageOfDays(ctx, condition, options) {
  const { items, next } = await page(ctx, daysWhere(ctx, condition), options);
  return { items: await present(ctx, items), next };
}

export const readDay = async (ctx, jobId) => (await present(ctx, [found(await dayOfJob(ctx, jobId), 'booking')]))[0];

const BY_END = { ends_at: 'text', job_id: 'text' };

/** Those that wait come oldest first; the approved and the missing, newest first. A deleted account cannot be chased. */
export function listTimesheets(ctx, { status, ...query }) {
  if (status === 'missing') {
    const owed = sql`j.ends_at <= ${ctx.now()} and t.job_id is null and u.id is not null`;
    return pageOfDays(ctx, owed, { ...query, order: BY_END, newestFirst: true });
  }
  return pageOfDays(ctx, status ? sql`t.status = ${status}` : sql`t.submitted_at > ''`, {
    ...query,
    order: { submitted_at: 'text', id: 'text' },
    newestFirst: !status || status === 'approved',
  });
}

// A job ends on its own date, so the indexes of ends serve a range of dates.
const edgesOf = ({ from, to }) => [instantOf(from, '00:00'), instantOf(to, '23:59')];

/** One teacher's days in a range. With a null `userId`, those of deleted accounts. */
export function listDaysOf(ctx, userId, { from, to, ...query }) {
  const [start, end] = edgesOf({ from, to });
  const whose = userId ? sql`j.assigned_to = ${userId}` : sql`j.assigned_to is null`;
  return pageOfDays(ctx, sql`${whose} and j.ends_at between ${start} and ${end}`, { ...query, order: BY_END });
}

/**
 * Every day in a range, earliest first, as `select` reads it. Other requests are answered between batches, which
 * SQLite's queries would not allow by themselves.
 */
export async function* batchesOf(ctx, range, select) {
  const [start, end] = edgesOf(range);
  for (let last = { ends_at: start, job_id: '' }; last;) {
    const days = await all(
      ctx,
      sql`${select} where j.status = 'assigned' and (j.ends_at, j.id) > (${last.ends_at}, ${last.job_id})
        and j.ends_at <= ${end} order by j.ends_at, j.id limit ${sql.lit(BATCH)}`,
    );
    last = days[BATCH - 1];
    yield days;
    await setImmediate();
  }
}
