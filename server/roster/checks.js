import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { CHECKS, longDate } from '../../rules/checks.js';
import { londonDate } from '../../rules/time.js';
import { all, first } from '../db/queries.js';
import { invalid, refuseIfStale } from '../errors.js';
import { followCovers } from '../jobs/follow-ups.js';
import { rematch } from '../jobs/rematch.js';
import { ON_THE_BOOKS, teacherRow } from './standing.js';
import { dropWarnings, planWarnings } from './warnings.js';

export const NO_CHECKS = {
  revision: 1,
  cleared_until: null,
  dbs_number: null,
  dates: Object.fromEntries(Object.keys(CHECKS).map((name) => [name, null])),
};

const checksIn = (row) => ({ ...row, dates: { ...NO_CHECKS.dates, ...JSON.parse(row.dates) } });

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
 * Stores any number of `{user_id, revision, cleared_until, dbs_number, dates}`. The caller puts `cleared_until` on the
 * user too, where matching reads it, and plans its warning.
 */
export async function recordChecks(tx, changed_by, records) {
  const changed_at = tx.now();
  await tx.insertMany(
    'checks',
    records.map(({ user_id, revision, cleared_until = null, dbs_number = null, dates = {} }) => {
      return { user_id, revision, cleared_until, dbs_number, dates: JSON.stringify(dates), changed_by, changed_at };
    }),
  );
}

/** The present checks, and every change to them, newest first. Vetting starts before approval, so applicants have them. */
export async function checksWithHistory(ctx, user_id) {
  await teacherRow(ctx, user_id, ON_THE_BOOKS);
  const rows = await all(
    ctx,
    sql`select c.*, coalesce(u.name, u.email) as changed_by_name from checks c left join users u on u.id = c.changed_by
      where c.user_id = ${user_id} order by c.revision desc`,
  );
  const history = rows.map(checksIn);
  return { ...(history[0] ?? NO_CHECKS), history };
}

/** A later date alerts the teacher to the open jobs that it lets them take, and that they have not had. */
export async function saveChecks(tx, coordinatorId, user_id, { revision, ...form }) {
  const faults = checksNotYetDone(tx, form.dates);
  if (faults) throw invalid(faults);

  await rematch(tx, { user_id }, 'new', async () => {
    await teacherRow(tx, user_id, ON_THE_BOOKS);
    const old = await checksOf(tx, user_id);
    const checks = { ...old, ...form, dates: { ...old.dates, ...form.dates } };
    if (isDeepStrictEqual(checks, old)) return;
    refuseIfStale(revision, old.revision, 'Someone else has changed these checks');

    await recordChecks(tx, coordinatorId, [{ ...checks, user_id, revision: old.revision + 1 }]);
    tx.publish({ type: 'desk' });
    await followCovers(tx, sql`assigned_to = ${user_id}`);
    if (checks.cleared_until === old.cleared_until) return;
    await sql`update users set cleared_until = ${checks.cleared_until} where id = ${user_id}`.execute(tx.db);
    await dropWarnings(tx, user_id);
    await planWarnings(tx);
  });
}
