import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';

test('a stale save of preferences is refused, and one that names no revision is trusted', async (t) => {
  const teacher = await (await startAgency(t)).teacher();
  const seen = await teacher.get('/me/profile');
  const saves = [45, 60].map((max_travel_min) => teacher.send('PUT', '/me/profile', { ...seen, max_travel_min }));
  const [won, lost] = (await Promise.all(saves)).sort((a, b) => a.status - b.status);
  await refused(lost, 409, 'changed');
  assert.deepEqual(await teacher.get('/me/profile'), won.body);

  const saved = await teacher.put('/me/profile', { ...seen, revision: undefined, max_travel_min: 90 });
  assert.deepEqual([saved.max_travel_min, saved.revision], [90, seen.revision + 2]);
});

test('a favourite added elsewhere survives a save of preferences', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const { id } = agency.usualSchool;
  const seen = await teacher.get('/me/profile');
  await Promise.all([1, 2].map(() => teacher.put(`/me/favourites/${id}`)));

  await refused(teacher.send('PUT', '/me/profile', seen), 409, 'changed');
  const saved = await teacher.put('/me/profile', { ...seen, favourite_school_ids: undefined, max_travel_min: 45 });
  assert.deepEqual([saved.favourite_school_ids, saved.max_travel_min], [[id], 45]);

  await teacher.delete(`/me/favourites/${id}`);
  assert.deepEqual((await teacher.get('/me/profile')).favourite_schools, []);
  await refused(teacher.send('PUT', `/me/favourites/${teacher.id}`), 404, 'not_found');
});
