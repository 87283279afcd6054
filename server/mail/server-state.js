import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { first } from '../db/queries.js';

// The one row of `mail_server`. A mail server's limits are for the whole agency, so one process, the `sender`, has the
// turn until `free_at`. With no sender, `free_at` is the end of a pause that all keep, for the reason in `state`.

const TURN_MINUTES = 0.25;

/** In minutes, for each state: the shortest and longest pause, and how long it lasts before coordinators are told. */
const STATES = {
  throttled: { least: 5 / 60, most: 2, toldAfter: 3 },
  down: { least: 5 / 60, most: 2, toldAfter: 1 },
  allowance_spent: { least: 10, most: 30, toldAfter: 0 },
  // Repeating a refused sign-in can lock the mailbox.
  sign_in_refused: { least: 15, most: 60, toldAfter: 0 },
};

/** Whether trouble has outlasted a hiccup. */
export const hasLasted = (ctx, { state, failing_since }) =>
  minutesAfter(failing_since, STATES[state].toldAfter) <= ctx.now();

/**
 * Whether this sender may take the turn. One that has just `started` skips a pause, since its settings may be new. A
 * time beyond the longest pause was written by a clock that has since been put back.
 */
const isFreeFor = (ctx, { id, started }) =>
  sql`(coalesce(mail_server.sender, ${started ? id : ''}) = ${id} or mail_server.free_at <= ${ctx.now()}
    or mail_server.free_at > ${minutesAfter(ctx.now(), STATES.sign_in_refused.most)})`;

export const mustWait = (ctx, sender) => first(ctx, sql`select 1 from mail_server where not ${isFreeFor(ctx, sender)}`);

/** Takes or renews the turn. Gives nothing if it is not to be had. */
export const takeTurn = (tx, sender) =>
  first(
    tx,
    sql`insert into mail_server (id, sender, free_at) values (1, ${sender.id}, ${minutesAfter(tx.now(), TURN_MINUTES)})
      on conflict (id) do update set sender = excluded.sender, free_at = excluded.free_at
      where ${isFreeFor(tx, sender)} returning id`,
  );

export const endTurn = (tx, sender) =>
  sql`update mail_server set sender = null, free_at = ${tx.now()} where sender = ${sender.id}`.execute(tx.db);

export const endPause = (tx) => sql`update mail_server set free_at = ${tx.now()} where sender is null`.execute(tx.db);

export async function noteWorking(tx) {
  const server = await first(tx, sql`select * from mail_server where state is not null`);
  if (!server) return;
  await sql`update mail_server set state = null, failing_since = null, reason = null`.execute(tx.db);
  if (hasLasted(tx, server)) tx.publish({ type: 'desk' });
}

/** Pauses for a tenth of the time already waited, so that little is lost however long the server's limit lasts. */
export async function pause(tx, { state, reason }) {
  const now = tx.now();
  const { least, most } = STATES[state];
  const earlier = await first(tx, sql`select failing_since from mail_server where failing_since < ${now}`);
  const since = earlier?.failing_since ?? now;
  const minutes = Math.min(Math.max((Date.parse(now) - Date.parse(since)) / 600_000, least), most);
  await sql`update mail_server set sender = null, free_at = ${minutesAfter(now, minutes)}, state = ${state},
    failing_since = ${since}, reason = ${reason}`.execute(tx.db);
  if (hasLasted(tx, { state, failing_since: since })) tx.publish({ type: 'desk' });
}
