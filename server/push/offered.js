import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { suited } from '../matching/rule.js';
import { ALERTS } from './alerts.js';

/**
 * Maps each of these jobs' ids to the teachers who may be showing it as an offer. Those who were
 * alerted count even if it no longer suits them, since it or they may have changed after it went. Of the rest, only
 * `userIds` are looked at. Its holder is left out, and so is anyone who turned it down.
 */
export async function offeredTo(ctx, ids, userIds) {
  const teachers = new Map(ids.map((id) => [id, new Set()]));
  if (!ids.length) return teachers;
  const jobIds = ctx.anyOf(ids);
  async function add(pairs) {
    for (const { id, user_id } of await all(ctx, pairs)) teachers.get(id).add(user_id);
  }

  await add(sql`select j.id, a.user_id from jobs j join ${sql.raw(ALERTS)} as a on a.offer_id = j.offer_id
    where j.id ${jobIds} and a.user_id <> coalesce(j.assigned_to, '') and (select 1 from job_responses r
      where r.job_id = j.id and r.user_id = a.user_id and r.response in ('rejected', 'released')) is null`);

  const others = userIds.filter((userId) => ids.some((id) => !teachers.get(id).has(userId)));
  await add(sql`select m.id, m.user_id from ${suited(ctx)} as m
    where m.id ${jobIds} and m.user_id ${ctx.anyOf(others)} and m.user_id <> coalesce(m.assigned_to, '')`);
  return teachers;
}
