import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { startAgency } from './support/agency.js';
import {
  hasHeld,
  isBlocked,
  isFree,
  isHidden,
  markOn,
  matchesOf,
  NEVER,
  readDiary,
  unalerted,
} from './support/diary.js';
import { phoneOf } from './support/phone.js';
import { raceCrowd, raceRunAgainstSingle } from './support/races.js';
import { startWeek } from './support/week.js';

test('a run raced for by 200 teachers, and a booking raced against them, each have one winner', async (t) => {
  const agency = await startAgency(t);
  await raceCrowd(agency, [1, 2, 3, 4].map(agency.day));
});

test('a run raced against a clashing job is never partly taken', async (t) => {
  const agency = await startAgency(t);
  await raceRunAgainstSingle(agency, [1, 2, 3].map(agency.day));
});

const idsOf = (jobs) => jobs.map((job) => job.id).sort();

/** How often each is tried. */
const ACTIONS = {
  ...{
    post: 3,
    hold: 3,
    accept: 4,
    book: 3,
    reject: 1,
    replace: 3,
    extend: 2,
    split: 2,
    cancel: 2,
    reopen: 3,
    edit: 2,
  },
  ...{ 'open-to-all': 1, mark: 1, bar: 1, pause: 1, clear: 1 },
};
const ROUNDS = 96;
const ROUNDS_PER_HALF_DAY = 12;

function take({ coordinator, jobForm, attempt }, { action, job, teacher, school, dates, slot, following, rarely }) {
  const form = jobForm({ school_id: school.id, date: dates[0], slot });
  const toggle = (path) => coordinator.send(rarely ? 'PUT' : 'DELETE', `/coordinator/${path}`);
  const post = (more) => coordinator.send('POST', '/coordinator/jobs', { ...form, dates, ...more });
  const where = rarely ? {} : { school_id: job.school_id, date: following ? job.date : dates[0] };
  const days = dates.map((date) => ({ date, slot: rarely ? 'none' : slot }));
  const ways = {
    post,
    hold: () => post({ first_user_ids: [teacher.id], first_minutes: 600 }),
    accept: () => teacher.accept(job),
    reject: () => teacher.send('POST', `/jobs/${job.id}/reject`),
    extend: () => attempt(job, action, { dates, book_user_id: following ? teacher.id : null }),
    edit: () => coordinator.send('PUT', `/coordinator/jobs/${job.id}`, { ...form, ...where, following }),
    mark: () => teacher.send('PUT', '/me/availability', { days }),
    bar: () => toggle(`schools/${school.id}/barred/${teacher.id}`),
    pause: () => toggle(`teachers/${teacher.id}/paused`),
    clear: () =>
      coordinator.send('PUT', `/coordinator/teachers/${teacher.id}/checks`, {
        cleared_until: rarely ? dates[0] : null,
      }),
  };
  return ways[action]?.() ?? attempt(job, action, { user_id: teacher.id, following, no_show: rarely });
}

// For a longer search: DIARY_SEEDS=50 node --test --test-name-pattern=seed test/diary.test.js
for (let seed = 1; seed <= (process.env.DIARY_SEEDS ?? 2); seed++) {
  test(`whatever is done to covers, in threes at once as the days pass, the diary stays sound (seed ${seed})`, async (t) => {
    const agency = await startWeek(t, [1, 2, 3, 4, 5, 6, 7, 8]);
    const { coordinator, ctx } = agency;
    const teachers = await Promise.all(Array.from({ length: 6 }, () => agency.free()));
    for (const teacher of teachers) teacher.phone = await phoneOf(t, teacher);
    const schools = [agency.usualSchool, await agency.school({ name: 'Other School' })];
    await agency.run();

    const step = fc.record({
      action: fc.constantFrom(...Object.entries(ACTIONS).flatMap(([action, times]) => Array(times).fill(action))),
      teacher: fc.constantFrom(...teachers),
      school: fc.constantFrom(...schools),
      ahead: fc.subarray([0, 1, 2, 3, 4], { minLength: 1, maxLength: 3 }),
      slot: fc.constantFrom('full', 'am', 'pm'),
      following: fc.boolean(),
      rarely: fc.constantFrom(true, false, false),
      recent: fc.nat(19),
    });

    // Coming off Do not send brings a school's offers back with no push, so that the teacher cannot tell.
    const [done, silent] = [new Set(), new Set()];
    for (const [round, drawn] of fc
      .sample(fc.noBias(fc.tuple(step, step, step)), { seed, numRuns: ROUNDS })
      .entries()) {
      const halfDays = Math.floor(round / ROUNDS_PER_HALF_DAY);
      const today = Math.ceil(halfDays / 2);
      if (round % ROUNDS_PER_HALF_DAY === 0) agency.setClock(agency.day(today), halfDays % 2 ? '10:00' : '18:00');
      await agency.worker.catchUp();

      const before = await readDiary(ctx);
      const newest = idsOf(before.jobs).reverse();
      const started = before.jobs.filter((job) => job.starts_at <= before.now && job.status !== 'cancelled');
      const overtaken = started.filter((job) =>
        started.some((day) => day.cover_id === job.cover_id && day.date > job.date),
      );
      const steps = drawn.map((each) => ({
        ...each,
        job:
          (each.recent > 11 && overtaken[round % overtaken.length]) || before.job(newest[each.recent % newest.length]),
        dates: each.ahead.map((days) => agency.day(today + days)),
      }));
      (await Promise.all(steps.map((each) => take(agency, each)))).forEach(({ status, body }, index) => {
        assert.ok(status < 500, JSON.stringify(body));
        if (status < 300) done.add(steps[index].action);
      });

      await agency.worker.catchUp();
      const after = await readDiary(ctx);
      const none = (name, offenders) =>
        assert.deepEqual(
          offenders,
          [],
          `${name}, after ${steps.map((each) => each.action)}: ${JSON.stringify(offenders)}`,
        );
      for (const [name, offenders] of Object.entries(NEVER)) none(name, offenders(after, before, steps));

      for (const { teacher, school } of steps.filter((each) => each.action === 'bar' && !each.rarely))
        for (const job of unalerted(after, teacher.id))
          if (job.school_id === school.id) silent.add(job.offer_id + teacher.id);
      for (const { id, phone } of teachers) {
        none(
          'a match with no alert',
          unalerted(after, id).filter((job) => !silent.has(job.offer_id + id)),
        );
        const events = [...phone.received, ...phone.closed];
        none(
          'an event about a job held for others',
          events.filter(
            ({ job_id }) => job_id && isHidden(after, id, after.job(job_id)) && !hasHeld(after, id, job_id),
          ),
        );
      }

      const [{ teacher }] = steps;
      assert.deepEqual((await teacher.matched()).sort(), idsOf(matchesOf(after, teacher.id)));
      const hidden = after.jobs.findLast(
        (job) => isHidden(after, teacher.id, job) && !hasHeld(after, teacher.id, job.id),
      );
      if (hidden) assert.equal((await teacher.send('GET', `/jobs/${hidden.id}`)).status, 404);

      const markedOff = (job) =>
        !isFree(after, job.assigned_to, job) && markOn(after, job.assigned_to, job)?.overruled === 0;
      const unsound = after.held.filter(
        (job) => job.ends_at > after.now && (isBlocked(after, job.assigned_to, job) || markedOff(job)),
      );
      const board = await coordinator.list('/coordinator/jobs?segment=attention&limit=100');
      assert.deepEqual(idsOf(board.filter((job) => job.needs === 'unsound')), idsOf(unsound));
      if (hidden) done.add('hiding');
      if (unsound.length) done.add('unsound');
    }
    assert.deepEqual(done, new Set([...Object.keys(ACTIONS), 'hiding', 'unsound']), 'Each came about at some point');
  });
}
