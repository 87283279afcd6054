import { Platform } from 'react-native';
import { connected, setUpPhone, switchedOff, until } from './support/phone';

const world = setUpPhone();
const android = Platform.OS === 'android';

test('an alert pops up only when the app is not showing its own banner, and on Android always vibrates', async () => {
  const { agency, phone } = world;
  phone.channels.set('jobs', { name: 'Jobs and changes', importance: 7 }); // As the first release left it.
  const app = phone.open();
  await app.see(/^No matching jobs/);
  await until(() => agency.countOf('devices'));
  await agency.job({ slot: 'am' });
  await app.see(/^Maths, Year 9 · /);
  await until(() => phone.sounded.length === 1);

  phone.goToBackground();
  await agency.job({ slot: 'pm' });
  await until(() => phone.sounded.length === 2);
  expect(phone.poppedUp).toEqual([expect.stringContaining('12:30–15:30')]);
  expect(phone.vibrated).toEqual(android ? phone.sounded : []);
  expect(phone.channels.has('jobs')).toBe(!android);
});

test('a job that goes while the system is still posting its alert leaves nothing in the tray', async () => {
  const { agency, phone } = world;
  phone.postingMs = 500;
  await connected(world);
  await agency.act(await agency.job(), 'cancel');
  await until(() => phone.sounded.length);
  await until(() => phone.tray.size === 0);
});

if (android) {
  test('a channel that the user switched off counts as notifications being off', async () => {
    const { agency, phone } = world;
    await switchedOff(world);
    phone.channels.set('alerts', { importance: 2 });
    await agency.job();
    phone.startHeadless();
    await phone.runBackgroundTask();
    expect(await agency.countOwed()).toBe(1);
    await phone.open().see('Notifications are off');
  });

  test('Instant alerts start again when the app is next in front, and never from the background', async () => {
    const { phone } = world;
    phone.disk.set('instant-alerts', 'true');
    await phone.open({ inFront: false }).see(/^No matching jobs/);
    await phone.runBackgroundTask();
    expect([phone.foregroundService, phone.crashes]).toEqual([undefined, []]);
    phone.comeToFront();
    await until(() => phone.foregroundService);
  });

  test('a service that is not running is not stopped', async () => {
    const { phone } = world;
    phone.keychain.clear();
    await phone.open({ inFront: false }).see('Apply to join');
    expect(phone.crashes).toEqual([]);
  });
}
