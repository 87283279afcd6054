import { sql } from 'kysely';
import { isOnOffer } from '../../rules/catalogue.js';
import { headlineOf } from '../../rules/wording.js';
import { all, distinct, groupBy } from '../db/queries.js';
import { asSeenBy, presentJob } from '../matching/present.js';
import { matches } from '../matching/rule.js';
import { jobRows } from '../matching/views.js';
import { risingIds } from './ids.js';
import { mailIfMissed, mailLater } from './mail-due.js';
import { matchRecord } from './records.js';

// An alert is a notification of a match. A teacher has at most one row for an offer. When several offers of one cover
// come to match at once, as when a run is split, one alert tells of them all, and the others' rows are `part_of` it.

/** A pair is these columns of a row m of `matches`. What is the same for every teacher is read once, from the job. */
export const PAIR = `m.id, m.user_id, m.push_enabled, m.travel_mode, m.travel_min, m.travel_estimated, m.clash_date,
  m.short_by_min, m.favourite`;

/** SQL for who has been alerted to which offer, and by which alert. This is the one way to find that out. */
export const ALERTS = '(select offer_id, user_id, coalesce(part_of, id) as alert_id from notifications)';

/** The id of one teacher's alert to an offer, or null. It takes SQL and gives SQL. */
export const alertId = (offer, user) =>
  `(select sent.alert_id from ${ALERTS} as sent where sent.offer_id = ${offer} and sent.user_id = ${user})`;

/** An alert may be worth sending for as long as the cover of job j has a day to come. */
const END_OF_COVER = sql`(select max(d.ends_at) from jobs d where d.cover_id = j.cover_id)`;

/** Of the pairs that one alert tells of, the one that it shows: the earliest that they could accept, or else the earliest. */
function leadOf(pairs, jobOf) {
  const rankOf = (pair) => (pair.clash_date ? 'clash' : '') + jobOf.get(pair.id).starts_at;
  return pairs.reduce((lead, pair) => (rankOf(pair) < rankOf(lead) ? pair : lead));
}

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** Stores the alerts to these pairs. Returns each one's row as `alert`, with the `pair` that it shows. */
export async function storeAlerts(tx, pairs) {
  const jobs = await all(
    tx,
    sql`select j.id, j.offer_id, j.cover_id, j.starts_at, ${END_OF_COVER} as owed_until from jobs j
      where j.id ${tx.anyOf(distinct(pairs, 'id'))}`,
  );
  const [jobOf, nextId, sent_at] = [byId(jobs), await risingIds(tx), tx.now()];
  function rowOf({ id: job_id, user_id }) {
    const { offer_id, owed_until } = jobOf.get(job_id);
    return { id: nextId(), user_id, job_id, offer_id, kind: 'match', sent_at, owed_until };
  }

  const [stored, parts] = [[], []];
  for (const together of groupBy(pairs, (pair) => jobOf.get(pair.id).cover_id + pair.user_id).values()) {
    const pair = leadOf(together, jobOf);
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

/** Gives the function that words an alert to this job for the teacher of a pair. */
function worderOf(row, now) {
  const job = presentJob(row, now);
  const title = headlineOf(job);
  return (alert, pair) => matchRecord(alert, asSeenBy(job, pair, now), title);
}

/** For one job's alerts as they were just stored, a function that gives a user's records: none if they have alerts off. */
export function freshRecords(row, stored, now) {
  const word = worderOf(row, now);
  const byUser = new Map(stored.map((each) => [each.pair.user_id, each]));
  return (userId) => {
    const { pair, alert } = byUser.get(userId);
    return pair.push_enabled ? [word(alert, pair)] : [];
  };
}

/** The pairs that hold among these `{offer_id, user_id}`. It asks by offer or by teacher, whichever there are fewer of. */
async function pairsAmong(ctx, wanted) {
  const [byOffer, byTeacher] = ['offer_id', 'user_id'].map((column) => groupBy(wanted, (row) => row[column]));
  const pairs = [];
  for (const rows of (byOffer.size < byTeacher.size ? byOffer : byTeacher).values()) {
    const among = (column) => ctx.anyOf(distinct(rows, column));
    const holding = sql`select ${sql.raw(PAIR)} from ${matches(ctx)} as m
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
  const pairs = await pairsAmong(ctx, open);
  if (!pairs.length) return [];

  const [jobOf, now, worders] = [byId(await jobRows(ctx, distinct(pairs, 'id'))), ctx.now(), {}];
  const alertOf = new Map(open.map((row) => [row.offer_id + row.user_id, row.alert_id]));
  const holding = groupBy(pairs, (pair) => alertOf.get(jobOf.get(pair.id).offer_id + pair.user_id));
  return alerts.flatMap((alert) => {
    if (!holding.has(alert.id)) return [];
    const pair = leadOf(holding.get(alert.id), jobOf);
    const record = (worders[pair.id] ??= worderOf(jobOf.get(pair.id), now))(alert, pair);
    // It may have been taken between the two reads.
    return isOnOffer(record.job) ? record : [];
  });
}

/** An offer is not emailed while it clashes. Call it with `days` as they were, when their holders may have been freed. */
export async function mailIfFreed(tx, days) {
  const held = days.filter((day) => day.assigned_to);
  if (!tx.config.mail || !held.length) return;
  const [from, to] = [distinct(held, 'starts_at').sort()[0], distinct(held, 'ends_at').sort().at(-1)];
  const alerts = sql`select alert_id from ${sql.raw(ALERTS)} as sent where user_id ${tx.anyOf(distinct(held, 'assigned_to'))}
    and offer_id in (select offer_id from jobs where status = 'open' and ends_at > ${from} and starts_at < ${to})`;
  await mailIfMissed(tx, distinct(await all(tx, alerts), 'alert_id'));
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
