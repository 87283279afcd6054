import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';

export const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

const environment = (env) => ({ PATH: process.env.PATH, ...env });

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs the command to its end, and gives `{code, stdout, stderr}`. It is over too soon to gain from optimising. */
export const runCommand = (args, env, input = '') =>
  new Promise((resolve) => {
    const done = (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr });
    execFile(process.execPath, ['--no-opt', CLI, ...args], { env: environment(env) }, done).stdin.end(input);
  });

/** The server as a process of its own. `stop(signal)` resolves to its exit code. */
export async function spawnServer(env, { command = 'serve', nodeArgs = [] } = {}) {
  const child = spawn(process.execPath, [...nodeArgs, CLI, command], { env: environment({ PORT: '0', ...env }) });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = /is at (\S+)\/app\n/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    exited.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, pid: child.pid, exited, output: () => output, stop };
}
