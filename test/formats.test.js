import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readConfig } from '../server/config.js';
import { withContext } from '../server/context.js';
import { serve } from '../server/serve.js';
import { PASSWORD } from './support/people.js';
import { signInAs } from './support/sign-in.js';
import { emptyStorage } from './support/storage.js';

// The files in formats/ stand for agencies' data, so they never change. scripts/save-format.js writes a new one.

const SAVED_AT = Date.parse('2027-01-12T18:30:00Z');

const RELEASED = readdirSync(new URL('formats', import.meta.url)).map((file) => file.replace('.jsonl', ''));

for (const format of RELEASED) {
  test(`a database in format ${format} opens, with its people, jobs and timesheets`, async (t) => {
    const lines = readFileSync(new URL(`formats/${format}.jsonl`, import.meta.url), 'utf8');
    const rows = lines
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    const { env, remove } = await emptyStorage();
    const config = readConfig({ ...env, PORT: '0' });
    await withContext({ ...config, format }, (ctx) =>
      ctx.write(async (tx) => {
        for (const [table, row] of rows) await tx.insertMany(table, [row]);
      }),
    );

    const server = await serve(config, { clock: () => SAVED_AT });
    t.after(() => server.close().then(remove));
    const signIn = (role) => {
      const [, { email }] = rows.find(([table, row]) => table === 'users' && row.role === role);
      return signInAs(server.url, { email, password: PASSWORD });
    };
    const [teacher, coordinator] = [await signIn('teacher'), await signIn('coordinator')];

    const mine = await teacher.list('/jobs/mine');
    assert.deepEqual(
      mine.map((job) => job.segment),
      ['upcoming', 'completed'],
    );
    const [timesheet] = await coordinator.list('/coordinator/timesheets');
    assert.deepEqual([timesheet.hours, timesheet.status, timesheet.feedback.rating], [6.5, 'queried', 4]);
    assert.equal((await teacher.get('/applications/me')).documents.length, 1);
    assert.equal((await teacher.get('/places?search=np204ur')).items[0].kind, 'postcode');
    assert.equal((await teacher.list('/notifications')).length, 6);

    const offered = await teacher.list('/jobs/matched');
    assert.deepEqual(
      offered.map((job) => [job.favourite, job.travel_min]),
      [[true, 11]],
    );
    assert.equal((await teacher.post(`/jobs/${offered[0].id}/accept`)).state, 'yours');
  });
}
