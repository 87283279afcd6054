import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { first } from '../db/queries.js';
import { invalid } from '../errors.js';
import { countAttempt } from './attempts.js';

const normalised = (password) => password.normalize('NFKC');
export const hashPassword = (password) => hash(normalised(password));

export const userByEmail = (ctx, email) =>
  ctx.db.selectFrom('users').select(['id', 'role', 'password_hash']).where('email', '=', email).executeTakeFirst();

export async function coordinatorIds(ctx) {
  const rows = await ctx.db
    .selectFrom('users')
    .select('id')
    .where(sql`role = 'coordinator'`)
    .execute();
  return rows.map((row) => row.id);
}

export async function createUser(ctx, { email, password_hash, role }) {
  const id = newId();
  const user = await ctx.db
    .insertInto('users')
    .values({ id, auth_id: id, role, email, password_hash, created_at: ctx.now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(['id', 'role'])
    .executeTakeFirst();
  if (!user) throw invalid({ email: 'There is already an account with this email address' });
  return user;
}

export async function signUp(ctx, { email, password }, address) {
  await countAttempt(ctx, 'signUpFromAddress', address);
  return createUser(ctx, { email, password_hash: await hashPassword(password), role: 'applicant' });
}

export async function signIn(ctx, { email, password }, address) {
  const user = await userByEmail(ctx, email);
  // Tries count against the present password, so that setting a new one ends a lockout.
  const target = user?.password_hash;
  const refunds = [
    await countAttempt(ctx, 'passwordFromAddress', email, target, address),
    await countAttempt(ctx, 'passwordFromAnywhere', email, target),
  ];
  // An unknown address costs a hash too, so that the time taken does not tell who has an account.
  const right = await (user ? verify(user.password_hash, normalised(password)) : hashPassword(password));
  if (!user || !right) throw invalid({ password: 'That email address and password do not match' });
  for (const refund of refunds) await refund();
  return user;
}

/** A teacher must be able to reach someone about a booking, so with no contact set they get a coordinator's address. */
async function agencyFor(ctx, user) {
  const { agency } = ctx.config;
  if (agency.phone || agency.email || user.role !== 'teacher') return agency;
  return {
    ...agency,
    ...(await first(ctx, sql`select email from users where role = 'coordinator' order by id limit 1`)),
  };
}

export async function describeUser(ctx, user) {
  const me = await first(
    ctx,
    sql`select u.id, u.auth_id, u.role, u.email, u.phone, u.created_at, u.push_enabled, a.legal_name as name,
        a.status as application_status, p.user_id as has_profile
      from users u left join applications a on a.user_id = u.id left join teacher_profiles p on p.user_id = u.id
      where u.id = ${user.id}`,
  );
  return {
    ...me,
    push_enabled: Boolean(me?.push_enabled),
    has_profile: Boolean(me?.has_profile),
    agency: await agencyFor(ctx, user),
  };
}

export const updateUser = (ctx, user, { push_enabled, phone }) =>
  ctx.write(async (tx) => {
    if (phone) await tx.db.updateTable('users').set({ phone }).where('id', '=', user.id).execute();
    if (push_enabled === undefined) return;
    const switched = await tx.db
      .updateTable('users')
      .set({ push_enabled: Number(push_enabled) })
      .where('id', '=', user.id)
      .where('push_enabled', '<>', Number(push_enabled))
      .returning('id')
      .executeTakeFirst();
    // Devices are owed nothing that was written while alerts were off.
    if (!switched || !push_enabled) return;
    await tx.db.updateTable('devices').set({ owed_after: newId() }).where('user_id', '=', user.id).execute();
  });
