import { sql } from 'kysely';
import { addDays, instantOf, londonDate } from '../../rules/time.js';
import { all, first, page } from '../db/queries.js';
import { forEveryWord } from '../db/search.js';
import { atNow, LEADS } from '../matching/columns.js';
import { unseenJobs } from '../push/chasing.js';
import { deskJobs, someoneIsFree, startsSoon } from './desk.js';
import { unsoundBookings } from './unsound.js';

// The coordinators' lists of jobs.

const ATTENTION_DAYS = 7;
const MOST_COUNTED = 100;

const leads = atNow(LEADS);
const dayStart = (date) => instantOf(date, '00:00');
const dayEnd = (date) => instantOf(date, '23:59');
const today = (ctx) => londonDate(ctx.now());

const needingAttention = (ctx) => sql`(
  select j.id from jobs j where j.status = 'open' and j.ends_at > ${ctx.now()}
    and j.ends_at <= ${dayEnd(addDays(today(ctx), ATTENTION_DAYS))} and ${leads(ctx)}
    and (${startsSoon(ctx)} or not (${someoneIsFree(ctx)}))
  union all select job_id from ${unseenJobs(ctx)} as unseen
  union all select job_id from ${unsoundBookings(ctx)} as unsound)`;

/** Each segment's condition, and the column and direction that it is listed by. */
export const DESK_SEGMENTS = {
  open: { by: 'ends_at', where: (ctx) => sql`j.ends_at > ${ctx.now()} and j.status = 'open'` },
  booked: { by: 'ends_at', where: (ctx) => sql`j.ends_at > ${ctx.now()} and j.status = 'assigned'` },
  past: {
    by: 'ends_at',
    newestFirst: true,
    where: (ctx) => sql`(j.ends_at <= ${ctx.now()} or j.status = 'cancelled')`,
  },
  coming: {
    by: 'starts_at',
    where: (ctx, from) =>
      sql`j.status <> 'cancelled' ${from ? sql`` : sql`and j.starts_at >= ${dayStart(today(ctx))} and j.ends_at > ${ctx.now()}`}`,
  },
  attention: { by: 'starts_at', where: (ctx) => sql`j.id in ${needingAttention(ctx)}` },
};
const EVERY_JOB = { by: 'ends_at', newestFirst: true, where: () => sql`1 = 1` };

const namedInJob = (isIn) => sql`(${isIn(sql`lower(j.subject)`)}
  or j.school_id in (select id from schools where ${isIn('search_name')})
  or j.assigned_to in (select id from users where ${isIn('search_name')}))`;

const matching = (search) => (search ? sql`and ${forEveryWord(search, namedInJob)}` : sql``);

/** How many jobs are open and booked on each of the days that these jobs are on. */
async function dayCounts(ctx, jobs, search) {
  const dates = [...new Set(jobs.map((job) => job.date))].sort();
  if (!dates.length) return [];
  const onThoseDays = dates.map((date) => sql`(j.starts_at >= ${dayStart(date)} and j.starts_at <= ${dayEnd(date)})`);
  return all(
    ctx,
    sql`select j.date, count(*) filter (where j.status = 'open') as open, count(*) filter (where j.status = 'assigned') as booked
      from jobs j where (${sql.join(onThoseDays, sql` or `)}) ${matching(search)} group by j.date order by j.date`,
  );
}

export async function listDeskJobs(ctx, { segment, search, from, to, ...query }) {
  const { by, newestFirst, where } = DESK_SEGMENTS[segment] ?? EVERY_JOB;
  const column = sql.ref(`j.${by}`);
  const { items, next } = await page(
    ctx,
    sql`select j.id, ${column} from jobs j where ${where(ctx, from)} ${matching(search)}
      ${from ? sql`and ${column} >= ${dayStart(from)}` : sql``} ${to ? sql`and ${column} <= ${dayEnd(to)}` : sql``}`,
    { ...query, order: { [by]: 'text', id: 'text' }, newestFirst, present: (row) => row.id },
  );
  const jobs = await deskJobs(ctx, items);
  return { items: jobs, next, days: await dayCounts(ctx, jobs, search) };
}

/** How many things wait in each tab, up to 100. */
export function countWaiting(ctx) {
  const count = (rows) => sql`(select count(*) from (${rows} limit ${sql.lit(MOST_COUNTED)}) as waiting)`;
  return first(
    ctx,
    sql`select (select count(distinct id) from (select id from ${needingAttention(ctx)} as needy limit ${sql.lit(MOST_COUNTED)}) as waiting) as jobs,
      ${count(sql`select 1 from applications where status in ('submitted', 'in_review')`)} as applications,
      ${count(sql`select 1 from timesheets where status = 'submitted'`)} as timesheets`,
  );
}
