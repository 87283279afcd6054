import { sql } from 'kysely';
import { all, first, page } from '../db/queries.js';
import { rematch } from '../jobs/rematch.js';
import { ON_THE_BOOKS, teacherRow } from '../roster/standing.js';
import { schoolRow } from './schools.js';

// A school's "Do not send" list. Only coordinators see it.

const barredAt = (school_id) => sql`
  select b.user_id, b.barred_at, u.name, u.search_name, u.email
  from barred_teachers b join users u on u.id = b.user_id
  where b.school_id = ${school_id}`;

/** Barring ends no booking, so each entry lists those that a coordinator has still to replace. */
async function withBookings(ctx, school_id, entries) {
  const jobs = await all(
    ctx,
    sql`select * from jobs where assigned_to ${ctx.anyOf(entries.map((entry) => entry.user_id))}
      and ends_at > ${ctx.now()} and status = 'assigned' and school_id = ${school_id} order by starts_at`,
  );
  return entries.map((entry) => ({ ...entry, bookings: jobs.filter((job) => job.assigned_to === entry.user_id) }));
}

export async function listBarred(ctx, school_id, query) {
  await schoolRow(ctx, school_id);
  const order = { search_name: 'text', user_id: 'text' };
  const { items, next } = await page(ctx, barredAt(school_id), { ...query, order });
  return { items: await withBookings(ctx, school_id, items), next };
}

/** Returns the teacher's entry. */
export async function bar(tx, school_id, user_id) {
  await schoolRow(tx, school_id);
  await rematch(tx, { school_id, user_id }, 'none', async () => {
    await teacherRow(tx, user_id, ON_THE_BOOKS);
    await tx.insertMany('barred_teachers', [{ school_id, user_id, barred_at: tx.now() }], 'on conflict do nothing');
  });
  tx.publish({ type: 'desk' });
  const entry = await first(tx, sql`${barredAt(school_id)} and b.user_id = ${user_id}`);
  return (await withBookings(tx, school_id, [entry]))[0];
}

/** The school's open jobs return to the teacher's list without a push. */
export async function unbar(tx, school_id, user_id) {
  await schoolRow(tx, school_id);
  await rematch(tx, { school_id, user_id }, 'none', () =>
    sql`delete from barred_teachers where school_id = ${school_id} and user_id = ${user_id}`.execute(tx.db),
  );
  tx.publish({ type: 'desk' });
}
