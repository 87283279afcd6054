import { sql } from 'kysely';
import { londonDate } from '../../rules/time.js';
import { all } from '../db/queries.js';
import { searchable } from '../db/search.js';
import { invalid } from '../errors.js';
import { batchesOf } from './batches.js';
import { BOOKED, missingAt } from './days.js';
import { paymentOn, readLedger } from './ledger.js';

// Reading a pay run, open or closed. A `run` is its row in pay_runs, or for the open one `{number, paid_up_to}`.

/** A run's lines with their payments, in batches. A closed run has people's names as they were when it closed. */
export async function* linesOf(ctx, run) {
  const [earlier] = await all(ctx, sql`select closed_at from pay_runs where number = ${run.number - 1}`);
  const terms = { paid_up_to: run.paid_up_to, opened_at: earlier?.closed_at };
  const person = run.closed_at
    ? sql`payees p on p.pay_run = l.pay_run and p.user_id = l.user_id`
    : sql`users p on p.id = l.user_id`;
  const select = sql`select l.*, p.name, p.email from pay_lines l left join ${person} where l.pay_run = ${run.number}`;
  for await (const lines of batchesOf(ctx, select))
    yield lines.map((line) => Object.assign(line, paymentOn(line, terms)));
}

const sumOf = (rows, name) => rows.reduce((sum, row) => sum + row[name], 0);

/** Each teacher's total in a run as `items`, by name, and everyone's. Deleted accounts share the last. */
export async function totalsOf(ctx, run) {
  const byTeacher = new Map();
  let asks_paid_up_to = false;
  for await (const lines of linesOf(ctx, run)) {
    for (const { user_id, name, email, hours, mark, hours_at_upgrade } of lines) {
      if (hours_at_upgrade) asks_paid_up_to = true;
      if (!hours) continue;
      if (!byTeacher.has(user_id)) {
        const order = user_id ? `0${searchable(name ?? '')} ${user_id}` : '1';
        byTeacher.set(user_id, { order, user_id, name, email, hours: 0, days: 0, late: 0, corrections: 0 });
      }
      const total = byTeacher.get(user_id);
      total.hours += hours;
      total.days++;
      if (mark) total[mark === 'late' ? 'late' : 'corrections']++;
    }
  }
  const items = [...byTeacher.values()].sort((a, b) => (a.order < b.order ? -1 : 1));
  const sums = ['hours', 'days', 'late', 'corrections'].map((name) => [name, sumOf(items, name)]);
  return { items, ...Object.fromEntries(sums), teachers: items.length, asks_paid_up_to };
}

/** The open run's totals. Its `version` is read first, so it is stale if anything changed while they were read. */
export async function openRun(ctx, { paid_up_to }) {
  if (paid_up_to > londonDate(ctx.now())) throw invalid({ paid_up_to: 'This date has not come yet' });
  const { open_run: number, version } = await readLedger(ctx);
  return { number, version, ...(await totalsOf(ctx, { number, paid_up_to })) };
}

/** The open run, with what it leaves out because a timesheet is waiting or missing. */
export async function toPay(ctx, query) {
  const run = await openRun(ctx, query);
  const waiting = await all(
    ctx,
    sql`select user_id, sum(hours) as amount from timesheets where status in ('submitted', 'queried') group by user_id`,
  );
  const missing = await all(
    ctx,
    sql`select j.assigned_to as user_id, count(*) as amount from ${BOOKED}
      where j.status = 'assigned' and ${missingAt(ctx.now())} group by j.assigned_to`,
  );
  for (const [name, rows] of Object.entries({ waiting_hours: waiting, missing })) {
    const amounts = new Map(rows.map((row) => [row.user_id, row.amount]));
    for (const item of run.items) item[name] = amounts.get(item.user_id) ?? 0;
    run[name] = sumOf(rows, 'amount');
  }
  return { ...run, next: null };
}
