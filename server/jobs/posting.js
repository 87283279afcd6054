import { sql } from 'kysely';
import { formatDate } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { conflict, invalid } from '../errors.js';
import { checkDate, checkSchool, lastYearOf } from './checks.js';
import { bookDays } from './filling.js';
import { askFirst } from './first-refusal.js';
import { followOffers } from './follow-ups.js';
import { alertToNew } from './match-changes.js';
import { newOffer } from './offers.js';
import { planIn } from './plans.js';
import { idsOf, isStanding, jobInCover, lockJob, pick, sameIn, SHARED } from './rows.js';

const FROM_FORM = SHARED.filter((name) => name !== 'lesson_plan_path');

const datesOf = (form) => form.dates ?? [form.date];

/** The days that a form describes, unchecked. */
export const draftDays = (form, more) =>
  newOffer({ ...pick(form, FROM_FORM), last_year_group: lastYearOf(form), ...more }, datesOf(form));

/** Alerts the teachers of days that have just been stored, with the matching lock held. */
export async function offerDays(tx, days, options) {
  await alertToNew(tx, idsOf(days), options);
  await followOffers(tx, days);
  tx.publish({ type: 'desk' });
}

/** The ids of the days that an earlier request with this key made, if it was the same request. */
async function madeBefore(tx, user, form, key, isSame) {
  const earlier =
    key && (await first(tx, sql`select id from jobs where created_by = ${user.id} and idempotency_key = ${key}`));
  if (!earlier) return undefined;
  const job = await jobInCover(tx, earlier.id);
  const days = job.history.filter((day) => day.offer_id === job.offer_id);
  const same = isSame(job) && days.map((day) => day.date).join() === datesOf(form).join();
  if (same && (!form.book_user_id || form.book_user_id === job.assigned_to)) return idsOf(days);
  throw conflict('already_posted', 'This job was already posted with other details. Edit it from Jobs');
}

/** Checks and stores a form's days, books or offers them, and returns their ids. */
async function post(tx, user, days, form, key = null) {
  for (const day of days) checkDate(tx, day, { mayBeOver: Boolean(form.book_user_id), ofRun: Boolean(form.dates) });
  await checkSchool(tx, days[0].school_id);
  days[0].idempotency_key = key;
  await tx.insertMany('jobs', days);

  if (form.book_user_id)
    await bookDays(tx, user, days, { user_id: form.book_user_id, told: form.told }, 'book_user_id');
  else {
    if (form.first_user_ids?.length) await askFirst(tx, days, form);
    await offerDays(tx, days);
  }
  return idsOf(days);
}

/** Begins a cover, and returns the ids of its days. A repeat with the same `key` makes nothing. */
export async function createJob(tx, user, form, key) {
  await tx.lockMatching();
  const earlier = await madeBefore(tx, user, form, key, (job) => sameIn(FROM_FORM, job, draftDays(form)[0]));
  if (earlier) return earlier;
  return post(tx, user, draftDays(form, { created_by: user.id, lesson_plan_path: await planIn(tx, form) }), form, key);
}

/** The last day of a cover. If it was ended early, or is the rest of one that was cut short, it has the whole day's times. */
function lastDayOf({ cover, history }) {
  const last = cover.findLast((day) => day.status !== 'cancelled') ?? cover.at(-1) ?? history.at(-1);
  const originalOf = (copy) => history.find((day) => day.replaced_by === copy.id);
  let whole = last;
  for (let day = last; day; day = originalOf(day)) if (day.ends_at === whole.starts_at) whole = day;
  return { ...last, ...pick(whole, ['slot', 'start_time']), end_time: last.planned_end ?? last.end_time };
}

/** Adds days to a job's cover, with the details of its last, and returns their ids. */
export async function extendCover(tx, user, id, form, key) {
  await tx.lockMatching();
  const earlier = await madeBefore(tx, user, form, key, ({ history }) => idsOf(history).includes(id));
  if (earlier) return earlier;

  const job = await lockJob(tx, id, form);
  const covered = job.history.find((day) => isStanding(day) && form.dates.includes(day.date));
  if (covered) throw invalid({ dates: `${formatDate(covered.date)} is already one of these days` });
  const details = { ...pick(lastDayOf(job), [...SHARED, 'cover_id']), created_by: user.id };
  return post(tx, user, newOffer(details, form.dates), form, key);
}
