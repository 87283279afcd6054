import { minutesAfter } from '../../rules/time.js';
import { publicUrlOf } from '../config.js';
import { Refusal } from '../errors.js';
import { digest, newSecret } from './secrets.js';
import { endSessions } from './sessions.js';
import { coordinatorIds, createUser, hashPassword } from './users.js';

// A one-time link sets a user's password. One with no user makes the first coordinator.

const LINK_MINUTES = 24 * 60;

const spent = () => new Refusal(404, 'not_found', 'This link has been used or has expired. Ask for a new one');

export async function makePasswordLink(ctx, user_id = null) {
  const token = newSecret();
  const expires_at = minutesAfter(ctx.now(), LINK_MINUTES);
  await ctx.write(async (tx) => {
    if (user_id) await tx.db.deleteFrom('password_links').where('user_id', '=', user_id).execute();
    await tx.insertMany('password_links', [{ token_hash: digest(token), user_id, expires_at }]);
  });
  return { url: `${publicUrlOf(ctx.config)}/auth/password?token=${token}`, expires_at };
}

/** The link for making the first coordinator, or undefined once there is one. */
export async function firstCoordinatorLink(ctx) {
  if (!(await coordinatorIds(ctx)).length) return (await makePasswordLink(ctx)).url;
}

export async function readPasswordLink(ctx, token) {
  const link = await ctx.db
    .selectFrom('password_links')
    .leftJoin('users', 'users.id', 'user_id')
    .select(['user_id', 'email'])
    .where('token_hash', '=', digest(token))
    .where('expires_at', '>', ctx.now())
    .executeTakeFirst();
  if (!link || (!link.user_id && (await coordinatorIds(ctx)).length)) throw spent();
  return link;
}

export async function usePasswordLink(ctx, token, { email, password }) {
  const password_hash = await hashPassword(password);
  await ctx.write(async (tx) => {
    const { user_id } = await readPasswordLink(tx, token);
    const removed = await tx.db
      .deleteFrom('password_links')
      .where('user_id', user_id ? '=' : 'is', user_id)
      .returning('token_hash')
      .execute();
    if (!removed.length) throw spent();
    if (!user_id) return createUser(tx, { email, password_hash, role: 'coordinator' });

    await tx.db.updateTable('users').set({ password_hash }).where('id', '=', user_id).execute();
    await tx.db.deleteFrom('sign_in_codes').where('user_id', '=', user_id).execute();
    await endSessions(tx, user_id);
  });
}
