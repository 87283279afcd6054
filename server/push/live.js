import { createBacklog } from './backlog.js';
import { batchReceipts } from './receipts.js';
import { createRelay } from './relay.js';
import { openSockets } from './sockets.js';

/** Opens the sockets, and keeps them told of what commits in any process. Returns the receipts not yet stored. */
export async function openLiveChannel(app, ctx) {
  const report = (error) => ctx.log.error(error);
  const receipts = batchReceipts(ctx);
  const sockets = openSockets(app, ctx, (socket) => backlog.add({ type: 'arrived', socket }));
  const backlog = createBacklog(createRelay(ctx.urgent, sockets, receipts), report, app.quietTurn);

  ctx.events.on('event', backlog.add);
  await ctx.engine.listen({ onEvent: backlog.add, onGap: () => backlog.add({ type: 'gap' }), onError: report });

  app.addHook('preClose', async () => {
    await backlog.close();
    await sockets.close();
  });
  app.addHook('onClose', async () => {
    await receipts.store();
    await backlog.close();
  });
  return receipts;
}
