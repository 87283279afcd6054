import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { serveUpgraded } from './support/formats.js';

async function remindersAt(agency, teacher, day, time) {
  agency.setClock(agency.day(day), time);
  await agency.worker.catchUp();
  return (await teacher.alerts('availability')).map(({ title, read }) => [title, read]);
}

test('one reminder goes out as marks run out, and another only after they are extended', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher({ days: { [agency.day(8)]: 'full' } });
  await teacher.mark({ [agency.day(10)]: 'none' });
  const reminder = 'Your marked days end on Thu 21 Jan';

  assert.deepEqual(await remindersAt(agency, teacher, 5, '16:00'), []);
  assert.deepEqual(await remindersAt(agency, teacher, 5, '17:00'), [[reminder, false]]);
  await teacher.mark({ [agency.day(9)]: 'am', [agency.day(10)]: 'pm' });
  assert.deepEqual(await remindersAt(agency, teacher, 12, '17:00'), [['You have no days marked', false]]);

  await teacher.mark({ [agency.day(14)]: 'full' });
  assert.deepEqual(await remindersAt(agency, teacher, 14, '16:00'), [['Your marked days end today', true]]);
  assert.deepEqual((await remindersAt(agency, teacher, 14, '17:00'))[0], ['Your marked days end today', false]);
});

test('a day off far ahead does not put the reminder off', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher({ days: { [agency.day(8)]: 'full', [agency.day(60)]: 'full' } });
  await teacher.mark({ [agency.day(60)]: 'none' });
  assert.deepEqual(await remindersAt(agency, teacher, 3, '17:00'), [['Your marked days end on Tue 19 Jan', false]]);
});

test('a teacher who has left or been withdrawn is not reminded', async (t) => {
  const agency = await startAgency(t);
  const [left, withdrawn] = [await agency.teacher(), await agency.teacher()];
  await left.delete('/me');
  await agency.coordinator.post(`/coordinator/applications/${withdrawn.application.id}/decision`, {
    status: 'rejected',
    note: 'Checks have lapsed',
  });
  assert.deepEqual(await remindersAt(agency, withdrawn, 1, '17:00'), []);
  assert.deepEqual(
    await agency.ctx.db.selectFrom('due_work').selectAll().where('kind', '=', 'availability').execute(),
    [],
  );
});

test('days marked before the upgrade get their reminder', async (t) => {
  const server = await serveUpgraded(t);
  await server.worker.catchUp();
  const sent = await server.ctx.db
    .selectFrom('notifications')
    .select('title')
    .where('kind', '=', 'availability')
    .execute();
  assert.deepEqual(sent, [{ title: 'Your marked days end on Thu 14 Jan' }]);
});
