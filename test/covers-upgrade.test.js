import assert from 'node:assert/strict';
import { test } from 'node:test';
import { v7 as newId } from 'uuid';
import { savedRows, serveUpgraded } from './support/formats.js';
import { populate } from './support/people.js';

const format = '0007-upkeep';
const idsOf = (jobs) => jobs.map((job) => job.id);

test('runs, splits and chains of replacements become covers, and nobody is alerted again', async (t) => {
  const rows = savedRows(format);
  const saved = (table, wanted) => rows.find(([name, row]) => name === table && wanted(row))[1];
  const [person, sample] = [
    saved('users', (user) => user.role === 'teacher'),
    saved('jobs', (job) => job.status === 'open'),
  ];
  const add = (table, row) => rows.push([table, row]) && row;

  function posting(days, { split } = {}) {
    const series_id = days.length > 1 ? newId() : null;
    return days.map((day) => {
      const date = `2027-01-${day}`;
      const times = { date, starts_at: `${date}T08:30:00.000Z`, ends_at: `${date}T15:30:00.000Z` };
      return add('jobs', { ...sample, ...times, id: newId(), series_id, run_id: split ? null : series_id });
    });
  }
  function replace(originals) {
    const copies = posting(originals.map((day) => day.date.slice(-2)));
    originals.forEach((day, index) => Object.assign(day, { status: 'cancelled', replaced_by: copies[index].id }));
    return copies;
  }
  const owned = { user_id: person.id };
  const alertTo = ([{ id, series_id }]) =>
    add('notifications', {
      ...saved('notifications', (row) => row.kind === 'match'),
      id: newId(),
      job_id: id,
      run_id: series_id,
    });

  const week = posting([18, 19, 20]);
  const rest = replace(week.slice(1));
  const last = replace(replace(rest.slice(1)));
  const [split, refused] = [posting([25, 26], { split: true }), posting([27, 28, 29])];
  for (const { date } of [...split, ...refused]) add('availability', { ...owned, date, slot: 'full' });
  [split, refused].forEach(alertTo);
  // Its first day was cancelled when they said no, and has been reopened.
  for (const day of refused.slice(1))
    add('job_responses', { ...owned, job_id: day.id, response: 'rejected', at: sample.starts_at });

  const server = await serveUpgraded(t, { format, rows });
  const agency = await populate(server.ctx, server.url);
  const read = ({ id }) => agency.coordinator.get(`/jobs/${id}`);
  const teacher = await agency.signInAgain(person);
  const matched = async () => idsOf((await teacher.list('/jobs/matched')).filter((job) => job.date > sample.date));
  const alerts = async () => idsOf((await teacher.list('/notifications')).filter((item) => item.kind === 'match'));

  assert.deepEqual(idsOf((await read(last[0])).run_days), idsOf([week[0], rest[0], last[0]]));
  assert.deepEqual([idsOf((await read(split[0])).run_days), (await read(sample)).run_days], [idsOf(split), []]);
  assert.deepEqual([(await read(refused[0])).run_id, await matched()], [refused[0].run_id, idsOf(split)]);

  const before = await alerts();
  await agency.edit(await read(split[1]), { start_time: '09:00' });
  await agency.act(refused[0], 'split');
  assert.deepEqual([await matched(), await alerts()], [idsOf([...split, ...refused]), before]);
});
