import { sql } from 'kysely';
import { londonDate, minutesAfter } from '../../rules/time.js';
import { spentOfferLinks } from '../accounts/offer-links.js';
import { all, first } from '../db/queries.js';
import { DAY_MINUTES } from './clock.js';

const BATCH_ROWS = 100;
const HISTORY_DAYS = 366;

const KEYS_OF_EXPIRING = {
  sessions: 'id',
  sign_in_codes: 'code_hash',
  password_links: 'token_hash',
  email_links: 'token_hash',
  invitations: 'token_hash',
  attempts: 'key_hash',
};

/** Deletes the rows of `table` that fit `condition`, a small batch to a step, in the order of their `key`. */
async function* prune(ctx, table, key, condition) {
  const [from, columns] = [sql`from ${sql.table(table)} where (${condition})`, sql.raw(key.join())];
  const valuesOf = (row) => sql.join(key.map((column) => row[column]));
  for (let after = sql``; ;) {
    const rows = await all(
      ctx,
      sql`select ${columns} ${from} ${after} order by ${columns} limit ${sql.lit(BATCH_ROWS)}`,
    );
    if (!rows.length) return;
    const [low, high] = [valuesOf(rows[0]), valuesOf(rows.at(-1))];
    const batch = sql`delete ${from} and (${columns}) >= (${low}) and (${columns}) <= (${high})`;
    yield await ctx.writeInTurn((tx) => batch.execute(tx.db));
    after = sql`and (${columns}) > (${high})`;
  }
}

/** A pair that was replaced, or that never reached its phone, which asked again. One dated far ahead is not the newer. */
const spentTokens = (now) => sql`
  (expires_at < ${now} and refresh_hash is null)
  or (used = 0 and expires_at < ${minutesAfter(now, -DAY_MINUTES)} and exists (
    select 1 from tokens newer where newer.session_id = tokens.session_id and newer.expires_at > tokens.expires_at
      and newer.expires_at < ${minutesAfter(now, DAY_MINUTES)}
  ))`;

/** While a job is still to come, its notifications are what stops a teacher being alerted to it twice. */
async function oldNotifications(ctx, now, yearAgo) {
  // Their ids rise, so the search can end at the first that is recent. A date to come is a wrong clock's.
  const recent = await first(
    ctx,
    sql`select id from notifications where sent_at between ${yearAgo} and ${now} order by id limit 1`,
  );
  return sql`sent_at < ${yearAgo} ${recent ? sql`and id < ${recent.id}` : sql``}
    and not exists (select 1 from jobs j where j.id = notifications.job_id and j.ends_at > ${now})`;
}

export async function* pruneRows(ctx, now) {
  const yearAgo = minutesAfter(now, -HISTORY_DAYS * DAY_MINUTES);
  for (const [table, key] of Object.entries(KEYS_OF_EXPIRING))
    yield* prune(ctx, table, [key], sql`expires_at < ${now}`);
  yield* prune(ctx, 'offer_links', ['secret_hash'], spentOfferLinks(now));
  yield* prune(ctx, 'tokens', ['access_hash'], spentTokens(now));
  yield* prune(ctx, 'rejections', ['email_hash'], sql`reapply_from <= ${londonDate(now)}`);
  yield* prune(ctx, 'availability', ['date', 'user_id'], sql`date < ${londonDate(yearAgo)}`);
  yield* prune(ctx, 'notifications', ['id'], await oldNotifications(ctx, now, yearAgo));
}
