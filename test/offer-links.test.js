import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pruneRows } from '../server/housekeeping/rows.js';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { deploy } from './support/deployment.js';
import { openPage } from './support/mail.js';
import { until } from './support/phone.js';
import { postForm } from './support/sign-in.js';

const ask = ({ coordinator }, job, { id }) =>
  coordinator.send('POST', `/coordinator/jobs/${job.id}/offer-link`, { user_id: id });
const linkFor = async (...parts) => (await ask(...parts)).body.url;
const pageFor = async (...parts) => openPage(await linkFor(...parts));
const outcome = ({ status, title }) => [status, title];

/** With mail off. */
async function offered(t, details) {
  const agency = await startAgency(t);
  const [teacher, job] = [await agency.teacher(), await agency.job(details)];
  return { agency, teacher, job, link: await linkFor(agency, job, teacher) };
}

test('fetching a link changes nothing, and its first form accepts, also when tapped twice', async (t) => {
  const { agency, teacher, job, link } = await offered(t);
  const page = await openPage(link);
  assert.match(page.html, /Maths, Year 9[^]*Tuesday 12 January<br>08:30–15:30[^]*Uskside High School/);
  assert.doesNotMatch(page.html, /<script/);
  assert.deepEqual(
    [page.headers.get('referrer-policy'), page.headers.get('cache-control')],
    ['no-referrer', 'no-store'],
  );
  assert.equal((await agency.coordinator.get(`/coordinator/jobs/${job.id}/reach`)).opened, 0);
  assert.equal((await teacher.alerts())[0].read, false);

  for (const result of await Promise.all([page.submit(), page.submit()])) {
    assert.deepEqual([...outcome(result), result.forms], [200, 'Job is yours', []]);
  }
  assert.equal((await teacher.get(`/jobs/${job.id}`)).state, 'yours');
  assert.equal((await page.submit(1)).status, 409, 'A stale page cannot reject it');
});

test('of links and apps that race for a job, one wins and the pages of the rest say so', async (t) => {
  const { agency, teacher, job } = await offered(t);
  const pages = [];
  for (let index = 0; index < 4; index++) pages.push(await pageFor(agency, job, await agency.teacher()));
  const [app, ...results] = await Promise.all([teacher.accept(job), ...pages.map((page) => page.submit())]);
  const losers = results.filter((result) => result.status !== 200);
  assert.deepEqual(losers.map(outcome), Array(app.status === 200 ? 4 : 3).fill([409, 'Job already taken']));
});

test('a page that is out of date shows the new terms before they can be accepted', async (t) => {
  const { agency, teacher, job, link } = await offered(t);
  const page = await openPage(link);
  await agency.edit(job, { end_time: '16:30' });
  assert.equal((await postForm(link, {})).status, 400, 'No version is taken on trust');
  const again = await page.submit();
  assert.equal(again.status, 409);
  assert.match(again.html, /This job has changed[^]*08:30–16:30/);
  assert.deepEqual(await teacher.matched(), [job.id]);
  assert.equal((await again.submit()).title, 'Job is yours');
});

test('a clash is shown in place of Accept, and Reject takes a reason', async (t) => {
  const { agency, teacher, job, link } = await offered(t);
  const before = await openPage(link);
  await teacher.accept(await agency.job());
  const page = await before.submit();
  assert.deepEqual([...outcome(page), page.forms.length], [409, 'This clashes with a job you already have', 1]);

  const tooLong = await page.submit(0, { reason: 'x'.repeat(1001) });
  assert.match(tooLong.html, /Use at most 1000 characters[^]*value="x{1001}"/);
  for (const result of await Promise.all([1, 2].map(() => page.submit(0, { reason: 'Booked' })))) {
    assert.deepEqual(outcome(result), [200, 'You rejected this job']);
  }
  const [row] = await agency.coordinator.list(`/coordinator/jobs/${job.id}/reach/teachers?group=rejected`);
  assert.equal(row.reason, 'Booked');
});

test('a pause or a lapsed clearance refuses a link’s Accept, and the page says which', async (t) => {
  const { agency, teacher, link } = await offered(t);
  const { coordinator } = agency;
  const [page, path] = [await openPage(link), `/coordinator/teachers/${teacher.id}`];
  await coordinator.put(`${path}/paused`, {});
  assert.deepEqual(outcome(await page.submit()), [409, 'You cannot take new jobs at the moment']);
  await coordinator.delete(`${path}/paused`);
  await coordinator.put(`${path}/checks`, { cleared_until: agency.day(0) });
  assert.deepEqual(outcome(await page.submit()), [409, 'You are not cleared to work then']);
  await coordinator.put(`${path}/checks`, { cleared_until: agency.day(1) });
  assert.equal((await page.submit()).title, 'Job is yours');
});

test('a holder’s link outlasts the sweep while their cover is extended', async (t) => {
  const { agency, teacher, job, link } = await offered(t);
  const { ctx } = agency;
  await linkFor(agency, job, await agency.teacher());
  await teacher.accept(job);
  await agency.act(job, 'extend', { dates: [agency.day(80)], book_user_id: teacher.id });
  agency.setClock(agency.day(79), '12:00');
  for await (const _step of pruneRows(ctx, ctx.now()));
  assert.deepEqual(await ctx.db.selectFrom('offer_links').select('user_id').execute(), [{ user_id: teacher.id }]);
  assert.match((await openPage(link)).html, /Thursday 1 April/);
});

test('one tap takes every day of a run that is still to come, also after the first is over', async (t) => {
  const agency = await startAgency(t);
  const dates = [1, 2, 3].map(agency.day);
  const teacher = await agency.teacher({ days: Object.fromEntries(dates.map((date) => [date, 'full'])) });
  const link = await linkFor(agency, await agency.job({ date: undefined, dates }), teacher);
  const monday = await openPage(link);
  assert.match(monday.html, /3 days, Tue 12 to Thu 14 Jan[^]*Accept all 3 days/);

  agency.setClock(dates[0], '18:00');
  const tuesday = await monday.submit();
  assert.match(tuesday.html, /This job has changed[^]*Accept all 2 days/);
  assert.match((await tuesday.submit()).html, /Job is yours[^]*2 days, Wed 13 to Thu 14 Jan/);
  assert.deepEqual(
    (await teacher.list('/jobs/mine?segment=upcoming')).map((job) => job.date),
    dates.slice(1),
  );
  agency.setClock(agency.day(17), '15:29');
  assert.equal((await openPage(link)).title, 'Send your timesheet');
  agency.setClock(agency.day(17), '15:30');
  assert.equal((await openPage(link)).status, 404);
});

test('“I have seen this” ends the chase for the notice that was on the page, and no newer one', async (t) => {
  const { agency, teacher, job, link } = await offered(t);
  const chased = async () => (await agency.coordinator.list('/coordinator/unopened')).map((notice) => notice.kind);
  await teacher.accept(job);
  await agency.edit(job, { end_time: '15:00' });
  const changed = await openPage(link);
  assert.deepEqual([changed.title, await chased()], ['Your job has changed', ['changed']]);

  await agency.act(job, 'cancel');
  const cancelled = await changed.submit();
  assert.deepEqual([...outcome(cancelled), await chased()], [409, 'Your job is cancelled', ['cancelled']]);
  for (const result of await Promise.all([cancelled.submit(), cancelled.submit()])) {
    assert.deepEqual([...outcome(result), result.forms], [200, 'This job was cancelled', []]);
  }
  assert.deepEqual(await chased(), []);
});

test('news of one day of a booked run is shown with that day, and then the days still held', async (t) => {
  const agency = await startAgency(t);
  const dates = [1, 2, 3].map(agency.day);
  const teacher = await agency.teacher({ days: Object.fromEntries(dates.map((date) => [date, 'full'])) });
  const link = await linkFor(agency, await agency.job({ date: undefined, dates }), teacher);
  await (await openPage(link)).submit();
  await agency.act((await teacher.list('/jobs/mine?segment=upcoming'))[2], 'cancel');

  const page = await openPage(link);
  assert.match(page.html, /<h1>1 day is cancelled[^]*Thursday 14 January/);
  assert.match((await page.submit()).html, /<h1>Job is yours[^]*2 days, Tue 12 to Wed 13 Jan/);
});

test('a teacher who was booked before setting up a profile can say that they have seen it', async (t) => {
  const agency = await startAgency(t);
  const person = await agency.applicant();
  await agency.coordinator.post(`/coordinator/applications/${person.application.id}/decision`, { status: 'approved' });
  const page = await pageFor(agency, await agency.job({ book_user_id: person.id }), person);
  assert.deepEqual([page.title, (await page.submit()).title], ['You are booked', 'Job is yours']);
});

test('a link dies with its job, a password reset, a withdrawal or the account', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  const job = await agency.job();
  const decide = async ({ application: { id } }, status) => {
    const { version } = await coordinator.get(`/coordinator/applications/${id}`);
    await coordinator.post(`/coordinator/applications/${id}/decision`, { status, version });
  };
  const endings = {
    async reset({ email }) {
      await postForm((await coordinator.post('/coordinator/password-links', { email })).url, { password: 'a new one' });
    },
    withdrawal: (teacher) => decide(teacher, 'rejected'),
    reversedWithdrawal: (teacher) => decide(teacher, 'rejected').then(() => decide(teacher, 'approved')),
    deletion: (teacher) => teacher.delete('/me'),
    end: () => agency.setClock(job.date, '15:30'),
  };
  for (const [name, end] of Object.entries(endings)) {
    const teacher = await agency.teacher();
    const link = await linkFor(agency, job, teacher);
    const page = await openPage(link);
    await end(teacher);
    for (const result of [await openPage(link), await page.submit()]) {
      assert.deepEqual(outcome(result), [404, 'This link no longer works'], name);
      assert.doesNotMatch(result.html, /Uskside/);
    }
  }
});

test('a link is made only for a teacher who may see the job, while it is to come', async (t) => {
  const { agency, teacher, job } = await offered(t);
  await refused(ask(agency, job, await agency.teacher({ subjects: ['Art'] })), 409, 'not_matched');
  await refused(ask(agency, job, await agency.applicant()), 404);
  await refused(ask(agency, { id: teacher.id }, teacher), 404);
  agency.setClock(job.date, '09:00');
  assert.match((await pageFor(agency, job, teacher)).html, /already started[^]*>Accept</);
  agency.setClock(job.date, '15:30');
  await refused(ask(agency, job, teacher), 409, 'expired');
});

test('a link’s secret is in neither the log nor the database', async (t) => {
  const agency = await deploy(t, { env: { LOG_LEVEL: 'info' } });
  const teacher = await agency.teacher();
  const link = await linkFor(agency, await agency.job(), teacher);
  await (await openPage(link)).submit();
  await fetch(`${link}/more`);
  await fetch(`${agency.url}/health`);
  const log = await until(() => agency.servers[0].output().includes('/health') && agency.servers[0].output());
  const stored = JSON.stringify(await agency.ctx.db.selectFrom('offer_links').selectAll().execute());
  assert.ok(log.includes('/offer/') && stored.includes(teacher.id));
  assert.ok(!(log + stored).includes(link.split('/').pop()));
});
