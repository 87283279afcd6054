import { minutesAfter } from '../../rules/time.js';
import { publicUrlOf } from '../config.js';
import { digest, newSecret } from './secrets.js';

// An offer link stands in for one teacher's sign-in, for one job. It dies with the job: see offers/offer.js.

// A row is kept this long after its job's last day, in case the job is moved.
const KEPT_MINUTES = 60 * 24 * 60;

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
