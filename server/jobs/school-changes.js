import { sql } from 'kysely';
import { all, distinct } from '../db/queries.js';
import { tellHolders } from '../push/notices.js';
import { refreshOffers, rematch } from './rematch.js';
import { heldAmong, idsOf, stillOffered } from './rows.js';

/** Makes a `change` to a school that can alter no match, and tells those who hold or were alerted to its coming jobs. */
export async function describeSchool(tx, school_id, change) {
  const coming = sql`school_id = ${school_id} and ends_at > ${tx.now()}`;
  await tx.lockRows('jobs', coming);
  const days = await all(tx, sql`select id, offer_id, status, ends_at, assigned_to from jobs where ${coming}`);
  const booked = heldAmong(days);
  await tellHolders(tx, idsOf(booked), change);
  if (booked.length) tx.publish({ type: 'changed', user_ids: distinct(booked, 'assigned_to') });
  await refreshOffers(tx, stillOffered(tx, days));
}

/** The same for one that moves it. See rematch for `alert`. */
export const changeSchool = (tx, school_id, alert, change) =>
  rematch(tx, { school_id }, alert, () => describeSchool(tx, school_id, change));
