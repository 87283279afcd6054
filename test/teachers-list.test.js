import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';

const named = (agency, legal_name, profile) => agency.teacher({ application: { legal_name }, ...profile });
const listed = (agency, query) => agency.coordinator.list(`/coordinator/teachers?${new URLSearchParams(query)}`);
const names = async (agency, query) => (await listed(agency, query)).map((teacher) => teacher.name);
const decide = (agency, { application }, status) =>
  agency.coordinator.post(`/coordinator/applications/${application.id}/decision`, { status });

test('the list has approved teachers by name, and is searched as typed', async (t) => {
  const agency = await startAgency(t);
  const sian = await named(agency, 'Siân O’Sample-Jones');
  await named(agency, 'Sample St John');
  await agency.applicant();
  await decide(agency, await named(agency, 'Sample Withdrawn'), 'rejected');

  assert.deepEqual(await names(agency, { limit: 1 }), ['Sample St John', 'Siân O’Sample-Jones']);
  assert.deepEqual(await names(agency, { search: 'saint john' }), ['Sample St John']);
  assert.deepEqual(await listed(agency, { search: "sian o'sample jones" }), [
    {
      user_id: sian.id,
      name: 'Siân O’Sample-Jones',
      phone: '+447700900123',
      ...{ joined: true, invited_at: null, mail_refusal: null },
      ...{ lacks: [], paused_at: null, withdrawn_at: null, cleared_until: null },
      email: sian.email,
      alerts: { push_enabled: true, platforms: [], email: false },
    },
  ]);
});

test('a date adds each teacher’s mark and bookings, and can keep only the free', async (t) => {
  const agency = await startAgency(t);
  const date = agency.day(1);
  const marks = { A: 'full', B: 'full', C: 'full', D: 'am', E: 'am', F: 'none' };
  const teachers = {};
  for (const [name, slot] of Object.entries(marks))
    teachers[name] = await named(agency, name, { days: { [date]: slot } });
  const elsewhere = await named(agency, 'G', { days: { [agency.day(2)]: 'full' } });
  await elsewhere.accept(await agency.job({ date: agency.day(2) }));
  for (const [name, slot] of Object.entries({ B: 'am', C: 'full', E: 'am' })) {
    await teachers[name].accept(await agency.job({ slot }));
  }

  assert.deepEqual(
    (await listed(agency, { date })).map(({ name, slot, booked, free }) => [name, slot, booked, free]),
    [
      ['A', 'full', false, 'full'],
      ['B', 'full', true, 'pm'],
      ['C', 'full', true, null],
      ['D', 'am', false, 'am'],
      ['E', 'am', true, null],
      ['F', 'none', false, null],
      ['G', null, false, null],
    ],
  );
  assert.deepEqual(await names(agency, { date, free: true, limit: 2 }), ['A', 'B', 'D']);
});

test('for a job or a draft of one, the best fit is first and the rest say why not', async (t) => {
  const agency = await startAgency(t);
  const school_id = agency.usualSchool.id;
  await decide(agency, await agency.applicant({ legal_name: 'A no profile' }), 'approved');
  await named(agency, 'Art', { subjects: ['Art'] });
  await named(agency, 'Away', { days: { [agency.day(1)]: 'none' } });
  await named(agency, 'Far', { home_lat: 54 });
  await named(agency, 'Infants', { year_groups: [1] });
  await named(agency, 'X further', { home_lat: 51.62 });
  const near = await named(agency, 'Y near');
  await named(agency, 'Z favours it', { home_lat: 51.63, favourite_school_ids: [school_id] });
  await (await named(agency, 'Busy')).accept(await agency.job());
  await agency.coordinator.put(`/coordinator/schools/${school_id}/barred/${(await named(agency, 'Barred')).id}`);
  const job = await agency.job();

  const { date, ...draft } = agency.jobForm();
  const fits = await listed(agency, { job_id: job.id, limit: 2 });
  assert.deepEqual(await listed(agency, { ...draft, dates: date }), fits);
  assert.deepEqual(
    fits.map((teacher) => teacher.name),
    ['Z favours it', 'Y near', 'X further', 'Away', 'Infants', 'Far', 'Art', 'A no profile', 'Busy', 'Barred'],
  );
  assert.deepEqual(Object.fromEntries(fits.slice(3).map((teacher) => [teacher.name, teacher.misfits])), {
    Art: ['subject'],
    Away: ['availability'],
    Far: ['distance'],
    Infants: ['year_group'],
    Busy: ['clash'],
    Barred: ['barred'],
    'A no profile': ['subject', 'year_group', 'availability', 'distance'],
  });

  const [run] = await listed(agency, { ...draft, dates: [date, agency.day(2)], user_id: near.id });
  assert.deepEqual(run.misfits, ['availability']);
});

test('a wrong filter is refused at its field', async (t) => {
  const agency = await startAgency(t);
  const ask = (query) => agency.coordinator.send('GET', `/coordinator/teachers?${new URLSearchParams(query)}`);
  const faults = [
    [{ date: '31/02/2027' }, 'date'],
    [{ free: true }, 'date'],
    [{ ...agency.jobForm(), subject: 'Juggling' }, 'subject'],
    [{ ...agency.jobForm(), dates: 'soon' }, 'dates[0]'],
  ];
  for (const [query, name] of faults) assert.deepEqual(Object.keys((await refused(ask(query), 400)).fields), [name]);
  await refused(ask({ job_id: randomUUID() }), 404);
});

test('those who are signed in nowhere can be listed', async (t) => {
  const agency = await startAgency(t);
  const [staying, leaving] = [await named(agency, 'Staying'), await named(agency, 'Leaving')];
  for (const teacher of [staying, leaving])
    await teacher.post('/me/push', { device_id: randomUUID(), platform: 'android' });
  assert.deepEqual(await names(agency, { signed_out: true }), []);
  await leaving.post('/auth/sign-out');
  assert.deepEqual(await names(agency, { signed_out: true }), ['Leaving']);
  assert.deepEqual((await listed(agency, { search: 'staying' }))[0].alerts.platforms, ['android']);
});

test('a teacher’s page has what they teach, their days, bookings and bars; an applicant has none', async (t) => {
  const agency = await startAgency(t);
  const days = { [agency.day(1)]: 'full', [agency.day(2)]: 'full' };
  const teacher = await agency.teacher({ days, subjects: ['Maths', 'Art'], year_groups: [9, 7] });
  const [worked, coming] = [await agency.job(), await agency.job({ date: agency.day(2) })];
  for (const job of [worked, coming]) await teacher.accept(job);
  const school = await agency.school({ name: 'Sample Academy' });
  await agency.coordinator.put(`/coordinator/schools/${school.id}/barred/${teacher.id}`);
  agency.setClock(agency.day(2), '07:00');

  const page = await agency.coordinator.get(`/coordinator/teachers/${teacher.id}`);
  assert.deepEqual([page.phone, page.subjects, page.year_groups], ['+447700900123', ['Art', 'Maths'], [7, 9]]);
  assert.deepEqual(page.availability, [{ date: agency.day(2), slot: 'full' }]);
  assert.deepEqual([page.bookings.map((job) => job.id), page.worked.map((job) => job.id)], [[coming.id], [worked.id]]);
  assert.deepEqual(page.barred_from, [{ id: school.id, name: 'Sample Academy' }]);
  await refused(agency.coordinator.send('GET', `/coordinator/teachers/${(await agency.applicant()).id}`), 404);
});

test('a coordinator changes a teacher’s name, unless a colleague has just done so', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const { application_id, version } = await agency.coordinator.get(`/coordinator/teachers/${teacher.id}`);
  const rename = (legal_name, id = application_id) =>
    agency.coordinator.send('PUT', `/coordinator/applications/${id}/name`, { legal_name, version });

  await refused(rename(' '), 400, 'invalid');
  assert.equal((await rename('Sample Married')).status, 200);
  await refused(rename('Sample Other'), 409, 'changed');
  await refused(rename('Sample Other', (await agency.applicant()).application.id), 409, 'not_approved');
  assert.equal((await teacher.get('/me')).name, 'Sample Married');
  assert.deepEqual(await names(agency, { search: 'married' }), ['Sample Married']);
});
