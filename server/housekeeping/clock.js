import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { first } from '../db/queries.js';

// A machine's clock can leap years ahead, and all that is stored would then look expired. So each sweep goes by the time
// that the one before it left, and moves that on by a day at most. After a long shutdown, hourly sweeps catch up.

export const DAY_MINUTES = 24 * 60;

const earlier = (a, b) => (a < b ? a : b);

/** The instant that a sweep may take as the present. Call it once for each sweep. */
export async function takeSweepTime(tx) {
  const now = tx.now();
  const { left } = await first(
    tx,
    sql`select coalesce((select at from upkeep where name = 'swept_to'), (select min(created_at) from users)) as "left"`,
  );
  const last = left ?? now;
  const next = earlier(now, minutesAfter(last, DAY_MINUTES));
  if (next > last) {
    await tx.insertMany(
      'upkeep',
      [{ name: 'swept_to', at: next }],
      'on conflict (name) do update set at = excluded.at',
    );
  }
  return earlier(now, last);
}
