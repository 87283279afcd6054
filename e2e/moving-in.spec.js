import { readFile } from 'node:fs/promises';
import { LIMITS } from '../rules/limits.js';
import { nextSchoolDay } from '../rules/holidays.js';
import { formatDate, londonDate } from '../rules/time.js';
import { startMailServer } from '../test/support/mail-server.js';
import { freePort, spawnServer } from '../test/support/processes.js';
import { csvOf, workbookOf } from '../test/support/spreadsheets.js';
import { emptyStorage } from '../test/support/storage.js';
import { startPosting } from './support/desk.js';
import { attach, button, enterCredentials, expect, field, tab, test, text } from './support/fixtures.js';
import { joinByInvitation } from './support/journeys.js';
import { lookAt } from './support/look.js';
import { loseReply } from './support/signal.js';

const MOST_TAPS = 30;

const fileOf = (name, buffer) => ({ name, buffer, mimeType: 'application/octet-stream' });

const SCHOOLS = fileOf(
  'Clients 2027.xlsx',
  workbookOf({
    Clients: [
      ['Our schools'],
      [],
      ['Tel', 'School', 'Street', 'Town', 'Post code', 'Easting', 'Northing', 'Status', 'Day rate'],
      [1632960100, 'Uskside High School', '1 Sample Road', 'Newport', 'np20 4aa', 330405, 188210, 'Open', 190],
      [],
      ['', 'St Mary’s Sample Infants', '2 Sample Road', 'Newport', 'NP19 4RP', 335200, 187400],
      ['', 'Old Sample Primary', '3 Sample Road', 'Newport', 'NP19 4AA', 335000, 187000, 'Closed'],
    ],
  }),
);

const TEACHERS = fileOf(
  'register.csv',
  csvOf(
    [
      ['Supply register'],
      ['Surname', 'Forename', 'Mobile no.', 'E-mail', 'Postcode', 'Subject(s)', 'Key stages', 'DBS no'],
      ['O’Sample', 'Siân', '7700900101', 'Sian@Sample.example ', 'np204ur', 'maths & P.E.', 'KS3/4', '1234567890'],
      [],
      ['Sample', 'Sam', '4.47701E+11', 'sam@sample.example'],
      ['Sample', 'Zoë', '07700 900103', 'zoe@sample.example', '', 'Eng / Latin'],
    ],
    { delimiter: ';', encoding: 'win1252', record_delimiter: 'windows' },
  ),
);

/** Gives `taps()`: how many clicks there have been, counting one more for each field typed in and each file picked. */
async function countTaps(page) {
  let taps = 0;
  await page.exposeFunction('tapped', () => taps++);
  await page.addInitScript(() => {
    const count = ({ isTrusted, type }) => (isTrusted || type === 'input') && window.tapped();
    // Playwright stops a click that has missed at the window, and tries again.
    for (const kind of ['click', 'input']) document.addEventListener(kind, count, true);
  });
  await page.reload();
  return () => taps;
}

test('from the first link, through two untidy files, to a job taken by an invited teacher', async ({ t, open }) => {
  const [storage, mail] = [await emptyStorage(), await startMailServer(t)];
  t.after(storage.remove);
  const server = await spawnServer({ ...storage.env, ...mail.env, PORT: String(await freePort()) });
  t.after(server.stop);

  const desk = await open(/one-time link: (\S+)/.exec(server.output())[1]);
  const taps = await countTaps(desk);
  await enterCredentials(desk, 'desk@sample.example', 'Create coordinator');
  await desk.getByRole('link', { name: 'Open the app' }).click();
  await button(desk, 'Sign in').click();
  await enterCredentials(desk, 'desk@sample.example', 'Sign in');

  await tab(desk, 'Schools').click();
  await button(desk, 'Import').click();
  await attach(desk, 'Choose a file', SCHOOLS);
  await expect(text(desk, '1 closed school is left out')).toBeVisible();
  await button(desk, 'Add 2 schools').click();
  await button(desk, 'Import teachers').click();
  await attach(desk, 'Choose a file', TEACHERS);
  await expect(text(desk, '2 teachers to add, 1 row left out')).toBeVisible();
  await expect(text(desk, 'Row 5: Sam Sample')).toBeVisible();
  await lookAt(desk, 'import-preview');
  await button(desk, 'Add 2 teachers').click();
  await expect(text(desk, '2 teachers added')).toBeVisible();
  expect(mail.to({ email: 'sian@sample.example' })).toEqual([]);
  await button(desk, 'See teachers').click();
  await button(desk, 'Invite all 2').click();
  await button(desk, 'Send invitations').click();

  await expect.poll(() => mail.to({ email: 'sian@sample.example' }).length).toBe(1);
  const phone = await open(mail.to({ email: 'sian@sample.example' })[0].links[0]);
  await joinByInvitation(phone, 'sian@sample.example', '0101');
  const date = nextSchoolDay(londonDate(Date.now()));
  await tab(phone, 'Availability').click();
  await phone.getByRole('button', { name: formatDate(date, 'dddd D MMMM') }).click();
  await button(phone, 'Save 1 day').click();
  await expect(text(phone, 'Availability saved')).toBeVisible();
  await tab(phone, 'Jobs').click();

  await tab(desk, 'Jobs').click();
  await startPosting(desk);
  await field(desk, 'Date').fill(date);
  await button(desk, 'Create job').click();
  await button(phone, 'Accept').click();
  await expect(text(phone, 'Job is yours')).toBeVisible();
  await expect(text(desk, 'Booked: Siân O’Sample')).toBeVisible();
  expect(taps()).toBeLessThanOrEqual(MOST_TAPS);
});

test('a template, files that are refused, a lost reply, and a school that is there already', async ({
  agency,
  signIn,
}) => {
  const desk = await signIn(agency.coordinator, { viewport: { width: 320, height: 640 } });
  await tab(desk, 'Schools').click();
  await button(desk, 'Import').click();
  await expect(button(desk, 'Choose a file')).toBeVisible();
  await lookAt(desk, 'import-guide');
  const [download] = await Promise.all([desk.waitForEvent('download'), button(desk, 'Download a template').click()]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Name,Type,Address');

  await attach(desk, 'Choose a file', fileOf('everything.csv', Buffer.alloc(LIMITS.fileBytes + 1)));
  await expect(text(desk, 'cut it down to the schools that you supply')).toBeVisible();
  await attach(desk, 'Choose a file', TEACHERS);
  await expect(text(desk, 'No column is headed Name')).toBeVisible();
  await lookAt(desk, 'import-refused');
  await attach(desk, 'Choose a file again', SCHOOLS);
  await expect(button(desk, 'Add 2 schools')).toBeVisible();
  await loseReply(desk, 'POST /coordinator/schools/import');
  await button(desk, 'Add 2 schools').click();
  await expect(text(desk, '2 schools added')).toBeVisible();
  await lookAt(desk, 'import-done');
  expect(await agency.coordinator.list('/schools')).toHaveLength(3);

  await button(desk, 'Back').click();
  await button(desk, 'Add a school').click();
  await field(desk, 'Name').fill('saint marys sample infants school');
  await expect(text(desk, 'This school may be here already')).toBeVisible();
  await lookAt(desk, 'school-form-similar');
  await button(desk, 'Open it').click();
  await expect(desk.getByRole('heading', { name: 'St Mary’s Sample Infants' })).toBeVisible();
});
