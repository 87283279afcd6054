import assert from 'node:assert/strict';
import { test } from 'node:test';
import { savedRows, serveUpgraded } from './support/formats.js';
import { decide, download } from './support/pay.js';
import { populate } from './support/people.js';

/** Opens the first release's database, whose one timesheet has these `changes`, after all its jobs have ended. */
async function upgraded(t, changes) {
  const rows = savedRows().map(([table, row]) => [table, { ...row, ...(table === 'timesheets' && changes) }]);
  const server = await serveUpgraded(t, { rows, at: '2027-01-15T18:00:00Z' });
  const agency = { ...server, ...(await populate(server.ctx, server.url)) };
  return { agency, sheet: (await agency.coordinator.list('/coordinator/timesheets'))[0] };
}

for (const [changes, decided] of [
  [{ status: 'queried' }, 'queried'],
  [{ status: 'submitted', version: 2 }, 'queried'],
  [{ status: 'approved' }, 'approved'],
]) {
  test(`a stored timesheet that is ${changes.status} keeps its last decision, and can be decided again`, async (t) => {
    const { agency, sheet } = await upgraded(t, changes);
    assert.deepEqual(
      sheet.decisions.map((each) => [each.status, each.note, each.decided_at]),
      [[decided, 'Ring me, Sample Teacher', null]],
    );
    const [row] = await download(agency);
    assert.deepEqual([row.Status, row.Hours, row['Approved by']], [changes.status, '6.5', '']);
    assert.equal((await decide(agency.coordinator, sheet, 'queried', 'Once more')).body.decisions.length, 2);
  });
}

test('stored feedback is on its school’s page, and a stored booking gets its reminder', async (t) => {
  const { agency, sheet } = await upgraded(t);
  const { school_id } = await agency.coordinator.get(`/jobs/${sheet.job_id}`);
  assert.equal((await agency.coordinator.get(`/coordinator/schools/${school_id}/feedback`)).average, 4);

  await agency.worker.catchUp();
  const [missing] = await agency.coordinator.list('/coordinator/timesheets?status=missing');
  const teacher = await agency.signInAgain({ id: sheet.user_id });
  const reminders = (await teacher.list('/notifications')).filter((each) => each.title === 'Send your timesheet');
  assert.deepEqual(
    reminders.map((each) => each.job_id),
    [missing.job_id],
  );
});
