import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatDate } from '../rules/time.js';
import { startAgency } from './support/agency.js';
import { smtpRefusal } from './support/mail-server.js';
import { agencyWithMail } from './support/mail.js';
import { addedTeacher, pathOf } from './support/roster.js';

const COVER = { role: 'Cover manager', email: 'cover@school.example', confirmations: true };
const OFFICE = { role: 'Office', email: 'office@school.example' };

const setContacts = ({ coordinator, usualSchool }, contacts) =>
  coordinator.put(`/coordinator/schools/${usualSchool.id}`, { ...usualSchool, revision: undefined, contacts });
const confirmationOf = ({ coordinator }, job) => coordinator.get(`/coordinator/jobs/${job.id}/confirmation`);

/** It is Monday 11 January 2027. `told()` waits for things to settle, and gives what schools were then sent. */
async function withSchool(t) {
  const agency = await agencyWithMail(t, {
    env: { AGENCY_NAME: 'Sample Supply', AGENCY_EMAIL: 'desk@agency.example' },
  });
  await setContacts(agency, [COVER, OFFICE, { ...COVER, role: 'Head' }]);
  return {
    ...agency,
    ann: await addedTeacher(agency, { name: 'Ann Sample', home_label: 'NP19 4RP' }),
    bob: await addedTeacher(agency, { name: 'Bob Sample' }),
    told: async (seconds = 125) => (await agency.mailAfter(seconds)).filter(({ to }) => to.endsWith('school.example')),
    states: async (job) => (await confirmationOf(agency, job)).contacts.map(({ state }) => state).join(),
  };
}

test('a week is one message, with the checks that are recorded and nothing else about the teacher', async (t) => {
  const agency = await withSchool(t);
  const { ann, day, told, states } = agency;
  const dates = { dbs: '2026-03-04', identity: '2026-03-01' };
  await agency.coordinator.put(pathOf(ann, '/checks'), {
    cleared_until: '2027-08-31',
    dbs_number: '001234567890',
    dates,
  });
  const job = await agency.job({ dates: [1, 2, 3].map(day), notes: 'Not for the school' });
  assert.deepEqual(await confirmationOf(agency, job), { mail: true, contacts: [], subject: null, text: null });

  await agency.act(job, 'book', { user_id: ann.id });
  assert.deepEqual([await told(90), await states(job)], [[], 'waiting']);
  const [message, ...others] = await told(35);
  assert.deepEqual([message.to, others, await states(job)], [COVER.email, [], 'sent']);
  assert.match(message.subject, /^Booking confirmed for Uskside High School: 3 days, Tue 12 to Thu 14 Jan/);
  assert.equal(
    message.text,
    `Booking confirmed for Uskside High School.

Ann Sample is booked for:
- Tue 12 Jan 2027, 08:30–15:30: Maths, Year 9
- Wed 13 Jan 2027, 08:30–15:30: Maths, Year 9
- Thu 14 Jan 2027, 08:30–15:30: Maths, Year 9

Checks recorded for Ann Sample:
- Identity: 1 Mar 2026
- Enhanced DBS: 4 Mar 2026
Cleared until 31 Aug 2027.

Sample Supply
desk@agency.example
`,
  );
  assert.equal((await confirmationOf(agency, job)).text, message.text);
});

test('a slip and its correction make one true message, or none', async (t) => {
  const agency = await withSchool(t);
  const { ann, bob, told } = agency;
  async function handTo(job, teacher) {
    const { made } = await agency.act(job, 'replace');
    return agency.act(made[0], 'book', { user_id: teacher.id });
  }
  await agency.act(await agency.job({ book_user_id: ann.id }), 'cancel');
  const slip = await agency.job({ book_user_id: ann.id });
  assert.deepEqual(await told(100), []);
  const job = await handTo(slip, bob);
  assert.deepEqual(await told(100), []);
  const [message, ...others] = await told();
  assert.deepEqual(others, []);
  assert.match(message.text, /^Booking confirmed.*Bob Sample is booked.*No checks are recorded/s);
  assert.doesNotMatch(message.text, /Ann|DBS|Cleared/);

  const again = await handTo(job, bob);
  await agency.edit(again, { notes: 'Room 4' });
  assert.deepEqual([await told(), await agency.states(again)], [[], 'sent']);
});

test('a school is told of new times, a day cut short, a move to another school and a teacher who leaves', async (t) => {
  const agency = await withSchool(t);
  const { ann, day, told } = agency;
  const texts = async () => (await told()).map(({ to, text }) => `${to} ${text}`).sort();
  const teacher = await agency.teacher();
  const [accepted, today] = [await agency.job(), await agency.job({ date: day(0), book_user_id: ann.id })];
  await teacher.accept(accepted);
  assert.equal((await told()).length, 2);

  await agency.edit(today, { start_time: '09:00' });
  assert.match((await texts()).join(), /^\S+ Booking changed.*11 Jan 2027, 09:00–15:30 \(was 08:30–15:30\)/s);
  agency.setClock(day(0), '11:00');
  await agency.act(today, 'replace');
  assert.match((await texts()).join(), /09:00–11:0\d \(was 09:00–15:30\)/);

  const other = await agency.school({ name: 'Other Sample', contacts: [{ ...COVER, email: 'other@school.example' }] });
  await agency.edit(accepted, { school_id: other.id });
  const [old, moved] = await texts();
  assert.match(old, /^cover@\S+ Booking cancelled for Uskside.*No longer coming:\n- Tue 12 Jan.*: Sample Teacher/s);
  assert.match(moved, /^other@\S+ Booking confirmed for Other Sample/);

  await teacher.delete('/me');
  const [left, ...others] = await texts();
  assert.match(left, /^other@\S+ Booking cancelled.*the teacher whom we named before/s);
  assert.deepEqual([others, await agency.states(accepted)], [[], 'sent']);
});

test('after an outage one message says what is true by then, and a refusal shows until it is mended', async (t) => {
  const agency = await withSchool(t);
  const { ann, mail, told, states } = agency;
  await mail.stop();
  const job = await agency.job({ book_user_id: ann.id });
  await told();
  const edited = await agency.edit(job, { end_time: '15:00' });
  assert.deepEqual([await told(), await states(job)], [[], 'waiting']);
  await mail.start();
  const [message, ...others] = await told(900);
  assert.deepEqual(others, []);
  assert.match(message.text, /^Booking confirmed.*08:30–15:00: Maths/s);

  mail.onRecipient = () => Promise.reject(smtpRefusal(550, '5.1.1 No such mailbox'));
  await agency.edit(edited, { end_time: '14:00' });
  assert.deepEqual([await told(), await states(job)], [[], 'refused']);
  assert.match((await confirmationOf(agency, job)).contacts[0].refusal, /No such mailbox/);

  mail.onRecipient = undefined;
  await setContacts(agency, [{ ...COVER, email: 'mended@school.example' }]);
  assert.deepEqual([(await told()).map(({ to }) => to), await states(job)], [['mended@school.example'], 'sent']);
});

test('a booking that is cancelled while its email is on the way is withdrawn', async (t) => {
  const agency = await withSchool(t);
  const job = await agency.job({ book_user_id: agency.ann.id });
  agency.mail.onMessage = async () => {
    agency.mail.onMessage = undefined;
    await agency.act(job, 'cancel');
    agency.passMinutes(3);
  };
  const subjects = [...(await agency.told()), ...(await agency.told())].map(({ subject }) => subject.split(' for ')[0]);
  assert.deepEqual(subjects, ['Booking confirmed', 'Booking cancelled']);
});

test('with mail off, the words for a booking and for its cancellation can be copied', async (t) => {
  const agency = await startAgency(t);
  await setContacts(agency, [COVER]);
  const job = await agency.job({ book_user_id: (await addedTeacher(agency)).id });
  const { mail, contacts, text } = await confirmationOf(agency, job);
  assert.deepEqual([mail, contacts[0].state], [false, 'not_sent']);
  assert.match(text, /Added Sample is booked for:\n- Tue 12 Jan 2027/);
  await agency.act(job, 'cancel');
  assert.match((await confirmationOf(agency, job)).text, /No longer coming:\n- Tue 12 Jan 2027, .*: Added Sample/);
});

test('whatever is done to a cover, the school’s last message is true, and none repeats the one before', async (t) => {
  const agency = await withSchool(t);
  const { ann, bob, coordinator, attempt } = agency;
  const actions = [
    ...[ann, bob].map((teacher) => (job) => attempt(job, 'book', { user_id: teacher.id })),
    ...['replace', 'cancel', 'reopen'].map((action) => (job, following) => attempt(job, action, { following })),
    ...['15:00', '15:30'].map(
      (end_time) => (job, following) =>
        coordinator.send('PUT', `/coordinator/jobs/${job.id}`, { ...job, end_time, following }),
    ),
  ];
  const bookedIn = ({ text }) =>
    [...text.matchAll(/(.*) is booked for:\n((?:- .*\n)+)/g)]
      .flatMap(([, name, lines]) => lines.match(/(?<=^- )[^,]*, [\d:]+–\d\d:\d\d/gm).map((when) => `${name} ${when}`))
      .sort();
  const step = fc.tuple(fc.nat(actions.length - 1), fc.nat(2), fc.boolean());
  let [lastDay, messages] = [0, 0];

  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(step, { maxLength: 3 }), { minLength: 5, maxLength: 5 }), async (rounds) => {
      const first = await agency.job({ dates: [1, 2, 3].map(() => agency.day(++lastDay)), book_user_id: ann.id });
      const days = async () => (await coordinator.get(`/jobs/${first.id}`)).run_days;
      let believed = [];
      for (const steps of rounds) {
        for (const [action, index, following] of steps) {
          await actions[action](await coordinator.get(`/jobs/${(await days())[index].id}`), following);
        }
        const truth = (await days())
          .filter((day) => day.assigned_to)
          .map(
            (day) => `${day.teacher_name} ${formatDate(day.date, 'ddd D MMM YYYY')}, ${day.start_time}–${day.end_time}`,
          )
          .sort();
        const heard = (await agency.told()).map(bookedIn);
        assert.deepEqual(heard, String(truth) === String(believed) ? [] : [truth]);
        [believed, messages] = [truth, messages + heard.length];
      }
    }),
    { seed: 25, numRuns: 12, endOnFailure: true },
  );
  assert.ok(messages > 20);
});

test('checks that are recorded after the school was told are sent too, while the booking is to come', async (t) => {
  const agency = await withSchool(t);
  const { ann, told, states } = agency;
  const record = (checks) => agency.coordinator.put(pathOf(ann, '/checks'), checks);
  const job = await agency.job({ book_user_id: ann.id });
  assert.match((await told())[0].text, /No checks are recorded/);

  await record({ dates: { dbs: '2026-03-04' } });
  assert.equal(await states(job), 'waiting');
  assert.match((await told())[0].text, /08:30–15:30: Maths.*Enhanced DBS: 4 Mar 2026/s);
  await record({ dbs_number: '001234567890' });
  assert.deepEqual(await told(), []);
  agency.setClock(job.date, '18:00');
  await record({ cleared_until: '2027-08-31' });
  assert.deepEqual([await told(), await states(job)], [[], 'sent']);
});
