import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { schoolForm } from '../rules/forms.js';
import { checked } from '../server/errors.js';
import { editSchool, setArchived } from '../server/schools/schools.js';
import { startAgency } from './support/agency.js';
import { multipart, refused } from './support/client.js';
import { savedRows, serveUpgraded } from './support/formats.js';
import { populate } from './support/people.js';
import { addedTeacher } from './support/roster.js';

const found = async (person, query) => (await person.list(`/schools?${query}`)).map((school) => school.name);

test('schools are found by name as typed, and by postcode', async (t) => {
  const agency = await startAgency(t);
  const [MARY, JOSEPH, ALL, HILL] = [
    'St. Mary’s Primary',
    'Saint Joseph’s R.C.',
    'All Saints',
    'Pen-y-bryn Arts & Sport',
  ];
  await agency.school({ name: MARY, address: '2 Sample Road, Newport, np20 4ur' });
  for (const name of [JOSEPH, ALL, HILL]) await agency.school({ name });

  const searches = [
    [
      ['st marys', 'saint marys', "St.Mary's", 'sain mary', 'NP20 4UR', 'np204ur', 'np20.4ur', 'np20', 'mary np20'],
      [MARY],
    ],
    [['st josephs', 'saint joseph rc', 'R.C. joseph'], [JOSEPH]],
    [['saint'], [ALL, JOSEPH, MARY]],
    [['penybryn', 'pen y bryn', 'arts and sport', 'arts & sport'], [HILL]],
    [['np19', 'saint uskside'], []],
  ];
  for (const [spellings, names] of searches) {
    for (const search of spellings) {
      assert.deepEqual(await found(agency.coordinator, new URLSearchParams({ search })), names, search);
    }
  }
});

test('schools are found by town, after those that have it in their name', async (t) => {
  const agency = await startAgency(t);
  await agency.school({ name: 'Abbey Sample', address: '3 High Street, Cwmbrân, NP44 1AA' });
  await agency.school({ name: 'Cwmbran Sample', address: '4 Sample Road, Pontypool' });
  assert.deepEqual(await found(agency.coordinator, 'search=cwmbran&limit=1'), ['Cwmbran Sample', 'Abbey Sample']);
  assert.deepEqual(await found(agency.coordinator, 'search=sample+pontypool'), ['Cwmbran Sample']);
});

test('a school that is probably there already is known by its name and its site together', async (t) => {
  const agency = await startAgency(t);
  const mary = { name: 'St. Mary’s R.C. Primary School', type: 'primary', address: '2 Sample Road, NP20 4UR' };
  const { lat, lng } = await agency.school(mary);
  const cases = [
    [1, { name: 'saint marys' }],
    [1, { name: "St Mary's Catholic Academy", type: 'primary', address: 'np204ur', lat: 53, lng }],
    [1, { name: 'St Marys', address: 'NP20 4AA', lat: lat + 0.002, lng }],
    [0, { ...mary, address: 'NP7 5ND' }],
    [0, { ...mary, address: 'Abergavenny', lat: 51.82, lng }],
    [0, { ...mary, name: 'St Mary’s Infant School' }],
    [0, { ...mary, name: 'St Mary’s High School', type: 'secondary' }],
  ];
  for (const [count, form] of cases) {
    const { items } = await agency.coordinator.get(`/coordinator/schools/similar?${new URLSearchParams(form)}`);
    assert.equal(items.length, count, JSON.stringify(form));
  }
});

test('contacts are stored clean, with their extensions', async (t) => {
  const agency = await startAgency(t);
  const school = await agency.school({
    contacts: [
      { role: 'Office', phone: '01632 960100', email: ' Office@School.example' },
      { role: 'Cover', phone: '01633 496000 ext 204' },
    ],
  });
  const [office, cover] = school.contacts;
  assert.deepEqual([office.phone, office.email], ['+441632960100', 'office@school.example']);
  assert.match(cover.phone, /^\+441633496000\D+204$/);
  assert.deepEqual(await agency.coordinator.put(`/coordinator/schools/${school.id}`, school), school);
});

test('of two coordinators who edit one copy of a school, the second is refused', async (t) => {
  const agency = await startAgency(t);
  const { usualSchool, coordinator } = agency;
  const save = (person, change) =>
    person.send('PUT', `/coordinator/schools/${usualSchool.id}`, { ...usualSchool, ...change });
  const changes = [{ procedures: 'Use the side gate' }, { contacts: [{ role: 'Office', phone: '01632 960100' }] }];
  const colleague = await agency.account('coordinator');

  const replies = await Promise.all([save(coordinator, changes[0]), save(colleague, changes[1])]);
  const winner = replies.findIndex((reply) => reply.status === 200);
  await refused(replies[1 - winner], 409, 'changed');
  assert.equal(replies[winner].body.revision, usualSchool.revision + 1);
  assert.deepEqual((await save(coordinator, changes[winner])).body, replies[winner].body);
  assert.equal((await save(coordinator, { name: 'Renamed', revision: undefined })).body.name, 'Renamed');
});

test('of all edits to a school, only a move waits for the matching lock', async (t) => {
  const agency = await startAgency(t);
  const { id, revision: _revision, ...form } = agency.usualSchool;
  const teacher = await agency.teacher();
  await teacher.accept(await agency.job());
  await agency.job();
  async function locks(work) {
    const lockMatching = t.mock.fn();
    await agency.ctx.write((tx) => work({ ...tx, lockMatching }));
    return lockMatching.mock.callCount() > 0;
  }
  const editing = (change) => (tx) => editSchool(tx, id, checked(schoolForm, Object.assign(form, change)));

  const contacts = [{ role: 'Office', email: 'office@school.example', confirmations: true }];
  for (const change of [
    { procedures: 'Side gate' },
    { contacts },
    { type: 'special' },
    { name: 'New' },
    { address: 'New' },
  ]) {
    assert.equal(await locks(editing(change)), false, JSON.stringify(change));
  }
  assert.equal((await teacher.alerts('changed')).length, 1);
  assert.equal(await locks((tx) => setArchived(tx, id, true)), false);
  assert.equal(await locks(editing({ lat: 52 })), true);
});

test('a teacher who never applied can be put on Do not send', async (t) => {
  const agency = await startAgency(t);
  const { id, name } = await addedTeacher(agency);
  assert.equal((await agency.coordinator.put(`/coordinator/schools/${agency.usualSchool.id}/barred/${id}`)).name, name);
});

test('after an upgrade schools are found by town, and no contact is sent confirmations', async (t) => {
  const format = '0007-upkeep';
  const [, school] = savedRows(format).find(([table]) => table === 'schools');
  const more = Array.from({ length: 600 }, (_, n) => ['schools', { ...school, id: `s${n}`, address: `Cwmbrân ${n}x` }]);
  const contact = ['school_contacts', { id: 'c', school_id: school.id, role: 'Office', email: 'a@school.example' }];
  const { ctx, url } = await serveUpgraded(t, { format, rows: [...savedRows(format), ...more, contact] });
  const { coordinator } = await populate(ctx, url);
  assert.equal((await found(coordinator, 'search=cwmbran&limit=100')).length, 600);
  assert.deepEqual(await found(coordinator, 'search=599x'), [school.name]);
  const { contacts } = await coordinator.get(`/schools/${school.id}`);
  assert.equal(contacts[0].confirmations, false);
});

test('a school sent again with its key is added once', async (t) => {
  const agency = await startAgency(t);
  const form = { ...agency.usualSchool, name: 'Sample Academy', contacts: [{ role: 'Office', phone: '01632 960100' }] };
  const add = (body, key = 'one') =>
    agency.coordinator.send('POST', '/coordinator/schools', body, { 'Idempotency-Key': key });

  const replies = await Promise.all([add(form), add(form), add(form)]);
  assert.deepEqual(new Set(replies.map((reply) => reply.body.id)), new Set([replies[0].body.id]));
  await refused(add({ ...form, contacts: [] }), 409, 'already_added');
  await refused(add(form, 'k'.repeat(201)), 400, 'invalid');
  assert.deepEqual(await found(agency.coordinator, 'search=academy'), ['Sample Academy']);
});

test('an archived school leaves the lists and takes no new job, but keeps those that it has', async (t) => {
  const agency = await startAgency(t);
  const { usualSchool, coordinator } = agency;
  const [teacher, job] = [await agency.teacher(), await agency.job()];
  const address = `/coordinator/schools/${usualSchool.id}/archived`;

  const archived = await coordinator.put(address);
  assert.equal(archived.revision, usualSchool.revision + 1);
  assert.deepEqual(await coordinator.put(address), archived);
  assert.deepEqual([await found(teacher, ''), await found(coordinator, 'archived=true')], [[], [usualSchool.name]]);
  await refused(coordinator.send('POST', '/coordinator/jobs', agency.jobForm()), 400, 'invalid');
  assert.equal((await teacher.accept(job)).status, 200);
  assert.equal((await teacher.get(`/schools/${usualSchool.id}`)).name, usualSchool.name);

  assert.equal((await coordinator.delete(address)).archived_at, null);
  assert.deepEqual(await found(teacher, ''), [usualSchool.name]);
});

test('a favourite ranks first, but does not bypass the rule', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const [further, tooFar] = [await agency.school({ lat: 51.62 }), await agency.school({ lat: 53 })];
  const jobs = [
    await agency.job(),
    await agency.job({ school_id: further.id }),
    await agency.job({ school_id: tooFar.id }),
  ];
  for (const school of [further, tooFar]) await teacher.put(`/me/favourites/${school.id}`);
  assert.deepEqual(await teacher.matched(), [jobs[1].id, jobs[0].id]);
  await teacher.delete(`/me/favourites/${further.id}`);
  assert.deepEqual(await teacher.matched(), [jobs[0].id, jobs[1].id]);
});

test('a photo is stored upright, smaller and without its location', async (t) => {
  const agency = await startAgency(t);
  const address = `/coordinator/schools/${agency.usualSchool.id}/photos`;
  const original = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'green' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 35/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  await refused(agency.coordinator.send('POST', address, multipart(original.subarray(0, 900))), 400, 'invalid');
  const { photos } = await agency.coordinator.post(address, multipart(original));
  const { width, height, exif } = await sharp(await agency.coordinator.get(photos[0])).metadata();
  assert.deepEqual([width, height, exif], [1200, 1600, undefined]);

  await agency.coordinator.delete(`/coordinator${photos[0]}`);
  assert.deepEqual(await readdir(agency.ctx.uploadsDir), []);
});

test('a contact stays marked for confirmations until a save says otherwise', async (t) => {
  const agency = await startAgency(t);
  const contact = { role: 'Office', email: 'office@school.example' };
  const { revision: _revision, ...school } = await agency.school({ contacts: [{ ...contact, confirmations: true }] });
  const marksAfter = async (...contacts) =>
    (await agency.coordinator.put(`/coordinator/schools/${school.id}`, { ...school, contacts })).contacts.map(
      (each) => each.confirmations,
    );
  assert.deepEqual(await marksAfter({ role: 'Head', email: 'head@school.example' }, contact), [false, true]);
  assert.deepEqual(await marksAfter({ ...contact, confirmations: false }), [false]);
});
