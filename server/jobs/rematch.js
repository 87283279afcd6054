import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { all, distinct } from '../db/queries.js';
import { ALERTS } from '../push/alerts.js';
import { reviewFirstRefusals } from './first-refusal.js';
import { compareMatches } from './match-changes.js';
import { unsoundBookingsOf } from './unsound.js';

/**
 * Makes a `change` that can alter who matches what, and tells everyone whom it affects. Every such change takes the
 * matching lock, so that two at once cannot each miss the match that they make together. Changes to different teachers
 * cannot, so they share it.
 *
 * `scope` names all that the change can touch: one teacher by `user_id`, and any of `job_ids`, `school_id` and
 * `user_ids`. `alert` says which of the matches never yet alerted get their push: 'all', the 'new' ones that the change
 * made, or 'none'. `reason` is given to those who lose one.
 */
export async function rematch(tx, { user_id, ...scope }, alert, change, reason) {
  await tx.lockMatching({ shared: Boolean(user_id) });
  if (user_id) {
    scope.user_ids = [user_id];
    await tx.lockRow('users', user_id);
  }
  const unsound = () => user_id && unsoundBookingsOf(tx, user_id);
  const before = await unsound();
  await compareMatches(tx, scope, change, { alert, reason });
  if (!isDeepStrictEqual(before, await unsound())) tx.publish({ type: 'desk' });
  await reviewFirstRefusals(tx, scope);
}

/** For open days that read differently now, and suit the same teachers. */
export async function refreshOffers(tx, days) {
  if (!days.length) return;
  const offers = tx.anyOf(distinct(days, 'offer_id'));
  const alerted = await all(tx, sql`select distinct user_id from ${sql.raw(ALERTS)} as a where offer_id ${offers}`);
  tx.publish({ type: 'changed', user_ids: distinct(alerted, 'user_id') });
}
