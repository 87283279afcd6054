import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { openSmtp } from './smtp.js';

// Small, so that urgent mail never waits long behind a slow server, and a crash repeats little.
const BATCH = 20;

async function compose(tx, writers, rows) {
  const users = await all(tx, sql`select * from users where id ${tx.anyOf(rows.map((row) => row.user_id))}`);
  const orders = rows.map((row) => ({ row, ...row.details, user: users.find((user) => user.id === row.user_id) }));
  const messages = [];
  for (const [kind, { write }] of Object.entries(writers)) {
    const mine = orders.filter(({ row, user }) => user && row.kind === kind);
    for (const [index, message] of (mine.length ? await write(tx, mine) : []).entries()) {
      const { row, user } = mine[index];
      if (message) messages.push({ ...message, row, id: row.key, to: user.email });
    }
  }
  return messages.sort((a, b) => a.row.priority - b.row.priority);
}

/**
 * The errand that sends queued mail. `writers` has, for each kind:
 * - `write(tx, orders)`, which gives `{subject, text, headers?}` for each `{user, ...details}`, or nothing to drop it;
 * - optionally `record(tx, {sent, unsent})`, given those messages once it is known that they went, or did not.
 */
export const mailErrand = (writers) => ({
  open(ctx) {
    if (!ctx.config.mail) return undefined;
    const smtp = openSmtp(ctx.config);

    async function run(rows) {
      const messages = await ctx.write((tx) => compose(tx, writers, rows));
      const { failures, outage } = await smtp.sendAll(messages);
      if (outage) ctx.log.warn(outage);

      const sent = messages.filter((message) => !failures.some((failure) => failure.message === message));
      const unsent = failures.filter((failure) => !failure.maybeDone).map((failure) => failure.message);
      async function record(tx) {
        for (const [kind, writer] of Object.entries(writers)) {
          const isMine = ({ row }) => row.kind === kind;
          await writer.record?.(tx, { sent: sent.filter(isMine), unsent: unsent.filter(isMine) });
        }
      }
      return {
        failures: failures.map(({ message, ...failure }) => ({ ...failure, row: message.row })),
        outage,
        record,
      };
    }

    return { batch: BATCH, run, close: smtp.close };
  },
});
