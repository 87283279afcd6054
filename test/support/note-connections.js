import { Socket } from 'node:net';

// Loaded into a server process with --import. It prints where each connection that the process opens is going.

const { connect } = Socket.prototype;
Socket.prototype.connect = function (...args) {
  const [target, name] = args.flat();
  console.log(`Connecting to ${target.host ?? name}:${target.port ?? target}`);
  return connect.apply(this, args);
};
console.log('Noting connections');
