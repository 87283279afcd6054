import { minutesAfter } from '../../rules/time.js';
import { publicUrlOf } from '../config.js';
import { conflict, Refusal } from '../errors.js';
import { endOfferLinks } from './offer-links.js';
import { digest, newSecret } from './secrets.js';
import { endSessions } from './sessions.js';
import { coordinatorIds, createUser, NO_PASSWORD } from './users.js';

// A one-time link sets a user's password. One with no user makes the first coordinator.

const LINK_MINUTES = 24 * 60;
export const REPEAT_MINUTES = 10;

export const spentLink = () =>
  new Refusal(404, 'not_found', 'This link has been used or has expired. Ask for a new one');

const storeLink = (tx, link) => tx.db.insertInto('password_links').values(link).execute();

/** Leaves their other links working: anyone can ask for this one, and its message may be sent twice. */
export async function addPasswordLink(tx, user_id, { minutes = LINK_MINUTES, made_by } = {}) {
  const token = newSecret();
  const expires_at = minutesAfter(tx.now(), minutes);
  await storeLink(tx, { token_hash: digest(token), user_id, made_by, expires_at });
  return { url: `${publicUrlOf(tx.config)}/auth/password?token=${token}`, expires_at };
}

/** An added teacher's first password is set by an invitation, which checks who has opened it. */
export async function makePasswordLink(tx, user_id, made_by) {
  const user = await tx.db.selectFrom('users').selectAll().where('id', '=', user_id).executeTakeFirst();
  if (user?.role !== 'coordinator' && user?.password_hash === NO_PASSWORD) {
    throw conflict('not_signed_in', 'They have no password yet. Invite them from their page in People');
  }
  await tx.db.deleteFrom('password_links').where('user_id', '=', user_id).execute();
  return addPasswordLink(tx, user_id, { made_by });
}

/** The link for making the first coordinator, or undefined once there is one. */
export async function firstCoordinatorLink(ctx) {
  if (!(await coordinatorIds(ctx)).length) return (await ctx.write((tx) => addPasswordLink(tx, null))).url;
}

/** A used link is remembered for a few minutes, so that its form sent twice can be recognised. */
export async function readPasswordLink(ctx, token) {
  // Asked first, so that a coordinator whom this very link makes meanwhile does not count against it.
  const started = (await coordinatorIds(ctx)).length;
  const link = await ctx.db
    .selectFrom('password_links')
    .leftJoin('users', 'users.id', 'user_id')
    .select(['user_id', 'email', 'used'])
    .where('token_hash', '=', digest(token))
    .where('expires_at', '>', ctx.now())
    .executeTakeFirst();
  if (!link || (!link.user_id && started)) throw spentLink();
  return link;
}

async function setPassword(tx, user_id, password_hash) {
  await tx.db.updateTable('users').set({ password_hash }).where('id', '=', user_id).execute();
  await tx.db.deleteFrom('sign_in_codes').where('user_id', '=', user_id).execute();
  await endOfferLinks(tx, user_id);
  await endSessions(tx, user_id);
  tx.publish({ type: 'desk' });
  return user_id;
}

/** False if the link has just been used, and so did nothing. */
export async function usePasswordLink(tx, token, { email, password_hash }) {
  const { user_id } = await readPasswordLink(tx, token);
  if (user_id) await tx.lockRow('users', user_id);
  const token_hash = digest(token);
  const claimed = await tx.db
    .deleteFrom('password_links')
    .where((eb) => eb.and({ token_hash, used: 0 }))
    .returning('token_hash')
    .executeTakeFirst();
  if (!claimed) return false;
  await tx.db
    .deleteFrom('password_links')
    .where('user_id', user_id ? '=' : 'is', user_id)
    .execute();

  const owner = user_id
    ? await setPassword(tx, user_id, password_hash)
    : (await createUser(tx, { email, password_hash, role: 'coordinator' })).id;
  await storeLink(tx, { token_hash, user_id: owner, used: 1, expires_at: minutesAfter(tx.now(), REPEAT_MINUTES) });
  return true;
}
