import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

// So that a flood of connections slows the other work, and cannot stop it.
const MOST_AHEAD = 500;

// So that an urgent request which is stuck, or is sending a file, holds up no other for long.
const LONGEST_HOLD_MS = 100;

const isUrgent = (request) => request.routeOptions.config.urgent;

/**
 * Node takes in one new connection in each turn of the event loop, and any of those still waiting may bring an accept.
 * The function that this returns resolves in the next turn that finds none, so that they go ahead of slower work.
 */
function quietTurnOf(server) {
  let connected, arriving;

  async function untilNoneConnects() {
    await nextTurn();
    for (let ahead = 0; connected && ahead < MOST_AHEAD; ahead++) {
      connected = false;
      await nextTurn();
    }
    arriving = undefined;
  }

  server.on('connection', () => {
    connected = true;
    arriving ??= untilNoneConnects();
  });
  return () => nextTurn().then(() => arriving);
}

/** The urgent requests that are being handled, as promises. On PostgreSQL each needs many turns, for its queries. */
function urgentIn(app) {
  const underWay = new Set();
  app.addHook('preHandler', async (request, reply) => {
    if (!isUrgent(request)) return;
    const answered = new Promise((resolve) => {
      reply.raw.once('close', resolve);
      setTimeout(resolve, LONGEST_HOLD_MS);
    }).then(() => underWay.delete(answered));
    underWay.add(answered);
  });
  return underWay;
}

/**
 * Requests whose route is not `urgent` start one to a turn of the event loop, after the urgent ones under way. However
 * many are waiting, a post, an accept or an alert is then held up by one of them at most. Background work joins that
 * queue by `await app.takeTurn()`, or goes ahead of it by `await app.quietTurn()`.
 */
export function takeTurns(app) {
  const [inTurn, quietTurn, urgent] = [pLimit(1), quietTurnOf(app.server), urgentIn(app)];
  const takeTurn = () => inTurn(() => Promise.all(urgent).then(quietTurn));
  app.decorate('quietTurn', quietTurn).decorate('takeTurn', takeTurn);

  app.addHook('onRequest', async (request) => {
    if (!isUrgent(request)) await takeTurn();
  });
  // A request whose sender has gone is still in the queue, and still needs the database.
  app.addHook('onClose', takeTurn);
}
