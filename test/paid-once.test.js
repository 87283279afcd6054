import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { startAgency } from './support/agency.js';
import { claim, decide, download, fileOf, RUNS, toPay, workedDays } from './support/pay.js';
import { TIMES } from './support/story.js';

const DAYS = 3;
const sumOf = (rows, name) => rows.reduce((sum, row) => sum + Number(row[name]), 0);

const close = async (desk) => desk.send('POST', RUNS, { version: (await toPay(desk)).version });
const deciding =
  (status) =>
  ({ desk, sheet }) =>
    sheet.id && decide(desk, sheet, status, 'A note');

/** Each is tried whatever state its day is in, so many are refused. */
const STEPS = {
  claim: ({ teacher, form }) => teacher.send('POST', '/timesheets', form),
  enter: ({ desk, form }) => desk.send('POST', '/coordinator/timesheets', form),
  edit: ({ teacher, sheet, form }) => sheet.id && teacher.send('PUT', `/timesheets/${sheet.id}`, form),
  correct: ({ desk, sheet, form }) => sheet.id && desk.send('PUT', `/coordinator/timesheets/${sheet.id}`, form),
  approve: deciding('approved'),
  query: deciding('queried'),
  together: ({ desk, sheet }) =>
    sheet.id && desk.send('POST', '/coordinator/timesheets/approve', { timesheets: [sheet] }),
  notWorked: (day) =>
    deciding('not_worked')(day) ?? day.desk.send('POST', `/coordinator/jobs/${day.sheet.job_id}/timesheet/not-worked`),
  close: ({ desk }) => close(desk),
  async undo({ desk }) {
    const [latest] = await desk.list(RUNS);
    return latest && desk.send('DELETE', `${RUNS}/${latest.id}`);
  },
  leave: ({ teacher }) => teacher.send('DELETE', '/me'),
};
const WEIGHTS = { claim: 8, edit: 12, approve: 14, query: 10, close: 10, leave: 1 };

const anyStep = fc.record({
  name: fc.oneof(...Object.keys(STEPS).map((name) => ({ arbitrary: fc.constant(name), weight: WEIGHTS[name] ?? 4 }))),
  day: fc.nat(DAYS - 1),
  break_min: fc.constantFrom(0, 15, 30, 60, 120),
});

test('whatever is done, and however much at once, each settled day is paid exactly its hours', async () => {
  const [done, notes] = [new Set(), new Set()];

  async function play(rounds) {
    const ends = [];
    const agency = await startAgency({ after: (end) => ends.push(end) });
    await check(agency, rounds).finally(() => Promise.all(ends.map((end) => end())));
  }

  async function check(agency, rounds) {
    const desk = agency.coordinator;
    const teachers = [await agency.teacher(), await agency.teacher()];
    const days = [];
    for (let index = 0; index < DAYS; index++) {
      const teacher = teachers[index % 2];
      days.push({ teacher, job: await agency.job({ date: agency.day(-1 - index), book_user_id: teacher.id }) });
    }

    async function take({ name, day, break_min }) {
      const { teacher, job } = days[day];
      const sheet = await desk.get(`/coordinator/jobs/${job.id}/timesheet`);
      const reply = await STEPS[name]({ desk, teacher, sheet, form: { job_id: job.id, ...TIMES, break_min } });
      assert.ok(!(reply?.status >= 500), `${name} failed`);
      if (reply?.status < 300) done.add(name);
    }

    const firstSeen = new Map();
    async function paidLines() {
      const lines = [];
      for (const run of await desk.list(RUNS)) {
        const file = (await fileOf(desk, run)).map(({ Date, Hours, Note }) => ({ Date, Hours, Note }));
        if (!firstSeen.has(run.id)) firstSeen.set(run.id, file);
        assert.deepEqual([file, sumOf(file, 'Hours')], [firstSeen.get(run.id), run.hours]);
        lines.push(...file);
      }
      return lines;
    }

    for (const steps of rounds) {
      await Promise.all(steps.map(take));
      if (steps.some(({ name }) => name === 'close')) await paidLines();
    }
    const owed = (await toPay(desk)).hours + sumOf(await paidLines(), 'Hours');
    await close(desk);

    const lines = await paidLines();
    assert.deepEqual([sumOf(lines, 'Hours'), (await toPay(desk)).items], [owed, []]);
    for (const day of await download(agency, `from=${agency.day(-DAYS)}&to=${agency.day(0)}`)) {
      const paid = sumOf(
        lines.filter((line) => line.Date === day.Date),
        'Hours',
      );
      if (['approved', 'not_worked', 'missing'].includes(day.Status)) assert.equal(paid, Number(day.Hours));
    }
    for (const line of lines) notes.add(line.Note);
  }

  const rounds = fc.array(fc.array(anyStep, { minLength: 1, maxLength: 2 }), { minLength: 60, maxLength: 70 });
  await fc.assert(fc.asyncProperty(rounds, play), {
    seed: 645,
    numRuns: 8,
    endOnFailure: true,
  });
  assert.deepEqual([...done].sort(), Object.keys(STEPS).sort());
  assert.deepEqual([...notes].sort(), ['', 'Correction', 'Late', 'Not worked']);
});

test('a run of several batches has each day once, while more are approved as it closes', async (t) => {
  const agency = await startAgency(t);
  const desk = agency.coordinator;
  const sheets = [];
  for (let count = 0; count < 4; count++) {
    const { teacher, jobs } = await workedDays(agency, 18);
    for (const job of jobs) sheets.push(await claim(teacher, job));
  }
  await desk.post('/coordinator/timesheets/approve', { timesheets: sheets.slice(10) });
  await Promise.all(sheets.slice(0, 10).flatMap((sheet) => [close(desk), decide(desk, sheet, 'approved')]));
  await close(desk);

  const runs = await desk.list(RUNS);
  const lines = (await Promise.all(runs.map((run) => fileOf(desk, run)))).flat();
  assert.equal(new Set(lines.map((line) => line['Teacher id'] + line.Date)).size, sheets.length);
  assert.deepEqual([sumOf(runs, 'hours'), sumOf(lines, 'Hours')], Array(2).fill(sheets.length * 6.5));
});
