import { sql } from 'kysely';

/** Runs a migration's SQL, whose statements are separated by semicolons. */
export async function runStatements(db, statements) {
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}
