import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import MarkdownIt from 'markdown-it';
import { usePages } from '../accounts/pages.js';
import { found } from '../errors.js';
import { allow, ANYONE } from '../http/access.js';

const DOCS = fileURLToPath(new URL('../../docs', import.meta.url));
const PICTURES = path.join(DOCS, 'pictures');

function readPage(readers) {
  const [, title, text] = /^# (.+?)\n(.*)/s.exec(readFileSync(path.join(DOCS, `${readers}.md`), 'utf8'));
  return { title, html: new MarkdownIt().render(text) };
}

/** Serves the two pages of docs/ that are for the app's users. */
export function manualRoutes(app, ctx) {
  const show = usePages(app, ctx, 'manual');
  const pictures = readdirSync(PICTURES);

  for (const readers of ['coordinators', 'teachers']) {
    app.get(`/help/${readers}`, allow(ANYONE, `The manual for ${readers}`), (request, reply) =>
      show(reply, 'page', readPage(readers)),
    );
  }
  app.get('/help/pictures/:picture', allow(ANYONE, 'A picture in the manual'), ({ params: { picture } }, reply) => {
    found(pictures.includes(picture), 'picture');
    return reply.sendFile(picture, PICTURES);
  });
}
