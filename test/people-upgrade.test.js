import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser } from '../server/accounts/users.js';
import { refused } from './support/client.js';
import { savedRows, serveUpgraded } from './support/formats.js';
import { APPLICATION, populate } from './support/people.js';

/** What the saved agency would have stored, had it rejected its applicant and named things otherwise. */
const CHANGES = {
  schools: { name: 'Saint Mary’s', search_name: 'saint marys', address: '1 Sample Road, Newport NP19 7ZZ' },
  applications: { status: 'rejected', legal_name: 'Sample Saint-John', search_name: 'sample saintjohn' },
};

test('an upgrade respells stored names for search, and remembers stored rejections', async (t) => {
  const rows = savedRows().map(([table, row]) => [table, { ...row, ...CHANGES[table] }]);
  const server = await serveUpgraded(t, { rows });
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
});

test('an upgrade keeps a former teacher’s name apart from their unsent draft, and what their application said', async (t) => {
  const format = '0007-upkeep';
  const saved = savedRows(format);
  const [, teacher] = saved.find(([table, row]) => table === 'users' && row.role === 'teacher');
  const changes = {
    users: { role: 'applicant' },
    applications: { status: 'draft', legal_name: 'Old Sample', search_name: 'old sample', draft_name: 'New Sample' },
  };
  const isTheirs = (row) => (row.user_id ?? row.id) === teacher.id;
  const rows = saved
    .filter(([table, row]) => !(isTheirs(row) && ['teacher_profiles', 'teacher_lessons'].includes(table)))
    .map(([table, row]) => [table, { ...row, ...(isTheirs(row) && changes[table]) }]);
  const server = await serveUpgraded(t, { format, rows });
  const { coordinator, signInAgain } = await populate(server.ctx, server.url);

  const [listed] = await coordinator.list('/coordinator/teachers?show=withdrawn&search=old');
  assert.deepEqual([listed.name, listed.joined, listed.cleared_until], ['Old Sample', true, null]);
  assert.equal((await (await signInAgain(teacher)).get('/applications/me')).legal_name, 'New Sample');
  const { subjects, home_label } = await coordinator.get(`/coordinator/teachers/${teacher.id}`);
  assert.deepEqual([subjects, home_label], [['Maths'], 'NP20 4UR']);
});
