import { Platform } from 'react-native';
import { setUpPhone, until } from './support/phone';

const world = setUpPhone();

test('signing in goes through the server’s page, and signing out leaves nothing on the phone', async () => {
  const { agency, phone, teacher } = world;
  phone.keychain.clear();
  phone.signsInAs(teacher);
  const app = phone.open();
  await app.press('Sign in');
  await app.see('No matching jobs yet — check your availability');
  expect([...phone.scheduled.values()]).toEqual([{ minimumInterval: 15 }]);
  expect(phone.netInfoSettings.reachabilityUrl).toBe(`${agency.url}/health`);
  await until(() => agency.countOf('devices'));
  await agency.job();
  await until(() => phone.tray.size && phone.disk.has('saved-data'));

  await app.press('Settings', 'tab');
  await app.press(/Sign out/);
  await app.see('Apply to join');
  expect([phone.keychain.size, phone.disk.size, phone.tray.size, phone.scheduled.size]).toEqual([0, 0, 0, 0]);
  await until(async () => (await agency.countOf('devices')) === 0);
});

test('a job arrives, is opened with its school and directions, and is accepted', async () => {
  const { agency, phone } = world;
  const app = phone.open();
  await app.see('No matching jobs yet — check your availability');
  await until(() => agency.countOf('devices'));
  await agency.job({ notes: 'Room 4' });

  await app.press(/Maths, Year 9/, 'link');
  await app.see('Room 4');
  await app.press(/Uskside High School/, 'link');
  await app.findByLabelText(/^Route to the school/);
  // Android has a map only in a build with a Google key.
  expect(app.UNSAFE_queryAllByType('MapView')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  await app.press('Back');
  await app.press('Accept');
  await app.see('Job is yours');
  await app.press('Back');

  await app.press('My jobs', 'tab');
  await app.see('Maths, Year 9');
  await app.press('Preferences', 'tab');
  await app.see('Longest journey (minutes)');
  await app.press('Availability', 'tab');
  app.fireEvent(await app.findByLabelText(/: Full day, booked$/), 'accessibilityAction');
  await app.see(/^You are still booked on/);
});

test('a cold start with no network shows saved jobs, stays signed in, and disables Accept', async () => {
  const { agency, phone } = world;
  await agency.job({ notes: 'Room 4' });
  const over = await agency.job({ slot: 'am' });
  phone.open();
  await until(() => phone.disk.get('saved-data')?.includes('Room 4'));
  phone.kill();
  await agency.stop();
  phone.online = false;
  phone.disk.set('saved-data', phone.disk.get('saved-data').replace(over.ends_at, '2020-01-01T12:00:00.000Z'));

  const app = phone.open();
  await app.see('Offline — showing saved data');
  await app.press(/Maths, Year 9/, 'link');
  await app.see('Room 4');
  for (const name of ['Accept', 'Reject'])
    expect(app.getByRole('button', { name }).props.accessibilityState.disabled).toBe(true);
  expect(app.queryByText(/08:30–12:00/, { includeHiddenElements: true })).toBeNull();
  expect(phone.keychain.has('credentials')).toBe(true);
});

test('permission is asked for with its reason; Android then offers Instant alerts', async () => {
  const { phone } = world;
  phone.permission = undefined;
  const app = phone.open();
  await app.see(/^A job goes to the first teacher who accepts/);
  await app.press('Turn on alerts');
  await until(() => phone.permission === 'granted');

  if (Platform.OS === 'android') await app.press('Turn on Instant alerts');
  await app.press('Settings', 'tab');
  await app.see(Platform.OS === 'android' ? /^Alerts are instant, also in the background/ : /can be hours later/);
  expect(phone.foregroundService).toEqual(Platform.OS === 'android' ? ['specialUse'] : undefined);
  await app.press('Send me a test alert');
  await until(() => phone.sounded.includes('Test alert'));
});

test('a refusal leaves a banner that leads to the system’s settings', async () => {
  Object.assign(world.phone, { permission: undefined, answerToPrompt: 'denied' });
  const app = world.phone.open();
  await app.press('Turn on alerts');
  await app.press('Open settings');
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
});

test('a coordinator duplicates a job', async () => {
  const { agency, phone } = world;
  await agency.job();
  phone.holdsSignInOf(agency.coordinator);
  const app = phone.open();
  await app.press(/Maths, Year 9/, 'link');
  await app.findByLabelText('Matched: 1');
  await app.press('Duplicate');
  await app.press('Create job');
  await app.see('Job posted, but it matches nobody');
  expect(await agency.countOf('jobs')).toBe(2);
});

/** Opens each address, and waits for words that its screen has only once its data is drawn. */
async function visit(app, screens) {
  await app.findByRole('tab', { name: 'Settings' });
  for (const [address, words] of Object.entries(screens)) {
    app.router.navigate(address);
    await app.findAllByText(words);
  }
}

test('the screens about a worked day draw, for the teacher and for a coordinator', async () => {
  const { agency, phone, teacher } = world;
  const date = await agency.day(-1);
  const job = await agency.job({ date, book_user_id: teacher.id });
  const sheet = { job_id: job.id, actual_start: '08:30', actual_end: '15:30', break_min: 30 };
  await agency.call(teacher, 'post', '/timesheets', sheet);
  await visit(phone.open(), {
    [`/timesheet/${job.id}`]: '6.5 hours',
    [`/feedback/${job.id}`]: /^Comment/,
    [`/job/${job.id}`]: /1 Sample Road/,
    '/notifications': /Uskside High School/,
  });

  phone.kill();
  phone.holdsSignInOf(agency.coordinator);
  const { application } = await agency.teacher();
  const week = `from=${date}&to=${date}`;
  await visit(phone.open(), {
    '/queue': 'Teachers',
    '/schools': 'Uskside High School',
    '/timesheets': /6\.5 hours/,
    '/settings': 'Sign out',
    [`/hours?${week}`]: 'Sample Teacher',
    [`/hours/${teacher.id}?${week}`]: /Uskside High School/,
    [`/teacher/${teacher.id}`]: teacher.email,
    [`/review/${application.id}`]: /Qualified/,
    [`/school/${job.school_id}`]: /Do not send/,
    [`/school-form?id=${job.school_id}`]: 'Save school',
    [`/job/${job.id}`]: /Sample Teacher/,
  });
});
