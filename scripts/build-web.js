import { cpSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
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

/** The service worker holds the app's own files. It answers no API call, and none of the server's own pages. */
async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: path.join(WEB, 'sw.js'),
    globDirectory: WEB,
    globPatterns: ['index.html', 'favicon.ico', 'manifest.webmanifest', 'icons/192.png', '{_expo,assets}/**'],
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
    ],
    importScripts: ['/app/taps.js'],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}

await whenStale('web/.built', sources, async () => {
  const args = ['export', '--platform', 'web', '--output-dir', '../web'];
  if (!expo('Building the web app. The first time takes about a minute', args, { WEB_BASE_URL: '/app' })) return false;
  copyPdfReader();
  await writeServiceWorker();
  for (const file of filesIn('web').filter((name) => /\.(js|css|ttf)$/.test(name))) {
    const target = path.join(ROOT, file);
    const bytes = readFileSync(target);
    writeFileSync(`${target}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${target}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
  return true;
});
