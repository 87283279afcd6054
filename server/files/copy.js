import { copyFile, open } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { FORMATS } from '../db/migrate.js';
import { all } from '../db/queries.js';

/** The names of the uploads that the database refers to. */
export async function uploadsInUse(ctx) {
  // The first format has no due work.
  const waiting =
    ctx.engine.format === FORMATS[0] ? sql`` : sql`union select key from due_work where kind = 'unused-plan'`;
  const rows = await all(
    ctx,
    sql`select file_path from documents union select file_path from school_photos
      union select lesson_plan_path from jobs where lesson_plan_path is not null ${waiting}`,
  );
  return rows.map((row) => row.file_path);
}

/** Copies these files and waits for the disk. Returns the names of those that are not there. */
export async function copyUploads(names, from, to) {
  const missing = [];
  for (const name of names) {
    // A name in a backup is not trusted to stay inside its folder.
    const [source, target] = [from, to].map((folder) => path.join(folder, path.basename(name)));
    try {
      await copyFile(source, target);
    } catch (error) {
      if (error.code !== 'ENOENT') throw error;
      missing.push(name);
      continue;
    }
    const file = await open(target, 'r+');
    await file.chmod(0o600);
    await file.sync().finally(() => file.close());
  }
  return missing;
}
