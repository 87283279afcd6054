import assert from 'node:assert/strict';
import { test } from 'node:test';
import { v7 as newId } from 'uuid';
import { digest } from '../server/accounts/secrets.js';
import { apiClient } from './support/client.js';
import { savedRows, serveUpgraded } from './support/formats.js';
import { populate } from './support/people.js';

/** The first release's agency after `change(tables)`. Its teacher's phone stays signed in. */
async function upgraded(t, change) {
  const tables = {};
  for (const [table, row] of savedRows()) (tables[table] ??= []).push(row);
  const [{ user_id, session_id }] = tables.devices;
  tables.tokens.find((token) => token.session_id === session_id).access_hash = digest('teacher');
  const [worked, held, , offered] = tables.jobs;
  const notice = (kind) => {
    const row = {
      id: newId(),
      user_id,
      job_id: held.id,
      kind,
      title: kind,
      body: kind,
      sent_at: held.starts_at,
      chase_until: held.ends_at,
    };
    tables.notifications.push(row);
    tables.deliveries.push({ notification_id: row.id, device_id: 'story-phone' });
  };
  change({ tables, worked, held, offered, notice });

  const server = await serveUpgraded(t, {
    rows: Object.entries(tables).flatMap(([table, rows]) => rows.map((row) => [table, row])),
  });
  const teacher = apiClient(server.url, 'teacher');
  const owed = async () =>
    (await teacher.post('/me/push/poll', { device_id: 'story-phone' })).owed.map((record) => record.kind);
  const agency = await populate(server.ctx, server.url);
  const endings = async (job) =>
    (await agency.coordinator.get(`/jobs/${job.id}`)).bookings.map((booking) => booking.end_reason);
  return {
    ...agency,
    teacher,
    worked,
    held,
    offered,
    owed: async () => (await owed()).filter((kind) => kind !== 'availability'),
    endings,
  };
}

test('a phone is owed after the upgrade what it was owed before, and nothing that it had', async (t) => {
  assert.deepEqual(await (await upgraded(t, () => {})).owed(), ['match', 'timesheet']);
  const acknowledged = await upgraded(t, ({ tables }) => tables.deliveries.splice(3, 1));
  assert.deepEqual(await acknowledged.owed(), ['timesheet']);
  assert.deepEqual(await (await upgraded(t, ({ tables }) => (tables.deliveries = []))).owed(), []);
});

test('a stored cancellation ends its booking, and is the one live notice', async (t) => {
  const agency = await upgraded(t, ({ held, notice }) => {
    held.status = 'cancelled';
    ['changed', 'cancelled'].forEach(notice);
  });
  const { teacher, held, coordinator } = agency;
  assert.deepEqual(
    [await agency.endings(held), (await teacher.get(`/jobs/${held.id}`)).notice.kind],
    [['cancelled'], 'cancelled'],
  );
  assert.deepEqual(
    [await agency.owed(), (await coordinator.list('/coordinator/unopened')).length],
    [['match', 'timesheet', 'cancelled'], 1],
  );

  await agency.act(held, 'reopen');
  assert.deepEqual(
    (await teacher.list('/notifications/live')).map((notice) => notice.kind),
    ['released'],
  );
  assert.equal((await teacher.post(`/jobs/${held.id}/accept`)).state, 'yours');
});

test('a teacher who was released stays off the job, and a deleted account’s job stays worked', async (t) => {
  const agency = await upgraded(t, ({ tables, worked, held }) => {
    Object.assign(held, { status: 'open', assigned_to: null });
    worked.assigned_to = null;
    tables.job_responses.shift();
  });
  const { teacher, worked, held, offered } = agency;
  assert.deepEqual([await agency.endings(held), await agency.endings(worked)], [['released'], [null]]);
  assert.deepEqual(
    [...(await teacher.list('/jobs/matched')), ...(await teacher.list('/jobs/mine'))].map((job) => [job.id, job.state]),
    [
      [offered.id, 'available'],
      [held.id, 'released'],
    ],
  );
});
