import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { readConfig } from '../../server/config.js';
import { withContext } from '../../server/context.js';
import { startAgency } from '../support/agency.js';
import { contentsOf } from '../support/contents.js';
import { runCommand } from '../support/processes.js';
import { playStory } from '../support/story.js';

test('an agency on SQLite moves to PostgreSQL with all its data, keeping its DATA_DIR', async (t) => {
  const agency = await startAgency(t, { env: { DATABASE_URL: '' } });
  await playStory(agency);
  const { env, ctx } = agency;
  const before = await contentsOf(ctx);
  const dir = path.join(env.DATA_DIR, 'move');

  assert.equal((await runCommand(['backup', dir], { DATA_DIR: env.DATA_DIR })).code, 0);
  assert.equal((await runCommand(['restore', dir], env)).code, 0);

  await withContext(readConfig(env), async (moved) => {
    assert.deepEqual([ctx.engine.name, moved.engine.name], ['sqlite', 'postgres']);
    const sessions = before.tables.sessions.map((row) => row.replace('"in_doubt":0', '"in_doubt":1'));
    assert.deepEqual(await contentsOf(moved), { ...before, tables: { ...before.tables, sessions } });
  });
});
