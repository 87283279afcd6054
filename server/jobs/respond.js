import { sql } from 'kysely';
import { REFUSALS } from '../../rules/catalogue.js';
import { first } from '../db/queries.js';
import { conflict, found } from '../errors.js';
import { markOpened } from '../push/inbox.js';
import { matches } from '../matching/rule.js';
import { presentForTeacher, stateOf } from '../matching/present.js';
import { standingWith, visibleJob } from './teacher-view.js';

const refuse = (code) => conflict(code, REFUSALS[code]);

/** The one statement that gives a job to a teacher. */
const claim = (ctx, userId, jobId, version) => sql`
  update jobs set status = 'assigned', assigned_to = ${userId}
  where id = ${jobId} and status = 'open' and version = ${version}
    and exists (select 1 from ${matches(ctx)} as m where m.id = ${jobId} and m.user_id = ${userId} and m.clash = 0)
  returning id`;

async function recordResponse(tx, user, job_id, response, reason = null) {
  await tx.insertMany('job_responses', [{ job_id, user_id: user.id, response, reason, at: tx.now() }]);
  await markOpened(tx, user, { job_id });
}

/** Why the claim failed, unless it is because the teacher holds the job already. */
function refusalCode(row, version, now) {
  if (!row) return 'not_matched';
  const state = stateOf(row, now);
  if (state === 'yours') return undefined;
  if (row.status === 'assigned') return 'taken';
  if (state === 'cancelled' || state === 'expired') return state;
  if (row.version !== version) return 'changed';
  return state === 'overlap' ? state : 'not_matched';
}

export async function acceptJob(ctx, user, jobId, seenVersion) {
  // All but one of those who race for a job are answered here, without queueing for a lock.
  const job = found(await first(ctx, sql`select status, assigned_to, version from jobs where id = ${jobId}`), 'job');
  if (job.status === 'assigned' && job.assigned_to !== user.id) throw refuse('taken');
  const version = seenVersion ?? job.version;

  return ctx.write(async (tx) => {
    // Without this, two clashing accepts by one teacher would each miss the other on PostgreSQL.
    await tx.lockRow('users', user.id);
    if (await first(tx, claim(tx, user.id, jobId, version))) {
      await recordResponse(tx, user, jobId, 'accepted');
      tx.publish({ type: 'closed', job_id: jobId, reason: 'yours', user_ids: [user.id] });
      tx.publish({ type: 'changed', user_ids: [user.id] });
      tx.publish({ type: 'closed', job_id: jobId, reason: 'taken' });
      tx.publish({ type: 'desk' });
    }
    const row = await standingWith(tx, user.id, jobId);
    const code = refusalCode(row, version, tx.now());
    if (code) throw refuse(code);
    return presentForTeacher(row, tx.now());
  });
}

export const rejectJob = (ctx, user, jobId, reason) =>
  ctx.write(async (tx) => {
    await tx.lockRow('users', user.id);
    const row = await visibleJob(tx, user, jobId);
    if (stateOf(row, tx.now()) === 'yours') {
      throw conflict('held', 'You have accepted this job. Contact your coordinator to give it up');
    }
    if (!row.response) {
      await recordResponse(tx, user, jobId, 'rejected', reason);
      tx.publish({ type: 'closed', job_id: jobId, reason: 'rejected', user_ids: [user.id] });
      tx.publish({ type: 'reach', job_id: jobId });
    }
    return presentForTeacher({ ...row, response: row.response ?? 'rejected' }, tx.now());
  });
