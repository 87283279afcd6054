import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { startAgency } from './support/agency.js';
import { apiClient, refused } from './support/client.js';
import { savedRows, serveUpgraded } from './support/formats.js';
import { approvedDays, claim, closeRun, correct, decide, fileOf, RUNS, toPay, workedDays } from './support/pay.js';
import { populate } from './support/people.js';
import { spawnServer } from './support/processes.js';
import { TIMES } from './support/story.js';

const cellsOf = (rows, ...names) => rows.map((row) => names.map((name) => row[name]));

test('the second Friday pays a late timesheet, and only the difference of a correction', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  const prompt = await approvedDays(agency, 2, 'Zoë Sample');
  const slow = await workedDays(agency, 3, 'Éva Sample');
  const waiting = await claim(slow.teacher, slow.jobs[0]);

  assert.deepEqual(cellsOf([await toPay(coordinator)], 'hours', 'waiting_hours', 'missing'), [[13, 6.5, 2]]);
  const first = await closeRun(coordinator);
  assert.deepEqual((await toPay(coordinator)).items, []);
  await refused(coordinator.send('POST', RUNS, await toPay(coordinator)), 409, 'nothing_to_pay');

  const fresh = await agency.job({ book_user_id: slow.teacher.id });
  agency.setClock(agency.day(4), '16:00');
  for (const sheet of [waiting, await claim(slow.teacher, fresh)]) await decide(coordinator, sheet, 'approved');
  await correct(agency, prompt.teacher, prompt.sheets[1], { break_min: 90 });
  assert.deepEqual(cellsOf((await toPay(coordinator)).items, 'name', 'hours', 'late', 'corrections', 'missing'), [
    ['Éva Sample', 13, 1, 0, 2],
    ['Zoë Sample', -1, 0, 1, 0],
  ]);
  const unpaid = await coordinator.list(`/coordinator/teachers/${slow.teacher.id}/unpaid?limit=3`);
  assert.deepEqual(cellsOf(unpaid, 'status').flat(), ['approved', 'missing', 'missing', 'approved']);
  assert.deepEqual(await slow.teacher.list('/me/payments'), []);

  const second = await closeRun(coordinator);
  assert.deepEqual(cellsOf(await fileOf(coordinator, second), 'Teacher id', 'Date', 'Hours', 'Paid before', 'Note'), [
    [slow.teacher.id, agency.day(-3), '6.5', '0', 'Late'],
    [prompt.teacher.id, agency.day(-1), '-1', '6.5', 'Correction'],
    [slow.teacher.id, agency.day(1), '6.5', '0', ''],
  ]);
  assert.deepEqual(cellsOf(await fileOf(coordinator, second, 'teacher'), 'Teacher', 'Hours', 'Days', 'Corrections'), [
    ['Éva Sample', '13', '2', '0'],
    ['Zoë Sample', '-1', '0', '1'],
  ]);
  assert.deepEqual(cellsOf(await coordinator.list(`${RUNS}?limit=1`), 'id', 'hours', 'closed_by_name'), [
    [second.id, 12, coordinator.email],
    [first.id, 13, coordinator.email],
  ]);
  assert.deepEqual(cellsOf(await prompt.teacher.list('/me/payments'), 'job_id', 'hours', 'sent_at'), [
    [prompt.jobs[0].id, 6.5, first.closed_at],
    [prompt.jobs[1].id, 6.5, first.closed_at],
    [prompt.jobs[1].id, -1, second.closed_at],
  ]);
});

test('a paid timesheet that is taken back changes nothing until it is decided again', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  const [{ id }] = (await approvedDays(agency, 1)).sheets;
  await closeRun(coordinator);
  const before = await toPay(coordinator);
  await decide(coordinator, { id }, 'queried', 'Were you there?');
  assert.deepEqual(await toPay(coordinator), { ...before, waiting_hours: 6.5 });
  await decide(coordinator, { id }, 'approved');
  assert.deepEqual(await toPay(coordinator), before);
  await decide(coordinator, { id }, 'not_worked');
  assert.deepEqual(cellsOf(await fileOf(coordinator, await closeRun(coordinator)), 'Hours', 'Note'), [
    ['-6.5', 'Not worked'],
  ]);
});

test('a run’s files have names as they were when it closed, as text, and download again unchanged', async (t) => {
  const agency = await startAgency(t);
  const { coordinator, usualSchool } = agency;
  const { teacher, sheets } = await approvedDays(agency, 2);
  const rename = (name) => agency.ctx.db.updateTable('users').set({ name }).where('id', '=', teacher.id).execute();
  await rename('=Siân Tŷ-Sample');
  const run = await closeRun(coordinator);
  const files = () => Promise.all(['day', 'teacher'].map((by) => fileOf(coordinator, run, by)));
  const before = await files();
  assert.deepEqual(cellsOf(before.flat(), 'Teacher'), Array(3).fill(["'=Siân Tŷ-Sample"]));

  await rename('Sample Renamed');
  await coordinator.put(`/coordinator/schools/${usualSchool.id}`, { ...usualSchool, name: 'Sample Academy' });
  await correct(agency, teacher, sheets[0], { actual_end: '12:00' });
  await closeRun(coordinator);
  assert.deepEqual(await files(), before);
  const { headers } = await coordinator.send('GET', `${RUNS}/${run.id}.csv`);
  assert.equal(headers.get('content-disposition'), 'attachment; filename="pay-run-1-2027-01-11-by-day.csv"');
});

test('two coordinators at once, a double tap and a lost reply each make one run', async (t) => {
  const agency = await startAgency(t);
  const [desk, colleague] = [agency.coordinator, await agency.account('coordinator')];
  const close = (who, { version }, key) => who.send('POST', RUNS, { version }, { 'idempotency-key': key });

  await approvedDays(agency, 1);
  const seen = await toPay(desk);
  const rivals = await Promise.all([close(desk, seen, 'a'), close(colleague, seen, 'a')]);
  assert.deepEqual(rivals.map((reply) => reply.body.code ?? reply.status).sort(), [201, 'changed']);

  await approvedDays(agency, 1);
  const next = await toPay(desk);
  const taps = await Promise.all([close(desk, next, 'b'), close(desk, next, 'b')]);
  await approvedDays(agency, 1);
  const [latest, ...earlier] = await desk.list(RUNS);
  assert.deepEqual(cellsOf([...taps, await close(desk, next, 'b')], 'status', 'body'), Array(3).fill([201, latest]));
  assert.deepEqual([earlier.length, (await toPay(desk)).hours], [1, 6.5]);
});

test('a decision made since the run was seen is not swept in, and a new claim is no obstacle', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  const [approved] = (await approvedDays(agency, 1)).sheets;
  const { teacher, jobs } = await workedDays(agency, 2);
  const { version } = await toPay(coordinator);
  await decide(coordinator, approved, 'queried', 'The wrong teacher');
  await decide(coordinator, await claim(teacher, jobs[0]), 'approved');
  await refused(coordinator.send('POST', RUNS, { version }), 409, 'changed');
  await refused(coordinator.send('POST', RUNS, {}), 400, 'invalid');

  const seen = await toPay(coordinator);
  await decide(coordinator, await claim(teacher, jobs[1]), 'queried', 'Which break?');
  assert.equal((await coordinator.post(RUNS, { version: seen.version })).hours, 6.5);
});

test('only the latest run can be undone, and its days join what has been decided since', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  await approvedDays(agency, 1);
  const first = await closeRun(coordinator);
  const { teacher, sheets } = await approvedDays(agency, 3);
  const { version } = await toPay(coordinator);
  const second = await closeRun(coordinator);
  await correct(agency, teacher, sheets[0], { break_min: 0 });
  await decide(coordinator, sheets[1], 'queried', 'Were you there?');

  await refused(coordinator.send('DELETE', `${RUNS}/${first.id}`), 409, 'not_latest');
  await coordinator.delete(`${RUNS}/${second.id}`);
  await refused(coordinator.send('DELETE', `${RUNS}/${second.id}`), 404);
  await refused(coordinator.send('GET', `${RUNS}/${second.id}.csv`), 404);
  await refused(coordinator.send('POST', RUNS, { version }), 409, 'changed');
  assert.deepEqual(await coordinator.list(RUNS), [first]);
  assert.deepEqual(cellsOf((await toPay(coordinator)).items, 'hours', 'corrections'), [[13.5, 0]]);
  assert.deepEqual(await teacher.list('/me/payments'), []);
});

test('a teacher who was added, and has never signed in, is paid', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  const added = { name: 'Sample Added', email: 'added@sample.example', phone: '07700 900456' };
  const { user_id } = await coordinator.post('/coordinator/teachers', added);
  const job = await agency.job({ date: agency.day(-1), book_user_id: user_id });
  await decide(
    coordinator,
    await coordinator.post('/coordinator/timesheets', { job_id: job.id, ...TIMES }),
    'approved',
  );
  const file = await fileOf(coordinator, await closeRun(coordinator), 'teacher');
  assert.deepEqual(cellsOf(file, 'Teacher', 'Email', 'Hours'), [[added.name, added.email, '6.5']]);
});

test('a server killed while closing leaves the whole run or none of it', async (t) => {
  const agency = await startAgency(t, { startAt: Date.now() });
  const { coordinator } = agency;
  await approvedDays(agency, 2);
  const seen = await toPay(coordinator);
  const nodeArgs = ['--import', fileURLToPath(new URL('support/die-while-closing.js', import.meta.url))];
  const close = (url) =>
    apiClient(url, coordinator.token).post(RUNS, { version: seen.version }, { 'idempotency-key': 'a' });

  async function killedClosing(DIE) {
    const server = await spawnServer({ ...agency.env, DIE }, { nodeArgs });
    t.after(() => server.stop());
    await assert.rejects(close(server.url));
    assert.deepEqual(await server.exited, [null, 'SIGKILL']);
    return coordinator.list(RUNS);
  }

  assert.deepEqual([await killedClosing('before'), await toPay(coordinator)], [[], seen]);
  const runs = await killedClosing('after');
  assert.deepEqual([await close(agency.url)], runs);
  assert.deepEqual([(await fileOf(coordinator, runs[0])).length, (await toPay(coordinator)).hours], [2, 0]);
});

/** The 0.2.0 agency on a Friday. Its timesheet for Tuesday was approved before the upgrade, or else has this `status`. */
async function upgraded(t, status = 'approved') {
  const format = '0007-upkeep';
  const rows = savedRows(format).map(([table, row]) => [table, table === 'timesheets' ? { ...row, status } : row]);
  const server = await serveUpgraded(t, { format, rows, at: '2027-01-15T18:00:00Z' });
  const agency = { ...server, ...(await populate(server.ctx, server.url)) };
  const [sheet] = await agency.coordinator.list('/coordinator/timesheets');
  return { ...agency, sheet, teacher: await agency.signInAgain({ id: sheet.user_id }) };
}

test('an upgraded agency’s first run needs the date paid up to, and leaves out what was approved by then', async (t) => {
  const { coordinator } = await upgraded(t);
  const { version, hours, asks_paid_up_to } = await toPay(coordinator);
  assert.deepEqual([hours, asks_paid_up_to], [6.5, true]);
  for (const paid_up_to of [undefined, '', ' ', 'soon', '2027-01-16']) {
    const { fields } = await refused(coordinator.send('POST', RUNS, { version, paid_up_to }), 400, 'invalid');
    assert.deepEqual(Object.keys(fields), ['paid_up_to']);
  }
  assert.equal((await toPay(coordinator, '?paid_up_to=12/01/2027')).hours, 0);

  for (const [paid_up_to, paid] of [
    [null, 6.5],
    ['2027-01-11', 6.5],
    ['2027-01-12', 0],
  ]) {
    const run = await closeRun(coordinator, { paid_up_to });
    assert.deepEqual([run.hours, (await fileOf(coordinator, run)).length], [paid, paid && 1]);
    assert.deepEqual(cellsOf([await toPay(coordinator)], 'hours', 'asks_paid_up_to'), [[0, false]]);
    await coordinator.delete(`${RUNS}/${run.id}`);
  }
});

test('an old day that is corrected or first approved after the upgrade is not taken as paid', async (t) => {
  const agency = await upgraded(t);
  const { coordinator, teacher, sheet } = agency;
  await correct(agency, teacher, sheet, { break_min: 0 });
  const [{ job }] = await coordinator.list(`/coordinator/timesheets?status=missing`);
  await decide(
    coordinator,
    await coordinator.post('/coordinator/timesheets', { job_id: job.id, ...TIMES }),
    'approved',
  );

  const run = await closeRun(coordinator, { paid_up_to: '2027-01-15' });
  assert.deepEqual(cellsOf(await fileOf(coordinator, run), 'Hours', 'Note'), [
    ['0.5', 'Correction'],
    ['6.5', 'Late'],
  ]);
  await correct(agency, teacher, sheet, { break_min: 60 });
  assert.equal((await closeRun(coordinator)).hours, -1);
});

test('an old day that is taken back over the first run is not paid again', async (t) => {
  const { coordinator, sheet } = await upgraded(t);
  await decide(coordinator, sheet, 'queried', 'Were you there?');
  await closeRun(coordinator, { paid_up_to: '2027-01-12' });
  await decide(coordinator, { id: sheet.id }, 'approved');
  assert.equal((await toPay(coordinator)).hours, 0);
});

test('an upgraded agency that had approved nothing is not asked', async (t) => {
  const { coordinator, sheet } = await upgraded(t, 'submitted');
  await decide(coordinator, sheet, 'approved');
  assert.equal((await closeRun(coordinator)).hours, 6.5);
});
