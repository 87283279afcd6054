import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';

const listOf = (school) => `/coordinator/schools/${school.id}/barred`;

test('barring withdraws a teacher’s offers at that school alone, and lists their bookings there', async (t) => {
  const agency = await startAgency(t);
  const { coordinator, usualSchool } = agency;
  const days = Object.fromEntries([1, 2, 3].map((offset) => [agency.day(offset), 'full']));
  const [teacher, other] = [await agency.teacher({ days }), await agency.teacher()];
  const school_id = (await agency.school()).id;
  const [offered, elsewhere] = [await agency.job(), await agency.job({ school_id })];
  const booked = await agency.job({ date: agency.day(2) });
  await teacher.accept(booked);
  await teacher.accept(await agency.job({ school_id, date: agency.day(3) }));

  const entry = await coordinator.put(`${listOf(usualSchool)}/${teacher.id}`);
  assert.deepEqual(
    entry.bookings.map((job) => job.id),
    [booked.id],
  );
  assert.deepEqual(await coordinator.put(`${listOf(usualSchool)}/${teacher.id}`), entry);
  assert.deepEqual(await coordinator.list(listOf(usualSchool)), [entry]);
  assert.deepEqual(await teacher.matched(), [elsewhere.id]);
  assert.equal((await other.matched()).length, 2);
  await refused(teacher.accept(offered), 409, 'not_matched');

  const later = await agency.job();
  await coordinator.delete(`${listOf(usualSchool)}/${teacher.id}`);
  assert.deepEqual((await teacher.matched()).sort(), [offered.id, elsewhere.id, later.id].sort());
  assert.ok(!(await teacher.alerts()).some((alert) => alert.job_id === later.id));
});

test('a teacher can see nothing of being barred', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const seen = () =>
    Promise.all(
      [`/schools/${agency.usualSchool.id}`, '/me/profile', '/notifications'].map((path) => teacher.get(path)),
    );
  const before = await seen();
  await agency.coordinator.put(`${listOf(agency.usualSchool)}/${teacher.id}`);
  assert.deepEqual(await seen(), before);
  await refused(teacher.send('GET', listOf(agency.usualSchool)), 403);
});

test('only a known teacher is barred, from a known school, and the entry goes with their account', async (t) => {
  const agency = await startAgency(t);
  const { coordinator, usualSchool } = agency;
  const teacher = await agency.teacher();
  for (const id of [randomUUID(), coordinator.id])
    await refused(coordinator.send('PUT', `${listOf(usualSchool)}/${id}`), 404);
  await refused(coordinator.send('PUT', `${listOf(usualSchool)}/nobody`), 400, 'invalid');
  await refused(coordinator.send('PUT', `${listOf({ id: randomUUID() })}/${teacher.id}`), 404);

  await coordinator.put(`${listOf(usualSchool)}/${teacher.id}`);
  await teacher.delete('/me');
  assert.deepEqual(await coordinator.list(listOf(usualSchool)), []);
});

test('an accept that races a bar is either refused or listed to replace', async (t) => {
  const agency = await startAgency(t);
  for (let round = 0; round < 8; round++) {
    const [teacher, job] = [await agency.teacher(), await agency.job()];
    const [entry, accept] = await Promise.all([
      agency.coordinator.put(`${listOf(agency.usualSchool)}/${teacher.id}`),
      teacher.accept(job),
    ]);
    assert.equal(entry.bookings.length, Number(accept.status === 200));
  }
});
