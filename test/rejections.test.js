import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser } from '../server/accounts/users.js';
import { dropExpired } from '../server/housekeeping/index.js';
import { startAgency } from './support/agency.js';
import { multipart, refused } from './support/client.js';
import { APPLICATION, PDF } from './support/people.js';
import { sweepOnTime } from './support/sweeps.js';

const addressOf = (person) => `/coordinator/applications/${person.application.id}`;
const decide = (coordinator, person, body) => coordinator.post(`${addressOf(person)}/decision`, body);
const latestNews = async (person) =>
  (await person.list('/notifications')).find((item) => item.kind === 'application').title;

const kept = ({ ctx }) => ctx.db.selectFrom('rejections').selectAll().execute();

async function signUpAgain(agency, person) {
  await person.delete('/me');
  const { email } = person;
  const user = await agency.ctx.write((tx) => createUser(tx, { email, password_hash: '', role: 'applicant' }));
  return agency.signInAgain({ ...user, email });
}

test('deleting the account and signing up again does not skip the 90 days', async (t) => {
  const agency = await startAgency(t);
  const rejected = await agency.applicant();
  await decide(agency.coordinator, rejected, { status: 'rejected' });
  const person = await signUpAgain(agency, rejected);

  assert.equal((await person.get('/applications/me')).reapply_from, agency.day(90));
  const [rejection] = await kept(agency);
  assert.deepEqual(Object.keys(rejection), ['email_hash', 'reapply_from']);
  assert.ok(!rejection.email_hash.includes('@'));

  // One sweep under a wrong clock does not end the wait.
  agency.setClock(agency.day(400), '12:00');
  await agency.worker.catchUp();
  await dropExpired(agency.ctx);

  agency.setClock(agency.day(89), '23:50');
  await refused(person.send('PUT', '/applications/me', APPLICATION), 409, 'too_soon');
  await refused(person.send('POST', '/documents', multipart(PDF, { kind: 'id' })), 409, 'too_soon');

  agency.setClock(agency.day(90), '00:00');
  assert.equal((await person.put('/applications/me', APPLICATION)).reapply_from, null);
  await sweepOnTime(agency.ctx);
  assert.deepEqual(await kept(agency), []);
});

for (const status of ['approved', 'info_needed']) {
  test(`a rejection is reversed to ${status} by someone who has seen it, and leaves no wait`, async (t) => {
    const agency = await startAgency(t);
    const [person, colleague] = [await agency.applicant(), await agency.account('coordinator')];
    const { version } = await decide(agency.coordinator, person, { status: 'rejected' });
    const reversal = { status, note: 'Our mistake' };
    await refused(colleague.send('POST', `${addressOf(person)}/decision`, reversal), 409, 'changed');

    const reversed = await decide(colleague, person, { ...reversal, version });
    assert.deepEqual([reversed.status, reversed.reapply_from], [status, null]);
    assert.deepEqual(await kept(agency), []);
  });
}

test('a withdrawn teacher is told so, and gets their profile back when it is reversed', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const job = await agency.job();
  const { withdrawn, version } = await decide(agency.coordinator, teacher, { status: 'rejected' });
  assert.deepEqual([withdrawn, await latestNews(teacher)], [true, 'Your approval has been withdrawn']);

  await decide(agency.coordinator, teacher, { status: 'approved', version });
  assert.equal(await latestNews(teacher), 'You are approved again');
  assert.deepEqual(await teacher.matched(), [job.id]);
});

test('a former teacher keeps their name on record until they submit another', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const job = await agency.job();
  await teacher.accept(job);
  agency.setClock(job.date, '16:00');
  await teacher.post('/timesheets', { job_id: job.id, actual_start: '08:30', actual_end: '15:30', break_min: 30 });
  await decide(agency.coordinator, teacher, { status: 'rejected' });
  const namesShown = async () => [
    (await agency.coordinator.list('/coordinator/timesheets'))[0].teacher_name,
    (await agency.coordinator.get(`/jobs/${job.id}`)).teacher.name,
    (await agency.coordinator.get(`/coordinator/teachers/${teacher.id}`)).name,
  ];

  agency.setClock(agency.day(92), '09:00');
  for (const legal_name of [null, 'Sample Married']) {
    assert.equal((await teacher.put('/applications/me', { ...APPLICATION, legal_name })).legal_name, legal_name);
    assert.deepEqual(await namesShown(), Array(3).fill('Sample Teacher'));
  }
  await teacher.post('/applications/me/submit');
  assert.deepEqual(await namesShown(), Array(3).fill('Sample Married'));
});
