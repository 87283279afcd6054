import { button, card, enterCredentials, expect, field, tab, test, text } from './support/fixtures.js';
import { addLatency, loseRequest } from './support/signal.js';

const OFFLINE = 'Offline — showing saved data';
const isApi = (url) => !url.pathname.startsWith('/app/');
const saved = (page, key, words) =>
  expect.poll(() => page.evaluate((name) => sessionStorage.getItem(name), key)).toContain(words);

for (const [fault, handle] of Object.entries({ down: (route) => route.abort(), hanging() {} })) {
  test(`a start with the server ${fault} shows saved jobs and a booked job’s school, and recovers`, async ({
    agency,
    signIn,
  }) => {
    const teacher = await agency.teacher();
    const school = await agency.school({ name: 'Gate School', procedures: 'Ring the side bell' });
    const [booked, open] = [await agency.job({ slot: 'am', school_id: school.id }), await agency.job({ slot: 'pm' })];
    await teacher.accept(booked);
    const phone = await signIn(teacher);
    await saved(phone, 'saved-data', 'Ring the side bell');

    await phone.route(isApi, handle);
    await phone.reload();
    await expect(text(phone, OFFLINE)).toBeVisible();
    await expect(card(phone, open).getByRole('button', { name: 'Accept' })).toBeDisabled();
    await tab(phone, 'My jobs').click();
    await card(phone, booked).getByRole('link').click();
    await phone.getByRole('link', { name: /Gate School Secondary/ }).click();
    await expect(text(phone, 'Ring the side bell')).toBeVisible();

    await phone.unrouteAll({ behavior: 'ignoreErrors' });
    await expect(text(phone, OFFLINE)).toBeHidden();
    await expect(phone.getByRole('radio', { name: /Driving/ })).toBeVisible({ timeout: 30_000 });
  });
}

for (const [arrived, result] of [
  [true, 'Job is yours'],
  [false, 'Your accept did not get through'],
]) {
  test(`an accept whose ${arrived ? 'reply' : 'request'} is lost is reported only once the server is asked`, async ({
    agency,
    signIn,
  }) => {
    const teacher = await agency.teacher();
    await agency.job();
    const phone = await signIn(teacher);
    await expect(button(phone, 'Accept')).toBeEnabled();
    let cut = false;
    await phone.route(isApi, async (route) => {
      const accepting = route.request().url().endsWith('/accept');
      cut ||= accepting;
      if (accepting && arrived) await route.fetch();
      await (cut ? route.abort() : route.continue());
    });
    await button(phone, 'Accept').click();
    await expect(text(phone, 'Checking whether it is yours')).toBeVisible();
    await expect(phone.getByRole('alert')).toBeHidden();

    await phone.unrouteAll({ behavior: 'ignoreErrors' });
    await expect(text(phone, result)).toBeVisible();
    expect(await teacher.list('/jobs/mine')).toHaveLength(Number(arrived));
  });
}

test('an accept that was said not to have got through is corrected when it arrives late', async ({
  agency,
  signIn,
}) => {
  const teacher = await agency.teacher();
  const job = await agency.job();
  const phone = await signIn(teacher);
  await addLatency(phone);
  await loseRequest(phone, 'POST /jobs/:id/accept');
  await button(phone, 'Accept').click();
  await expect(text(phone, 'Your accept did not get through')).toBeVisible();

  await teacher.accept(job);
  await expect(phone.getByRole('alert')).toContainText('Job is yours after all');
  await expect(card(phone, job)).toBeHidden();
});

test('a timesheet draft outlasts a restart and an expired sign-in, and is nobody else’s', async ({
  agency,
  worked,
  signIn,
}) => {
  const other = await agency.teacher();
  const phone = await signIn(worked.teacher);
  const form = `${agency.url}/app/timesheet/${worked.job.id}`;
  await phone.goto(form);
  await field(phone, 'Note (optional)').fill('Stayed for bus duty');
  await saved(phone, `drafts-${worked.teacher.id}`, 'bus duty');
  await phone.reload();
  await expect(field(phone, 'Note (optional)')).toHaveValue('Stayed for bus duty');

  async function signInAs(person) {
    await button(phone, 'Sign in').click();
    await enterCredentials(phone, person.email, 'Sign in');
    await tab(phone, 'Settings').click();
  }
  // The sign-in ends while the app is closed.
  await phone.goto(`${agency.url}/health`);
  await agency.ctx.db.deleteFrom('sessions').where('user_id', '=', worked.teacher.id).execute();
  await phone.goto(form);
  await expect(text(phone, 'Your sign-in has ended')).toBeVisible();
  await signInAs(other);
  await button(phone, 'Sign out').click();

  await signInAs(worked.teacher);
  await phone.goto(form);
  await expect(field(phone, 'Note (optional)')).toHaveValue('Stayed for bus duty');
  await phone.goto(`${agency.url}/app/settings`);
  await button(phone, 'Sign out').click();
  await button(phone, 'Sign out anyway').click();
  await expect(button(phone, 'Sign in')).toBeVisible();
  expect(await phone.evaluate(() => Object.keys(sessionStorage).filter((key) => key !== 'keep-signed-in'))).toEqual([]);
  expect(
    await agency.ctx.db.selectFrom('sessions').selectAll().where('user_id', '=', worked.teacher.id).execute(),
  ).toEqual([]);
});

test('a cache that cannot be read is dropped', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const job = await agency.job();
  const phone = await signIn(teacher);
  const entries = [null, { endpointName: 'matchedJobs', value: { pages: 3 } }, { endpointName: 'me', value: 'x' }];
  for (const damaged of [
    '{"format":1,',
    JSON.stringify({ format: 1, userId: teacher.id, entries, news: { a: null } }),
  ]) {
    await phone.addInitScript((value) => sessionStorage.setItem('saved-data', value), damaged);
    await phone.reload();
    await expect(card(phone, job)).toBeVisible();
  }
});
