import { AVAILABILITY_SLOTS } from './catalogue.js';
import { holidayOn } from './holidays.js';
import { LIMITS } from './limits.js';
import { addDays, formatDate, mondayOf } from './time.js';

// A teacher's calendar. `slots` maps a date to its mark.

/** Marks are about to run out from this many days before the last of them. */
export const WARNING_DAYS = 5;

// Someone who works one day a week marks no others.
const LONGEST_GAP_DAYS = 7;

const CYCLE = Object.keys(AVAILABILITY_SLOTS);

export const calendarFrom = (today) =>
  Array.from({ length: LIMITS.calendarDays }, (_, offset) => addDays(today, offset));

export const slotsOf = (days) => Object.fromEntries(days.map(({ date, slot }) => [date, slot]));
export const allMarked = (dates, slot) => Object.fromEntries(dates.map((date) => [date, slot]));

/** The marks after a tap on these dates together. Dates that differ start again from Full day. */
export function cycled(slots, dates) {
  const alike = dates.every((date) => slots[date] === slots[dates[0]]);
  return allMarked(dates, CYCLE[alike ? (CYCLE.indexOf(slots[dates[0]]) + 1) % CYCLE.length : 0]);
}

/** Where the seven days that count as `date`'s week begin: on its Monday, or today if that has gone. */
export function weekStartOf(date, today) {
  const monday = mondayOf(date);
  return monday < today ? today : monday;
}

/**
 * The marks that repeat the seven days from `start` to the end of `calendar`. A day off is never overwritten, and a
 * holiday is neither copied nor marked.
 */
export function repeated(slots, calendar, start, holidays = []) {
  const dates = calendar.filter((date) => date >= start);
  const copies = dates
    .map((date, index) => [date, dates[index % 7]])
    .filter((pair) => !pair.some((date) => holidayOn(date, holidays)))
    .map(([date, original]) => [date, slots[original]]);
  return Object.fromEntries(copies.filter(([date, slot]) => slot && slot !== slots[date] && slots[date] !== 'none'));
}

/**
 * The day on which marks run out, if there are any: the last free day, or the end of the days off that follow on from it.
 * A day off that stands further ahead does not count.
 */
export function lastMarked(slots, today) {
  const dates = Object.keys(slots).sort();
  let last = dates.findLast((date) => date >= today && slots[date] !== 'none');
  const next = dates.filter((date) => (last ? date > last : date >= today));
  for (const date of next) {
    if (date > addDays(last ?? today, LONGEST_GAP_DAYS)) break;
    last = date;
  }
  return last;
}

export const isRunningOut = (last, today) => !last || last <= addDays(today, WARNING_DAYS);

/** What a teacher whose last marked day is `last` is told. */
export function runningOutWords(last, today) {
  const end = last === today ? 'today' : `on ${formatDate(last)}`;
  return {
    title: last >= today ? `Your marked days end ${end}` : 'You have no days marked',
    body: 'You are offered jobs only on days that you mark.',
  };
}
