import { sql } from 'kysely';
import { all, bit, first, page } from '../db/queries.js';
import { containsWords } from '../db/search.js';
import { found } from '../errors.js';
import { fitsFor, OTHER_SUBJECT } from '../jobs/fits.js';
import { misfitsOf, reasonsOf } from '../matching/conditions.js';
import { groupNamed, summarise, SUMMARY } from './summary.js';

// The coordinator's list of teachers. Throughout, u is a teacher's account.

const BY_NAME = { search_name: 'text', user_id: 'text' };
const BEST_FIRST = { misfit_rank: 'integer', unfavoured: 'integer', minutes: 'integer', ...BY_NAME };

/** Someone who has not set up a profile has no journey time, and comes after those who have. */
const NO_JOURNEY = sql.lit(1e9);

const idsOf = (teachers) => teachers.map((teacher) => teacher.user_id);

const NO_DAY = { columns: sql``, join: sql``, present: () => ({}) };

/** How each teacher marked `date`, and which part of that no booking has taken. */
function dayOf(date) {
  const booked = (...slots) => sql`exists (
    select 1 from jobs held where held.assigned_to = u.id and held.status = 'assigned'
      and held.date = ${date} and held.slot in (${sql.join(slots)}))`;
  const freeIn = (half) => sql`marked.slot in ('full', ${half}) and not ${booked('full', half)}`;
  return {
    columns: sql`, marked.slot, ${bit(booked('full', 'am', 'pm'))} as booked,
      case when ${freeIn('am')} and ${freeIn('pm')} then 'full'
        when ${freeIn('am')} then 'am' when ${freeIn('pm')} then 'pm' end as free`,
    join: sql`left join availability marked on marked.user_id = u.id and marked.date = ${date}`,
    present: (row) => ({ booked: Boolean(row.booked) }),
    isFree: sql`and (${freeIn('am')} or ${freeIn('pm')})`,
  };
}

const signedOut = (ctx) => sql`and not exists (
  select 1 from devices d join sessions s on s.id = d.session_id
  where d.user_id = u.id and s.in_doubt = 0 and s.expires_at > ${ctx.now()})`;

/** A profile with no year groups yet has no lessons. */
const teaches = (subject) => sql`and (
  exists (select 1 from teacher_lessons l where l.user_id = u.id and l.subject = ${subject})
  or exists (select 1 from partial_profiles p where p.user_id = u.id and p.subjects like ${`%"${subject}"%`}))`;

/** A page of `teachers`, the best fit for `job` first, each with their misfits. */
async function byFit(ctx, teachers, job, paging) {
  if (!job.job_id) found(await first(ctx, sql`select 1 from schools where id = ${job.school_id}`), 'school');
  const { subject } = job.job_id
    ? found(await first(ctx, sql`select subject from jobs where id = ${job.job_id}`), 'job')
    : job;
  const { relation } = fitsFor(ctx, job);
  // A list of ids is the one filter that PostgreSQL applies before it works out how a draft fits.
  const fitsOf = (some) => sql`select * from ${relation} as fit where user_id ${ctx.anyOf(idsOf(some))}`;
  async function ranked(only) {
    const some = await all(ctx, sql`select user_id from (${teachers}) as t ${only}`);
    return page(
      ctx,
      sql`select t.*, fit.misfit_rank, 1 - fit.favourite as unfavoured,
          coalesce(fit.travel_min, ${NO_JOURNEY}) as minutes
        from (${teachers}) as t join (${fitsOf(some)}) as fit on fit.user_id = t.user_id`,
      { ...paging, order: BEST_FIRST },
    );
  }

  // In a large agency, likely teachers of the subject fill the page, which saves ranking everyone else.
  const top = await ranked(sql`where t.user_id in (select user_id from teacher_lessons where subject = ${subject})`);
  const { items, next } = top.next && top.items.at(-1).misfit_rank < OTHER_SUBJECT ? top : await ranked(sql``);

  const fits = await all(ctx, fitsOf(items));
  const withFit = (teacher) => {
    const fit = fits.find((row) => row.user_id === teacher.user_id);
    if (!fit) return [];
    const misfits = misfitsOf(fit);
    return { ...teacher, travel_min: fit.travel_min, misfits, reasons: reasonsOf(misfits) };
  };
  return { items: items.flatMap(withFit), next };
}

/** `job` is `{job_id}` or a draft of one. `free` keeps those with some of `date` free, and `show` names a group. */
export async function listTeachers(ctx, { job, cursor, limit, ...filters }) {
  const { user_id, search, date, free, subject, show, signed_out } = filters;
  const day = date ? dayOf(date) : NO_DAY;
  const teachers = sql`
    select ${SUMMARY}, u.search_name ${day.columns} from users u ${day.join}
    where ${groupNamed(ctx, show)} and ${containsWords('u.search_name', search)} ${free ? day.isFree : sql``}
      ${user_id ? sql`and u.id = ${user_id}` : sql``} ${signed_out ? signedOut(ctx) : sql``}
      ${subject && !job ? teaches(subject) : sql``}`;
  const paging = { cursor, limit };
  const { items, next } = await (job
    ? byFit(ctx, teachers, job, paging)
    : page(ctx, teachers, { ...paging, order: BY_NAME }));
  return { items: (await summarise(ctx, items)).map((row) => ({ ...row, ...day.present(row) })), next };
}
