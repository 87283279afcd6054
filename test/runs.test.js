import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { multipart, refused } from './support/client.js';
import { PDF } from './support/people.js';
import { phoneOf, until } from './support/phone.js';
import { startWeek } from './support/week.js';

test('a run is one card and one alert for those free throughout, and one tap takes it all', async (t) => {
  const agency = await startWeek(t);
  const years = { year_groups: [7, 8, 9, 10, 11] };
  const [teacher, partly, junior] = [
    await agency.free(agency.dates, years),
    await agency.free(agency.dates.slice(0, 3), years),
    await agency.free(agency.dates, { year_groups: [7, 8, 9] }),
  ];
  const phone = await phoneOf(t, teacher);
  const form = agency.jobForm({ dates: agency.dates.toReversed(), year_group: 7, last_year_group: 11 });
  const preview = await agency.coordinator.post('/coordinator/jobs/preview', form);
  assert.deepEqual([preview.matched, preview.free, preview.days.map((day) => day.free)], [1, 1, [2, 2, 2, 1]]);
  const run = await agency.coordinator.post('/coordinator/jobs', form);

  await until(() => phone.received.length);
  await phone.settle();
  assert.deepEqual(phone.jobIds(), [run.id]);
  assert.match(phone.received[0].title, /^Maths, Years 7–11 · 4 days, Tue 12 to Fri 15 Jan/);
  const [card, ...others] = await teacher.list('/jobs/matched');
  assert.deepEqual([card.id, card.days.map((day) => day.date), others], [run.id, agency.dates, []]);
  assert.deepEqual([await partly.matched(), await junior.matched()], [[], []]);
  await refused(partly.accept(run), 409, 'not_matched');

  assert.equal((await teacher.accept(run.days[2], { version: run.version })).status, 200);
  assert.deepEqual(await agency.holders(run), Array(4).fill(teacher.id));
  assert.equal((await teacher.list('/jobs/mine?segment=upcoming')).length, 4);
});

test('a clash names its day and takes nothing, and a rejection covers every day', async (t) => {
  const agency = await startWeek(t);
  const teacher = await agency.free();
  await teacher.accept(await agency.job({ date: agency.dates[2], slot: 'pm' }));
  const run = await agency.run();

  assert.equal((await teacher.get(`/jobs/${run.id}`)).clash_date, agency.dates[2]);
  assert.match((await refused(teacher.accept(run), 409, 'overlap')).message, /Thu 14 Jan/);
  assert.match(
    (await refused(agency.attempt(run, 'book', { user_id: teacher.id }), 409, 'overlap')).message,
    /Thu 14 Jan/,
  );
  assert.deepEqual([await agency.holders(run), run.needs], [Array(4).fill(null), 'nobody_free']);

  await teacher.post(`/jobs/${run.days[1].id}/reject`);
  await agency.act(run, 'cancel');
  assert.deepEqual(await teacher.matched(), []);
});

test('offering the days separately alerts each teacher once, however many of them match', async (t) => {
  const agency = await startWeek(t);
  const [always, midweek] = [await agency.free(), await agency.free(agency.dates.slice(1, 3))];
  const asleep = await phoneOf(t, always, { on: false });
  const run = await agency.run();
  const ids = run.days.map((day) => day.id);
  assert.equal((await agency.act(run, 'split')).run_id, null);
  await agency.edit({ ...run, ...run.days[3], version: null }, { start_time: '09:00' });

  assert.deepEqual([await always.matched(), (await always.alerts()).length], [ids, 2]);
  assert.deepEqual(
    (await midweek.alerts()).map((alert) => alert.job_id),
    [ids[1]],
  );
  assert.equal((await always.post('/me/push/poll', { device_id: asleep.device_id })).owed.length, 1);
  await refused(always.accept(run, { version: run.version }), 409, 'changed');
  await always.accept(run);
  assert.deepEqual(await agency.holders(run), [always.id, null, null, null]);
});

test('the alert to a run that was split stands for a day still on offer, in the list as on the bell', async (t) => {
  const agency = await startWeek(t);
  const [teacher, rival] = [await agency.free(), await agency.free()];
  await teacher.post('/notifications/read');
  const run = await agency.run();
  await agency.act(run, 'split');
  await rival.accept(run);
  const [{ job_id, read }] = await teacher.alerts();
  assert.deepEqual([job_id, read, await teacher.get('/notifications/unread')], [run.days[1].id, false, { unread: 1 }]);
});

test('an edit to later days names those whose own details it would replace', async (t) => {
  const agency = await startWeek(t);
  const run = await agency.run();
  await (await agency.free()).accept(run);
  const [first, third] = await Promise.all(
    [0, 2].map((index) => agency.coordinator.get(`/jobs/${run.days[index].id}`)),
  );
  await agency.edit(third, { notes: 'Go to the other site' });
  const replaced = async (changes) =>
    (await agency.act(first, 'check', { ...first, following: true, ...changes })).replaces;

  assert.deepEqual(await replaced({ notes: 'Room 4' }), [third.date]);
  for (const harmless of [
    { notes: 'Go to the other site' },
    { start_time: '09:00' },
    { notes: 'Room 4', following: false },
    { new_plan: true },
  ]) {
    assert.deepEqual(await replaced(harmless), []);
  }
  await agency.coordinator.post(`/coordinator/jobs/${third.id}/lesson-plan`, multipart(PDF));
  assert.deepEqual(await replaced({ new_plan: true }), [third.date]);
});

test('when its first day ends, the rest is one card still, and alerts only those who now match', async (t) => {
  const agency = await startWeek(t);
  const [always, later] = [await agency.free(), await agency.free(agency.dates.slice(1))];
  const run = await agency.run();
  agency.setClock(run.date, '15:30');
  await agency.worker.catchUp();

  for (const teacher of [always, later]) {
    const alerts = (await teacher.alerts()).map((alert) => [alert.job_id, alert.job.days.length]);
    assert.deepEqual([await teacher.matched(), alerts], [[run.days[1].id], [[run.days[1].id, 3]]]);
  }
  await later.accept(run.days[3]);
  assert.deepEqual(await agency.holders(run), [null, later.id, later.id, later.id]);
});

test('a change to any day of a run on offer spoils an accept of what was seen', async (t) => {
  const agency = await startWeek(t);
  const teacher = await agency.free();
  const run = await agency.run();
  await agency.edit({ ...run, ...run.days[2] }, { start_time: '09:00' });
  await refused(teacher.accept(run, { version: run.version }), 409, 'changed');
  const { version, start_time } = await teacher.get(`/jobs/${run.id}`);
  assert.equal(start_time, '09:00');

  await agency.act(run.days[3], 'cancel');
  await refused(teacher.accept(run, { version }), 409, 'changed');
  await teacher.accept(run);
  assert.deepEqual(await agency.holders(run), [teacher.id, teacher.id, teacher.id, null]);
});

test('a booked day is replaced alone or with those after it, and several changes make one notice', async (t) => {
  const agency = await startWeek(t);
  const [holder, other] = [await agency.free(), await agency.free()];
  const run = await agency.run();
  const { days } = run;
  await holder.accept(run);

  await agency.edit({ ...run, ...days[2], version: null }, { start_time: '09:00', following: true });
  assert.deepEqual(
    (await holder.list('/jobs/mine?segment=upcoming')).map((day) => day.start_time),
    ['08:30', '08:30', '09:00', '09:00'],
  );
  const wednesday = await agency.act(days[1], 'replace', { unavailable: true });
  assert.deepEqual([wednesday.run_id, await other.matched()], [null, [wednesday.id]]);
  assert.deepEqual(await agency.holders(run), [holder.id, null, holder.id, holder.id]);
  const [notice, ...others] = await holder.list('/notifications/live');
  assert.deepEqual([notice.kind, others], ['released', []]);
  assert.match(notice.body, /Wed 13 Jan[^]*Now: .*2 days, Thu 14 to Fri 15 Jan.* 09:00–15:30/);

  const rest = await agency.act(days[2], 'replace', { following: true });
  assert.deepEqual([rest.days.map((day) => day.date), rest.start_time], [agency.dates.slice(2), '09:00']);
  assert.deepEqual(await other.matched(), [wednesday.id, rest.id]);
});

test('a plan is shared by a run and its duplicate, and its file goes with the last of them', async (t) => {
  const agency = await startWeek(t);
  const { coordinator } = agency;
  const run = await agency.run();
  await coordinator.post(`/coordinator/jobs/${run.id}/lesson-plan`, multipart(PDF));
  const copy = await agency.job({ plan_from: run.days[3].id });

  await coordinator.delete(`/coordinator/jobs/${run.id}/lesson-plan`);
  assert.deepEqual(await coordinator.get(copy.lesson_plan_path), PDF);
  await coordinator.delete(`/coordinator/jobs/${copy.id}/lesson-plan`);
  assert.deepEqual(await readdir(agency.ctx.uploadsDir), []);
});

test('an empty, repeated, past or over-long list of dates is refused at its field, and makes nothing', async (t) => {
  const { coordinator, jobForm, day } = await startAgency(t);
  const many = Array.from({ length: 61 }, (_, index) => day(index + 1));
  for (const dates of [
    [],
    [day(1), '12/01/2027'],
    [day(-1), day(1)],
    many,
    [day(1), day(91)],
    [day(1), 'soon'],
    day(1),
  ]) {
    const { fields } = await refused(
      coordinator.send('POST', '/coordinator/jobs', jobForm({ date: undefined, dates })),
      400,
      'invalid',
    );
    assert.deepEqual(Object.keys(fields), ['dates'], String(dates));
  }
  assert.deepEqual(await coordinator.list('/coordinator/jobs'), []);

  const post = () =>
    coordinator.post('/coordinator/jobs', jobForm({ dates: many.slice(1) }), { 'idempotency-key': 'term' });
  assert.equal((await post()).id, (await post()).id);
  assert.equal((await coordinator.list('/coordinator/jobs?limit=100')).length, 60);
});

test('a run across a clock change keeps its London times', async (t) => {
  const agency = await startAgency(t);
  await agency.job({ dates: ['2027-03-26', '2027-03-29'] });
  assert.deepEqual(
    (await agency.coordinator.list('/coordinator/jobs?segment=open')).map((job) => [job.start_time, job.starts_at]),
    [
      ['08:30', '2027-03-26T08:30:00.000Z'],
      ['08:30', '2027-03-29T07:30:00.000Z'],
    ],
  );
});

test('losing one day of a run is not worded as losing the job', async (t) => {
  const agency = await startWeek(t);
  const teacher = await agency.free();
  const run = await agency.run();
  await teacher.post(`/jobs/${run.id}/accept`);
  const titles = async () =>
    (await teacher.list('/notifications')).filter((item) => item.job_id && !item.read).map(({ title }) => title);

  await agency.coordinator.post(`/coordinator/jobs/${run.days[1].id}/cancel`);
  assert.deepEqual(await titles(), ['1 day is cancelled']);
  await agency.coordinator.post(`/coordinator/jobs/${run.days[2].id}/cancel`);
  assert.deepEqual(await titles(), ['2 days are cancelled']);
});
