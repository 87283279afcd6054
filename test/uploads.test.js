import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { startAgency } from './support/agency.js';
import { multipart, refused } from './support/client.js';
import { APPLICATION, PDF } from './support/people.js';
import { until } from './support/phone.js';
import { photographOf } from './support/story.js';
import { headOf, openWire } from './support/wire.js';
import { zipOf } from './support/zip.js';

const MB = 1024 * 1024;

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'green' } });
const after = (lead, bytes) => Buffer.concat([Buffer.from(lead), bytes]);
const addDocument = (person, bytes, name) => person.send('POST', '/documents', multipart(bytes, { kind: 'id' }, name));
const addPhoto = ({ coordinator, usualSchool }, bytes) =>
  coordinator.send('POST', `/coordinator/schools/${usualSchool.id}/photos`, multipart(bytes));
const addPlan = ({ coordinator }, job, bytes) =>
  coordinator.send('POST', `/coordinator/jobs/${job.id}/lesson-plan`, multipart(bytes));

const officeFile = (part, type) =>
  zipOf({ '[Content_Types].xml': `<Types><Override PartName="/${part}" ContentType="${type}.main+xml"/></Types>` });

test('a PDF may have up to 1,024 bytes before its mark, and is stored as it came', async (t) => {
  const person = await (await startAgency(t)).account();
  for (const lead of ['\r\n', '\ufeff', ' '.repeat(1024)]) {
    const { body } = await addDocument(person, after(lead, PDF));
    const stored = await person.send('GET', `/documents/${body.id}`);
    assert.deepEqual([stored.headers.get('content-type'), stored.body], ['application/pdf', after(lead, PDF)]);
  }
  for (const bytes of [after(' '.repeat(1025), PDF), zipOf({ 'a.pdf': '%PDF-1.4' }), '']) {
    assert.match((await refused(addDocument(person, bytes), 400)).fields.file, /Choose a PDF/);
  }
});

test('a name is decoded if React Native encoded it, and left whole if a browser sent it', async (t) => {
  const agency = await startAgency(t);
  const [onPhone, inBrowser] = [await agency.account(), await agency.account()];
  for (const name of ['DBS check.pdf', 'Siân (QTS).pdf', '100%.pdf', '50%25 off.pdf', 'a%41.pdf']) {
    assert.equal((await addDocument(onPhone, PDF, encodeURIComponent(name))).body.name, name);
    assert.equal((await addDocument(inBrowser, PDF, name)).body.name, name);
  }
});

test('Word and PowerPoint files are lesson plans, but no other office file is, and none is a document', async (t) => {
  const agency = await startAgency(t);
  const job = await agency.job();
  const office = 'application/vnd.openxmlformats-officedocument';
  for (const [part, type] of [
    ['word/document.xml', `${office}.wordprocessingml.document`],
    ['ppt/presentation.xml', `${office}.presentationml.presentation`],
  ]) {
    await addPlan(agency, job, officeFile(part, type));
    const stored = await agency.coordinator.send('GET', `/jobs/${job.id}/lesson-plan`);
    assert.deepEqual([stored.headers.get('content-type'), stored.body], [type, officeFile(part, type)]);
    await refused(addDocument(await agency.account(), officeFile(part, type)), 400, 'invalid');
  }
  for (const other of [
    officeFile('word/document.xml', 'application/vnd.ms-word.document.macroEnabled'),
    officeFile('xl/workbook.xml', `${office}.spreadsheetml.sheet`),
  ]) {
    assert.match((await refused(addPlan(agency, job, other), 400)).fields.file, /\.docx.*\.pptx/);
  }
});

test('a JPEG that the decoder only warns of is stored, and one cut short is refused', async (t) => {
  const agency = await startAgency(t);
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const whole = await sharp({ create: { width: 200, height: 200, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  // Some Samsung cameras end the scan's header with zeros: "Invalid SOS parameters for sequential JPEG".
  const odd = Buffer.from(whole);
  odd[odd.indexOf('ffda', 0, 'hex') + 12] = 0;
  await assert.rejects(sharp(odd).toBuffer(), /Invalid SOS/);

  assert.equal((await addPhoto(agency, odd)).status, 201);
  assert.match((await refused(addPhoto(agency, whole.subarray(0, whole.length / 2)), 400)).message, /damaged/);
});

test('a photographed lesson plan is turned upright, and loses its position', async (t) => {
  const agency = await startAgency(t);
  const job = await agency.job();
  for (const format of ['jpeg', 'png', 'webp']) {
    const taken = await photographOf(format);
    assert.ok((await sharp(taken).metadata()).exif);
    await addPlan(agency, job, taken);
    const { width, height, exif } = await sharp(await agency.coordinator.get(`/jobs/${job.id}/lesson-plan`)).metadata();
    assert.deepEqual([width, height, exif], [20, 30, undefined], format);
  }
});

test('a picture that would be held whole in memory is refused by its header, and a camera’s is shrunk', async (t) => {
  const agency = await startAgency(t);
  const progressive = await picture(8, 8).jpeg({ progressive: true }).toBuffer();
  const frame = progressive.indexOf('ffc2', 0, 'hex');
  progressive.writeUInt16BE(9000, frame + 5);
  progressive.writeUInt16BE(12_000, frame + 7);
  assert.match((await refused(addPhoto(agency, progressive), 400)).fields.file, /under 25 megapixels/);
  assert.match((await refused(addPhoto(agency, await picture(20_001, 1).png().toBuffer()), 400)).message, /too long/);
  assert.deepEqual(await readdir(agency.ctx.uploadsDir), []);

  const { body } = await addPhoto(agency, await picture(6400, 4800).jpeg({ optimiseCoding: false }).toBuffer());
  const { width, height } = await sharp(await agency.coordinator.get(body.photos[0])).metadata();
  assert.deepEqual([width, height], [1600, 1200]);
});

const LARGE = Buffer.concat([PDF, Buffer.alloc(0.19 * MB)]);
const documentsOf = async (person) => (await person.get('/applications/me')).documents.length;
const titlesOf = async (person, kind) =>
  (await person.list('/notifications')).flatMap((each) => (each.kind === kind ? each.title : []));

async function draftWith(agency, count) {
  const person = await agency.account();
  for (let added = 0; added < count; added++) assert.equal((await addDocument(person, LARGE)).status, 201);
  return person;
}

test('after twenty sign-ups fill the drafts’ space, an applicant still finishes, and nothing submitted goes', async (t) => {
  const agency = await startAgency(t, { env: { DRAFT_SPACE_MB: '20' } });
  const [sent, small] = [await agency.applicant(), await draftWith(agency, 1)];
  const crowd = await Promise.all(Array.from({ length: 20 }, () => draftWith(agency, 5)));

  const applicant = await draftWith(agency, 5);
  await draftWith(agency, 5);
  await applicant.put('/applications/me', APPLICATION);
  assert.equal((await applicant.post('/applications/me/submit')).documents.length, 5);

  const kept = await Promise.all(crowd.map(documentsOf));
  assert.deepEqual(kept.toSorted(), [0, 0, ...Array(18).fill(5)]);
  assert.deepEqual(await titlesOf(crowd[kept.indexOf(0)], 'application'), ['Add your documents again']);
  assert.deepEqual([await documentsOf(small), await sent.get(sent.application.documents[0].file_path)], [1, PDF]);
  assert.equal((await readdir(agency.ctx.uploadsDir)).length, 20 * 5 + 2);
  assert.deepEqual(await titlesOf(agency.coordinator, 'staffing'), ['Applicants’ uploads are running out of room']);
});

test('a draft left for a day gives way before a larger one in use, and keeps its answers', async (t) => {
  const agency = await startAgency(t, { env: { DRAFT_SPACE_MB: '1' } });
  const left = await draftWith(agency, 1);
  await left.put('/applications/me', APPLICATION);
  agency.passMinutes(25 * 60);
  const inUse = await draftWith(agency, 4);

  const newcomer = await agency.account();
  await refused(addDocument(newcomer, Buffer.alloc(LARGE.length)), 400);
  assert.equal(await documentsOf(left), 1);
  await addDocument(newcomer, LARGE);
  assert.deepEqual(await Promise.all([left, inUse, newcomer].map(documentsOf)), [0, 4, 1]);
  assert.equal((await left.get('/applications/me')).legal_name, APPLICATION.legal_name);
  assert.deepEqual(await titlesOf(agency.coordinator, 'staffing'), []);
});

test('drafts keep within their space, however many upload at once', async (t) => {
  const agency = await startAgency(t, { env: { DRAFT_SPACE_MB: '1' } });
  await Promise.all(Array.from({ length: 12 }, () => draftWith(agency, 1)));
  assert.equal((await readdir(agency.ctx.uploadsDir)).length, 5);
});

test('the largest draft cannot push out smaller ones in use, and coordinators hear of refusals once a day', async (t) => {
  const agency = await startAgency(t, { env: { DRAFT_SPACE_MB: '1', LOG_LEVEL: 'silent' } });
  const asked = await agency.applicant();
  const decision = { status: 'info_needed', note: 'Send your DBS certificate' };
  await agency.coordinator.post(`/coordinator/applications/${asked.application.id}/decision`, decision);
  const [smaller, largest] = [await draftWith(agency, 2), await draftWith(agency, 3)];

  for (const days of [1, 2]) {
    await smaller.put('/applications/me', APPLICATION);
    for (let tries = 0; tries < 2; tries++)
      assert.match((await refused(addDocument(largest, LARGE), 507, 'no_room')).message, /tell the agency/);
    assert.deepEqual(await titlesOf(agency.coordinator, 'staffing'), Array(days).fill('Uploads are being refused'));
    agency.passMinutes(20 * 60);
  }
  assert.equal((await addDocument(asked, LARGE)).status, 201);
  assert.ok((await addPlan(agency, await agency.job({ date: agency.day(3) }), LARGE)).status < 300);

  assert.equal((await smaller.post('/applications/me/submit')).documents.length, 2);
  assert.equal((await addDocument(largest, LARGE)).status, 201);
});

test('one applicant’s stalled uploads hold back only their own', async (t) => {
  const agency = await startAgency(t);
  const person = await agency.account();
  const headers = { authorization: `Bearer ${person.token}`, 'content-type': 'multipart/form-data; boundary=b' };
  const wires = await Promise.all(Array.from({ length: 10 }, () => openWire(agency.url)));
  for (const wire of wires) {
    wire.write(headOf('POST /documents', { ...headers, 'content-length': MB }));
    wire.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4 and no more');
  }
  await until(async () => (await readdir(agency.ctx.uploadsDir)).length === wires.length);

  await refused(addDocument(person, PDF), 429);
  await draftWith(agency, 1);
  agency.app.server.closeAllConnections();
  await until(async () => (await readdir(agency.ctx.uploadsDir)).length === 1);
});

test('uploads stop while the disk still has room for accepts', async (t) => {
  const agency = await startAgency(t, { env: { LOG_LEVEL: 'silent' } });
  const [teacher, person, job] = [await agency.teacher(), await agency.account(), await agency.job()];
  const files = await readdir(agency.ctx.uploadsDir);
  agency.ctx.config.diskReserveMb = Number.MAX_SAFE_INTEGER / MB;

  for (const upload of [addDocument(person, PDF), addPlan(agency, job, PDF)]) await refused(upload, 507, 'disk_full');
  assert.deepEqual(await readdir(agency.ctx.uploadsDir), files);
  assert.deepEqual(await titlesOf(agency.coordinator, 'staffing'), ['Uploads are being refused']);
  assert.equal((await teacher.accept(job)).status, 200);
});
