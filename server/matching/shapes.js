import { flag, listOf, maybe, record, text, whole } from '../http/replies.js';

// The fields of a job in a reply. See present.js.

export const JOB = {
  id: text,
  version: whole,
  revision: whole,
  school_id: text,
  school: record({ id: text, name: text, type: text, address: text, revision: whole }),
  subject: text,
  year_group: whole,
  last_year_group: maybe(whole),
  date: text,
  slot: text,
  start_time: text,
  end_time: text,
  starts_at: text,
  ends_at: text,
  cover_id: text,
  run_id: maybe(text),
  days: maybe(listOf(record({ id: text, date: text }))),
  first_until: maybe(text),
  status: text,
  assigned_to: maybe(text),
  notes: maybe(text),
  lesson_plan_path: maybe(text),
};

const { id, subject, year_group, last_year_group, date, start_time, end_time } = JOB;

/** The fields of a job that word a line about it. */
export const JOB_IN_BRIEF = { id, subject, year_group, last_year_group, date, start_time, end_time };

/** A condition that does not hold. See conditions.js. */
export const REASON = record({ code: text, words: text, blocks: flag });

export const TEACHER_JOB = {
  ...JOB,
  state: text,
  travel_min: maybe(whole),
  travel_mode: maybe(text),
  travel_estimated: flag,
  favourite: flag,
  clash: flag,
  clash_date: maybe(text),
  short_by_min: maybe(whole),
};
