import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';

const CHANNEL = 'supply_teacher_jobs';
const USERS_PER_MESSAGE = 170; // NOTIFY takes 8,000 bytes.
const RECONNECT_MS = 500;
const HEARTBEAT_MS = 10_000;
const LISTENER = { application_name: 'supply-teacher-jobs events', query_timeout: HEARTBEAT_MS };

/** An event as messages of ids alone. Whatever it holds under `local` stays in this process. */
function* messagesOf({ local: _local, user_ids, ...event }) {
  if (!user_ids) yield event;
  for (let start = 0; start < user_ids?.length; start += USERS_PER_MESSAGE) {
    yield { ...event, user_ids: user_ids.slice(start, start + USERS_PER_MESSAGE) };
  }
}

/** Carries events to the other server processes. NOTIFY is part of the transaction, so a commit is never unannounced. */
export function createChannel(connection) {
  const self = randomUUID();
  let client, retry, closed;

  async function connect(handlers) {
    const opening = (client = new pg.Client({ ...connection, ...LISTENER }));
    // A connection that only listens would never notice that the other end has gone without a word.
    const heartbeat = setInterval(() => opening.query('select 1').catch(() => opening.end()), HEARTBEAT_MS);
    opening.on('error', handlers.onError);
    opening.on('notification', ({ payload }) => {
      const { from, event } = JSON.parse(payload);
      if (from !== self) handlers.onEvent(event);
    });
    opening.once('end', () => {
      clearInterval(heartbeat);
      if (!closed) retry = setTimeout(() => connect(handlers).then(handlers.onGap, handlers.onError), RECONNECT_MS);
    });
    await opening.connect();
    await opening.query(`listen ${CHANNEL}`).catch(async (error) => {
      await opening.end();
      throw error;
    });
  }

  return {
    listen: connect,
    async broadcast(trx, events) {
      const messages = events.flatMap((event) => [...messagesOf(event)]);
      if (!messages.length) return;
      const payloads = messages.map((event) => JSON.stringify({ from: self, event }));
      await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(trx);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}
