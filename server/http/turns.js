import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

// So that a flood of connections slows the other work, and cannot stop it.
const MOST_AHEAD = 500;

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

/**
 * Starts one request in each turn of the event loop, unless its route is `urgent`. However many are waiting, a post, an
 * accept or an alert is then held up by one of them at most. Background work joins that queue by `await app.takeTurn()`,
 * or goes ahead of it by `await app.quietTurn()`.
 */
export function takeTurns(app) {
  const [inTurn, quietTurn] = [pLimit(1), quietTurnOf(app.server)];
  const takeTurn = () => inTurn(quietTurn);
  app.decorate('quietTurn', quietTurn).decorate('takeTurn', takeTurn);

  app.addHook('onRequest', async (request) => {
    if (!request.routeOptions.config.urgent) await takeTurn();
  });
  // A request whose sender has gone is still in the queue, and still needs the database.
  app.addHook('onClose', takeTurn);
}
