import { sql } from 'kysely';
import { first } from '../db/queries.js';
import { found } from '../errors.js';
import { changeOwnAddress } from './addresses.js';

/** Whoever has an account must be able to reach someone, so with no contact set they get a coordinator's address. */
async function agencyWithContact(ctx) {
  const { agency } = ctx.config;
  if (agency.phone || agency.email) return agency;
  return {
    ...agency,
    ...(await first(ctx, sql`select email from users where role = 'coordinator' order by created_at, id limit 1`)),
  };
}

export async function describeUser(ctx, user) {
  const row = await first(
    ctx,
    sql`select u.id, u.auth_id, u.role, u.email, u.phone, u.created_at, u.push_enabled, u.mail_enabled,
        u.email_confirmed_at, u.mail_refusal, u.cleared_until, u.withdrawn_at,
        u.name, a.status as application_status, p.user_id as has_profile
      from users u left join applications a on a.user_id = u.id left join teacher_profiles p on p.user_id = u.id
      where u.id = ${user.id}`,
  );
  const me = found(row, 'account');
  return {
    ...me,
    push_enabled: Boolean(me.push_enabled),
    withdrawn: Boolean(me.withdrawn_at),
    has_profile: Boolean(me.has_profile),
    mail: {
      available: Boolean(ctx.config.mail),
      confirmed: Boolean(me.email_confirmed_at),
      enabled: Boolean(me.mail_enabled),
      refusal: me.mail_refusal ?? undefined,
    },
    agency: me.role === 'coordinator' ? ctx.config.agency : await agencyWithContact(ctx),
  };
}

async function changePhone(tx, id, phone) {
  const changed = sql`update users set phone = ${phone}, revision = revision + 1
    where id = ${id} and coalesce(phone, '') <> ${phone} returning id`;
  // It is one of the application's answers, so a form opened before this must not put the old number back.
  if (await first(tx, changed))
    await sql`update applications set version = version + 1 where user_id = ${id}`.execute(tx.db);
}

export async function updateUser(tx, user, { push_enabled, mail_enabled, phone, email }) {
  const change = (values) => tx.db.updateTable('users').set(values).where('id', '=', user.id);
  if (email) await changeOwnAddress(tx, user, email);
  if (phone) await changePhone(tx, user.id, phone);
  if (mail_enabled !== undefined) await change({ mail_enabled: Number(mail_enabled) }).execute();
  tx.publish({ type: 'changed', user_ids: [user.id] });
  tx.publish({ type: 'desk' });

  if (push_enabled === undefined) return;
  const switched = await change({ push_enabled: Number(push_enabled) })
    .where('push_enabled', '<>', Number(push_enabled))
    .returning('id')
    .executeTakeFirst();
  // Devices are owed nothing that was written while alerts were off.
  if (switched && push_enabled) {
    const owed_after = sql`coalesce((select max(id) from notifications), '')`;
    await tx.db.updateTable('devices').set({ owed_after }).where('user_id', '=', user.id).execute();
  }
}
