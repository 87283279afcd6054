import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as field from '../../rules/fields.js';
import { publicUrlOf } from '../config.js';
import { allow, ANYONE } from '../http/access.js';
import { refusalFor } from '../http/errors.js';

const templates = new Eta({ views: fileURLToPath(new URL('..', import.meta.url)), cache: true });

const ASSETS = fileURLToPath(new URL('../../web/assets', import.meta.url));

/** The web app's own font files, whose names hold their weight and a hash. */
const findFonts = () =>
  (existsSync(ASSETS) ? readdirSync(ASSETS, { recursive: true }) : []).flatMap((file) => {
    const [, weight] = /Inter_(\d00)[\w.]*\.(ttf|woff2)$/.exec(file) ?? [];
    return weight ? { weight, url: `/app/assets/${file.replaceAll(path.sep, '/')}` } : [];
  });

/**
 * Makes this scope's routes plain pages, which need no script, and answers its errors with one. Returns
 * `show(reply, template, data)`, for the templates in `folder`.
 */
export function usePages(app, ctx, folder = 'accounts') {
  const fonts = findFonts();
  const phone = parsePhoneNumberFromString(ctx.config.agency.phone ?? '');
  const spokenPhone = phone?.format(phone.countryCallingCode === '44' ? 'NATIONAL' : 'INTERNATIONAL');
  const show = (reply, template, data, from = folder) =>
    reply
      .type('text/html; charset=utf-8')
      .headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' })
      .send(
        templates.render(`/${from}/pages/${template}`, {
          agency: ctx.config.agency,
          appUrl: `${publicUrlOf(ctx.config)}/app`,
          fonts,
          spokenPhone,
          fields: {},
          ...data,
        }),
      );

  app.setErrorHandler((error, request, reply) => {
    const { statusCode, message, title = 'That did not work' } = refusalFor(error, request.log);
    return show(reply.code(statusCode), 'message', { title, message }, 'accounts');
  });
  return show;
}

/** Runs a posted form. A refusal shows the form again, with its message beside `field` unless it names its own. */
export const orShowAgain = (reply, field, showForm, action) =>
  action().catch((error) => {
    if (![400, 429].includes(error.statusCode)) throw error;
    reply.code(error.statusCode);
    return showForm(error.fields ?? { [field]: error.message });
  });

const linkQuery = field.record({ token: field.text().required('This link is not whole. Copy all of it') });

/** The options of a page that a link with a token leads to. */
export const linkPage = (summary) => allow(ANYONE, summary, { querystring: linkQuery });
