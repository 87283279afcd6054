import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { first } from '../db/queries.js';
import { conflict, invalid } from '../errors.js';
import { checkDate, checkSchool, lastYearOf, withInstants } from './checks.js';
import { bookDays } from './filling.js';
import { followOffers } from './follow-ups.js';
import { matchNew } from './rematch.js';
import { idsOf, jobInRun, pick, sameIn, SHARED } from './rows.js';

const FROM_FORM = SHARED.filter((name) => name !== 'lesson_plan_path');

/** The open rows, not yet stored, of a job with these details on each of `dates`. Several make a run. */
export function newDays(details, dates) {
  const run_id = dates.length > 1 ? newId() : null;
  const shared = { lesson_plan_path: null, ...details, status: 'open', version: 1, run_id, series_id: run_id };
  const ids = dates.map(() => newId());
  return ids.map((id, index) =>
    withInstants({
      cover_id: ids[0],
      ...shared,
      id,
      offer_id: run_id ?? id,
      date: dates[index],
      idempotency_key: null,
    }),
  );
}

export const datesOf = (form) => form.dates ?? [form.date];

/** The days that a form describes, unchecked. */
export const draftDays = (form, more) =>
  newDays({ ...pick(form, FROM_FORM), last_year_group: lastYearOf(form), ...more }, datesOf(form));

/** Stores new days and alerts their teachers. `also` makes any other change that decides who matches them. */
export async function offerDays(tx, days, also) {
  await matchNew(tx, idsOf(days), async () => {
    await tx.insertMany('jobs', days);
    await also?.();
  });
  await followOffers(tx, days);
  tx.publish({ type: 'desk' });
}

async function postedBefore(tx, user, form, key) {
  const earlier = await first(tx, sql`select id from jobs where created_by = ${user.id} and idempotency_key = ${key}`);
  if (!earlier) return undefined;
  const job = await jobInRun(tx, earlier.id);
  const same =
    sameIn(FROM_FORM, job, draftDays(form)[0]) && job.run.map((day) => day.date).join() === datesOf(form).join();
  if (same && (!form.book_user_id || form.book_user_id === job.assigned_to)) return job.id;
  throw conflict('already_posted', 'This job was already posted with other details. Edit it from Jobs');
}

async function planOf(tx, id) {
  const source = await first(tx, sql`select lesson_plan_path from jobs where id = ${id}`);
  if (!source) throw invalid({ plan_from: 'The job with that lesson plan could not be found' });
  return source.lesson_plan_path;
}

/** Returns the id of the job, or of the run's first day. A repeat with the same `key` makes nothing. */
export async function createJob(tx, user, form, key = null) {
  await tx.lockMatching();
  const earlier = key && (await postedBefore(tx, user, form, key));
  if (earlier) return earlier;

  const days = draftDays(form, {
    created_by: user.id,
    lesson_plan_path: form.plan_from && (await planOf(tx, form.plan_from)),
  });
  for (const day of days) checkDate(tx, day, { mayBeOver: Boolean(form.book_user_id), ofRun: Boolean(form.dates) });
  await checkSchool(tx, form.school_id);
  days[0].idempotency_key = key;

  if (form.book_user_id) {
    await tx.insertMany('jobs', days);
    await bookDays(tx, user, days, form.book_user_id, 'book_user_id');
  } else await offerDays(tx, days);
  return days[0].id;
}
