import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { minutesAfter } from '../../rules/time.js';
import { all, first } from '../db/queries.js';
import { digest, newSecret } from './secrets.js';

export const ACCESS_MINUTES = 15;
const IDLE_MINUTES = 90 * 24 * 60;

/** Gives a new pair of tokens: for a new sign-in, or for the one that `session_id` names. */
export async function issueTokens(tx, { user_id, session_id }) {
  const now = tx.now();
  const id = session_id ?? newId();
  const expires_at = minutesAfter(now, IDLE_MINUTES);
  const write = session_id
    ? tx.db.updateTable('sessions').set({ expires_at, in_doubt: 0 }).where('id', '=', id)
    : tx.db.insertInto('sessions').values({ id, user_id, expires_at });
  if (!(await write.returning('id').executeTakeFirst())) return undefined;

  const tokens = { access_token: newSecret(), refresh_token: newSecret(), expires_in: ACCESS_MINUTES * 60 };
  await tx.db
    .insertInto('tokens')
    .values({
      access_hash: digest(tokens.access_token),
      refresh_hash: digest(tokens.refresh_token),
      session_id: id,
      expires_at: minutesAfter(now, ACCESS_MINUTES),
      used: session_id ? 0 : 1,
    })
    .execute();
  return tokens;
}

/**
 * The first use of a pair proves that the phone received it. Only then do the sign-in's other refresh tokens stop
 * working, so a reply lost on a bad signal signs nobody out.
 */
async function noteUse(ctx, { used, access_hash, session_id }) {
  if (used) return;
  await ctx.write(async (tx) => {
    // Two pairs first used at once would otherwise each end the other's refresh token.
    await tx.lockRow('sessions', session_id);
    await sql`
      update tokens set used = 1, refresh_hash = case when access_hash = ${access_hash} then refresh_hash end
      where session_id = ${session_id}
        and exists (select 1 from tokens where access_hash = ${access_hash} and used = 0)`.execute(tx.db);
  });
}

/** Each token's user as their record has them now, or undefined. `access` is the role, with former teachers told apart. */
export async function usersOfTokens(ctx, accessTokens) {
  const hashes = accessTokens.map((token) => digest(token));
  const users = await all(
    ctx,
    sql`select u.id, u.role, t.session_id, t.expires_at, t.access_hash, t.used,
        case when u.role = 'applicant' and u.withdrawn_at is not null then 'former_teacher' else u.role end as access
      from tokens t join sessions s on s.id = t.session_id join users u on u.id = s.user_id
      where t.access_hash ${ctx.anyOf(hashes)} and t.expires_at > ${ctx.now()}`,
  );
  for (const user of users) await noteUse(ctx, user);
  const byHash = new Map(users.map((user) => [user.access_hash, user]));
  return hashes.map((hash) => byHash.get(hash));
}

export const userOfToken = async (ctx, accessToken) => (await usersOfTokens(ctx, [accessToken]))[0];

export async function sessionOfRefreshToken(ctx, refreshToken) {
  const session = await first(
    ctx,
    sql`select s.user_id, t.session_id, t.access_hash, t.used from tokens t join sessions s on s.id = t.session_id
      where t.refresh_hash = ${digest(refreshToken)} and s.expires_at > ${ctx.now()}`,
  );
  if (session) await noteUse(ctx, session);
  return session;
}

/** Ends one of a user's sign-ins, or all of them: its tokens, its devices and its sockets. */
export async function endSessions(tx, user_id, session_id) {
  await tx.db
    .deleteFrom('sessions')
    .where('user_id', '=', user_id)
    .$if(Boolean(session_id), (query) => query.where('id', '=', session_id))
    .execute();
  tx.publish({ type: 'signed_out', user_ids: [user_id], session_id });
}

/**
 * After a restore, a token renewed since the backup cannot be told from one that was ended since, so it is refused.
 * Until a sign-in refreshes again, nobody knows whether its devices can still get alerts.
 */
export const doubtSignIns = (tx) => tx.db.updateTable('sessions').set({ in_doubt: 1 }).execute();
