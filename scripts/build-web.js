import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { expo, ROOT, whenStale } from './steps.js';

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

await whenStale('web/.built', sources, () => {
  const args = ['export', '--platform', 'web', '--output-dir', '../web'];
  if (!expo('Building the web app. The first time takes about a minute', args, { WEB_BASE_URL: '/app' })) return false;
  for (const file of filesIn('web').filter((name) => /\.(js|css|ttf)$/.test(name))) {
    const target = path.join(ROOT, file);
    const bytes = readFileSync(target);
    writeFileSync(`${target}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${target}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
  return true;
});
