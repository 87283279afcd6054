import { sql } from 'kysely';
import { all } from '../db/queries.js';

// An app in use renews its tokens every quarter of an hour, so a backup's are soon out of date. Nor can a backup tell a
// sign-in that was renewed since from one that was ended. Only the data that is being replaced knows.

const TABLES = ['users', 'sessions', 'tokens', 'devices'];

export async function readSignIns(ctx) {
  const rows = {};
  for (const table of TABLES) rows[table] = await all(ctx, sql`select * from ${sql.table(table)}`);
  return rows;
}

/** Puts these in place of the backup's, for each person whom both know. Returns how many sign-ins it kept. */
export async function keepSignIns(tx, { users, sessions, tokens, devices }) {
  const known = await all(tx, sql`select id from users where id ${tx.anyOf(users.map((user) => user.id))}`);
  const people = new Set(known.map((user) => user.id));
  await sql`delete from sessions where user_id ${tx.anyOf([...people])}`.execute(tx.db);

  const kept = sessions.filter((session) => people.has(session.user_id));
  const ids = new Set(kept.map((session) => session.id));
  const ofKept = (row) => ids.has(row.session_id);
  await tx.insertMany('sessions', kept);
  await tx.insertMany('tokens', tokens.filter(ofKept));
  await tx.insertMany('devices', devices.filter(ofKept), 'on conflict do nothing');
  return kept.length;
}
