import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { bookDay, claim, decide, download, teacherFor } from './support/pay.js';
import { TIMES } from './support/story.js';

/** A teacher who has worked `count` days, and two coordinators. */
async function afterWork(t, count = 1) {
  const agency = await startAgency(t);
  const dates = Array.from({ length: count }, (_, index) => agency.day(index + 1));
  const teacher = await teacherFor(agency, dates);
  const jobs = [];
  for (const date of dates) jobs.push(await bookDay(agency, teacher, { date }));
  agency.setClock(agency.day(count + 1), '09:00');
  await agency.worker.catchUp();
  const told = async () =>
    (await teacher.alerts('timesheet')).map((alert) => alert.title).filter((title) => title !== 'Send your timesheet');
  return { agency, teacher, jobs, told, desk: agency.coordinator, colleague: await agency.account('coordinator') };
}

test('an approval does not override a query that its author has not seen', async (t) => {
  const { teacher, jobs, desk, colleague } = await afterWork(t);
  const sheet = await claim(teacher, jobs[0]);
  const queried = (await decide(colleague, sheet, 'queried', 'Lunch was an hour')).body;
  assert.equal(queried.version, sheet.version + 1);

  assert.match((await refused(decide(desk, sheet, 'approved'), 409, 'changed')).message, /queried/);
  await refused(decide(desk, sheet, 'queried', 'Another question'), 409, 'changed');
  assert.equal((await decide(desk, queried, 'approved')).body.status, 'approved');
  await refused(decide(colleague, queried, 'queried', 'Wait'), 409, 'changed');
});

test('of an approval and a query made at once, one is refused', async (t) => {
  const { teacher, jobs, desk, colleague } = await afterWork(t, 4);
  for (const job of jobs) {
    const sheet = await claim(teacher, job);
    const replies = await Promise.all([decide(desk, sheet, 'approved'), decide(colleague, sheet, 'queried', 'Why?')]);
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 409]);
  }
});

test('a repeated decision or edit makes nothing twice', async (t) => {
  const { teacher, jobs, desk, told } = await afterWork(t);
  const sheet = await claim(teacher, jobs[0]);
  async function twice(send) {
    const [one, again] = [await send(), await send()];
    assert.deepEqual([one.status, again.status, again.body], [200, 200, one.body]);
    return one.body;
  }
  const { version } = await twice(() => decide(desk, sheet, 'queried', 'Lunch was an hour'));
  const edit = () => teacher.send('PUT', `/timesheets/${sheet.id}`, { ...TIMES, break_min: 60, version });
  const edited = await twice(edit);
  const approved = await twice(() => decide(desk, edited, 'approved'));
  assert.deepEqual([approved.version, approved.decisions.length], [4, 2]);
  assert.equal((await edit()).body.status, 'approved');
  assert.deepEqual(await told(), ['Timesheet approved: 6 hours', 'Your timesheet was queried']);
});

test('an approval is taken back as a query, and the sheet records who decided what', async (t) => {
  const { agency, teacher, jobs, desk, colleague, told } = await afterWork(t);
  const approved = (await decide(desk, await claim(teacher, jobs[0]), 'approved')).body;
  await refused(decide(colleague, approved, 'queried'), 400, 'invalid');
  const { id, version } = (await decide(colleague, approved, 'queried', 'The school says 15:00')).body;
  assert.equal((await told())[0], 'Your approved timesheet is now queried');
  const approver = async () => (await download(agency)).map((row) => [row.Status, row['Approved by']]);
  assert.deepEqual(await approver(), [['queried', '']]);

  const edited = await teacher.put(`/timesheets/${id}`, { ...TIMES, actual_end: '15:00', version });
  const { decisions } = (await decide(colleague, edited, 'approved')).body;
  assert.deepEqual(
    decisions.map((each) => [each.status, each.decided_by_email, each.hours, each.note]),
    [
      ['approved', desk.email, 6.5, null],
      ['queried', colleague.email, 6.5, 'The school says 15:00'],
      ['approved', colleague.email, 6, null],
    ],
  );
  assert.deepEqual(await approver(), [['approved', colleague.email]]);
  await colleague.delete('/me');
  assert.deepEqual(await approver(), [['approved', 'A deleted account']]);
});

test('a claim that differs from its booking is marked with the difference', async (t) => {
  const { teacher, jobs, desk } = await afterWork(t, 3);
  await claim(teacher, jobs[0]);
  await claim(teacher, jobs[1], { actual_start: '00:00', actual_end: '23:59' });
  await claim(teacher, jobs[2], { actual_start: '08:45', actual_end: '14:30' });
  const sheets = await desk.list('/coordinator/timesheets?status=submitted');
  assert.deepEqual(
    sheets.map((sheet) => sheet.differences),
    [
      [],
      ['16.5 hours more than booked', 'Starts 8 h 30 min early', 'Ends 8 h 29 min late'],
      ['Starts 15 min late', 'Ends 1 h early'],
    ],
  );
});

test('a claim that starts before a late accept is marked, but not one for a day booked afterwards', async (t) => {
  const agency = await startAgency(t);
  const [late, recorded] = [await agency.teacher(), await agency.teacher()];
  const [job, unfilled] = [await agency.job(), await agency.job()];
  agency.setClock(job.date, '10:00');
  await late.accept(job);
  agency.setClock(job.date, '16:00');
  await agency.coordinator.post(`/coordinator/jobs/${unfilled.id}/book`, { user_id: recorded.id });
  await claim(late, job);
  await claim(recorded, unfilled);
  const sheets = await agency.coordinator.list('/coordinator/timesheets?status=submitted');
  assert.deepEqual(
    sheets.map((sheet) => sheet.differences),
    [['Starts 1 h 30 min before the accept at 10:00'], []],
  );
});

test('approving together takes only what agrees and is unchanged, and tells each teacher once', async (t) => {
  const { teacher, jobs, desk, colleague, told } = await afterWork(t, 5);
  const sheets = [];
  for (const job of jobs) sheets.push(await claim(teacher, job, job === jobs[2] && { actual_end: '17:00' }));
  await teacher.put(`/timesheets/${sheets[3].id}`, { ...TIMES, break_min: 0 });
  await decide(colleague, sheets[4], 'queried', 'Why?');

  const ids = sheets.map((sheet) => sheet.id);
  for (const attempt of ['first', 'repeat']) {
    const reply = await desk.post('/coordinator/timesheets/approve', { timesheets: [...sheets, sheets[0]] });
    assert.deepEqual(reply, { approved: ids.slice(0, 2), skipped: ids.slice(2) }, attempt);
  }
  assert.equal((await desk.list('/coordinator/timesheets?status=approved')).length, 2);
  assert.deepEqual(await told(), ['2 timesheets approved: 13 hours', 'Your timesheet was queried']);
  await refused(desk.send('POST', '/coordinator/timesheets/approve', { timesheets: [{ id: ids[3] }] }), 400, 'invalid');
});

test('only the latest news of a timesheet is unread', async (t) => {
  const { teacher, jobs, desk } = await afterWork(t);
  const unread = async () => (await teacher.alerts('timesheet')).filter((each) => !each.read).map((each) => each.title);
  assert.deepEqual(await unread(), ['Send your timesheet']);
  const sheet = await claim(teacher, jobs[0]);
  assert.deepEqual(await unread(), []);
  const approved = (await decide(desk, sheet, 'approved')).body;
  await decide(desk, approved, 'queried', 'Why?');
  assert.deepEqual(await unread(), ['Your approved timesheet is now queried']);
  await teacher.put(`/timesheets/${sheet.id}`, TIMES);
  assert.deepEqual(await unread(), []);
});
