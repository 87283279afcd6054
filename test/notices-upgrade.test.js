import assert from 'node:assert/strict';
import { test } from 'node:test';
import { v7 as newId } from 'uuid';
import { digest } from '../server/accounts/secrets.js';
import { apiClient } from './support/client.js';
import { savedRows, serveUpgraded } from './support/formats.js';
import { populate } from './support/people.js';

const FORMAT = '0007-upkeep';
const SENT_AT = '2027-01-11T07:00:00.000Z';

/** The agency of 0.2.0, on Tuesday evening, after `change`. Its teacher's phone stays signed in. */
async function upgraded(t, change) {
  const tables = {};
  for (const [table, row] of savedRows(FORMAT)) (tables[table] ??= []).push(row);
  const [device] = tables.devices;
  const { user_id } = device;
  tables.tokens.find((token) => token.session_id === device.session_id).access_hash = digest('teacher');
  const add = (table, row) => (tables[table].push(row), row);
  const made = change({
    tables,
    device,
    notification: (row) => add('notifications', { id: newId(), user_id, sent_at: SENT_AT, ...row }),
    day(date, more) {
      add('availability', { user_id, date, slot: 'full' });
      const instants = { starts_at: `${date}T08:30:00.000Z`, ends_at: `${date}T15:30:00.000Z` };
      return add('jobs', { ...tables.jobs[3], id: newId(), date, ...instants, ...more });
    },
  });

  const rows = Object.entries(tables).flatMap(([table, stored]) => stored.map((row) => [table, row]));
  const server = await serveUpgraded(t, { format: FORMAT, rows });
  const teacher = apiClient(server.url, 'teacher');
  const owed = async (kind) =>
    (await teacher.post('/me/push/poll', { device_id: device.id })).owed.filter((record) => record.kind === kind);
  return { ...(await populate(server.ctx, server.url)), teacher, owed, ...made };
}

test('an alert to a run that was split is still owed, once, and its days alert nobody again', async (t) => {
  const agency = await upgraded(t, ({ day, notification }) => {
    const series_id = newId();
    const days = ['2027-02-01', '2027-02-02', '2027-02-03'].map((date) => day(date, { series_id }));
    return { days, alert: notification({ kind: 'match', job_id: days[0].id, run_id: series_id }) };
  });
  const { days, alert, owed } = agency;
  const alerts = async () => (await owed('match')).map((record) => [record.id, record.job_id]);
  assert.deepEqual(await alerts(), [[alert.id, days[0].id]]);

  await agency.act(days[0], 'cancel');
  await agency.edit(await agency.coordinator.get(`/jobs/${days[2].id}`), { start_time: '09:00' });
  assert.deepEqual(await alerts(), [[alert.id, days[1].id]]);
});

test('an unseen notice keeps its id and is chased, and loses its day that is over', async (t) => {
  const agency = await upgraded(t, ({ tables, notification }) => {
    const [over, coming] = tables.jobs;
    const known = ({ id, school_id, date, ends_at, lesson_plan_path: plan }) => ({
      ...{ id, state: 'held', terms: [school_id, 'Maths, Year 9', date, '09:00–15:30'].join(), plan, notes: null },
      ...{ lesson: 'Maths, Year 9', times: '09:00–15:30', date, ends_at },
      ...{ school: tables.schools[0].name, address: tables.schools[0].address },
    });
    const seen = JSON.stringify({ [over.id]: known(over), [coming.id]: known(coming) });
    const until = { live_until: coming.ends_at, chase_until: coming.ends_at };
    const stored = { kind: 'changed', job_id: over.id, title: '2 days have changed', body: 'As stored', seen };
    return { coming, notice: notification({ ...stored, ...until }) };
  });
  const line = (times) => `Maths, Year 9 · Wed 13 Jan ${times} at Uskside High School`;
  const expected = [agency.notice.id, agency.coming.id, `Now: ${line('08:30–15:30')}\nWas: ${line('09:00–15:30')}`];
  const records = [...(await agency.owed('changed')), ...(await agency.coordinator.list('/coordinator/unopened'))];
  assert.deepEqual(
    records.map(({ id, job_id, body }) => [id, job_id, body]),
    [expected, expected],
  );
});

test('a change from 0.1.0 still says what the job was, until the job changes again', async (t) => {
  const body = 'Now: 08:30–15:30\nWas: 09:00–15:30';
  const { owed, edit, coordinator, job } = await upgraded(t, ({ tables: { jobs }, notification }) => {
    notification({ kind: 'changed', job_id: jobs[1].id, body, seen: '{}', live_until: jobs[1].ends_at });
    return { job: jobs[1] };
  });
  const bodies = async () => (await owed('changed')).map((record) => record.body);
  assert.deepEqual(await bodies(), [body]);
  await edit(await coordinator.get(`/jobs/${job.id}`), { start_time: '10:00' });
  assert.match((await bodies()).join(), /^Now: .*10:00–15:30.*\nWas: .*08:30–15:30.*$/);
});

test('a phone that a wrong clock had silenced gets what it missed', async (t) => {
  const { owed, alert } = await upgraded(t, ({ device, day, notification }) => {
    device.owed_after = newId({ msecs: Date.parse('2200-01-01') });
    return { alert: notification({ kind: 'match', job_id: day('2027-02-01').id }) };
  });
  assert.deepEqual(
    (await owed('match')).map((record) => record.id),
    [alert.id],
  );
});
