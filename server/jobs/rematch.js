import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { matches } from '../matching/rule.js';
import { ALERT_ID, storeAlerts } from '../push/alerts.js';

const MOST_JOBS_NAMED = 10;

const KEYS = 'm.id, m.user_id';
const FOR_ALERTS = `${KEYS}, m.starts_at, m.offer_id, m.cover_id, m.starts_at, m.revision, m.push_enabled, m.travel_mode, m.travel_min, m.travel_estimated,
  m.clash_date, m.short_by_min, m.favourite`;

function pairsIn(tx, { job_ids, ...scope }, columns) {
  const conditions = Object.entries(scope).map(([name, id]) => sql`${sql.ref(`m.${name}`)} = ${id}`);
  if (job_ids) conditions.push(sql`m.id ${tx.anyOf(job_ids)}`);
  return all(tx, sql`select ${sql.raw(columns)} from ${matches(tx)} as m where ${sql.join(conditions, sql` and `)}`);
}

const keyOf = (pair) => pair.id + pair.user_id;
const distinct = (pairs, column) => [...new Set(pairs.map((pair) => pair[column]))];

function notified(pairs) {
  const job_ids = distinct(pairs, 'id');
  return {
    type: 'notified',
    user_ids: distinct(pairs, 'user_id'),
    ...(job_ids.length <= MOST_JOBS_NAMED && { job_ids }),
  };
}

async function alertTo(tx, due, scope) {
  if (!due.length) return;
  const [stored, event] = [await storeAlerts(tx, due), notified(due)];
  const oneJob = scope.job_ids && event.job_ids?.length === 1;
  tx.publish({ ...event, ...(oneJob && { local: { job: due[0], stored } }) });
}

function withdraw(tx, lost, reason) {
  const losers = new Map(distinct(lost, 'id').map((id) => [id, []]));
  for (const pair of lost) losers.get(pair.id).push(pair.user_id);
  for (const [job_id, user_ids] of losers) tx.publish({ type: 'closed', job_id, reason, user_ids });
}

/**
 * Makes a `change` that can alter who matches what, and tells the teachers whom it affects. Every such change goes
 * through this file and takes the matching lock, so that two at once cannot each miss the match that they make together.
 * Changes to different teachers cannot, so they share it.
 *
 * `scope` names all that the change can touch, by any of job_ids, user_id and school_id. `alert` says which of the
 * matches never yet alerted get their push: 'all', the 'new' ones that the change made, or 'none'. `reason` is given to
 * those who lose one.
 */
export async function rematch(tx, scope, alert, change, reason = 'not_matched') {
  await tx.lockMatching({ shared: Boolean(scope.user_id) });
  if (scope.user_id) await tx.lockRow('users', scope.user_id);
  const before = await pairsIn(tx, scope, KEYS);
  await change();
  const after = await pairsIn(tx, scope, `${FOR_ALERTS}, ${ALERT_ID} as alerted`);

  const kept = new Set(before.length ? after.map(keyOf) : []);
  withdraw(
    tx,
    before.filter((pair) => !kept.has(keyOf(pair))),
    reason,
  );

  const old = new Set(before.map(keyOf));
  const isNew = (pair) => !old.has(keyOf(pair));
  const isDue = (pair) => !pair.alerted && (alert === 'all' || (alert === 'new' && isNew(pair)));
  const [due, others] = [after.filter(isDue), after.filter((pair) => !isDue(pair))];
  await alertTo(tx, due, scope);

  // An alert that was kept back while its match did not hold can now go out.
  const revived = others.filter((pair) => pair.alerted && isNew(pair));
  if (revived.length) tx.publish(notified(revived));
  if (others.length) tx.publish({ type: 'changed', user_ids: distinct(others, 'user_id') });
}

/** The same for jobs that `create` stores, which nobody can have matched or been alerted to before. */
export async function matchNew(tx, job_ids, create) {
  await tx.lockMatching();
  await create();
  await alertTo(tx, await pairsIn(tx, { job_ids }, FOR_ALERTS), { job_ids });
}
