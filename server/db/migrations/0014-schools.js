import { sql } from 'kysely';
import { all } from '../queries.js';
import { searchable } from '../search.js';
import { runStatements } from '../statements.js';

const BATCH_ROWS = 500;

const TABLES = `
  alter table schools add column search_address text not null default '';
  alter table school_contacts add column confirmations integer not null default 0;

  create table confirmed_days (
    id text primary key, cover_id text not null, school_id text not null references schools, address text not null,
    user_id text references users on delete set null, date text not null, start_time text not null,
    end_time text not null, ends_at text not null, stands integer not null default 1, sent_at text, refusal text,
    checks_revision integer
  );
  create index confirmed_days_cover on confirmed_days (cover_id);
  create index confirmed_days_user on confirmed_days (user_id)`;

async function spellAddresses(db) {
  const schools = await all({ db }, sql`select id, address from schools`);
  while (schools.length) {
    const rows = schools.splice(0, BATCH_ROWS).map(({ id, address }) => sql`(${id}, ${searchable(address)})`);
    await sql`with spelled (id, address) as (values ${sql.join(rows)})
      update schools set search_address = spelled.address from spelled where spelled.id = schools.id`.execute(db);
  }
}

/** Lets schools be found by their address, and be told of their bookings. */
export async function addConfirmations(db) {
  await runStatements(db, TABLES);
  await spellAddresses(db);
}
