import { sql } from 'kysely';
import { v7 } from 'uuid';
import { first } from '../db/queries.js';

// The list, "Mark all as read" and what a device is owed all go by the order of notifications' ids. An id begins with the
// time, so one that is made after the clock has gone back begins with the latest time that any has had.

export const NEWEST_ID = sql`coalesce((select max(id) from notifications), '')`;

const COUNTER_DIGITS = 6;

const timeIn = (id) => (id && parseInt(id.slice(0, 8) + id.slice(9, 13), 16)) || 0;

/** Gives the function that makes ids, each later than the last, than any that is stored and than any that a device has noted. */
export async function risingIds(tx) {
  const { stored, noted } = await first(tx, sql`select ${NEWEST_ID} as stored, max(owed_after) as noted from devices`);
  const msecs = Math.max(Date.parse(tx.now()), timeIn(stored) + 1, timeIn(noted) + 1);
  const stem = v7({ msecs }).slice(0, -COUNTER_DIGITS);
  let count = 0;
  return () => stem + (count++).toString(16).padStart(COUNTER_DIGITS, '0');
}
