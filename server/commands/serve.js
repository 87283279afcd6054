import { once } from 'node:events';
import { firstCoordinatorLink } from '../accounts/password-links.js';
import { serve } from '../serve.js';
import { describeData, withLock } from './data-folder.js';

const THIS_MACHINE = /^((.+\.)?localhost|127(\.\d+){3}|\[?::1\]?)$/;

export const toldToStop = () => Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);

/** Browsers keep the cryptography that signing in needs from any plain HTTP page but this machine's own. */
function lacksHttps({ host, publicUrl }) {
  if (!publicUrl) return !THIS_MACHINE.test(host);
  const { protocol, hostname } = new URL(publicUrl);
  return protocol === 'http:' && !THIS_MACHINE.test(hostname);
}

async function serveUntilStopped(config, dataDescription) {
  const stop = toldToStop();
  const server = await serve(config, { onMigration: (format) => console.log(`Upgrading the database to ${format}`) });
  try {
    const link = await firstCoordinatorLink(server.ctx);
    console.log(dataDescription);
    if (lacksHttps(config)) {
      console.log(
        'Signing in from another machine needs HTTPS. Put a proxy in front, and set PUBLIC_URL to its https:// address',
      );
    }
    if (link) console.log(`Create the first coordinator with this one-time link: ${link}`);
    console.log(`Supply Teacher Jobs is at ${server.url}/app`);
    await stop;
  } finally {
    await server.close();
  }
}

export async function serveCommand(config) {
  // A log that cannot be written, as on a full disk, must not end the service.
  process.stdout.on('error', () => {});
  const dataDescription = describeData(config);
  // Only PostgreSQL carries events between processes. On SQLite, one server's phones would hear nothing of another's.
  const lock = { shared: Boolean(config.databaseUrl), advice: 'Stop it first. Several servers need PostgreSQL' };
  await withLock(config, lock, () => serveUntilStopped(config, dataDescription));
}
