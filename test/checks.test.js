import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addTeachers } from '../server/roster/adding.js';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { agencyWithMail } from './support/mail.js';
import { addedTeacher, namesIn, pathOf } from './support/roster.js';

const clear = ({ coordinator }, teacher, cleared_until) =>
  coordinator.put(pathOf(teacher, '/checks'), { cleared_until });
const titlesFor = async (person, kind) =>
  (await person.list('/notifications')).filter((each) => each.kind === kind).map((each) => each.title);

test('checks are read as typed, keep who changed them, and go with the account', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  const [teacher, colleague] = [await agency.teacher(), await agency.account('coordinator')];
  const path = pathOf(teacher, '/checks');
  const { revision, history, cleared_until } = await coordinator.get(path);
  assert.deepEqual([history, cleared_until], [[], null]);

  const form = { cleared_until: '1/9/27', dbs_number: '0012 3456 7890', dates: { dbs: '3.4.2026', identity: '' } };
  for (const _repeat of [1, 2]) await coordinator.put(path, { ...form, revision });
  await refused(colleague.send('PUT', path, { cleared_until: null, revision }), 409, 'changed');
  const saved = await colleague.put(path, { dates: { references: '5 May 2026' } });
  assert.deepEqual(
    [saved.cleared_until, saved.dbs_number, saved.dates.dbs, saved.dates.references, saved.dates.identity],
    ['2027-09-01', '001234567890', '2026-04-03', '2026-05-05', null],
  );
  assert.deepEqual(
    saved.history.map((change) => change.changed_by_name),
    [colleague.email, coordinator.email],
  );

  for (const [body, name, message] of [
    [{ cleared_until: '31/02/2028' }, 'cleared_until', /“31\/02\/2028” is not a real date/],
    [{ dates: { dbs: '04/25/2026' } }, 'dates.dbs', /“04\/25\/2026” is not a real date. Put the day first/],
    [{ dates: { overseas: '12/1/27' } }, 'dates.overseas', /Overseas: 12 Jan 2027 is still to come/],
    [{ dbs_number: '1234567890' }, 'dbs_number', /12 digits/],
  ]) {
    assert.match((await refused(coordinator.send('PUT', path, body), 400)).fields[name], message);
  }
  assert.deepEqual(await coordinator.get(path), saved);

  await refused(teacher.send('GET', path), 403);
  assert.equal((await teacher.get('/me')).cleared_until, '2027-09-01');
  await teacher.delete('/me');
  assert.deepEqual(await agency.ctx.db.selectFrom('checks').selectAll().execute(), []);
});

test('checks recorded for an applicant hold once they are approved', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  await refused(coordinator.send('PUT', pathOf(await agency.account(), '/checks'), {}), 404);
  const applicant = await agency.applicant();
  await clear(agency, applicant, agency.day(10));
  await agency.worker.catchUp();
  assert.deepEqual(await titlesFor(applicant, 'clearance'), []);

  await coordinator.post(`/coordinator/applications/${applicant.application.id}/decision`, { status: 'approved' });
  await agency.worker.catchUp();
  assert.deepEqual(await titlesFor(applicant, 'clearance'), ['Your clearance ends on 21 Jan 2027']);
});

test('the list finds those with no checks, and those running out within 30 days', async (t) => {
  const agency = await startAgency(t);
  await addedTeacher(agency, { name: 'None' });
  for (const [name, days] of Object.entries({ Lapsed: -1, Soon: 30, Later: 31 })) {
    await clear(agency, await addedTeacher(agency, { name }), agency.day(days));
  }
  assert.deepEqual(await namesIn(agency, 'show=no_checks'), ['None']);
  assert.deepEqual(await namesIn(agency, 'show=running_out'), ['Lapsed', 'Soon']);
});

test('coordinators and the teacher are told once for each date, 30 days ahead', async (t) => {
  const agency = await agencyWithMail(t);
  const { coordinator, day } = agency;
  const teacher = await agency.reader({ days: {} });
  async function toldOn(offset) {
    agency.setClock(day(offset), '09:01');
    await agency.worker.catchUp();
    return [...(await titlesFor(teacher, 'clearance')), ...(await titlesFor(coordinator, 'clearances'))];
  }

  await clear(agency, teacher, day(35));
  await clear(agency, teacher, day(40));
  assert.deepEqual(await toldOn(9), []);
  const told = ['Your clearance ends on 20 Feb 2027', 'Sample Teacher’s clearance ends on 20 Feb 2027'];
  assert.deepEqual(await toldOn(10), told);
  assert.match((await agency.mailAfter(300))[0].subject, /Your clearance ends on 20 Feb 2027/);
  await coordinator.put(pathOf(teacher, '/checks'), { dbs_number: '001234567890' });
  assert.deepEqual(await toldOn(41), told);

  await clear(agency, teacher, day(100));
  assert.equal((await teacher.alerts('clearance'))[0].read, true, 'a renewal ends the old warning');
  assert.equal((await toldOn(70)).length, 4);
});

test('many clearances that run out together are one notification for a coordinator', async (t) => {
  const { ctx, coordinator, day, worker, passMinutes } = await startAgency(t);
  const teachers = Array.from({ length: 8 }, (_, index) => ({
    ...{ name: `Sample ${index}`, email: `${index}@sample.example`, phone: '+447700900456' },
    checks: { cleared_until: day(index) },
  }));
  for (const batch of [teachers.slice(0, 4), teachers.slice(4)]) {
    await ctx.write((tx) => addTeachers(tx, coordinator.id, batch));
    await worker.catchUp();
  }
  passMinutes(1);
  await worker.catchUp();
  assert.deepEqual(await titlesFor(coordinator, 'clearances'), ['8 teachers’ clearances are running out']);
});

const BLOCKS = {
  paused: ({ coordinator }, teacher, on) => coordinator[on ? 'put' : 'delete'](pathOf(teacher, '/paused')),
  not_cleared: (agency, teacher, on) => clear(agency, teacher, agency.day(on ? -1 : 300)),
};

for (const [code, block] of Object.entries(BLOCKS)) {
  test(`${code}: offers stop, the booking stays as unsound, and its end alerts to what was missed`, async (t) => {
    const agency = await startAgency(t);
    const teacher = await agency.teacher();
    const booked = await agency.job({ date: agency.day(2), book_user_id: teacher.id });
    const bookings = async () =>
      (await agency.coordinator.get(pathOf(teacher))).bookings.map((job) => [job.id, job.unsound?.code]);
    const had = await agency.job();

    for (const _repeat of [1, 2]) await block(agency, teacher, true);
    const missed = await agency.job();
    assert.deepEqual([await teacher.matched(), await bookings()], [[], [[booked.id, code]]]);
    assert.deepEqual(await namesIn(agency, 'show=cannot_match'), ['Sample Teacher']);

    for (const _repeat of [1, 2]) await block(agency, teacher, false);
    assert.deepEqual(await bookings(), [[booked.id, undefined]]);
    assert.deepEqual((await teacher.alerts()).map((alert) => alert.job_id).sort(), [had.id, missed.id].sort());
  });
}
