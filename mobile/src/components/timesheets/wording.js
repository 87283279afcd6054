import { DAY_STATUSES, hoursOf, NAMELESS } from '@rules/claims';
import { addDays, formatDate, formatInstant } from '@rules/time';
import { countOf } from '@rules/wording';

export const nameOn = (day) => day.teacher_name ?? NAMELESS;

export const whoseOf = (day) =>
  [nameOn(day), formatDate(day.job.date), day.hours && hoursOf(day.hours)].filter(Boolean).join(' · ');

export const rangeOf = ({ from, to }) => (from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`);

export const weekFrom = (monday) => ({ from: monday, to: addDays(monday, 6) });

/** What a total has besides approved hours, each part with its tone. */
export const remaindersOf = ({ waiting_hours, missing, upcoming }) =>
  [
    waiting_hours && [`${hoursOf(waiting_hours)} waiting`, 'news'],
    missing && [`${countOf(missing, 'timesheet')} missing`, 'bad'],
    upcoming && [`${countOf(upcoming, 'day')} not finished`, 'plain'],
  ].filter(Boolean);

/** What stands out in a pay run, or in a teacher's part of it. */
export const marksOf = ({ late, corrections }) =>
  [late && [countOf(late, 'late day'), 'warn'], corrections && [countOf(corrections, 'correction'), 'warn']].filter(
    Boolean,
  );

export const remarksOf = (total) => [...marksOf(total), ...remaindersOf(total)];

/** Such parts as one line, after any `leading` words. */
export const lineOf = (parts, ...leading) => [...leading, ...parts.map(([words]) => words)].join(' · ');

export const totalOf = (total) => lineOf(remaindersOf(total), `${hoursOf(total.approved_hours)} approved`);

export const sizeOf = ({ hours, teachers }) => `${hoursOf(hours)} for ${countOf(teachers, 'teacher')}`;

export const byWhom = (name, at) => `by ${name ?? NAMELESS.toLowerCase()}, ${formatInstant(at)}`;

/** Decisions made in the first release have no author or time. */
export function decisionOf({ status, hours, note, decided_by_name, decided_at }) {
  const what =
    status === 'not_worked' ? ['Marked as not worked'] : [DAY_STATUSES[status], hours && `at ${hoursOf(hours)}`];
  const who = decided_at && byWhom(decided_by_name, decided_at);
  return [[...what, who].filter(Boolean).join(' '), note].filter(Boolean).join('\n');
}
