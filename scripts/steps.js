import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// Shared by the scripts. It works before anything is installed.

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** The path of a file in an installed package. */
export const installed = (file) => createRequire(import.meta.url).resolve(file);

/**
 * Says what it is doing, runs a Node program, and gives whether it succeeded. `progress` sends its output to standard
 * error, which leaves standard output to the command that was asked for.
 */
export function step(title, args, { cwd = ROOT, env, progress } = {}) {
  console.error(`\n▸ ${title}`);
  const stdio = ['ignore', progress ? 2 : 1, 2];
  return spawnSync(process.execPath, args, { cwd, stdio, env: { ...process.env, ...env } }).status === 0;
}

/** Runs a Node program beside others, and gives `{passed, output}`. */
export async function stepBeside(args, { cwd = ROOT, env } = {}) {
  const child = spawn(process.execPath, args, {
    cwd,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...env },
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.push(chunk));
  const [code] = await once(child, 'close');
  return { passed: code === 0, output: String(Buffer.concat(output)) };
}

export function expo(title, args, settings) {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  return step(title, [installed('expo/bin/cli'), ...args], { cwd: path.join(ROOT, 'mobile'), env, progress: true });
}

/** Runs `make` unless `stamp` shows that it last ran on these same files. Ends the script if it fails. */
export async function whenStale(stamp, files, make) {
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(readFileSync(path.join(ROOT, file)));
  const [target, digest] = [path.join(ROOT, stamp), hash.digest('hex')];
  if (existsSync(target) && readFileSync(target, 'utf8') === digest) return;
  if (!(await make())) process.exit(1);
  writeFileSync(target, digest);
}
