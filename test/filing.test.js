import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { idsOf, times } from '../bench/seed/dice.js';
import { all, first } from '../server/db/queries.js';
import { notify } from '../server/push/notify.js';
import { startAgency } from './support/agency.js';
import { until } from './support/phone.js';
import { CLUSTER_URL } from './support/storage.js';

const SQLITE_ONLY = { skip: Boolean(CLUSTER_URL) };
const USERS = 300;
const HISTORY = 60;

async function agencyWithHistory(t) {
  const agency = await startAgency(t);
  const { ctx } = agency;
  const sample = await first(ctx, sql`select * from users`);
  const users = times(USERS, (index) => ({ ...sample, id: newId(), email: `sample${index}@example.test` }));
  const tellAll = (tx) =>
    notify(
      tx,
      idsOf(users).map((user_id) => ({ user_id, kind: 'test', title: 'Test', read: 1 })),
    );
  const filed = () => until(async () => !(await first(ctx, sql`select 1 from notifications where filed = 0`)), 30_000);
  await ctx.write(async (tx) => {
    await tx.insertMany('users', users);
    for (let round = 0; round < HISTORY; round++) await tellAll(tx);
  });
  await filed();
  return { ctx, users, tellAll, filed };
}

test('notifying many users with long histories writes far fewer pages than there are users', SQLITE_ONLY, async (t) => {
  const { ctx, tellAll } = await agencyWithHistory(t);
  await sql`pragma wal_checkpoint(truncate)`.execute(ctx.db);
  await ctx.write(tellAll);
  const { log } = await first(ctx, sql`pragma wal_checkpoint(noop)`);
  assert.ok(log > 0 && log < USERS / 4, `${log} pages`);
});

test('a query by user alone is indexed, and finds rows whether or not they are filed', SQLITE_ONLY, async (t) => {
  const { ctx, users, tellAll, filed } = await agencyWithHistory(t);
  await ctx.engine.refreshStatistics();
  const theirs = sql`select * from notifications where user_id = ${users[7].id}`;
  const [{ detail }] = await all(ctx, sql`explain query plan ${theirs}`);
  assert.match(detail, /^SEARCH .* notifications_user \(ANY\(filed\) AND user_id=\?\)/);

  await ctx.write(tellAll);
  assert.equal((await all(ctx, theirs)).length, HISTORY + 1);
  await filed();
  assert.equal((await all(ctx, theirs)).length, HISTORY + 1);
});
