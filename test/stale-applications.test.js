import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { multipart, refused } from './support/client.js';
import { APPLICATION, PDF } from './support/people.js';

const addressOf = (person) => `/coordinator/applications/${person.application.id}`;
const addDocument = (person) => person.post('/documents', multipart(PDF, { kind: 'id' }));
const own = (person) => person.get('/applications/me');

async function askedForMore(agency) {
  const person = await agency.applicant();
  const seen = await agency.coordinator.post(`${addressOf(person)}/decision`, { status: 'info_needed', note: 'More' });
  return { person, seen };
}

test('an application’s version rises with each answer, document and decision', async (t) => {
  const agency = await startAgency(t);
  const person = await agency.account();
  let { version } = await own(person);
  async function rises(changing) {
    const result = await changing;
    const present = (await own(person)).version;
    assert.ok(present > version, `${present} after ${version}`);
    version = present;
    return result;
  }

  const { id } = await rises(person.put('/applications/me', { legal_name: 'Sample', version }));
  await rises(person.put('/applications/me', { ...APPLICATION, version }));
  await rises(person.patch('/me', { phone: '07700 900999' }));
  const document = await rises(addDocument(person));
  await rises(addDocument(person));
  await rises(person.delete(`/documents/${document.id}`));
  await rises(person.post('/applications/me/submit', { version }));
  await rises(agency.coordinator.post(`/coordinator/applications/${id}/decision`, { status: 'approved', version }));
  await rises(agency.coordinator.put(`/coordinator/applications/${id}/name`, { legal_name: 'Renamed', version }));
});

test('every change to a draft counts as touching it', async (t) => {
  const agency = await startAgency(t);
  const person = await agency.account();
  const save = () => person.put('/applications/me', APPLICATION);
  const remove = async () => person.delete((await own(person)).documents[0].file_path);
  for (const [index, change] of [save, save, () => addDocument(person), remove].entries()) {
    agency.setClock(agency.day(index), '12:00');
    await change();
    assert.ok((await own(person)).updated_at.startsWith(agency.day(index)));
  }
});

test('a second device cannot save over, or submit, answers that it has not seen', async (t) => {
  const agency = await startAgency(t);
  const person = await agency.account();
  const { version } = await own(person);
  await person.put('/applications/me', { ...APPLICATION, phone: '07700 900456', version });
  await refused(person.send('PUT', '/applications/me', { ...APPLICATION, version }), 409, 'changed');
  await addDocument(person);
  await refused(person.send('POST', '/applications/me/submit', { version }), 409, 'changed');
  assert.equal((await own(person)).phone, '+447700900456');

  await person.post('/applications/me/submit');
  await refused(person.send('POST', '/applications/me/submit', { version }), 409, 'changed');
});

test('a save, a submission and a decision that are sent twice happen once', async (t) => {
  const agency = await startAgency(t);
  const person = await agency.account();
  async function twice(send) {
    const { version } = await own(person);
    const [first, second] = [await send(version), await send(version)];
    assert.equal(second.version, first.version);
    return second;
  }
  await addDocument(person);
  const { id } = await twice((version) => person.put('/applications/me', { ...APPLICATION, version }));
  await twice((version) => person.post('/applications/me/submit', { version }));
  const { timeline } = await twice((version) =>
    agency.coordinator.post(`/coordinator/applications/${id}/decision`, { status: 'approved', version }),
  );
  assert.deepEqual(
    timeline.map((step) => step.status),
    ['draft', 'submitted', 'approved'],
  );
  for (const told of [person, agency.coordinator]) assert.equal((await told.list('/notifications')).length, 1);
});

test('an application emptied after a request for more cannot be approved, seen or not', async (t) => {
  const agency = await startAgency(t);
  const { person, seen } = await askedForMore(agency);
  await person.delete(seen.documents[0].file_path);
  const { version } = await person.put('/applications/me', { ...APPLICATION, legal_name: '' });

  const approve = (body) =>
    agency.coordinator.send('POST', `${addressOf(person)}/decision`, { status: 'approved', ...body });
  await refused(approve({ version: seen.version }), 409, 'changed');
  for (const body of [{ version }, {}]) {
    const { message } = await refused(approve(body), 409, 'incomplete');
    assert.equal(message, 'This application lacks a name and a document');
  }
  assert.equal((await person.get('/me')).role, 'applicant');
});

test('coordinators are told of each application, and see no document of a draft', async (t) => {
  const agency = await startAgency(t);
  const colleague = await agency.account('coordinator');
  const person = await agency.account();
  await person.put('/applications/me', APPLICATION);
  const { file_path } = await addDocument(person);
  await refused(colleague.send('GET', file_path), 404);
  assert.deepEqual(await person.get(file_path), PDF);

  await person.post('/applications/me/submit');
  assert.deepEqual(await colleague.get(file_path), PDF);
  for (const coordinator of [agency.coordinator, colleague]) {
    const told = await coordinator.list('/notifications');
    assert.deepEqual(
      told.map(({ kind, title, body }) => [kind, title, body]),
      [['applied', 'New application', 'Qualified (QTS) · Maths']],
    );
  }
});
