import { sql } from 'kysely';
import { first, page } from '../db/queries.js';
import { suitedOrRejected } from '../matching/rule.js';
import { alertId } from '../push/alerts.js';
import { jobInCover } from './rows.js';

// How far the news of a job has got. With no push vendor, a coordinator's phone call is the last resort.

const FREE = `response is null and clash_date is null`;

/** Each group, as a condition on a row of the audience. */
export const REACH_GROUPS = {
  matched: `1 = 1`,
  delivered: `delivered_at is not null`,
  opened: `opened_at is not null`,
  emailed: `emailed_at is not null`,
  not_reached: `${FREE} and news = 'not_reached'`,
  to_ring: FREE,
  rejected: `response = 'rejected'`,
  booked: `response is null and clash_date is not null`,
};

/** Everyone whom the job's offer suits as it is now, but for those who were taken off it. */
async function audience(ctx, jobId) {
  const [lead] = (await jobInCover(ctx, jobId)).offer;
  return sql`(select m.user_id, m.favourite, m.travel_min, m.clash_date, n.delivered_at, n.opened_at, n.emailed_at, r.reason,
      case when r.response = 'rejected' then 'rejected' when m.assigned_to = m.user_id then 'accepted' end as response,
      case when n.opened_at is not null then 'opened' when n.delivered_at is not null then 'delivered'
        when n.emailed_at is not null then 'emailed' else 'not_reached' end as news
    from ${suitedOrRejected(ctx)} as m left join notifications n on n.id = ${sql.raw(alertId('m.offer_id', 'm.user_id'))}
    left join job_responses r on r.user_id = m.user_id and r.job_id = m.id
    where m.id = ${lead.id} and coalesce(r.response, '') <> 'released')`;
}

const COUNTS = sql.raw(
  Object.entries(REACH_GROUPS)
    .map(([group, condition]) => `count(*) filter (where ${condition}) as ${group}`)
    .join(),
);

export const reachCounts = async (ctx, jobId) =>
  first(ctx, sql`select ${COUNTS} from ${await audience(ctx, jobId)} as who`);

/** Those who favour the school come first, then the nearest. */
export const reachGroup = async (ctx, jobId, { group, ...query }) =>
  page(
    ctx,
    sql`select who.*, 1 - who.favourite as rank, u.name, u.phone
      from ${await audience(ctx, jobId)} as who join users u on u.id = who.user_id where ${sql.raw(REACH_GROUPS[group])}`,
    { ...query, order: { rank: 'integer', travel_min: 'integer', user_id: 'text' } },
  );
