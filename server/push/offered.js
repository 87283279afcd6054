import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { suited } from '../matching/rule.js';
import { topicsOf } from './alerts.js';
import { TOPIC } from './records.js';

/**
 * Maps the id of each of these jobs, `{id, series_id}`, to the teachers who may be showing it as an offer. Those who were
 * alerted count even if it no longer suits them, since it or they may have changed after it went. Of the rest, only
 * `userIds` are looked at. Its holder is left out, and so is anyone who turned it down.
 */
export async function offeredTo(ctx, jobs, userIds) {
  const teachers = new Map(jobs.map(({ id }) => [id, new Set()]));
  if (!jobs.length) return teachers;
  const jobIds = ctx.anyOf([...teachers.keys()]);
  async function add(pairs) {
    for (const { id, user_id } of await all(ctx, pairs)) teachers.get(id).add(user_id);
  }

  const topic = sql.raw(TOPIC);
  await add(sql`select j.id, n.user_id from jobs j join notifications n on ${topic} = j.id or ${topic} = j.series_id
    where j.id ${jobIds} and n.kind = 'match' and ${topic} ${ctx.anyOf(topicsOf(jobs))}
      and n.user_id <> coalesce(j.assigned_to, '')
      and n.user_id not in (select user_id from job_responses where job_id ${jobIds} and response <> 'accepted')`);

  const others = userIds.filter((userId) => jobs.some(({ id }) => !teachers.get(id).has(userId)));
  await add(sql`select m.id, m.user_id from ${suited(ctx)} as m
    where m.id ${jobIds} and m.user_id ${ctx.anyOf(others)} and m.user_id <> coalesce(m.assigned_to, '')`);
  return teachers;
}
