import { createAlerts } from './alerts.js';
import { openChannel } from './channel.js';

const CHECK_WITHOUT_SOCKET_MS = 20_000;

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
  const alerts = createAlerts({ tray, memory });
  const [received, events, closings] = [handlerSet(), handlerSet(), handlerSet()];
  let channel, timer, registeredAs;

  const deviceId = async () => (await credentials.get())?.device_id;

  async function show(records) {
    const fresh = await alerts.receive(records);
    if (fresh.length) received.call(fresh);
  }

  /** Fetches and shows what this device is owed, and clears the tray of jobs that have gone. */
  async function check() {
    const device_id = await deviceId();
    if (!device_id) return;
    if (registeredAs !== device_id) await http.post('/me/push', { device_id, platform });
    registeredAs = device_id;

    const showing = await alerts.offeredJobIds();
    // A job can be taken, or the user sign out, while the answer is on its way.
    const closed = new Set();
    const stopNoting = closings.add((id) => closed.add(id));
    const { data } = await http.post('/me/push/poll', { device_id, showing }).finally(stopNoting);
    if (registeredAs !== device_id) return;
    const owed = data.owed.filter((record) => !(record.kind === 'match' && closed.has(record.job_id)));

    await Promise.all([alerts.reconcile(showing, data.standing), owed.length && show(owed)]);
    if (owed.length) await http.post('/me/push/ack', { device_id, ids: owed.map((record) => record.id) });
  }

  // A check that fails loses nothing: the server keeps what is owed until it is acknowledged.
  const tryCheck = () => check().catch(() => {});

  async function onEvent(name, payload) {
    events.call(name, payload);
    if (name === 'job:closed') {
      closings.call(payload.job_id);
      await alerts.withdraw([payload.job_id]);
    }
    if (name === 'connect' || (name === 'jobs:changed' && (await alerts.offeredJobIds()).length)) await tryCheck();
  }

  function wake() {
    channel?.wake();
    return tryCheck();
  }

  return {
    /** Registers this device and keeps it connected. Calling it again does no harm. */
    register() {
      channel ??= openChannel({
        url,
        credentials,
        onBurst: show,
        onEvent: (...event) => onEvent(...event).catch(() => {}),
      });
      timer ??= setInterval(() => (channel.isConnected() && registeredAs) || wake(), CHECK_WITHOUT_SOCKET_MS);
      return tryCheck();
    },

    /** `handler` is given each batch of new notification records, once. Returns the function that removes it. */
    onReceive: received.add,

    /** Turns alerts on or off for all of the user's devices. */
    async setEnabled(push_enabled) {
      await http.patch('/me', { push_enabled });
      if (!push_enabled) await alerts.clear();
    },

    onEvent: events.add,
    check,
    wake,

    unregister() {
      channel?.close();
      clearInterval(timer);
      channel = timer = registeredAs = undefined;
      return alerts.clear();
    },
  };
}
