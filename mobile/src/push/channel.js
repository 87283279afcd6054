import { io } from 'socket.io-client';

/**
 * The socket to the server, which signs itself in again as tokens expire. `onBurst(records)` is given the notifications
 * that were sent together; it resolves to the ids to acknowledge. `onEvent(name, payload)` is given all else.
 */
export function openChannel({ url, credentials, onBurst, onEvent }) {
  let token;
  let burst = [];
  let renewed = false;
  let closed = false;

  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 15_000,
    async auth(send) {
      const held = await credentials.get().catch(() => null);
      token = held?.access_token;
      send({ token, device_id: held?.device_id });
    },
  });

  // Timers can stall while Android runs the app as a service, so a first retry never waits for one.
  function reconnect() {
    if (!closed && !socket.connected) socket.disconnect().connect();
  }

  socket.on('notification', (record, acknowledge) => {
    burst.push({ record, acknowledge });
    if (record.more) return;
    const whole = burst.splice(0);
    onBurst(whole.map((item) => item.record)).then(
      (ids) => whole.forEach((item) => ids.includes(item.record.id) && item.acknowledge()),
      () => {}, // Unacknowledged, they come again at the next check.
    );
  });

  socket.on('connect', () => {
    renewed = false;
    onEvent('connect');
  });

  socket.on('disconnect', () => {
    burst = [];
    if (closed) return;
    onEvent('disconnect');
    Promise.resolve().then(reconnect);
  });

  socket.on('connect_error', ({ message }) => {
    if (message !== 'unauthorized' || renewed) return;
    renewed = true;
    credentials.renew(token).then(reconnect, () => {});
  });

  for (const name of ['job:closed', 'jobs:changed', 'reach:changed'])
    socket.on(name, (payload) => onEvent(name, payload));

  return {
    isConnected: () => socket.connected,
    wake() {
      renewed = false;
      reconnect();
    },
    close() {
      closed = true;
      socket.disconnect();
    },
  };
}
