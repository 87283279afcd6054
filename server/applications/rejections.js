import { sql } from 'kysely';
import { londonDate } from '../../rules/time.js';
import { digest } from '../accounts/secrets.js';
import { first } from '../db/queries.js';

// A rejection outlives its account, so that signing up again does not skip the wait. Only a hash of the address and
// the date are kept, until a sweep after that date.

export async function recordRejection(tx, email, reapply_from) {
  const email_hash = digest(email);
  const REPLACE = 'on conflict (email_hash) do update set reapply_from = excluded.reapply_from';
  await tx.insertMany('rejections', [{ email_hash, reapply_from }], REPLACE);
}

export const reverseRejection = (tx, email) =>
  tx.db.deleteFrom('rejections').where('email_hash', '=', digest(email)).execute();

/** The date still to come from which this user's address may apply, or null. */
export async function waitFor(ctx, userId) {
  const user = await first(ctx, sql`select email from users where id = ${userId}`);
  const rejection = await first(
    ctx,
    sql`select reapply_from from rejections
      where email_hash = ${digest(user?.email ?? '')} and reapply_from > ${londonDate(ctx.now())}`,
  );
  return rejection?.reapply_from ?? null;
}
