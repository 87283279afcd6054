// Work that is due later is a row, written in the transaction that causes it. `kind` names its task, and `key` what it
// is about. There is one row for each pair, so scheduling it again moves it.

const MOVE = 'on conflict (kind, key) do update set run_at = excluded.run_at, attempts = 0';

/** Takes any number of `{kind, key, run_at}`. */
export const schedule = (tx, rows) => tx.insertMany('due_work', rows, MOVE);
