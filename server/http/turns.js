import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

/**
 * Starts one request in each turn of the event loop, unless its route is `urgent`. However many are waiting, a post, an
 * accept or an alert is then held up by one of them at most.
 */
export function takeTurns(app) {
  const inTurn = pLimit(1);
  app.addHook('onRequest', async (request) => {
    if (!request.routeOptions.config.urgent) await inTurn(nextTurn);
  });
}
