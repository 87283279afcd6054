import { sql } from 'kysely';
import { addDays, instantOf } from '../../rules/time.js';
import { bit, first, page } from '../db/queries.js';
import { containsWords } from '../db/search.js';
import { found } from '../errors.js';
import { fitsFor } from '../jobs/fits.js';
import { channelsOf } from '../push/channels.js';

// The coordinator's list of approved teachers. Throughout, a is a teacher's application and u their account.

const BY_NAME = { search_name: 'text', teacher_id: 'text' };
const BEST_FIRST = { misfit_rank: 'integer', unfavoured: 'integer', minutes: 'integer', ...BY_NAME };

/** Someone who has not set up a profile has no journey time, and comes after those who have. */
const UNKNOWN_MINUTES = sql.lit(1e9);

const NOTHING = { columns: sql``, join: sql``, present: () => ({}) };

/** How each teacher marked `date`, and which part of that no booking has taken. */
function dayOf(date) {
  const booked = (...slots) => sql`exists (
    select 1 from jobs held where held.assigned_to = a.user_id and held.status = 'assigned'
      and held.ends_at > ${instantOf(date, '00:00')} and held.ends_at < ${instantOf(addDays(date, 1), '00:00')}
      and held.slot in (${sql.join(slots)}))`;
  const freeIn = (half) => sql`marked.slot in ('full', ${half}) and not ${booked('full', half)}`;
  return {
    columns: sql`, marked.slot, ${bit(booked('full', 'am', 'pm'))} as booked,
      case when ${freeIn('am')} and ${freeIn('pm')} then 'full'
        when ${freeIn('am')} then 'am' when ${freeIn('pm')} then 'pm' end as free`,
    join: sql`left join availability marked on marked.user_id = a.user_id and marked.date = ${date}`,
    present: (row) => ({ booked: Boolean(row.booked) }),
    isFree: sql`and (${freeIn('am')} or ${freeIn('pm')})`,
  };
}

const signedOut = (ctx) => sql`and not exists (
  select 1 from devices d join sessions s on s.id = d.session_id
  where d.user_id = a.user_id and s.in_doubt = 0 and s.expires_at > ${ctx.now()})`;

async function fitOf(ctx, job) {
  if (job.job_id) found(await first(ctx, sql`select 1 from jobs where id = ${job.job_id}`), 'job');
  else found(await first(ctx, sql`select 1 from schools where id = ${job.school_id}`), 'school');
  const { relation, misfitsOf } = fitsFor(ctx, job);
  return {
    columns: sql`, fit.*, 1 - fit.favourite as unfavoured, coalesce(fit.travel_min, ${UNKNOWN_MINUTES}) as minutes`,
    join: sql`join ${relation} as fit on fit.user_id = a.user_id`,
    present: (row) => ({ misfits: misfitsOf(row) }),
  };
}

/** `job` is `{job_id}` or a draft of one. `free` keeps those with some of `date` free. */
export async function listTeachers(ctx, { user_id, search, date, free, signed_out, job, cursor, limit }) {
  const day = date ? dayOf(date) : NOTHING;
  const fit = job ? await fitOf(ctx, job) : NOTHING;
  const { items, next } = await page(
    ctx,
    sql`select a.user_id as teacher_id, a.legal_name as name, a.search_name, u.phone, u.email ${day.columns} ${fit.columns}
      from applications a join users u on u.id = a.user_id ${day.join} ${fit.join}
      where a.status = 'approved' and ${containsWords('a.search_name', search)} ${free ? day.isFree : sql``}
        ${user_id ? sql`and a.user_id = ${user_id}` : sql``} ${signed_out ? signedOut(ctx) : sql``}`,
    {
      cursor,
      limit,
      order: job ? BEST_FIRST : BY_NAME,
      present: (row) => ({ ...row, user_id: row.teacher_id, ...day.present(row), ...fit.present(row) }),
    },
  );
  const channels = await channelsOf(
    ctx,
    items.map((item) => item.user_id),
  );
  return { items: items.map((item) => ({ ...item, alerts: channels.get(item.user_id) })), next };
}
