import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { claim, decide, download, toPay, workedDays } from './support/pay.js';
import { TIMES } from './support/story.js';

const dayOf = ({ coordinator }, job) => coordinator.get(`/coordinator/jobs/${job.id}/timesheet`);
const enter = ({ coordinator }, job, changes) =>
  coordinator.send('POST', '/coordinator/timesheets', { job_id: job.id, ...TIMES, ...changes });
const newsOf = async (teacher) =>
  (await teacher.alerts('timesheet')).map((each) => each.title).filter((title) => title !== 'Send your timesheet');

test('a coordinator enters and corrects a timesheet, which is marked as theirs, and its teacher is told', async (t) => {
  const agency = await startAgency(t);
  const {
    teacher,
    jobs: [job],
  } = await workedDays(agency, 1);
  const { status, body: sheet } = await enter(agency, job);
  assert.deepEqual([status, sheet.user_id, sheet.hours, sheet.status], [201, teacher.id, 6.5, 'submitted']);
  assert.deepEqual((await enter(agency, job)).body, sheet);
  await refused(enter(agency, job, { break_min: 0 }), 409, 'exists');
  assert.equal((await dayOf(agency, job)).entered_by_name, agency.coordinator.email);
  assert.equal((await teacher.get(`/jobs/${job.id}`)).timesheet.by_coordinator, true);

  const correct = (break_min) =>
    agency.coordinator.send('PUT', `/coordinator/timesheets/${sheet.id}`, { ...TIMES, break_min, version: 1 });
  assert.equal((await correct(60)).body.hours, 6);
  await refused(correct(45), 409, 'changed');
  assert.match(
    (await refused(decide(agency.coordinator, sheet, 'approved'), 409)).message,
    /^A coordinator has changed/,
  );
  assert.deepEqual(await newsOf(teacher), [
    'Timesheet changed for you: 6 hours',
    'Timesheet entered for you: 6.5 hours',
  ]);

  await teacher.put(`/timesheets/${sheet.id}`, TIMES);
  assert.equal((await dayOf(agency, job)).by_coordinator, false);
});

test('only a finished, booked job takes a coordinator’s timesheet or ends as not worked', async (t) => {
  const agency = await startAgency(t);
  const [open, coming] = [await agency.job(), await agency.job({ book_user_id: (await agency.teacher()).id })];
  await refused(enter(agency, open), 409, 'not_booked');
  await refused(enter(agency, coming), 409, 'not_completed');
  await refused(enter(agency, agency.usualSchool), 404);
  await refused(agency.attempt(open, 'timesheet/not-worked'), 404);
  await refused(agency.attempt(coming, 'timesheet/not-worked'), 409, 'not_completed');
});

test('a wrong claim and an unclaimed day end as not worked, with no hours, and their records stay', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  const {
    teacher,
    jobs: [wrong, unclaimed],
  } = await workedDays(agency, 2);
  const sheet = await claim(teacher, wrong);
  await refused(agency.attempt(wrong, 'timesheet/not-worked'), 409, 'changed');
  for (let taps = 0; taps < 2; taps++) {
    assert.equal((await decide(coordinator, sheet, 'not_worked')).status, 200);
    await agency.act(unclaimed, 'timesheet/not-worked', { note: 'The school was shut' });
  }

  assert.deepEqual(await newsOf(teacher), Array(2).fill('Marked as not worked: no hours are due'));
  assert.deepEqual(await teacher.list('/jobs/mine?segment=completed'), []);
  assert.deepEqual(await coordinator.list('/coordinator/timesheets?status=missing'), []);
  assert.equal((await coordinator.list('/coordinator/timesheets?status=not_worked')).length, 2);
  const { hours, waiting_hours, missing } = await toPay(coordinator);
  assert.deepEqual([hours, waiting_hours, missing, (await teacher.get('/me/deletion')).days], [0, 0, 0, []]);
  const report = await download(agency, `from=${wrong.date}&to=${unclaimed.date}`);
  assert.deepEqual(
    report.map((row) => [row.Status, row.Hours, row['Actual end']]),
    [
      ['not_worked', '0', '15:30'],
      ['not_worked', '0', ''],
    ],
  );
  await refused(teacher.send('PUT', `/timesheets/${sheet.id}`, TIMES), 409, 'not_worked');
  await refused(teacher.send('POST', '/timesheets', { job_id: unclaimed.id, ...TIMES }), 409, 'not_worked');
});

test('not worked can be taken back, and a day is not approved until it has times', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  const {
    teacher,
    jobs: [job],
  } = await workedDays(agency, 1);
  const { id } = await agency.act(job, 'timesheet/not-worked');
  await refused(decide(coordinator, { id }, 'approved'), 409, 'no_claim');
  await decide(coordinator, { id }, 'queried', 'My mistake. Please send it');
  await teacher.put(`/timesheets/${id}`, TIMES);
  await decide(coordinator, { id }, 'not_worked');
  assert.equal((await decide(coordinator, { id }, 'approved')).body.hours, 6.5);
  assert.equal((await toPay(coordinator)).hours, 6.5);
});

/** A teacher who worked a school day yesterday, and then a club at another school. */
async function dayAndClub(t) {
  const agency = await startAgency(t);
  const {
    teacher,
    jobs: [day],
  } = await workedDays(agency, 1);
  const times = { date: day.date, slot: 'pm', start_time: '16:00', end_time: '18:00' };
  const school = await agency.school({ name: 'Sample Club' });
  const club = await agency.job({ ...times, school_id: school.id, book_user_id: teacher.id });
  const from = (actual_start) => ({ job_id: club.id, actual_start, actual_end: '18:00', break_min: 0 });
  return { agency, teacher, day, club, from };
}

test('a claim that overlaps another is refused, naming the first, and one that only touches it is taken', async (t) => {
  const { agency, teacher, day, club, from } = await dayAndClub(t);
  const first = await claim(teacher, day);
  const { message } = await refused(teacher.send('POST', '/timesheets', from('15:00')), 409, 'overlap');
  assert.match(message, /Uskside High School, 08:30–15:30/);
  await refused(enter(agency, club, from('15:00')), 409, 'overlap');

  const second = await teacher.post('/timesheets', from('15:30'));
  await refused(teacher.send('PUT', `/timesheets/${first.id}`, { ...TIMES, actual_end: '15:45' }), 409, 'overlap');

  await decide(agency.coordinator, first, 'not_worked');
  await decide(agency.coordinator, await teacher.put(`/timesheets/${second.id}`, from('15:00')), 'approved');
  await refused(decide(agency.coordinator, { id: first.id }, 'approved'), 409, 'overlap');
});

test('of two overlapping claims sent at once, one is taken', async (t) => {
  const { teacher, day, from } = await dayAndClub(t);
  const forms = [{ job_id: day.id, ...TIMES }, from('15:00')];
  const replies = await Promise.all(forms.map((form) => teacher.send('POST', '/timesheets', form)));
  assert.deepEqual(replies.map((reply) => reply.body.code ?? reply.status).sort(), [201, 'overlap']);
});

test('feedback stays its writer’s when the job is cancelled, reopened and booked for someone else', async (t) => {
  const agency = await startAgency(t);
  const {
    teacher: writer,
    jobs: [job],
  } = await workedDays(agency, 1, 'Sample Writer');
  const successor = await agency.teacher();
  await writer.post('/feedback', { job_id: job.id, rating: 1, comment: 'Please ring me' });
  for (const action of ['cancel', 'reopen', 'book']) await agency.act(job, action, { user_id: successor.id });
  assert.equal((await dayOf(agency, job)).feedback, null);
  assert.equal((await successor.get(`/jobs/${job.id}`)).has_feedback, false);
  await successor.post('/feedback', { job_id: job.id, rating: 5 });

  const {
    feedback,
    earlier_feedback: [earlier],
  } = await dayOf(agency, job);
  assert.deepEqual([feedback.rating, earlier.teacher_name, earlier.comment], [5, 'Sample Writer', 'Please ring me']);
  const ofSchool = await agency.coordinator.list(`/coordinator/schools/${job.school_id}/feedback`);
  assert.deepEqual(
    ofSchool.map((each) => [each.user_id, each.rating]),
    [
      [successor.id, 5],
      [writer.id, 1],
    ],
  );
});
