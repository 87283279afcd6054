import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatDate } from '../rules/time.js';
import { liveRecords } from '../server/push/live-records.js';
import { startAgency } from './support/agency.js';
import { phoneOf } from './support/phone.js';

const KINDS = ['cancelled', 'released', 'booked', 'changed'];
const notices = (records) => records.filter((record) => KINDS.includes(record.kind));
const gist = ({ id, kind, job_id, body }) => ({ id, kind, job_id, body });

/** A teacher who has accepted Tuesday to Friday of that week, and whose phone is off. */
async function holdingWeek(t, agency, week = 0) {
  const dates = [1, 2, 3, 4].map((day) => agency.day(7 * week + day));
  const teacher = await agency.teacher({ days: Object.fromEntries(dates.map((date) => [date, 'full'])) });
  const run = await agency.job({ date: undefined, dates });
  await teacher.accept(run);
  const { device_id } = await phoneOf(t, teacher, { on: false });
  const read = (day) => agency.coordinator.get(`/jobs/${day.id}`);
  return {
    teacher,
    read,
    days: run.days,
    edit: async (day, changes) =>
      agency.coordinator.send('PUT', `/coordinator/jobs/${day.id}`, { ...(await read(day)), ...changes }),
    owed: async () => notices((await teacher.post('/me/push/poll', { device_id })).owed),
    listed: async () => notices(await teacher.list('/notifications')),
    chased: async () =>
      (await agency.coordinator.list('/coordinator/unopened')).filter((item) => item.user_id === teacher.id),
  };
}

test('days drop out of a notice as they pass, and the list then claims nothing of them', async (t) => {
  const agency = await startAgency(t);
  const { teacher, days, read, edit, owed, listed, chased } = await holdingWeek(t, agency);
  await edit(days[1], { start_time: '09:00', following: true });
  await agency.act(days[0], 'cancel');
  const [first] = await owed();
  assert.deepEqual([first.title, first.reword_at], ['1 day is cancelled', (await read(days[0])).ends_at]);

  agency.setClock(days[1].date, '16:00');
  const line = (times) => `Maths, Year 9 · 2 days, Thu 14 to Fri 15 Jan, ${times} at Uskside High School`;
  const body = `Now: ${line('09:00–15:30')}\nWas: ${line('08:30–15:30')}`;
  for (const records of [await owed(), await listed(), await chased()])
    assert.deepEqual(records.map(gist), [{ id: first.id, kind: 'changed', job_id: days[2].id, body }]);
  assert.deepEqual([(await read(days[0])).needs, (await read(days[2])).needs], [null, 'unseen']);

  agency.setClock(days[3].date, '16:00');
  assert.deepEqual([await owed(), await chased(), await teacher.list('/notifications/live')], [[], [], []]);
  assert.deepEqual(
    (await listed()).map((record) => [record.title, record.body, record.read]),
    [['An earlier cancellation', 'Maths, Year 9 at Uskside High School', true]],
  );
});

test('a holder is told that a day they worked is cancelled, however long they are away', async (t) => {
  const agency = await startAgency(t);
  const { teacher, days, owed, chased } = await holdingWeek(t, agency);
  agency.setClock(days[1].date, '18:00');
  await agency.act(days[0], 'cancel');
  await agency.act(days[3], 'cancel');
  agency.setClock(agency.day(30), '18:00');

  const [notice, ...others] = await owed();
  assert.deepEqual(
    [notice.title, notice.job_ids, notice.live_until, others, await chased()],
    ['1 day is cancelled', [days[0].id], null, [], []],
  );
  await teacher.post(`/notifications/${notice.id}/read`);
  assert.deepEqual(await owed(), []);
});

test('a holder who was told of one change is chased only about the next, which says what it changed', async (t) => {
  const agency = await startAgency(t);
  const { days, edit, chased, owed } = await holdingWeek(t, agency);
  await edit(days[0], { start_time: '09:00', following: true });
  await agency.coordinator.post(`/coordinator/unopened/${(await chased())[0].id}/told`);
  await edit(days[0], { start_time: '10:00' });
  assert.match((await chased())[0].body, /Was: [^\n]*Tue 12 Jan 09:00/);

  agency.setClock(days[0].date, '16:00');
  assert.deepEqual([await chased(), (await owed())[0].title], [[], '3 days have changed']);
});

const LABELS = {
  'Cancelled:': 'cancelled',
  'No longer yours:': 'released',
  'Booked:': 'booked',
  'Changed:': 'changed',
};
const LINE = /^(?:Now: )?Maths, Year 9 · (?:(\d) days, \w+ (\d+)(?: \w+)? to )?(\w+ \d+ \w+),? (\S+)–15:30 at Uskside/;

/** Reads a notice's words as a person would, and holds them against the jobs as a coordinator has them. */
function assertTrue(notice, jobs, teacher, why) {
  const FITS = {
    cancelled: (job) => job.status === 'cancelled',
    released: (job) => job.assigned_to !== teacher.id && job.status !== 'cancelled',
    booked: (job) => job.assigned_to === teacher.id,
    changed: (job) => job.assigned_to === teacher.id,
  };
  const spokenOf = jobs.filter((job) => notice.job_ids.includes(job.id));
  let [kind, count] = [notice.kind, 0];
  for (const line of notice.body.split('\n')) {
    kind = LABELS[line] ?? kind;
    if (LABELS[line] || /^Was: |^The notes/.test(line)) continue;
    const [, several = 1, from, to, start] = LINE.exec(line);
    const fitting = spokenOf.filter((job) => FITS[kind](job) && job.start_time === start);
    const named = [(job) => formatDate(job.date) === to, (job) => !from || Number(job.date.slice(8)) === Number(from)];
    assert.ok(fitting.length >= several && named.every((is) => fitting.some(is)), `${why}: ${line}`);
    count += Number(several);
  }
  assert.equal(count, spokenOf.length, why);
}

test('over posts, changes, cancellations and passing days, no notice is untrue when it is read, and none is missing', async (t) => {
  const agency = await startAgency(t);
  const action = fc.constantFrom(...'09:00 10:00 notes cancel cancel reopen book book pass pass look look'.split(' '));
  const step = fc.tuple(action, fc.nat(3), fc.boolean());
  const stories = fc.sample(fc.array(step, { minLength: 12, maxLength: 12 }), { seed: 20, numRuns: 10 });
  const met = new Set();

  for (const [week, steps] of stories.entries()) {
    agency.setClock(agency.day(7 * week), '07:00');
    const { teacher, days, read, edit, owed, listed, chased } = await holdingWeek(t, agency, week);
    const readAll = () => Promise.all(days.map(read));
    const viewOf = (job) => job.assigned_to === teacher.id && [job.start_time, job.notes].join();
    let [jobs, passed] = [await readAll(), 0];
    let saw = jobs.map(viewOf);
    // The days that they lost after the start, and whether they have seen that.
    const unpaid = new Map();

    for (const [index, [name, which, following]] of steps.entries()) {
      const why = steps.slice(0, index + 1).join(' ');
      if (name === 'pass') agency.setClock(agency.day(7 * week + Math.min(++passed, 6)), following ? '11:00' : '17:00');
      else if (name === 'look') await teacher.post(`/jobs/${days[which].id}/opened`);
      else if (name === 'notes') await edit(days[which], { notes: `Room ${index}`, following });
      else if (name.includes(':')) await edit(days[which], { start_time: name, following });
      else {
        if (name === 'book') await agency.attempt(days[which], 'reopen');
        await agency.attempt(days[which], name, { user_id: teacher.id, following });
      }

      const [before, now] = [jobs, agency.ctx.now()];
      jobs = await readAll();
      if (name === 'look') saw = jobs.map(viewOf);
      for (const [day, job] of jobs.entries()) {
        if (viewOf(job)) unpaid.delete(job.id);
        else if (viewOf(before[day]) && job.starts_at <= now) unpaid.set(job.id, 'unseen');
        else if (name === 'look' && unpaid.has(job.id)) unpaid.set(job.id, 'seen');
      }

      const all = await listed();
      const live = await teacher.list('/notifications/live');
      const { notice: onJob } = await teacher.get(`/jobs/${days[which].id}`);
      const toMail = await liveRecords(
        agency.ctx,
        all.map((record) => record.id),
      );
      for (const same of [await owed(), all.filter((record) => !record.read), toMail, onJob ? [onJob] : []])
        assert.deepEqual(same.map(gist), live.map(gist), why);
      for (const item of await chased()) assert.deepEqual([gist(item)], live.map(gist), why);

      for (const record of all) {
        if (record.job_ids) assertTrue(record, jobs, teacher, why);
        else assert.deepEqual([record.read, record.body], [true, 'Maths, Year 9 at Uskside High School'], why);
        met.add(record.job_ids ? record.kind : 'past');
      }
      for (const [day, job] of jobs.entries()) {
        const speaks = (record) => record.job_ids?.includes(job.id);
        const over = job.ends_at <= now;
        if (over && !unpaid.has(job.id)) assert.ok(!all.some(speaks), `${why}: day ${day} is over`);
        if (over ? unpaid.get(job.id) === 'unseen' : viewOf(job) !== saw[day]) {
          assert.ok(live.some(speaks), `${why}: day ${day} is news`);
          if (over) met.add('unpaid');
        }
      }
    }
  }
  assert.deepEqual(met, new Set([...KINDS, 'past', 'unpaid']), 'The stories reach every kind');
});
