import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { nextSchoolDay } from '../rules/holidays.js';
import { formatDate, instantOf, londonDate, londonTime } from '../rules/time.js';
import { multipart } from '../test/support/client.js';
import { runCommand } from '../test/support/processes.js';
import { attach, button, card, expect, field, pick, tab, test, text } from './support/fixtures.js';
import { PDF_FILE, postThroughScreens } from './support/journeys.js';

const picture = (background) => sharp({ create: { width: 600, height: 400, channels: 3, background } });

test('a job form keeps what was typed when the server refuses it, and a double tap makes one job', async ({
  agency,
  signIn,
}) => {
  const desk = await signIn(agency.coordinator);
  await postThroughScreens(desk, agency.day(-1), async () => {
    await desk.getByRole('radio', { name: 'PM' }).click();
    await expect(field(desk, 'Start')).toHaveValue('12:30');
    await button(desk, 'Create job').click();
    await expect(field(desk, 'Date')).toHaveAttribute('aria-invalid', 'true');
    await button(desk, 'Back').click();
    await button(desk, 'Keep editing').click();
    await field(desk, 'Date').fill(agency.day(1));
  });
  await expect(text(desk, 'This job matches nobody')).toBeVisible();
  expect(await agency.coordinator.list('/coordinator/jobs')).toMatchObject([{ slot: 'pm', date: agency.day(1) }]);

  await button(desk, 'Duplicate').click();
  const holidays = (await agency.coordinator.get('/holidays')).items;
  await expect(field(desk, 'Date')).toHaveValue(formatDate(nextSchoolDay(agency.day(1), holidays), 'DD/MM/YYYY'));
});

test('a teacher is shown the new details when a job changed after they saw it', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const job = await agency.job();
  const phone = await signIn(teacher);
  await phone.route('**/accept', (route) => agency.edit(job, { end_time: '16:45' }).then(() => route.continue()), {
    times: 1,
  });
  await button(phone, 'Accept').click();
  await expect(text(phone, 'This job has changed')).toBeVisible();
  await expect(card(phone, job)).toContainText('08:30–16:45');
  await button(phone, 'Accept').click();
  await expect(text(phone, 'Job is yours')).toBeVisible();
});

test('cancelling a job that has started warns, and offers to end it instead', async ({ agency, signIn }) => {
  const today = londonDate(Date.now());
  const now = londonTime(Date.now());
  test.skip(now < '00:05' || now > '23:50', 'No job can be under way on both sides of now');
  const teacher = await agency.teacher({ days: { [today]: 'full' } });
  const job = await agency.job({ date: today, book_user_id: teacher.id });
  // No job can be posted with these times, but they make it under way at any hour.
  const allDay = {
    start_time: '00:00',
    end_time: '23:59',
    starts_at: instantOf(today, '00:00'),
    ends_at: instantOf(today, '23:59'),
  };
  await agency.ctx.db.updateTable('jobs').set(allDay).execute();
  const desk = await signIn(agency.coordinator);
  await desk.goto(`${agency.url}/app/job/${job.id}`);
  await button(desk, 'Cancel job').click();
  await expect(text(desk, 'cannot send a timesheet')).toBeVisible();
  await button(desk, 'End it now instead').click();
  await expect(text(desk, 'Completed by Sample Teacher')).toBeVisible();
});

test('an application’s draft outlasts a restart, and a request for more reopens it', async ({ agency, signIn }) => {
  const applicant = await agency.applicant();
  const page = await signIn(applicant);
  const decide = (body) =>
    agency.coordinator.post(`/coordinator/applications/${applicant.application.id}/decision`, body);
  await decide({ status: 'info_needed', note: 'A reference, please' });
  await field(page, 'Legal name').fill('Sample Renamed');
  await page.reload();
  await expect(field(page, 'Legal name')).toHaveValue('Sample Renamed');
  await expect(text(page, 'A reference, please').first()).toBeVisible();

  await page.getByRole('radio', { name: 'Reference' }).click();
  await attach(page, 'Choose a photo', {
    name: 'letter.gif',
    mimeType: 'image/gif',
    buffer: await picture('red').gif().toBuffer(),
  });
  await expect(text(page, 'letter.jpg')).toBeVisible();
  await attach(page, 'Choose a file', { ...PDF_FILE, buffer: Buffer.from('not really') });
  await expect(text(page, 'Choose a PDF')).toBeVisible();
  await button(page, 'Remove file.pdf').click();
  await expect(text(page, 'Documents (1 of 5)')).toBeVisible();
  await button(page, 'Submit application').click();
  await expect(text(page, 'Your application is with us')).toBeVisible();

  await decide({ status: 'rejected' });
  await expect(text(page, `You can apply again from ${formatDate(agency.day(90), 'D MMMM YYYY')}`)).toBeVisible();
});

test('postcodes place a school and an area; photos swipe; favourites are chosen by search', async ({
  agency,
  signIn,
}) => {
  const file = path.join(agency.env.DATA_DIR, 'postcodes.csv');
  await writeFile(file, 'postcode,lat,lng\nNP20 4UR,51.5888,-3.006\n');
  await runCommand(['import-postcodes', file], agency.env);
  const teacher = await agency.teacher();
  const { id } = agency.usualSchool;
  await agency.coordinator.post(`/coordinator/schools/${id}/photos`, multipart(await picture('blue').png().toBuffer()));

  const desk = await signIn(agency.coordinator);
  await desk.goto(`${agency.url}/app/school/${id}`);
  await attach(desk, 'Add a photo', {
    name: 'gate.png',
    mimeType: 'image/png',
    buffer: await picture('red').png().toBuffer(),
  });
  await expect(text(desk, '1 of 2')).toBeVisible();
  await button(desk, 'Edit school').click();
  await field(desk, 'Address').fill('Civic Road, np204ur');
  await field(desk, 'Address').blur();
  await expect(field(desk, 'Latitude')).toHaveValue('51.5888');

  const phone = await signIn(teacher);
  await tab(phone, 'Preferences').click();
  await button(phone, 'Add an area').click();
  await phone.getByRole('searchbox').fill('np20 4ur');
  await button(phone, 'NP20 4UR').click();
  await field(phone, 'Radius around NP20 4UR (km)').fill('25');
  await button(phone, 'Add a school').click();
  await phone.getByRole('searchbox').fill('usk');
  await text(phone, 'Uskside High School').click();
  await pick(phone, 'Subjects', 'Art', 'Done');
  await button(phone, 'Save preferences').click();
  await expect(phone.getByRole('tab', { name: 'Jobs', exact: true, selected: true })).toBeVisible();
  expect(await teacher.get('/me/profile')).toMatchObject({
    subjects: ['Art', 'Maths'],
    preferred_areas: [{ radius_km: 25 }],
    favourite_school_ids: [id],
  });

  await phone.goto(`${agency.url}/app/school/${id}`);
  await expect(text(phone, '1 of 2')).toBeVisible();
  await text(phone, '1 of 2').scrollIntoViewIfNeeded();
  const y = (await text(phone, '1 of 2').boundingBox()).y - 40;
  await phone.mouse.move(300, y);
  await phone.mouse.down();
  await phone.mouse.move(80, y, { steps: 8 });
  await phone.mouse.up();
  await expect(text(phone, '2 of 2')).toBeVisible();
  await phone.getByRole('switch', { name: /^Favourite/, checked: true }).click();
  await expect(phone.getByRole('switch', { name: /^Favourite/ })).not.toBeChecked();
});

test('the calendar works from the keyboard', async ({ agency, signIn }) => {
  const phone = await signIn(await agency.teacher());
  await tab(phone, 'Availability').click();
  await phone.getByRole('button', { name: /: Full day$/ }).press('Enter');
  await expect(phone.getByRole('button', { name: /: AM$/ })).toBeVisible();
});

test('a queried timesheet goes back to its teacher, and is then approved', async ({ agency, worked, signIn }) => {
  await worked.teacher.post('/timesheets', {
    job_id: worked.job.id,
    actual_start: '08:30',
    actual_end: '15:30',
    break_min: 0,
  });
  const [phone, desk] = [await signIn(worked.teacher), await signIn(agency.coordinator)];
  await tab(desk, 'Timesheets').click();
  await button(desk, 'Query').click();
  await field(desk, 'What needs checking?').fill('No lunch break?');
  await button(desk, 'Send query').click();

  await text(phone, 'Your timesheet was queried').click();
  await expect(text(phone, 'No lunch break?')).toBeVisible();
  await field(phone, 'Break (minutes)').fill('60');
  await button(phone, 'Submit timesheet').click();
  await expect(text(desk, '60 min break')).toBeVisible();
  await button(desk, 'Approve').click();
  await expect(text(phone, 'Approved · 6 hours', { exact: true })).toBeVisible();
});

test('deleting an account leaves nothing in the browser', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const phone = await signIn(teacher);
  await tab(phone, 'Settings').click();
  await button(phone, 'Delete account').click();
  await button(phone, 'Delete my account').click();
  await button(phone, 'Delete for good').click();
  await expect(text(phone, 'Your account has been deleted')).toBeVisible();
  expect(await phone.evaluate(() => Object.keys({ ...sessionStorage, ...localStorage }))).toEqual(['keep-signed-in']);
  expect((await teacher.send('GET', '/me')).status).toBe(401);
});

test('a withdrawn approval takes a teacher’s jobs off the screen and the device, also with alerts off', async ({
  agency,
  signIn,
}) => {
  const teacher = await agency.teacher();
  await teacher.patch('/me', { push_enabled: false });
  const job = await agency.job();
  const phone = await signIn(teacher);
  const saved = () => phone.evaluate(() => sessionStorage.getItem('saved-data'));
  await expect.poll(saved).toContain(job.id);
  await agency.coordinator.post(`/coordinator/applications/${teacher.application.id}/decision`, { status: 'rejected' });
  await expect(text(phone, /approval .*withdrawn/i).first()).toBeVisible();
  await expect(phone.getByRole('button', { name: /^Jobs you have worked/ })).toBeInViewport();
  await expect.poll(saved).not.toContain(job.id);
});
