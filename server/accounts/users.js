import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { first } from '../db/queries.js';
import { searchable } from '../db/search.js';
import { invalid } from '../errors.js';
import { countAttempt } from './attempts.js';

const normalised = (password) => password.normalize('NFKC');
export const hashPassword = (password) => hash(normalised(password));

/** The password_hash of someone who was added by a coordinator, until they choose a password. */
export const NO_PASSWORD = '';

/** The columns of users that hold a name. */
export const named = (name) => ({ name, search_name: searchable(name ?? '') });

/** A removed coordinator's row only keeps their name on what they decided, so it is not found. */
export const userByEmail = (ctx, email) =>
  ctx.db
    .selectFrom('users')
    .select(['id', 'role', 'password_hash', 'email_confirmed_at', 'sign_up_visit'])
    .where('email', '=', email)
    .where('role', '<>', 'former_coordinator')
    .executeTakeFirst();

export const isTeacher = async (ctx, id) =>
  Boolean(await first(ctx, sql`select 1 from users where id = ${id} and role = 'teacher'`));

export async function coordinatorIds(ctx) {
  const rows = await ctx.db
    .selectFrom('users')
    .select('id')
    .where(sql`role = 'coordinator'`)
    .execute();
  return rows.map((row) => row.id);
}

/** Whether no other coordinator could sign in. */
export const isLastCoordinator = async (ctx, id) =>
  !(await first(
    ctx,
    sql`select 1 from users where role = 'coordinator' and id <> ${id} and password_hash <> ${NO_PASSWORD}`,
  ));

export const ADDRESS_TAKEN = 'There is already an account with this email address';

/** Lets a new account have an address that a removed coordinator had, without taking on their past. */
export const freeAddress = (tx, email) =>
  sql`update users set name = coalesce(name, email), email = email || ' (removed ' || id || ')'
    where email = ${email} and role = 'former_coordinator'`.execute(tx.db);

export async function createUser(tx, { email, name, password_hash, role, sign_up_visit }) {
  await freeAddress(tx, email);
  const id = newId();
  const user = await tx.db
    .insertInto('users')
    .values({ id, auth_id: id, role, email, ...named(name), password_hash, sign_up_visit, created_at: tx.now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(['id', 'role'])
    .executeTakeFirst();
  if (!user) throw invalid({ email: ADDRESS_TAKEN });
  return user;
}

export async function signIn(ctx, { email, password }, address) {
  const user = await userByEmail(ctx, email);
  // Tries count against the present password, so that setting a new one ends a lockout.
  const target = user?.password_hash;
  const refunds = await ctx.write(async (tx) => [
    await countAttempt(tx, 'passwordFromAddress', email, target, address),
    await countAttempt(tx, 'passwordFromAnywhere', email, target),
  ]);
  // An unknown address costs a hash too, so that the time taken does not tell who has an account.
  const right = await (target ? verify(target, normalised(password)) : hashPassword(password));
  if (!target || !right) throw invalid({ password: 'That email address and password do not match' });
  await ctx.write(async (tx) => {
    for (const refund of refunds) await refund(tx);
  });
  return user;
}

/** `visit` names one opening of the sign-up page. Its form sent again, as by a double tap, signs in to what it made. */
export async function signUp(ctx, { email, password }, address, visit) {
  await ctx.write((tx) => countAttempt(tx, 'signUpFromAddress', address));
  const password_hash = await hashPassword(password);
  const create = (tx) => createUser(tx, { email, password_hash, role: 'applicant', sign_up_visit: visit });
  return ctx.write(create).catch(async (error) => {
    const holder = error.fields && (await userByEmail(ctx, email));
    if (holder?.password_hash === NO_PASSWORD) {
      throw invalid({ email: `${ADDRESS_TAKEN}. Open your invitation, or ask the agency for one` });
    }
    if (holder?.sign_up_visit !== visit) throw error;
    return signIn(ctx, { email, password }, address).catch(() => Promise.reject(error));
  });
}
