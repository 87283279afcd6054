import { readFileSync } from 'node:fs';
import { button, expect, tab, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';
import { loseRequest } from './support/signal.js';

const savedOn = (page) => page.evaluate(() => sessionStorage.getItem('saved-data') ?? '');
const savedJobs = async (page) =>
  JSON.parse(await savedOn(page))
    .entries.find((entry) => entry.endpointName === 'matchedJobs')
    .value.pages.flatMap((each) => each.items);

async function restartOffline(page, url) {
  await loseRequest(page, '* /*', { times: Infinity });
  await page.goto(url);
  await expect(text(page, 'Offline — showing saved data')).toBeVisible();
}

test('120 jobs are saved, and the end of a cut list says so', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  for (let count = 0; count < 121; count++) await agency.job();
  const phone = await signIn(teacher);
  await expect(async () => expect(await savedJobs(phone)).toHaveLength(120)).toPass({ timeout: 30_000 });

  await restartOffline(phone, `${agency.url}/app/jobs`);
  const cut = text(phone, 'Only the first 120 jobs are saved');
  await phone.mouse.move(200, 400);
  await expect(async () => {
    await phone.mouse.wheel(0, 50_000);
    await expect(cut).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await lookAt(phone, 'jobs-cut-short');
});

test('a school’s new address and phone reach the saved copy, and lead its page', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const contactOn = (phone) => [{ role: 'Office', phone, email: 'office@sample.example' }];
  const school = await agency.school({ procedures: 'Ring the side bell', contacts: contactOn('01632 960001') });
  await agency.job({ school_id: school.id });
  const phone = await signIn(teacher, { viewport: { width: 320, height: 568 } });
  await expect.poll(() => savedOn(phone)).toContain('1632960001');

  const changes = { address: '2 New Sample Road', contacts: contactOn('01632 960002') };
  await agency.coordinator.put(`/coordinator/schools/${school.id}`, { ...school, ...changes });
  await expect.poll(() => savedOn(phone)).toContain('1632960002');

  await restartOffline(phone, `${agency.url}/app/school/${school.id}`);
  await expect(text(phone, '01632 960002')).toBeInViewport();
  await expect(text(phone, 'Ring the side bell')).toBeInViewport();
  await expect(text(phone, '2 New Sample Road')).toBeVisible();
  await lookAt(phone, 'school-offline');
});

test('directions that failed can be tried again', async ({ agency, signIn }) => {
  const phone = await signIn(await agency.teacher());
  // The app tries again by itself after a fault of the server's, and not after a refusal.
  await phone.route(/\/travel/, (call) => call.fulfill({ status: 429 }));
  await phone.goto(`${agency.url}/app/school/${agency.usualSchool.id}`);
  await expect(text(phone, 'Travel time unavailable')).toBeVisible();
  await lookAt(phone, 'directions-failed');
  await phone.unrouteAll();
  await button(phone, 'Try again').click();
  await expect(phone.getByRole('radio', { name: /Driving/ })).toBeVisible();
  await lookAt(phone, 'directions');
});

test('what release 0.1.0 saved on a device opens offline', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const phone = await signIn(teacher);
  const old = JSON.parse(readFileSync(new URL('formats/saved-data-0.1.0.json', import.meta.url)));
  await phone.addInitScript(
    (text) => sessionStorage.setItem('saved-data', text),
    JSON.stringify({ ...old, userId: teacher.id }),
  );
  await phone.clock.setFixedTime('2027-01-11T07:00:00Z');

  await restartOffline(phone, `${agency.url}/app/jobs`);
  await phone.getByRole('link', { name: /12:30–15:30.*Room 4/ }).click();
  await expect(button(phone, 'Accept')).toBeDisabled();
  await button(phone, 'Back').click();
  await tab(phone, 'My jobs').click();
  await phone.getByRole('link', { name: /08:30–12:00/ }).click();
  await phone.getByRole('link', { name: /Gate School Secondary/ }).click();
  await expect(text(phone, 'Ring the side bell')).toBeVisible();
  await expect(text(phone, '01632 960001')).toBeVisible();
});
