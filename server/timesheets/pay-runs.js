import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { ASK_PAID_UP_TO } from '../../rules/claims.js';
import { all, first, page } from '../db/queries.js';
import { conflict, found, invalid, refuseIfStale } from '../errors.js';
import { lockLedger, reopenLatest, reviseLedger } from './ledger.js';
import { announce } from './news.js';

const RUNS = sql`select r.*, coalesce(c.name, c.email) as closed_by_name
  from pay_runs r left join users c on c.id = r.closed_by`;

export const payRun = async (ctx, id) => found(await first(ctx, sql`${RUNS} where r.id = ${id}`), 'pay run');

export const listPayRuns = (ctx, query) =>
  page(ctx, RUNS, { ...query, order: { number: 'integer' }, newestFirst: true });

async function announceRun(tx, number) {
  const payees = await all(tx, sql`select user_id from payees where pay_run = ${number}`);
  announce(
    tx,
    payees.map((payee) => payee.user_id),
  );
}

/** `run` is what openRun() gave just before, since reading a large one would keep the transaction open too long. */
export async function closePayRun(tx, closed_by, { version, paid_up_to, key }, run) {
  const ledger = await lockLedger(tx);
  // A key that is used again next week must not bring back this week's run.
  const idempotency_key = key && `${version} ${key}`;
  const earlier = await first(
    tx,
    sql`${RUNS} where r.closed_by = ${closed_by} and r.idempotency_key = ${idempotency_key}`,
  );
  if (earlier) return earlier;

  const { number, hours, days, teachers, asks_paid_up_to } = run;
  if (asks_paid_up_to && paid_up_to === undefined) throw invalid({ paid_up_to: ASK_PAID_UP_TO });
  for (const seen of [version, run.version])
    refuseIfStale(seen, ledger.version, 'What is to pay has changed since you opened this. Check it again');
  if (!days && !asks_paid_up_to) throw conflict('nothing_to_pay', 'There is nothing to pay');

  const closing = { id: newId(), closed_by, closed_at: tx.now(), idempotency_key };
  await tx.insertMany('pay_runs', [
    { ...closing, number, hours, days, teachers, paid_up_to: asks_paid_up_to ? paid_up_to : null },
  ]);
  await sql`update payees set name = coalesce(u.name, ''), email = u.email from users u
    where pay_run = ${number} and u.id = user_id and (u.name <> payees.name or u.email <> payees.email)`.execute(tx.db);
  await reviseLedger(tx, 1);
  await announceRun(tx, number);
  return payRun(tx, closing.id);
}

export async function undoPayRun(tx, id) {
  const ledger = await lockLedger(tx);
  const { number } = await payRun(tx, id);
  if (number !== ledger.open_run - 1) throw conflict('not_latest', 'Only the latest pay run can be undone');
  await tx.db.deleteFrom('pay_runs').where('id', '=', id).execute();
  await announceRun(tx, number);
  await reopenLatest(tx, ledger);
}
