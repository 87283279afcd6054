import { sql } from 'kysely';
import { all } from '../queries.js';
import { searchable } from '../search.js';
import { runStatements } from '../statements.js';

const BATCH_ROWS = 500;

const TABLES = `
  alter table schools add column search_address text not null default '';
  alter table school_contacts add column confirmations integer not null default 0`;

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
