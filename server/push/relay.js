import { jobRows } from '../matching/views.js';
import { freshRecords } from './alerts.js';
import { offeredTo } from './offered.js';
import { owedTo } from './owed.js';

// Turns the events of committed transactions, from this process or another, into socket messages.
//
//   notified {user_ids, local?}            They may be owed something.
//   changed {user_ids}                     Their lists are out of date.
//   closed {job_id, reason, user_ids}      An offer has gone for these.
//   closed {job_id, reason}                It has gone for all who had it.
//   desk, reach {job_id}                   Coordinators' screens are out of date.
//   signed_out, gap, arrived               Sockets are to be closed, or one has opened.
//
// Offers are withdrawn first, and what is owed is read from the database after that. So whatever order events come in,
// an alert that has gone stale is either not sent or is followed by its withdrawal.

// A crowd that connects together is caught up in rounds, so that a post or an accept waits for one round at most.
const ARRIVALS_PER_ROUND = 250;

export function createRelay(ctx, sockets, receipts) {
  /** Sends each socket the records that `recordsFor` gives it, and returns the sockets for which there were none. */
  const send = (targets, recordsFor) =>
    targets.filter((socket) => !sockets.send(socket, recordsFor(socket.data), receipts.add));

  /** A job's new alerts need not be read back by the process that stored them, unless the job has changed since. */
  async function sendFresh({ user_ids, local: { job, stored } }) {
    const [row] = await jobRows(ctx, [job.id]);
    if (row.revision !== job.revision) return undefined;
    const recordsFor = freshRecords(row, stored, ctx.now());
    return send(sockets.of(user_ids), ({ user }) => recordsFor(user.id));
  }

  async function sendOwed(targets) {
    if (!targets.length) return [];
    const devices = new Map(targets.map((socket) => [socket.data.device_id, []]));
    const holders = targets.map((socket) => socket.data);
    for (const { device_id, record } of await owedTo(ctx, holders)) devices.get(device_id).push(record);
    return send(targets, ({ device_id }) => devices.get(device_id));
  }

  async function withdraw(closed) {
    const forAll = closed.filter((event) => !event.user_ids).map((event) => event.job_id);
    const offered = await offeredTo(ctx, forAll, sockets.userIds());
    for (const { job_id, reason, user_ids } of closed)
      sockets.tell(sockets.of(user_ids ?? [...offered.get(job_id)]), 'job:closed', { job_id, reason });
  }

  return async function relay(events) {
    const of = (type) => events.filter((event) => event.type === type);
    // Events were missed, sign-outs perhaps among them. Reconnecting checks each token and catches each device up.
    if (of('gap').length) sockets.dropAll();
    of('signed_out').forEach(sockets.signOut);
    if (!sockets.any()) return [];

    // Those who turn out to be owed nothing have alerts off, and still need their lists to change.
    const outOfDate = new Set(sockets.of(of('changed').flatMap((event) => event.user_ids)));
    const noteUnsent = (unsent) => unsent.forEach((socket) => outOfDate.add(socket));

    const closed = of('closed');
    const toRead = [];
    for (const event of of('notified')) {
      const fresh = event.local && !closed.some(({ job_id }) => job_id === event.local.job.id);
      const unsent = fresh && (await sendFresh(event));
      if (unsent) noteUnsent(unsent);
      else toRead.push(event);
    }
    await withdraw(closed);

    noteUnsent(await sendOwed(sockets.of([...new Set(toRead.flatMap((event) => event.user_ids))])));
    sockets.tell([...outOfDate], 'jobs:changed');

    if (of('desk').length) sockets.desk().emit('jobs:changed');
    for (const job_id of new Set(of('reach').map((event) => event.job_id)))
      sockets.desk().emit('reach:changed', { job_id });

    const arrivals = of('arrived');
    const round = arrivals.splice(0, ARRIVALS_PER_ROUND).map((event) => event.socket);
    if (round.length) await receipts.storeFor(round.map((socket) => socket.data.device_id));
    await sendOwed(round);
    return arrivals;
  };
}
