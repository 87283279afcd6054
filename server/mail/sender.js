import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { minutesAfter } from '../../rules/time.js';
import { all, first, groupBy } from '../db/queries.js';
import { retryAt } from '../due/schedule.js';
import { IN_ORDER } from './outbox.js';
import { endTurn, mustWait, noteWorking, pause, takeTurn } from './server-state.js';
import { openSmtp } from './smtp.js';

// A row leaves the outbox once its message has gone, so after a crash it may go again. Its `begun` counts the tries that
// may have arrived, and its `attempts` the refusals that were of it alone.

// Small, so that urgent mail never waits long behind a slow server, and a crash repeats little.
const BATCH = 20;
const RENEW_MS = 5000;
// About two days.
const MOST_ATTEMPTS = 100;

const these = (ctx, rows) => sql`id ${ctx.anyOf(rows.map((row) => row.id))}`;

// A retry that is more than an hour off was set by a clock that has since been put back.
const isDue = (ctx, writers) =>
  sql`o.kind ${ctx.anyOf(Object.keys(writers))}
    and (o.retry_at is null or o.retry_at <= ${ctx.now()} or o.retry_at > ${minutesAfter(ctx.now(), 60)})`;

/** The messages for rows of one kind. Marking the rows first makes this wait for a change of address under way. */
async function compose(tx, { writeAll, toUnconfirmed }, chosen) {
  const rows = await all(tx, sql`update outbox set begun = begun + 1 where ${these(tx, chosen)} returning *`);
  const users = await all(tx, sql`select * from users where id ${tx.anyOf(rows.flatMap((row) => row.user_id ?? []))}`);
  const orders = rows
    .map((row) => {
      const user = users.find(({ id }) => id === row.user_id);
      return { row, user, queued_at: row.queued_at, ...JSON.parse(row.details) };
    })
    .filter(({ row, user }) => !row.user_id || user?.email_confirmed_at || (user && toUnconfirmed));
  const written = orders.length ? await writeAll(tx, orders) : [];
  return orders.flatMap((order, index) =>
    written[index] ? { to: order.user?.email, ...written[index], id: order.row.id, order } : [],
  );
}

/** A refusal stays on the person until a message to them goes. */
async function noteAddresses(tx, sent, failures) {
  const changes = [
    ...sent.map(({ order, to }) => ({ user: order.user, to, reason: null })),
    ...[...failures].flatMap(([{ order, to }, { ofAddress, reason }]) =>
      ofAddress ? { user: order.user, to, reason } : [],
    ),
  ].filter(({ user, reason }) => user && user.mail_refusal !== reason);
  for (const { user, to, reason } of changes) {
    await sql`update users set mail_refusal = ${reason} where id = ${user.id} and email = ${to}`.execute(tx.db);
    tx.publish({ type: 'changed', user_ids: [user.id] });
  }
  if (changes.length) tx.publish({ type: 'desk' });
}

const isGivenUp = (row, { state, final }) => !state && (final || row.attempts >= MOST_ATTEMPTS);

const postpone = (tx, row) =>
  sql`update outbox set attempts = attempts + 1, retry_at = ${retryAt(tx, row.attempts)}
    where id = ${row.id}`.execute(tx.db);

async function settle(tx, writers, { rows, messages, failures, outage }) {
  const sent = messages.filter((message) => !failures.has(message));
  const failed = [...failures].map(([message, failure]) => ({ ...message, failure, reason: failure.reason }));
  const unsent = failed.filter(({ failure }) => !failure.maybeSent);
  const refused = failed.filter(({ order, failure }) => isGivenUp(order.row, failure));
  const kept = failed.filter((message) => !refused.includes(message));

  await sql`delete from outbox where ${these(tx, rows)} and not ${these(tx, kept)}`.execute(tx.db);
  await sql`update outbox set begun = begun - 1 where ${these(tx, unsent)}`.execute(tx.db);
  for (const { order, failure } of kept) if (!failure.state) await postpone(tx, order.row);
  await noteAddresses(tx, sent, failures);

  const answered = sent.length || (messages.length && !outage);
  // With nothing left to send, nobody would learn that the server had recovered.
  if (answered || !(await first(tx, sql`select 1 from outbox limit 1`))) await noteWorking(tx);
  if (outage) await pause(tx, outage);

  for (const kind of new Set(messages.map(({ order }) => order.row.kind))) {
    const mine = (some) => some.filter(({ order }) => order.row.kind === kind);
    await writers[kind].record?.(tx, { sent: mine(sent), unsent: mine(unsent), refused: mine(refused) });
  }
}

/** The errand that sends the outbox. */
function sendMail(ctx, writers) {
  if (!ctx.config.mail) return undefined;
  const smtp = openSmtp(ctx.config);
  const sender = { id: newId(), started: true };
  const hasTurn = () => ctx.write((tx) => takeTurn(tx, sender));
  const log = (error) => ctx.log.error(error);

  /** A kind whose writer throws waits by itself, and holds up no other. */
  async function writeBatch() {
    const chosen = await all(
      ctx,
      sql`select o.id, o.kind, o.attempts from outbox o where ${isDue(ctx, writers)} ${IN_ORDER} limit ${sql.lit(BATCH)}`,
    );
    const [rows, messages] = [[], []];
    for (const [kind, mine] of groupBy(chosen, (row) => row.kind)) {
      try {
        messages.push(...(await ctx.write((tx) => compose(tx, writers[kind], mine))));
        rows.push(...mine);
      } catch (error) {
        log(error);
        for (const row of mine) await ctx.write((tx) => postpone(tx, row));
      }
    }
    return { rows, messages: chosen.flatMap((row) => messages.filter(({ id }) => id === row.id)) };
  }

  async function sendBatch() {
    let renewing;
    const renew = () => (renewing = hasTurn().catch(log));
    const timer = setInterval(renew, RENEW_MS);
    try {
      const batch = await writeBatch();
      return { ...batch, ...(await smtp.sendAll(batch.messages)) };
    } finally {
      clearInterval(timer);
      await renewing;
    }
  }

  return {
    async step() {
      if (await mustWait(ctx, sender)) return false;
      if (!(await first(ctx, sql`select 1 from outbox o where ${isDue(ctx, writers)} limit 1`))) return smtp.rest();
      if (!(await hasTurn())) return false;
      sender.started = false;
      const outcome = await sendBatch();
      if (outcome.outage) ctx.log[outcome.outage.state === 'throttled' ? 'info' : 'warn'](outcome.outage.reason);
      await ctx.write((tx) => settle(tx, writers, outcome));
      return true;
    },
    interrupt: smtp.close,
    close: () => sender.started || ctx.write((tx) => endTurn(tx, sender)).catch(log),
  };
}

async function oneByOne(write, tx, orders) {
  const messages = [];
  for (const order of orders) messages.push(await write(tx, order));
  return messages;
}

/**
 * A kind of mail, to list among a feature's tasks under the name that it is queued with.
 * - `write(tx, order)` runs at each try, for `{user, queued_at, ...details}`. It gives nothing to drop the message, or
 *   `{subject, text, to?, headers?, attachments?}`. `writeAll(tx, orders)` does the same for many at once.
 * - `record(tx, {sent, unsent, refused})` is given those messages, each with its `order`: the ones that went, that surely
 *   did not, and that are given up for a `reason`.
 * - Without `toUnconfirmed`, nothing goes to a user who has not confirmed their address.
 */
export const mailKind = ({ write, ...writer }) => ({
  errand: sendMail,
  writeAll: (tx, orders) => oneByOne(write, tx, orders),
  ...writer,
});
