import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../server/config.js';
import { startAgency } from './support/agency.js';
import { CLI, freePort, runCommand } from './support/processes.js';

test('a wrong setting is refused by name, with the reason', () => {
  for (const [name, values, reason] of [
    ['PORT', ['http', '70000', '80.5'], /whole number from 0 to 65535/],
    ['PUBLIC_URL', ['supply.example.org', 'ftp://supply.example.org'], /such as https:/],
    ['PUBLIC_URL', ['https://example.org/supply'], /no path/],
    ['DATABASE_URL', ['mysql://db/supply', 'supply'], /starts postgres:/],
    ['TRUST_PROXY', ['true', '1', 'localhost', '0.0.0.0/0', '10.0.0.0/33', '127.0.0.1,'], /IP addresses or ranges/],
    ['AGENCY_PHONE', ['ring us'], /phone number/],
    ['AGENCY_EMAIL', ['desk'], /email address/],
    ['LOG_LEVEL', ['trace'], /one of/],
  ]) {
    for (const value of values) {
      assert.throws(
        () => readConfig({ [name]: value }),
        { message: new RegExp(`^${name}: .*${reason.source}`) },
        value,
      );
    }
  }
});

test('blank settings take defaults that keep the server private', () => {
  const config = readConfig({ PORT: '', HOST: ' ', TRUST_PROXY: '', DATABASE_URL: '' });
  assert.deepEqual([config.port, config.host, config.trustProxy, config.databaseUrl], [3000, '127.0.0.1', false, null]);
  assert.deepEqual(readConfig({ TRUST_PROXY: 'loopback, 10.0.0.0/8,::1' }).trustProxy, [
    'loopback',
    '10.0.0.0/8',
    '::1',
  ]);
});

test('what stops start-up is told in one line, and the process ends', async (t) => {
  const { env, ctx } = await startAgency(t);
  async function refuses(settings, expected) {
    const { code, stderr } = await runCommand(['serve'], { ...env, PORT: '0', ...settings });
    assert.deepEqual([code, stderr.trim().split('\n').length], [1, 1], stderr);
    assert.match(stderr, expected);
    assert.doesNotMatch(stderr, /hunter2/);
  }
  await refuses({ PORT: 'http' }, /^PORT: /);
  await refuses({ PORT: String(ctx.config.port) }, /^PORT: \d+ is in use/);
  await refuses({ HOST: '192.0.2.1' }, /^HOST: 192.0.2.1 is not an address of this machine/);
  await refuses({ DATA_DIR: CLI }, /^DATA_DIR: Must be a folder/);
  await refuses(
    { DATABASE_URL: `postgres://me:hunter2@127.0.0.1:${await freePort()}/db` },
    /^DATABASE_URL: .*ECONNREFUSED/,
  );

  await ctx.db
    .insertInto('kysely_migration')
    .values({ name: '9999-later', timestamp: '2099-01-01T00:00:00.000Z' })
    .execute();
  await refuses({}, /^This database was written by a newer release/);
});
