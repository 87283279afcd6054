const MOST_PIPELINED = 100;
const DRAIN_MS = 20_000;
const SWEEP_MS = 25;

/** Fastify's options for slow senders. Five minutes lets a 10 MB file through on a poor signal. */
export const TIMEOUTS = {
  connectionTimeout: 60_000,
  requestTimeout: 300_000,
  http: { headersTimeout: 20_000, connectionsCheckingInterval: 1000 },
};

/**
 * Counts each connection's unanswered requests. Node starts every request that is pipelined to it, so a connection
 * with too many is dropped. Returns the function that closes the app once the requests under way are answered.
 */
export function watchConnections(app) {
  const { server } = app;
  const connections = new Map();

  server.on('connection', (socket) => {
    connections.set(socket, { unanswered: 0 });
    socket.once('close', () => connections.delete(socket));
  });
  server.on('request', ({ socket }, response) => {
    const connection = connections.get(socket);
    if (++connection.unanswered > MOST_PIPELINED) socket.destroy();
    response.once('close', () => connection.unanswered--);
  });

  // Node alone would wait for every connection that was busy, or had yet to send anything, to time out.
  return async function drain() {
    const deadline = Date.now() + DRAIN_MS;
    const sweep = setInterval(() => {
      if (server.listening) return;
      for (const [socket, { unanswered }] of connections) if (!unanswered || Date.now() > deadline) socket.destroy();
    }, SWEEP_MS);
    await app.close().finally(() => clearInterval(sweep));
  };
}
