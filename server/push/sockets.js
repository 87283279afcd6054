import { Server } from 'socket.io';
import { userOfToken } from '../accounts/sessions.js';
import { deviceId } from './devices.js';

const SOCKETS_PER_USER = 20;
const EXPIRY_CHECK_MS = 1000;
const NONE = new Set();

/** Who is connected. A socket is let in with a valid access token, and closed when that token expires. */
export function openSockets(httpServer, ctx, onConnect) {
  const io = new Server(httpServer, { transports: ['websocket'], serveClient: false, maxHttpBufferSize: 4096 });
  // No message holds binary data, and searching each for it takes a tenth of the time that sending does.
  io.encoder.encode = (packet) => [io.encoder.encodeAsString(packet)];
  const byUser = new Map();
  const of = (userId) => byUser.get(userId) ?? NONE;

  async function refusal(socket) {
    const { token, device_id } = socket.handshake.auth;
    if (typeof device_id !== 'string' || !deviceId.isValidSync(device_id)) return 'invalid';
    const user = typeof token === 'string' && (await userOfToken(ctx, token));
    if (!user) return 'unauthorized';
    socket.data = { user, device_id, sent: new Set() };
  }

  // Socket.IO would look up every sign-in that one connection sends. The app sends one, and reconnects for another.
  const asked = new WeakSet();

  io.use(async (socket, next) => {
    if (asked.has(socket.conn)) return socket.conn.close();
    asked.add(socket.conn);
    const code = await refusal(socket).catch((error) => {
      ctx.log.error(error);
      return 'server_error';
    });
    if (code) return next(new Error(code));
    next(of(socket.data.user.id).size >= SOCKETS_PER_USER ? new Error('too_often') : undefined);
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

  return {
    everyone,
    of: (userIds) => userIds.flatMap((id) => [...of(id)]),
    desk: () => io.to('desk'),
    /** Encodes the message once, however many sockets get it. */
    tell: (sockets, ...message) => sockets.length && io.to(sockets.map((socket) => socket.id)).emit(...message),
    close() {
      clearInterval(expiry);
      // Closing the transports, unlike disconnecting, makes clients reconnect by themselves.
      io.engine.close();
    },
  };
}
