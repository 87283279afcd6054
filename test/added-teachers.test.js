import assert from 'node:assert/strict';
import { test } from 'node:test';
import { replacePostcodes } from '../server/places/postcode-table.js';
import { placeHomes } from '../server/teachers/profile.js';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { download } from './support/pay.js';
import { APPLICATION, NEWPORT, PROFILE } from './support/people.js';
import { addedTeacher, namesIn, pathOf } from './support/roster.js';
import { TIMES } from './support/story.js';

const marks = (date, slot, revision) => ({ days: [{ date, slot }], revision });

test('a teacher who has never signed in is rung, booked and paid, with no application', async (t) => {
  const agency = await startAgency(t);
  const { coordinator, day } = agency;
  const teacher = await addedTeacher(agency, PROFILE);
  const bare = await addedTeacher(agency, { name: 'Bare Sample' });
  await coordinator.put(pathOf(teacher, '/availability'), marks(day(1), 'full'));

  const jobs = [await agency.job(), await agency.job()];
  const callList = await coordinator.list(`/coordinator/jobs/${jobs[0].id}/reach/teachers`);
  assert.deepEqual(
    callList.map(({ name, phone }) => [name, phone]),
    [['Added Sample', '+447700900456']],
  );
  await agency.act(jobs[0], 'book', { user_id: teacher.id });
  await agency.act(jobs[1], 'book', { user_id: bare.id });

  agency.setClock(day(1), '17:00');
  for (const job of jobs) {
    const { id, status } = await coordinator.post('/coordinator/timesheets', { job_id: job.id, ...TIMES });
    if (status !== 'approved') await coordinator.post(`/coordinator/timesheets/${id}/decision`, { status: 'approved' });
  }
  const { items, version } = await coordinator.get('/coordinator/pay-runs/next');
  assert.deepEqual(
    items.map(({ name, hours }) => `${name} ${hours}`),
    ['Added Sample 6.5', 'Bare Sample 6.5'],
  );
  assert.equal((await coordinator.post('/coordinator/pay-runs', { version })).hours, 13);
  assert.equal((await download(agency)).length, 2);
  assert.deepEqual(await agency.ctx.db.selectFrom('applications').selectAll().execute(), []);

  await coordinator.put(`/coordinator/schools/${agency.usualSchool.id}/barred/${bare.id}`);
  await coordinator.post(pathOf(bare, '/decision'), { status: 'rejected' });
  const former = await agency.signInAgain(bare);
  assert.equal((await former.get(`/jobs/${jobs[1].id}`)).id, jobs[1].id, 'they keep what they worked');
});

test('adding makes one account for an address, and promotes none', async (t) => {
  const agency = await startAgency(t);
  const form = { name: 'Ann Sample', email: 'ann@sample.example', phone: '07700 900456' };
  const add = (changes, key) =>
    agency.coordinator.send(
      'POST',
      '/coordinator/teachers',
      { ...form, ...changes },
      key && { 'idempotency-key': key },
    );

  const replies = await Promise.all([1, 2, 3].map(() => add({}, 'one')));
  assert.equal(new Set(replies.map(({ status, body }) => `${status} ${body.user_id}`)).size, 1);
  assert.equal(replies[0].status, 201);
  await refused(add({ name: 'Another Sample' }, 'one'), 409, 'already_added');

  const squatter = await agency.account();
  for (const email of [' ANN@Sample.example ', squatter.email, agency.coordinator.email]) {
    for (const key of [undefined, 'two'])
      assert.match((await refused(add({ email }, key), 400)).fields.email, /already/);
  }
  const me = await squatter.get('/me');
  assert.deepEqual([me.role, me.name, me.phone], ['applicant', null, null]);
  assert.deepEqual(await namesIn(agency, ''), ['Ann Sample']);
  assert.deepEqual(Object.keys((await refused(add({ home_lat: 51.5 }), 400)).fields), ['home_lng']);
});

test('part of a profile is kept, found by subject, and says what it lacks until it is whole', async (t) => {
  const agency = await startAgency(t);
  const { coordinator, day } = agency;
  await agency.teacher({ subjects: ['English'] });
  const kim = await addedTeacher(agency, { name: 'Kim Sample', subjects: ['Maths'], home_label: 'np20 4ur' });
  const lacks = async () => (await coordinator.list(`/coordinator/teachers?user_id=${kim.id}`))[0].lacks;

  assert.deepEqual(await lacks(), ['year_groups', 'home', 'days']);
  for (const query of ['subject=maths', 'show=cannot_match', 'show=not_signed_in']) {
    assert.deepEqual(await namesIn(agency, query), ['Kim Sample'], query);
  }
  const freeForMaths = `subject=Maths&free=true&date=${day(1)}`;
  assert.deepEqual(await namesIn(agency, freeForMaths), []);
  await refused(coordinator.send('GET', '/coordinator/teachers?subject=Latin'), 400);

  await coordinator.put(pathOf(kim, '/profile'), { year_groups: [9] });
  await coordinator.put(pathOf(kim, '/availability'), marks(day(1), 'full'));
  assert.deepEqual(await lacks(), ['home']);
  assert.deepEqual(await namesIn(agency, freeForMaths), ['Kim Sample']);

  await replacePostcodes(agency.ctx, [[{ postcode: 'NP20 4UR', ...NEWPORT }]]);
  assert.equal(await placeHomes(agency.ctx), 1);
  assert.deepEqual([await lacks(), await namesIn(agency, 'show=cannot_match')], [[], []]);
  const job = await agency.job();
  assert.equal((await (await agency.signInAgain(kim)).list('/jobs/matched'))[0].id, job.id);

  const { fields } = await refused(coordinator.send('PUT', pathOf(kim, '/profile'), { subjects: [] }), 400);
  assert.deepEqual(fields, { subjects: 'Choose at least one subject' });
});

test('a teacher is told what a coordinator changed in their profile, and neither overwrites the other unseen', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  const area = { label: 'Newport', ...NEWPORT, radius_km: 5 };
  const teacher = await agency.teacher({ preferred_areas: [area], favourite_school_ids: [agency.usualSchool.id] });
  const path = pathOf(teacher, '/profile');
  const seen = await teacher.get('/me/profile');
  assert.deepEqual(await coordinator.get(path), seen);

  const saved = await coordinator.put(path, { year_groups: [7, 8, 9], revision: seen.revision });
  assert.deepEqual(saved, { ...seen, year_groups: [7, 8, 9], revision: seen.revision + 1 });
  await refused(teacher.send('PUT', '/me/profile', seen), 409, 'changed');
  await teacher.put('/me/profile', { ...saved, max_travel_min: 45 });
  await refused(coordinator.send('PUT', path, saved), 409, 'changed');
  await coordinator.put(path, {});
  assert.deepEqual(
    (await teacher.alerts('preferences')).map((alert) => alert.body),
    ['Year groups: Year 7 to Year 9'],
  );
  for (const other of [coordinator, await agency.applicant()]) {
    await refused(coordinator.send('PUT', pathOf(other, '/profile'), PROFILE), 404);
  }
});

test('two people can mark different days at once, but not overwrite one unseen', async (t) => {
  const agency = await startAgency(t);
  const { coordinator, day } = agency;
  const teacher = await agency.teacher();
  const job = await agency.job({ date: day(2) });
  const path = pathOf(teacher, '/availability');
  const { revision } = await coordinator.get(path);

  for (const _repeat of [1, 2]) await coordinator.put(path, marks(day(2), 'full', revision));
  assert.deepEqual(
    (await teacher.alerts('marked')).map((alert) => alert.body),
    ['Wed 13 Jan: Full day'],
  );
  assert.equal((await teacher.alerts())[0].job_id, job.id);

  const stale = await refused(teacher.send('PUT', '/me/availability', marks(day(2), 'none', revision)), 409, 'changed');
  assert.match(stale.message, /^Wed 13 Jan has been changed elsewhere, to Full day/);
  await teacher.put('/me/availability', marks(day(1), 'am', revision));
  await refused(coordinator.send('PUT', path, marks(day(1), 'none', revision)), 409, 'changed');
  assert.deepEqual(
    (await coordinator.get(path)).days.map((mark) => mark.slot),
    ['am', 'full'],
  );
});

for (const how of ['added', 'approved']) {
  test(`an ${how} teacher is renamed, withdrawn and restored from their own page`, async (t) => {
    const agency = await startAgency(t);
    const { coordinator } = agency;
    const teacher = await agency.signInAgain(
      await (how === 'added' ? addedTeacher(agency, PROFILE) : agency.teacher()),
    );
    await agency.act(await agency.job(), 'book', { user_id: teacher.id });
    const decide = (status, revision) => coordinator.send('POST', pathOf(teacher, '/decision'), { status, revision });

    const { revision } = await coordinator.get(pathOf(teacher));
    const details = { name: 'Zoë Renamed', phone: '07700 900999', revision };
    for (const _repeat of [1, 2]) await coordinator.patch(pathOf(teacher), details);
    await refused(coordinator.send('PATCH', pathOf(teacher), { name: 'Stale', revision }), 409, 'changed');
    await refused(coordinator.send('PATCH', pathOf(teacher), { name: ' ' }), 400);
    await refused(decide('rejected', revision), 409, 'changed');

    for (const _repeat of [1, 2]) {
      const { body } = await decide('rejected', revision + 1);
      assert.deepEqual([body.status, body.bookings], ['rejected', []]);
    }
    assert.deepEqual([await namesIn(agency, ''), await namesIn(agency, 'show=withdrawn')], [[], ['Zoë Renamed']]);
    await refused(teacher.send('GET', '/jobs/matched'), 403);
    assert.equal((await teacher.get('/applications/me')).withdrawn, true);
    await refused(teacher.send('PUT', '/applications/me', APPLICATION), 409, 'too_soon');

    assert.equal((await decide('approved')).body.status, 'approved');
    assert.deepEqual(await namesIn(agency, 'search=zoe&subject=Maths'), ['Zoë Renamed']);
    assert.deepEqual(
      (await coordinator.list('/coordinator/applications?search=zoe')).map((each) => [each.legal_name, each.status]),
      how === 'added' ? [] : [['Zoë Renamed', 'approved']],
    );
  });
}
