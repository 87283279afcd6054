import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { agencyWithMail, openPage } from './support/mail.js';
import { PASSWORD } from './support/people.js';
import { postForm, signInAs } from './support/sign-in.js';

const email = 'new@sample.example';
const changeFor = ({ coordinator }, { id }, body) => coordinator.send('PUT', `/coordinator/teachers/${id}/email`, body);

const CHANGERS = {
  'its owner': (_agency, teacher) => teacher.patch('/me', { email: ' New@Sample.example ', password: PASSWORD }),
  'a coordinator': (agency, teacher) => changeFor(agency, teacher, { email, previous: teacher.email }),
};

for (const [who, change] of Object.entries(CHANGERS)) {
  test(`an address changed by ${who} starts unconfirmed, and all links sent to the old one die`, async (t) => {
    const agency = await agencyWithMail(t);
    const teacher = await agency.teacher();
    await teacher.post('/me/email/confirm');
    const links = (await agency.mailAfter(0))[0].links;
    await postForm(links[0], {});
    await postForm(`${agency.url}/auth/forgot`, { email: teacher.email });
    await agency.job();
    links.push(...(await agency.mailAfter(2)).flatMap((message) => message.links));
    const statuses = async () => (await Promise.all(links.map((link) => openPage(link)))).map((page) => page.status);
    assert.deepEqual(await statuses(), [200, 200, 200, 200]);

    await change(agency, teacher);
    const me = await (await signInAs(agency.url, { email, password: PASSWORD })).get('/me');
    assert.deepEqual([me.id, me.email, me.mail.confirmed], [teacher.id, email, false]);
    await agency.job();
    assert.deepEqual(await agency.mailAfter(2), []);

    await agency.confirm(teacher);
    await change(agency, teacher);
    await agency.job();
    assert.equal((await agency.mailAfter(2))[0].to, email, 'A repeat of the change undoes nothing');
    assert.deepEqual(await statuses(), [404, 404, 404, 404]);
  });
}

test('a change of one’s own address is refused by cause, and then changes nothing', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const before = await teacher.patch('/me', { email: teacher.email });
  for (const [body, field] of [
    [{ email }, 'password'],
    [{ email, password: 'wrong' }, 'password'],
    [{ email: 'nonsense', password: PASSWORD }, 'email'],
    [{ email: '', password: PASSWORD }, 'email'],
    [{ email: agency.coordinator.email, password: PASSWORD }, 'email'],
  ]) {
    const { fields } = await refused(teacher.send('PATCH', '/me', { ...body, phone: '07700 900999' }), 400);
    assert.deepEqual(Object.keys(fields), [field]);
  }
  assert.deepEqual(await teacher.get('/me'), before);

  const guess = () => teacher.send('PATCH', '/me', { email, password: 'another guess' });
  await Promise.all(Array.from({ length: 9 }, guess));
  await refused(guess(), 429);
});

test('a new address does not end the wait after a rejection', async (t) => {
  const agency = await startAgency(t);
  const person = await agency.applicant();
  await agency.coordinator.post(`/coordinator/applications/${person.application.id}/decision`, { status: 'rejected' });
  await refused(person.send('PATCH', '/me', { email, password: PASSWORD }), 409, 'too_soon');
});

test('a coordinator changes only a teacher’s address, as they saw it, and its invitation dies', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  for (const role of ['coordinator', 'applicant'])
    await refused(changeFor(agency, await agency.account(role), { email }), 404);

  const previous = 'mistyped@sample.example';
  const added = { name: 'Sample Added', email: previous, phone: '07700 900456' };
  const { user_id: id } = await coordinator.post('/coordinator/teachers', added);
  const { url } = await coordinator.post(`/coordinator/teachers/${id}/invitation`, {});
  await refused(changeFor(agency, { id }, { email: coordinator.email }), 400);
  assert.equal((await openPage(url)).status, 200);
  assert.deepEqual((await changeFor(agency, { id }, { email, previous })).body, { user_id: id, email });
  assert.equal((await openPage(url)).status, 404);
  await refused(changeFor(agency, { id }, { email: 'third@sample.example', previous }), 409, 'changed');
});
