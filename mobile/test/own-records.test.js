import { setUpPhone, until } from './support/phone';

const world = setUpPhone();

/** The app on its first screen, done with the fetches that follow its socket's connecting. `asked` lists its requests. */
async function atRest({ phone }) {
  const asked = [];
  let [waiting, connected] = [0, false];
  phone.link = (request, { send }) => {
    if (connected) asked.push(request.url);
    waiting++;
    return send().finally(() => waiting--);
  };
  const app = phone.open();
  app.pushService.onEvent((name) => (connected ||= name === 'connect'));
  await until(() => asked.includes('/me') && !waiting);
  asked.length = 0;
  return { ...app, asked };
}

test('the calendar, preferences and account follow what is done elsewhere while they are on the screen', async () => {
  const { agency, teacher } = world;
  const elsewhere = (...request) => agency.call(teacher, ...request);
  const app = await atRest(world);

  await app.press('Preferences', 'tab');
  const profile = await elsewhere('get', '/me/profile');
  await app.findByDisplayValue(String(profile.max_travel_min));
  await elsewhere('put', '/me/profile', { ...profile, max_travel_min: 55 });
  await app.findByDisplayValue('55');

  await app.press('Availability', 'tab');
  await app.findAllByLabelText(/: Full day$/);
  const date = await agency.day(1);
  await elsewhere('put', '/me/availability', { days: [{ date, slot: 'am' }] });
  await app.findByLabelText(/: AM$/);

  await elsewhere('patch', '/me', { phone: '07700 900123' });
  await app.press('Settings', 'tab');
  await app.see('07700 900123');
  await elsewhere('patch', '/me', { phone: '07700 900456' });
  await app.see('07700 900456');
});

test('on the list of jobs, a change to a job fetches none of them', async () => {
  const { agency } = world;
  const job = await agency.job();
  const app = await atRest(world);

  await agency.edit(job, { notes: 'Room 4' });
  await until(() => app.asked.includes('/jobs/matched'));
  expect(app.asked.filter((url) => ['/me', '/me/profile', '/me/availability'].includes(url))).toEqual([]);
});
