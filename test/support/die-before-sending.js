import { Socket } from 'node:net';

// Loaded into a server with --import, it kills that server as its first notification is about to leave.
const { write } = Socket.prototype;
Socket.prototype.write = function (chunk, ...rest) {
  if (String(chunk).includes('["notification",')) process.kill(process.pid, 'SIGKILL');
  return write.call(this, chunk, ...rest);
};
