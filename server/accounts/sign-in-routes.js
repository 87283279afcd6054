import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import * as field from '../../rules/fields.js';
import { credentialsForm } from '../../rules/forms.js';
import { publicUrlOf } from '../config.js';
import { allow, ANYONE } from '../http/access.js';
import { refusalFor } from '../http/errors.js';
import { checked, Refusal } from '../errors.js';
import { createOAuth, redirectUris } from './oauth.js';
import { readPasswordLink, usePasswordLink } from './password-links.js';
import { signIn, signUp } from './users.js';

const pages = new Eta({ views: fileURLToPath(new URL('pages', import.meta.url)), cache: true });

const needs = (name) => `This sign-in address needs ${name}. Start again from the app`;
const exactly = (name, value) =>
  field
    .text()
    .required(needs(name))
    .oneOf([value], needs(`${name}=${value}`));

const authorizeQuery = field.record({
  response_type: exactly('response_type', 'code'),
  client_id: exactly('client_id', 'app'),
  code_challenge_method: exactly('code_challenge_method', 'S256'),
  code_challenge: field
    .text()
    .required(needs('code_challenge'))
    .matches(/^[\w-]{43}$/, needs('a whole code_challenge')),
  redirect_uri: field.text(2000).required(needs('redirect_uri')),
  state: field.text(1000).matches(/^[\x20-\x7e]*$/, needs('a plain state')),
  prompt: field.text(),
});
const linkQuery = field.record({ token: field.text().required('This link is not whole. Copy all of it') });

const tokenBody = field.record(
  Object.fromEntries(
    ['grant_type', 'client_id', 'code', 'code_verifier', 'redirect_uri', 'refresh_token'].map((name) => [
      name,
      field.text(2000),
    ]),
  ),
);

function pageRoutes(app, ctx, oauth) {
  const show = (reply, name, data) =>
    reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(pages.render(name, { agency: ctx.config.agency, fields: {}, ...data }));

  app.setErrorHandler((error, request, reply) => {
    const { statusCode, message } = refusalFor(error, request.log);
    return show(reply.code(statusCode), 'message', { title: 'That did not work', message });
  });

  /** Runs a posted form. A refusal shows the form again with its message, and with the email as it was typed. */
  async function submit(request, reply, [name, data], action) {
    const typed = { ...request.body, ...(data.fixedEmail && { email: data.fixedEmail }) };
    try {
      return await action(checked(credentialsForm, typed));
    } catch (error) {
      if (![400, 429].includes(error.statusCode)) throw error;
      const fields = error.fields ?? { password: error.message };
      return show(reply.code(error.statusCode), name, { ...data, fields, email: typed.email });
    }
  }

  function signInPage({ query }) {
    if (!redirectUris(ctx.config).includes(query.redirect_uri)) {
      throw new Refusal(400, 'invalid', `To sign in, open the app at ${publicUrlOf(ctx.config)}/app`);
    }
    const addressFor = (prompt) => `/auth/authorize?${new URLSearchParams({ ...query, prompt })}`;
    const creating = query.prompt === 'create';
    const [action, other] = (creating ? ['create', 'login'] : ['login', 'create']).map(addressFor);
    return ['sign-in', { creating, action, other, samples: ctx.config.samples ?? [] }];
  }

  const authorize = allow(ANYONE, 'The sign-in page', { querystring: authorizeQuery });
  app.get('/auth/authorize', authorize, async (request, reply) => show(reply, ...signInPage(request)));
  app.post('/auth/authorize', authorize, async (request, reply) =>
    submit(request, reply, signInPage(request), async (credentials) => {
      const user = await (request.query.prompt === 'create' ? signUp : signIn)(ctx, credentials, request.ip);
      return reply.redirect(await oauth.redirectFor(user, request.query));
    }),
  );

  const passwordPage = async ({ query }) => [
    'password',
    { fixedEmail: (await readPasswordLink(ctx, query.token)).email },
  ];
  const link = allow(ANYONE, 'The page of a one-time link', { querystring: linkQuery });
  app.get('/auth/password', link, async (request, reply) => show(reply, ...(await passwordPage(request))));
  app.post('/auth/password', link, async (request, reply) =>
    submit(request, reply, await passwordPage(request), async (credentials) => {
      await usePasswordLink(ctx, request.query.token, credentials);
      return show(reply, 'message', { title: 'All set', message: 'You can now sign in with your new password.' });
    }),
  );
}

function tokenRoutes(app, oauth) {
  const exchange = (grant_type) => async (request, reply) => {
    const [status, body] = request.validationError
      ? [400, { error: 'invalid_request', error_description: request.validationError.message }]
      : await oauth.exchange(request.headers, { client_id: 'app', grant_type, ...request.body });
    return reply.code(status).header('cache-control', 'no-store').send(body);
  };
  const options = (summary) => ({
    ...allow(ANYONE, summary, { body: tokenBody, consumes: ['application/x-www-form-urlencoded'] }),
    attachValidation: true,
  });
  app.post('/auth/token', options('Exchange a sign-in code for tokens'), exchange('authorization_code'));
  app.post('/auth/refresh', options('Exchange a refresh token for new tokens'), exchange('refresh_token'));
}

export async function signInRoutes(app, ctx) {
  const oauth = createOAuth(ctx);
  tokenRoutes(app, oauth);
  await app.register(async (scope) => pageRoutes(scope, ctx, oauth));
}
