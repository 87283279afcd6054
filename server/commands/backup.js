import { withContext } from '../context.js';
import { copyTables, inSnapshot, tablesOf } from '../db/copy.js';
import { copyUploads, uploadsInUse } from '../files/copy.js';
import { removeUploads } from '../files/uploads.js';
import { inScratchFolder, makeEmptyFolder, moveData, report } from './backup-folder.js';
import { refuseIfNoDatabase, withDataAsItIs } from './data-folder.js';

/**
 * A file is written before its row and removed after it. So one that a snapshot names can be gone only if its row has
 * gone since, which a newer snapshot shows, or if it is lost, which shows as it going missing twice.
 */
async function copySnapshot(live, backup) {
  const tables = await tablesOf(backup);
  const [copied, missed] = [new Set(), new Set()];

  async function attempt(snapshot) {
    const names = new Set(await uploadsInUse(snapshot));
    const wanted = [...names].filter((name) => !copied.has(name));
    const missing = await copyUploads(wanted, live.uploadsDir, backup.uploadsDir);
    const settled = missing.every((name) => missed.has(name));
    for (const name of wanted) (missing.includes(name) ? missed : copied).add(name);
    if (!settled) return undefined;

    await removeUploads(
      backup,
      [...copied].filter((name) => !names.has(name)),
    );
    return { counts: await backup.write((tx) => copyTables(tables, snapshot, tx)), files: names.size, missing };
  }

  let result;
  while (!result) result = await inSnapshot(live.engine, attempt);
  return result;
}

export async function writeBackup(live, dir) {
  await makeEmptyFolder(dir);
  return inScratchFolder(dir, async (dataDir) => {
    const copied = await withContext({ dataDir, format: live.engine.format }, (backup) => copySnapshot(live, backup));
    await moveData(dataDir, dir);
    return copied;
  });
}

export async function backupCommand(config, dir) {
  refuseIfNoDatabase(config);
  report(`Backed up to ${dir}`, await withDataAsItIs(config, (live) => writeBackup(live, dir)));
}
