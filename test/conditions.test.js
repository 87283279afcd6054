import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from './support/client.js';
import { phoneOf, until } from './support/phone.js';
import { marks, startWeek } from './support/week.js';

/** How to block a teacher from the week's last day, and to let them back. */
const BLOCKS = {
  barred: (agency, teacher, on) => agency.bar(teacher, on),
  paused: (agency, teacher, on) => agency.pause(teacher, on),
  not_cleared: (agency, teacher, on) => agency.clear(teacher, agency.dates.at(on ? -2 : -1)),
};
const UNSOUND = {
  ...BLOCKS,
  marked_off: (agency, teacher, on) => teacher.mark(marks(agency.dates.slice(-1), on ? 'am' : 'full')),
};

const needy = async ({ coordinator }) =>
  (await coordinator.list('/coordinator/jobs?segment=attention')).map((job) => [job.id, job.needs, job.unsound?.code]);

for (const [code, block] of Object.entries(BLOCKS)) {
  test(`${code} holds for the list, Accept, a link, Book, Extend and a moved date`, async (t) => {
    const agency = await startWeek(t);
    const { coordinator, dates } = agency;
    const teacher = await agency.named('Ann Sample');
    const held = await agency.job({ date: agency.day(0), book_user_id: teacher.id });
    const run = await agency.run();
    const { url } = await agency.act(run, 'offer-link', { user_id: teacher.id });
    await block(agency, teacher, true);

    assert.deepEqual(await teacher.matched(), []);
    await refused(teacher.accept(run), 409, 'not_matched');
    const body = new URLSearchParams({ answer: 'accept', version: run.version });
    assert.equal((await fetch(agency.url + new URL(url).pathname, { method: 'POST', body })).status, 409);
    const [picked] = await coordinator.list(`/coordinator/teachers?job_id=${run.id}`);
    assert.deepEqual(picked.misfits, [code]);

    for (const attempt of [
      () => agency.attempt(run, 'book', { user_id: teacher.id }),
      () => coordinator.send('POST', '/coordinator/jobs', agency.jobForm({ dates, book_user_id: teacher.id })),
      () => agency.attempt(held, 'extend', { dates, book_user_id: teacher.id }),
      () => coordinator.send('PUT', `/coordinator/jobs/${held.id}`, { ...held, date: dates.at(-1) }),
    ])
      assert.match((await refused(attempt(), 409, code)).message, /^Ann Sample is /);
    assert.deepEqual(
      (await teacher.list('/jobs/mine')).map((job) => job.date),
      [held.date],
    );

    await block(agency, teacher, false);
    assert.equal((await teacher.accept(run)).status, 200);
  });

  test(`an accept that races with becoming ${code} is either refused or shown as unsound`, async (t) => {
    const agency = await startWeek(t);
    for (let round = 0; round < 6; round++) {
      const [teacher, run] = [await agency.free(), await agency.run()];
      const racers = [() => teacher.accept(run), () => block(agency, teacher, true)];
      const replies = await Promise.all((round % 2 ? racers.toReversed() : racers).map((race) => race()));
      const won = replies[round % 2].status === 200;
      assert.deepEqual(await agency.holders(run), Array(4).fill(won ? teacher.id : null));
      assert.equal((await agency.read(run.days.at(-1))).unsound?.code, won ? code : undefined);
    }
  });
}

for (const [code, spoil] of Object.entries(UNSOUND)) {
  test(`a booking needs a coordinator while its holder is ${code}, however far ahead it is`, async (t) => {
    const agency = await startWeek(t, [29, 30]);
    const [teacher, job] = [await agency.free(), await agency.job({ date: agency.day(30) })];
    await teacher.accept(job);
    const desk = await phoneOf(t, agency.coordinator);
    await spoil(agency, teacher, true);

    await until(() => desk.refetches);
    assert.deepEqual(await needy(agency), [[job.id, 'unsound', code]]);
    const { assigned_to, unsound } = await agency.read(job);
    assert.deepEqual([assigned_to, (await agency.coordinator.get('/coordinator/waiting')).jobs], [teacher.id, 1]);
    assert.match(unsound.words, /Do not send|Paused|Not cleared|unavailable/);
    assert.equal((await teacher.get(`/jobs/${job.id}`)).unsound, undefined);

    await spoil(agency, teacher, false);
    assert.deepEqual(await needy(agency), []);
  });
}

test('unpausing and renewing alert a teacher to the open jobs that they have not had', async (t) => {
  const agency = await startWeek(t);
  for (const block of [BLOCKS.paused, BLOCKS.not_cleared]) {
    const [teacher, had] = [await agency.free(), await agency.run()];
    await block(agency, teacher, true);
    const missed = await agency.run();
    await block(agency, teacher, false);
    const alerts = (await teacher.alerts()).map((alert) => alert.job_id);
    assert.deepEqual(alerts.slice(0, 2), [missed.id, had.id]);
    assert.equal(new Set(alerts).size, alerts.length);
  }
});

test('a mark that a coordinator booked in spite of is no cause for alarm, until it is made again', async (t) => {
  const agency = await startWeek(t);
  const teacher = await agency.teacher({ days: marks(agency.dates, 'none') });
  const job = await agency.job({ book_user_id: teacher.id, told: true });
  assert.equal(job.needs, null);
  assert.equal((await agency.edit(job, { date: agency.day(2) })).unsound, null);

  for (const slot of ['full', 'none']) await teacher.mark(marks(agency.dates, slot));
  assert.equal((await agency.read(job)).unsound.code, 'marked_off');
});

test('a job under way is unsound once its holder is withdrawn, and no longer once it is over', async (t) => {
  const agency = await startWeek(t);
  const [teacher, job] = [await agency.free(), await agency.job()];
  await teacher.accept(job);
  agency.setClock(job.date, '10:00');
  await agency.coordinator.post(`/coordinator/applications/${teacher.application.id}/decision`, { status: 'rejected' });
  assert.deepEqual(await needy(agency), [[job.id, 'unsound', 'not_a_teacher']]);
  agency.setClock(job.date, '15:30');
  assert.deepEqual(await needy(agency), []);
});

test('a journey that will not fit is a warning in the picker, and no bar to Book', async (t) => {
  const agency = await startWeek(t);
  const teacher = await agency.teacher({ max_travel_min: 90 });
  await teacher.accept(await agency.job({ slot: 'am' }));
  const far = await agency.school({ lat: 51.885 });
  const job = await agency.job({ school_id: far.id, slot: 'pm', start_time: '12:00' });
  const [{ misfits }] = await agency.coordinator.list(`/coordinator/teachers?job_id=${job.id}`);
  assert.deepEqual(misfits, ['journey']);
  assert.equal((await agency.act(job, 'book', { user_id: teacher.id, told: true })).needs, null);
});
