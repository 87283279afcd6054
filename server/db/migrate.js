import { Migrator } from 'kysely';
import { OperatorError } from '../config.js';
import { createTables } from './migrations/0001-tables.js';

const MIGRATIONS = { '0001-tables': createTables };

/** The stored formats, oldest first. */
export const FORMATS = Object.keys(MIGRATIONS);

export async function migrate(engine, format = FORMATS.at(-1)) {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (db) => up(db, engine) }]),
  );
  const migrator = new Migrator({ db: engine.db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateTo(format);
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new OperatorError('This database was written by a newer release. Upgrade supply-teacher-jobs to open it.');
  }
  if (error) throw error;
}
