import { headlineOf, travelOf } from '../../rules/wording.js';
import { flag, listOf, maybe, record, text } from '../http/replies.js';
import { TEACHER_JOB } from '../matching/shapes.js';

export const NOTIFICATION = record({
  id: text,
  user_id: text,
  job_id: maybe(text),
  kind: text,
  title: text,
  body: maybe(text),
  sent_at: text,
  read: flag,
  job: record(TEACHER_JOB),
  date: text,
  job_ids: listOf(text),
  reword_at: maybe(text),
  live_until: maybe(text),
});

export const recordOf = ({ id, user_id, job_id, kind, title, body, sent_at, read }) => ({
  id,
  user_id,
  job_id,
  kind,
  title,
  body,
  sent_at,
  read: Boolean(read),
});

/** A match stores no text. It is worded from `job`, as its teacher reads that now, so that it cannot be out of date. */
export const matchRecord = ({ id, user_id, sent_at, read }, job, title = headlineOf(job)) => ({
  id,
  user_id,
  job_id: job.id,
  kind: 'match',
  title,
  body: [job.school.name, job.travel_mode && travelOf(job), job.clash && 'Clashes with a job you have']
    .filter(Boolean)
    .join(' · '),
  sent_at,
  read: Boolean(read),
  job,
});
