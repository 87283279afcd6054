import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { multipart, refused } from './support/client.js';
import { PDF } from './support/people.js';
import { phoneOf, until } from './support/phone.js';
import { TIMES } from './support/story.js';

const named = (agency, legal_name, details) => agency.teacher({ application: { legal_name }, ...details });

test('a teacher who does not match can be booked, is told, and is chased until they open it', async (t) => {
  const agency = await startAgency(t);
  const [offered, misfit] = [await agency.teacher(), await agency.teacher({ subjects: ['Art'], days: {} })];
  const phone = await phoneOf(t, offered);
  const job = await agency.job();

  const booked = await agency.act(job, 'book', { user_id: misfit.id, revision: job.revision });
  assert.deepEqual([booked.status, booked.teacher.user_id, booked.needs], ['assigned', misfit.id, 'unseen']);
  assert.deepEqual(
    booked.bookings.map((booking) => [booking.user_id, booking.accepted, booking.booked_by_email, booking.ended_at]),
    [[misfit.id, false, agency.coordinator.email, null]],
  );
  await until(() => phone.closed.length);
  assert.deepEqual(phone.closed, [{ job_id: job.id, reason: 'taken' }]);

  const { notice, state } = await misfit.get(`/jobs/${job.id}`);
  assert.deepEqual(
    [state, notice.kind, (await misfit.list('/jobs/mine?segment=upcoming')).length],
    ['yours', 'booked', 1],
  );
  await misfit.post(`/jobs/${job.id}/opened`, { notice_id: notice.id });
  assert.deepEqual(await agency.coordinator.list('/coordinator/unopened'), []);
  assert.equal((await agency.act(job, 'book', { user_id: misfit.id })).bookings.length, 1, 'a repeat makes nothing');
});

test('a booking that is wrong or stale names its cause, and changes nothing', async (t) => {
  const agency = await startAgency(t);
  const [busy, barred, free] = [await agency.teacher(), await agency.teacher(), await agency.teacher()];
  const [held, job, cancelled] = [await agency.job(), await agency.job(), await agency.job()];
  await busy.accept(held);
  await agency.act(cancelled, 'cancel');
  await agency.coordinator.put(`/coordinator/schools/${job.school_id}/barred/${barred.id}`);
  const edited = await agency.edit(job, { notes: 'Room 4' });

  await refused(agency.attempt(job, 'book', { user_id: busy.id }), 409, 'overlap');
  await refused(agency.attempt(job, 'book', { user_id: barred.id }), 409, 'barred');
  await refused(agency.attempt(held, 'book', { user_id: free.id }), 409, 'taken');
  await refused(agency.attempt(cancelled, 'book', { user_id: free.id }), 409, 'cancelled');
  await refused(agency.attempt(job, 'book', { user_id: free.id, revision: job.revision }), 409, 'changed');
  await refused(agency.attempt(job, 'book', { user_id: (await agency.applicant()).id }), 400, 'invalid');
  assert.deepEqual(await agency.coordinator.get(`/jobs/${job.id}`), edited);
});

test('a job posted for someone by name alerts nobody else, and may be in the past', async (t) => {
  const agency = await startAgency(t);
  const [asked, other] = [await agency.teacher(), await agency.teacher()];
  const job = await agency.job({ book_user_id: asked.id });
  assert.deepEqual([job.assigned_to, await other.alerts(), (await asked.alerts('booked')).length], [asked.id, [], 1]);

  const clashing = agency.coordinator.send('POST', '/coordinator/jobs', agency.jobForm({ book_user_id: asked.id }));
  await refused(clashing, 409, 'overlap');
  assert.equal((await agency.coordinator.list('/coordinator/jobs')).length, 1);

  const past = await agency.job({ book_user_id: asked.id, date: agency.day(-3) });
  assert.equal((await asked.post('/timesheets', { job_id: past.id, ...TIMES })).hours, 6.5);
});

test('a job cancelled by mistake is given back after its day', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const job = await agency.job();
  await teacher.accept(job);
  await agency.act(job, 'cancel');
  agency.setClock(agency.day(2), '09:00');

  assert.equal((await agency.act(job, 'reopen')).unfilled, true);
  const { status, bookings } = await agency.act(job, 'book', { user_id: teacher.id });
  assert.deepEqual([status, bookings.map((booking) => booking.end_reason)], ['completed', ['cancelled', null]]);
  assert.deepEqual(
    (await teacher.list('/jobs/mine')).map((item) => item.segment),
    ['completed'],
  );
});

test('a cancellation does not count against its holder, but being taken off does', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const job = await agency.job();
  await teacher.accept(job);
  await agency.act(job, 'cancel');
  await agency.act(job, 'reopen');
  assert.deepEqual([await teacher.matched(), (await teacher.accept(job)).status], [[job.id], 200]);

  await agency.act(job, 'reopen');
  assert.deepEqual(await teacher.matched(), []);
  assert.equal((await agency.act(job, 'book', { user_id: teacher.id })).assigned_to, teacher.id);
});

test('every action on a job refuses a stale revision, so a second Reopen evicts nobody', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const { revision, ...job } = await agency.act(await agency.job(), 'cancel');
  await agency.act(job, 'reopen', { revision });
  await teacher.accept(job);

  for (const action of ['reopen', 'cancel', 'end', 'replace', 'split']) {
    await refused(agency.attempt(job, action, { revision }), 409, 'changed');
  }
  const path = `/coordinator/jobs/${job.id}`;
  await refused(agency.coordinator.send('PUT', path, { ...job, revision, notes: 'Stale' }), 409, 'changed');
  await refused(agency.coordinator.send('DELETE', `${path}/lesson-plan?revision=${revision}`), 409, 'changed');
  assert.equal((await teacher.get(`/jobs/${job.id}`)).state, 'yours');
});

test('a sick call: Replace alerts everyone else afresh, with the plan and the rejections', async (t) => {
  const agency = await startAgency(t);
  const [sick, other, rejecter] = [await agency.teacher(), await agency.teacher(), await agency.teacher()];
  const [job, another] = [await agency.job({ notes: 'Room 4' }), await agency.job()];
  await agency.coordinator.post(`/coordinator/jobs/${job.id}/lesson-plan`, multipart(PDF));
  await rejecter.post(`/jobs/${job.id}/reject`, { reason: 'Too far' });
  await sick.accept(job);
  const phone = await phoneOf(t, other);

  const { status, body: fresh } = await agency.attempt(job, 'replace', { unavailable: true, told: true });
  assert.deepEqual([status, fresh.status, fresh.notes], [201, 'open', 'Room 4']);
  await until(() => phone.received.length);
  assert.deepEqual([phone.jobIds(), await other.get(fresh.lesson_plan_path)], [[fresh.id], PDF]);
  assert.deepEqual([await sick.matched(), await rejecter.matched()], [[], [another.id]]);
  assert.deepEqual(await agency.coordinator.list('/coordinator/unopened'), []);
  assert.deepEqual(
    (await sick.list('/jobs/mine')).map((item) => [item.state, item.segment]),
    [['released', 'history']],
  );

  assert.equal((await agency.coordinator.get(`/jobs/${job.id}`)).replaced_by, fresh.id);
  for (const action of ['replace', 'reopen']) await refused(agency.attempt(job, action), 409, 'replaced');
  await refused(agency.attempt(fresh, 'replace'), 409, 'not_booked');

  await sick.mark({ [job.date]: 'full' });
  await other.accept(fresh);
  const third = await agency.act(fresh, 'replace');
  assert.deepEqual([third.needs, (await agency.coordinator.list('/coordinator/unopened')).length], ['all_said_no', 1]);
});

test('replacing a job under way leaves its holder the part worked, and offers the rest', async (t) => {
  const agency = await startAgency(t);
  const [holder, afternoons] = [await agency.teacher(), await agency.teacher({ days: { [agency.day(1)]: 'pm' } })];
  const job = await agency.job();
  await holder.accept(job);
  agency.setClock(job.date, '12:10');

  const rest = await agency.act(job, 'replace');
  assert.deepEqual([rest.start_time, rest.end_time, rest.slot], ['12:10', '15:30', 'pm']);
  const kept = await holder.get(`/jobs/${job.id}`);
  assert.deepEqual([kept.state, kept.status, kept.end_time], ['yours', 'completed', '12:10']);
  assert.deepEqual([await holder.matched(), await afternoons.matched()], [[], [rest.id]]);
});

test('the call list has everyone worth ringing, best first, with how far the news has got', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  const far = await named(agency, 'Far', { home_lat: 51.65 });
  const near = await named(agency, 'Near');
  await named(agency, 'Fond', { home_lat: 51.66, favourite_school_ids: [agency.usualSchool.id] });
  await phoneOf(t, near);
  const job = await agency.job();
  await far.post(`/jobs/${job.id}/opened`);
  const reach = `/coordinator/jobs/${job.id}/reach`;
  const group = async (name) =>
    (await coordinator.list(`${reach}/teachers?group=${name}&limit=2`)).map((row) => `${row.name} ${row.news}`);
  await until(async () => (await coordinator.get(reach)).delivered);
  assert.deepEqual(await group('to_ring'), ['Fond not_reached', 'Near delivered', 'Far opened']);
  assert.deepEqual(await group('delivered'), ['Near delivered']);

  await agency.act(job, 'said-no', { user_id: far.id, reason: 'Dentist' });
  await agency.act(job, 'cancel');
  await agency.act(job, 'reopen');
  assert.deepEqual([await group('to_ring'), await far.matched()], [['Fond not_reached', 'Near not_reached'], []]);

  await agency.edit(job, { subject: 'Welsh' });
  assert.deepEqual(new Set(Object.values(await coordinator.get(reach))), new Set([0]));
});

test('coordinators are told of an accept, of a late one, and once of a job still open near its start', async (t) => {
  const agency = await startAgency(t);
  const teacher = await named(agency, 'Sample Siân');
  const [morning, afternoon] = [await agency.job({ slot: 'am' }), await agency.job({ slot: 'pm' })];
  const told = async (kind) => (await agency.coordinator.list('/notifications')).filter((item) => item.kind === kind);
  async function passTo(time) {
    agency.setClock(morning.date, time);
    await agency.worker.catchUp();
  }

  await teacher.accept(afternoon);
  await passTo('07:44');
  assert.deepEqual(await told('unfilled'), []);
  await passTo('07:45');
  await agency.edit(morning, { notes: 'Room 4' });
  await passTo('11:50');
  assert.deepEqual(
    (await told('unfilled')).map((item) => [item.job_id, item.read]),
    [[morning.id, false]],
  );

  await teacher.accept(morning);
  assert.deepEqual(
    (await told('accepted')).map((item) => item.title),
    ['Sample Siân accepted a job, after its start', 'Sample Siân accepted a job'],
  );
  assert.equal((await told('unfilled'))[0].read, true, 'it is no longer true');
});

test('a card warns when the journey from another job that day will not fit', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher({ max_travel_min: 90 });
  const far = await agency.school({ lat: 51.885 });
  await teacher.accept(await agency.job({ slot: 'am' }));
  const shortBy = async (details) =>
    (await teacher.get(`/jobs/${(await agency.job({ slot: 'pm', ...details })).id}`)).short_by_min;

  assert.equal(await shortBy({ school_id: far.id, start_time: '12:00' }), 50);
  assert.equal(await shortBy({ school_id: far.id, start_time: '12:50' }), null);
  assert.equal(await shortBy({ start_time: '12:00' }), null);
});

test('an edit is checked against its holder, for what it would newly get wrong', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const job = await agency.job({ book_user_id: teacher.id, year_group: 8 });
  const misfits = async (changes) => (await agency.act(job, 'check', { ...job, ...changes })).misfits;
  assert.deepEqual(await misfits({ notes: 'Room 4' }), []);
  assert.deepEqual(await misfits({ subject: 'Art' }), ['subject']);
  assert.deepEqual(await misfits({ date: agency.day(-1) }), ['past', 'availability']);

  const school = await agency.school();
  await agency.coordinator.put(`/coordinator/schools/${school.id}/barred/${teacher.id}`);
  await refused(
    agency.coordinator.send('PUT', `/coordinator/jobs/${job.id}`, { ...job, school_id: school.id }),
    409,
    'barred',
  );
});
