import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

// Dates are YYYY-MM-DD and times HH:MM, both as read off a clock in London. Instants are ISO strings in UTC.

const ZONE = 'Europe/London';
const DATE = 'YYYY-MM-DD';
const TYPED_DATES = ['YYYY-M-D', 'YYYY/M/D', 'D/M/YYYY', 'D-M-YYYY', 'D.M.YYYY', 'D MMM YYYY', 'D MMMM YYYY'];

export const londonDate = (instant) => moment.tz(instant, ZONE).format(DATE);
export const londonTime = (instant) => moment.tz(instant, ZONE).format('HH:mm');
export const instantOf = (date, time) => moment.tz(`${date}T${time}`, ZONE).toISOString();
export const minutesAfter = (instant, minutes) => new Date(Date.parse(instant) + minutes * 60_000).toISOString();

export const addDays = (date, days) => moment.utc(date).add(days, 'days').format(DATE);

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (date) => moment.utc(date).isoWeekday() - 1;

/** Schools are shut at weekends, so the day after a Friday is a Monday. */
export const nextSchoolDay = (date) => addDays(date, weekdayOf(date) < 4 ? 1 : 7 - weekdayOf(date));

export const formatDate = (date, pattern = 'ddd D MMM') => moment.utc(date).format(pattern);
export const formatInstant = (instant, pattern = 'D MMM YYYY, HH:mm') => moment.tz(instant, ZONE).format(pattern);

/** The YYYY-MM-DD for a date as people in the UK type it, day first; undefined if there is no such day. */
export function readDate(text) {
  // A calendar is saved as 90 dates that are already spelled this way, and trying every format on each is slow.
  if (/^20\d\d-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text)) return text;
  const unpadded = text.trim().replace(/\b0(\d)\b/g, '$1');
  const date = moment.utc(unpadded, TYPED_DATES, true);
  return date.isValid() && date.year() >= 2000 ? date.format(DATE) : undefined;
}

/** The HH:MM for 8:30, 08.30, 0830, 8 or 3:30pm; undefined for anything else. */
export function readTime(text) {
  const [, hour, minute = '00', half] = /^(\d{1,2})(?:[:.,]?(\d\d))?(am|pm)?$/i.exec(text.replace(/\s/g, '')) ?? [];
  const time = half ? moment.utc(`${hour}:${minute} ${half}`, 'h:mm a', true) : moment.utc({ hour, minute });
  return hour && time.isValid() && Number(hour) < 24 ? time.format('HH:mm') : undefined;
}

/** Hours worked, to the nearest quarter. */
export function workedHours({ actual_start, actual_end, break_min }) {
  const worked = moment.duration(actual_end).subtract(moment.duration(actual_start)).subtract(break_min, 'minutes');
  return Math.round(worked.asMinutes() / 15) / 4;
}
