import firstRelease from './formats/0.1.0.json';
import { setUpPhone, until } from './support/phone';

const world = setUpPhone();

test('a sign-in made on the server’s page, and a draft, are there after the app is killed', async () => {
  const { agency, phone } = world;
  const applicant = await agency.account();
  phone.keychain.clear();
  phone.signsInAs(applicant);
  const app = phone.open();
  await app.press('Sign in');
  app.fireEvent.changeText(await app.findByLabelText('Legal name'), 'Siân O’Sample');
  await until(() => phone.disk.get(`drafts-${applicant.id}`)?.includes('O’Sample'));

  await agency.passMinutes(16);
  const again = phone.open();
  await again.findByDisplayValue('Siân O’Sample');
  await again.see(/^Not sent/);
});

test('what release 0.1.0 stored opens with no signal: its jobs, their school and a timesheet draft', async () => {
  const { agency, phone, teacher } = world;
  // It was saved on 6 January 2027, with a job worked two days before and two to come.
  let text = JSON.stringify(firstRelease).replaceAll(firstRelease['saved-data'].userId, teacher.id);
  const days = { '2027-01-07': await agency.day(1), '2027-01-08': await agency.day(2) };
  text = text.replace(/2027-01-0[78]/g, (date) => days[date]).replaceAll('2027-01-04', await agency.day(-2));
  for (const [key, value] of Object.entries(JSON.parse(text))) phone.disk.set(key, JSON.stringify(value));
  phone.online = false;
  await agency.stop();

  const app = phone.open();
  await app.see('Offline — showing saved data');
  await app.press(/Maths, Year 9/, 'link');
  await app.see('Room 4');
  await app.press(/Uskside High School/, 'link');
  await app.see('Directions');

  app.router.navigate('/my-jobs');
  await app.see(/08:30–12:00/);
  const [draft] = Object.keys(JSON.parse(phone.disk.get(`drafts-${teacher.id}`)));
  app.router.push(`/${draft.replace('-', '/')}`);
  await app.findByDisplayValue('Stayed for the bus');
});
