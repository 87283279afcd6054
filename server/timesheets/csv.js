import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import { NAMELESS } from '../../rules/claims.js';
import { formatInstant } from '../../rules/time.js';
import { batchesOf, BOOKED, NAMED, statusAt } from './days.js';

const COLUMNS = {
  Teacher: (day) => (day.user_id ? day.name : NAMELESS),
  'Teacher id': (day) => day.user_id,
  Email: (day) => day.email,
  School: (day) => day.school,
  Date: (day) => day.date,
  'Booked start': (day) => day.start_time,
  'Booked end': (day) => day.end_time,
  'Actual start': (day) => day.actual_start,
  'Actual end': (day) => day.actual_end,
  'Break (minutes)': (day) => day.break_min,
  Hours: (day) => day.hours,
  Status: (day) => day.status,
  'Approved by': (day) => day.decided_at && (day.decided_by_email ?? NAMELESS),
  'Approved at': (day) => day.decided_at && formatInstant(day.decided_at, 'YYYY-MM-DD HH:mm'),
};
const CELLS = Object.values(COLUMNS);

// All text is quoted, so that no line break or semicolon in a name can start a cell of its own.
const FOR_EXCEL = { escape_formulas: true, quoted_string: true, record_delimiter: 'windows' };

/** The text of the CSV for a range of dates, piece by piece. */
export async function* csvOf(ctx, range) {
  // Without the byte order mark, Excel does not read the file as UTF-8.
  yield stringify([Object.keys(COLUMNS)], { ...FOR_EXCEL, quoted_string: false, bom: true });
  const select = sql`
    select j.id as job_id, j.ends_at, j.date, j.start_time, j.end_time, j.assigned_to as user_id, u.email,
      u.name, s.name as school, t.actual_start, t.actual_end, t.break_min, t.hours,
      ${statusAt(ctx.now())} as status, d.decided_at, c.email as decided_by_email
    from ${BOOKED} ${NAMED}
    left join timesheet_decisions d on d.timesheet_id = t.id and d.version = t.version and d.status = 'approved'
    left join users c on c.id = d.decided_by`;
  for await (const days of batchesOf(ctx, range, select)) {
    const rows = days.map((day) => CELLS.map((cell) => cell(day)));
    if (rows.length) yield stringify(rows, FOR_EXCEL);
  }
}
