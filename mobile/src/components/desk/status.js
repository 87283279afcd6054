import { NAMELESS } from '@rules/claims';
import { nextSchoolDay } from '@rules/holidays';
import { formatDate, londonDate } from '@rules/time';
import { spanOf } from '@rules/wording';
import { useHolidays } from '@/hooks/useHolidays';
import { useNow } from '@/hooks/useNow';

/** Why a job needs a coordinator, by the API's names, most urgent first. */
export const NEEDS = {
  unsound: 'To replace',
  unseen: 'Change not seen',
  started: 'Started',
  starts_soon: 'Starts soon',
  all_said_no: 'All said no',
  nobody_free: 'Nobody free',
  matches_nobody: 'Matches nobody',
};

/** Gives the tone of a need, by its job's `date`: red only if it cannot wait for the office's next working day. */
export function useUrgency() {
  const bankHolidays = useHolidays().filter((holiday) => holiday.bank);
  const nextWorkingDay = nextSchoolDay(londonDate(useNow()), bankHolidays);
  return ({ date }) => (date > nextWorkingDay ? 'warn' : 'bad');
}

/** Whether waiting will not fill it. */
export const isStuck = (job) => ['matches_nobody', 'nobody_free', 'all_said_no'].includes(job.needs);

/** Of a job, or of one of its cover's days. */
export const holderOf = (job) =>
  ['assigned', 'completed'].includes(job.status) ? (job.teacher?.name ?? job.teacher_name ?? NAMELESS) : undefined;

/** A job's state in a word, with its tone. */
export function stateOf(job) {
  if (job.unfilled) return ['Unfilled', 'warn'];
  if (job.status === 'open') return [job.first_until ? 'Asked first' : 'Open', 'news'];
  if (job.status === 'cancelled') return [job.replaced_by ? 'Replaced' : 'Cancelled', 'plain'];
  return [job.status === 'assigned' ? 'Booked' : 'Completed', 'good'];
}

export const placeInRun = ({ run }) => run && `Day ${run.position} of ${run.count}`;

/** The dates of some jobs: one by one, or as a span if there are more than `most`. */
export function daysIn(jobs, most = 5) {
  const dates = [...new Set(jobs.map((job) => job.date))];
  return dates.length > most ? spanOf(dates) : dates.map((date) => formatDate(date)).join(', ');
}

/** The banner for a job that has just gone out or been changed. It names the jobs that were made. */
export function outcomeOf(job, title) {
  const but = { matches_nobody: 'it matches nobody', nobody_free: 'nobody is free' }[job.needs];
  const body = job.made && daysIn(job.made);
  return but ? { tone: 'warn', title: `${title}, but ${but}`, body } : { tone: 'good', title, body };
}
