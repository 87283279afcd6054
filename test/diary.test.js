import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { all } from '../server/db/queries.js';
import { startAgency } from './support/agency.js';
import { raceCrowd, raceRunAgainstSingle } from './support/races.js';

test('a run raced for by 200 teachers, and a booking raced against them, each have one winner', async (t) => {
  const agency = await startAgency(t);
  await raceCrowd(agency, [1, 2, 3, 4].map(agency.day));
});

test('a run raced against a clashing job is never partly taken', async (t) => {
  const agency = await startAgency(t);
  await raceRunAgainstSingle(agency, [1, 2, 3].map(agency.day));
});

const NEVER = {
  'a double booking': sql`select a.id from jobs a join jobs b on a.assigned_to = b.assigned_to and a.id < b.id
    where a.starts_at < b.ends_at and b.starts_at < a.ends_at`,
  'a holder who is not the one booked': sql`select j.id from jobs j left join bookings b on b.job_id = j.id and b.ended_at is null
    where coalesce(j.assigned_to, '') <> coalesce(b.user_id, '') or (j.status = 'assigned') <> (j.assigned_to is not null)`,
  'a second push for one job': sql`select j.id from jobs j join notifications n
    on n.kind = 'match' and coalesce(n.run_id, n.job_id) in (j.id, j.series_id) group by j.id, n.user_id having count(*) > 1`,
  'a run on offer whose days differ': sql`select run_id from jobs where status = 'open' and run_id is not null
    group by run_id having count(distinct version || school_id || start_time) > 1`,
};

const ACTIONS = [
  'post',
  'post',
  'accept',
  'accept',
  'accept',
  'book',
  'book',
  'replace',
  'cancel',
  'reopen',
  'edit',
  'split',
  'bar',
];

for (const seed of [1, 2]) {
  test(`whatever is done to jobs, in threes at once, nobody is double-booked, booked while barred or pushed twice (seed ${seed})`, async (t) => {
    const agency = await startAgency(t);
    const { coordinator, ctx } = agency;
    const dates = [1, 2, 3].map(agency.day);
    const days = Object.fromEntries(dates.map((date) => [date, 'full']));
    const teachers = await Promise.all(Array.from({ length: 6 }, () => agency.teacher({ days })));
    const schools = [agency.usualSchool, await agency.school(), await agency.school()];
    await agency.job();

    const step = fc.record({
      action: fc.constantFrom(...ACTIONS),
      teacher: fc.constantFrom(...teachers),
      school: fc.constantFrom(...schools),
      dates: fc.subarray(dates, { minLength: 1 }),
      slot: fc.constantFrom('full', 'am', 'pm'),
      following: fc.boolean(),
      recent: fc.nat(11),
    });
    function take({ action, teacher, school, dates, slot, following, recent }, jobs) {
      const job = jobs[recent % jobs.length];
      const form = agency.jobForm({ school_id: school.id, date: dates[0], slot });
      if (action === 'post') return coordinator.send('POST', '/coordinator/jobs', { ...form, dates });
      if (action === 'accept') return teacher.accept(job);
      if (action === 'edit') return coordinator.send('PUT', `/coordinator/jobs/${job.id}`, { ...form, following });
      if (action === 'bar')
        return coordinator.send(following ? 'PUT' : 'DELETE', `/coordinator/schools/${school.id}/barred/${teacher.id}`);
      return agency.attempt(job, action, { user_id: teacher.id, following });
    }
    const heldWhileBarred = async () => {
      const rows = await all(
        ctx,
        sql`select j.id, b.school_id, b.user_id, j.assigned_to from jobs j join barred_teachers b on b.school_id = j.school_id`,
      );
      const bars = await all(ctx, sql`select * from barred_teachers`);
      return {
        bars: bars.map((bar) => bar.school_id + bar.user_id),
        held: rows.filter((row) => row.user_id === row.assigned_to),
      };
    };

    const done = new Set();
    for (const steps of fc.sample(fc.noBias(fc.tuple(step, step, step)), { seed, numRuns: 90 })) {
      const jobs = await all(ctx, sql`select id from jobs order by id desc`);
      const before = await heldWhileBarred();
      const replies = await Promise.all(steps.map((each) => take(each, jobs)));
      replies.forEach(({ status, body }, index) => {
        assert.ok(status < 500, JSON.stringify(body));
        if (status < 300) done.add(steps[index].action);
      });

      for (const [name, query] of Object.entries(NEVER)) assert.deepEqual(await all(ctx, query), [], name);
      const lifted = steps.filter((each) => each.action === 'bar').map((each) => each.school.id + each.teacher.id);
      const newlyBooked = (await heldWhileBarred()).held.filter(({ id, school_id, user_id }) => {
        const bar = school_id + user_id;
        return (
          before.bars.includes(bar) &&
          !lifted.includes(bar) &&
          !before.held.some((row) => row.id === id && row.school_id + row.user_id === bar)
        );
      });
      assert.deepEqual(newlyBooked, []);
    }
    assert.deepEqual(done, new Set(ACTIONS), 'Each kind of action succeeded at some point');
  });
}
