import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { first } from '../server/db/queries.js';
import { startAgency } from './support/agency.js';
import { phoneOf, until } from './support/phone.js';

const poll = (teacher, { device_id }, more) => teacher.post('/me/push/poll', { device_id, ...more });
const owedJobs = async (teacher, phone) => (await poll(teacher, phone)).owed.map((record) => record.job_id);

test('a split makes one alert, which shows the first day that the teacher could take until none is left', async (t) => {
  const agency = await startAgency(t);
  const dates = [1, 2, 3].map(agency.day);
  const teacher = await agency.teacher({ days: Object.fromEntries(dates.map((date) => [date, 'full'])) });
  await teacher.accept(await agency.job());
  const run = await agency.job({ date: undefined, dates });
  await teacher.post('/notifications/read');
  const phone = await phoneOf(t, teacher, { on: false });
  await agency.act(run, 'split');

  const [clashing, second, third] = run.days;
  for (const shown of [second, third, clashing]) {
    const unread = (await teacher.alerts()).filter((alert) => !alert.read).map((alert) => alert.job_id);
    assert.deepEqual(
      [await owedJobs(teacher, phone), unread, await teacher.get('/notifications/unread')],
      [[shown.id], [shown.id], { unread: 1 }],
    );
    await agency.act(shown, 'cancel');
  }
  assert.deepEqual([await owedJobs(teacher, phone), (await teacher.alerts()).length], [[], 3]);
});

test('an alert that is still owed follows its job to a later date', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher({ days: { [agency.day(1)]: 'full', [agency.day(8)]: 'full' } });
  const phone = await phoneOf(t, teacher, { on: false });
  const job = await agency.edit(await agency.job(), { date: agency.day(8) });
  agency.setClock(agency.day(2), '07:00');
  assert.deepEqual(await owedJobs(teacher, phone), [job.id]);
});

test('what every device has had is left out of what catching up reads', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const phones = [await phoneOf(t, teacher, { on: false }), await phoneOf(t, teacher, { on: false })];
  await agency.job();
  const [{ id }] = await teacher.alerts();
  const toRead = [];
  for (const { device_id } of phones) {
    await teacher.post('/me/push/ack', { device_id, ids: [id] });
    toRead.push(
      Boolean((await first(agency.ctx, sql`select owed_until from notifications where id = ${id}`)).owed_until),
    );
  }
  assert.deepEqual(toRead, [true, false]);
});

test('no event or poll tells someone who was not asked first of a job, whatever becomes of it', async (t) => {
  const agency = await startAgency(t);
  const [chosen, other] = [await agency.teacher(), await agency.teacher()];
  const [theirs, phone] = [await phoneOf(t, chosen), await phoneOf(t, other)];
  await phone.settle();
  const { refetches } = phone;

  const post = (slot) => agency.job({ slot, first_user_ids: [chosen.id], first_minutes: 60 });
  const [taken, cancelled, edited] = [await post('am'), await post('am'), await post('pm')];
  await until(() => theirs.jobIds().length === 3);
  await agency.edit(edited, { start_time: '13:00', notes: 'Room 4' });
  await agency.act(cancelled, 'cancel');
  await chosen.accept(taken);
  await until(() => theirs.closed.length >= 2);

  const { owed, standing } = await poll(other, phone, { showing: [taken.id, cancelled.id, edited.id] });
  await phone.settle();
  assert.deepEqual(
    [phone.jobIds(), phone.closed, phone.refetches, owed, standing, await other.alerts()],
    [[], [], refetches, [], [], []],
  );
});
