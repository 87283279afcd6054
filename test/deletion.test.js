import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { multipart, refused } from './support/client.js';
import { contentsOf } from './support/contents.js';
import {
  approvedDays,
  bookDay,
  claim,
  closeRun,
  correct,
  decide,
  download,
  fileOf,
  teacherFor,
} from './support/pay.js';
import { PASSWORD, PDF } from './support/people.js';
import { phoneOf, until } from './support/phone.js';
import { refresh, signUpAs, visitSignIn } from './support/sign-in.js';
import { playStory } from './support/story.js';

const PERSON = {
  application: { legal_name: 'Zoë Quillfeather', phone: '07700 900777', postcode: '7 Heron Walk, Newport NP19 7ZZ' },
  home_label: 'Heron Walk',
  home_lat: 51.577123,
  home_lng: -2.966321,
};

test('after deletion no table or upload holds the person, and their hours remain', async (t) => {
  const agency = await startAgency(t);
  const { teacher, timesheet } = await playStory(agency, PERSON);
  await agency.coordinator.post('/coordinator/password-links', { email: teacher.email });
  await visitSignIn(agency.url).codeFor({ email: teacher.email, password: PASSWORD });
  const { file_path } = await agency.ctx.db.selectFrom('documents').select('file_path').executeTakeFirst();

  const traces = [
    teacher.id,
    teacher.email,
    'quillfeather',
    '7700900777',
    'heron walk',
    'np19 7zz',
    '51.577123',
    '2.966321',
    file_path,
  ];
  async function tracesLeft() {
    const everything = JSON.stringify(await contentsOf(agency.ctx)).toLowerCase();
    return traces.filter((trace) => everything.includes(trace));
  }
  assert.deepEqual(await tracesLeft(), traces);
  const { upcoming_jobs, unapproved_timesheets } = await teacher.get('/me/deletion');
  assert.deepEqual([upcoming_jobs, unapproved_timesheets], [1, 1]);

  await teacher.delete('/me');

  assert.deepEqual(await tracesLeft(), []);
  const [kept] = await agency.coordinator.list('/coordinator/timesheets');
  assert.deepEqual(
    [kept.id, kept.hours, kept.actual_start, kept.status, kept.job.id, kept.teacher_name, kept.note],
    [timesheet.id, 6.5, '08:30', 'queried', timesheet.job_id, null, null],
  );
  await agency.coordinator.post(`/coordinator/timesheets/${kept.id}/decision`, { status: 'approved' });
  const again = await signUpAs(agency.url, { email: teacher.email, password: PASSWORD });
  assert.equal((await again.get('/me')).role, 'applicant');
});

test('deletion ends sign-ins and sockets, replaces coming jobs and tells the coordinators', async (t) => {
  const agency = await startAgency(t);
  const { teacher, held, worked } = await playStory(agency);
  const colleague = await agency.teacher({ days: { [held.date]: 'full' } });
  const tablet = await agency.signInAgain(teacher);
  const [phone, second, desk, colleagues] = await Promise.all(
    [teacher, tablet, agency.coordinator, colleague].map((person) => phoneOf(t, person)),
  );

  await teacher.delete('/me');

  await until(() => phone.socket.disconnected && second.socket.disconnected);
  await refused(tablet.send('GET', '/me'), 401);
  assert.equal((await refresh(agency.url, tablet.tokens)).body.error, 'invalid_grant');

  const { replaced_by } = await agency.coordinator.get(`/jobs/${held.id}`);
  await until(() => colleagues.jobIds().includes(replaced_by));
  await until(() => desk.received.some((record) => record.title === '1 job offered again'));
  assert.equal((await agency.coordinator.get(`/jobs/${worked.id}`)).status, 'completed');
  assert.equal((await colleague.accept({ id: replaced_by })).status, 200);
});

test('the last coordinator cannot be deleted, also when the last two try at once', async (t) => {
  const agency = await startAgency(t);
  await refused(agency.coordinator.send('DELETE', '/me'), 409, 'last_coordinator');
  await agency.job();
  const both = [agency.coordinator, await agency.account('coordinator')];
  const replies = await Promise.all(both.map((coordinator) => coordinator.send('DELETE', '/me')));
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [204, 409]);
});

test('requests under way as an account is deleted are refused cleanly, and leave nothing', async (t) => {
  const agency = await startAgency(t);
  for (let round = 0; round < 10; round++) {
    const [applicant, teacher] = [await agency.account(), await agency.teacher()];
    const job = await agency.job();
    const replies = await Promise.all([
      applicant.send('POST', '/documents', multipart(PDF, { kind: 'id' })),
      ...[applicant, teacher].map((person) => person.send('DELETE', '/me')),
      applicant.send('PUT', '/applications/me', {}),
      applicant.send('GET', '/me'),
      teacher.accept(job),
      teacher.send('PUT', '/me/availability', { days: [{ date: agency.day(2), slot: 'am' }] }),
      teacher.send('POST', '/me/push', { device_id: 'phone', platform: 'ios' }),
    ]);
    assert.deepEqual(
      replies.filter((reply) => reply.status >= 500).map((reply) => reply.body),
      [],
    );
    const { replaced_by } = await agency.coordinator.get(`/jobs/${job.id}`);
    assert.equal((await agency.coordinator.get(`/jobs/${replaced_by ?? job.id}`)).status, 'open');
  }
  assert.deepEqual((await contentsOf(agency.ctx)).uploads, {});
});

test('a teacher is told which days are unpaid, and coordinators which were anonymised', async (t) => {
  const agency = await startAgency(t);
  const dates = [1, 2, 3, 4, 42, 43].map(agency.day);
  const teacher = await teacherFor(agency, dates, 'Sample Leaver');
  const jobs = [];
  for (const date of dates) jobs.push(await bookDay(agency, teacher, { date }));
  const approve = (sheet) => decide(agency.coordinator, sheet, 'approved');
  agency.setClock(dates[3], '16:00');
  await approve(await claim(teacher, jobs[0]));
  await closeRun(agency.coordinator);
  await claim(teacher, jobs[2]);
  const slow = await claim(teacher, jobs[3]);
  agency.setClock(dates[5], '16:00');
  await approve(slow);
  await approve(await claim(teacher, jobs[4]));

  const { days } = await teacher.get('/me/deletion');
  assert.deepEqual(
    days.map((day) => [day.date, day.status]),
    ['missing', 'submitted', 'approved', 'approved', 'missing'].map((status, index) => [dates[index + 1], status]),
  );

  await teacher.delete('/me');

  const [news] = (await agency.coordinator.list('/notifications')).filter((each) => each.kind === 'staffing');
  assert.equal(news.title, '6 worked days anonymised');
  const [, ...lines] = news.body.replaceAll(' 2027', '').split('\n');
  assert.deepEqual(lines, [
    'Wed 13 Jan at Uskside High School: no timesheet',
    'Thu 14 Jan at Uskside High School: 6.5 hours, submitted',
    'Fri 15 Jan at Uskside High School: 6.5 hours, approved',
    'Mon 22 Feb at Uskside High School: 6.5 hours, approved',
    'Tue 23 Feb at Uskside High School: no timesheet',
    '1 other day, under Hours',
  ]);
  const rows = await download(agency, `from=${dates[0]}&to=${dates[5]}`);
  assert.deepEqual(
    rows.map((row) => [row.Teacher, row['Teacher id'], row.Email]),
    Array(6).fill(['A deleted account', '', '']),
  );
  assert.deepEqual(await agency.coordinator.list('/coordinator/timesheets?status=missing'), []);
});

test('only what is really unpaid is listed, and closed pay runs keep their hours and lose the name', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  const { teacher, sheets } = await approvedDays(agency, 2, 'Sample Leaver');
  const run = await closeRun(coordinator);
  assert.deepEqual((await teacher.get('/me/deletion')).days, []);
  await correct(agency, teacher, sheets[0], { break_min: 60 });
  agency.passMinutes(60 * 24 * 60);
  const { days } = await teacher.get('/me/deletion');
  assert.deepEqual(
    days.map((day) => [day.job_id, day.correction.hours]),
    [[sheets[0].job_id, -0.5]],
  );

  await teacher.delete('/me');

  const everything = JSON.stringify(await contentsOf(agency.ctx));
  assert.deepEqual(
    [teacher.id, teacher.email, 'Leaver'].filter((trace) => everything.includes(trace)),
    [],
  );
  const cells = async (by) =>
    (await fileOf(coordinator, run, by)).map((row) => [row.Teacher, row['Teacher id'], row.Email, row.Hours]);
  assert.deepEqual(await cells('day'), Array(2).fill(['A deleted account', '', '', '6.5']));
  assert.deepEqual(await cells('teacher'), [['A deleted account', '', '', '13']]);
  assert.equal((await coordinator.list('/coordinator/teachers/deleted/unpaid')).length, 1);
  assert.match((await coordinator.list('/notifications'))[0].body, /correction to pay: 0.5 hours less/);
  assert.equal((await closeRun(coordinator)).hours, -0.5);
});

test('a teacher who leaves during a job has the part worked recorded, and the rest is offered again', async (t) => {
  const agency = await startAgency(t);
  const [teacher, colleague] = [await agency.teacher(), await agency.teacher()];
  const job = await bookDay(agency, teacher);
  agency.setClock(job.date, '10:00');
  await teacher.delete('/me');
  agency.passMinutes(1);

  const [rest] = await colleague.list('/jobs/matched');
  const [worked] = await download(agency);
  assert.deepEqual([worked.Status, worked['Booked end'], rest.end_time], ['missing', rest.start_time, '15:30']);
});
