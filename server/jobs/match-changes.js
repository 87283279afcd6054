import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { all, distinct, first } from '../db/queries.js';
import { schedule } from '../due/schedule.js';
import { atNow, LEADS, onOffer } from '../matching/columns.js';
import { matches } from '../matching/rule.js';
import { alertId, ALERTS, PAIR, storeAlerts } from '../push/alerts.js';
import { mailIfMissed } from '../push/mail-due.js';

// Finds how a change has altered who matches what, and tells those teachers. A pair is a row of `matches`. A scope names
// all that the change can touch, by any of job_ids, school_id and user_ids.

// Posts wait while the matching lock is held, so a change to many days is worked out for so many teachers at a time.
const DAYS_BY_TEACHERS_PER_STEP = 2000;
const FEWEST_TEACHERS_PER_STEP = 25;

const KEYS = 'm.id, m.user_id';
const FOR_ALERTS = `${PAIR}, m.revision`;
const ALERTED = `${alertId('m.offer_id', 'm.user_id')} as alerted`;
const QUIET = `(select 1 from job_responses r
  where r.job_id = m.id and r.user_id = m.user_id and r.response = 'rejected_run') as quiet`;

const leadsAnOffer = atNow(`${onOffer('j')} and ${LEADS}`);

/** A scope as a condition on a table of jobs or pairs. A step narrows it to teachers' ids `after` one and `upTo` another. */
export function inScope(ctx, table, { job_ids, school_id, user_ids, after, upTo }) {
  const column = (name) => sql.raw(`${table}.${name}`);
  const conditions = [
    sql`true`,
    job_ids && sql`${column('id')} ${ctx.anyOf(job_ids)}`,
    school_id && sql`${column('school_id')} = ${school_id}`,
    user_ids && sql`${column('user_id')} ${ctx.anyOf(user_ids)}`,
    after && sql`${column('user_id')} > ${after}`,
    upTo && sql`${column('user_id')} <= ${upTo}`,
  ];
  return sql.join(conditions.filter(Boolean), sql` and `);
}

const pairsIn = (tx, scope, columns) =>
  all(tx, sql`select ${sql.raw(columns)} from ${matches(tx)} as m where ${inScope(tx, 'm', scope)}`);

const keyOf = (pair) => pair.id + pair.user_id;

const notified = (pairs) => ({ type: 'notified', user_ids: distinct(pairs, 'user_id') });

async function alertTo(tx, due, scope) {
  if (!due.length) return;
  const stored = await storeAlerts(tx, due);
  const oneJob = scope.job_ids && due.every((pair) => pair.id === due[0].id);
  tx.publish({ ...notified(due), ...(oneJob && { local: { job: due[0], stored } }) });
}

function withdraw(tx, lost, reason) {
  const losers = new Map(distinct(lost, 'id').map((id) => [id, []]));
  for (const pair of lost) losers.get(pair.id).push(pair.user_id);
  for (const [job_id, user_ids] of losers) tx.publish({ type: 'closed', job_id, reason, user_ids });
}

async function tellDifferences(tx, scope, before, { alert, reason = 'not_matched' }) {
  const after = await pairsIn(tx, scope, [FOR_ALERTS, ALERTED, QUIET].join());
  const kept = new Set(before.length ? after.map(keyOf) : []);
  withdraw(
    tx,
    before.filter((pair) => !kept.has(keyOf(pair))),
    reason,
  );

  const old = new Set(before.map(keyOf));
  const isNew = (pair) => !old.has(keyOf(pair));
  const isDue = (pair) => !pair.alerted && !pair.quiet && (alert === 'all' || (alert === 'new' && isNew(pair)));
  const [due, others] = [after.filter(isDue), after.filter((pair) => !isDue(pair))];
  await alertTo(tx, due, scope);

  // An alert that was kept back while its match did not hold can now go out.
  const alerted = others.filter((pair) => pair.alerted);
  if (alerted.length) tx.publish(notified(alerted));
  if (scope.user_ids) await mailIfMissed(tx, distinct(alerted.filter(isNew), 'alerted'));
  if (others.length) tx.publish({ type: 'changed', user_ids: distinct(others, 'user_id') });
}

const comingDays = (tx, scope) =>
  sql`${inScope(tx, 'j', scope)} and j.ends_at > ${tx.now()} ${scope.job_ids ? sql`` : sql`and j.status = 'open'`}`;

/** The ids, in order, of those who teach any of the scope's lessons. */
async function teachersIn(tx, { after, upTo, ...scope }) {
  const teachers = await all(
    tx,
    sql`select distinct user_id from teacher_lessons l where ${inScope(tx, 'l', { after, upTo })}
      and (subject, year_group) in (select j.subject, j.year_group from jobs j where ${comingDays(tx, scope)})
      order by user_id`,
  );
  return distinct(teachers, 'user_id');
}

const leaveForLater = (tx, rest) =>
  schedule(tx, [{ kind: 'rematch', key: newId(), run_at: tx.now(), details: JSON.stringify(rest) }]);

/**
 * The part of a scope that is worked out with the change itself. Any more is left to `takeStep`, with the `bounds` between
 * the steps. The last has no end, so between them they have every teacher, whatever the change does to the lesson.
 */
async function firstStep(tx, scope, options) {
  if (scope.user_ids || scope.job_ids?.length === 1) return scope;
  const { days } = await first(tx, sql`select count(*) as days from jobs j where ${comingDays(tx, scope)}`);
  const most = Math.max(FEWEST_TEACHERS_PER_STEP, Math.ceil(DAYS_BY_TEACHERS_PER_STEP / (days || 1)));
  const bounds = (await teachersIn(tx, scope)).slice(0, -1).filter((_id, index) => (index + 1) % most === 0);
  if (!bounds.length) return scope;
  const offers = await all(
    tx,
    sql`select j.id, j.offer_id from jobs j where ${inScope(tx, 'j', scope)} and ${leadsAnOffer(tx)}`,
  );
  await leaveForLater(tx, { scope, options, offers, bounds });
  return { ...scope, upTo: bounds[0] };
}

/** Who matched before the change can no longer be asked, so the alerts to the `offers` of that time stand for it. */
export async function takeStep(tx, _key, rest) {
  const { options, offers } = rest;
  const [after, upTo] = rest.bounds;
  const scope = { ...rest.scope, after, upTo };
  await tx.lockMatching();
  const leads = new Map(offers.map(({ id, offer_id }) => [offer_id, id]));
  const alerts = await all(
    tx,
    sql`select a.offer_id, a.user_id from ${sql.raw(ALERTS)} as a
      where a.offer_id ${tx.anyOf([...leads.keys()])} and ${inScope(tx, 'a', { after, upTo })}`,
  );
  const before = alerts.map(({ offer_id, user_id }) => ({ id: leads.get(offer_id), user_id }));
  await tellDifferences(tx, scope, before, options);
  // A few may have had one of those on their list with no alert.
  if (offers.length) tx.publish({ type: 'changed', user_ids: await teachersIn(tx, scope) });
  if (upTo) await leaveForLater(tx, { ...rest, bounds: rest.bounds.slice(1) });
  else tx.publish({ type: 'desk' });
}

/** Makes a `change`, with the matching lock held. The `options`, `alert` and `reason`, are those of rematch. */
export async function compareMatches(tx, scope, change, options) {
  const step = await firstStep(tx, scope, options);
  const before = await pairsIn(tx, step, KEYS);
  await change();
  await tellDifferences(tx, step, before, options);
}

/** For jobs that have just been stored, so that nobody has been alerted. Unless `answered`, nobody has said no either. */
export async function alertToNew(tx, job_ids, { answered } = {}) {
  const pairs = await pairsIn(tx, { job_ids }, answered ? `${FOR_ALERTS}, ${QUIET}` : FOR_ALERTS);
  await alertTo(
    tx,
    pairs.filter((pair) => !pair.quiet),
    { job_ids },
  );
}
