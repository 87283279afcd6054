import { setUpPhone, until } from './support/phone';

const world = setUpPhone();

async function openSettings() {
  const app = world.phone.open();
  await app.see(/^No matching jobs/);
  await until(() => world.phone.disk.has('saved-data'));
  await app.press('Settings', 'tab');
  return app;
}

async function deleteAccount(app) {
  await app.press(/Delete account/);
  await app.press('Delete my account');
  await app.press('Delete for good');
}

const kept = () => [...world.phone.keychain.keys(), ...world.phone.disk.keys()];

test('on a stalled link Sign out wipes at once, and tells the server when it can, also with an expired token', async () => {
  const { agency, phone } = world;
  const app = await openSettings();
  const sessions = await agency.countOf('sessions');
  let signalReturns;
  const stalled = new Promise((resolve) => (signalReturns = resolve));
  phone.link = (_request, { send }) => stalled.then(send);

  await app.press(/Sign out/);
  await app.see('Apply to join');
  expect([kept(), await agency.countOf('sessions')]).toEqual([[], sessions]);

  await agency.passMinutes(16);
  signalReturns();
  await until(async () => (await agency.countOf('sessions')) === sessions - 1);
  await app.see('Sample Supply');
  expect(kept()).toEqual([]);
});

test('a deletion whose reply is lost is found out, and said', async () => {
  const { phone } = world;
  const app = await openSettings();
  phone.link = (request, { send, drop }) => (request.method === 'delete' ? send().then(drop) : send());
  await deleteAccount(app);
  await app.see('Your account has been deleted.');
  expect([kept(), phone.tray.size]).toEqual([[], 0]);
});

test('and so it is at the next start, if the signal went with it', async () => {
  const { phone } = world;
  const app = await openSettings();
  phone.link = (request, { send, drop }) => {
    if (request.method !== 'delete') return send();
    phone.link = (_request, later) => later.drop();
    return send().then(drop);
  };
  await deleteAccount(app);
  await app.see(/^Could not reach the server/);
  phone.kill();

  phone.link = undefined;
  await phone.open().see('Your account has been deleted.');
  expect(kept()).toEqual([]);
});

test('a deletion that never arrived leaves the user in, and a later expiry is not taken for it', async () => {
  const { agency, phone, teacher } = world;
  const app = await openSettings();
  phone.link = (request, { send, drop }) => (request.method === 'delete' ? drop() : send());
  await deleteAccount(app);
  await app.see(/^Could not reach the server/);
  await agency.endSignIns(teacher);
  await app.see(/^Your sign-in has ended/);
});
