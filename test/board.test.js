import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';

const idsOf = (jobs) => jobs.map((job) => job.id);

test('the board goes by day, with counts, and finds a job by school, subject, teacher or date', async (t) => {
  const agency = await startAgency(t);
  const { coordinator, day } = agency;
  const teacher = await agency.teacher({ application: { legal_name: 'Siân Sample' } });
  const school = await agency.school({ name: 'St Mary’s' });
  const later = await agency.job({ date: day(2), subject: 'Welsh' });
  const afternoon = await agency.job({ slot: 'pm', school_id: school.id });
  const morning = await agency.job({ slot: 'am', book_user_id: teacher.id });
  await agency.act(await agency.job(), 'cancel');

  const { items, days } = await coordinator.get('/coordinator/jobs?segment=coming&limit=1');
  assert.deepEqual([idsOf(items), days], [[morning.id], [{ date: day(1), open: 1, booked: 1 }]]);
  for (const [query, jobs] of [
    ['', [morning, afternoon, later]],
    ['search=saint+marys', [afternoon]],
    ['search=WELSH', [later]],
    ['search=sian+maths', [morning]],
    ['search=%25', [morning, afternoon, later]],
    [`from=${day(2)}`, [later]],
    [`from=${day(1)}&to=${day(1)}`, [morning, afternoon]],
    ['search=maths&to=9999-12-31', [morning, afternoon]],
  ]) {
    assert.deepEqual(
      idsOf(await coordinator.list(`/coordinator/jobs?segment=coming&limit=2&${query}`)),
      idsOf(jobs),
      query,
    );
  }
  const reversed = await refused(
    coordinator.send('GET', `/coordinator/jobs?from=${day(2)}&to=${day(1)}`),
    400,
    'invalid',
  );
  assert.deepEqual(Object.keys(reversed.fields), ['to']);
});

test('each job that needs someone says why, and the tab counts them', async (t) => {
  const agency = await startAgency(t);
  const { coordinator, day } = agency;
  const days = Object.fromEntries([0, 1, 2, 3].map((offset) => [day(offset), 'full']));
  const teacher = await agency.teacher({ days });
  const jobs = {
    started: await agency.job({ date: day(0), start_time: '06:30' }),
    starts_soon: await agency.job({ date: day(0), start_time: '07:15' }),
    matches_nobody: await agency.job({ subject: 'Welsh', start_time: '08:00' }),
    all_said_no: await agency.job(),
    unseen: await agency.job({ date: day(2), book_user_id: teacher.id }),
    nobody_free: await agency.job({ date: day(2), start_time: '09:00' }),
  };
  await teacher.post(`/jobs/${jobs.all_said_no.id}/reject`);
  assert.equal((await agency.job({ date: day(3) })).needs, null);

  assert.deepEqual(
    (await coordinator.list('/coordinator/jobs?segment=attention')).map((job) => [job.needs, job.id]),
    Object.entries(jobs).map(([needs, job]) => [needs, job.id]),
  );
  await agency.applicant();
  assert.deepEqual(await coordinator.get('/coordinator/waiting'), { jobs: 6, applications: 1, timesheets: 0 });
});
