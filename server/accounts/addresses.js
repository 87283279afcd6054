import { sql } from 'kysely';
import { formatDate, londonDate, minutesAfter } from '../../rules/time.js';
import { publicUrlOf } from '../config.js';
import { all, first } from '../db/queries.js';
import { conflict, found, invalid, Refusal, refuseIfStale } from '../errors.js';
import { MAIL, PRIORITY, queueMail } from '../mail/outbox.js';
import { countAttempt } from './attempts.js';
import { endInvitations } from './invitations.js';
import { digest, newSecret } from './secrets.js';
import { signIn, userByEmail } from './users.js';

// Nothing but an invitation, or the request to confirm it, goes to an address until its owner has confirmed it.

const LINK_MINUTES = 24 * 60;

/** Whether alerts are emailed to the user u. */
export const TAKES_MAIL = sql`u.email_confirmed_at is not null and u.mail_enabled = 1 and u.push_enabled = 1`;
export const takesMail = (user) => Boolean(user.email_confirmed_at && user.mail_enabled && user.push_enabled);

async function countMail(tx, ...subject) {
  for (const rate of ['mailToAddress', 'mailToAddressDaily']) await countAttempt(tx, rate, ...subject);
}

export async function askToConfirm(tx, user) {
  if (!tx.config.mail) throw conflict('mail_off', 'This agency does not send email');
  const owner = await first(tx, sql`select email from users where id = ${user.id} and email_confirmed_at is null`);
  if (!owner) return;
  await countMail(tx, 'confirm', owner.email);
  await queueMail(tx, [{ user_id: user.id, kind: MAIL.confirm }]);
}

/** Answers alike, limits included, whether or not the address has an account. */
export async function askToReset(tx, email, address) {
  await countAttempt(tx, 'resetFromAddress', address);
  await countMail(tx, 'reset', email);
  const user = await userByEmail(tx, email);
  if (user?.email_confirmed_at) await queueMail(tx, [{ user_id: user.id, kind: MAIL.reset }]);
}

export async function makeEmailLink(tx, user_id) {
  const token = newSecret();
  const expires_at = minutesAfter(tx.now(), LINK_MINUTES);
  await tx.insertMany('email_links', [{ token_hash: digest(token), user_id, expires_at }]);
  return `${publicUrlOf(tx.config)}/auth/email?token=${token}`;
}

/** Using the link does not spend it, so a second tap is as good as the first. */
export async function userOfEmailLink(ctx, token) {
  const user = await first(
    ctx,
    sql`select u.id, u.email, u.email_confirmed_at from email_links l join users u on u.id = l.user_id
      where l.token_hash = ${digest(token)} and l.expires_at > ${ctx.now()}`,
  );
  if (!user) throw new Refusal(404, 'not_found', 'This link has expired. Ask for a new one in the app’s Settings');
  return user;
}

/** Bookings that were not made in the app could not be confirmed to this address before, and have no link that works. */
async function confirmComingBookings(tx, user_id) {
  const covers = await all(
    tx,
    sql`select min(j.id) as job_id from jobs j join bookings b on b.job_id = j.id and b.ended_at is null
      where j.assigned_to = ${user_id} and j.ends_at > ${tx.now()} and (b.accepted = 0 or b.emailed_at is not null)
      group by j.cover_id`,
  );
  await queueMail(
    tx,
    covers.map(({ job_id }) => ({ kind: MAIL.booking, priority: PRIORITY.booking, user_id, job_id })),
  );
}

export async function confirmAddress(tx, user) {
  // The key can only switch job mail off, and every message repeats it, so it is not stored as a hash.
  const confirm = sql`update users set email_confirmed_at = ${tx.now()}, unsubscribe_key = ${newSecret()}
    where id = ${user.id} and email_confirmed_at is null returning id`;
  if (await first(tx, confirm)) await confirmComingBookings(tx, user.id);
  tx.publish({ type: 'changed', user_ids: [user.id] });
  tx.publish({ type: 'desk' });
}

export const unsubscribeLink = (config, user) =>
  `${publicUrlOf(config)}/auth/unsubscribe?token=${user.unsubscribe_key}`;

export async function userOfUnsubscribeLink(ctx, token) {
  const user = await first(ctx, sql`select id, email, mail_enabled from users where unsubscribe_key = ${token}`);
  if (!user)
    throw new Refusal(404, 'not_found', 'This link does not work. Switch job emails off in the app’s Settings');
  return user;
}

// Waiting mail comes first, since a message that is being written holds its row until its links are stored.
const FOR_OLD_ADDRESS = ['outbox', 'email_links', 'password_links', 'offer_links'];

const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];

async function lockUser(tx, id) {
  await tx.lockRow('users', id);
  return first(tx, sql`select id, role, email from users where id = ${id}`);
}

async function changeAddress(tx, { id }, email) {
  await sql`update users set email = ${email}, email_confirmed_at = null, unsubscribe_key = null, mail_refusal = null
    where id = ${id}`
    .execute(tx.db)
    .catch((error) => {
      if (!UNIQUE_VIOLATIONS.includes(error.code)) throw error;
      throw invalid({ email: 'There is already an account with this email address' });
    });
  for (const table of FOR_OLD_ADDRESS) await tx.db.deleteFrom(table).where('user_id', '=', id).execute();
  await endInvitations(tx, id);
  tx.publish({ type: 'changed', user_ids: [id] });
  tx.publish({ type: 'desk' });
}

/** Refuses a new address that does not come with the user's password. Wrong ones count as they do when signing in. */
export async function insistOnPassword(ctx, user, { email, password }, ip) {
  const present = found(await first(ctx, sql`select email from users where id = ${user.id}`), 'account').email;
  if (email === present) return;
  if (!password) throw invalid({ password: 'Enter your password to change your email address' });
  await signIn(ctx, { email: present, password }, ip).catch((error) => {
    throw error.fields ? invalid({ password: 'That is not your password' }) : error;
  });
}

export async function changeOwnAddress(tx, { id }, email) {
  const user = found(await lockUser(tx, id), 'account');
  if (user.email === email) return;
  // The wait after a rejection is kept by address, so a new one would end it.
  const wait = await first(
    tx,
    sql`select reapply_from from rejections where email_hash = ${digest(user.email)} and reapply_from > ${londonDate(tx.now())}`,
  );
  if (wait) throw conflict('too_soon', `You can change your email address from ${formatDate(wait.reapply_from)}`);
  await changeAddress(tx, user, email);
}

export async function changeTeachersAddress(tx, id, { email, previous }) {
  const user = await lockUser(tx, id);
  found(user?.role === 'teacher', 'teacher');
  if (user.email !== email) {
    refuseIfStale(previous, user.email, `Their address has just been changed to ${user.email}`);
    await changeAddress(tx, user, email);
  }
  return { user_id: id, email };
}
