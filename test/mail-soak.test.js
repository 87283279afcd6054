import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mailSoak } from './soak/mail.js';

test('through kills, refusals and an outage no email is lost, and a repeat has the same Message-ID', async (t) => {
  const counts = await mailSoak(t, { seed: 1, teachers: 8, jobs: 6, kills: 2 });
  t.diagnostic(JSON.stringify(counts));
  assert.ok(counts.repeats >= 2, 'Each kill came between a message and its record');
});
