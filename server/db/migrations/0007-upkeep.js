import { sql } from 'kysely';
import { runStatements } from '../statements.js';

export async function addUpkeep(db, { keyedTable }) {
  await runStatements(db, `create table upkeep (name text primary key, at text not null) ${keyedTable}`);
  await runStatements(
    db,
    `create table plans_to_redraw (file_path text primary key) ${keyedTable};
    insert into plans_to_redraw select distinct lesson_plan_path from jobs where lesson_plan_path not like '%.pdf'`,
  );
  // Whoever began a draft before now was not told that its documents would be removed.
  await sql`
    insert into upkeep (name, at) select 'drafts_counted_from', ${new Date().toISOString()}
    where exists (select 1 from applications where status = 'draft')`.execute(db);
}
