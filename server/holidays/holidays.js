import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { londonDate } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { refuseIfStale } from '../errors.js';

/** Each date's name. scripts/list-bank-holidays.js writes the file. */
export const BANK_HOLIDAYS = JSON.parse(readFileSync(new URL('bank-holidays.json', import.meta.url)));
const YEARS_EITHER_SIDE = 2;

const yearOf = (date) => Number(date.slice(0, 4));
const isBankHoliday = ({ from, to, label }) => from === to && BANK_HOLIDAYS[from] === label;

/** The agency's own holidays and the bank holidays of the years around this one, by date. */
export async function readHolidays(ctx) {
  const { items = '[]', revision = 1 } = (await first(ctx, sql`select items, revision from holiday_lists`)) ?? {};
  const year = yearOf(londonDate(ctx.now()));
  const bank = Object.entries(BANK_HOLIDAYS)
    .filter(([date]) => Math.abs(yearOf(date) - year) <= YEARS_EITHER_SIDE)
    .map(([date, label]) => ({ from: date, to: date, label, bank: true }));
  const own = JSON.parse(items).map((holiday) => ({ ...holiday, bank: false }));
  return { items: [...bank, ...own].sort((a, b) => a.from.localeCompare(b.from)), next: null, revision };
}

/** Replaces the agency's own. Bank holidays among `items` are left out, so that a list can be sent back as it was read. */
export async function saveHolidays(tx, { items, revision }) {
  const own = new Map(
    items.filter((holiday) => !isBankHoliday(holiday)).map((each) => [each.from + each.to + each.label, each]),
  );
  const saved = await first(
    tx,
    sql`insert into holiday_lists (name, revision, items) values ('agency', 2, ${JSON.stringify([...own.values()])})
      on conflict (name) do update set revision = holiday_lists.revision + 1, items = excluded.items
      returning revision`,
  );
  refuseIfStale(revision, saved.revision - 1, 'Someone else has just changed the holidays. Check them and try again');
  tx.publish({ type: 'desk' });
}
