import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { CompiledQuery, sql } from 'kysely';
import pg from 'pg';
import { seedAgency } from '../bench/seed/agency.js';
import { jobFormAt } from '../bench/seed/jobs.js';
import { startAgency } from './support/agency.js';
import { apiClient } from './support/client.js';
import { phoneOf, until } from './support/phone.js';
import { CLUSTER_URL } from './support/storage.js';

// The tables that grow with an agency's teachers or its history. PostgreSQL may rightly read the others whole.
const LARGE = [
  'availability',
  'bookings',
  'job_responses',
  'jobs',
  'notifications',
  'receipts',
  'teacher_lessons',
  'timesheets',
];

// These two read the index by user, which push/filing.js explains. Only the list needs all of a user's rows there.
const BY_USER = /and part_of is null|n\.owed_until > /;

/** Posting, alerting, listing, saving, accepting and rejecting. */
async function workAMorning(t, url, { dice, schools, coordinator, teachers, soon }) {
  const desk = apiClient(url, coordinator.token);
  const teacher = apiClient(url, teachers[0].token);
  const date = soon();
  await teacher.put('/me/availability', { days: [{ date, slot: 'full' }] });
  const { subjects, year_groups, home_lat, home_lng } = await teacher.get('/me/profile');
  const school = await desk.post('/coordinator/schools', { ...schools[0], lat: home_lat, lng: home_lng });
  const form = { ...jobFormAt(dice, school, date), subject: subjects[0], year_group: year_groups[0], slot: 'pm' };

  return async function work(start_time, end_time) {
    const phone = await phoneOf(t, teacher);
    const post = () => desk.post('/coordinator/jobs', { ...form, start_time, end_time });
    const [wanted, unwanted] = [await post(), await post()];
    await until(() => phone.received.length === 2);
    await teacher.put('/me/availability', { days: [{ date, slot: 'full' }] });
    await teacher.post('/me/push/poll', { device_id: phone.device_id, showing: [wanted.id] });
    for (const path of ['/jobs/matched', '/jobs/mine', `/jobs/${wanted.id}`, '/notifications', '/notifications/unread'])
      await teacher.get(path);
    await teacher.post(`/jobs/${unwanted.id}/reject`);
    await teacher.post(`/jobs/${wanted.id}/accept`);
    await desk.get(`/coordinator/jobs/${wanted.id}/reach`);
    await phone.settle();
    phone.switchOff();
  };
}

/** Maps the text of each statement that `work` causes to its values. */
async function statementsOf(t, work) {
  const statements = new Map();
  if (CLUSTER_URL) {
    const { query } = pg.Client.prototype;
    t.mock.method(pg.Client.prototype, 'query', function (config, values, ...rest) {
      statements.set(config.text ?? config, values);
      return query.call(this, config, values, ...rest);
    });
  } else {
    const statement = Object.getPrototypeOf(new Database(':memory:').prepare('select 1'));
    for (const name of ['all', 'run']) {
      const original = statement[name];
      t.mock.method(statement, name, function (...values) {
        statements.set(this.source, values.flat());
        return original.apply(this, values);
      });
    }
  }
  await work();
  t.mock.restoreAll();
  return [...statements].filter(([text]) => /^\s*(select|update|delete|with)/.test(text));
}

async function scansIn(db, text, values = []) {
  const explain = CLUSTER_URL ? 'explain' : 'explain query plan';
  const { rows } = await db.executeQuery(CompiledQuery.raw(`${explain} ${text}`, values));
  // SQLite names a table by its alias, and uses SCAN for lists and subqueries too.
  const tableOf = (alias) => new RegExp(`(\\w+) ${alias}\\b(?!\\.)`, 'g');
  return rows.flatMap((row) => {
    if (CLUSTER_URL) return LARGE.filter((table) => row['QUERY PLAN'].includes(`Seq Scan on ${table} `));
    if (row.detail.includes('ANY(filed)') && BY_USER.test(text)) return [];
    const [, name] = /^(?:SCAN|SEARCH(?=.*(?:AUTOMATIC|ANY\())) (\w+)/.exec(row.detail) ?? [];
    const tables = name ? [name, ...[...text.matchAll(tableOf(name))].map(([, table]) => table)] : [];
    return [...LARGE, 'users', 'teacher_profiles', 'devices', 'tokens', 'schools'].filter(
      (table) => tables.includes(table) && !/users_coordinators/.test(row.detail),
    );
  });
}

test('the queries of a morning’s work scan no large table', async (t) => {
  const agency = await startAgency(t, { startAt: Date.now() });
  const { ctx } = agency;
  const seeded = await seedAgency(ctx, { teachers: 2000, seed: 1, schools: 300, openJobs: 500 });
  const work = await workAMorning(t, agency.url, seeded);

  async function check(...times) {
    const statements = await statementsOf(t, () => work(...times));
    assert.ok(statements.length > 25);
    const scans = [];
    for (const [text, values] of statements)
      for (const table of await scansIn(ctx.db, text, values))
        scans.push(`${table}: ${text.slice(0, 150)}…${text.slice(-200)}`);
    assert.deepEqual(scans, []);
  }

  await (CLUSTER_URL ? sql`analyze`.execute(ctx.db) : ctx.engine.refreshStatistics());
  await check('18:00', '19:00');
  assert.deepEqual(
    await scansIn(ctx.db, `select 1 from jobs j where j.notes = 'x'`),
    ['jobs'],
    'A scan would be noticed',
  );
  if (CLUSTER_URL) return;

  // A new agency has no statistics until its tables are first measured. Only the index in push/filing.js needs them.
  for (const table of ['sqlite_stat1', 'sqlite_stat4'])
    await sql`delete from ${sql.table(table)} where tbl <> 'notifications'`.execute(ctx.db);
  await sql`analyze sqlite_schema`.execute(ctx.db);
  await check('19:00', '20:00');
});
