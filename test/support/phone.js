import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { io } from 'socket.io-client';

/** Waits for `check` to give something truthy, and returns that. */
export async function until(check, ms = 20_000) {
  for (const deadline = Date.now() + ms; Date.now() < deadline; await sleep(10)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Still waiting for ${check}`);
}

export const openSocket = (url, auth, options) =>
  io(url, { transports: ['websocket'], forceNew: true, reconnection: false, auth, ...options });

export const connected = (socket) =>
  new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

/** A registered device that records what the live channel sends it. Set `acknowledges` to false to lose its acks. */
export async function phoneOf(t, person, { device_id = randomUUID(), on = true } = {}) {
  await person.post('/me/push', { device_id, platform: 'android' });
  const phone = {
    device_id,
    acknowledges: true,
    received: [],
    closed: [],
    refetches: 0,
    jobIds: (kind = 'match') => phone.received.filter((record) => record.kind === kind).map((record) => record.job_id),

    async switchOn(url = person.url) {
      phone.socket = openSocket(url, { token: person.token, device_id })
        .on('notification', (record, acknowledge) => {
          phone.received.push(record);
          if (phone.acknowledges) acknowledge();
        })
        .on('job:closed', (event) => phone.closed.push(event))
        .on('jobs:changed', () => phone.refetches++);
      await connected(phone.socket);
    },
    switchOff: () => phone.socket?.close(),

    /** Events reach a socket in order, so once a new one has arrived, all that came before it have too. */
    async settle() {
      const tests = () => phone.received.filter((record) => record.kind === 'test').length;
      const before = tests();
      await person.post('/me/push/test');
      await until(() => tests() > before);
    },
  };
  t.after(phone.switchOff);
  if (on) await phone.switchOn();
  return phone;
}
