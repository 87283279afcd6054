import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { startAgency } from './support/agency.js';
import { multipart } from './support/client.js';
import { PDF } from './support/people.js';
import { phoneOf, until } from './support/phone.js';

const owedTo = async (person, { device_id }) => (await person.post('/me/push/poll', { device_id })).owed;

/** A teacher who holds a job, and whose phone is off. */
async function holding(t, agency) {
  const teacher = await agency.teacher();
  const job = await agency.job();
  await teacher.accept(job);
  const phone = await phoneOf(t, teacher, { on: false });
  return { teacher, job, phone, owed: () => owedTo(teacher, phone) };
}

test('a phone that was off gets one notice, of how the job is now, or none', async (t) => {
  const agency = await startAgency(t);
  const moveTo = (start_time) => (job) => agency.edit(job, { version: null, start_time });
  const school = (address) => () =>
    agency.coordinator.put(`/coordinator/schools/${agency.usualSchool.id}`, {
      ...agency.usualSchool,
      revision: null,
      address,
    });
  const cases = [
    [[moveTo('09:00'), moveTo('10:00')], 'changed', /^Now: .*10:00–15:30.*\nWas: .*08:30–15:30[^\n]*$/],
    [[moveTo('09:00'), moveTo('08:30')]],
    [[moveTo('09:00'), (job) => agency.act(job, 'cancel')], 'cancelled', /^Maths[^\n]*$/],
    [[(job) => agency.act(job, 'cancel'), (job) => agency.act(job, 'reopen')], 'released', /^Maths/],
    [
      [(job) => agency.edit(job, { notes: 'Go to the other site' })],
      'changed',
      /High School\nThe notes have changed\.$/,
    ],
    [
      [(job) => agency.coordinator.post(`/coordinator/jobs/${job.id}/lesson-plan`, multipart(PDF))],
      'changed',
      /lesson plan has changed/,
    ],
    [[school('2 Other Road')], 'changed', /The address is now 2 Other Road/],
    [[moveTo('09:00'), () => agency.setClock(agency.day(1), '15:30')]],
  ];
  for (const [index, [steps, kind, words]] of cases.entries()) {
    const { teacher, job, owed } = await holding(t, agency);
    for (const step of steps) await step(job);
    const chased = (await agency.coordinator.list('/coordinator/unopened')).filter((item) => item.job_id === job.id);
    for (const notices of [await owed(), await teacher.list('/notifications/live'), chased]) {
      assert.deepEqual(
        notices.map((notice) => notice.kind),
        kind ? [kind] : [],
        `case ${index}`,
      );
      if (kind) assert.match(notices[0].body, words);
    }
  }
});

test('someone who may have heard of a change is told when it is put back', async (t) => {
  const agency = await startAgency(t);
  const { teacher, job, phone } = await holding(t, agency);
  await phone.switchOn();
  await agency.edit(job, { start_time: '10:00' });
  await until(() => phone.received.length);
  await owedTo(teacher, phone);

  await agency.edit(job, { version: null });
  await until(() => phone.received.length === 2);
  assert.match(phone.received[1].body, /^Now: .*08:30–15:30.*\nWas: .*10:00–15:30/);
  const { live } = await teacher.post('/me/push/poll', { device_id: phone.device_id });
  assert.deepEqual(
    phone.received.map(({ id }) => live.includes(id)),
    [false, true],
    'the first leaves the tray',
  );
});

test('a booking made by phone and then cancelled is told as cancelled, though it was never opened', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  await agency.act(await agency.job({ book_user_id: teacher.id }), 'cancel');
  assert.deepEqual(
    (await teacher.list('/notifications/live')).map((notice) => notice.kind),
    ['cancelled'],
  );
});

test('only what was on the screen counts as read, and reading clears it on every device', async (t) => {
  const agency = await startAgency(t);
  const { teacher, job, owed } = await holding(t, agency);
  const screen = async () => (await teacher.get(`/jobs/${job.id}`)).notice?.id ?? null;
  const open = (notice_id) => teacher.post(`/jobs/${job.id}/opened`, { notice_id });

  const blank = await screen();
  await agency.edit(job, { start_time: '09:00' });
  await open(blank);
  const changed = await screen();
  await agency.act(job, 'cancel');
  await open(changed);
  await teacher.post('/notifications/read', { up_to: changed });
  assert.deepEqual(
    (await owed()).map((notice) => notice.kind),
    ['cancelled'],
  );

  await open(await screen());
  assert.deepEqual(
    [await owed(), await teacher.list('/notifications/live'), await agency.coordinator.list('/coordinator/unopened')],
    [[], [], []],
  );
});

test('offers that are taken or cancelled are not new, and are not counted on the bell', async (t) => {
  const agency = await startAgency(t);
  const [teacher, rival] = [await agency.teacher(), await agency.teacher()];
  await teacher.post('/notifications/read');
  const [taken, cancelled] = [await agency.job(), await agency.job(), await agency.job()];
  await rival.accept(taken);
  await agency.act(cancelled, 'cancel');
  assert.deepEqual(await teacher.get('/notifications/unread'), { unread: 1 });
  assert.deepEqual(
    (await teacher.alerts()).map((alert) => alert.read),
    [false, true, true],
  );
});

test('after any changes, a holder has at most one live notice, and has one just when the job differs from what they saw', async (t) => {
  const agency = await startAgency(t);
  const step = fc.constantFrom('08:30', '09:00', 'notes', 'cancel', 'reopen', 'book', 'look');
  for (const steps of fc.sample(fc.array(step, { minLength: 4, maxLength: 8 }), { seed: 14, numRuns: 12 })) {
    const { teacher, job } = await holding(t, agency);
    const read = () => teacher.get(`/jobs/${job.id}`);
    const gist = ({ state, start_time, notes }) => state === 'yours' && [start_time, notes].join();
    let [saw, heldSince] = [gist(await read()), true];

    for (const name of steps) {
      const present = await agency.coordinator.get(`/jobs/${job.id}`);
      const edit = (changes) =>
        agency.coordinator.send('PUT', `/coordinator/jobs/${job.id}`, { ...present, ...changes });
      if (name === 'look') await teacher.post(`/jobs/${job.id}/opened`);
      else if (name === 'notes') await edit({ notes: present.notes ? null : 'Room 4' });
      else if (name.includes(':')) await edit({ start_time: name });
      else await agency.attempt(job, name, { user_id: teacher.id });

      const now = gist(await read());
      if (name === 'look') [saw, heldSince] = [now, false];
      heldSince ||= Boolean(now);
      const live = await teacher.list('/notifications/live');
      assert.equal(live.length, Number(now ? now !== saw : heldSince), steps.join());
    }
  }
});
