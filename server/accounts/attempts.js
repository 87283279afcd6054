import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { tooOften } from '../errors.js';
import { digest } from './secrets.js';

// Counted in the database, so that the limits hold across processes and restarts. Wrong passwords are counted per
// account, never per address alone: a staffroom shares one address.
const WRONG = 'Too many wrong passwords. Try again in 15 minutes';
const ENOUGH_MAIL = 'That is enough emails for now. Look in your spam folder, or try again in 15 minutes';
export const RATES = {
  passwordFromAddress: { tries: 10, minutes: 15, message: WRONG },
  passwordFromAnywhere: { tries: 100, minutes: 15, message: WRONG },
  signUpFromAddress: { tries: 2000, minutes: 60, message: 'Too many new accounts from here. Try again in an hour' },
  mailToAddress: { tries: 3, minutes: 15, message: ENOUGH_MAIL },
  mailToAddressDaily: { tries: 10, minutes: 24 * 60, message: 'That is enough emails for today. Ask your coordinator' },
  resetFromAddress: { tries: 100, minutes: 15, message: ENOUGH_MAIL },
  testAlert: { tries: 20, minutes: 15, message: 'That is enough test alerts for now. Try again in 15 minutes' },
};

/** Counts a try before it is made, so that tries sent at once all count. Returns a function that takes it back. */
export async function countAttempt(ctx, rate, ...subject) {
  const { tries, minutes, message } = RATES[rate];
  const key = digest(JSON.stringify([rate, ...subject]));
  const now = ctx.now();
  const counted = await first(
    ctx,
    sql`insert into attempts (key_hash, tries, expires_at) values (${key}, 1, ${minutesAfter(now, minutes)})
      on conflict (key_hash) do update set
        tries = case when attempts.expires_at > ${now} then attempts.tries + 1 else 1 end,
        expires_at = case when attempts.expires_at > ${now} then attempts.expires_at else excluded.expires_at end
      where attempts.tries < ${tries} or attempts.expires_at <= ${now}
      returning tries`,
  );
  if (!counted) throw tooOften(message);
  return () => sql`update attempts set tries = tries - 1 where key_hash = ${key}`.execute(ctx.db);
}
