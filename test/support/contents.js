import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** Every row of every table, in an order that does not depend on the engine, and every upload's bytes. */
export async function contentsOf({ db, uploadsDir }) {
  const [tables, uploads] = [{}, {}];
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    // A running server sets `filed` whenever it is idle.
    tables[name] = rows.map(({ filed: _filed, ...row }) => JSON.stringify(row)).sort();
  }
  for (const name of await readdir(uploadsDir)) uploads[name] = await readFile(path.join(uploadsDir, name), 'latin1');
  return { tables, uploads };
}
