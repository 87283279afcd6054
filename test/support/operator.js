import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfig } from '../../server/config.js';
import { withContext } from '../../server/context.js';
import { runCommand } from './processes.js';
import { emptyStorage } from './storage.js';

/** The name of a folder that is not there yet. */
export async function newFolder(t) {
  const parent = await mkdtemp(path.join(tmpdir(), 'supply-backup-'));
  t.after(() => rm(parent, { recursive: true }));
  return path.join(parent, 'backup');
}

export async function emptyTarget(t, clusterUrl) {
  const { env, remove } = await emptyStorage(clusterUrl);
  t.after(remove);
  return { env, read: (work) => withContext(readConfig(env), work) };
}

/** Its heap could not hold the postcode table of the whole country. */
export async function succeed(args, env) {
  const { code, stdout, stderr } = await runCommand(args, { ...env, NODE_OPTIONS: '--max-old-space-size=96' });
  assert.equal(code, 0, stderr);
  return stdout;
}

export async function refusalOf(args, env) {
  const { code, stderr } = await runCommand(args, env);
  assert.equal(code, 1);
  assert.doesNotMatch(stderr, /\n\s+at /);
  return stderr;
}
