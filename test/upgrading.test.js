import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../server/config.js';
import { openContext, withContext } from '../server/context.js';
import { FORMATS } from '../server/db/migrate.js';
import { startAgency } from './support/agency.js';
import { storeAs } from './support/formats.js';
import { emptyTarget, refusalOf } from './support/operator.js';
import { spawnServer } from './support/processes.js';

for (const format of ['0001-tables', '0007-upkeep']) {
  test(`a database in format ${format} is upgraded only once its server has stopped, and start-up says so`, async (t) => {
    const { env } = await emptyTarget(t);
    await storeAs(env, format);
    const asItIs = { ...readConfig(env), keepFormat: true };

    // This is all that a server of 0.1.0 holds: it takes no lock on its folder.
    const older = await openContext(asItIs);
    await older.engine.listen({ onEvent() {}, onGap() {}, onError() {} });
    const refusal = await refusalOf(['serve'], { ...env, PORT: '0' }).finally(older.close);
    assert.match(refusal, /an older server or another program is still using it/);
    assert.equal(await withContext(asItIs, (ctx) => ctx.engine.format), format);

    const server = await spawnServer(env);
    try {
      assert.deepEqual(
        server.output().match(/(?<=^Upgrading the database to ).+/gm),
        FORMATS.slice(FORMATS.indexOf(format) + 1),
      );
      assert.equal(await withContext(asItIs, (ctx) => ctx.engine.format), FORMATS.at(-1));
    } finally {
      await server.stop();
    }
  });
}

test('a server whose format has changed under it takes no more writes', async (t) => {
  const agency = await startAgency(t, { env: { LOG_LEVEL: 'silent' } });
  const [teacher, job] = [await agency.teacher(), await agency.job()];
  const later = { name: '9999-later', timestamp: '2099-01-01T00:00:00.000Z' };
  await agency.ctx.db.insertInto('kysely_migration').values(later).execute();

  const replies = [
    await teacher.accept(job),
    await agency.coordinator.send('POST', '/coordinator/jobs', agency.jobForm()),
    await agency.stranger.send('GET', '/health'),
  ];
  assert.deepEqual(
    replies.map(({ status, body }) => [status, body.code]),
    Array(replies.length).fill([503, 'unavailable']),
  );
  assert.deepEqual(await teacher.matched(), [job.id]);
});
