import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import { hasClaim, NAMELESS } from '../../rules/claims.js';
import { formatInstant } from '../../rules/time.js';
import { inBatches } from './batches.js';
import { BOOKED, daysBetween, NAMED, statusAt } from './days.js';
import { payRun } from './pay-runs.js';
import { linesOf, totalsOf } from './to-pay.js';

// Each file's columns, as their headings and how a row fills them.

const WHO = {
  Teacher: (row) => (row.user_id ? row.name : NAMELESS),
  'Teacher id': (row) => row.user_id,
  Email: (row) => row.email,
};
const WHERE = { School: (day) => day.school_name, Date: (day) => day.date };
const claimed = (name) => (day) => (hasClaim(day) ? day[name] : null);
const CLAIM = {
  'Actual start': claimed('actual_start'),
  'Actual end': claimed('actual_end'),
  'Break (minutes)': claimed('break_min'),
  Hours: (day) => day.hours,
};

const REPORT = {
  ...WHO,
  ...WHERE,
  'Booked start': (day) => day.start_time,
  'Booked end': (day) => day.end_time,
  ...CLAIM,
  Status: (day) => day.status,
  'Approved by': (day) => day.decided_at && (day.decided_by_email ?? NAMELESS),
  'Approved at': (day) => day.decided_at && formatInstant(day.decided_at, 'YYYY-MM-DD HH:mm'),
};

const MARKS = { late: 'Late', correction: 'Correction' };

const PAY_BY_DAY = {
  ...WHO,
  ...WHERE,
  ...CLAIM,
  'Paid before': (line) => line.paid_before,
  Note: (line) => (line.settled_hours ? MARKS[line.mark] : 'Not worked'),
};

const PAY_BY_TEACHER = {
  ...WHO,
  Hours: (total) => total.hours,
  Days: (total) => total.days - total.corrections,
  Corrections: (total) => total.corrections,
};

// All text is quoted, so that no line break or semicolon in a name can start a cell of its own.
const FOR_EXCEL = { escape_formulas: true, quoted_string: true, record_delimiter: 'windows' };

async function* textOf(columns, batches) {
  // Without the byte order mark, Excel does not read the file as UTF-8.
  yield stringify([Object.keys(columns)], { ...FOR_EXCEL, quoted_string: false, bom: true });
  const cells = Object.values(columns);
  for await (const batch of batches) {
    const rows = batch.map((row) => cells.map((cell) => cell(row)));
    if (rows.length) yield stringify(rows, FOR_EXCEL);
  }
}

export const sendCsv = (reply, name, text) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
    .send(Readable.from(text, { objectMode: false }));

/** The report of a range of dates, piece by piece. */
export function csvOfDates(ctx, range) {
  const select = sql`
    select j.id as job_id, j.ends_at, j.date, j.start_time, j.end_time, j.assigned_to as user_id, u.email,
      u.name, s.name as school_name, t.actual_start, t.actual_end, t.break_min, t.hours,
      ${statusAt(ctx.now())} as status, d.decided_at, c.email as decided_by_email
    from ${BOOKED} ${NAMED}
    left join timesheet_decisions d on d.timesheet_id = t.id and d.version = t.version and d.status = 'approved'
    left join users c on c.id = d.decided_by`;
  return textOf(REPORT, daysBetween(ctx, range, select));
}

async function* paidDays(ctx, run) {
  for await (const lines of linesOf(ctx, run)) yield lines.filter((line) => line.hours);
}

/** A closed pay run's file, `by` 'day' or 'teacher'. */
export async function* csvOfPayRun(ctx, run, by) {
  if (by === 'teacher') yield* textOf(PAY_BY_TEACHER, inBatches((await totalsOf(ctx, run)).items));
  else yield* textOf(PAY_BY_DAY, paidDays(ctx, run));
  // If it has been undone meanwhile, its lines may have changed. This then throws, and the download fails.
  await payRun(ctx, run.id);
}
