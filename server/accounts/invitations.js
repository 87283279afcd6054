import { sql } from 'kysely';
import { INVITATION_MINUTES } from '../../rules/profiles.js';
import { minutesAfter } from '../../rules/time.js';
import { publicUrlOf } from '../config.js';
import { first } from '../db/queries.js';
import { Refusal } from '../errors.js';
import { digest, newSecret } from './secrets.js';

// An invitation lets an added teacher choose their first password. A spreadsheet's address may be a stranger's, so it
// also asks for the end of their phone number.

export const MOST_TRIES = 5;

export const spentInvitation = () =>
  new Refusal(404, 'not_found', 'This invitation has been used or has expired. Sign in, or ask for a new one');

export const lockedInvitation = () =>
  new Refusal(404, 'not_found', 'Too many wrong tries. Ask the agency to check your phone number and invite you again');

/** `mailed_to` is the address that using it confirms, so give it only for a link that nobody else is shown. */
export async function addInvitation(tx, user_id, { mailed_to = null, made_by = null, idempotency_key = null }) {
  const token = newSecret();
  const link = { token_hash: digest(token), expires_at: minutesAfter(tx.now(), INVITATION_MINUTES) };
  await tx.insertMany('invitations', [{ ...link, user_id, mailed_to, made_by, idempotency_key }]);
  return { ...link, url: `${publicUrlOf(tx.config)}/auth/invitation?token=${token}` };
}

/** Afterwards they count as not invited, and an invitation that is still waiting to be mailed does not go. */
export async function endInvitations(tx, user_id) {
  await sql`update users set invited_at = null where id = ${user_id}`.execute(tx.db);
  await sql`delete from invitations where user_id = ${user_id}`.execute(tx.db);
}

export async function readInvitation(ctx, token) {
  const invitation = await first(
    ctx,
    sql`select i.*, u.email, u.phone from invitations i join users u on u.id = i.user_id
      where i.token_hash = ${digest(token)} and i.expires_at > ${ctx.now()} and u.role = 'teacher'
        and coalesce(i.mailed_to, u.email) = u.email`,
  );
  if (!invitation) throw spentInvitation();
  if (invitation.tries >= MOST_TRIES) throw lockedInvitation();
  return invitation;
}
