import { sql } from 'kysely';
import { runStatements } from '../statements.js';

export async function addUpkeep(db, { keyedTable }) {
  await runStatements(db, `create table upkeep (name text primary key, at text not null) ${keyedTable}`);
  // Whoever began a draft before now was not told that its documents would be removed.
  await sql`
    insert into upkeep (name, at) select 'drafts_counted_from', ${new Date().toISOString()}
    where exists (select 1 from applications where status = 'draft')`.execute(db);
}
