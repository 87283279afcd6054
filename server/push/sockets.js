import { Server } from 'socket.io';
import { usersOfTokens } from '../accounts/sessions.js';
import { createBacklog } from './backlog.js';
import { deviceId } from './devices.js';

const SOCKETS_PER_USER = 20;
const EXPIRY_CHECK_MS = 1000;
const NONE = new Set();

/** Who is connected. A socket is let in with a valid access token, and closed when that token expires. */
export function openSockets(app, ctx, onConnect) {
  const io = new Server(app.server, { transports: ['websocket'], serveClient: false, maxHttpBufferSize: 4096 });
  const byUser = new Map();
  const of = (userId) => byUser.get(userId) ?? NONE;

  function admit({ socket, next }, user, admitted) {
    if (!user) return next(new Error('unauthorized'));
    // Those of one batch are connected only after all have been let in.
    admitted[user.id] = (admitted[user.id] ?? of(user.id).size) + 1;
    if (admitted[user.id] > SOCKETS_PER_USER) return next(new Error('too_often'));
    socket.data = { user, device_id: socket.handshake.auth.device_id, sent: new Set() };
    return next();
  }

  /** A crowd that connects together has its tokens checked with one query. */
  async function signIn(waiting) {
    const [tokens, admitted] = [waiting.map(({ socket }) => socket.handshake.auth.token), {}];
    const users = await usersOfTokens(ctx, tokens).catch(report);
    waiting.forEach((each, index) =>
      users ? admit(each, users[index], admitted) : each.next(new Error('server_error')),
    );
    return [];
  }

  const report = (error) => void ctx.log.error(error);
  const signIns = createBacklog(signIn, report, app.quietTurn);

  // Socket.IO would look up every sign-in that one connection sends. The app sends one, and reconnects for another.
  const asked = new WeakSet();

  io.use((socket, next) => {
    if (asked.has(socket.conn)) return socket.conn.close();
    asked.add(socket.conn);
    const { token, device_id } = socket.handshake.auth;
    if (typeof device_id !== 'string' || !deviceId.isValidSync(device_id)) return next(new Error('invalid'));
    if (typeof token !== 'string') return next(new Error('unauthorized'));
    signIns.add({ socket, next });
  });

  io.on('connection', (socket) => {
    const { id, role } = socket.data.user;
    byUser.set(id, (byUser.get(id) ?? new Set()).add(socket));
    if (role === 'coordinator') socket.join('desk');
    socket.on('disconnect', () => {
      of(id).delete(socket);
      if (!of(id).size) byUser.delete(id);
    });
    onConnect(socket);
  });

  const everyone = () => [...io.sockets.sockets.values()];

  const expiry = setInterval(() => {
    const now = ctx.now();
    for (const socket of everyone()) if (socket.data.user.expires_at <= now) socket.disconnect(true);
  }, EXPIRY_CHECK_MS);

  // Made apart from `send`, so that waiting for an acknowledgement keeps no record in memory.
  const onAck = (onReceipt, notification_id, device_id) => () => onReceipt({ notification_id, device_id });

  return {
    any: () => byUser.size > 0,
    userIds: () => [...byUser.keys()],
    of: (userIds) => userIds.flatMap((id) => [...of(id)]),

    /** Sends those of `records` that are its user's and that it has not had. Returns how many those were. */
    send(socket, records = [], onReceipt) {
      const { user, device_id, sent } = socket.data;
      const fresh = records.filter(({ id, user_id }) => user_id === user.id && !sent.has(id));
      fresh.forEach((record, index) => {
        sent.add(record.id);
        // `more` counts those that follow at once, so that a phone can sum them up without a timer.
        socket.emit(
          'notification',
          { more: fresh.length - 1 - index, ...record },
          onAck(onReceipt, record.id, device_id),
        );
      });
      return fresh.length;
    },

    /** Closes these users' sockets: all of them, or those of one sign-in or one device. */
    signOut({ user_ids, session_id, device_id }) {
      for (const socket of user_ids.flatMap((id) => [...of(id)])) {
        const { user, device_id: device } = socket.data;
        if ((session_id ?? user.session_id) === user.session_id && (device_id ?? device) === device)
          socket.disconnect(true);
      }
    },

    dropAll: () => everyone().forEach((socket) => socket.conn.close()),
    desk: () => io.to('desk'),
    /** Encodes the message once, however many sockets get it. */
    tell: (sockets, ...message) => sockets.length && io.to(sockets.map((socket) => socket.id)).emit(...message),
    async close() {
      clearInterval(expiry);
      // Closing the transports, unlike disconnecting, makes clients reconnect by themselves.
      io.engine.close();
      await signIns.close();
    },
  };
}
