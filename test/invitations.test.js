import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { agencyWithMail, openPage } from './support/mail.js';
import { PASSWORD, PROFILE } from './support/people.js';
import { addedTeacher, namesIn, pathOf } from './support/roster.js';
import { postForm, signInAs, visitSignIn } from './support/sign-in.js';

const DAY_MINUTES = 24 * 60;

const invite = async ({ coordinator }, teacher, body, key) =>
  (await coordinator.post(pathOf(teacher, '/invitation'), body, key && { 'idempotency-key': key })).url;
const answer = (url, phone_digits = '0456', password = PASSWORD) => postForm(url, { phone_digits, password });
const statusOf = async (...answers) => (await answer(...answers)).status;
const meOf = async (agency, { email }, password = PASSWORD) =>
  (await signInAs(agency.url, { email, password })).get('/me');

test('a link to text names nobody, works once, and confirms no address', async (t) => {
  const agency = await startAgency(t);
  const teacher = await addedTeacher(agency);
  const replaced = await invite(agency, teacher);
  const [url, repeat] = [await invite(agency, teacher, {}, 'key'), await invite(agency, teacher, {}, 'key')];
  assert.equal(await statusOf(replaced), 404);

  const { html } = await openPage(url);
  assert.match(html, /name="phone_digits"[^]*name="password"/);
  for (const secret of [teacher.name, teacher.email, '900456']) assert.ok(!html.includes(secret), secret);

  assert.deepEqual(await Promise.all([statusOf(url, '07700 900 456'), statusOf(url)]), [200, 200], 'a double tap');
  for (const link of [url, repeat]) assert.equal(await statusOf(link, '0456', 'another password'), 404);
  assert.equal((await openPage(url)).status, 404);
  const me = await meOf(agency, teacher);
  assert.deepEqual([me.id, me.role, me.name, me.mail.confirmed], [teacher.id, 'teacher', teacher.name, false]);

  assert.deepEqual(await namesIn(agency, 'show=not_signed_in'), []);
  await refused(agency.coordinator.send('POST', pathOf(teacher, '/invitation')), 409, 'already_in');
  for (const other of [agency.coordinator, await agency.applicant()]) {
    await refused(agency.coordinator.send('POST', pathOf(other, '/invitation')), 404);
  }
  await refused(agency.coordinator.send('POST', '/coordinator/invitations'), 409, 'mail_off');
});

test('an invitation ends after five wrong tries, 14 days, or a withdrawal', async (t) => {
  const agency = await startAgency(t);
  const teacher = await addedTeacher(agency);

  let url = await invite(agency, teacher);
  const guesses = await Promise.all(Array.from({ length: 8 }, (_, guess) => statusOf(url, `111${guess}`)));
  assert.deepEqual(guesses.sort(), [400, 400, 400, 400, 404, 404, 404, 404]);
  assert.match((await answer(url)).body, /Too many wrong tries/);

  url = await invite(agency, teacher);
  agency.passMinutes(14 * DAY_MINUTES + 1);
  assert.equal(await statusOf(url), 404);

  url = await invite(agency, teacher);
  for (const status of ['rejected', 'approved'])
    await agency.coordinator.post(pathOf(teacher, '/decision'), { status });
  assert.equal(await statusOf(url), 404);

  url = await invite(agency, teacher);
  agency.passMinutes(14 * DAY_MINUTES - 5);
  assert.deepEqual([await statusOf(url, '45'), await statusOf(url, '1111', 'short')], [400, 400], 'these cost no try');
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    assert.ok((await answer(url, '1111')).body.includes(`You have ${left} left`));
  }
  assert.equal(await statusOf(url), 200);
});

test('an added teacher’s address gets an invitation and nothing else, and opens their account no other way', async (t) => {
  const agency = await agencyWithMail(t);
  const { coordinator, url, day } = agency;
  const teacher = await addedTeacher(agency, PROFILE);
  const form = { email: teacher.email, password: PASSWORD };

  assert.match((await visitSignIn(url, { prompt: 'create' }).submit(form)).body, /Open your invitation/);
  assert.match((await visitSignIn(url).submit(form)).body, /do not match/);
  await postForm(`${url}/auth/forgot`, form);
  await refused(coordinator.send('POST', '/coordinator/password-links', form), 409, 'not_signed_in');
  await coordinator.put(pathOf(teacher, '/availability'), { days: [{ date: day(1), slot: 'full' }] });
  await coordinator.put(pathOf(teacher, '/checks'), { cleared_until: day(5) });
  await agency.act(await agency.job(), 'book', { user_id: teacher.id });
  assert.deepEqual([...(await agency.mailAfter(300)), ...(await agency.mailAfter(300))], []);

  const handed = await invite(agency, teacher, { send: true }, 'key');
  await invite(agency, teacher, { send: true }, 'key');
  const messages = await agency.mailAfter(1);
  assert.equal(messages.length, 1);
  assert.notEqual(messages[0].links[0], handed);
  assert.equal(await statusOf(messages[0].links[0]), 200);
  assert.equal(await statusOf(handed, '0456', 'another password'), 404);
  const me = await meOf(agency, teacher);
  assert.deepEqual([me.id, me.mail.confirmed], [teacher.id, true]);
});

test('mending a wrong address ends its invitation, and the right one gets only a new invitation', async (t) => {
  const agency = await agencyWithMail(t);
  const { coordinator } = agency;
  const teacher = await addedTeacher(agency);
  await coordinator.post('/coordinator/invitations');
  const [stray] = await agency.mailAfter(1);

  const email = 'right@sample.example';
  await coordinator.put(pathOf(teacher, '/email'), { email });
  assert.deepEqual([await statusOf(stray.links[0]), await agency.mailAfter(1)], [404, []]);
  await coordinator.post('/coordinator/invitations');
  assert.equal(await statusOf((await agency.mailAfter(1))[0].links[0]), 200);
  assert.equal((await meOf(agency, { email })).id, teacher.id);
});

test('of two invitations used at once, one sets the password', async (t) => {
  const agency = await agencyWithMail(t);
  const teacher = await addedTeacher(agency);
  const links = [await invite(agency, teacher, { send: true }), (await agency.mailAfter(1))[0].links[0]];
  const statuses = await Promise.all(links.map((link, index) => statusOf(link, '0456', `password ${index}`)));
  assert.deepEqual(statuses.toSorted(), [200, 404]);
  const winner = statuses.indexOf(200);
  assert.equal((await meOf(agency, teacher, `password ${winner}`)).mail.confirmed, winner === 1);
});

test('inviting all mails each teacher who is not in their own link, and again only when it has expired', async (t) => {
  const agency = await agencyWithMail(t);
  const { coordinator } = agency;
  const inviteAll = async () => (await coordinator.post('/coordinator/invitations')).invited;
  await agency.teacher();
  await coordinator.put(pathOf(await addedTeacher(agency), '/paused'));
  await addedTeacher(agency, { phone: '07700 900001' });
  const teacher = await addedTeacher(agency);
  assert.deepEqual(await coordinator.get('/coordinator/invitations'), { not_signed_in: 3, uninvited: 2 });

  const [one, other] = await Promise.all([inviteAll(), inviteAll()]);
  assert.equal(one + other, 2);
  const messages = await agency.mailAfter(1);
  assert.equal(messages.length, 2);
  for (const { to, links } of messages) assert.equal(await statusOf(links[0]), to.includes(teacher.email) ? 200 : 400);

  assert.equal(await inviteAll(), 0);
  agency.passMinutes(14 * DAY_MINUTES);
  assert.equal(await inviteAll(), 1);
});
