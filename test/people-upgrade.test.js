import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createUser } from '../server/accounts/users.js';
import { readConfig } from '../server/config.js';
import { withContext } from '../server/context.js';
import { serve } from '../server/serve.js';
import { refused } from './support/client.js';
import { APPLICATION, populate } from './support/people.js';
import { emptyStorage } from './support/storage.js';

const FORMAT = '0001-tables';

/** What the saved agency would have stored, had it rejected its applicant and named things otherwise. */
const CHANGES = {
  schools: { name: 'Saint Mary’s', search_name: 'saint marys', address: '1 Sample Road, Newport NP19 7ZZ' },
  applications: { status: 'rejected', legal_name: 'Sample Saint-John', search_name: 'sample saintjohn' },
};

test('an upgrade respells stored names for search, and remembers stored rejections', async (t) => {
  const rows = readFileSync(new URL(`formats/${FORMAT}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const { env, remove } = await emptyStorage();
  const config = readConfig({ ...env, PORT: '0' });
  await withContext({ ...config, format: FORMAT }, (ctx) =>
    ctx.write(async (tx) => {
      for (const [table, row] of rows) await tx.insertMany(table, [{ ...row, ...CHANGES[table] }]);
    }),
  );

  let now = Date.parse('2027-01-12T18:30:00Z');
  const server = await serve(config, { clock: () => now });
  t.after(() => server.close().then(remove));
  const { coordinator, signInAgain } = await populate(server.ctx, server.url);

  for (const search of ['st marys', 'np19 7zz']) {
    assert.deepEqual(
      (await coordinator.list(`/schools?search=${search}`)).map((school) => [school.name, school.revision]),
      Array(2).fill(['Saint Mary’s', 1]),
    );
  }
  const [{ user_id, email }] = await coordinator.list('/coordinator/applications?search=st john');

  await (await signInAgain({ id: user_id, email })).delete('/me');
  const user = await server.ctx.write((tx) => createUser(tx, { email, password_hash: '', role: 'applicant' }));
  const { message } = await refused((await signInAgain(user)).send('PUT', '/applications/me', APPLICATION), 409);
  assert.equal(message, 'You can apply again from 11 April 2027');

  now = Date.parse('2027-04-10T23:00:00Z');
  await server.worker.catchUp();
  assert.deepEqual(await server.ctx.db.selectFrom('rejections').selectAll().execute(), []);
});
