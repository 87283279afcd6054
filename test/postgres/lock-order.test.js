import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { first } from '../../server/db/queries.js';
import { lockDays } from '../../server/jobs/rows.js';
import { startAgency } from '../support/agency.js';
import { claim, teacherFor } from '../support/pay.js';
import { until } from '../support/phone.js';

const WAITING = sql`select 1 from pg_locks where not granted and locktype = 'transactionid'
  and pid in (select pid from pg_locks l join pg_database d on d.oid = l.database where d.datname = current_database())`;

test('a timesheet that waits for a change to its run does not hold the teacher whom that change needs', async (t) => {
  const agency = await startAgency(t);
  const dates = [1, 2].map(agency.day);
  const teacher = await teacherFor(agency, dates);
  const run = await agency.job({ dates, book_user_id: teacher.id });
  agency.setClock(dates[0], '16:00');

  let sending;
  await agency.ctx.write(async (tx) => {
    await lockDays(tx, run.id);
    sending = claim(teacher, run);
    await until(() => first(tx, WAITING));
    await sql`select 1 from users where id = ${teacher.id} for no key update nowait`.execute(tx.db);
  });
  assert.equal((await sending).hours, 6.5);
});
