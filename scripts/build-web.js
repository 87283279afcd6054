import { hash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { expo, installed, ROOT, whenStale } from './steps.js';

const filesIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .map((name) => path.join(folder, name))
    .filter((file) => statSync(path.join(ROOT, file)).isFile())
    .sort();

const sources = [
  'package-lock.json',
  'scripts/build-web.js',
  'mobile/index.js',
  'mobile/app.json',
  'mobile/app.config.js',
  'mobile/metro.config.js',
  ...['mobile/src', 'mobile/assets', 'mobile/public', 'rules'].flatMap(filesIn),
];

const WEB = path.join(ROOT, 'web');

/** A page fetches pdf.js only when it shows a PDF. The legacy build also runs on older phones. */
function copyPdfReader() {
  const source = path.dirname(installed('pdfjs-dist/package.json'));
  const copy = (from, to = from) => cpSync(path.join(source, from), path.join(WEB, 'pdfjs', to), { recursive: true });
  for (const name of ['pdf.min', 'pdf.worker.min']) copy(`legacy/build/${name}.mjs`, `${name}.js`);
  for (const name of ['LICENSE', 'standard_fonts', 'wasm']) copy(name);
}

/**
 * The service worker holds the app's own files: at once those that every visit needs, and the coordinator's script
 * when it is asked for. It answers no API call, and none of the server's own pages.
 */
async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  const scripts = readFileSync(path.join(WEB, 'index.html'), 'utf8').match(/_expo\/[^"]+/g);
  const { warnings } = await generateSW({
    swDest: path.join(WEB, 'sw.js'),
    globDirectory: WEB,
    globPatterns: ['index.html', 'favicon.ico', 'manifest.webmanifest', 'icons/192.png', 'assets/**', ...scripts],
    // The default leaves out node_modules, which is in the fonts' paths.
    globIgnores: [],
    modifyURLPrefix: { '': '/app/' },
    dontCacheBustURLsMatching: /^\/app\/(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
    navigateFallback: '/app/index.html',
    navigateFallbackAllowlist: [/^\/app(\/[^.?]*)?(\?|$)/],
    runtimeCaching: [
      {
        urlPattern: ({ url, request }) => request.mode === 'navigate' && url.pathname === '/',
        handler: ({ request }) => fetch(request).catch(() => Response.redirect('/app')),
      },
      {
        urlPattern: /\/app\/_expo\//,
        handler: 'CacheFirst',
        options: { cacheName: 'on-demand', expiration: { maxEntries: 2 } },
      },
    ],
    importScripts: ['/app/bypass.js', '/app/taps.js'],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}

const COMPRESSORS = {
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
  br: promisify(brotliCompress),
};

/** The compressed copies that the built files should have. Two with the same `key` are the same. */
const copiesWanted = () =>
  filesIn('web')
    .filter((file) => /\.(js|css|ttf)$/.test(file))
    .flatMap((file) => {
      const bytes = readFileSync(path.join(ROOT, file));
      return Object.entries(COMPRESSORS).map(([ending, compress]) => ({
        target: path.join(ROOT, `${file}.${ending}`),
        key: `${hash('sha256', bytes)}.${ending}`,
        make: () => compress(bytes),
      }));
    });

await whenStale('web/.built', sources, async () => {
  // The export empties the folder. Only a build that finished is sure to have left whole copies.
  const kept = existsSync(path.join(WEB, '.built')) ? copiesWanted().filter(({ target }) => existsSync(target)) : [];
  const earlier = new Map(kept.map(({ key, target }) => [key, readFileSync(target)]));
  const args = ['export', '--platform', 'web', '--output-dir', '../web'];
  if (!expo('Building the web app. The first time takes about a minute', args, { WEB_BASE_URL: '/app' })) return false;
  copyPdfReader();
  await writeServiceWorker();
  await Promise.all(
    copiesWanted().map(async ({ target, key, make }) => writeFileSync(target, earlier.get(key) ?? (await make()))),
  );
  return true;
});
