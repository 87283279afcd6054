import { sql } from 'kysely';
import { instantOf, londonDate } from '../../rules/time.js';
import { digest } from '../accounts/secrets.js';
import { first } from '../db/queries.js';
import { schedule } from '../due/schedule.js';

// A rejection outlives its account, so that signing up again does not skip the wait. Only a hash of the address and
// the date are kept, until that date.

export async function recordRejection(tx, email, reapply_from) {
  const email_hash = digest(email);
  const REPLACE = 'on conflict (email_hash) do update set reapply_from = excluded.reapply_from';
  await tx.insertMany('rejections', [{ email_hash, reapply_from }], REPLACE);
  await schedule(tx, [{ kind: 'forget_rejection', key: email_hash, run_at: instantOf(reapply_from, '00:00') }]);
}

export async function forgetRejection(tx, email_hash) {
  await sql`delete from due_work where kind = 'forget_rejection' and key = ${email_hash}`.execute(tx.db);
  await sql`delete from rejections where email_hash = ${email_hash}`.execute(tx.db);
}

export const reverseRejection = (tx, email) => forgetRejection(tx, digest(email));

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
