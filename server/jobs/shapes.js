import { flag, listOf, maybe, number, pageOf, record, text, whole } from '../http/replies.js';
import { JOB, REASON, TEACHER_JOB } from '../matching/shapes.js';
import { NOTIFICATION } from '../push/records.js';
import { REACH_GROUPS } from './reach.js';

// The schemas of the replies about jobs.

const CONTACT = { user_id: text, name: maybe(text), phone: maybe(text) };

// A coordinator is given only its id, status and hours here.
const TIMESHEET = record({
  ...{ id: text, job_id: text, user_id: maybe(text), status: text, version: whole, submitted_at: text },
  ...{
    actual_start: text,
    actual_end: text,
    break_min: whole,
    hours: number,
    note: maybe(text),
    coordinator_note: maybe(text),
    by_coordinator: flag,
  },
});

const PAPERWORK = { timesheet: maybe(TIMESHEET), has_feedback: flag };

const LISTED_AT_DESK = {
  ...JOB,
  created_by: maybe(text),
  teacher: maybe(record(CONTACT)),
  unfilled: flag,
  alerted_anyone: flag,
  needs: maybe(text),
  unsound: maybe(REASON),
  replaced_by: maybe(text),
  run: maybe(record({ position: whole, count: whole })),
};

const BOOKING = record({
  ...{ user_id: maybe(text), name: maybe(text), accepted: flag, booked_by_email: maybe(text) },
  ...{ booked_at: text, booked_by_name: maybe(text), ended_at: maybe(text), end_reason: maybe(text) },
});

const DAY_OF_COVER = record({
  ...{ id: text, date: text, start_time: text, end_time: text, starts_at: text, status: text, unfilled: flag },
  ...{ replaced_by: maybe(text), assigned_to: maybe(text), teacher_name: maybe(text), unsound: maybe(REASON) },
  school_name: text,
});

const AT_DESK = {
  ...LISTED_AT_DESK,
  bookings: listOf(BOOKING),
  run_days: listOf(DAY_OF_COVER),
  cover_revision: whole,
  asked_first: listOf(record({ user_id: text, name: maybe(text), said_no: flag })),
  timesheet: maybe(TIMESHEET),
};

export const OFFER = record(TEACHER_JOB);
export const MY_JOBS = pageOf(record({ ...TEACHER_JOB, ...PAPERWORK, segment: text }));
export const DESK_JOB = record(AT_DESK);
export const FIRST_JOB_MADE = record({ ...AT_DESK, made: listOf(DAY_OF_COVER) });
export const JOB_FOR_ANY_READER = record({ ...AT_DESK, ...TEACHER_JOB, ...PAPERWORK, notice: maybe(NOTIFICATION) });

export const BOARD = pageOf(record(LISTED_AT_DESK), {
  days: listOf(record({ date: text, open: whole, booked: whole })),
});
export const WAITING = record({ jobs: whole, applications: whole, timesheets: whole });

const HEADCOUNT = { matched: whole, free: whole };
export const PREVIEW = record({ ...HEADCOUNT, days: listOf(record({ date: text, ...HEADCOUNT })) });

export const EDIT_CHECK = record({
  misfits: listOf(text),
  reasons: listOf(record({ ...REASON.properties, name: maybe(text) })),
  replaces: listOf(text),
});

const FIT = { misfits: listOf(text), reasons: listOf(REASON) };
export const USUAL_TEACHERS = pageOf(
  record({ user_id: text, name: maybe(text), days_worked: whole, last_worked: text, ...FIT }),
);

export const REACH = record(Object.fromEntries(Object.keys(REACH_GROUPS).map((group) => [group, whole])));
export const REACHED = pageOf(
  record({ ...CONTACT, reason: maybe(text), news: text, favourite: flag, travel_min: whole }),
);
export const UNOPENED = pageOf(
  record({ ...CONTACT, id: text, job_id: text, date: text, kind: text, body: text, sent_at: text, chase_until: text }),
);
