import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../server/config.js';
import { openContext } from '../server/context.js';
import { schedule } from '../server/due/schedule.js';
import { startWorker } from '../server/due/worker.js';
import { until } from './support/phone.js';
import { emptyStorage } from './support/storage.js';

/** A database with `count` rows of kind `chore` due, and a clock that moves only when told to. */
async function withChores(t, count, more = () => {}) {
  const { env, remove } = await emptyStorage();
  let now = Date.parse('2027-01-11T06:45:00Z');
  const ctx = await openContext(readConfig(env), { clock: () => now });
  const [errors, workers] = [[], []];
  ctx.log = { error: (error) => errors.push(error.message) };
  t.after(async () => {
    await Promise.all(workers.map((worker) => worker.stop()));
    await ctx.close().then(remove);
  });
  const keys = Array.from({ length: count }, (_, index) => String(1000 + index));
  const rows = keys.map((key, index) => ({ kind: 'chore', key, run_at: ctx.now(), ...more(index) }));
  await ctx.write((tx) => schedule(tx, rows));
  const start = (chore) => workers[workers.push(startWorker(ctx, { chore })) - 1];
  return { keys, errors, start, pass: (seconds) => (now += seconds * 1000) };
}

const errand = (run) => ({ open: () => ({ batch: 10, run, close() {} }) });
const keysOf = (rows) => rows.map((row) => row.key);

test('workers that share a database run each task once, and let other work in between', async (t) => {
  const { keys, start } = await withChores(t, 150);
  const ran = [];
  let seenFromOutside;
  const chore = (tx, key) => ran.push(key) === 1 && setImmediate(() => (seenFromOutside = ran.length));
  await Promise.all([start(chore).catchUp(), start(chore).catchUp()]);
  assert.deepEqual(ran.sort(), keys);
  assert.ok(seenFromOutside < 10);
});

test('a task that throws is tried again after waits that double', async (t) => {
  const { errors, start, pass } = await withChores(t, 1);
  const worker = start(() => assert.fail('Not yet'));
  const tries = [];
  for (const seconds of [0, 4, 1, 9, 1, 19, 1]) {
    pass(seconds);
    await worker.catchUp();
    tries.push(errors.length);
  }
  assert.deepEqual(tries, [1, 1, 2, 2, 3, 3, 4]);
});

test('errands are shared out without repeats, the urgent ones first', async (t) => {
  const { keys, start } = await withChores(t, 60, (index) => ({ priority: Number(index < 50) }));
  const ran = [];
  const run = async (rows) => ran.push(...keysOf(rows)) && { failures: [] };
  await Promise.all([1, 2, 3].map(() => start(errand(run)).catchUp()));
  assert.deepEqual(ran.toSorted(), keys);
  assert.ok(keys.slice(50).every((key) => ran.indexOf(key) < 30));
});

test('an errand is left to its worker until the lease runs out', async (t) => {
  const { keys, start, pass } = await withChores(t, 1);
  let finish;
  start(errand(() => new Promise((resolve) => (finish = resolve)))).catchUp();
  await until(() => finish);
  const ran = [];
  const other = start(errand(async (rows) => ran.push(...keysOf(rows)) && { failures: [] }));
  pass(14);
  await other.catchUp();
  const early = [...ran];
  pass(16);
  await other.catchUp();
  finish({ failures: [] });
  assert.deepEqual([early, ran], [[], keys]);
});

test('in an outage one batch is tried for all, at most two minutes apart', async (t) => {
  const { keys, start, pass } = await withChores(t, 50);
  let [batches, outage] = [0, 'Down'];
  const done = [];
  const worker = start(
    errand(async (rows) => {
      batches++;
      if (!outage) done.push(...keysOf(rows));
      return { outage, failures: outage ? rows.map((row) => ({ row, reason: outage })) : [] };
    }),
  );
  for (let round = 1; round <= 8; round++) {
    await worker.catchUp();
    assert.equal(batches, round);
    pass(120);
  }
  outage = undefined;
  await worker.catchUp();
  assert.deepEqual(done.sort(), keys);
});
