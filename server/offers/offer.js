import { sql } from 'kysely';
import { REFUSALS } from '../../rules/catalogue.js';
import { makeOfferLinks } from '../accounts/offer-links.js';
import { digest } from '../accounts/secrets.js';
import { isTeacher } from '../accounts/users.js';
import { all, first } from '../db/queries.js';
import { conflict, found, Refusal } from '../errors.js';
import { acceptJob, refuseIfTaken, rejectJob } from '../jobs/respond.js';
import { readJob } from '../jobs/teacher-view.js';
import { markOpened } from '../push/inbox.js';

const dead = () =>
  Object.assign(new Refusal(404, 'not_found', 'The job may be over or no longer on offer. Your jobs are in the app.'), {
    title: 'This link no longer works',
  });

/** The job as this teacher may see it, or undefined if they may not. */
const jobFor = (ctx, user, jobId) =>
  readJob(ctx, user, jobId).catch((error) => (error.statusCode === 404 ? undefined : Promise.reject(error)));

export async function shareOffer(tx, jobId, user_id) {
  found(await first(tx, sql`select 1 from jobs where id = ${jobId}`), 'job');
  found(await isTeacher(tx, user_id), 'teacher');
  const job = await jobFor(tx, { id: user_id }, jobId);
  if (!job) throw conflict('not_matched', 'This job does not match that teacher. You can book them instead');
  if (job.ends_at <= tx.now()) throw conflict('expired', REFUSALS.expired);
  const [{ url }] = await makeOfferLinks(tx, [{ user_id, job }]);
  return { url };
}

/** The job that a link opens, if any. One to a run moves on when its own day is over, or was cancelled while on offer. */
export async function dayOf(ctx, { user_id, job_id, run_id, ends_at, status }) {
  const own = ends_at > ctx.now() ? job_id : undefined;
  if (!run_id || (own && status !== 'cancelled')) return own;
  if (own && (await first(ctx, sql`select 1 from bookings where job_id = ${own} and user_id = ${user_id}`))) return own;
  const next = await first(
    ctx,
    sql`select id from jobs where run_id = ${run_id} and ends_at > ${ctx.now()} and status <> 'cancelled'
      order by starts_at limit 1`,
  );
  return next?.id ?? own;
}

async function findLink(ctx, secret) {
  const link = await first(
    ctx,
    sql`select l.user_id, l.job_id, j.run_id, j.ends_at, j.status from offer_links l
      join users u on u.id = l.user_id join jobs j on j.id = l.job_id
      where l.secret_hash = ${digest(secret)} and u.role = 'teacher'`,
  );
  const jobId = link && (await dayOf(ctx, link));
  if (!jobId) throw dead();
  return { user: { id: link.user_id }, jobId };
}

async function followLink(ctx, secret) {
  const { user, jobId } = await findLink(ctx, secret);
  const job = await jobFor(ctx, user, jobId);
  if (!job) throw dead();
  // A run's notice may be about another of its days.
  const news = job.notice && job.notice.job_id !== job.id && (await jobFor(ctx, user, job.notice.job_id));
  return { user, job: news || job };
}

/** The link's job as it is now, with the days of its run that are on offer or that the teacher holds. */
export async function readOffer(ctx, secret) {
  const { user, job } = await followLink(ctx, secret);
  if (job.state !== 'yours' || !job.run_id) return { job, days: job.days ?? [] };
  const days = await all(
    ctx,
    sql`select date, start_time, end_time from jobs
      where assigned_to = ${user.id} and ends_at > ${ctx.now()} and run_id = ${job.run_id} order by starts_at`,
  );
  return { job, days };
}

/** Answers dead links, and those who lost the race for a job, without their queueing for a lock. */
export async function refuseIfHopeless(ctx, secret, { answer }) {
  const { user, jobId } = await findLink(ctx, secret);
  if (answer === 'accept') await refuseIfTaken(ctx, user, jobId);
}

/** Each answer names what the page showed, and is refused if that is no longer so. */
export async function answerOffer(tx, secret, { answer, job_id, version, notice_id, reason }) {
  const { user, job } = await followLink(tx, secret);
  const changed = conflict('changed', REFUSALS.changed);
  if (job_id && job_id !== job.id) throw changed;
  if (answer === 'accept') return acceptJob(tx, user, job.id, version);
  if (answer === 'reject') return rejectJob(tx, user, job.id, reason);
  if (!job.notice) return undefined;
  if (job.notice.id !== notice_id || job.version !== version) throw changed;
  return markOpened(tx, user, { id: notice_id });
}
