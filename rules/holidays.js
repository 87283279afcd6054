import { addDays, formatDate, weekdayOf } from './time.js';

// A holiday is `{from, to, label}`, both dates included. Holidays only set defaults: a job on one is never refused.

export const holidayOn = (date, holidays) => holidays.find(({ from, to }) => from <= date && date <= to);

export const isSchoolDay = (date, holidays) => weekdayOf(date) < 5 && !holidayOn(date, holidays);

export function nextSchoolDay(date, holidays = []) {
  let next = addDays(date, 1);
  while (!isSchoolDay(next, holidays)) next = addDays(next, 1);
  return next;
}

/** "Mon 15 Feb to Fri 19 Feb", or the one day. */
export const datesOf = ({ from, to }) => [...new Set([from, to])].map((date) => formatDate(date)).join(' to ');
