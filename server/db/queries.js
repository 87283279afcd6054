import { sql } from 'kysely';
import { invalid } from '../errors.js';

// Small pieces that the features' queries share.

const PAGE_SIZE = 30;

// Rows that are left in pg's result outlive minor collections, and pile up in the heap.
export const all = async (ctx, query) => (await query.execute(ctx.db)).rows.splice(0);
export const first = async (ctx, query) => (await all(ctx, query))[0];

/** A condition as 1 or 0, which is how both engines give back true and false. */
export const bit = (condition) => sql`case when ${condition} then 1 else 0 end`;

export const distinct = (rows, column) => [...new Set(rows.map((row) => row[column]))];

/** As `Map.groupBy`, which Node 20 lacks. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

const FITS = {
  text: (value) => typeof value === 'string' && !value.includes('\0'),
  integer: (value) => Number.isInteger(value) && Math.abs(value) < 2 ** 31,
};

function readCursor(cursor, types) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (values.length === types.length && values.every((value, index) => FITS[types[index]](value))) return values;
  } catch {
    // Refused below.
  }
  throw invalid({ cursor: 'Not a cursor that this list gave' });
}

/**
 * One page of `query` as `{items, next}`. `order` maps the columns that sort it, the last of them unique, to 'text' or
 * 'integer'. A cursor holds the last row's values, so rows that come or go between pages shift nothing.
 */
export async function page(ctx, query, { order, newestFirst, cursor, limit = PAGE_SIZE, present = (row) => row }) {
  const columns = Object.keys(order);
  const after = cursor && sql.join(readCursor(cursor, Object.values(order)));
  const rows = await all(
    ctx,
    sql`select * from (${query}) as listed
      ${after ? sql`where (${sql.raw(columns.join())}) ${sql.raw(newestFirst ? '<' : '>')} (${after})` : sql``}
      order by ${sql.raw(columns.map((column) => (newestFirst ? `${column} desc` : column)).join())}
      limit ${sql.lit(limit + 1)}`,
  );
  const last = rows.length > limit && rows[limit - 1];
  return {
    items: rows.slice(0, limit).map(present),
    next: last ? Buffer.from(JSON.stringify(columns.map((column) => last[column]))).toString('base64url') : null,
  };
}
