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

/** Counts a try before it is made, so that tries sent at once all count. Returns `refund(tx)`, which takes it back. */
export async function countAttempt(tx, rate, ...subject) {
  const { tries, minutes, message } = RATES[rate];
  const key = digest(JSON.stringify([rate, ...subject]));
  const now = tx.now();
  // A count that ends later than a new one could was made while the clock was wrong.
  const running = sql`(attempts.expires_at > ${now} and attempts.expires_at <= ${minutesAfter(now, minutes + 1)})`;
  const counted = await first(
    tx,
    sql`insert into attempts (key_hash, tries, expires_at) values (${key}, 1, ${minutesAfter(now, minutes)})
      on conflict (key_hash) do update set
        tries = case when ${running} then attempts.tries + 1 else 1 end,
        expires_at = case when ${running} then attempts.expires_at else excluded.expires_at end
      where attempts.tries < ${tries} or not ${running}
      returning tries`,
  );
  if (!counted) throw tooOften(message);
  return (later) => sql`update attempts set tries = tries - 1 where key_hash = ${key}`.execute(later.db);
}
