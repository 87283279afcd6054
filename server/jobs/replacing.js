import { sql } from 'kysely';
import { REFUSALS } from '../../rules/catalogue.js';
import { slotFor } from '../../rules/slots.js';
import { all } from '../db/queries.js';
import { conflict } from '../errors.js';
import { recordResponse, setHolder } from './bookings.js';
import { changeDays, updateJobs } from './changes.js';
import { applyChanges, minuteWithin } from './editing.js';
import { newDays, offerDays } from './posting.js';
import { rematch } from './rematch.js';
import { daysFrom, describe, lockJob, pick, refuseIfTimesheet, SHARED } from './rows.js';

// There is one push for a teacher and a job, so a job that loses its holder is posted afresh, which alerts everyone.

const markOff = (tx, user_id, days) =>
  rematch(tx, { user_id }, 'none', async () => {
    const marks = [...new Set(days.map((day) => day.date))].map((date) => ({ date, user_id, slot: 'none' }));
    await tx.insertMany('availability', marks, 'on conflict (date, user_id) do update set slot = excluded.slot');
  });

/** Posts a copy of each of `days`, as one run where they are alike. Whoever turned one down or left it is not offered it. */
async function postCopies(tx, days, created_by) {
  const alike = new Map();
  for (const day of days) {
    const key = JSON.stringify(pick(day, SHARED));
    alike.set(key, [...(alike.get(key) ?? []), day]);
  }
  const ids = [];
  for (const originals of alike.values()) {
    const copies = newDays(
      { ...pick(originals[0], SHARED), cover_id: originals[0].cover_id, created_by },
      originals.map((day) => day.date),
    );
    await offerDays(tx, copies, async () => {
      for (const [index, original] of originals.entries()) {
        const copy = copies[index];
        await sql`insert into job_responses (job_id, user_id, response, reason, at)
          select ${copy.id}, user_id, response, reason, at from job_responses
          where job_id = ${original.id} and response <> 'accepted'`.execute(tx.db);
        if (original.assigned_to) await recordResponse(tx, [copy], original.assigned_to, 'released');
      }
    });
    ids.push(...copies.map((copy, index) => [originals[index].id, copy.id]));
  }
  return new Map(ids);
}

/** Takes these days of a locked job's run from their holder, who keeps any part that they have worked. */
async function replaceDays(tx, job, days, { reason, told, created_by = null }) {
  await refuseIfTimesheet(tx, days);
  const cut = minuteWithin(job, tx.now());
  const whole = cut ? days.filter((day) => day.id !== job.id) : days;
  const rest = cut ? [{ ...job, start_time: cut, slot: restSlot(job, cut) }] : [];

  const copies = await postCopies(tx, [...rest, ...whole], created_by);
  const link = (day) => updateJobs(tx, [day], { replaced_by: copies.get(day.id) });
  if (cut) {
    await link(job);
    await applyChanges(tx, job, [job], { end_time: cut }, { told });
  }
  async function release() {
    await setHolder(tx, whole, { status: 'cancelled', reason });
    for (const day of whole) await link(day);
  }
  if (whole.length) await changeDays(tx, job, whole, release, { told });
  return copies.get(job.id);
}

/** The rest of a full day that is all in the afternoon suits teachers who are free only then. */
const restSlot = (job, start_time) => slotFor({ ...job, start_time, slot: job.slot === 'full' ? 'pm' : job.slot });

/** Ends a booked job for its holder and posts a fresh one, whose id it returns. */
export async function replaceJob(tx, coordinator, id, { revision, following, unavailable, told }) {
  const job = await lockJob(tx, id, revision);
  if (job.replaced_by) throw conflict('replaced', 'This job has already been replaced');
  if (job.status === 'cancelled') throw conflict('cancelled', REFUSALS.cancelled);
  if (job.status === 'open') throw conflict('not_booked', 'Nobody holds this job, so there is nobody to replace');
  if (job.ends_at <= tx.now()) throw conflict('expired', REFUSALS.expired);

  const days = daysFrom(job, following);
  if (unavailable) {
    await markOff(tx, job.assigned_to, days);
    tx.publish({ type: 'changed', user_ids: [job.assigned_to] });
  }
  return replaceDays(tx, job, days, { reason: 'replaced', told, created_by: coordinator.id });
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
    const job = await lockJob(tx, id);
    // It went with an earlier day of its run.
    if (job.replaced_by) continue;
    const days = daysFrom(job, true);
    await replaceDays(tx, job, days, { reason });
    replaced.push(...days.map(describe));
  }
  return replaced;
}
