import { sql } from 'kysely';
import { all, bit } from '../db/queries.js';
import { notify } from '../push/notify.js';
import { JOB_COLUMNS, matches } from '../matching/rule.js';
import { presentForTeacher } from '../matching/present.js';

const COLUMN_OF = { job_id: 'm.id', user_id: 'm.user_id', school_id: 'm.school_id' };

function pairsIn(tx, scope) {
  const conditions = Object.entries(scope).map(([name, id]) => sql`${sql.ref(COLUMN_OF[name])} = ${id}`);
  const alerted = sql`exists (
    select 1 from notifications n where n.kind = 'match' and n.job_id = m.id and n.user_id = m.user_id)`;
  return all(
    tx,
    sql`select m.id, m.user_id, m.travel_mode, m.travel_min, m.travel_estimated, m.clash, m.favourite,
        ${bit(alerted)} as alerted
      from ${matches(tx)} as m where ${sql.join(conditions, sql` and `)}`,
  );
}

const keyOf = (pair) => pair.id + pair.user_id;
const distinct = (pairs, column) => [...new Set(pairs.map((pair) => pair[column]))];

async function alertTo(tx, pairs) {
  if (!pairs.length) return;
  const rows = await all(
    tx,
    sql`select ${sql.raw(JOB_COLUMNS)} from jobs j join schools s on s.id = j.school_id
      where j.id ${tx.anyOf(distinct(pairs, 'id'))}`,
  );
  const jobs = new Map(rows.map((row) => [row.id, row]));
  const now = tx.now();
  // Each teacher's columns are laid over the job's one row in turn, which saves a thousand copies of it.
  const jobFor = (pair) => presentForTeacher(Object.assign(jobs.get(pair.id), pair), now);
  await notify(
    tx,
    pairs.map((pair) => ({ user_id: pair.user_id, job_id: pair.id, kind: 'match', job: jobFor(pair) })),
  );
}

/**
 * Makes a `change` that can alter who matches what, and tells the teachers whom it affects. Every such change goes
 * through here and takes one lock, so that two at once cannot each miss the match that they make together.
 *
 * `scope` names all that the change can touch, by any of job_id, user_id and school_id. `alert` says which of the
 * matches never yet alerted get their push: 'all', the 'new' ones that the change made, or 'none'.
 */
export async function rematch(tx, scope, alert, change) {
  await tx.lockMatching();
  const before = await pairsIn(tx, scope);
  await change();
  const after = await pairsIn(tx, scope);

  const kept = new Set(after.map(keyOf));
  const lost = before.filter((pair) => !kept.has(keyOf(pair)));
  for (const job_id of distinct(lost, 'id')) {
    const user_ids = lost.filter((pair) => pair.id === job_id).map((pair) => pair.user_id);
    tx.publish({ type: 'closed', job_id, reason: 'not_matched', user_ids });
  }

  const old = new Set(before.map(keyOf));
  const isDue = (pair) => !pair.alerted && (alert === 'all' || (alert === 'new' && !old.has(keyOf(pair))));
  await alertTo(tx, after.filter(isDue));

  const others = distinct(
    after.filter((pair) => !isDue(pair)),
    'user_id',
  );
  if (others.length) tx.publish({ type: 'changed', user_ids: others });
}
