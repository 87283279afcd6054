import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { SUITED } from '../matching/rule.js';
import { acknowledge, owedTo } from './deliveries.js';
import { openSockets } from './sockets.js';

const ACK_BATCH_MS = 100;

/** Lets the reply go out, and then any request that came in meanwhile, so that an accept is not held up by a fan-out. */
const afterReplies = () => nextTurn().then(nextTurn);

/** Turns the events of committed transactions, from this process or another, into socket messages. */
export async function openLiveChannel(app, ctx) {
  const report = (error) => ctx.log.error(error);

  // Phones that connect together, as after a restart, are caught up together.
  const arrivals = [];
  const sockets = openSockets(app.server, ctx, (socket) => arrivals.push(socket) === 1 && onEvent({ type: 'arrived' }));

  // Acknowledgements are stored in batches. One lost in a crash only makes its notification go out again.
  let acks = [];
  let ackTimer;
  let storing = Promise.resolve();
  function storeAcks() {
    clearTimeout(ackTimer);
    const batch = acks;
    [acks, ackTimer] = [[], undefined];
    if (batch.length) storing = storing.then(() => acknowledge(ctx, batch)).catch(report);
    return storing;
  }

  // Made apart from `send`, so that waiting for an acknowledgement keeps no record in memory.
  const onAck = (notification_id, device_id) => () => {
    acks.push({ notification_id, device_id });
    ackTimer ??= setTimeout(storeAcks, ACK_BATCH_MS);
  };

  /** Sends each socket what `owed` has for its device, and returns the sockets for which it had nothing. */
  function send(targets, owed) {
    const byDevice = new Map();
    for (const { device_id, record } of owed) {
      if (!byDevice.has(device_id)) byDevice.set(device_id, []);
      byDevice.get(device_id).push(record);
    }
    return targets.filter((socket) => {
      const { user, device_id, sent } = socket.data;
      const records = byDevice.get(device_id)?.filter(({ id, user_id }) => user_id === user.id && !sent.has(id)) ?? [];
      records.forEach((record, index) => {
        sent.add(record.id);
        // `more` counts those that follow at once, so that a phone can sum them up without a timer.
        socket.emit('notification', { ...record, more: records.length - 1 - index }, onAck(record.id, device_id));
      });
      return !records.length;
    });
  }

  async function catchUp(targets) {
    if (!targets.length) return [];
    await storeAcks();
    const devices = targets.map((socket) => socket.data.device_id);
    return send(targets, await owedTo(ctx, devices));
  }

  const refetch = (targets) => sockets.tell(targets, 'jobs:changed');

  async function refresh(targets) {
    await catchUp(targets);
    refetch(targets);
  }

  const suitedTo = async (jobId) =>
    (await all(ctx, sql`select user_id from ${SUITED} as m where m.id = ${jobId}`)).map((row) => row.user_id);

  const handlers = {
    arrived: () => catchUp(arrivals.splice(0)),
    // Those who are owed nothing have alerts off, and still need their lists to change.
    async notified({ user_ids, local }) {
      const targets = sockets.of(user_ids);
      refetch(local ? send(targets, local.owed) : await catchUp(targets));
    },
    changed: ({ user_ids }) => refresh(sockets.of(user_ids)),
    async closed({ job_id, reason, user_ids }) {
      if (!sockets.everyone().length) return;
      sockets.tell(sockets.of(user_ids ?? (await suitedTo(job_id))), 'job:closed', { job_id, reason });
    },
    desk: () => sockets.desk().emit('jobs:changed'),
    reach: ({ job_id }) => sockets.desk().emit('reach:changed', { job_id }),
    signed_out({ user_ids, session_id, device_id }) {
      for (const socket of sockets.of(user_ids)) {
        const { user, device_id: device } = socket.data;
        if ((session_id ?? user.session_id) === user.session_id && (device_id ?? device) === device)
          socket.disconnect(true);
      }
    },
    // Events were missed, sign-outs perhaps among them. Reconnecting checks each token and catches each device up.
    gap() {
      for (const socket of sockets.everyone()) socket.conn.close();
    },
  };

  // One at a time and in order, so that the news that a job has gone cannot overtake its alert.
  let handling = Promise.resolve();
  const onEvent = (event) => {
    handling = handling
      .then(afterReplies)
      .then(() => handlers[event.type](event))
      .catch(report);
  };
  ctx.events.on('event', onEvent);
  await ctx.engine.listen({ onEvent, onGap: () => onEvent({ type: 'gap' }), onError: report });

  app.addHook('preClose', async () => {
    await handling;
    sockets.close();
  });
  app.addHook('onClose', async () => {
    await handling;
    await storeAcks();
  });

  return { storeAcks };
}
