import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { LIMITS } from '../rules/limits.js';
import { startAgency } from './support/agency.js';
import { multipart, refused } from './support/client.js';
import { APPLICATION, PDF } from './support/people.js';

const decider =
  (coordinator, { application }) =>
  (body) =>
    coordinator.send('POST', `/coordinator/applications/${application.id}/decision`, body);
const addDocument = (person, bytes = PDF) => person.send('POST', '/documents', multipart(bytes, { kind: 'id' }));
const padded = (size) => Buffer.concat([PDF], size);

test('a draft may be partial, is stored clean, and cannot be submitted until whole', async (t) => {
  const agency = await startAgency(t);
  const person = await agency.account();
  const typed = { legal_name: ' Siân O’Brien ', phone: '+44 (0)7700 900123', postcode: '1 High St, Newport np204ur' };
  const draft = await person.put('/applications/me', typed);
  assert.deepEqual([draft.legal_name, draft.phone, draft.postcode], ['Siân O’Brien', '+447700900123', 'NP20 4UR']);

  const { fields } = await refused(person.send('POST', '/applications/me/submit'), 400, 'invalid');
  assert.deepEqual(Object.keys(fields).sort(), ['documents', 'qualification', 'subjects']);
  assert.deepEqual(await agency.coordinator.list('/coordinator/applications'), []);
});

test('an application goes through review, more information and approval, keeping every step', async (t) => {
  const agency = await startAgency(t);
  const person = await agency.applicant();
  const decide = decider(agency.coordinator, person);
  await refused(person.send('PUT', '/applications/me', APPLICATION), 409, 'locked');
  await agency.coordinator.get(`/coordinator/applications/${person.application.id}`);
  await decide({ status: 'info_needed', note: 'A reference, please' });
  await addDocument(person);
  await person.post('/applications/me/submit');
  await decide({ status: 'approved' });

  const { timeline } = await person.get('/applications/me');
  assert.deepEqual(
    timeline.map((step) => step.status),
    ['draft', 'submitted', 'in_review', 'info_needed', 'submitted', 'approved'],
  );
  assert.equal(timeline[3].note, 'A reference, please');
  assert.equal((await person.get('/me')).role, 'teacher');
  assert.deepEqual((await person.get('/me/profile')).subjects, ['Maths']);
  assert.equal((await person.list('/notifications')).length, 2);
});

test('a rejected applicant may reapply after 90 days, and no sooner', async (t) => {
  const agency = await startAgency(t);
  const person = await agency.applicant();
  assert.equal((await decider(agency.coordinator, person)({ status: 'rejected' })).body.reapply_from, agency.day(90));
  agency.setClock(agency.day(89), '23:59');
  await refused(person.send('POST', '/applications/me/submit'), 409, 'too_soon');
  agency.setClock(agency.day(90), '00:00');
  assert.equal((await person.post('/applications/me/submit')).status, 'submitted');
});

test('two coordinators deciding at once cannot overwrite each other', async (t) => {
  const agency = await startAgency(t);
  const colleague = await agency.account('coordinator');
  for (const sendsVersion of [true, false]) {
    const person = await agency.applicant();
    const version = sendsVersion ? person.application.version : undefined;
    const replies = await Promise.all([
      decider(agency.coordinator, person)({ status: 'approved', version }),
      decider(colleague, person)({ status: 'rejected', version }),
    ]);
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 409]);
  }
});

test('withdrawing an approval ends access and replaces coming jobs, but worked ones can still be claimed', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher({ days: { [agency.day(1)]: 'full', [agency.day(2)]: 'full' } });
  const [worked, coming] = [await agency.job(), await agency.job({ date: agency.day(2) })];
  for (const job of [worked, coming]) await teacher.accept(job);
  agency.setClock(worked.date, '16:00');
  await decider(agency.coordinator, teacher)({ status: 'rejected' });

  for (const path of ['/jobs/matched', '/schools']) await refused(teacher.send('GET', path), 403);
  const { replaced_by } = await agency.coordinator.get(`/jobs/${coming.id}`);
  assert.equal((await agency.coordinator.get(`/jobs/${replaced_by}`)).status, 'open');
  assert.equal((await agency.job({ date: agency.day(2) })).alerted_anyone, false);
  await teacher.post('/timesheets', { job_id: worked.id, actual_start: '08:30', actual_end: '15:30', break_min: 30 });
});

test('the queue is oldest first, and is filtered by status and by name as typed', async (t) => {
  const agency = await startAgency(t);
  for (const legal_name of ['Siân O’Brien', 'Sample 100% Person']) await agency.applicant({ legal_name });
  await agency.teacher();
  const names = async (query) =>
    (await agency.coordinator.list(`/coordinator/applications?${query}`)).map((item) => item.legal_name);
  assert.deepEqual(await names('status=waiting&limit=1'), ['Siân O’Brien', 'Sample 100% Person']);
  assert.deepEqual(await names("search=o'brien SIAN"), ['Siân O’Brien']);
  assert.deepEqual(await names('status=approved'), ['Sample Teacher']);
});

test('a file is judged by its size and content, and a refused one leaves nothing behind', async (t) => {
  const agency = await startAgency(t);
  const person = await agency.account();
  const tooLarge = await refused(addDocument(person, padded(LIMITS.fileBytes + 1)), 413, 'too_large');
  assert.equal(tooLarge.message, 'File must be under 10 MB');
  for (const bytes of ['<html><script>alert(1)</script>', ''])
    await refused(addDocument(person, bytes), 400, 'invalid');
  assert.deepEqual(await readdir(agency.ctx.uploadsDir), []);

  const { body } = await addDocument(person, padded(LIMITS.fileBytes));
  assert.equal(body.size_bytes, 10_485_760);
  await person.delete(`/documents/${body.id}`);
  assert.deepEqual(await readdir(agency.ctx.uploadsDir), []);
});

test('of eight documents sent at once, five are kept', async (t) => {
  const agency = await startAgency(t);
  const person = await agency.account();
  const replies = await Promise.all(Array.from({ length: 8 }, () => addDocument(person)));
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [...Array(5).fill(201), ...Array(3).fill(409)]);
  assert.equal((await readdir(agency.ctx.uploadsDir)).length, 5);
});
