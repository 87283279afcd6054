import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePort } from './processes.js';

const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, from PATH or where Debian keeps them. */
export function findPostgres() {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  const folders = [...process.env.PATH.split(path.delimiter), ...versions.map((version) => `${DEBIAN}/${version}/bin`)];
  const initdb = folders.map((folder) => path.join(folder, 'initdb')).find(existsSync);
  return initdb && path.dirname(realpathSync(initdb));
}

/** PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throwaway cluster on loopback. `durable: false` skips waiting for the disk, which only a power cut would show. */
export async function startCluster({ durable = false } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'supply-postgres-'));
  const owner = unprivileged();
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const programs = findPostgres();
  const run = (program, ...args) =>
    execFileSync(path.join(programs, program), ['-D', 'data', ...args], { ...owner, cwd: folder, stdio: 'pipe' });

  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 -c fsync=${durable}`;
  const start = () => run('pg_ctl', '-w', '-l', 'log', '-o', settings, 'start');
  const stop = () => run('pg_ctl', '-w', '-m', 'fast', 'stop');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      stop();
      rmSync(folder, { recursive: true });
    },
  };
}
