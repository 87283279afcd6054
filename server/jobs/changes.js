import { TERMS } from '../../rules/terms.js';
import { distinct } from '../db/queries.js';
import { jobRows } from '../matching/views.js';
import { forgetReach, mailIfFreed } from '../push/alerts.js';
import { tellHolders } from '../push/notices.js';
import { followCover } from './follow-ups.js';
import { settleOffers } from './offers.js';
import { refreshOffers, rematch } from './rematch.js';
import { idsOf, sameIn, stillOffered } from './rows.js';

/**
 * Makes a `change` to who holds some days of one cover, or to what they hold, and sees that they and the school are
 * told. Every such change goes through here. The `options` are those of tellHolders.
 */
export async function changeBookings(tx, days, change, options) {
  await tellHolders(tx, idsOf(days), change, options);
  await mailIfFreed(tx, days);
  await followCover(tx, days[0].cover_id);
}

/**
 * The same for days of a locked job's cover that may be on offer, before or after. `reason` is given to those who lose
 * an offer. With `sameMatches`, the change cannot alter whom they suit.
 */
export async function changeDays(tx, job, days, change, { reason, told, sameMatches } = {}) {
  const offers = distinct(days, 'offer_id');
  const offered = stillOffered(tx, job.history).filter((day) => offers.includes(day.offer_id));
  const job_ids = distinct([...days, ...offered], 'id');
  async function changeAndSettle() {
    await changeBookings(tx, days, change, { told });
    await settleOffers(tx, job);
    const asBefore = (day) => offered.some((old) => sameIn(['id', ...TERMS], old, day));
    const renewed = stillOffered(tx, await jobRows(tx, idsOf(days))).filter((day) => !asBefore(day));
    if (renewed.length) await forgetReach(tx, renewed);
  }
  // Any change to only a part of an offer makes a new one.
  if (!sameMatches || job_ids.length > days.length) return rematch(tx, { job_ids }, 'all', changeAndSettle, reason);
  await changeAndSettle();
  return refreshOffers(tx, offered);
}
