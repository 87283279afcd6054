import { readdirSync } from 'node:fs';
import { CompiledQuery, Migrator } from 'kysely';
import { OperatorError } from '../errors.js';
import { whileAlone } from './alone.js';

const FOLDER = new URL('migrations/', import.meta.url);

/** The stored formats, oldest first. Each is a file in migrations/ that exports one function, `(db, engine)`. */
export const FORMATS = readdirSync(FOLDER)
  .map((file) => file.replace(/\.js$/, ''))
  .sort();

function migratorOf(engine, beforeEach) {
  const migrationTo = (format) => ({
    async up(db) {
      await beforeEach?.(db, format);
      const [change] = Object.values(await import(new URL(`${format}.js`, FOLDER)));
      await change(db, engine);
    },
  });
  const migrations = Object.fromEntries(FORMATS.map((name) => [name, migrationTo(name)]));
  return new Migrator({ db: engine.db, provider: { getMigrations: async () => migrations } });
}

async function migrateTo(format, migrator) {
  const { error } = await migrator.migrateTo(format);
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new OperatorError('This database was written by a newer release. Upgrade supply-teacher-jobs to open it.');
  }
  if (error) throw error;
  return format;
}

/** Migrates to `format`, and returns the format that the database is then in. With `keepFormat`, only a new one changes. */
export async function migrate(engine, { format = FORMATS.at(-1), keepFormat, onMigration }) {
  const migrator = migratorOf(engine);
  const stored = (await migrator.getMigrations()).findLast((migration) => migration.executedAt)?.name;
  if (!stored || stored === format || keepFormat) return migrateTo(stored ?? format, migrator);

  return whileAlone(engine, (confirmAlone) =>
    migrateTo(
      format,
      migratorOf(engine, async (db, next) => {
        await confirmAlone?.(db);
        onMigration?.(next);
      }),
    ),
  );
}

const STORED_FORMAT = CompiledQuery.raw('select max(name) as name from kysely_migration');

/** Throws if another release has migrated the database since this process opened it in `format`. */
export async function confirmFormat(db, format) {
  const { rows } = await db.executeQuery(STORED_FORMAT);
  if (rows[0].name === format) return;
  const reason = `The database is now in format ${rows[0].name}, not ${format}. Stop this process, and start the newer release`;
  throw Object.assign(new OperatorError(reason), { code: 'FORMAT_CHANGED' });
}
