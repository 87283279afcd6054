import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RELEASED, savedRows, serveUpgraded } from './support/formats.js';
import { PASSWORD } from './support/people.js';
import { signInAs } from './support/sign-in.js';

for (const format of RELEASED) {
  test(`a database in format ${format} opens, with its people, jobs and timesheets`, async (t) => {
    const rows = savedRows(format);
    const server = await serveUpgraded(t, { format });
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
    const timesheet = (await coordinator.list('/coordinator/timesheets')).find((each) => each.job_id === mine[1].id);
    assert.deepEqual([timesheet.hours, timesheet.status, timesheet.feedback.rating], [6.5, 'queried', 4]);
    assert.equal((await teacher.get('/applications/me')).documents.length, 1);
    assert.equal((await teacher.get('/places?search=np204ur')).items[0].kind, 'postcode');
    const { id } = await teacher.get('/me');
    const stored = rows.flatMap(([table, row]) => (table === 'notifications' ? [row] : []));
    const listed = new Set((await teacher.list('/notifications')).map((notification) => notification.id));
    assert.deepEqual(
      stored.filter((row) => row.user_id === id && !listed.has(row.id)),
      [],
    );
    assert.deepEqual(
      (await coordinator.get(`/jobs/${mine[0].id}`)).bookings.map((booking) => [
        booking.user_id,
        booking.accepted,
        booking.ended_at,
      ]),
      [[id, true, null]],
    );

    const offered = await teacher.list('/jobs/matched');
    assert.deepEqual(
      offered.map((job) => [job.favourite, job.travel_min]),
      [[true, 11]],
    );
    assert.equal((await teacher.post(`/jobs/${offered[0].id}/accept`)).state, 'yours');
  });
}
