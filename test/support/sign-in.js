import assert from 'node:assert/strict';
import { digest, newSecret } from '../../server/accounts/secrets.js';
import { apiClient } from './client.js';

/** Posts a form as a browser does. `body` is parsed if it is JSON, and text otherwise. */
export async function postForm(address, form, headers) {
  const body = new URLSearchParams(form);
  const response = await fetch(address, { method: 'POST', redirect: 'manual', headers, body });
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, headers: response.headers, body: await response[isJson ? 'json' : 'text']() };
}

/** One visit to the sign-in page, as the app starts it. A parameter given as undefined is left out. */
export function visitSignIn(url, parameters) {
  const code_verifier = newSecret();
  const query = {
    response_type: 'code',
    client_id: 'app',
    redirect_uri: `${url}/app/callback`,
    code_challenge: digest(code_verifier),
    code_challenge_method: 'S256',
    ...parameters,
  };
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const address = `${url}/auth/authorize?${new URLSearchParams(given)}`;
  const submit = (form, headers) => postForm(address, form, headers);

  async function codeFor(form) {
    const reply = await submit(form);
    assert.equal(reply.status, 302, reply.body);
    return new URL(reply.headers.get('location')).searchParams.get('code');
  }

  const grant = { grant_type: 'authorization_code', client_id: 'app', redirect_uri: query.redirect_uri, code_verifier };
  const exchange = (code, changes) => postForm(`${url}/auth/token`, { ...grant, code, ...changes });
  return { address, code_verifier, submit, codeFor, exchange };
}

/** Goes through the page and the token route, and gives an API client with its `tokens`. */
export async function signInAs(url, form, parameters) {
  const visit = visitSignIn(url, parameters);
  const { status, body: tokens } = await visit.exchange(await visit.codeFor(form));
  assert.equal(status, 200, JSON.stringify(tokens));
  return { tokens, ...apiClient(url, tokens.access_token) };
}

export const signUpAs = (url, form) => signInAs(url, form, { prompt: 'create' });

export const refresh = (url, { refresh_token }) => postForm(`${url}/auth/refresh`, { refresh_token });

/** The one-time link in what a command printed. */
export const linkIn = (output) => /http\S+token=\S+/.exec(output)?.[0];
