import { sql } from 'kysely';
import { addPasswordLink } from '../accounts/password-links.js';
import { endSessions } from '../accounts/sessions.js';
import { coordinatorIds, createUser, isLastCoordinator, NO_PASSWORD, userByEmail } from '../accounts/users.js';
import { page } from '../db/queries.js';
import { conflict, found } from '../errors.js';

// The office. A removed coordinator's row stays, with a role that may do nothing, so that what they decided keeps their
// name.

const THEIR_TABLES = ['sign_in_codes', 'password_links', 'email_links', 'due_work', 'notifications'];

export const listCoordinators = (ctx, query) =>
  page(ctx, sql`select * from users where role = 'coordinator'`, {
    ...query,
    order: { search_name: 'text', id: 'text' },
    present: (row) => ({ ...row, joined: row.password_hash !== NO_PASSWORD }),
  });

/** Gives the link that sets their password. Until they have used one, adding them again gives another. */
export async function addCoordinator(tx, adderId, { email, name }) {
  // A repeat waits for the first try, and so finds what it made.
  await tx.lockRow('users', adderId);
  const earlier = await userByEmail(tx, email);
  const waiting = earlier?.role === 'coordinator' && earlier.password_hash === NO_PASSWORD;
  const { id } = waiting
    ? earlier
    : await createUser(tx, { email, name, password_hash: NO_PASSWORD, role: 'coordinator' });
  tx.publish({ type: 'desk' });
  return { id, email, ...(await addPasswordLink(tx, id, { made_by: adderId })) };
}

export async function removeCoordinator(tx, id) {
  // Deleting an account takes this lock too, so that two who leave at once cannot each count on the other.
  await tx.lockMatching();
  await tx.lockRow('users', id);
  found((await coordinatorIds(tx)).includes(id), 'coordinator');
  if (await isLastCoordinator(tx, id)) {
    throw conflict('last_coordinator', 'The last coordinator cannot be removed. Another must set their password first');
  }
  await sql`update users set role = 'former_coordinator', password_hash = ${NO_PASSWORD}, email_confirmed_at = null
    where id = ${id}`.execute(tx.db);
  for (const table of THEIR_TABLES) await tx.db.deleteFrom(table).where('user_id', '=', id).execute();
  // They may have kept a link that opens someone else's account.
  for (const table of ['password_links', 'invitations'])
    await tx.db.deleteFrom(table).where('made_by', '=', id).execute();
  await endSessions(tx, id);
  tx.publish({ type: 'desk' });
}
