import { sql } from 'kysely';
import { INVITATION_DAYS, INVITATION_MINUTES } from '../../rules/profiles.js';
import { minutesAfter } from '../../rules/time.js';
import { addInvitation } from '../accounts/invitations.js';
import { NO_PASSWORD } from '../accounts/users.js';
import { all, bit, first } from '../db/queries.js';
import { conflict } from '../errors.js';
import { PRIORITY, queueMail } from '../mail/outbox.js';
import { mailKind } from '../mail/sender.js';
import { bodyOf } from '../mail/text.js';
import { lockTeacher, refuseIfFormer } from './standing.js';

const kind = 'mail_invitation';

/**
 * Gives a link to hand over. With `send`, another is mailed; without, it replaces those handed over before. A repeat
 * with the same `key` mails nothing more, and leaves the first link working.
 */
export async function invite(tx, user_id, { send, key, made_by }) {
  const teacher = refuseIfFormer(await lockTeacher(tx, user_id));
  if (teacher.password_hash !== NO_PASSWORD) {
    throw conflict('already_in', 'They have a password already. If they have forgotten it, reset it');
  }
  const sent = Boolean(send && tx.config.mail);
  const theirs = sql`from invitations where user_id = ${user_id}`;
  if (!key || !(await first(tx, sql`select 1 ${theirs} and idempotency_key = ${key}`))) {
    if (sent) await queueMail(tx, [{ kind, user_id, priority: PRIORITY.awaited }]);
    else await sql`delete ${theirs} and mailed_to is null`.execute(tx.db);
  }
  await sql`update users set invited_at = ${tx.now()} where id = ${user_id}`.execute(tx.db);
  tx.publish({ type: 'desk' });
  return { ...(await addInvitation(tx, user_id, { made_by, idempotency_key: key })), sent };
}

const NOT_IN = sql`role = 'teacher' and password_hash = ${NO_PASSWORD}`;
const isUninvited = (ctx) =>
  sql`paused_at is null and coalesce(invited_at, '') <= ${minutesAfter(ctx.now(), -INVITATION_MINUTES)}`;

/** `uninvited` counts those whom inviteAll() would mail. */
export const countNotIn = (ctx) =>
  first(
    ctx,
    sql`select count(*) as not_signed_in, count(nullif(${bit(isUninvited(ctx))}, 0)) as uninvited
      from users where ${NOT_IN}`,
  );

/** Mails everyone who is not in yet, unless they are paused or their last invitation has yet to expire. */
export async function inviteAll(tx) {
  if (!tx.config.mail) throw conflict('mail_off', 'This agency does not send email. Text each teacher their own link');
  const teachers = await all(
    tx,
    sql`update users set invited_at = ${tx.now()} where ${NOT_IN} and ${isUninvited(tx)} returning id`,
  );
  await queueMail(
    tx,
    teachers.map(({ id }) => ({ kind, user_id: id, priority: PRIORITY.bulk })),
  );
  tx.publish({ type: 'desk' });
  return { invited: teachers.length };
}

export const invitationMail = mailKind({
  toUnconfirmed: true,
  async write(tx, { user }) {
    if (!user.invited_at) return undefined;
    const { url, token_hash } = await addInvitation(tx, user.id, { mailed_to: user.email });
    const agency = tx.config.agency.name;
    return {
      token_hash,
      subject: `Your invitation from ${agency}`,
      text: bodyOf(
        `${agency} has added you to its app, where you can accept supply jobs and send timesheets.`,
        [`To choose your password, open this link within ${INVITATION_DAYS} days:`, url],
        'It asks for the last four digits of your phone number.',
        `If you do not work with ${agency}, ignore this.`,
      ),
    };
  },
  record: (tx, { unsent }) =>
    sql`delete from invitations where token_hash ${tx.anyOf(unsent.map((each) => each.token_hash))}`.execute(tx.db),
});
