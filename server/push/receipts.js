import { sql } from 'kysely';
import pLimit from 'p-limit';
import { all } from '../db/queries.js';

const BATCH_MS = 100;

/** Notes that devices have these notifications, each `{notification_id, device_id}`. A repeat changes nothing. */
export async function storeReceipts(tx, receipts) {
  const delivered = await all(
    tx,
    sql`update notifications set delivered_at = coalesce(delivered_at, ${tx.now()})
      where id ${tx.anyOf(receipts.map((receipt) => receipt.notification_id))} returning id, job_id`,
  );
  // A notice may have been replaced since it was sent.
  const stored = new Set(delivered.map((row) => row.id));
  const kept = receipts.filter((receipt) => stored.has(receipt.notification_id));
  await tx.insertMany('receipts', kept, 'on conflict do nothing');
  for (const job_id of new Set(delivered.map((row) => row.job_id))) if (job_id) tx.publish({ type: 'reach', job_id });
}

/** Gathers the sockets' receipts, to store them together. One lost in a crash only makes its notification go again. */
export function batchReceipts(ctx) {
  const inTurn = pLimit(1);
  const waiting = [];
  let timer;

  const store = () =>
    inTurn(async () => {
      clearTimeout(timer);
      timer = undefined;
      const batch = waiting.splice(0);
      if (batch.length) await ctx.write((tx) => storeReceipts(tx, batch)).catch((error) => ctx.log.error(error));
    });

  return {
    store,
    add(receipt) {
      waiting.push(receipt);
      timer ??= setTimeout(store, BATCH_MS);
    },
  };
}
