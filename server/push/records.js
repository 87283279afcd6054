import { headlineOf, travelOf } from '../../rules/wording.js';
import { flag, maybe, record, text } from '../http/replies.js';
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
});

/** What the notification n is about: a run, or else a job. A teacher has one match, and one live notice, for each. */
export const TOPIC = 'coalesce(n.run_id, n.job_id)';

// SQLite uses an index on an expression for `in`, but not for `=` with a text column.
const alertAbout = (topic) =>
  `(select n.id from notifications n where n.kind = 'match' and ${TOPIC} in (${topic}) and n.user_id = m.user_id)`;

/**
 * The id of teacher m.user_id's alert to the job m.id, alone or as a day of the run that it was posted in. Asked for
 * both at once, PostgreSQL would read all the teacher's notifications.
 */
export const ALERT_ID = `coalesce(${alertAbout('m.id')}, case when m.series_id is not null then ${alertAbout('m.series_id')} end)`;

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
