import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { tellHolders } from '../push/notices.js';
import { rematch } from './rematch.js';
import { idsOf } from './rows.js';

/** Makes a `change` to a school, and tells those who are offered or hold its coming jobs. See rematch for `alert`. */
export async function changeSchool(tx, school_id, alert, change) {
  await tx.lockMatching();
  const coming = sql`school_id = ${school_id} and ends_at > ${tx.now()}`;
  await tx.lockRows('jobs', coming);
  const booked = await all(tx, sql`select id, assigned_to from jobs where ${coming} and assigned_to is not null`);
  await rematch(tx, { school_id }, alert, () => tellHolders(tx, idsOf(booked), change));
  if (booked.length) tx.publish({ type: 'changed', user_ids: [...new Set(booked.map((job) => job.assigned_to))] });
}
