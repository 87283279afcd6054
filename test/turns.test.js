import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Fastify from 'fastify';
import { takeTurns } from '../server/http/turns.js';

/** A server that notes the order in which its requests are handled. An urgent one then waits for `work()`. */
async function serverWith(t, work = () => {}) {
  const [app, handled] = [Fastify({ forceCloseConnections: true }), []];
  takeTurns(app);
  app.get('/usual', async () => handled.push('usual'));
  app.get('/urgent', { config: { urgent: true } }, async () => (handled.push('urgent'), await work(), ''));
  await app.listen({ port: 0, host: '127.0.0.1' });
  t.after(() => app.close());

  function send(path) {
    const socket = connect(app.server.address().port, '127.0.0.1');
    socket.write(`GET ${path} HTTP/1.1\r\nHost: test\r\n\r\n`);
    return once(socket, 'data').then(() => socket.destroy());
  }
  return { app, handled, send };
}

test('an urgent request on a new connection overtakes those on the connections ahead of it', async (t) => {
  const { handled, send } = await serverWith(t);
  await Promise.all([...Array(100).fill('/usual'), '/urgent'].map(send));
  assert.ok(handled.indexOf('urgent') < 5, `${handled.indexOf('urgent')} went first`);
});

test('others wait for an urgent request, but not for ever', async (t) => {
  let begin, finish;
  const [begun, finished] = [new Promise((resolve) => (begin = resolve)), new Promise((resolve) => (finish = resolve))];
  const { app, handled, send } = await serverWith(t, () => (begin(), finished));
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const urgent = send('/urgent');
  await begun;

  const turn = app.takeTurn().then(() => handled.push('background'));
  for (let turns = 0; turns < 20; turns++) await nextTurn();
  assert.deepEqual(handled, ['urgent']);
  t.mock.timers.runAll();
  t.mock.timers.reset();
  await turn;
  assert.deepEqual(handled, ['urgent', 'background']);
  finish();
  await urgent;
});
