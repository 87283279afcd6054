import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { idsOf } from './rows.js';

// A teacher's answer is stored for each day of the offer:
//
//   accepted      They took it, or were booked for it.
//   rejected      They said no, to this many `days` at once.
//   released      They were taken off it.
//   rejected_run  They said no to a longer run that it was part of. It is on their list, and they get no push.

const ANSWER_AGAIN = `on conflict (job_id, user_id) do update
  set response = excluded.response, reason = excluded.reason, at = excluded.at, days = excluded.days`;

const WEAKEST_FIRST = ['rejected_run', 'rejected', 'released'];

const store = (tx, days, answers) =>
  tx.insertMany(
    'job_responses',
    days.flatMap((day) => answers.map((answer) => ({ job_id: day.id, ...answer }))),
    ANSWER_AGAIN,
  );

export const recordAnswer = (tx, days, user_id, response, reason = null) =>
  store(tx, days, [{ user_id, response, reason, at: tx.now(), days: days.length }]);

/** For days that are now offered `atOnce` at a time. A no to a run is not a no to a part of it. */
export const softenAnswers = (tx, days, atOnce) =>
  sql`update job_responses set response = 'rejected_run'
    where job_id ${tx.anyOf(idsOf(days))} and response = 'rejected' and days > ${atOnce}`.execute(tx.db);

/** Gives every day of an `offer` each teacher's firmest no to any of the `originals`. */
export async function carryAnswers(tx, originals, offer) {
  const answers = await all(
    tx,
    sql`select distinct user_id, response, reason, at, days from job_responses
      where job_id ${tx.anyOf(idsOf(originals))} and response <> 'accepted' order by days desc`,
  );
  answers.sort((a, b) => WEAKEST_FIRST.indexOf(a.response) - WEAKEST_FIRST.indexOf(b.response));
  await store(tx, offer, [...new Map(answers.map((answer) => [answer.user_id, answer])).values()]);
}
