import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { presentSchema, SCHEMA_FILE } from './support/schema.js';

test('schema.sql is what the migrations make (if not: npm run schema)', async () => {
  assert.equal(readFileSync(SCHEMA_FILE, 'utf8'), await presentSchema());
});
