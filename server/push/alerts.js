import { sql } from 'kysely';
import { headlineOf } from '../../rules/wording.js';
import { all, distinct, groupBy } from '../db/queries.js';
import { asSeenBy, presentForTeacher, presentJob } from '../matching/present.js';
import { matches } from '../matching/rule.js';
import { risingIds } from './ids.js';
import { mailLater } from './mail-due.js';
import { matchRecord } from './records.js';

// An alert is a notification of a match. A teacher has at most one row for an offer. When several offers of one cover
// come to match at once, as when a run is split, one alert tells of them all, and the others' rows are `part_of` it.
// A pair is a row of `matches`.

/** SQL for who has been alerted to which offer, and by which alert. This is the one way to find that out. */
export const ALERTS = '(select offer_id, user_id, coalesce(part_of, id) as alert_id from notifications)';

/** Those who were alerted to an offer, and the id of one teacher's alert to it or null. Both take SQL and give SQL. */
export const alertedTo = (offer) => `(select sent.user_id from ${ALERTS} as sent where sent.offer_id = ${offer})`;
export const alertId = (offer, user) =>
  `(select sent.alert_id from ${ALERTS} as sent where sent.offer_id = ${offer} and sent.user_id = ${user})`;
export const ALERT_ID = alertId('m.offer_id', 'm.user_id');

/** An alert may be worth sending for as long as the cover of job j has a day to come. */
const END_OF_COVER = sql`(select max(d.ends_at) from jobs d where d.cover_id = j.cover_id)`;

/** Of the pairs that one alert tells of, the one that it shows: the earliest that they could accept, or else the earliest. */
const rankOf = (pair) => (pair.clash_date ? 'clash' : '') + pair.starts_at;
const leadOf = (pairs) => pairs.reduce((lead, pair) => (rankOf(pair) < rankOf(lead) ? pair : lead));

/** Stores the alerts to these pairs. Returns each one's row as `alert`, with the `pair` that it shows. */
export async function storeAlerts(tx, pairs) {
  const jobs = await all(
    tx,
    sql`select j.id, j.offer_id, j.cover_id, ${END_OF_COVER} as owed_until from jobs j
      where j.id ${tx.anyOf(distinct(pairs, 'id'))}`,
  );
  const [jobOf, nextId, sent_at] = [new Map(jobs.map((job) => [job.id, job])), await risingIds(tx), tx.now()];
  function rowOf({ id: job_id, user_id }) {
    const { offer_id, owed_until } = jobOf.get(job_id);
    return { id: nextId(), user_id, job_id, offer_id, kind: 'match', sent_at, owed_until };
  }

  const [stored, parts] = [[], []];
  for (const together of groupBy(pairs, (pair) => jobOf.get(pair.id).cover_id + pair.user_id).values()) {
    const pair = leadOf(together);
    const alert = rowOf(pair);
    stored.push({ pair, alert });
    for (const other of together)
      if (other !== pair) parts.push({ ...rowOf(other), part_of: alert.id, read: 1, owed_until: null });
  }
  await tx.insertMany(
    'notifications',
    stored.map(({ alert }) => alert),
  );
  await tx.insertMany('notifications', parts);
  // An alert brings only one card with it.
  if (parts.length) tx.publish({ type: 'changed', user_ids: distinct(parts, 'user_id') });
  await mailLater(
    tx,
    stored.filter(({ pair }) => !pair.clash_date).map(({ alert }) => alert),
  );
  return stored;
}

/**
 * For one job's stored alerts, a function that gives a user's records: one, or none if they have alerts off. What they
 * share is made once, and the rest only for those who are connected.
 */
export function freshRecords(row, stored, now) {
  const job = presentJob(row, now);
  const title = headlineOf(job);
  const byUser = new Map(stored.map((each) => [each.pair.user_id, each]));
  return (userId) => {
    const { pair, alert } = byUser.get(userId);
    return pair.push_enabled ? [matchRecord(alert, asSeenBy(job, pair, now), title)] : [];
  };
}

/** The pairs that hold among these `{offer_id, user_id}`. It asks by offer or by teacher, whichever there are fewer of. */
async function pairsAmong(ctx, wanted) {
  const [byOffer, byTeacher] = ['offer_id', 'user_id'].map((column) => groupBy(wanted, (row) => row[column]));
  const pairs = [];
  for (const rows of (byOffer.size < byTeacher.size ? byOffer : byTeacher).values()) {
    const among = (column) => ctx.anyOf(distinct(rows, column));
    const holding = sql`select m.* from ${matches(ctx)} as m
      where m.offer_id ${among('offer_id')} and m.user_id ${among('user_id')}`;
    pairs.push(...(await all(ctx, holding)));
  }
  return pairs;
}

/** The records of those of these alerts whose match holds now. So one that was kept back goes out on a reopening. */
export async function wordAlerts(ctx, alerts) {
  const ids = ctx.anyOf(distinct(alerts, 'id'));
  const open = await all(
    ctx,
    sql`select n.* from (
        select id as alert_id, offer_id, user_id from notifications where id ${ids}
        union all select part_of, offer_id, user_id from notifications where part_of ${ids}
      ) as n where (select 1 from jobs j where j.offer_id = n.offer_id and j.status = 'open' limit 1) = 1`,
  );
  const keyOf = (row) => row.offer_id + row.user_id;
  const alertOf = new Map(open.map((row) => [keyOf(row), row.alert_id]));
  const holding = groupBy(await pairsAmong(ctx, open), (pair) => alertOf.get(keyOf(pair)));

  const [now, titles] = [ctx.now(), {}];
  return alerts
    .filter((alert) => holding.has(alert.id))
    .map((alert) => {
      const job = presentForTeacher(leadOf(holding.get(alert.id)), now);
      return matchRecord(alert, job, (titles[job.id] ??= headlineOf(job)));
    });
}

/** When a job is reopened or its terms change, nobody has yet had the news of it as it now is. Call it after the change. */
export async function forgetReach(tx, jobs) {
  const offers = await all(
    tx,
    sql`select distinct j.offer_id, ${END_OF_COVER} as owed_until from jobs j where j.id ${tx.anyOf(distinct(jobs, 'id'))}`,
  );
  for (const { offer_id, owed_until } of offers) {
    await sql`update notifications set delivered_at = null, opened_at = null, emailed_at = null,
        owed_until = case when owed_until is not null then ${owed_until} end
      where id in (select alert_id from ${sql.raw(ALERTS)} as sent where offer_id = ${offer_id})`.execute(tx.db);
  }
}

/** SQL that is true if the notification n is the alert to an offer: anyone's, or one teacher's. */
export const isAlertTo = (offer, user) =>
  user
    ? `n.id = ${alertId(offer, user)}`
    : `n.id in (select alert_id from ${ALERTS} as sent where sent.offer_id = ${offer})`;
