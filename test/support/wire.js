import { once } from 'node:events';
import { connect } from 'node:net';

/** A plain connection to the server, for requests that no HTTP client would send. `closed` gives all that came back. */
export async function openWire(url) {
  const socket = connect(new URL(url).port, '127.0.0.1');
  await once(socket, 'connect');
  let received = '';
  socket.on('data', (chunk) => (received += chunk)).on('error', () => {});
  const closed = new Promise((resolve) => socket.once('close', () => resolve(received)));
  return { write: (text) => socket.write(text), received: () => received, closed };
}

export const headOf = (line, headers) =>
  [`${line} HTTP/1.1`, 'host: localhost', ...Object.entries(headers ?? {}).map((pair) => pair.join(': ')), '\r\n'].join(
    '\r\n',
  );
