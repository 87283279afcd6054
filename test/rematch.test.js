import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phoneOf } from './support/phone.js';
import { startWeek } from './support/week.js';

test('a change to more days than one step can take reaches every teacher, once', async (t) => {
  const agency = await startWeek(
    t,
    Array.from({ length: 60 }, (_, index) => index + 1),
  );
  const teachers = await Promise.all(Array.from({ length: 52 }, () => agency.free()));
  const phones = await Promise.all(teachers.map((teacher) => phoneOf(t, teacher)));
  const school = await agency.school({ name: 'Far School', lat: 54 });
  const runs = [];
  while (runs.length < 4) runs.push((await agency.run({ school_id: school.id })).id);

  const alerted = [];
  agency.ctx.events.on('event', ({ type, user_ids }) => type === 'notified' && alerted.push(user_ids.length));
  async function moveTo(lat) {
    await agency.coordinator.put(`/coordinator/schools/${school.id}`, { ...school, revision: null, lat });
    await agency.worker.catchUp();
    await Promise.all(phones.map((phone) => phone.settle()));
  }

  await moveTo(agency.usualSchool.lat);
  assert.deepEqual(alerted.slice(0, 3), [25, 25, 2]);
  await moveTo(54);
  for (const phone of phones)
    assert.deepEqual([phone.jobIds().sort(), phone.closed.map((event) => event.job_id).sort()], [runs, runs]);
});
