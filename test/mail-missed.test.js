import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agencyWithMail, openPage } from './support/mail.js';
import { PASSWORD } from './support/people.js';
import { addedTeacher, pathOf } from './support/roster.js';
import { postForm } from './support/sign-in.js';

test('an offer that a pause kept from being emailed goes once when the pause ends', async (t) => {
  const agency = await agencyWithMail(t);
  const [teacher, job] = [await agency.reader(), await agency.job()];
  const setPaused = (method) => agency.coordinator.send(method, pathOf(teacher, '/paused'));
  await setPaused('PUT');
  assert.deepEqual(await agency.mailAfter(3), []);
  const { body } = await teacher.accept(job);
  assert.deepEqual([body.code, body.message], ['not_matched', 'You cannot take new jobs at the moment']);

  for (const expected of [[teacher.email], []]) {
    await setPaused('DELETE');
    assert.deepEqual(
      (await agency.mailAfter(3)).map(({ to }) => to),
      expected,
    );
    await setPaused('PUT');
  }
});

test('an offer that a clash kept from being emailed goes once when that booking is cancelled, and not for an edit', async (t) => {
  const agency = await agencyWithMail(t);
  const teacher = await agency.reader();
  const held = await agency.job({ slot: 'am', book_user_id: teacher.id, told: true });
  await agency.job({ start_time: '09:15' });
  const offers = async () => (await agency.mailAfter(3)).filter(({ text }) => text.includes('09:15')).length;
  const counts = [await offers()];
  await agency.edit(held, { notes: 'Room 4' });
  counts.push(await offers());
  await agency.act(held, 'cancel');
  assert.deepEqual([...counts, await offers(), await offers()], [0, 0, 1, 0]);
});

test('a teacher who was booked before joining is sent that booking once their address is confirmed', async (t) => {
  const agency = await agencyWithMail(t);
  const teacher = await addedTeacher(agency);
  await agency.job({ dates: [1, 2].map(agency.day), book_user_id: teacher.id, told: true });
  await agency.coordinator.post(pathOf(teacher, '/invitation'), { send: true });
  const [invitation] = await agency.mailAfter(3);
  await postForm(invitation.links[0], { phone_digits: '0456', password: PASSWORD });

  const [booking, ...others] = await agency.mailAfter(3);
  assert.deepEqual(others, []);
  assert.match(booking.subject, /^You are booked: Maths, Year 9 · 2 days/);
  assert.equal((await openPage(booking.links[0])).title, '2 days are booked for you');
});
