import assert from 'node:assert/strict';
import { createHook } from 'node:async_hooks';
import { test } from 'node:test';
import { newSecret } from '../server/accounts/secrets.js';
import { dropExpired } from '../server/housekeeping/index.js';
import { startAgency } from './support/agency.js';
import { apiClient, refused } from './support/client.js';
import { PASSWORD } from './support/people.js';
import { phoneOf, until } from './support/phone.js';
import { postForm, refresh, signInAs, signUpAs, visitSignIn } from './support/sign-in.js';

const ANN = { email: 'ann@sample.example', password: PASSWORD };

const outcome = ({ status, body }) => [status, body.error];
const NO_GRANT = [400, 'invalid_grant'];

async function withAnn(t) {
  const agency = await startAgency(t);
  return { ...agency, ann: await signUpAs(agency.url, ANN) };
}

const statusWith = async (url, tokens) => (await apiClient(url, tokens.access_token).send('GET', '/me')).status;

test('the page’s own form signs up an applicant, whatever role it asks for', async (t) => {
  const { url } = await startAgency(t);
  const visit = visitSignIn(url, { prompt: 'create', state: 'a b&c', role: 'coordinator' });
  const page = await (await fetch(visit.address)).text();
  const action = /<form method="post" action="([^"]+)"/.exec(page)[1].replaceAll('&amp;', '&');

  const reply = await postForm(url + action, { ...ANN, role: 'coordinator' });
  const back = new URL(reply.headers.get('location'));
  assert.deepEqual([back.origin + back.pathname, back.searchParams.get('state')], [`${url}/app/callback`, 'a b&c']);
  assert.equal(reply.headers.get('set-cookie'), null);

  const { body, headers } = await visit.exchange(back.searchParams.get('code'));
  assert.deepEqual([body.token_type, body.expires_in, headers.get('cache-control')], ['Bearer', 900, 'no-store']);
  const me = await apiClient(url, body.access_token).patch('/me', { role: 'coordinator' });
  assert.deepEqual([me.email, me.role], [ANN.email, 'applicant']);
});

test('an email address ignores case and stray spaces, and is taken once', async (t) => {
  const { url, ann } = await withAnn(t);
  const typed = { ...ANN, email: '  Ann@Sample.EXAMPLE ' };
  assert.equal((await (await signInAs(url, typed)).get('/me')).id, (await ann.get('/me')).id);

  const again = await visitSignIn(url, { prompt: 'create' }).submit(typed);
  assert.equal(again.status, 400);
  assert.match(again.body, /already an account/);
});

test('a password is the same however its accents were typed, and its spaces count', async (t) => {
  const { url } = await startAgency(t);
  await signUpAs(url, { ...ANN, password: 'caf\u00e9 au lait ' });
  await signInAs(url, { ...ANN, password: 'cafe\u0301 au lait ' });
  assert.equal((await visitSignIn(url).submit({ ...ANN, password: 'caf\u00e9 au lait' })).status, 400);
});

test('an unknown address gets the same page, after the same hashing, as a wrong password', async (t) => {
  const { url } = await withAnn(t);
  const visit = visitSignIn(url);
  async function refusalOf(email) {
    let hashes = 0;
    // argon2's work on the thread pool is the one async resource that has no name.
    const hook = createHook({ init: (id, type) => (hashes += type === 'undefined') }).enable();
    const { status, body } = await visit.submit({ email, password: 'not the password' });
    hook.disable();
    return { status, hashes, page: body.replace(email, '') };
  }
  const wrong = await refusalOf(ANN.email);
  assert.deepEqual([wrong.status, wrong.hashes], [400, 1]);
  assert.deepEqual(await refusalOf('nobody@sample.example'), wrong);
});

test('sign-in needs S256 PKCE and an exact redirect address', async (t) => {
  const { url } = await withAnn(t);
  const callback = `${url}/app/callback`;
  const redirects = [
    `${callback}/`,
    `${callback}?a=1`,
    `${callback}#a`,
    `${url}/app`,
    'https://other.example/app/callback',
  ];
  for (const parameters of [
    { code_challenge: undefined },
    { code_challenge_method: undefined },
    { code_challenge_method: 'plain' },
    { response_type: 'token' },
    { client_id: 'other' },
    ...[...redirects, 'supplyteacherjobs://other', undefined].map((redirect_uri) => ({ redirect_uri })),
  ]) {
    const visit = visitSignIn(url, parameters);
    const posted = await visit.submit(ANN);
    const replies = [(await fetch(visit.address)).status, posted.status, posted.headers.get('location')];
    assert.deepEqual(replies, [400, 400, null], visit.address);
  }

  const phone = await signInAs(url, ANN, { redirect_uri: 'supplyteacherjobs://callback' });
  assert.equal((await phone.get('/me')).email, ANN.email);
});

test('a code needs its verifier and redirect address, is spent once, and expires', async (t) => {
  const { url, passMinutes } = await withAnn(t);
  const visit = visitSignIn(url);
  for (const [changes, expected] of [
    [{ code_verifier: newSecret() }, NO_GRANT],
    [{ code_verifier: '' }, NO_GRANT],
    [{ redirect_uri: 'supplyteacherjobs://callback' }, [400, 'invalid_request']],
  ]) {
    const code = await visit.codeFor(ANN);
    assert.deepEqual(outcome(await visit.exchange(code, changes)), expected);
    assert.deepEqual(outcome(await visit.exchange(code)), NO_GRANT);
  }

  const code = await visit.codeFor(ANN);
  const replies = await Promise.all([1, 2, 3, 4].map(() => visit.exchange(code)));
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 400, 400, 400]);

  const late = await visit.codeFor(ANN);
  passMinutes(5);
  assert.deepEqual(outcome(await visit.exchange(late)), NO_GRANT);
});

test('a refresh token works until its successor is first used', async (t) => {
  const { url, ann } = await withAnn(t);
  const lost = (await refresh(url, ann.tokens)).body;
  const received = (await refresh(url, ann.tokens)).body;
  assert.equal(await statusWith(url, received), 200);

  for (const ended of [ann.tokens, lost]) assert.deepEqual(outcome(await refresh(url, ended)), NO_GRANT);
  const next = (await refresh(url, received)).body;
  assert.equal((await refresh(url, next)).status, 200);
  assert.deepEqual(outcome(await refresh(url, received)), NO_GRANT);
});

test('two successors first used at once leave one of them able to refresh', async (t) => {
  const { url, ann } = await withAnn(t);
  let { tokens } = ann;
  for (let round = 0; round < 10; round++) {
    const pairs = [(await refresh(url, tokens)).body, (await refresh(url, tokens)).body];
    assert.deepEqual(await Promise.all(pairs.map((pair) => statusWith(url, pair))), [200, 200]);
    const working = (await Promise.all(pairs.map((pair) => refresh(url, pair)))).filter(({ status }) => status === 200);
    assert.equal(working.length, 1);
    tokens = working[0].body;
  }
});

test('access lasts 15 minutes, and a sign-in 90 days from its last refresh', async (t) => {
  const { url, ctx, ann, passMinutes } = await withAnn(t);
  passMinutes(14);
  assert.equal(await statusWith(url, ann.tokens), 200);
  passMinutes(1);
  await refused(ann.send('GET', '/me'), 401, 'unauthorized');

  let { tokens } = ann;
  for (let round = 0; round < 2; round++) {
    passMinutes(89 * 24 * 60);
    await dropExpired(ctx);
    tokens = (await refresh(url, tokens)).body;
    assert.equal(await statusWith(url, tokens), 200);
  }
  passMinutes(90 * 24 * 60);
  assert.deepEqual(outcome(await refresh(url, tokens)), NO_GRANT);
});

test('a made-up token is refused, and neither kind stands in for the other', async (t) => {
  const { url, ann } = await withAnn(t);
  assert.deepEqual(outcome(await refresh(url, { refresh_token: 'made up' })), NO_GRANT);
  assert.equal(await statusWith(url, { access_token: ann.tokens.refresh_token }), 401);
  assert.deepEqual(outcome(await refresh(url, { refresh_token: ann.tokens.access_token })), NO_GRANT);
});

test('signing out ends that sign-in’s tokens and socket, and no other', async (t) => {
  const { url, ann } = await withAnn(t);
  const other = await signInAs(url, ANN);
  const [phone, otherPhone] = [await phoneOf(t, ann), await phoneOf(t, other)];

  await ann.post('/auth/sign-out');
  await until(() => phone.socket.disconnected);
  assert.equal(await statusWith(url, ann.tokens), 401);
  assert.deepEqual(outcome(await refresh(url, ann.tokens)), NO_GRANT);
  await otherPhone.settle();
});

test('what people type is escaped in the pages, and a password is never sent back', async (t) => {
  const markup = `"'><script>alert(1)</script>`;
  const { url } = await startAgency(t, { env: { AGENCY_NAME: markup } });
  const { status, body } = await visitSignIn(url, { state: markup }).submit({ email: markup, password: PASSWORD });
  assert.equal(status, 400);
  assert.match(body, /value="&quot;&#39;&gt;&lt;script&gt;/);
  assert.doesNotMatch(body, new RegExp(`<script|${PASSWORD}`));
});

test('a double tap on Create account signs in twice to one account, but only with its password', async (t) => {
  const { url } = await startAgency(t);
  const visit = visitSignIn(url, { prompt: 'create' });
  const codes = [...(await Promise.all([visit.codeFor(ANN), visit.codeFor(ANN)])), await visit.codeFor(ANN)];
  const ids = new Set();
  for (const code of codes)
    ids.add((await apiClient(url, (await visit.exchange(code)).body.access_token).get('/me')).id);
  assert.equal(ids.size, 1);
  assert.match((await visit.submit({ ...ANN, password: 'another password' })).body, /already an account/);
});

test('opened at another address, the page leads to the right one', async (t) => {
  const { url } = await startAgency(t);
  const page = await fetch(visitSignIn(url.replace('localhost', '127.0.0.1')).address);
  assert.equal(page.status, 400);
  assert.ok((await page.text()).includes(`href="${url}/app">Open the app`));
});

test('with no contact set, an applicant gets a coordinator’s address, and a stranger does not', async (t) => {
  const { ann, coordinator, stranger } = await withAnn(t);
  const agency = { name: 'Supply Teacher Jobs', phone: null, email: null };
  assert.deepEqual((await ann.get('/me')).agency, { ...agency, email: coordinator.email });
  assert.deepEqual(await stranger.get('/agency'), agency);
});
