import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { TERMS } from '../../rules/terms.js';
import { first } from '../db/queries.js';
import { carryAnswers, softenAnswers } from './answers.js';
import { withInstants } from './checks.js';
import { groupsOf, idsOf, jobInCover, sameIn, SHARED, stillOffered, updateJobs } from './rows.js';

// An offer is open days that are taken together, all or none. They differ only in date, and share one version, since an
// accept names one day and takes them all. A teacher is alerted once to each offer_id.

/** A day that has been offered alone is that one offer for life. */
const newOfferId = (ids) => (ids.length > 1 ? newId() : ids[0]);

/** The rows, not yet stored, of a new offer with these details on each of `dates`. With no `cover_id`, it begins a cover. */
export function newOffer(details, dates) {
  const ids = dates.map(() => newId());
  const shared = { lesson_plan_path: null, cover_id: ids[0], ...details, offer_id: newOfferId(ids) };
  return ids.map((id, index) =>
    withInstants({ ...shared, id, date: dates[index], status: 'open', version: 1, idempotency_key: null }),
  );
}

/** Sorts days into the sets that could each be one offer. */
export function likeDays(days) {
  const sets = [];
  for (const day of days) {
    const home = sets.find((set) => sameIn(SHARED, day, set[0]) && set.every((other) => other.date !== day.date));
    if (home) home.push(day);
    else sets.push([day]);
  }
  return sets;
}

export async function offerSeparately(tx, days) {
  await updateJobs(tx, days, { offer_id: sql`id`, version: sql`version + 1` });
  await softenAnswers(tx, days, 1);
}

const wasBooked = (ctx, { offer_id }) =>
  first(ctx, sql`select 1 from jobs j join bookings b on b.job_id = j.id where j.offer_id = ${offer_id} limit 1`);

/**
 * Makes the runs of a cover proper offers again after a change. `job` is as it was read before that. Days that are now
 * unlike the rest of theirs become a new offer, and so do days that come back after their run was booked.
 */
export async function settleOffers(tx, job) {
  if (job.history.every((day) => day.offer_id === day.id)) return;
  const { history } = await jobInCover(tx, job.id);
  const version = Math.max(...history.map((day) => day.version)) + 1;
  const runDays = stillOffered(tx, history).filter((day) => day.offer_id !== day.id);

  for (const run of groupsOf(runDays, 'offer_id')) {
    const before = stillOffered(tx, job.history).filter((day) => day.offer_id === run[0].offer_id);
    const asBefore = (names) => (day) => before.some((old) => sameIn(['id', ...names], old, day));
    const untouched = asBefore([...SHARED, 'date']);
    const sets = likeDays([...run.filter(untouched), ...run.filter((day) => !untouched(day))]);

    const kept = (before.length || !(await wasBooked(tx, run[0]))) && sets.shift();
    if (kept && !kept.every(asBefore([]))) await carryAnswers(tx, kept, kept);
    if (kept && (kept.length !== before.length || !kept.every(asBefore(TERMS))))
      await updateJobs(tx, kept, { version });
    for (const days of sets) {
      await updateJobs(tx, days, { offer_id: newOfferId(idsOf(days)), version });
      await carryAnswers(tx, days, days);
      await softenAnswers(tx, days, days.length);
    }
  }
}
