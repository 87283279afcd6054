import { formatDate, instantOf, londonDate, londonTime } from './time.js';
import { countOf } from './wording.js';

// How a timesheet compares with its booking, how days add up, and how they are paid.

export const APPROVED_TOGETHER = 100;
export const LOW_RATING = 2;
export const NAMELESS = 'A deleted account';

export const TIMESHEET_STATUSES = {
  submitted: 'Submitted',
  queried: 'Queried',
  approved: 'Approved',
  not_worked: 'Not worked',
};

/** A settled day's hours are final, unless a coordinator takes the decision back. */
export const isSettled = (status) => status === 'approved' || status === 'not_worked';

/** A day that ends as not worked before anyone claims it gets a timesheet of no length. */
export const hasClaim = (timesheet) => timesheet?.actual_end > timesheet?.actual_start;

/** Where a booked day stands: its timesheet's status, or why it has none. */
export const DAY_STATUSES = {
  ...TIMESHEET_STATUSES,
  missing: 'Missing',
  upcoming: 'Not finished',
};

export const hoursOf = (hours) => `${hours < 0 ? '−' : ''}${countOf(Math.abs(hours), 'hour')}`;

export const claimOf = ({ actual_start, actual_end, break_min }) =>
  `${actual_start}–${actual_end}, ${break_min ? `${break_min} min break` : 'no break'}`;

export const PAY_FILES = { teacher: 'By teacher', day: 'By day' };
export const ASK_PAID_UP_TO = 'Say up to which date you have already paid';

export const fileOfPayRun = ({ number, closed_at }, by) => `pay-run-${number}-${londonDate(closed_at)}-by-${by}`;

/** "Sent to payroll Fri 15 Jan: 6.5 hours", or "Correction to pay: 1 hour less". */
export function paymentOf({ hours, mark, sent_at }) {
  const correction = mark === 'correction';
  const amount = correction ? `${hoursOf(Math.abs(hours))} ${hours < 0 ? 'less' : 'more'}` : hoursOf(hours);
  if (sent_at) return `Sent to payroll ${formatDate(londonDate(sent_at))}: ${amount}`;
  return `${{ late: 'Late day to', correction: 'Correction to' }[mark] ?? 'To'} pay: ${amount}`;
}

export const FUTURE_END = 'A timesheet cannot end in the future';
export const endsInFuture = (date, actual_end, now) => instantOf(date, actual_end) > now;

const minuteOf = (time) => time.slice(0, 2) * 60 + Number(time.slice(3));

const lengthOf = (minutes) =>
  [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 && `${minutes % 60} min`].filter(Boolean).join(' ');

const shift = (verb, minutes) => minutes && `${verb} ${lengthOf(Math.abs(minutes))} ${minutes < 0 ? 'early' : 'late'}`;

/** Each way in which a claim differs from its booking, in words. `accepted_at` is when the teacher tapped Accept. */
export function differencesOf({ date, start_time, end_time, actual_start, actual_end, hours, accepted_at }) {
  const over = Math.round(hours * 4 - (minuteOf(end_time) - minuteOf(start_time)) / 15) / 4;
  const ahead =
    accepted_at && Math.floor((Date.parse(accepted_at) - Date.parse(instantOf(date, actual_start))) / 60_000);
  const moved = [
    shift('Starts', minuteOf(actual_start) - minuteOf(start_time)),
    shift('Ends', minuteOf(actual_end) - minuteOf(end_time)),
  ].filter(Boolean);
  return [
    moved.length && over > 0 && `${hoursOf(over)} more than booked`,
    ...moved,
    ahead > 0 && `Starts ${lengthOf(ahead)} before the accept at ${londonTime(accepted_at)}`,
  ].filter(Boolean);
}

export const noHours = () => ({ approved_hours: 0, waiting_hours: 0, missing: 0, upcoming: 0 });

/** Adds a day to `total`. Hours are quarters, which floating point sums exactly. */
export function addDay(total, { status, hours }) {
  if (status === 'approved') total.approved_hours += hours;
  else if (status === 'missing' || status === 'upcoming') total[status]++;
  else total.waiting_hours += hours;
}
