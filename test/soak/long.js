import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mailSoak } from './mail.js';
import { soak } from './soak.js';

const seed = Number(process.env.SEED ?? 1);

test(`200 phones and over 10,000 notifications, through disconnects, lost acks and kills (seed ${seed})`, async (t) => {
  const counts = await soak(t, { seed, teachers: 200, jobs: 120, kills: 12 });
  t.diagnostic(JSON.stringify(counts));
  assert.ok(counts.notifications >= 10_000);
});

test(`mail to 200 teachers, through kills, loses none (seed ${seed})`, async (t) => {
  t.diagnostic(JSON.stringify(await mailSoak(t, { seed, teachers: 200, jobs: 24, kills: 8 })));
});
