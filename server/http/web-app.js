import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { allow, ANYONE } from './access.js';
import { notFound, Refusal } from '../errors.js';

const WEB_DIR = fileURLToPath(new URL('../../web', import.meta.url));

/** Serves the app's web build. Its scripts, fonts and pictures have their content's hash in their names. */
export function webAppRoutes(app) {
  const sendPage = (request, reply) => {
    if (!existsSync(path.join(WEB_DIR, 'index.html'))) {
      throw new Refusal(503, 'not_built', 'The web app has not been built. Run npm run build');
    }
    return reply.header('cache-control', 'no-cache').sendFile('index.html', WEB_DIR, { cacheControl: false });
  };

  app.get('/', allow(ANYONE, 'Go to the web app'), (request, reply) => reply.redirect('/app'));
  app.get('/app', allow(ANYONE, 'The web app'), sendPage);
  app.get('/app/*', allow(ANYONE, "The web app's screens and files"), (request, reply) => {
    const file = request.params['*'];
    if (file.includes('\0')) throw notFound('file');
    if (!path.extname(file)) return sendPage(request, reply);
    // It looks after /app and /, which are above its own folder.
    if (file === 'sw.js') reply.header('service-worker-allowed', '/');
    const hashed = /^(_expo|assets)\//.test(file);
    // The build leaves compressed copies beside them, which are sent to whoever accepts them.
    reply.header('vary', 'accept-encoding');
    return reply.sendFile(file, WEB_DIR, { immutable: hashed, maxAge: hashed ? '1y' : 0 });
  });
}
