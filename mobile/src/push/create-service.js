import { createAlerts, keyOf } from './alerts.js';
import { openChannel } from './channel.js';

const CHECK_EVERY_MS = 20_000;
const MOST_IDS_IN_A_POLL = 1000;

/** A set of handlers: `add` returns the function that removes one. */
export function handlerSet() {
  const handlers = new Set();
  return {
    add(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    call: (...args) => handlers.forEach((handler) => handler(...args)),
  };
}

/** The PushService, over our own server. All that differs between a phone and a browser is in what it is given. */
export function createPushService({ url, platform, http, credentials, tray, memory }) {
  const [received, events, overtakings] = [handlerSet(), handlerSet(), handlerSet()];
  const alerts = createAlerts({ tray, memory, onNews: received.call });
  let channel, timer, registeredAs;

  const deviceId = async () => (await credentials.get())?.device_id;

  function onBurst(records) {
    records.forEach((record) => overtakings.call(keyOf(record)));
    return alerts.receive(records);
  }

  /** One page of what is owed. Gives whether there is another to fetch. */
  async function poll(device_id, claims, { hushSummary }) {
    // While the answer is on its way, a job can be taken, a notice superseded, or the user sign out.
    const overtaken = new Set();
    const stopNoting = overtakings.add((key) => overtaken.add(key));
    const asking = { device_id, showing: claims.offers, notices: claims.notices.slice(-MOST_IDS_IN_A_POLL) };
    const { data } = await http.post('/me/push/poll', asking).finally(stopNoting);
    if (registeredAs !== device_id) return false;
    const owed = data.owed.filter((record) => !overtaken.has(keyOf(record)));

    const [, ids] = await Promise.all([
      alerts.reconcile(claims, data),
      owed.length ? alerts.receive(owed, { hushSummary }) : [],
    ]);
    if (!ids.length) return false;
    await http.post('/me/push/ack', { device_id, ids });
    return data.more;
  }

  /** Fetches and shows what this device is owed, and clears the tray of what is no longer true. */
  async function check() {
    const device_id = await deviceId();
    if (!device_id) return;
    if (registeredAs !== device_id) await http.post('/me/push', { device_id, platform });
    registeredAs = device_id;

    const { offers, notices } = await alerts.claims();
    for (let page = 0, more = true; more || offers.length; page++) {
      const claims = { offers: offers.splice(0, MOST_IDS_IN_A_POLL), notices: notices.splice(0) };
      more = await poll(device_id, claims, { hushSummary: page > 0 });
    }
  }

  // A check that fails loses nothing: the server keeps what is owed until it is acknowledged.
  const tryCheck = () => check().catch(() => {});

  async function trayHasClaims() {
    const { offers, notices } = await alerts.claims();
    return offers.length + notices.length > 0;
  }

  async function onEvent(name, payload) {
    events.call(name, payload);
    if (name === 'job:closed') {
      overtakings.call(keyOf({ kind: 'match', job_id: payload.job_id }));
      await alerts.withdraw([payload.job_id]);
    }
    // The socket brings what is owed by itself, so a check is needed only to register, or to put the tray right.
    if (['connect', 'jobs:changed'].includes(name) && (!registeredAs || (await trayHasClaims()))) await tryCheck();
  }

  function wake() {
    channel?.wake();
    return tryCheck();
  }

  /** Some networks block WebSockets. There nothing says that a job has gone or changed, so the lists are fetched again. */
  async function standInForSocket() {
    channel.wake();
    await check();
    if (tray.inFront()) events.call('jobs:changed');
  }

  async function keepTrue() {
    if (!channel.isConnected() || !registeredAs) await standInForSocket();
    else if ((await alerts.claims()).outdated) await check();
  }

  return {
    /** Registers this device and keeps it connected. Calling it again does no harm. */
    register() {
      channel ??= openChannel({
        url,
        credentials,
        onBurst,
        onEvent: (...event) => onEvent(...event).catch(() => {}),
      });
      timer ??= setInterval(() => keepTrue().catch(() => {}), CHECK_EVERY_MS);
      return tryCheck();
    },

    /** `handler` is given each batch of new notification records, once. Returns the function that removes it. */
    onReceive: received.add,

    /** Turns alerts on or off for all of the user's devices. */
    async setEnabled(push_enabled) {
      await http.patch('/me', { push_enabled });
      if (!push_enabled) await alerts.clear();
    },

    /** Calls `handler(data, {accept})` for each alert that is tapped, and takes that alert out of the tray. */
    onTap: (handler) =>
      tray.onTap(({ key, data }, how) => {
        handler(data, how);
        // In turn, or a rewording that is under way would put it back.
        alerts.dismiss({ key, data }).catch((error) => console.warn(error));
      }),

    onEvent: events.add,
    check,
    wake,

    /** Tells someone who is not looking at the app that their sign-in has ended. */
    askToSignIn: alerts.askToSignIn,

    unregister() {
      channel?.close();
      clearInterval(timer);
      channel = timer = registeredAs = undefined;
      return alerts.clear();
    },
  };
}
