import { listOf, maybe, number, pageOf, record, text, whole } from '../http/replies.js';
import { JOB_IN_BRIEF } from '../matching/shapes.js';

const CLAIM = {
  id: text,
  actual_start: text,
  actual_end: text,
  break_min: whole,
  hours: number,
  version: whole,
  submitted_at: text,
};
const BESIDES = { job_id: text, user_id: maybe(text), status: text, note: maybe(text), coordinator_note: maybe(text) };
const RATING = { rating: whole, comment: maybe(text) };
const HOURS = { approved_hours: number, waiting_hours: number, missing: whole, upcoming: whole };

export const TIMESHEET = record({ ...CLAIM, ...BESIDES });

/** A booked day as coordinators see it. The claim's fields are null until there is a timesheet. */
export const DAY = record({
  ...Object.fromEntries(Object.entries(CLAIM).map(([name, schema]) => [name, maybe(schema)])),
  ...BESIDES,
  teacher_name: maybe(text),
  teacher_email: maybe(text),
  teacher_phone: maybe(text),
  job: record({ ...JOB_IN_BRIEF, school: record({ name: text }) }),
  feedback: maybe(record(RATING)),
  differences: listOf(text),
  decisions: listOf(
    record({
      version: whole,
      status: text,
      note: maybe(text),
      hours: maybe(number),
      decided_by_email: maybe(text),
      decided_at: maybe(text),
    }),
  ),
});

export const APPROVALS = record({ approved: listOf(text), skipped: listOf(text) });

export const TEACHERS_HOURS = pageOf(
  record({ user_id: maybe(text), name: maybe(text), email: maybe(text), ...HOURS }),
  {
    totals: record(HOURS),
  },
);

export const WEEKS_HOURS = pageOf(record({ week: text, ...HOURS }));

export const FEEDBACK = record({ id: text, job_id: text, user_id: text, ...RATING });

export const SCHOOL_FEEDBACK = pageOf(record({ ...FEEDBACK.properties, date: text, teacher_name: maybe(text) }), {
  count: whole,
  low: whole,
  average: maybe(number),
});
