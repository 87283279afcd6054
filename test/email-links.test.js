import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { agencyWithMail, openPage } from './support/mail.js';
import { signInAs, visitSignIn } from './support/sign-in.js';

const NEW = 'a brand new password';

const forgot = async ({ url }, email) => (await openPage(`${url}/auth/forgot`)).submit(0, { email });

test('an address is confirmed by posting its link’s one form, as often as it is tapped', async (t) => {
  const agency = await agencyWithMail(t);
  const person = await agency.account();
  const confirmed = async () => (await person.get('/me')).mail.confirmed;
  await person.post('/me/email/confirm');
  const [message] = await agency.mailAfter(0);
  assert.equal(message.to, person.email);

  const page = await openPage(message.links[0]);
  assert.deepEqual([page.forms.length, await confirmed()], [1, false]);
  for (const { title } of await Promise.all([page.submit(), page.submit()])) assert.equal(title, 'Address confirmed');
  assert.equal(await confirmed(), true);

  await person.post('/me/email/confirm');
  assert.deepEqual(await agency.mailAfter(24 * 3600), []);
  assert.equal((await page.submit()).status, 404);
});

test('confirmation mail is limited to 3 in 15 minutes and 10 a day', async (t) => {
  const agency = await agencyWithMail(t);
  const person = await agency.account();
  const sent = [];
  for (let round = 0; round < 5; round++) {
    for (let ask = 0; ask < 3; ask++) await person.send('POST', '/me/email/confirm');
    await refused(person.send('POST', '/me/email/confirm'), 429, 'too_often');
    sent.push((await agency.mailAfter(15 * 60)).length);
  }
  assert.deepEqual(sent, [3, 3, 3, 1, 0]);
});

test('a forgotten password is reset by email, without a coordinator', async (t) => {
  const agency = await agencyWithMail(t);
  const person = await agency.confirm(await agency.account());
  const { email } = person;
  assert.match((await openPage(visitSignIn(agency.url).address)).html, /href="\/auth\/forgot"/);
  const { url: fromCoordinator } = await agency.coordinator.post('/coordinator/password-links', { email });

  await forgot(agency, ` ${email.toUpperCase()}`);
  const [{ links: early }] = await agency.mailAfter(0);
  assert.equal((await openPage(fromCoordinator)).status, 200, 'A stranger’s asking ends no link');
  agency.passMinutes(60);
  assert.equal((await openPage(early[0])).status, 404);

  await forgot(agency, email);
  const [{ to, links }] = await agency.mailAfter(0);
  assert.equal(to, email);
  assert.equal((await (await openPage(links[0])).submit(0, { password: NEW })).title, 'All set');
  await signInAs(agency.url, { email, password: NEW });
  await refused(person.send('GET', '/me'), 401);
  assert.equal((await openPage(fromCoordinator)).status, 404);
});

test('the reset page and its limit are the same for a confirmed, an unconfirmed and an unknown address', async (t) => {
  const agency = await agencyWithMail(t);
  const known = await agency.confirm(await agency.account());
  const answers = [];
  for (const { email } of [known, await agency.account(), { email: 'nobody@sample.example' }]) {
    const pages = [];
    for (let ask = 0; ask < 4; ask++) pages.push(await forgot(agency, email));
    answers.push(pages.map(({ status, html }) => [status, html.replaceAll(email, '')]));
  }
  assert.deepEqual(
    answers[0].map(([status]) => status),
    [200, 200, 200, 429],
  );
  assert.deepEqual(answers.slice(1), [answers[0], answers[0]]);
  assert.deepEqual(
    (await agency.mailAfter(0)).map((message) => message.to),
    Array(3).fill(known.email),
  );

  const mistyped = await forgot(agency, 'nobody at all');
  assert.equal(mistyped.status, 400);
  assert.match(mistyped.html, /value="nobody at all"[^]*Enter an email address/);
});

test('with mail off, the pages say whom to ask', async (t) => {
  const { url } = await startAgency(t, { env: { AGENCY_PHONE: '01632 960000' } });
  for (const address of [visitSignIn(url).address, `${url}/auth/forgot`]) {
    const { html } = await openPage(address);
    assert.match(html, /Ask your coordinator for a reset link: <a href="tel:\+441632960000">01632 960000</);
    assert.doesNotMatch(html, /href="\/auth\/forgot"|Email me/);
  }
});
