import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { agencyWithMail } from './support/mail.js';
import { bookDay, claim, decide, download } from './support/pay.js';
import { PASSWORD } from './support/people.js';
import { phoneOf, until } from './support/phone.js';
import { pathOf } from './support/roster.js';
import { postForm, refresh, signInAs, signUpAs, visitSignIn } from './support/sign-in.js';

const OFFICE = '/coordinator/coordinators';
const COLLEAGUE = { name: 'Col Sample', email: 'col@sample.example', password: PASSWORD };

test('a coordinator is added once, by a link, and no account is promoted', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  const [added, again] = await Promise.all([1, 2].map(() => coordinator.post(OFFICE, COLLEAGUE)));
  assert.equal(again.id, added.id);
  await refused(coordinator.send('POST', OFFICE, { email: (await agency.account()).email }), 400);
  await refused(coordinator.send('DELETE', `${OFFICE}/${coordinator.id}`), 409, 'last_coordinator');

  await postForm(added.url, COLLEAGUE);
  const colleague = await signInAs(agency.url, COLLEAGUE);
  assert.deepEqual(
    (await colleague.list(OFFICE)).map(({ name, joined }) => [name, joined]),
    [
      [null, true],
      ['Col Sample', true],
    ],
  );
  assert.equal((await postForm(again.url, { password: 'another password' })).status, 404);
  await refused(coordinator.send('POST', OFFICE, COLLEAGUE), 400);
});

test('removal ends a coordinator’s sign-ins and sockets, and keeps their name on what they decided', async (t) => {
  const agency = await agencyWithMail(t);
  const { coordinator, url } = agency;
  const added = await coordinator.post(OFFICE, COLLEAGUE);
  await postForm(added.url, COLLEAGUE);
  const colleague = await agency.confirm(await agency.signInAgain(added));
  const teacher = await agency.teacher();
  const job = await bookDay(agency, teacher);
  agency.setClock(agency.day(1), '17:00');
  await decide(colleague, await claim(teacher, job), 'approved');
  await colleague.put(pathOf(teacher, '/checks'), { cleared_until: '2028-01-01' });
  const phone = await phoneOf(t, colleague);
  await postForm(`${url}/auth/forgot`, COLLEAGUE);
  const [reset] = await agency.mailAfter(1);

  await coordinator.delete(`${OFFICE}/${colleague.id}`);
  await until(() => phone.socket.disconnected);
  await refused(colleague.send('GET', '/me'), 401);
  assert.equal((await refresh(url, colleague.tokens)).status, 400);
  assert.equal((await visitSignIn(url).submit(COLLEAGUE)).status, 400);
  assert.equal((await postForm(reset.links[0], COLLEAGUE)).status, 404);
  await postForm(`${url}/auth/forgot`, COLLEAGUE);
  assert.deepEqual(await agency.mailAfter(1), []);
  await refused(coordinator.send('POST', '/coordinator/password-links', COLLEAGUE), 404);
  for (const { id } of [colleague, teacher]) await refused(coordinator.send('DELETE', `${OFFICE}/${id}`), 404);

  assert.equal((await download(agency))[0]['Approved by'], COLLEAGUE.email);

  const me = await (await signUpAs(url, COLLEAGUE)).get('/me');
  assert.deepEqual([me.id === colleague.id, me.role, me.name], [false, 'applicant', null], 'the address is free again');
  assert.match((await download(agency))[0]['Approved by'], /^col@sample.example \(removed /);
  assert.equal((await coordinator.get(pathOf(teacher, '/checks'))).history[0].changed_by_name, 'Col Sample');
});

test('two coordinators who remove each other at once leave one', async (t) => {
  const agency = await startAgency(t);
  const both = [agency.coordinator, await agency.account('coordinator')];
  await Promise.all(both.map((each, index) => each.send('DELETE', `${OFFICE}/${both[1 - index].id}`)));
  const replies = await Promise.all(both.map((each) => each.send('GET', OFFICE)));
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 401]);
});

test('links that a removed coordinator made for others open nothing', async (t) => {
  const agency = await startAgency(t);
  const [leaver, teacher] = [await agency.account('coordinator'), await agency.teacher()];
  const added = await leaver.post('/coordinator/teachers', {
    name: 'Kim Sample',
    email: 'kim@sample.example',
    phone: '07700 900123',
  });
  const links = [
    await leaver.post(OFFICE, COLLEAGUE),
    await leaver.post('/coordinator/password-links', { email: teacher.email }),
    await leaver.post(`/coordinator/teachers/${added.user_id}/invitation`),
    await agency.coordinator.post(OFFICE, { email: 'other@sample.example' }),
  ];
  const statuses = () => Promise.all(links.map(async ({ url }) => (await fetch(url)).status));
  assert.deepEqual(await statuses(), [200, 200, 200, 200]);
  await agency.coordinator.send('DELETE', `${OFFICE}/${leaver.id}`);
  assert.deepEqual(await statuses(), [404, 404, 404, 200]);
});
