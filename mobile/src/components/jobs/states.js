import { REFUSALS } from '@rules/catalogue';
import { formatDate } from '@rules/time';
import { isRun } from '@rules/wording';

/** What a teacher is told in place of the Accept button, by the job's state, with its tone. */
const STATES = {
  yours: ['You have this job', 'good'],
  taken: ['Taken by another teacher', 'plain'],
  overlap: [REFUSALS.overlap, 'warn'],
  cancelled: [REFUSALS.cancelled, 'bad'],
  expired: [REFUSALS.expired, 'plain'],
  not_matched: ['No longer a match for you', 'plain'],
  rejected: ['You rejected this job', 'plain'],
  released: ['You are no longer booked for this job', 'bad'],
};

/** The words and tone for a job's state, or undefined while it can be accepted. A run's clash names its day. */
export function stateWordsOf(job) {
  const named = job?.state === 'overlap' && isRun(job) && job.clash_date;
  return named ? [`${REFUSALS.overlap} on ${formatDate(job.clash_date)}`, 'warn'] : STATES[job?.state];
}
