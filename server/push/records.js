import { headlineOf, travelOf } from '../../rules/wording.js';

/**
 * Returns the function that makes a notification's record. A match stores no text: it is worded from `job`, the job as
 * it is now, so that it cannot be out of date. Each job's headline is worked out once, however many teachers get it.
 */
export function recordMaker() {
  const headlines = new Map();
  return function recordOf({ id, user_id, job_id, kind, title, body, sent_at, read }, job) {
    if (kind === 'match') {
      if (!headlines.has(job_id)) headlines.set(job_id, headlineOf(job));
      title = headlines.get(job_id);
      body = `${job.school.name} · ${travelOf(job)}${job.clash ? ' · Clashes with a job you have' : ''}`;
    }
    return { id, user_id, job_id, kind, title, body, sent_at, read: Boolean(read), job };
  };
}
