import { spawn } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';
import { createProxyServer } from 'http-proxy-3';
import { demoCommand } from '../server/commands/demo.js';
import { freePort } from '../test/support/processes.js';
import { installed, ROOT } from './steps.js';

// The demo's API and Expo's development server behind one address, so that a saved screen reloads in the browser.

const port = Number(process.env.PORT ?? 3000);
const [api, metro] = [await freePort(), await freePort()];

const SERVER_PAGES = /^\/(auth|offer|help)\//;
const METRO_FILES = /^\/(assets|hot|message|symbolicate|_expo|icons|manifest|favicon)\b|\.(bundle|map)\?/;

function targetOf({ url, headers }) {
  const isScreen = headers['sec-fetch-mode'] === 'navigate' && !SERVER_PAGES.test(url);
  return { target: `http://127.0.0.1:${isScreen || METRO_FILES.test(url) ? metro : api}` };
}

const proxy = createProxyServer().on('error', (_error, _request, reply) => reply.destroy());
createServer((request, reply) => {
  // In development, Expo serves the app from / and not from /app.
  const [, screen] = /^\/app\b\/?([^.]*(\?.*)?)$/.exec(request.url) ?? [];
  if (screen === undefined) proxy.web(request, reply, targetOf(request));
  else reply.writeHead(302, { location: `/${screen}` }).end();
})
  .on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, targetOf(request)))
  .listen(port, '127.0.0.1');

const expo = spawn(process.execPath, [installed('expo/bin/cli'), 'start', '--port', metro], {
  cwd: path.join(ROOT, 'mobile'),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: ['ignore', 1, 2],
});
await demoCommand({ port: api }, { publicUrl: `http://localhost:${port}` }).finally(() => expo.kill());
process.exit();
