import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import WebSocket from 'ws';
import { RATES } from '../server/accounts/attempts.js';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { PASSWORD, PROFILE } from './support/people.js';
import { connected, openSocket, until } from './support/phone.js';
import { visitSignIn } from './support/sign-in.js';
import { headOf, openWire } from './support/wire.js';

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const countOf = (values, wanted) => values.filter((value) => value === wanted).length;

/** Gives the function that tries a password, with a forwarding header, and gives the status. */
function guesser({ url }, parameters) {
  const visit = visitSignIn(url, parameters);
  return async ({ email }, password, forwardedFor = '192.0.2.1') =>
    (await visit.submit({ email, password }, { 'x-forwarded-for': forwardedFor })).status;
}

test('bodies, text and lists have limits', async (t) => {
  const agency = await startAgency(t);
  const post = (length) =>
    agency.coordinator.send('POST', '/coordinator/jobs', agency.jobForm({ notes: 'x'.repeat(length) }));
  assert.equal((await post(5000)).status, 201);
  assert.deepEqual((await refused(post(5001), 400)).fields, { notes: 'Use at most 5000 characters' });
  await refused(post(128 * 1024), 413, 'too_large');

  const teacher = await agency.teacher();
  const preferred_areas = Array.from({ length: 6 }, () => ({ label: 'Here', lat: 51, lng: -3, radius_km: 5 }));
  await refused(teacher.send('PUT', '/me/profile', { ...PROFILE, preferred_areas }), 400, 'invalid');
  await refused(teacher.send('GET', '/schools?limit=101'), 400, 'invalid');
});

test('wrong passwords lock one account for a while, whatever header is forged, and not the staffroom', async (t) => {
  const agency = await startAgency(t);
  const guess = guesser(agency);
  const [target, colleague] = [await agency.account(), await agency.account()];

  const statuses = await times(25, (index) => guess(target, 'wrong password', `192.0.2.${index}`));
  assert.deepEqual([countOf(statuses, 400), countOf(statuses, 429)], [10, 15]);
  assert.equal(await guess(target, PASSWORD), 429);
  for (let visit = 0; visit < 12; visit++) assert.equal(await guess(colleague, PASSWORD), 302);

  agency.passMinutes(15);
  assert.equal(await guess(target, PASSWORD), 302);
});

test('behind a trusted proxy, a guesser locks out only their own address, until very many join in', async (t) => {
  const agency = await startAgency(t, { env: { TRUST_PROXY: 'loopback' } });
  const guess = guesser(agency);
  const target = await agency.account();

  // A proxy adds the address that it saw after whatever the sender claimed.
  const statuses = await times(15, (index) => guess(target, 'wrong password', `192.0.2.${index}, 198.51.100.1`));
  assert.equal(countOf(statuses, 400), 10);
  assert.equal(await guess(target, PASSWORD, '198.51.100.2'), 302);

  const spread = await times(95, (index) => guess(target, 'wrong password', `203.0.113.${index}`));
  assert.equal(countOf(spread, 400), 90);
});

test('sign-ups from one address stop at the limit, whatever header is forged, and start again', async (t) => {
  const agency = await startAgency(t);
  const signUp = guesser(agency, { prompt: 'create' });
  const newcomer = (index) => signUp({ email: `new${index}@sample.example` }, PASSWORD, `192.0.2.${index}`);
  assert.deepEqual(await times(30, newcomer), Array(30).fill(302));

  await agency.ctx.db
    .updateTable('attempts')
    .set({ tries: RATES.signUpFromAddress.tries - 1 })
    .execute();
  assert.deepEqual([await newcomer(31), await newcomer(32)], [302, 429]);
  agency.passMinutes(60);
  assert.equal(await newcomer(32), 302);
});

test('of 60 sockets that one user opens at once, 20 are let in, and others are unaffected', async (t) => {
  const agency = await startAgency(t);
  function open({ token }) {
    const socket = openSocket(agency.url, { token, device_id: 'phone' });
    t.after(() => socket.close());
    return connected(socket).then(
      () => 'open',
      (error) => error.message,
    );
  }
  const person = await agency.account();
  const outcomes = await times(60, () => open(person));
  assert.deepEqual([countOf(outcomes, 'open'), countOf(outcomes, 'too_often')], [20, 40]);
  assert.equal(await open(agency.coordinator), 'open');
});

test('a socket that pipelines its sign-ins is dropped', async (t) => {
  const agency = await startAgency(t);
  for (const token of [agency.coordinator.token, 'made up']) {
    const socket = new WebSocket(`${agency.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket`);
    await once(socket, 'message');
    let answers = 0;
    socket.on('message', () => answers++);
    for (let sent = 0; sent < 500; sent++) socket.send(`40${JSON.stringify({ token, device_id: 'phone' })}`);
    await until(() => socket.readyState === WebSocket.CLOSED || answers === 500);
    socket.terminate();
    assert.ok(answers <= 20, `${answers} were answered`);
  }
});

test('a few pipelined requests are answered, and a flood of them drops only its own connection', async (t) => {
  const agency = await startAgency(t);
  const answersIn = (text) => text.split('HTTP/1.1 200').length - 1;
  const wire = await openWire(agency.url);
  wire.write(headOf('GET /health').repeat(20));
  await until(() => answersIn(wire.received()) === 20);

  wire.write(headOf('GET /health').repeat(5000));
  assert.ok(answersIn(await wire.closed) < 5000);
  assert.deepEqual(await agency.stranger.get('/health'), { ok: true });
});

test('a sender who stalls is cut off, and nothing of their upload stays', async (t) => {
  const agency = await startAgency(t);
  const { token } = await agency.account();
  const { server } = agency.app;
  assert.deepEqual([server.headersTimeout, server.timeout, server.requestTimeout], [20_000, 60_000, 300_000]);
  const uploads = async () => (await readdir(agency.ctx.uploadsDir)).length;

  const [head, upload] = [await openWire(agency.url), await openWire(agency.url)];
  head.write('GET /health HTTP/1.1\r\n');
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=b' };
  upload.write(headOf('POST /documents', { ...headers, 'content-length': 99_999 }));
  upload.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4 and no more');
  await until(uploads);

  Object.assign(server, { headersTimeout: 1, requestTimeout: 1 });
  for (const wire of [head, upload]) assert.match(await wire.closed, /^HTTP\/1.1 408/);
  await until(async () => !(await uploads()));
});
