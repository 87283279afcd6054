import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { agencyWithMail } from '../test/support/mail.js';
import { runCommand } from '../test/support/processes.js';
import { button, card, dismiss, expect, field, tab, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';
import { addLatency, loseReply } from './support/signal.js';

const stored = ({ coordinator, usualSchool }) => coordinator.get(`/schools/${usualSchool.id}`);

async function atSchool(agency, signIn) {
  const desk = await signIn(agency.coordinator);
  await desk.goto(`${agency.url}/app/school/${agency.usualSchool.id}`);
  await addLatency(desk);
  return desk;
}

test('Save straight after a new postcode moves the school, or says that it could not', async ({ agency, signIn }) => {
  const file = path.join(agency.env.DATA_DIR, 'postcodes.csv');
  await writeFile(file, 'postcode,lat,lng\nNP7 5ND,51.8232,-3.0172\n');
  await runCommand(['import-postcodes', file], agency.env);
  const desk = await atSchool(agency, signIn);

  await button(desk, 'Edit school').click();
  await field(desk, 'Address').fill('1 Sample Road, NP7 5ND');
  await button(desk, 'Save school').click();
  await expect(text(desk, 'School saved')).toBeVisible();
  expect(await stored(agency)).toMatchObject({ lat: 51.8232, lng: -3.0172 });

  await dismiss(desk);
  await button(desk, 'Edit school').click();
  await field(desk, 'Address').fill('1 Sample Road, NP7 9ZZ');
  await button(desk, 'Save school').click();
  await expect(text(desk, 'the school has not moved')).toBeVisible();
  expect((await stored(agency)).address).toContain('5ND');
  await field(desk, 'Latitude').fill('51.83');
  await button(desk, 'Save school').click();
  await expect.poll(() => stored(agency)).toMatchObject({ address: '1 Sample Road, NP7 9ZZ', lat: 51.83 });
});

test('two coordinators edit one school, and both changes survive', async ({ agency, signIn }) => {
  const desk = await atSchool(agency, signIn);
  await button(desk, 'Edit school').click();
  await button(desk, 'Add a contact').click();
  await field(desk, 'Role').fill('Cover manager');
  await field(desk, 'Phone').fill('01633 496000 ext 204');
  const contacts = [{ role: 'Office', phone: '01632 960100' }];
  const { usualSchool } = agency;
  await agency.coordinator.put(`/coordinator/schools/${usualSchool.id}`, {
    ...usualSchool,
    procedures: 'Side gate',
    contacts,
  });

  await button(desk, 'Save school').click();
  await expect(text(desk, /Procedures: Side gate.*Contacts: Office 01632 960100/s)).toBeVisible();
  await lookAt(desk, 'school-form-changed');
  await button(desk, 'Save school').click();
  await expect(desk.getByRole('link', { name: /Cover manager.*01633 496000 ext 204/ })).toBeVisible();
  expect(await stored(agency)).toMatchObject({
    procedures: 'Side gate',
    contacts: [{ role: 'Cover manager' }, { role: 'Office' }],
  });
});

test('a school whose replies are lost is added once; it is found by search, archived and restored', async ({
  agency,
  signIn,
}) => {
  const desk = await signIn(agency.coordinator);
  await addLatency(desk);
  await loseReply(desk, 'POST /coordinator/schools', { times: 2 });
  await tab(desk, 'Schools').click();
  await button(desk, 'Add a school').click();
  await field(desk, 'Name').fill('St Mary’s Sample');
  await desk.getByRole('radio', { name: 'Primary' }).click();
  await field(desk, 'Address').fill('2 Sample Road, NP20 4UR');
  await field(desk, 'Latitude').fill('51.58');
  await field(desk, 'Longitude').fill('-3');
  await button(desk, 'Save school').click();
  await expect(text(desk, 'may or may not have gone through')).toBeVisible();
  await button(desk, 'Save school').click();
  await expect(text(desk, 'School saved')).toBeVisible();
  expect(await agency.coordinator.list('/schools?search=mary')).toHaveLength(1);

  await button(desk, 'Archive school').click();
  await button(desk, 'Archive').click();
  await expect(text(desk, 'This school is archived')).toBeVisible();
  await dismiss(desk);
  await button(desk, 'Back').click();
  await desk.getByRole('searchbox').fill('saint marys');
  await expect(text(desk, 'No school has that name, town or postcode')).toBeVisible();
  await desk.getByRole('checkbox', { name: 'Archived' }).click();
  await desk.getByRole('link', { name: /St Mary’s Sample/ }).click();
  await button(desk, 'Restore school').click();
  await expect(button(desk, 'Archive school')).toBeVisible();
});

test('Do not send takes an offer off the teacher’s phone, and leads to their booking', async ({ agency, signIn }) => {
  const teacher = await agency.teacher({ days: { [agency.day(1)]: 'full', [agency.day(2)]: 'full' } });
  const [offered, booked] = [await agency.job(), await agency.job({ date: agency.day(2) })];
  await teacher.accept(booked);
  const [phone, desk] = [await signIn(teacher), await atSchool(agency, signIn)];
  await expect(card(phone, offered)).toBeVisible();

  await button(desk, 'Add a name').click();
  await desk.getByRole('dialog').getByText('Sample Teacher').click();
  await expect(text(desk, '1 booking to replace')).toBeVisible();
  await expect(card(phone, offered).getByRole('button', { name: 'Accept' })).toBeHidden();
  await button(desk, 'Add a name').scrollIntoViewIfNeeded();
  await lookAt(desk, 'school-do-not-send');

  await desk.getByRole('link', { name: /Maths, Year 9/ }).click();
  await expect(desk).toHaveURL(new RegExp(`/job/${booked.id}$`));
  await desk.goBack();
  await button(desk, 'Remove Sample Teacher').click();
  await expect(card(phone, offered).getByRole('button', { name: 'Accept' })).toBeVisible();
});

test('a job says that its school has not been told, until a contact is marked and the email goes', async ({
  t,
  signIn,
}) => {
  const agency = await agencyWithMail(t, { startAt: Date.now() });
  const job = await agency.job({ book_user_id: (await agency.teacher()).id });
  const desk = await signIn(agency.coordinator, { permissions: ['clipboard-read', 'clipboard-write'] });
  await desk.goto(`${agency.url}/app/job/${job.id}`);
  await button(desk, 'Copy confirmation').click();
  await expect(text(desk, 'Confirmation copied')).toBeVisible();
  await dismiss(desk);

  await button(desk, 'Edit contacts').click();
  await button(desk, 'Add a contact').click();
  await field(desk, 'Role').fill('Cover manager');
  await field(desk, 'Phone').fill('01632 960100');
  await desk.getByRole('switch', { name: 'Send confirmations' }).click();
  await button(desk, 'Save school').click();
  await expect(text(desk, 'Give the address to send confirmations to').first()).toBeVisible();
  await field(desk, 'Email').fill('cover@school.example');
  await lookAt(desk, 'school-form-contact');
  await button(desk, 'Save school').click();
  await expect(text(desk, 'Email waiting to go')).toBeVisible();

  const [message] = await agency.mailAfter(125);
  expect(await desk.evaluate(() => navigator.clipboard.readText())).toBe(message.text);
  await expect(text(desk, /^Emailed \d/)).toBeVisible();
  await button(desk, 'Read it').click();
  await text(desk, 'Sample Teacher is booked for').scrollIntoViewIfNeeded();
  await lookAt(desk, 'job-school-told');
});
