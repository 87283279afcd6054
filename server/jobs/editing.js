import { sql } from 'kysely';
import { timeFaults } from '../../rules/slots.js';
import { TERMS } from '../../rules/terms.js';
import { formatDate, londonTime } from '../../rules/time.js';
import { isTeacher } from '../accounts/users.js';
import { first } from '../db/queries.js';
import { conflict, invalid, refuseIfStale } from '../errors.js';
import { removeUploads } from '../files/uploads.js';
import { fits } from '../matching/rule.js';
import { forgetReach } from '../push/alerts.js';
import { changeDays, renewOffer, updateJobs } from './changes.js';
import { checkDate, checkSchool, lastYearOf, withInstants } from './checks.js';
import { dropReminders, followBookings, followOffersAgain } from './follow-ups.js';
import { daysFrom, idsOf, onOfferNow, lockJob, pick, refuseIfTimesheet, sameIn } from './rows.js';

const TIMES = ['slot', 'start_time', 'end_time'];
const YEARS = ['year_group', 'last_year_group'];
const jobFits = fits('jobs');

/** The days that an edit reaches. Those of a run on offer share their details. */
export const editedDays = (job, following) => (job.status === 'open' ? job.offer : daysFrom(job, following));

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

async function refuseIfClashing(tx, days) {
  const clash = await first(
    tx,
    sql`select clash_date from ${jobFits(tx)} as f
      where job_id ${tx.anyOf(idsOf(days))} and user_id = ${days[0].assigned_to} and misfit_clash = 1`,
  );
  if (clash)
    throw conflict(
      'overlap',
      `These times clash with another job that this teacher holds on ${formatDate(clash.clash_date)}`,
    );
}

/** Applies `changes`, which have been checked, to these days of a locked job's run. */
export async function applyChanges(tx, job, days, changes, options) {
  const edited = withChanges(job, days, changes);
  const reworded = edited.filter((day, index) => !sameIn(TERMS, day, days[index]));
  const moved = edited.filter((day, index) => !sameIn(['starts_at', 'ends_at'], day, days[index]));

  async function change() {
    for (const day of edited) {
      const version = day.version + Number(reworded.includes(day));
      await updateJobs(tx, [day], { ...pick(day, [...Object.keys(changes), 'starts_at', 'ends_at']), version });
    }
    if (job.assigned_to && moved.length) await refuseIfClashing(tx, moved);
    if (job.status !== 'open' || !reworded.length) return;
    await renewOffer(tx, job, onOfferNow(tx, job) ? [] : edited);
    await forgetReach(tx, days);
  }
  await changeDays(tx, job, days, change, options);
  const ahead = moved.filter((day) => day.ends_at > tx.now());
  await dropReminders(tx, ahead);
  await (job.status === 'open' ? followOffersAgain : followBookings)(tx, moved);
  tx.publish({ type: 'desk' });
}

async function lockForEditing(tx, id, { revision, following }) {
  const job = await lockJob(tx, id, revision);
  if (job.status === 'cancelled') throw conflict('cancelled', 'This job was cancelled. Reopen or duplicate it');
  const days = editedDays(job, following);
  await refuseIfTimesheet(tx, days);
  return { job, days };
}

export async function editJob(tx, id, { version, revision, following, ...form }) {
  const { job, days } = await lockForEditing(tx, id, { revision, following });
  refuseIfStale(version, job.version, 'Someone else has changed this job. Go back and check the new details');
  const changes = changesOf(job, form);
  if (!Object.keys(changes).length) return;

  // Jobs were once posted with any times, and those stay as they are until someone changes them.
  for (const day of TIMES.some((name) => name in changes) ? withChanges(job, days, changes) : []) {
    const faults = timeFaults(day);
    if (faults) throw invalid(faults);
  }
  const [edited] = withChanges(job, [job], changes);
  if (edited.ends_at !== job.ends_at) checkDate(tx, edited, { mayBeOver: job.status === 'assigned' });
  if (changes.date && job.run.some((day) => day.date === changes.date && day.status !== 'cancelled')) {
    throw invalid({ date: 'This run already has that day' });
  }
  if (changes.school_id) await checkSchool(tx, changes.school_id);
  const movedAhead = changes.date && edited.ends_at > tx.now();
  if (job.status === 'assigned' && movedAhead) await refuseIfGone(tx, edited);
  if (job.assigned_to && (movedAhead || changes.school_id)) await refuseIfBarred(tx, edited);
  await applyChanges(tx, job, days, changes);
}

async function refuseIfGone(tx, { assigned_to }) {
  if (!(await isTeacher(tx, assigned_to))) {
    throw conflict('not_a_teacher', 'This job’s teacher is no longer with the agency. Duplicate the job instead');
  }
}

async function refuseIfBarred(tx, { assigned_to: user_id, school_id }) {
  if (await first(tx, sql`select 1 from barred_teachers where school_id = ${school_id} and user_id = ${user_id}`)) {
    throw conflict('barred', 'This job’s teacher is on that school’s Do not send list');
  }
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
}

/** Swaps the plan for a stored file, or for null. Jobs can share one, so its file goes with the last of them. */
export async function setLessonPlan(tx, id, lesson_plan_path, seen) {
  const { job, days } = await lockForEditing(tx, id, seen);
  await applyChanges(tx, job, days, { lesson_plan_path });
  for (const old of new Set(days.flatMap((day) => day.lesson_plan_path ?? []))) {
    if (await first(tx, sql`select 1 from jobs where lesson_plan_path = ${old} limit 1`)) continue;
    tx.afterCommit(() => removeUploads(tx, [old]));
  }
}
