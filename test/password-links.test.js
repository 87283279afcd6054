import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { PASSWORD } from './support/people.js';
import { runCommand, spawnServer } from './support/processes.js';
import { linkIn, postForm, refresh, signInAs, signUpAs, visitSignIn } from './support/sign-in.js';
import { emptyStorage } from './support/storage.js';

const NEW = 'a brand new password';

const roleOf = async (url, form) => (await (await signInAs(url, form)).get('/me')).role;

test('on an empty database, serve prints a link that makes one coordinator', async (t) => {
  const { env, remove } = await emptyStorage();
  let server = await spawnServer(env);
  t.after(() => server.stop().then(remove));
  const link = linkIn(server.output());
  assert.match(await (await fetch(link)).text(), /Create the first coordinator/);

  const taken = { email: 'taken@sample.example', password: PASSWORD };
  await signUpAs(server.url, taken);
  assert.equal((await postForm(link, taken)).status, 400);
  assert.equal((await postForm(link, { email: 'a@sample.example', password: 'short' })).status, 400);

  const forms = ['a', 'b', 'c'].map((name) => ({ email: `${name}@sample.example`, password: PASSWORD }));
  const statuses = (await Promise.all(forms.map((form) => postForm(link, form)))).map((reply) => reply.status);
  assert.deepEqual(statuses.toSorted(), [200, 404, 404]);
  assert.equal((await postForm(link, forms[statuses.indexOf(200)])).status, 200, 'A double tap is no failure');
  assert.equal(await roleOf(server.url, forms[statuses.indexOf(200)]), 'coordinator');

  await server.stop();
  server = await spawnServer(env);
  assert.equal(linkIn(server.output()), undefined);
});

test('a coordinator’s link sets a password once, and ends every sign-in and a lockout', async (t) => {
  const { url, coordinator, account } = await startAgency(t);
  const person = await account();
  const { email } = person;
  const visit = visitSignIn(url);
  const code = await visit.codeFor({ email, password: PASSWORD });
  for (let guess = 0; guess < 10; guess++) await visit.submit({ email, password: 'forgotten it' });
  assert.equal((await visit.submit({ email, password: PASSWORD })).status, 429);

  const { url: link } = await coordinator.post('/coordinator/password-links', { email: email.toUpperCase() });
  assert.equal((await postForm(link, { email: coordinator.email, password: NEW })).status, 200);

  assert.equal(await roleOf(url, { email, password: NEW }), 'applicant');
  assert.equal(await roleOf(url, { email: coordinator.email, password: PASSWORD }), 'coordinator');
  assert.equal((await visit.submit({ email, password: PASSWORD })).status, 400);
  await refused(person.send('GET', '/me'), 401);
  assert.equal((await refresh(url, person.tokens)).status, 400);
  assert.equal((await visit.exchange(code)).status, 400);
  assert.equal((await postForm(link, { password: PASSWORD })).status, 404);
});

test('a double tap on Set password reports success, and the second changes nothing', async (t) => {
  const { url, coordinator, account, passMinutes } = await startAgency(t);
  const { email } = await account();
  const { url: link } = await coordinator.post('/coordinator/password-links', { email });
  const tap = async (password = NEW) => (await postForm(link, { email, password })).status;
  assert.deepEqual(await Promise.all([tap(), tap()]), [200, 200]);

  const person = await signInAs(url, { email, password: NEW });
  assert.deepEqual([await tap(), await tap('some other password'), (await fetch(link)).status], [200, 404, 404]);
  await person.get('/me');
  passMinutes(10);
  assert.equal(await tap(), 404);
});

test('a link lasts a day or until a newer one, and a coordinator cannot make one for a colleague', async (t) => {
  const { coordinator, account, passMinutes } = await startAgency(t);
  const ask = ({ email }) => coordinator.send('POST', '/coordinator/password-links', { email });
  const person = await account();
  const links = [(await ask(person)).body.url, (await ask(person)).body.url];
  const statuses = () => Promise.all(links.map(async (link) => (await fetch(link)).status));
  assert.deepEqual(await statuses(), [404, 200]);
  passMinutes(24 * 60);
  assert.deepEqual(await statuses(), [404, 404]);

  await refused(ask(await account('coordinator')), 404);
  await refused(ask({ email: 'nobody@sample.example' }), 404);
});

test('add-coordinator and reset-password work beside a running server', async (t) => {
  const { url, env, account } = await startAgency(t, { startAt: Date.now() });
  const run = (args, input) => runCommand(args, { ...env, PUBLIC_URL: url }, input);
  const applicant = await account();
  const [piped, linked, inUse, weak, unknown] = await Promise.all([
    run(['add-coordinator', ' Desk@Sample.example', '--password-stdin'], `${PASSWORD}\n`),
    run(['add-coordinator', 'second@sample.example']),
    run(['add-coordinator', applicant.email]),
    run(['add-coordinator', 'third@sample.example', '--password-stdin'], ''),
    run(['reset-password', 'nobody@sample.example']),
  ]);
  assert.equal(piped.stdout, 'Added coordinator desk@sample.example\n');
  assert.equal(await roleOf(url, { email: 'desk@sample.example', password: PASSWORD }), 'coordinator');
  await postForm(linkIn(linked.stdout), { password: NEW });
  assert.equal(await roleOf(url, { email: 'second@sample.example', password: NEW }), 'coordinator');

  assert.deepEqual(
    [inUse, weak, unknown].map(({ code, stderr }) => [code, stderr.trim().split('\n').at(-1)]),
    [
      [1, 'There is already an account with this email address'],
      [1, 'Enter a password'],
      [1, 'There is no account for nobody@sample.example'],
    ],
  );
  assert.equal((await applicant.get('/me')).role, 'applicant');

  await postForm(linkIn((await run(['reset-password', 'DESK@sample.example'])).stdout), { password: NEW });
  assert.equal(await roleOf(url, { email: 'desk@sample.example', password: NEW }), 'coordinator');
});
