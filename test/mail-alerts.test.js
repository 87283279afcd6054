import assert from 'node:assert/strict';
import { test } from 'node:test';
import { channelsOf } from '../server/push/channels.js';
import { doubtSignIns } from '../server/accounts/sessions.js';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { savedRows, serveUpgraded } from './support/formats.js';
import { agencyWithMail, openPage } from './support/mail.js';
import { PASSWORD } from './support/people.js';
import { phoneOf, until } from './support/phone.js';
import { postForm, refresh, signInAs } from './support/sign-in.js';

const dueRows = (ctx) => ctx.db.selectFrom('due_work').selectAll().where('kind', '=', 'undelivered').execute();
const reachOf = ({ coordinator }, job) => coordinator.get(`/coordinator/jobs/${job.id}/reach`);

test('a match that no device has had after 2 seconds is emailed once, with a subject to decide on', async (t) => {
  const agency = await agencyWithMail(t, {
    env: { AGENCY_NAME: 'Sample Supply', AGENCY_EMAIL: 'desk@agency.example' },
  });
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const [away, present] = [await agency.reader(), await agency.reader()];
  await phoneOf(t, present);
  const job = await agency.job({ notes: 'The door code is 4711' });
  await until(async () => (await reachOf(agency, job)).delivered === 1);

  assert.deepEqual(await agency.mailAfter(1.5), []);
  const [message, ...others] = await agency.mailAfter(0.5);
  assert.deepEqual([message.to, others], [away.email, []]);
  assert.match(
    message.subject,
    /^Maths, Year 9 · Tue 12 Jan 08:30–15:30 · Uskside High School · about \d+ min driving$/,
  );
  assert.deepEqual(message.from.value, [{ address: 'jobs@agency.example', name: 'Sample Supply' }]);
  assert.equal(message.replyTo.text, 'desk@agency.example');
  assert.doesNotMatch(message.text, /door code/);
  assert.equal((await reachOf(agency, job)).emailed, 1);

  await agency.edit(job, { end_time: '15:00' });
  assert.deepEqual(await agency.mailAfter(3600), []);
  assert.equal((await (await openPage(message.links[0])).submit()).title, 'Job is yours');
});

test('with mail off nothing is queued, and the app is told', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  await agency.job();
  assert.deepEqual(await dueRows(agency.ctx), []);
  assert.deepEqual((await teacher.get('/me')).mail, { available: false, confirmed: false, enabled: true });
  await refused(teacher.send('POST', '/me/email/confirm'), 409, 'mail_off');
  assert.deepEqual(await agency.coordinator.get('/coordinator/mail'), {
    failing_since: null,
    reason: null,
    waiting: 0,
  });
});

test('mail needs a confirmed address and both switches, as the test alert and the Teachers page show', async (t) => {
  const agency = await agencyWithMail(t);
  const people = [await agency.reader(), await agency.reader(), await agency.reader(), await agency.teacher()];
  await people[1].patch('/me', { mail_enabled: false });
  await people[2].patch('/me', { push_enabled: false });
  const recipients = async (seconds) => (await agency.mailAfter(seconds)).map((message) => message.to);

  await agency.job();
  assert.deepEqual(await recipients(10), [people[0].email]);
  for (const person of people) await person.post('/me/push/test');
  assert.deepEqual(await recipients(0), [people[0].email]);

  const channels = await channelsOf(
    agency.ctx,
    people.map((person) => person.id),
  );
  assert.deepEqual(
    people.map((person) => channels.get(person.id).email),
    [true, false, false, false],
  );
});

test('an upgraded agency keeps its devices, and counts no address as confirmed', async (t) => {
  const { ctx, url } = await serveUpgraded(t);
  const [, { id, email }] = savedRows().find(([table, row]) => table === 'users' && row.role === 'teacher');
  assert.deepEqual((await channelsOf(ctx, [id])).get(id), { push_enabled: true, platforms: ['ios'], email: false });
  const { mail } = await (await signInAs(url, { email, password: PASSWORD })).get('/me');
  assert.deepEqual(mail, { available: false, confirmed: false, enabled: true });
});

test('a run is one alert in one message, whose link takes every day', async (t) => {
  const agency = await agencyWithMail(t);
  const dates = [1, 2].map(agency.day);
  const teacher = await agency.reader({ days: Object.fromEntries(dates.map((date) => [date, 'full'])) });
  await agency.job({ date: undefined, dates });
  const [{ subject, links }, ...others] = await agency.mailAfter(10);
  assert.deepEqual([subject.split(' · ')[1], links.length, others], ['2 days, Tue 12 to Wed 13 Jan', 2, []]);
  await (await openPage(links[0])).submit();
  assert.equal((await teacher.list('/jobs/mine?segment=upcoming')).length, 2);
});

test('only the chosen are emailed a held job, and its message and page say until when', async (t) => {
  const agency = await agencyWithMail(t);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const [chosen, other] = [await agency.reader(), await agency.reader()];
  agency.setClock(agency.day(0), '07:00');
  await agency.job({ first_user_ids: [chosen.id], first_minutes: 15 });
  const [{ to, text, links }, ...others] = await agency.mailAfter(2);
  assert.deepEqual([to, others], [chosen.email, []]);
  for (const words of [text, (await openPage(links[0])).html]) assert.match(words, /Held for you until 07:15/);

  const later = [...(await agency.mailAfter(900)), ...(await agency.mailAfter(2))];
  assert.deepEqual(
    later.map((message) => message.to),
    [other.email],
  );
  assert.doesNotMatch(later[0].text + (await openPage(links[0])).html, /Held for you/);
});

test('a teacher whose approval is withdrawn hears that their job is off, with no link to it', async (t) => {
  const agency = await agencyWithMail(t);
  const teacher = await agency.reader();
  await teacher.accept(await agency.job());
  await agency.coordinator.post(`/coordinator/applications/${teacher.application.id}/decision`, { status: 'rejected' });
  const [{ subject, text }] = await agency.mailAfter(10);
  assert.match(subject, /^You are no longer booked/);
  assert.doesNotMatch(text, /\/offer\//);
});

test('after a restore, a device counts as a channel again once its sign-in has refreshed', async (t) => {
  const { ctx, url, teacher: makeTeacher } = await startAgency(t);
  const teacher = await makeTeacher();
  for (const device_id of ['one', 'two']) await teacher.post('/me/push', { device_id, platform: 'ios' });
  const platforms = async () => (await channelsOf(ctx, [teacher.id])).get(teacher.id).platforms;
  assert.deepEqual(await platforms(), ['ios']);
  await ctx.write(doubtSignIns);
  assert.deepEqual(await platforms(), []);
  await refresh(url, teacher.tokens);
  assert.deepEqual(await platforms(), ['ios']);
});

test('an alert that has gone stale, was opened or clashes is not emailed, and an edited one is as it is now', async (t) => {
  const agency = await agencyWithMail(t);
  const { day, mail } = agency;
  const days = Object.fromEntries([1, 2, 3, 4, 7].map((offset) => [day(offset), 'full']));
  const [teacher, rival] = [await agency.reader({ days }), await agency.teacher({ days })];
  await mail.stop();
  const jobs = [];
  for (const offset of [1, 2, 3, 4, 4, 7]) jobs.push(await agency.job({ date: day(offset) }));
  const [taken, cancelled, opened, held, , edited] = jobs;
  await agency.mailAfter(10);

  await rival.accept(taken);
  await agency.act(cancelled, 'cancel');
  await teacher.post(`/jobs/${opened.id}/opened`);
  await teacher.accept(held);
  await agency.edit(edited, { end_time: '15:00' });
  await mail.start();
  const messages = await agency.mailAfter(300);
  assert.deepEqual(
    messages.map(({ subject, links }) => [subject.split(' · ')[1], links.length]),
    [['Mon 18 Jan 08:30–15:00', 2]],
  );
});

test('alerts due together make one message, with a holder’s notice first and then the soonest job', async (t) => {
  const agency = await agencyWithMail(t);
  const { day } = agency;
  const teacher = await agency.reader({ days: { [day(1)]: 'full', [day(2)]: 'full', [day(3)]: 'full' } });
  const held = await agency.job({ date: day(3) });
  await teacher.accept(held);
  await agency.job({ date: day(2) });
  await agency.job({ date: day(1) });
  await agency.act(held, 'cancel');

  const [message, ...others] = await agency.mailAfter(10);
  assert.deepEqual(others, []);
  assert.match(message.subject, /^Your job is cancelled: Maths, Year 9 · Thu 14 Jan .* \(and 2 more\)$/);
  assert.deepEqual(message.text.match(/\d+ Jan/g), ['14 Jan', '12 Jan', '13 Jan']);
  const pages = await Promise.all(message.links.map((link) => openPage(link)));
  assert.deepEqual(
    pages.map((page) => page.title),
    ['Your job is cancelled', 'A job for you', 'A job for you', 'Stop job emails?'],
  );
});

test('a change to the notes is emailed without the notes, and a change that was put back is not', async (t) => {
  const agency = await agencyWithMail(t);
  const teacher = await agency.reader();
  const job = await agency.job();
  await teacher.accept(job);
  const edit = (details) => agency.edit(job, { version: undefined, ...details });
  await edit({ end_time: '15:00' });
  await edit({});
  assert.deepEqual(await agency.mailAfter(10), []);

  await edit({ notes: 'Go to the other site' });
  const [{ subject, text, links }] = await agency.mailAfter(10);
  assert.match(subject, /^Your job has changed/);
  assert.doesNotMatch(subject + text, /other site/);
  assert.match((await openPage(links[0])).html, /Go to the other site/);
});

test('a change that is put back while its email is on its way is corrected by another', async (t) => {
  const agency = await agencyWithMail(t);
  const teacher = await agency.reader();
  const job = await agency.job();
  await teacher.accept(job);
  const moved = await agency.edit(job, { end_time: '15:00' });
  agency.mail.onMessage = () => agency.edit(moved, { end_time: '15:30' });
  const messages = await agency.mailAfter(10);
  agency.mail.onMessage = undefined;
  messages.push(...(await agency.mailAfter(10)));
  assert.deepEqual(
    messages.map(({ text }) => /Now: .*–(\S+)/.exec(text)[1]),
    ['15:00', '15:30'],
  );
});

test('a change that reached a device is emailed after two minutes, unless it has been seen', async (t) => {
  const agency = await agencyWithMail(t);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const [idle, alert] = [await agency.reader(), await agency.reader()];
  for (const teacher of [idle, alert]) {
    const job = await agency.job();
    await teacher.accept(job);
    await agency.mailAfter(2);
    await phoneOf(t, teacher);
    await agency.edit(job, { end_time: '15:00' });
    await until(async () => {
      const notice = agency.ctx.db.selectFrom('notifications').selectAll().where('kind', '=', 'changed');
      return (await notice.where('user_id', '=', teacher.id).executeTakeFirst()).delivered_at;
    });
  }
  assert.deepEqual(await agency.mailAfter(60), []);

  await alert.post(`/notifications/${(await alert.alerts('changed'))[0].id}/read`);
  await idle.post('/notifications/read');
  const [message, ...others] = await agency.mailAfter(60);
  assert.deepEqual([message.to, others], [idle.email, []]);
  assert.match(message.subject, /^Your job has changed/);
  assert.deepEqual(await agency.mailAfter(600), []);
});

test('the timesheet reminder is emailed to those who have no phone app', async (t) => {
  const agency = await agencyWithMail(t);
  const teachers = {};
  for (const platform of ['none', 'web', 'ios']) {
    const teacher = (teachers[platform] = await agency.reader());
    if (platform !== 'none') await teacher.post('/me/push', { device_id: platform, platform });
    await teacher.accept(await agency.job());
  }
  agency.setClock(agency.day(1), '15:30');
  const messages = [...(await agency.mailAfter(0)), ...(await agency.mailAfter(2))];
  assert.deepEqual(messages.map(({ to }) => to).sort(), [teachers.none.email, teachers.web.email].sort());
  assert.match(messages[0].subject, /^Send your timesheet: Maths/);
});

test('names stay text in headers, bodies and pages', async (t) => {
  const markup = '<b>Ŵ</b> "x" <y@other.example>,';
  const agency = await agencyWithMail(t, { env: { AGENCY_NAME: `${markup}\r\nCc: z@other.example` } });
  const teacher = await agency.reader();
  const { id } = await agency.school({ name: `${markup}\r\nBcc: z@other.example\r\n.\r\nQUIT` });
  await agency.job({ school_id: id, notes: '<script>alert(1)</script>' });

  const [message] = await agency.mailAfter(10);
  assert.deepEqual([message.to, message.cc, message.bcc, message.html], [teacher.email, undefined, undefined, false]);
  assert.deepEqual(
    message.from.value.map((sender) => sender.address),
    ['jobs@agency.example'],
  );
  assert.ok(message.subject.includes(`${markup} Bcc: z@other.example . QUIT`), message.subject);
  assert.doesNotMatch((await openPage(message.links[0])).html, /<b>|<script/);
});

test('the unsubscribe link changes nothing until it is posted, by its page or a mail app', async (t) => {
  const agency = await agencyWithMail(t);
  const teacher = await agency.reader();
  await agency.job();
  const [{ links, headers }] = await agency.mailAfter(10);
  const link = links.at(-1);
  assert.equal(headers.get('list').unsubscribe.url, link);
  const enabled = async () => (await teacher.get('/me')).mail.enabled;

  const page = await openPage(link);
  assert.equal(await enabled(), true);
  for (const { title } of await Promise.all([page.submit(), page.submit()])) assert.equal(title, 'Job emails are off');
  await agency.job();
  assert.deepEqual(await agency.mailAfter(10), []);

  await teacher.patch('/me', { mail_enabled: true });
  await postForm(link, { 'List-Unsubscribe': 'One-Click' });
  assert.equal(await enabled(), false);
  assert.equal((await openPage(`${link}x`)).status, 404);
});

test('the email about a job that was cut short leads to its timesheet', async (t) => {
  const agency = await agencyWithMail(t);
  const [teacher, job] = [await agency.reader(), await agency.job()];
  await teacher.accept(job);
  agency.setClock(job.date, '10:00');
  await agency.act(job, 'end');
  const [message] = await agency.mailAfter(10);
  assert.match(message.text, /08:30–10:00/);
  assert.equal((await openPage(message.links[0])).forms.at(-1).fields.actual_end, '10:00');
});
