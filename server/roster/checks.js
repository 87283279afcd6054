import { sql } from 'kysely';
import { CHECKS, longDate, RUNNING_OUT_DAYS } from '../../rules/checks.js';
import { addDays, instantOf, londonDate } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { schedule } from '../due/schedule.js';

const WARN_AT = '09:00';

export const NO_CHECKS = {
  revision: 1,
  cleared_until: null,
  dbs_number: null,
  dates: Object.fromEntries(Object.keys(CHECKS).map((name) => [name, null])),
};

export const checksIn = (row) => ({ ...row, dates: { ...NO_CHECKS.dates, ...JSON.parse(row.dates) } });

/** `{revision, cleared_until, dbs_number, dates}`, with null for whatever is not recorded. */
export async function checksOf(ctx, user_id) {
  const row = await first(ctx, sql`select * from checks where user_id = ${user_id} order by revision desc limit 1`);
  return row ? checksIn(row) : NO_CHECKS;
}

/** A check is recorded once it is done. Gives a message for each field whose date is still to come, or undefined. */
export function checksNotYetDone(ctx, dates = {}) {
  const today = londonDate(ctx.now());
  const faults = Object.entries(dates)
    .filter(([, date]) => date > today)
    .map(([name, date]) => [
      `dates.${name}`,
      `${CHECKS[name]}: ${longDate(date)} is still to come. Give the day on which the check was done`,
    ]);
  return faults.length ? Object.fromEntries(faults) : undefined;
}

/**
 * Stores any number of `{user_id, revision, cleared_until, dbs_number, dates}`, and plans their warnings. The caller
 * puts `cleared_until` on the user too, where matching reads it.
 */
export async function recordChecks(tx, changed_by, records) {
  const changed_at = tx.now();
  await tx.insertMany(
    'checks',
    records.map(({ user_id, revision, cleared_until = null, dbs_number = null, dates = {} }) => {
      return { user_id, revision, cleared_until, dbs_number, dates: JSON.stringify(dates), changed_by, changed_at };
    }),
  );
  const lastDays = [...new Set(records.flatMap((record) => record.cleared_until ?? []))].sort();
  await schedule(
    tx,
    lastDays.map((key) => ({ kind: 'clearances', key, run_at: instantOf(addDays(key, -RUNNING_OUT_DAYS), WARN_AT) })),
  );
}
