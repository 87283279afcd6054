import { TRANSPORT_MODES, YEAR_GROUPS } from './catalogue.js';
import { formatDate, londonDate, londonTime } from './time.js';

// How a job is described, in alerts and on screens alike.

function yearsOf({ year_group, last_year_group }) {
  if (!(last_year_group > year_group)) return YEAR_GROUPS[year_group];
  return year_group ? `Years ${year_group}–${last_year_group}` : `Reception–Year ${last_year_group}`;
}

/** "5 days, Mon 11 to Fri 15 Jan". */
export function spanOf(dates) {
  const [from, to] = [dates[0], dates.at(-1)];
  const oneMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${countOf(dates.length, 'day')}, ${formatDate(from, oneMonth ? 'ddd D' : undefined)} to ${formatDate(to)}`;
}

/** Whether this is a run that is offered whole. `days` are those still to come. */
export const isRun = (job) => job.days?.length > 1;

export const lessonOf = (job) => `${job.subject}, ${yearsOf(job)}`;
export const timesOf = (job) => `${job.start_time}–${job.end_time}`;
export const whenOf = (job) =>
  isRun(job) ? spanOf(job.days.map((day) => day.date)) : `${formatDate(job.date)} ${timesOf(job)}`;
export const headlineOf = (job) => `${lessonOf(job)} · ${whenOf(job)}`;

/** When a first refusal ends: "07:15" if that is today, and otherwise "Tue 12 Jan 07:15". */
export function heldUntil({ first_until }, now) {
  const date = londonDate(first_until);
  return `${date === londonDate(now) ? '' : `${formatDate(date)} `}${londonTime(first_until)}`;
}

export const minutesOf = (minutes, estimated) => `${estimated ? 'about ' : ''}${minutes} min`;

export const travelOf = (job) =>
  `${minutesOf(job.travel_min, job.travel_estimated)} ${TRANSPORT_MODES[job.travel_mode].toLowerCase()}`;

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
