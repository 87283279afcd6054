import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { minutesAfter } from '../../rules/time.js';
import { named, NO_PASSWORD } from '../accounts/users.js';
import { all } from '../db/queries.js';
import { NO_CHECKS, recordChecks } from './checks.js';
import { storeProfiles } from './profile-rows.js';
import { planWarnings } from './warnings.js';

const hasChecks = ({ checks }) =>
  Boolean(checks?.cleared_until || checks?.dbs_number || Object.values(checks?.dates ?? {}).some(Boolean));

/**
 * Adds teachers, each as newTeacherForm cleans it and with optional `checks`, and returns those added, with their
 * `user_id`. One whose address has an account is left out, and that account is untouched. They have marked no days, so
 * nothing can match them yet and the matching lock is not needed.
 */
export async function addTeachers(tx, coordinatorId, teachers) {
  const created_at = tx.now();
  const wanted = teachers.map((teacher) => ({ ...teacher, user_id: newId() }));
  const users = wanted.map(({ user_id: id, name, email, phone, checks, idempotency_key = null }) => ({
    ...{ id, auth_id: id, role: 'teacher', email, phone, ...named(name), password_hash: NO_PASSWORD },
    ...{ cleared_until: checks?.cleared_until ?? null, idempotency_key, created_at },
  }));
  await tx.insertMany('users', users, 'on conflict (email) do nothing');
  const stored = await all(tx, sql`select id from users where id ${tx.anyOf(users.map((user) => user.id))}`);
  const ids = new Set(stored.map((user) => user.id));
  const added = wanted.filter((teacher) => ids.has(teacher.user_id));

  await storeProfiles(
    tx,
    added.map((teacher) => ({ ...teacher, revision: 1 })),
  );
  const records = added
    .filter(hasChecks)
    .map(({ user_id, checks }) => ({ ...checks, user_id, revision: NO_CHECKS.revision + 1 }));
  await recordChecks(tx, coordinatorId, records);
  // An import comes in batches, which are warned of together once it is over.
  if (records.length) await planWarnings(tx, minutesAfter(created_at, 1));
  if (added.length) tx.publish({ type: 'desk' });
  return added;
}
