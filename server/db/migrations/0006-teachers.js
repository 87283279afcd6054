import { sql } from 'kysely';
import { runStatements } from '../statements.js';

const PROFILES = `
  alter table teacher_profiles add column revision integer not null default 1;
  alter table teacher_profiles add column saved_revision integer not null default 1`;

const FIVE_DAYS_MS = 5 * 24 * 60 * 60_000;

/** Gives profiles a revision, and each teacher who has marked days a reminder for when those run out. */
export async function addProfileRevisions(db) {
  await runStatements(db, PROFILES);
  const { rows } = await sql`select distinct max(date) as last from availability group by user_id`.execute(db);
  for (const { last } of rows) {
    const run_at = new Date(Date.parse(`${last}T17:00Z`) - FIVE_DAYS_MS).toISOString();
    await sql`insert into due_work (kind, key, run_at)
      select 'availability', user_id, ${run_at} from availability a
      where date = ${last} and not exists (select 1 from availability where user_id = a.user_id and date > a.date)`.execute(
      db,
    );
  }
}
