import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../server/config.js';
import { openContext } from '../server/context.js';
import { schedule } from '../server/due/schedule.js';
import { startWorker } from '../server/due/worker.js';
import { emptyStorage } from './support/storage.js';

/** A database with `count` rows of kind `chore` due, and a clock that moves only when told to. */
async function withChores(t, count) {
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
  const rows = keys.map((key) => ({ kind: 'chore', key, run_at: ctx.now() }));
  await ctx.write((tx) => schedule(tx, rows));
  const start = (chore) => workers[workers.push(startWorker(ctx, { chore })) - 1];
  return { keys, errors, start, pass: (seconds) => (now += seconds * 1000) };
}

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
