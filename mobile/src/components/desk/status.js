import { NAMELESS } from '@rules/claims';

/** Why a job needs a coordinator, by the API's names, most urgent first. */
export const NEEDS = {
  unseen: 'Change not seen',
  started: 'Started',
  starts_soon: 'Starts soon',
  all_said_no: 'All said no',
  nobody_free: 'Nobody free',
  matches_nobody: 'Matches nobody',
};

/** Whether waiting will not fill it. */
export const isStuck = (job) => ['matches_nobody', 'nobody_free', 'all_said_no'].includes(job.needs);

const isBooked = (job) => ['assigned', 'completed'].includes(job.status);
export const holderOf = (job) => (isBooked(job) ? (job.teacher?.name ?? NAMELESS) : undefined);

/** A job's state in a word, with its tone. */
export function stateOf(job) {
  if (job.unfilled) return ['Unfilled', 'bad'];
  if (job.status === 'open') return ['Open', 'news'];
  if (job.status === 'cancelled') return [job.replaced_by ? 'Replaced' : 'Cancelled', 'plain'];
  return [job.status === 'assigned' ? 'Booked' : 'Completed', 'good'];
}

/** What a job needs or, if nothing, its state. */
export const statusOf = (job) =>
  job.needs ? [NEEDS[job.needs], ['started', 'unseen'].includes(job.needs) ? 'bad' : 'warn'] : stateOf(job);

export const placeInRun = ({ run }) => run && `Day ${run.position} of ${run.count}`;

/** The days of its run that `following` would take as well: the later ones in the same state and hands. */
export const laterDaysOf = (job) =>
  (job.run_days ?? []).filter(
    (day) =>
      day.date > job.date &&
      (isBooked(job) ? isBooked(day) && day.teacher_name === job.teacher?.name : day.status === job.status),
  );

/** The banner for a job that has just gone out or been changed. */
export const outcomeOf = (job, title) =>
  job.status === 'open' && ['matches_nobody', 'nobody_free'].includes(job.needs)
    ? { tone: 'warn', title: `${title}, but ${job.needs === 'nobody_free' ? 'nobody is free' : 'it matches nobody'}` }
    : { tone: 'good', title };
