import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { findPostcode } from '../../../rules/postcodes.js';
import { addDays, londonDate } from '../../../rules/time.js';
import { all } from '../queries.js';
import { searchable } from '../search.js';
import { runStatements } from '../statements.js';

const TABLES = (keyed) => `
  alter table schools add column revision integer not null default 1;
  alter table schools add column archived_at text;
  alter table schools add column search_postcode text not null default '';
  alter table schools add column idempotency_key text;
  create unique index schools_one_per_key on schools (idempotency_key);

  alter table applications add column draft_name text;
  create index applications_name on applications (status, search_name, user_id);

  create table rejections (email_hash text primary key, reapply_from text not null) ${keyed}`;

async function respellNames(db) {
  for (const { id, name, address } of await all({ db }, sql`select id, name, address from schools`)) {
    const search_postcode = findPostcode(address)?.replace(' ', '').toLowerCase() ?? '';
    await db
      .updateTable('schools')
      .set({ search_name: searchable(name), search_postcode })
      .where('id', '=', id)
      .execute();
  }
  for (const row of await all({ db }, sql`select id, legal_name, search_name from applications`)) {
    const search_name = searchable(row.legal_name ?? '');
    if (search_name === row.search_name) continue;
    await db.updateTable('applications').set({ search_name }).where('id', '=', row.id).execute();
  }
}

async function recordRejections(db) {
  const rejected = await all(
    { db },
    sql`select u.email, a.updated_at from applications a join users u on u.id = a.user_id where a.status = 'rejected'`,
  );
  for (const { email, updated_at } of rejected) {
    const email_hash = hash('sha256', email, 'base64url');
    const reapply_from = addDays(londonDate(updated_at), 90);
    await db.insertInto('rejections').values({ email_hash, reapply_from }).execute();
  }
}

export async function addPeople(db, { keyedTable }) {
  await runStatements(db, TABLES(keyedTable));
  await respellNames(db);
  await recordRejections(db);
}
