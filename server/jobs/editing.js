import { sql } from 'kysely';
import { timeFaults } from '../../rules/slots.js';
import { TERMS } from '../../rules/terms.js';
import { formatDate, londonTime } from '../../rules/time.js';
import { all, distinct } from '../db/queries.js';
import { conflict, invalid, refuseIfStale } from '../errors.js';
import { CONDITIONS, misfitsOf, refusalOf } from '../matching/conditions.js';
import { holderFits } from '../matching/rule.js';
import { changeDays } from './changes.js';
import { checkDate, checkSchool, lastYearOf, withInstants } from './checks.js';
import { reviewFirstRefusals } from './first-refusal.js';
import { dropReminders, followBookings, followOffersAgain } from './follow-ups.js';
import { planIn, removePlanIfUnused } from './plans.js';
import { daysReached, idsOf, lockJob, pick, refuseIfTimesheet, sameIn, updateJobs } from './rows.js';
import { overruleMarks } from './unsound.js';

const TIMES = ['slot', 'start_time', 'end_time'];
const YEARS = ['year_group', 'last_year_group'];
const bookingFits = holderFits('jobs');

const touches = (changes, names) => names.some((name) => name in changes);

/** The days that an edit reaches. Those of an offer share their details. */
export function editedDays(ctx, job, following) {
  const ids = idsOf([...job.offer, ...daysReached(ctx, 'edit', job, following)]);
  return job.history.filter((day) => ids.includes(day.id));
}

/** What a form changes of a job. A form with no `last_year_group` keeps the job's, if it still can. */
export function changesOf(job, { last_year_group = job.last_year_group, ...form }) {
  const edited = { ...form, last_year_group: lastYearOf({ ...form, last_year_group }) };
  const differing = [...TERMS, 'notes'].filter((name) => edited[name] !== job[name]);
  // Half of a range would make no sense on a later day that has another.
  return pick(edited, sameIn(YEARS, edited, job) ? differing : [...differing, ...YEARS]);
}

/** Each of `days` as the changes would leave it. Only the job's own date moves. */
export const withChanges = (job, days, { date = job.date, ...shared }) =>
  days.map((day) => withInstants({ ...day, ...shared, ...(day.id === job.id && { date }) }));

/**
 * Of the misfits between an edited day and its holder, those that `changes` to the job can have caused. Moving it to a
 * coming date books them afresh, so everything that blocks counts.
 */
export function misfitsCaused(ctx, job, { date, ...shared }, fit) {
  const own = date && fit.job_id === job.id ? { date, ...shared } : shared;
  const afresh = own.date && fit.ends_at > ctx.now();
  return misfitsOf(fit).filter((name) => touches(own, CONDITIONS[name].fields) || (afresh && CONDITIONS[name].blocks));
}

/** For booked days whose terms have just changed. */
async function checkHolders(tx, job, booked, changes) {
  const fits = await all(
    tx,
    sql`select * from ${bookingFits(tx)} as f where job_id ${tx.anyOf(idsOf(booked))} order by date`,
  );
  const overruled = [];
  for (const fit of fits) {
    const misfits = misfitsCaused(tx, job, changes, fit);
    const refusal = refusalOf(fit, misfits);
    if (refusal) throw refusal;
    if (misfits.includes('availability')) overruled.push({ id: fit.job_id });
  }
  await overruleMarks(tx, overruled);
  await reviewFirstRefusals(tx, { user_ids: distinct(booked, 'assigned_to') });
}

/** Applies `changes`, which have been checked, to these days of a locked job's cover. */
export async function applyChanges(tx, job, days, changes, { told } = {}) {
  const edited = withChanges(job, days, changes);
  const reworded = edited.filter((day, index) => !sameIn(TERMS, day, days[index]));
  const moved = edited.filter((day, index) => !sameIn(['starts_at', 'ends_at'], day, days[index]));
  const having = (status, some) => some.filter((day) => day.status === status);

  async function change() {
    for (const day of edited) {
      const version = day.version + Number(reworded.includes(day));
      await updateJobs(tx, [day], { ...pick(day, [...Object.keys(changes), 'starts_at', 'ends_at']), version });
    }
    const booked = having('assigned', reworded);
    if (booked.length) await checkHolders(tx, job, booked, changes);
  }
  await changeDays(tx, job, days, change, { told, sameMatches: !having('open', reworded).length });
  const ahead = moved.filter((day) => day.ends_at > tx.now());
  await dropReminders(tx, ahead);
  await followOffersAgain(tx, having('open', moved));
  await followBookings(tx, having('assigned', moved));
  const oldPlans = 'lesson_plan_path' in changes ? distinct(days, 'lesson_plan_path').filter(Boolean) : [];
  for (const file of oldPlans) await removePlanIfUnused(tx, file);
  tx.publish({ type: 'desk' });
}

async function lockForEditing(tx, id, { following, ...seen }) {
  const job = await lockJob(tx, id, seen);
  if (job.status === 'cancelled') throw conflict('cancelled', 'This job was cancelled. Reopen or duplicate it');
  const days = editedDays(tx, job, following);
  await refuseIfTimesheet(tx, days);
  return { job, days };
}

export async function editJob(tx, id, { version, revision, cover_revision, following, ...form }) {
  // A script sends back the whole job as it read it, and other days are no concern of an edit to one.
  const { job, days } = await lockForEditing(tx, id, {
    revision,
    following,
    cover_revision: following && revision && cover_revision,
  });
  refuseIfStale(version, job.version, 'Someone else has changed this job. Go back and check the new details');
  const changes = changesOf(job, form);
  if (![undefined, job.lesson_plan_path].includes(form.plan_id)) changes.lesson_plan_path = await planIn(tx, form);
  if (!Object.keys(changes).length) return;

  // Jobs were once posted with any times, and those stay as they are until someone changes them.
  for (const day of touches(changes, TIMES) ? withChanges(job, days, changes) : []) {
    const faults = timeFaults(day);
    if (faults) throw invalid(faults);
  }
  const [edited] = withChanges(job, [job], changes);
  if (edited.ends_at !== job.ends_at) checkDate(tx, edited, { mayBeOver: job.status === 'assigned' });
  if (changes.date && job.history.some((day) => day.date === changes.date && day.status !== 'cancelled')) {
    throw invalid({ date: `${formatDate(changes.date)} is already one of these days` });
  }
  if (changes.school_id) await checkSchool(tx, changes.school_id);
  await applyChanges(tx, job, days, changes);
}

/** The present minute, if it falls inside a booked job. */
export function minuteWithin(job, now) {
  const minute = `${now.slice(0, 16)}:00.000Z`;
  return job.status === 'assigned' && job.starts_at < minute && minute < job.ends_at ? londonTime(now) : undefined;
}

/** Ends a job that is under way at this minute, so that its teacher can still claim the time they worked. */
export async function endJobNow(tx, id, { revision }) {
  const { job, days } = await lockForEditing(tx, id, { revision });
  const end_time = minuteWithin(job, tx.now());
  if (!end_time) throw conflict('not_under_way', 'Only a booked job that is under way can be ended');
  await applyChanges(tx, job, days, { end_time });
  await updateJobs(tx, days, { planned_end: job.planned_end ?? job.end_time });
}

/** Swaps the plan for a stored file, or for null. */
export async function setLessonPlan(tx, id, lesson_plan_path, seen) {
  const { job, days } = await lockForEditing(tx, id, seen);
  await applyChanges(tx, job, days, { lesson_plan_path });
}
