import { sql } from 'kysely';
import pLimit from 'p-limit';
import { all, distinct } from '../db/queries.js';
import { NOT_HAD } from './owed.js';

const BATCH_MS = 100;

const keyOf = (receipt) => receipt.notification_id + receipt.device_id;

/**
 * Notes that devices have these notifications, each `{notification_id, device_id}`. A receipt is stored only while
 * another of the user's devices is still owed the same one. A repeat changes nothing.
 */
export async function storeReceipts(tx, receipts) {
  const [ids, received] = [tx.anyOf(distinct(receipts, 'notification_id')), new Set(receipts.map(keyOf))];
  const owed = await all(
    tx,
    sql`select n.id as notification_id, d.id as device_id from notifications n join devices d on d.user_id = n.user_id
      where n.id ${ids} and n.owed_until is not null and ${NOT_HAD}`,
  );
  const stillOwed = owed.filter((each) => !received.has(keyOf(each)));
  const delivered = await all(
    tx,
    sql`update notifications set delivered_at = coalesce(delivered_at, ${tx.now()}),
        owed_until = case when id ${tx.anyOf(distinct(stillOwed, 'notification_id'))} then owed_until end
      where id ${ids} returning id, job_id, owed_until`,
  );
  const wanted = new Set(delivered.filter((row) => row.owed_until).map((row) => row.id));
  const kept = receipts.filter((receipt) => wanted.has(receipt.notification_id));
  await tx.insertMany('receipts', kept, 'on conflict do nothing');
  for (const job_id of distinct(delivered, 'job_id')) if (job_id) tx.publish({ type: 'reach', job_id });
}

/** Gathers the sockets' receipts, to store them together. One lost in a crash only makes its notification go again. */
export function batchReceipts(ctx) {
  const inTurn = pLimit(1);
  const waiting = [];
  let batch = [];
  let timer;

  const store = () =>
    inTurn(async () => {
      clearTimeout(timer);
      timer = undefined;
      batch = waiting.splice(0);
      if (batch.length) await ctx.write((tx) => storeReceipts(tx, batch)).catch((error) => ctx.log.error(error));
      batch = [];
    });

  return {
    store,
    /** Call it before reading what these devices are owed. It waits only if some of their own receipts are not yet stored. */
    async storeFor(deviceIds) {
      const asking = new Set(deviceIds);
      if ([...batch, ...waiting].some((receipt) => asking.has(receipt.device_id))) await store();
    },
    add(receipt) {
      waiting.push(receipt);
      timer ??= setTimeout(store, BATCH_MS);
    },
  };
}
