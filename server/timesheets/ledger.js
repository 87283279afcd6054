import { sql } from 'kysely';
import { isSettled } from '../../rules/claims.js';
import { all, first } from '../db/queries.js';

// One pay run is always open, and each decision writes its day's line into it. Closing therefore moves no lines, and is
// one short transaction however many there are. A closed run's lines change only by losing a deleted account.
//
// A line has its day's `settled_hours`, which are null while the decision is taken back, and what earlier runs
// `paid_before`. A timesheet approved before there were pay runs starts in the first, with `hours_at_upgrade`: those
// count as paid if the day is no later than that run's `paid_up_to`.
//
// The ledger's one row has the open run's number, and a `version` that rises whenever what is to pay changes.

export const readLedger = async (ctx) => (await first(ctx, sql`select * from ledger`)) ?? { open_run: 1, version: 1 };

/** Whatever may write a line takes this first, before any timesheet. */
export const lockLedger = (tx) =>
  first(
    tx,
    sql`insert into ledger values (1, 1, 1) on conflict (id) do update set version = ledger.version returning *`,
  );

/** Notes a change to what is to pay. Closing moves the open run on by 1, and undoing by -1. */
export const reviseLedger = (tx, runs = 0) =>
  sql`update ledger set version = version + 1, open_run = open_run + ${runs}`.execute(tx.db);

/** What a line pays, and why it stands out if it does. `opened_at` is when the run before its own was closed. */
export function paymentOn(line, { paid_up_to, opened_at }) {
  const inPaidDates = paid_up_to && line.date <= paid_up_to;
  const paid_before = (inPaidDates && line.hours_at_upgrade) || line.paid_before;
  const late = inPaidDates || (opened_at && line.ends_at <= opened_at);
  return {
    paid_before,
    hours: (line.settled_hours ?? paid_before) - paid_before,
    mark: (paid_before && 'correction') || (late && 'late') || null,
  };
}

/** Oldest first. One that is still to pay has a null `sent_at`. */
async function paymentsWhere(ctx, condition) {
  const lines = await all(
    ctx,
    sql`select l.*, r.paid_up_to, r.closed_at as sent_at, earlier.closed_at as opened_at from pay_lines l
      left join pay_runs r on r.number = l.pay_run left join pay_runs earlier on earlier.number = l.pay_run - 1
      where ${condition} order by l.pay_run, l.ends_at`,
  );
  return lines.map((line) => ({ ...line, ...paymentOn(line, line) }));
}

export const paymentsFor = async (ctx, jobIds) =>
  (await paymentsWhere(ctx, sql`l.job_id ${ctx.anyOf(jobIds)}`)).filter((payment) => payment.hours);

/** What closed runs have paid a teacher. */
export const paymentsTo = async (ctx, userId) =>
  (await paymentsWhere(ctx, sql`l.user_id = ${userId}`)).filter((payment) => payment.hours && payment.sent_at);

const OF_DAY = ['ends_at', 'job_id', 'user_id', 'date'];
const OF_DECISION = ['school_name', 'actual_start', 'actual_end', 'break_min', 'settled_hours'];
const OF_LINE = [...OF_DAY, ...OF_DECISION, 'paid_before'];
const DECIDED_AGAIN = `on conflict (pay_run, ends_at, job_id) do update
  set ${OF_DECISION.map((name) => `${name} = excluded.${name}`)}`;

/** Brings the open run into line with a day that has just been decided. */
export async function enterDecision(tx, { open_run: pay_run }, day) {
  const last = (await paymentsWhere(tx, sql`l.job_id = ${day.job_id}`)).at(-1);
  const settled_hours = isSettled(day.status) ? day.hours : null;
  if (!last && !settled_hours) return;

  const replaced = last?.pay_run === pay_run && last;
  const paid_before = last ? last.paid_before + (replaced ? 0 : last.hours) : 0;
  const line = { ...day, settled_hours, paid_before };
  const columns = Object.fromEntries(OF_LINE.map((name) => [name, line[name]]));
  await tx.insertMany('pay_lines', [{ pay_run, ...columns }], DECIDED_AGAIN);
  await sql`insert into payees select open_run, u.id, coalesce(name, ''), email from ledger, users u
    where u.id = ${day.user_id} on conflict do nothing`.execute(tx.db);
  if (replaced.hours || paymentOn(line, {}).hours || replaced.hours_at_upgrade) await reviseLedger(tx);
}

/** Opens the latest closed run again, with what has been decided since it was closed. */
export async function reopenLatest(tx, { open_run }) {
  for (const [table, columns, onConflict] of [
    ['pay_lines', OF_LINE, DECIDED_AGAIN],
    ['payees', ['user_id', 'name', 'email'], 'on conflict do nothing'],
  ]) {
    const [rows, names] = [sql`${sql.table(table)} where pay_run = ${open_run}`, sql.raw(columns.join())];
    await sql`insert into ${sql.table(table)} (pay_run, ${names})
      select pay_run - 1, ${names} from ${rows} ${sql.raw(onConflict)}`.execute(tx.db);
    await sql`delete from ${rows}`.execute(tx.db);
  }
  await reviseLedger(tx, -1);
}
