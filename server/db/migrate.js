import { readdirSync } from 'node:fs';
import { Migrator } from 'kysely';
import { OperatorError } from '../errors.js';

const FOLDER = new URL('migrations/', import.meta.url);

/** The stored formats, oldest first. Each is a file in migrations/ that exports one function, `(db, engine)`. */
export const FORMATS = readdirSync(FOLDER)
  .map((file) => file.replace(/\.js$/, ''))
  .sort();

const migrationTo = (format, engine) => ({
  async up(db) {
    const [change] = Object.values(await import(new URL(`${format}.js`, FOLDER)));
    await change(db, engine);
  },
});

/** Migrates to `format`, and returns the format that the database is then in. With `keepFormat`, only a new one changes. */
export async function migrate(engine, { format = FORMATS.at(-1), keepFormat }) {
  const migrations = Object.fromEntries(FORMATS.map((name) => [name, migrationTo(name, engine)]));
  const migrator = new Migrator({ db: engine.db, provider: { getMigrations: async () => migrations } });
  const kept = keepFormat && (await migrator.getMigrations()).findLast((migration) => migration.executedAt)?.name;
  const { error } = await migrator.migrateTo(kept || format);
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new OperatorError('This database was written by a newer release. Upgrade supply-teacher-jobs to open it.');
  }
  if (error) throw error;
  return kept || format;
}
