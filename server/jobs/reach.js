import { sql } from 'kysely';
import { first, page } from '../db/queries.js';
import { clashFor, matches } from '../matching/rule.js';

// How far the news of a job has got. With no push vendor, a coordinator's phone call is the last resort.

const CONTACT = sql.raw(`join users u on u.id = who.user_id left join applications a on a.user_id = who.user_id`);

/** Everyone alerted to the job, or who answered it, or who matches it now, with the group that they fall in. */
const audience = (ctx, jobId) => sql`
  select who.user_id, n.delivered_at, n.opened_at, r.reason, case
      when r.response is not null then r.response
      when ${sql.raw(clashFor('who.user_id'))} then 'booked'
      when n.delivered_at is not null or n.opened_at is not null then 'reached'
      when who.matching = 1 then 'not_reached'
      else 'withdrawn' end as standing
  from (
    select user_id, max(matching) as matching from (
      select user_id, 1 as matching from ${matches(ctx)} as m where m.id = ${jobId}
      union all select user_id, 0 from notifications where kind = 'match' and job_id = ${jobId}
      union all select user_id, 0 from job_responses where job_id = ${jobId}
    ) as everyone group by user_id
  ) as who
  join jobs j on j.id = ${jobId}
  left join notifications n on n.kind = 'match' and n.job_id = j.id and n.user_id = who.user_id
  left join job_responses r on r.job_id = j.id and r.user_id = who.user_id`;

export const REACH_GROUPS = ['not_reached', 'rejected', 'booked'];

export const reachCounts = (ctx, jobId) =>
  first(
    ctx,
    sql`select count(*) as matched, count(delivered_at) as delivered, count(opened_at) as opened,
        ${sql.raw(REACH_GROUPS.map((group) => `count(*) filter (where standing = '${group}') as ${group}`).join())}
      from (${audience(ctx, jobId)}) as audience`,
  );

export const reachGroup = (ctx, jobId, { group, ...query }) =>
  page(
    ctx,
    sql`select who.user_id, a.legal_name as name, u.phone, who.reason
      from (${audience(ctx, jobId)}) as who ${CONTACT} where who.standing = ${group}`,
    { ...query, order: { user_id: 'text' } },
  );

/** Cancellations, changes and releases that their holder has not opened, for jobs that they might still travel to. */
export const unopenedNotices = (ctx, query) =>
  page(
    ctx,
    sql`select who.id, who.job_id, who.kind, who.body, who.sent_at, who.chase_until, a.legal_name as name, u.phone
      from notifications who ${CONTACT} where who.chase_until > ${ctx.now()}`,
    { ...query, order: { chase_until: 'text', id: 'text' } },
  );

export const markTold = (ctx, id) =>
  ctx.write(async (tx) => {
    await tx.db.updateTable('notifications').set({ chase_until: null }).where('id', '=', id).execute();
    tx.publish({ type: 'desk' });
  });
