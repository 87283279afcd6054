import { DAY_STATUSES, hoursOf, NAMELESS } from '@rules/claims';
import { addDays, formatDate, formatInstant } from '@rules/time';
import { countOf } from '@rules/wording';

export const nameOn = (day) => day.teacher_name ?? NAMELESS;

export const claimOf = ({ actual_start, actual_end, break_min }) =>
  `${actual_start}–${actual_end}, ${break_min ? `${break_min} min break` : 'no break'}`;

export const rangeOf = ({ from, to }) => (from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`);

export const weekFrom = (monday) => ({ from: monday, to: addDays(monday, 6) });

/** What a total has besides approved hours, each part with its tone. */
export const remaindersOf = ({ waiting_hours, missing, upcoming }) =>
  [
    waiting_hours && [`${hoursOf(waiting_hours)} waiting`, 'news'],
    missing && [`${countOf(missing, 'timesheet')} missing`, 'bad'],
    upcoming && [`${countOf(upcoming, 'day')} not finished`, 'plain'],
  ].filter(Boolean);

export const totalOf = (total) =>
  [`${hoursOf(total.approved_hours)} approved`, ...remaindersOf(total).map(([words]) => words)].join(' · ');

/** Decisions made in the first release have no author or time. */
export function decisionOf({ status, hours, note, decided_by_email, decided_at }) {
  const what = [DAY_STATUSES[status], hours && `at ${hoursOf(hours)}`];
  const who = decided_at && `by ${decided_by_email ?? NAMELESS.toLowerCase()}, ${formatInstant(decided_at)}`;
  return [[...what, who].filter(Boolean).join(' '), note].filter(Boolean).join('\n');
}
