import { formatDate } from '../rules/time.js';
import { agencyWithMail } from '../test/support/mail.js';
import { named, sheet, startPosting, test as atDesk } from './support/desk.js';
import { button, card, dismiss, expect, field, pick, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';

const OFFICE = { role: 'Office', email: 'office@uskside.example', confirmations: true };

const test = atDesk.extend({ agency: async ({ t }, use) => use(await agencyWithMail(t, { startAt: Date.now() })) });

test('the usual teacher is asked first and does not answer, another takes it, and the school is told', async ({
  agency,
  atDesk,
  signIn,
}) => {
  const { coordinator, usualSchool } = agency;
  const other = await named(agency, 'Amy Other');
  const usual = await named(agency, 'Zoe Usual');
  await named(agency, 'Ben Artist', { subjects: ['Art'] });
  await agency.job({ date: agency.day(-7), book_user_id: usual.id });
  await coordinator.put(`/coordinator/teachers/${other.id}/checks`, {
    dbs_number: '001234567890',
    dates: { dbs: '2026-03-04' },
  });
  await coordinator.put(`/coordinator/schools/${usualSchool.id}`, { ...usualSchool, contacts: [OFFICE] });
  const [desk, phone] = [await atDesk(), await signIn(other)];

  await startPosting(desk);
  await field(desk, 'Date').fill(agency.day(1));
  await pick(desk, 'Ask first');
  await expect(sheet(desk)).toContainText(/Zoe Usual1 day here.*Amy Other.*Ben Artist/);
  await lookAt(desk, 'desk/ask-first-picker');
  await sheet(desk).getByText('Zoe Usual').click();
  await pick(desk, 'Ask first', 'Ben Artist');
  await expect(text(desk, 'Ben Artist does not fit this job')).toBeVisible();
  await desk.getByRole('radio', { name: '5 min', exact: true }).click();
  await lookAt(desk, 'desk/ask-first-form');
  await button(desk, 'Create job').click();
  await expect(desk.getByRole('alert').first()).toContainText('Ben Artist');
  await button(desk, 'Remove Ben Artist').click();
  await button(desk, 'Create job').click();

  await expect(desk.getByRole('status').filter({ hasText: 'Held until' })).toContainText('Asked first: Zoe Usual');
  await dismiss(desk);
  await lookAt(desk, 'desk/asked-first');
  const [id] = await usual.matched();
  expect(await other.matched()).toEqual([]);

  const earlier = await agency.mailAfter(5 * 60);
  await card(phone, { id })
    .getByRole('button', { name: /^Accept/ })
    .click();
  await expect(text(desk, 'Booked: Amy Other')).toBeVisible();
  await expect(text(desk, 'Email waiting to go')).toBeVisible();
  expect([(await usual.alerts()).length, (await other.alerts()).length]).toEqual([1, 1]);

  const [email, ...more] = [...earlier, ...(await agency.mailAfter(150))].filter(({ to }) => to === OFFICE.email);
  expect(more).toEqual([]);
  expect(email.subject).toContain(formatDate(agency.day(1)));
  expect(email.text).toMatch(/Amy Other is booked.*08:30.*Enhanced DBS: 4 Mar 2026/s);
  expect(email.text).not.toMatch(/Zoe|001234567890/);
  await expect(text(desk, /^Emailed \d/)).toBeVisible();
});

test('a held job shows who said no, and can be offered to everyone at once', async ({ agency, atDesk }) => {
  const [amy, ben, other] = [
    await named(agency, 'Amy Sample'),
    await named(agency, 'Ben Sample'),
    await agency.teacher(),
  ];
  const job = await agency.job({ first_user_ids: [amy.id, ben.id], first_minutes: 60 });
  const desk = await atDesk(job);
  await amy.post(`/jobs/${job.id}/reject`);
  await expect(text(desk, 'Asked first: Amy Sample (said no), Ben Sample')).toBeVisible();

  await button(desk, 'Offer to everyone now').click();
  await expect(desk.getByTestId(`ring-${other.id}`)).toBeVisible();
  await expect(text(desk, 'Held until')).toBeHidden();
  expect(await other.alerts()).toHaveLength(1);
});
