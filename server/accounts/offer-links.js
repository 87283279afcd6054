import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { publicUrlOf } from '../config.js';
import { digest, newSecret } from './secrets.js';

// An offer link stands in for one teacher's sign-in, for one job and the rest of its cover: see offers/links.js.

// A row is kept this long after its job's last day, in case the job is moved.
const KEPT_MINUTES = 60 * 24 * 60;

const HOLDERS_MINUTES = 14 * 24 * 60;

/** A query that finds a row while the teacher has, or lately had, a day in the job's cover. */
export const heldLately = (userId, jobId, now) =>
  sql`select 1 from jobs j join jobs d on d.cover_id = j.cover_id join bookings b on b.job_id = d.id
    where j.id = ${jobId} and b.user_id = ${userId} and (d.assigned_to = b.user_id or d.id = j.id)
      and d.ends_at > ${minutesAfter(now, -HOLDERS_MINUTES)} limit 1`;

/** The rows that a sweep may delete. A cover can outlast the time that was first allowed for its link. */
export const spentOfferLinks = (now) =>
  sql`expires_at < ${now} and not exists (${heldLately(sql`offer_links.user_id`, sql`offer_links.job_id`, now)})`;

/** Takes any number of `{user_id, job}`, and gives `{url, secret_hash}` for each. */
export async function makeOfferLinks(tx, offers) {
  const secrets = offers.map(newSecret);
  const rows = offers.map(({ user_id, job }, index) => ({
    secret_hash: digest(secrets[index]),
    user_id,
    job_id: job.id,
    expires_at: minutesAfter(job.days?.at(-1)?.date ?? job.date, KEPT_MINUTES),
  }));
  await tx.insertMany('offer_links', rows);
  return rows.map(({ secret_hash }, index) => ({
    url: `${publicUrlOf(tx.config)}/offer/${secrets[index]}`,
    secret_hash,
  }));
}

export const endOfferLinks = (tx, user_id) => tx.db.deleteFrom('offer_links').where('user_id', '=', user_id).execute();
