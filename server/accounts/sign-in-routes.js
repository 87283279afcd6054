import * as field from '../../rules/fields.js';
import { credentialsForm } from '../../rules/forms.js';
import { publicUrlOf } from '../config.js';
import { checked, Refusal } from '../errors.js';
import { allow, ANYONE } from '../http/access.js';
import { record, text, whole } from '../http/replies.js';
import { invitationPages } from './invitation-routes.js';
import { linkRoutes } from './link-routes.js';
import { createOAuth, redirectUris } from './oauth.js';
import { orShowAgain, usePages } from './pages.js';
import { signIn, signUp } from './users.js';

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

const tokenBody = field.record(
  Object.fromEntries(
    ['grant_type', 'client_id', 'code', 'code_verifier', 'redirect_uri', 'refresh_token'].map((name) => [
      name,
      field.text(2000),
    ]),
  ),
);

const TOKENS = record({ access_token: text, refresh_token: text, token_type: text, expires_in: whole });

function pageRoutes(app, ctx, oauth) {
  const show = usePages(app, ctx);
  linkRoutes(app, ctx, show);
  invitationPages(app, ctx, show);

  function signInPage(query) {
    if (!redirectUris(ctx.config).includes(query.redirect_uri)) {
      throw new Refusal(400, 'invalid', `To sign in, open the app at ${publicUrlOf(ctx.config)}/app`);
    }
    const addressFor = (prompt) => `/auth/authorize?${new URLSearchParams({ ...query, prompt })}`;
    const creating = query.prompt === 'create';
    const [action, other] = (creating ? ['create', 'login'] : ['login', 'create']).map(addressFor);
    return { creating, action, other, samples: ctx.config.samples ?? [], canMail: Boolean(ctx.config.mail) };
  }

  const authorize = allow(ANYONE, 'The sign-in page', { querystring: authorizeQuery });
  app.get('/auth/authorize', authorize, async ({ query }, reply) => show(reply, 'sign-in', signInPage(query)));
  app.post('/auth/authorize', authorize, async ({ query, body, ip }, reply) => {
    const page = signInPage(query);
    const showForm = (fields) => show(reply, 'sign-in', { ...page, fields, email: body?.email });
    return orShowAgain(reply, 'password', showForm, async () => {
      const credentials = checked(credentialsForm, { ...body });
      const user = await (page.creating
        ? signUp(ctx, credentials, ip, query.code_challenge)
        : signIn(ctx, credentials, ip));
      return reply.redirect(await oauth.redirectFor(user, query));
    });
  });
}

function tokenRoutes(app, oauth) {
  const exchange = (grant_type) => async (request, reply) => {
    const [status, body] = request.validationError
      ? [400, { error: 'invalid_request', error_description: request.validationError.message }]
      : await oauth.exchange(request.headers, { client_id: 'app', grant_type, ...request.body });
    return reply.code(status).header('cache-control', 'no-store').send(body);
  };
  const options = (summary) => ({
    ...allow(ANYONE, summary, { body: tokenBody, reply: TOKENS, consumes: ['application/x-www-form-urlencoded'] }),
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
