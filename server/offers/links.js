import { sql } from 'kysely';
import { REFUSALS } from '../../rules/catalogue.js';
import { heldLately, makeOfferLinks } from '../accounts/offer-links.js';
import { digest } from '../accounts/secrets.js';
import { isTeacher } from '../accounts/users.js';
import { first } from '../db/queries.js';
import { conflict, found, Refusal } from '../errors.js';
import { readJob } from '../jobs/teacher-view.js';

// Whom an offer link stands for, which day it opens, and how long it lasts.

export const deadLink = () =>
  Object.assign(new Refusal(404, 'not_found', 'The job may be over or no longer on offer. Your jobs are in the app.'), {
    title: 'This link no longer works',
  });

/** The job as this teacher may see it, or undefined if they may not. */
export const jobFor = (ctx, user, jobId) =>
  readJob(ctx, user, jobId).catch((error) => (error.statusCode === 404 ? undefined : Promise.reject(error)));

/** This job's id while it is to come. A run moves on to its next day when this one is over or cancelled. */
export async function comingDay(ctx, jobId) {
  const day = await first(
    ctx,
    sql`select id from jobs where offer_id = (select offer_id from jobs where id = ${jobId}) and ends_at > ${ctx.now()}
      order by status = 'cancelled', id <> ${jobId}, starts_at limit 1`,
  );
  return day?.id;
}

export const isAlive = async (ctx, { user_id, job_id }) =>
  Boolean((await comingDay(ctx, job_id)) ?? (await first(ctx, heldLately(user_id, job_id, ctx.now()))));

/** The link's teacher and job. With `day`, the job is that other day of its cover. */
export async function findLink(ctx, secret, day) {
  const link = await first(
    ctx,
    sql`select l.user_id, l.job_id, d.id as day from offer_links l join users u on u.id = l.user_id
      join jobs j on j.id = l.job_id join jobs d on d.id = coalesce(${day ?? null}, j.id) and d.cover_id = j.cover_id
      where l.secret_hash = ${digest(secret)} and u.role = 'teacher'`,
  );
  if (!link || !(await isAlive(ctx, link))) throw deadLink();
  return { user: { id: link.user_id }, jobId: link.day, chosen: Boolean(day) };
}

export async function shareOffer(tx, job_id, user_id) {
  found(await first(tx, sql`select 1 from jobs where id = ${job_id}`), 'job');
  found(await isTeacher(tx, user_id), 'teacher');
  const job = await jobFor(tx, { id: user_id }, job_id);
  if (!job) throw conflict('not_matched', 'This job does not match that teacher. You can book them instead');
  if (!(await isAlive(tx, { user_id, job_id }))) throw conflict('expired', REFUSALS.expired);
  const [{ url }] = await makeOfferLinks(tx, [{ user_id, job }]);
  return { url };
}
