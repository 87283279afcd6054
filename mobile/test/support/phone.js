import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { startHost } from './agency';
import { connect } from './network';

export async function until(check) {
  for (const deadline = Date.now() + 30_000; Date.now() < deadline; await sleep(20)) {
    if (await check()) return;
  }
  throw new Error(`Still waiting for ${check}`);
}

// Killing the app takes its timers with it. Between tests, what was still under way starts no more.
const timers = new Set();
let betweenTests = false;
for (const name of ['setTimeout', 'setInterval']) {
  const start = global[name];
  global[name] = (...args) => {
    const timer = start(...args);
    if (betweenTests) clearTimeout(timer);
    else timers.add(timer);
    return timer;
  };
}

/** Text outside a Text, which a browser shows and a phone refuses. */
function bareTextIn(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(bareTextIn);
  return !node || node.type === 'Text' ? [] : bareTextIn(node.children);
}

/** What a phone keeps while the app comes and goes, and the ways that a person or the system can start the app. */
function createPhone(agency) {
  let app;
  const phone = {
    online: true,
    permission: 'granted',
    answerToPrompt: 'granted',
    disk: new Map(),
    keychain: new Map(),
    tray: new Map(),
    channels: new Map(),
    categories: new Map(),
    scheduled: new Map(),
    tasks: {},
    files: new Map(),
    shared: [],
    crashes: [],
    postingMs: 5,
    sounded: [],
    poppedUp: [],
    vibrated: [],
    titles: () => [...phone.tray.values()].map(({ request }) => request.content.title),

    /** Once this run of the app is killed, none of these functions ever returns to it. */
    untilKilled(functions) {
      const run = app;
      const guard =
        (work) =>
        (...args) =>
          app === run ? work(...args) : new Promise(() => {});
      return Object.fromEntries(Object.entries(functions).map(([name, work]) => [name, guard(work)]));
    },

    listen(event, listener) {
      const { events } = app;
      events.on(event, listener);
      return { remove: () => events.off(event, listener) };
    },

    holdsSignInOf(person) {
      const value = JSON.stringify({ ...person.tokens, user_id: person.id, device_id: randomUUID() });
      phone.keychain.set('credentials', { value, options: { keychainAccessible: 1 } });
    },

    /** Fills in the server's sign-in page when the app opens it. */
    signsInAs({ email }) {
      phone.browse = async (url) => {
        const form = new URLSearchParams({ email, password: 'correct horse battery' }).toString();
        const reply = await require('axios').post(url, form, { maxRedirects: 0, validateStatus: null });
        return { type: 'success', url: reply.headers.location };
      };
    },

    /** Starts the app's JavaScript with no screen, as the system does for a background task. */
    startHeadless() {
      phone.kill();
      jest.resetModules();
      process.env.EXPO_PUBLIC_SERVER_URL = agency.url;
      app = { events: new EventEmitter() };
      const { AppState } = require('react-native');
      AppState.addEventListener = (_event, listener) => phone.listen('state', listener);
      Object.defineProperty(AppState, 'currentState', { get: () => (phone.inFront ? 'active' : 'background') });
      connect(phone);
      require('@/push/background');
      return Object.assign(app, require('@/push/service'), require('@/net/http'));
    },

    runBackgroundTask: () => phone.tasks['check-for-alerts'](),

    /** Starts the whole app, through its real routes. Returns the testing library's `screen` with `press` and `see`. */
    open({ inFront = true } = {}) {
      phone.startHeadless();
      phone.inFront = inFront;
      const { render, fireEvent, configure } = require('@testing-library/react-native/pure');
      const { ExpoRoot, router } = require('expo-router');
      const routes = require('expo-router/build/testing-library/require-context-ponyfill').default;
      const { createElement } = require('react');
      const context = routes(path.join(__dirname, '../../src/app'));
      const screen = render(createElement(ExpoRoot, { context, location: '/' }));
      configure({ asyncUtilTimeout: 30_000 });
      // The server's replies change the screen whenever they come, not inside act().
      global.IS_REACT_ACT_ENVIRONMENT = false;
      Object.assign(app, { screen });
      return {
        ...screen,
        ...app,
        router,
        fireEvent,
        see: (words) => screen.findByText(words),
        // Its work is not waited for, as it may be waiting for the next press.
        press: async (name, role = 'button') =>
          void fireEvent.press(await screen.findByRole(role, { name, disabled: false })),
      };
    },

    /** As when the system ends the process: nothing is cleared up, and the tray stays as it is. */
    kill() {
      const old = app;
      app = undefined;
      phone.inFront = false;
      phone.foregroundService = undefined;
      phone.crashes.push(...bareTextIn(old?.screen?.toJSON()));
      old?.screen?.unmount();
      old?.pushService.unregister();
      for (const timer of timers) clearTimeout(timer);
      timers.clear();
    },

    /** Taps the only notification in the tray, or one of its buttons. */
    tap(actionIdentifier = 'expo.modules.notifications.actions.DEFAULT') {
      const [notification] = phone.tray.values();
      phone.lastResponse = { actionIdentifier, notification };
      app?.events.emit('response', phone.lastResponse);
      return phone.lastResponse;
    },

    comeToFront() {
      phone.inFront = true;
      app.events.emit('state', 'active');
    },

    goToBackground() {
      phone.inFront = false;
      app.events.emit('state', 'background');
    },

    /** Puts a file where the document picker leaves its copy, and makes it the next one picked. */
    willPick(name, mimeType, bytes) {
      const uri = `file:///cache/DocumentPicker/${randomUUID()}`;
      phone.files.set(uri, bytes);
      phone.pickedFile = { uri, name, mimeType, size: bytes.length };
    },
  };
  return phone;
}

/** The app with no screen, registered, and with its socket open. */
export async function connected({ phone }) {
  const app = phone.startHeadless();
  const connects = [];
  app.pushService.onEvent((name) => name === 'connect' && connects.push(name));
  await app.pushService.register();
  await until(() => connects.length);
  return { ...app, connects };
}

/** Registers the phone, and leaves it with the app closed. */
export async function switchedOff(world) {
  await connected(world);
  world.phone.kill();
}

/** Gives each test a new server, a new phone, and a teacher who is signed in on it and matches `agency.job()`. */
export function setUpPhone() {
  const world = {};
  let host;
  beforeAll(async () => {
    host = await startHost();
  });
  afterAll(() => host.stop());
  beforeEach(async () => {
    betweenTests = false;
    world.agency = await host.startAgency();
    world.teacher = await world.agency.signInAgain(await world.agency.teacher(), { expiring: true });
    world.phone = global.phone = createPhone(world.agency);
    world.phone.holdsSignInOf(world.teacher);
  });
  afterEach(async () => {
    betweenTests = true;
    world.phone.kill();
    await world.agency.stop();
    expect(world.phone.crashes).toEqual([]);
  });
  return world;
}
