import { sql } from 'kysely';
import { REFUSALS } from '../../rules/catalogue.js';
import { slotFor } from '../../rules/slots.js';
import { londonDate } from '../../rules/time.js';
import { all, distinct } from '../db/queries.js';
import { conflict } from '../errors.js';
import { carryAnswers, recordAnswer, softenAnswers } from './answers.js';
import { releaseDays } from './bookings.js';
import { changeBookings } from './changes.js';
import { applyChanges, minuteWithin } from './editing.js';
import { reviewFirstRefusals } from './first-refusal.js';
import { storeMarks } from './marks.js';
import { likeDays, newOffer } from './offers.js';
import { offerDays } from './posting.js';
import { rematch } from './rematch.js';
import {
  daysReached,
  describe,
  groupsOf,
  idsOf,
  lockJob,
  pick,
  refuseIfTimesheet,
  SHARED,
  updateJobs,
} from './rows.js';

// There is one push for a teacher and an offer, so a job that loses its holder is posted afresh, which alerts everyone.

async function markOff(tx, user_id, days) {
  const own = days.filter((day) => day.assigned_to === user_id);
  const marks = distinct(own, 'date').map((date) => ({ date, slot: 'none' }));
  await rematch(tx, { user_id }, 'none', () => storeMarks(tx, user_id, marks));
  tx.publish({ type: 'changed', user_ids: [user_id] });
}

/**
 * Posts a copy of each of `days` in their cover, as one offer where they are alike, and maps the id of each to its copy.
 * Their holders are not offered them, nor is anyone who has said no to the same days.
 */
async function postCopies(tx, days, created_by) {
  const copyOf = new Map();
  for (const originals of likeDays(days)) {
    const details = { ...pick(originals[0], [...SHARED, 'cover_id']), created_by };
    const copies = newOffer(details, distinct(originals, 'date'));
    await tx.insertMany('jobs', copies);
    await carryAnswers(tx, originals, copies);
    await softenAnswers(tx, copies, copies.length);
    for (const holder of distinct(originals, 'assigned_to')) await recordAnswer(tx, copies, holder, 'released');
    originals.forEach((day, index) => copyOf.set(day.id, copies[index]));
  }
  await offerDays(tx, [...copyOf.values()], { answered: true });
  return copyOf;
}

/** The rest of a full day that is all in the afternoon suits teachers who are free only then. */
const restOf = (job, start_time) => ({
  ...job,
  start_time,
  slot: slotFor({ ...job, start_time, slot: job.slot === 'full' ? 'pm' : job.slot }),
});

/**
 * Takes a locked job and some `later` days of its cover from their holders, and returns the ids of the copies. The job's
 * holder keeps any part that they have worked, unless they are a `no_show`, and may have been `told` already.
 */
async function replaceDays(tx, [job, ...later], { reason, told, no_show, created_by = null }) {
  await refuseIfTimesheet(tx, [job, ...later]);
  const cut = !no_show && minuteWithin(job, tx.now());
  const copyOf = await postCopies(tx, [cut ? restOf(job, cut) : job, ...later], created_by);
  const link = (day) => updateJobs(tx, [day], { replaced_by: copyOf.get(day.id).id });
  if (cut) {
    await link(job);
    await applyChanges(tx, job, [job], { end_time: cut }, { told });
  }

  for (const held of groupsOf(cut ? later : [job, ...later], 'assigned_to')) {
    const missed = no_show && held[0] === job;
    async function release() {
      if (missed) await releaseDays(tx, [job], { status: 'cancelled', reason: 'no_show' });
      await releaseDays(tx, held.slice(missed ? 1 : 0), { status: 'cancelled', reason });
      for (const day of held) await link(day);
    }
    await changeBookings(tx, held, release, { told: told && held[0].assigned_to === job.assigned_to });
  }
  return [job, ...later].map((day) => copyOf.get(day.id).id);
}

/** Ends a booked job for its holder and posts a fresh one. Returns the ids of the jobs made, that one first. */
export async function replaceJob(tx, coordinator, id, { following, unavailable, told, no_show, ...seen }) {
  const job = await lockJob(tx, id, seen);
  if (job.replaced_by) throw conflict('replaced', 'This job has already been replaced');
  if (job.status === 'cancelled') throw conflict('cancelled', REFUSALS.cancelled);
  if (!job.assigned_to) throw conflict('not_booked', 'Nobody holds this job, so there is nobody to replace');
  if (job.ends_at <= tx.now() && !no_show) throw conflict('expired', REFUSALS.expired);

  const days = daysReached(tx, 'replace', job, following);
  if (unavailable) await markOff(tx, job.assigned_to, days);
  // Nobody goes on record as having missed a day that has not come.
  const missed = no_show && job.date <= londonDate(tx.now());
  return replaceDays(tx, days, { reason: 'replaced', told, no_show: missed, created_by: coordinator.id });
}

/**
 * Replaces the coming jobs of a teacher who has 'left' or been 'withdrawn', and returns their descriptions. One who is
 * withdrawn keeps a job that has started.
 */
export async function replaceJobsOf(tx, userId, reason) {
  const held = await all(
    tx,
    sql`select id from jobs where assigned_to = ${userId} and ${sql.ref(reason === 'left' ? 'ends_at' : 'starts_at')} > ${tx.now()}
      order by starts_at`,
  );
  const replaced = [];
  for (const { id } of held) {
    if (idsOf(replaced).includes(id)) continue;
    const days = daysReached(tx, 'replace', await lockJob(tx, id), true).filter((day) => day.assigned_to === userId);
    await replaceDays(tx, days, { reason });
    replaced.push(...days);
  }
  await reviewFirstRefusals(tx, { user_ids: [userId] });
  return replaced.map(describe);
}
