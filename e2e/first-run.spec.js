import { londonDate, addDays, formatDate } from '../rules/time.js';
import { freePort, spawnServer } from '../test/support/processes.js';
import { emptyStorage } from '../test/support/storage.js';
import { attach, button, dismiss, enterCredentials, expect, field, pick, tab, test, text } from './support/fixtures.js';
import { applyThroughScreens, PDF_FILE, postThroughScreens } from './support/journeys.js';

test('from an empty folder to an accepted job by the screens alone, and it is there after a restart', async ({
  t,
  open,
}) => {
  const storage = await emptyStorage();
  t.after(storage.remove);
  const env = { ...storage.env, PORT: String(await freePort()) };
  let server = await spawnServer(env);
  t.after(() => server.stop());

  const desk = await open(/one-time link: (\S+)/.exec(server.output())[1]);
  await enterCredentials(desk, 'desk@sample.example', 'Create coordinator');
  await desk.getByRole('link', { name: 'Open the app' }).click();
  await button(desk, 'Sign in').click();
  await expect(text(desk, 'sample account')).toBeHidden();
  await enterCredentials(desk, 'desk@sample.example', 'Sign in');

  await tab(desk, 'Schools').click();
  await expect(text(desk, 'No postcodes are loaded')).toBeVisible();
  await button(desk, 'Add a school').click();
  await field(desk, 'Name').fill('Uskside High School');
  await desk.getByRole('radio', { name: 'Secondary' }).click();
  await field(desk, 'Address').fill('1 Sample Road, Newport');
  await field(desk, 'Latitude').fill('-2.9765');
  await field(desk, 'Longitude').fill('51.5895');
  await button(desk, 'Save school').click();
  await expect(text(desk, 'Are latitude and longitude swapped?').first()).toBeVisible();
  await field(desk, 'Latitude').fill('51.5895');
  await field(desk, 'Longitude').fill('-2.9765');
  await button(desk, 'Save school').click();
  await expect(button(desk, 'Add a photo')).toBeVisible();
  await dismiss(desk);
  await button(desk, 'Back').click();

  const phone = await open(server.url);
  await button(phone, 'Apply to join').click();
  await enterCredentials(phone, 'new@sample.example', 'Create account');
  await applyThroughScreens(phone);
  await tab(desk, 'People').click();
  await text(desk, 'Siân O’Sample').click();
  await button(desk, 'Approve').click();
  await button(desk, 'Approve application').click();
  await dismiss(desk);
  await button(desk, 'Back').click();

  await pick(phone, 'Year groups', 'Year 9', 'Done');
  await pick(phone, 'Home');
  await phone.getByRole('searchbox').fill('newport');
  await text(phone, 'Newport, Wales').click();
  await button(phone, 'Save and see jobs').click();
  await phone.getByRole('link', { name: 'Open calendar' }).click();
  const date = addDays(londonDate(Date.now()), 2);
  await button(phone, `${formatDate(date, 'dddd D MMMM')}: Not set`).click();
  await button(phone, 'Save 1 day').click();
  await expect(text(phone, 'Availability saved')).toBeVisible();
  await tab(phone, 'Jobs').click();

  await tab(desk, 'Jobs').click();
  await postThroughScreens(desk, date, () => attach(desk, 'Attach a lesson plan', PDF_FILE));
  await button(phone, 'Accept').click();
  await expect(text(phone, 'Job is yours')).toBeVisible();
  await expect(text(desk, 'Booked: Siân O’Sample')).toBeVisible();

  await server.stop();
  server = await spawnServer(env);
  const later = await open(server.url);
  await button(later, 'Sign in').click();
  await enterCredentials(later, 'new@sample.example', 'Sign in');
  await tab(later, 'My jobs').click();
  await later.getByRole('link', { name: /Maths, Year 9/ }).click();
  await expect(later.getByRole('link', { name: 'Lesson plan' })).toBeVisible();
});
