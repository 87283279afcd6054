import { formatDate } from '../rules/time.js';
import { multipart } from '../test/support/client.js';
import { APPLICATION, PDF } from '../test/support/people.js';
import { attach, button, expect, field, test, text } from './support/fixtures.js';
import { PDF_FILE } from './support/journeys.js';
import { lookAt } from './support/look.js';
import { addLatency, loseReply, stall } from './support/signal.js';

const own = (person) => person.get('/applications/me');
const decide = (agency, { application }, body) =>
  agency.coordinator.post(`/coordinator/applications/${application.id}/decision`, body);
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const SUBMITTED = 'Your application is with us';

async function drafting(agency, { documents = 1 } = {}) {
  const person = await agency.account();
  await person.put('/applications/me', APPLICATION);
  if (documents) await person.post('/documents', multipart(PDF, { kind: 'id' }));
  return person;
}

async function slowly(signingIn) {
  const page = await signingIn;
  await addLatency(page);
  return page;
}

test('a corrected phone number is the one sent after a visit to the bell, and approval lands on Profile setup', async ({
  agency,
  signIn,
}) => {
  const person = await agency.applicant();
  await decide(agency, person, { status: 'info_needed', note: 'Is your number right?' });
  const page = await slowly(signIn(person));
  await field(page, 'Phone').fill('07700900456');
  await button(page, 'Save draft').click();
  await expect(text(page, 'Draft saved')).toBeVisible();
  await expect(text(page, 'Not sent')).toBeHidden();

  await page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(heading(page, 'Notifications')).toBeVisible();
  await text(page, 'Is your number right?').click();
  await expect(field(page, 'Phone')).toHaveValue('07700 900456');
  await button(page, 'Submit application').click();
  await expect(text(page, SUBMITTED)).toBeVisible();
  expect((await own(person)).phone).toBe('+447700900456');
  await lookAt(page, 'application-sent');

  await decide(agency, person, { status: 'approved' });
  await expect(heading(page, 'Profile setup')).toBeVisible();
});

test('Save draft keeps all but a half-typed phone number, and says so', async ({ agency, signIn }) => {
  const person = await agency.account();
  const page = await slowly(signIn(person));
  await field(page, 'Legal name').fill('Sample Drafter');
  await field(page, 'Phone').fill('0770');
  await field(page, 'Home postcode or address').fill('np204ur');
  await button(page, 'Save draft').click();
  await expect(text(page, 'Still to finish: Phone')).toBeVisible();
  expect(await own(person)).toMatchObject({ legal_name: 'Sample Drafter', phone: null, postcode: 'NP20 4UR' });
  await expect(field(page, 'Phone')).toHaveValue('0770');
  await expect(field(page, 'Phone')).toHaveAttribute('aria-invalid', 'true');
  await expect(text(page, 'Not sent')).toBeVisible();
  await expect(text(page, 'Changed elsewhere')).toBeHidden();
  await expect(text(page, 'untouched for 90 days')).toBeVisible();
  await expect(page.getByRole('link', { name: /01632 960000/ })).toBeVisible();
  await lookAt(page, 'application-draft');
});

test('the call for a document goes when one is added, and Submit waits for an upload', async ({ agency, signIn }) => {
  const person = await drafting(agency, { documents: 0 });
  const page = await slowly(signIn(person));
  await button(page, 'Submit application').click();
  await expect(text(page, 'Add at least one document').first()).toBeVisible();
  await loseReply(page, 'POST /documents');
  await attach(page, 'Choose a file', PDF_FILE);
  await expect(text(page, 'Documents (1 of 5)')).toBeVisible();
  await expect(text(page, 'Add at least one document')).toHaveCount(0);

  const release = await stall(page, 'POST /documents');
  await attach(page, 'Choose a file', { ...PDF_FILE, name: 'reference.pdf' });
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await button(page, 'Submit application').click();
  await expect(button(page, 'Submit application')).toHaveAttribute('aria-busy', 'true');
  release();
  await expect(text(page, SUBMITTED)).toBeVisible();
  expect((await own(person)).documents.map((document) => document.name)).toEqual(['certificate.pdf', 'reference.pdf']);

  const fetching = page.waitForResponse(/\/documents\/[\w-]+$/);
  await page.getByRole('link', { name: /reference\.pdf/ }).click();
  expect((await fetching).status()).toBe(200);
  await expect(heading(page, 'Document')).toBeVisible();
});

test('a second device keeps both changes, and says what a submitted application went without', async ({
  agency,
  signIn,
}) => {
  const person = await drafting(agency);
  const page = await slowly(signIn(person));
  const elsewhere = (route, act) =>
    page.route('**/applications/me', (call) =>
      call.request().method() === route ? act().then(() => call.fallback()) : call.fallback(),
    );

  await field(page, 'Legal name').fill('Sample Second');
  await elsewhere('PUT', () => person.put('/applications/me', { ...APPLICATION, phone: '07700 900456' }));
  await button(page, 'Submit application').click();
  await expect(text(page, /Changed elsewhere while/)).toBeVisible();
  await expect(field(page, 'Phone')).toHaveValue('07700 900456');
  await expect(field(page, 'Legal name')).toHaveValue('Sample Second');

  await page.unroute('**/applications/me');
  await elsewhere('PUT', () => person.post('/applications/me/submit'));
  await button(page, 'Submit application').click();
  await expect(text(page, /submitted without these changes.*Legal name: Sample Second/s)).toBeInViewport();
  await expect(text(page, 'Sample Teacher')).toBeVisible();
  await lookAt(page, 'application-left-out');

  await decide(agency, { application: await own(person) }, { status: 'info_needed', note: 'More, please' });
  await expect(field(page, 'Legal name')).toHaveValue('Sample Second');
  await button(page, 'Discard draft').click();
  await expect(field(page, 'Legal name')).toHaveValue('Sample Teacher');
});

test('an application whose replies are lost is shown as submitted, and leaves no draft', async ({ agency, signIn }) => {
  const person = await drafting(agency);
  const page = await slowly(signIn(person));
  await loseReply(page, 'PUT /applications/me');
  await loseReply(page, 'POST /applications/me/submit', { times: 2 });
  await field(page, 'Legal name').fill('Sample Unlucky');
  await button(page, 'Submit application').click();
  await expect(text(page, SUBMITTED)).toBeVisible();
  await page.reload();
  await expect(text(page, 'Sample Unlucky')).toBeVisible();
  await expect(text(page, 'Not sent')).toBeHidden();
});

test('an open review cannot approve an application that has been emptied', async ({ agency, signIn }) => {
  const person = await agency.applicant();
  const { documents } = await decide(agency, person, { status: 'info_needed', note: 'More, please' });
  const desk = await signIn(agency.coordinator);
  await desk.goto(`${agency.url}/app/review/${person.application.id}`);
  await addLatency(desk);
  await button(desk, 'Approve').click();
  await field(desk, 'Note to them (optional)').fill('Welcome');
  await person.delete(documents[0].file_path);
  await person.put('/applications/me', { ...APPLICATION, legal_name: '' });

  await expect(text(desk, /Legal name: Not given.*Documents: none/s)).toBeVisible();
  await button(desk, 'Approve application').click();
  await expect(text(desk, 'has changed since you opened it')).toBeVisible();
  await lookAt(desk, 'review-changed');
  await button(desk, 'I have seen this').click();
  await button(desk, 'Approve application').click();
  await expect(text(desk, 'This application lacks a name and a document')).toBeVisible();
  await expect(field(desk, 'Note to them (optional)')).toHaveValue('Welcome');
  expect((await person.get('/me')).role).toBe('applicant');
});

test('a withdrawn teacher is told so, and is back when the withdrawal is reversed', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const [phone, desk] = [await signIn(teacher), await signIn(agency.coordinator)];
  await desk.goto(`${agency.url}/app/review/${teacher.application.id}`);
  await button(desk, 'Withdraw approval').click();
  await button(desk, 'End their access').click();
  await expect(text(phone, `You can apply again from ${formatDate(agency.day(90), 'D MMMM YYYY')}`)).toBeVisible();
  await expect(phone.getByRole('main').getByText('Your approval has been withdrawn')).toBeVisible();
  await expect(text(phone, 'not successful')).toBeHidden();
  await lookAt(phone, 'application-withdrawn');

  await button(desk, 'Restore approval').click();
  await button(desk, 'Make them a teacher again').click();
  await expect(heading(phone, 'Jobs')).toBeVisible();
});
