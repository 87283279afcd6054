import { text } from 'node:stream/consumers';
import { credentialsForm } from '../../rules/forms/accounts.js';
import { makePasswordLink } from '../accounts/password-links.js';
import { newSecret } from '../accounts/secrets.js';
import { createUser, hashPassword, userByEmail } from '../accounts/users.js';
import { checked, OperatorError } from '../errors.js';
import { refuseIfNoDatabase, withData } from './data-folder.js';

const readCredentials = (email, password = newSecret()) => checked(credentialsForm, { email, password });

async function printLink(ctx, user) {
  console.log(`Set the password with this one-time link, within a day: ${(await makePasswordLink(ctx, user.id)).url}`);
}

export async function addCoordinatorCommand(config, typedEmail, { passwordStdin }) {
  const typedPassword = passwordStdin && (await text(process.stdin)).replace(/\r?\n$/, '');
  const { email, password } = readCredentials(typedEmail, typedPassword);
  await withData(config, async (ctx) => {
    const user = await createUser(ctx, { email, password_hash: await hashPassword(password), role: 'coordinator' });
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
