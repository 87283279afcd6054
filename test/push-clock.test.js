import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { phoneOf, until } from './support/phone.js';

const YEAR_MINUTES = 365 * 24 * 60;

/** Does `work` while the server's clock and the machine's are a year ahead, once that year's reminders have gone out. */
async function aYearAhead(t, agency, work) {
  const { now } = Date;
  const wrong = t.mock.method(Date, 'now', () => now() + YEAR_MINUTES * 60_000);
  await agency.worker.catchUp();
  const result = await work();
  wrong.mock.restore();
  return result;
}

const MISHAPS = {
  registered: (t, teacher) => phoneOf(t, teacher, { on: false }),
  async 'had its alerts turned on'(t, teacher) {
    const phone = await phoneOf(t, teacher, { on: false });
    for (const push_enabled of [false, true]) await teacher.patch('/me', { push_enabled });
    return phone;
  },
  async 'registered after a notification, since deleted,'(t, teacher, { ctx }) {
    const phone = await phoneOf(t, teacher, { on: false });
    await ctx.write((tx) => tx.db.deleteFrom('notifications').where('kind', '=', 'test').execute());
    return phone;
  },
};

for (const [name, mishap] of Object.entries(MISHAPS)) {
  test(`a phone that ${name} while the clock was a year ahead is owed what follows, and no more`, async (t) => {
    const agency = await startAgency(t);
    const teacher = await agency.teacher();
    const phone = await aYearAhead(t, agency, async () => {
      await teacher.post('/me/push/test');
      return mishap(t, teacher, agency);
    });
    const job = await agency.job();
    await phone.switchOn();
    await until(() => phone.received.length);
    assert.deepEqual(
      phone.received.map((record) => [record.job_id, record.more]),
      [[job.id, 0]],
    );
  });
}

test('after the clock is put back, the list leads with the latest, and Mark all as read spares what it did not show', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  await aYearAhead(t, agency, () => teacher.post('/me/push/test'));
  const [shown] = await teacher.list('/notifications');
  await agency.job();
  await teacher.post('/notifications/read', { up_to: shown.id });
  assert.deepEqual((await teacher.list('/notifications')).map(({ kind, read }) => (read ? 'read' : kind)).slice(0, 2), [
    'match',
    'read',
  ]);
});

test('a phone that asks while the clock is ahead is still owed its alert and its notice afterwards', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const { device_id } = await phoneOf(t, teacher, { on: false });
  await agency.job({ slot: 'am' });
  await agency.job({ slot: 'pm', book_user_id: teacher.id });
  async function owed() {
    const { owed: records } = await teacher.post('/me/push/poll', { device_id });
    return records.map((record) => record.kind).filter((kind) => ['match', 'booked'].includes(kind));
  }
  assert.deepEqual([await aYearAhead(t, agency, owed), await owed()], [[], ['match', 'booked']]);
});
