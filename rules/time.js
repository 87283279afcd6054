import moment from 'moment-timezone/moment-timezone.js';
import { LONDON } from './london.js';

// Dates are YYYY-MM-DD and times HH:MM, both as read off a clock in London. Instants are ISO strings in UTC.

moment.tz.add(LONDON);

const ZONE = 'Europe/London';
const DATE = 'YYYY-MM-DD';
const DAY_FIRST = ['D/M/', 'D-M-', 'D.M.', 'D-MMM-', 'D MMM ', 'D MMMM '];
const TYPED_DATES = ['YYYY-M-D', 'YYYY/M/D', ...DAY_FIRST.flatMap((start) => [`${start}YYYY`, `${start}YY`])];
const WITH_WEEKDAY = TYPED_DATES.flatMap((rest) => [`ddd ${rest}`, `dddd ${rest}`]);

export const londonDate = (instant) => moment.tz(instant, ZONE).format(DATE);
export const londonTime = (instant) => moment.tz(instant, ZONE).format('HH:mm');
export const instantOf = (date, time) => moment.tz(`${date}T${time}`, ZONE).toISOString();
export const minutesAfter = (instant, minutes) => new Date(Date.parse(instant) + minutes * 60_000).toISOString();

export const addDays = (date, days) => moment.utc(date).add(days, 'days').format(DATE);

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (date) => moment.utc(date).isoWeekday() - 1;
export const mondayOf = (date) => addDays(date, -weekdayOf(date));

const isThisYear = (date) => moment.utc(date).year() === moment.tz(ZONE).year();

/** "Tue 12 Jan", with its year if that is not this one. */
export const formatDate = (date, pattern = isThisYear(date) ? 'ddd D MMM' : 'ddd D MMM YYYY') =>
  moment.utc(date).format(pattern);
export const formatInstant = (instant, pattern = 'D MMM YYYY, HH:mm') => moment.tz(instant, ZONE).format(pattern);

/** The YYYY-MM-DD for a date as people in the UK type it, day first; undefined if there is no such day. */
export function readDate(text) {
  // A calendar is saved as 90 dates that are already spelled this way, and trying every format on each is slow.
  if (/^20\d\d-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text)) return text;
  const plain = text
    .trim()
    .toLowerCase()
    .replace(/[\s,]+/g, ' ')
    .replace(/ 0?0:00(:00)?$/, '') // As a spreadsheet writes a date.
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .replace(/\b0(\d)\b/g, '$1');
  const date = moment.utc(plain, /^\d/.test(plain) ? TYPED_DATES : WITH_WEEKDAY, true);
  return date.isValid() && date.year() >= 1950 ? date.format(DATE) : undefined;
}

const TYPED_TIME = /^(\d{1,2})(?:[:.,]?([0-5]\d))?(?:([ap])\.?m\.?)?$/;

/**
 * The HH:MM for 8:30, 08.30, 0830, 8 or 3:30pm; undefined for anything else. No school day runs from 1:00 to 6:59 in
 * the morning, so those are the afternoon unless they have a leading zero or say am.
 */
export function readTime(text) {
  const [, digits, minute, half] = TYPED_TIME.exec(text.replace(/\s/g, '').toLowerCase()) ?? [];
  let hour = Number(digits);
  if (!half) hour += /^[1-6]$/.test(digits) ? 12 : 0;
  else if (hour >= 1 && hour <= 12) hour = (hour % 12) + (half === 'p' ? 12 : 0);
  else if (!minute || hour > 12 !== (half === 'p')) return undefined;
  return hour < 24 ? `${String(hour).padStart(2, '0')}:${minute ?? '00'}` : undefined;
}

/** Hours worked, to the nearest quarter. */
export function workedHours({ actual_start, actual_end, break_min }) {
  const worked = moment.duration(actual_end).subtract(moment.duration(actual_start)).subtract(break_min, 'minutes');
  return Math.round(worked.asMinutes() / 15) / 4;
}
