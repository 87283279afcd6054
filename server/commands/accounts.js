import { text } from 'node:stream/consumers';
import { credentialsForm } from '../../rules/forms/accounts.js';
import { makePasswordLink } from '../accounts/password-links.js';
import { newSecret } from '../accounts/secrets.js';
import { createUser, hashPassword, NO_PASSWORD, userByEmail } from '../accounts/users.js';
import { checked, OperatorError } from '../errors.js';
import { refuseIfNoDatabase, withData } from './data-folder.js';

const readCredentials = (email, password = newSecret()) => checked(credentialsForm, { email, password });

async function printLink(ctx, user) {
  const { url } = await ctx.write((tx) => makePasswordLink(tx, user.id));
  console.log(`Set the password with this one-time link, within a day: ${url}`);
}

export async function addCoordinatorCommand(config, typedEmail, { passwordStdin }) {
  const typedPassword = passwordStdin && (await text(process.stdin)).replace(/\r?\n$/, '');
  const { email, password } = readCredentials(typedEmail, typedPassword);
  await withData(config, async (ctx) => {
    const password_hash = passwordStdin ? await hashPassword(password) : NO_PASSWORD;
    const user = await ctx.write((tx) => createUser(tx, { email, password_hash, role: 'coordinator' }));
    console.log(`Added coordinator ${email}`);
    if (!passwordStdin) await printLink(ctx, user);
  });
}

export async function resetPasswordCommand(config, typedEmail) {
  refuseIfNoDatabase(config);
  await withData(config, async (ctx) => {
    const { email } = readCredentials(typedEmail);
    const user = await userByEmail(ctx, email);
    if (!user) throw new OperatorError(`There is no account for ${email}`);
    await printLink(ctx, user);
  });
}
