import { sql } from 'kysely';
import { addDay, noHours } from '../../rules/claims.js';
import { mondayOf } from '../../rules/time.js';
import { all, page } from '../db/queries.js';
import { BOOKED, daysBetween, statusAt } from './days.js';

const hoursOfDays = (ctx) => sql`
  select j.id as job_id, j.ends_at, j.date, j.assigned_to as user_id, ${statusAt(ctx.now())} as status, t.hours
  from ${BOOKED}`;

const totalFor = (totals, key) => totals.get(key) ?? totals.set(key, noHours()).get(key);

/** Each teacher's hours in a range, by name, and everyone's as `totals`. Deleted accounts share the last row. */
export async function hoursByTeacher(ctx, { from, to, ...query }) {
  const [totals, byTeacher] = [noHours(), new Map()];
  for await (const days of daysBetween(ctx, { from, to }, hoursOfDays(ctx))) {
    for (const day of days) {
      addDay(totals, day);
      addDay(totalFor(byTeacher, day.user_id), day);
    }
  }
  const { items, next } = await page(
    ctx,
    sql`select u.id as user_id, u.email, u.name, u.search_name from users u
      where u.id ${ctx.anyOf([...byTeacher.keys()].filter(Boolean))}`,
    { ...query, order: { search_name: 'text', user_id: 'text' } },
  );
  if (!next && byTeacher.has(null)) items.push({ user_id: null, name: null, email: null });
  return { items: items.map((teacher) => ({ ...teacher, ...byTeacher.get(teacher.user_id) })), next, totals };
}

/** The weeks in which a teacher has worked, newest first. `week` is the Monday. */
export async function hoursByWeek(ctx, userId) {
  const days = await all(
    ctx,
    sql`${hoursOfDays(ctx)} where j.assigned_to = ${userId} and j.status = 'assigned' and j.ends_at <= ${ctx.now()}
      order by j.ends_at desc`,
  );
  const byWeek = new Map();
  for (const day of days) addDay(totalFor(byWeek, mondayOf(day.date)), day);
  return { items: [...byWeek].map(([week, total]) => ({ week, ...total })), next: null };
}
