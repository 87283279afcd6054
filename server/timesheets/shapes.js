import { flag, listOf, maybe, number, pageOf, record, text, whole } from '../http/replies.js';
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
const BESIDES = {
  job_id: text,
  user_id: maybe(text),
  status: text,
  note: maybe(text),
  coordinator_note: maybe(text),
  by_coordinator: flag,
};
const RATING = { rating: whole, comment: maybe(text) };
const HOURS = { approved_hours: number, waiting_hours: number, missing: whole, upcoming: whole };
const TEACHER = { user_id: maybe(text), name: maybe(text), email: maybe(text) };

/** What one pay run pays for one day. `mark` is 'late', 'correction' or null, and `sent_at` is null until it closes. */
export const PAYMENT = record({ job_id: text, date: text, hours: number, mark: maybe(text), sent_at: maybe(text) });

export const TIMESHEET = record({ ...CLAIM, ...BESIDES });

/** A booked day as coordinators see it. The claim's fields are null until there is a timesheet. */
export const DAY = record({
  ...Object.fromEntries(Object.entries(CLAIM).map(([name, schema]) => [name, maybe(schema)])),
  ...BESIDES,
  teacher_name: maybe(text),
  teacher_email: maybe(text),
  teacher_phone: maybe(text),
  job: record({ ...JOB_IN_BRIEF, slot: text, school: record({ name: text }) }),
  entered_by_name: maybe(text),
  feedback: maybe(record(RATING)),
  earlier_feedback: listOf(record({ id: text, teacher_name: maybe(text), ...RATING })),
  payments: listOf(PAYMENT),
  differences: listOf(text),
  decisions: listOf(
    record({
      version: whole,
      status: text,
      note: maybe(text),
      hours: maybe(number),
      decided_by_email: maybe(text),
      decided_by_name: maybe(text),
      decided_at: maybe(text),
    }),
  ),
});

export const APPROVALS = record({ approved: listOf(text), skipped: listOf(text) });

export const TEACHERS_HOURS = pageOf(record({ ...TEACHER, ...HOURS }), { totals: record(HOURS) });

const RUN = { number: whole, hours: number, days: whole, teachers: whole };
const REMARKS = { late: whole, corrections: whole, waiting_hours: number, missing: whole };

export const TO_PAY = pageOf(record({ ...TEACHER, hours: number, days: whole, ...REMARKS }), {
  ...RUN,
  ...REMARKS,
  version: whole,
  asks_paid_up_to: flag,
});

export const PAY_RUN = record({
  id: text,
  ...RUN,
  paid_up_to: maybe(text),
  closed_at: text,
  closed_by_name: maybe(text),
});

export const WEEKS_HOURS = pageOf(record({ week: text, ...HOURS }));

export const FEEDBACK = record({ id: text, job_id: text, user_id: text, ...RATING });

export const SCHOOL_FEEDBACK = pageOf(record({ ...FEEDBACK.properties, date: text, teacher_name: maybe(text) }), {
  count: whole,
  low: whole,
  average: maybe(number),
});
