import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { multipart, refused } from './support/client.js';
import { agencyWithMail, eventsIn, openPage } from './support/mail.js';
import { PDF } from './support/people.js';
import { phoneOf } from './support/phone.js';

const free = (dates) => ({ days: Object.fromEntries(dates.map((date) => [date, 'full'])) });
const attached = (message) => eventsIn(message.attachments[0].content);
const formFor = (page, { id }) =>
  page.forms.findIndex(({ fields }) => fields.answer === 'timesheet' && fields.job_id === id);
const linkFor = async (agency, job, { id }) => (await agency.act(job, 'offer-link', { user_id: id })).url;

const SCHOOL = {
  name: 'Gatehouse School',
  procedures: 'Ring at the blue gate.',
  contacts: [{ role: 'Office', phone: '01632 960000 ext 204', email: 'office@school.example' }],
};

test('a teacher’s week, from emails alone', async (t) => {
  const agency = await agencyWithMail(t);
  const { coordinator, mailAfter } = agency;
  const dates = [1, 2, 3, 4].map(agency.day);
  const teacher = await agency.reader(free(dates));
  const school = await agency.school(SCHOOL);
  const annexe = await agency.school({ name: 'The Annexe', address: '2 Other Road', procedures: 'Use the side door.' });
  const job = await agency.job({ school_id: school.id, date: undefined, dates });
  await coordinator.post(`/coordinator/jobs/${job.id}/lesson-plan`, multipart(PDF));

  const offer = await openPage((await mailAfter(2))[0].links[0]);
  assert.doesNotMatch(offer.html, /blue gate/);
  const [yours] = await Promise.all([offer.submit(), offer.submit()]);
  assert.match(yours.html, /directions\?route=;51.5895,-2.9765[^]*blue gate[^]*tel:\+441632960000,,204/);
  assert.equal((await yours.follow('Open the lesson plan')).html, String(PDF));

  const [confirmation, ...twice] = await mailAfter(2);
  await offer.submit();
  assert.deepEqual([twice, await mailAfter(2)], [[], []]);
  assert.equal(
    confirmation.subject,
    'You are booked: Maths, Year 9 · 4 days, Tue 12 to Fri 15 Jan at Gatehouse School',
  );
  assert.match(confirmation.text, /1 Sample Road, Newport\nTue 12 Jan 08:30–15:30/);
  const events = attached(confirmation);
  assert.deepEqual(
    events.map((event) => event.start),
    dates.map((date) => `${date}T08:30:00.000Z`),
  );
  assert.deepEqual(eventsIn((await yours.follow('Add to calendar')).html), events);

  const [tuesday, wednesday, thursday, friday] = await teacher.list('/jobs/mine?segment=upcoming');
  await agency.edit(thursday, { school_id: annexe.id, end_time: '15:00' });
  await agency.act(friday, 'cancel');
  const [change] = await mailAfter(2);
  assert.deepEqual(
    attached(change).map(({ uid, sequence, status }, day) => [uid, sequence > events[day].sequence, status]),
    events.map(({ uid }, day) => [uid, day > 1, day === 3 ? 'CANCELLED' : 'CONFIRMED']),
  );
  assert.equal(attached(change)[2].location, 'The Annexe, 2 Other Road');
  const news = await openPage(change.links[0]);
  assert.equal((await coordinator.list('/coordinator/unopened')).length, 1, 'Fetching the link is not seeing it');
  const week = await news.submit();
  assert.deepEqual(await coordinator.list('/coordinator/unopened'), []);
  assert.match(week.html, /Wed 13 Jan 08:30–15:30.*Gatehouse[^]*Thu 14 Jan 08:30–15:00.*Annexe[^]*Fri.*\(cancelled\)/);
  assert.match((await week.follow('Thu 14')).html, /Thursday 14 January<br>08:30–15:00[^]*Annexe[^]*side door/);

  agency.setClock(tuesday.date, '15:30');
  const [reminder] = [...(await mailAfter(0)), ...(await mailAfter(2))];
  const due = await openPage(reminder.links[0]);
  assert.deepEqual([due.title, due.forms.length], ['Send your timesheet', 1]);
  for (const sent of await Promise.all([1, 2].map(() => due.submit(0, { break_min: '30' }))))
    assert.match(sent.html, /<h1>Job is yours[^]*Timesheet sent.*6.5 hours/);

  const [claim] = await coordinator.list('/coordinator/timesheets');
  await coordinator.post(`/coordinator/timesheets/${claim.id}/decision`, { status: 'queried', note: 'Lunch is 60' });
  const query = await openPage((await mailAfter(2))[0].links[0]);
  assert.match(query.html, /Your coordinator asks.*Lunch is 60/);
  await query.submit(0, { break_min: '60' });

  agency.setClock(agency.day(6), '10:00');
  const weekend = await openPage(confirmation.links[0]);
  for (const day of [wednesday, thursday])
    await weekend.submit(formFor(weekend, day), { break_min: '0', actual_start: '9' });
  assert.deepEqual(
    (await coordinator.list('/coordinator/timesheets?status=submitted')).map(({ job_id, hours }) => [job_id, hours]),
    [
      [tuesday.id, 6],
      [wednesday.id, 6.5],
      [thursday.id, 6],
    ],
  );
});

test('a coordinator’s booking is confirmed whatever devices have it, and one made in the app is not', async (t) => {
  const agency = await agencyWithMail(t);
  const teacher = await agency.reader();
  await phoneOf(t, teacher);
  await teacher.accept(await agency.job());
  assert.deepEqual(await agency.mailAfter(180), []);

  const job = await agency.job({ date: agency.day(2), book_user_id: teacher.id });
  await agency.edit(job, { end_time: '15:00' });
  const [message, ...others] = [...(await agency.mailAfter(2)), ...(await agency.mailAfter(180))];
  assert.deepEqual(
    [message.subject, attached(message).length, others],
    ['You are booked: Maths, Year 9 · Wed 13 Jan 08:30–15:00 at Uskside High School', 1, []],
  );
  await agency.edit(job, { version: undefined, end_time: '14:00' });
  assert.match((await agency.mailAfter(2))[0].subject, /^Your booking has changed: .*08:30–14:00/);
  await (await openPage(message.links[0])).submit();
  assert.deepEqual(await agency.coordinator.list('/coordinator/unopened'), []);
});

test('a link’s timesheet keeps the app’s rules, and what was typed', async (t) => {
  const agency = await startAgency(t);
  const [teacher, other, job] = [await agency.teacher(), await agency.teacher(), await agency.job()];
  const [link, losers] = [await linkFor(agency, job, teacher), await linkFor(agency, job, other)];
  const claim = { answer: 'timesheet', actual_start: '08:30', actual_end: '15:30', break_min: '30' };
  const [offer, lost] = [await openPage(link), await openPage(losers)];
  await offer.submit();
  assert.match((await offer.submit(0, claim)).html, /has not finished yet/);

  agency.setClock(job.date, '15:45');
  assert.equal((await lost.submit(0, claim)).status, 404);
  const page = await openPage(link);
  for (const [wrong, message] of [
    [{ actual_end: '8:00' }, 'The end must be later than the start'],
    [{ actual_end: '16:00' }, 'A timesheet cannot end in the future'],
    [{ break_min: '121' }, 'Enter a break from 0 to 120 minutes'],
    [{ break_min: '' }, 'Enter a break from 0 to 120 minutes'],
  ]) {
    const { status, html, forms } = await page.submit(0, { ...claim, ...wrong, note: '</textarea>Kept' });
    assert.deepEqual([status, forms[0].fields], [400, { ...claim, ...wrong, job_id: job.id }]);
    assert.match(html, new RegExp(`-fault">${message}[^]*>&lt;/textarea&gt;Kept<`));
  }

  const sent = await page.submit(0, claim);
  assert.equal((await page.submit(0, { break_min: '0' })).status, 409, 'A stale page does not overwrite it');
  const [{ id, hours }] = await agency.coordinator.list('/coordinator/timesheets');
  await agency.coordinator.post(`/coordinator/timesheets/${id}/decision`, { status: 'approved' });
  const late = await sent.submit(0, { break_min: '0' });
  assert.deepEqual([hours, late.status, late.forms], [6.5, 409, []]);
  assert.match(late.html, /Approved, 6.5 hours/);
});

test('a link reaches the other days of its cover that the teacher may see, and no other job', async (t) => {
  const agency = await startAgency(t);
  const dates = [1, 2, 3].map(agency.day);
  const teacher = await agency.teacher(free(dates.slice(0, 2)));
  const [run, unrelated] = [await agency.job({ date: undefined, dates }), await agency.job()];
  await agency.act(run, 'split');
  const link = await linkFor(agency, run, teacher);
  const page = await openPage(link);
  assert.match(page.html, /Also on offer to you[^]*Wed 13 Jan/);
  assert.doesNotMatch(page.html, /Thu 14 Jan/);
  for (const path of [`?day=${unrelated.id}`, `?day=${run.run_days[2].id}`, '/calendar.ics', '/lesson-plan'])
    assert.equal((await openPage(link + path)).status, 404, path);
  assert.equal((await page.submit(0, { job_id: unrelated.id })).status, 404);

  assert.match((await (await page.follow('Wed 13')).submit()).html, /Job is yours[^]*Wednesday 13/);
  assert.deepEqual(
    (await teacher.list('/jobs/mine')).map((job) => job.date),
    [dates[1]],
  );
  assert.equal((await openPage(link)).title, 'A job for you');
});

test('the calendar file is the holder’s, and has the right instants across a clock change', async (t) => {
  const agency = await startAgency(t, { startAt: Date.parse('2027-10-25T06:00:00Z') });
  const dates = ['2027-10-29', '2027-11-01'];
  const [teacher, other] = [await agency.teacher(free(dates)), await agency.teacher(free(dates))];
  const name = `Ysgol Gŵyr; "Upper", \\ site ${'ŵ'.repeat(60)}`;
  const school = await agency.school({ name, address: '1 Road\r\nEND:VEVENT' });
  const job = await agency.job({ school_id: school.id, date: undefined, dates, notes: 'Door code 4711' });
  const path = `/jobs/${job.id}/calendar.ics`;
  await refused(teacher.send('GET', path), 404);
  await teacher.accept(job);
  await refused(other.send('GET', path), 404);

  const { body, headers } = await teacher.send('GET', path);
  assert.equal(headers.get('content-type'), 'text/calendar; charset=utf-8');
  assert.doesNotMatch(String(body), /Door code/);
  const events = eventsIn(body);
  assert.deepEqual(
    events.map(({ start, end, location }) => [start, end, location]),
    [
      ['2027-10-29T07:30:00.000Z', '2027-10-29T14:30:00.000Z', `${name}, 1 Road END:VEVENT`],
      ['2027-11-01T08:30:00.000Z', '2027-11-01T15:30:00.000Z', `${name}, 1 Road END:VEVENT`],
    ],
  );
  await agency.coordinator.put(`/coordinator/schools/${school.id}`, { ...school, address: '2 Road' });
  assert.ok(eventsIn(await teacher.get(path))[0].sequence > events[0].sequence);
});
