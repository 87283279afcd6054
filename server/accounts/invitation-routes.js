import { sql } from 'kysely';
import * as field from '../../rules/fields.js';
import { minutesAfter } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { checked, invalid } from '../errors.js';
import { confirmAddress } from './addresses.js';
import { endInvitations, lockedInvitation, MOST_TRIES, readInvitation, spentInvitation } from './invitations.js';
import { linkPage, orShowAgain } from './pages.js';
import { REPEAT_MINUTES } from './password-links.js';
import { hashPassword, NO_PASSWORD, signIn } from './users.js';

const DIGITS = 'Enter the last four digits of your phone number';
const answersForm = field.record({
  phone_digits: field
    .text()
    .transform((typed) => (typeof typed === 'string' ? typed.normalize('NFKC').replace(/\D/g, '').slice(-4) : typed))
    .required(DIGITS)
    .length(4, DIGITS),
  password: field.password(),
});

/** Gives `{joined}` or `{triesLeft}`. Wrong digits do not throw, which would undo the count of them. */
async function join(tx, token, { phone_digits, password_hash }) {
  await tx.lockRow('users', (await readInvitation(tx, token)).user_id);
  const { token_hash, user_id, phone, mailed_to, tries, used } = await readInvitation(tx, token);
  if (used) return { joined: false };
  if (!phone.endsWith(phone_digits)) {
    await sql`update invitations set tries = tries + 1 where token_hash = ${token_hash}`.execute(tx.db);
    return { triesLeft: MOST_TRIES - tries - 1 };
  }

  const set = sql`update users set password_hash = ${password_hash}
    where id = ${user_id} and password_hash = ${NO_PASSWORD} returning id`;
  if (!(await first(tx, set))) throw spentInvitation();
  await endInvitations(tx, user_id);
  const expires_at = minutesAfter(tx.now(), REPEAT_MINUTES);
  await tx.insertMany('invitations', [{ token_hash, user_id, used: 1, expires_at }]);
  if (mailed_to) await confirmAddress(tx, { id: user_id, email: mailed_to });
  tx.publish({ type: 'desk' });
  return { joined: true };
}

/** The page names nobody until the digits are right. */
export function invitationPages(app, ctx, show) {
  const options = linkPage('The page of an invitation');

  app.get('/auth/invitation', options, async ({ query }, reply) => {
    if ((await readInvitation(ctx, query.token)).used) throw spentInvitation();
    return show(reply, 'invitation');
  });

  app.post('/auth/invitation', options, async ({ query: { token }, body, ip }, reply) => {
    const { email } = await readInvitation(ctx, token);
    const showForm = (fields) => show(reply, 'invitation', { fields, digits: body?.phone_digits });
    return orShowAgain(reply, 'password', showForm, async () => {
      const { phone_digits, password } = checked(answersForm, { ...body });
      const password_hash = await hashPassword(password);
      const { joined, triesLeft } = await ctx.write((tx) => join(tx, token, { phone_digits, password_hash }));
      if (triesLeft === 0) throw lockedInvitation();
      if (triesLeft) {
        const left = triesLeft === 1 ? '1 try' : `${triesLeft} tries`;
        throw invalid({ phone_digits: `The number that we have for you does not end that way. You have ${left} left` });
      }
      // A form sent twice, as by a double tap, finds its link used. All is well if its password is now theirs.
      if (!joined) await signIn(ctx, { email, password }, ip).catch(() => Promise.reject(spentInvitation()));
      return show(reply, 'message', { title: 'All set', message: `Sign in as ${email}, with your new password.` });
    });
  });
}
