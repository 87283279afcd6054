import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { headlineOf } from '../../rules/wording.js';
import { asSeenBy, presentJob } from '../matching/present.js';
import { mailLater } from './mail-due.js';
import { matchRecord, TOPIC } from './records.js';

// Alerts to matches. A pair is a job's `id` and `run_id` with one teacher's TEACHER_COLUMNS.

/** Stores an alert for each pair, and returns them with their rows as `alert`. */
export async function storeAlerts(tx, pairs) {
  const sent_at = tx.now();
  const rows = pairs.map(({ id, run_id, user_id }) => ({
    id: newId(),
    user_id,
    job_id: id,
    run_id,
    kind: 'match',
    sent_at,
  }));
  await tx.insertMany('notifications', rows);
  await mailLater(
    tx,
    rows.filter((_row, index) => !pairs[index].clash_date),
  );
  return pairs.map((pair, index) => ({ pair, alert: rows[index] }));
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

/** When a job is reopened or its terms change, nobody has yet had the news of it as it now is. */
export const forgetReach = (tx, jobs) =>
  sql`update notifications as n set delivered_at = null, opened_at = null, emailed_at = null
    where n.kind = 'match' and ${sql.raw(TOPIC)} ${tx.anyOf(topicsOf(jobs))}`.execute(tx.db);

/** Every TOPIC under which a notification about one of these jobs may be stored. */
export const topicsOf = (jobs) => [...new Set(jobs.flatMap(({ id, series_id }) => [id, series_id ?? id]))];

/** SQL that is true if the notification n is the alert to an offer: anyone's, or one teacher's. Both are given as SQL. */
export const isAlertTo = (offer, user) =>
  `n.kind = 'match' and ${TOPIC} in (${offer})${user ? ` and n.user_id = ${user}` : ''}`;
