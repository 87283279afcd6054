import { hoursOf, NAMELESS } from '@rules/claims';
import { addDays, formatDate } from '@rules/time';

export const nameOn = (day) => day.teacher_name ?? NAMELESS;

export const claimOf = ({ actual_start, actual_end, break_min }) =>
  `${actual_start}–${actual_end}, ${break_min ? `${break_min} min break` : 'no break'}`;

export const rangeOf = ({ from, to }) => (from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`);

export const weekFrom = (monday) => ({ from: monday, to: addDays(monday, 6) });

/** "13 hours approved · 6.5 waiting · 1 missing". */
export const totalOf = ({ approved_hours, waiting_hours, missing, upcoming }) =>
  [
    `${hoursOf(approved_hours)} approved`,
    waiting_hours && `${waiting_hours} waiting`,
    missing && `${missing} ${missing === 1 ? 'timesheet' : 'timesheets'} missing`,
    upcoming && `${upcoming} not finished`,
  ]
    .filter(Boolean)
    .join(' · ');
