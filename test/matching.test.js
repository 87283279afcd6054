import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import LatLon from 'geodesy/latlon-spherical.js';
import { startAgency } from './support/agency.js';
import { NEWPORT } from './support/people.js';

const km = (a, b) => new LatLon(a.lat, a.lng).distanceTo(new LatLon(b.lat, b.lng)) / 1000;

function minutes(mode, d) {
  const walk = ((1.25 * d) / 4.8) * 60;
  const road = 1.4 * d;
  const car = 5 + (Math.min(road, 5) / 40 + Math.max(road - 5, 0) / 65) * 60;
  return Math.round({ walk, bike: (road / 16) * 60, car, transit: Math.min(walk, 20 + 5 * d) }[mode]);
}

const YEARS = [...Array(14).keys()];

/** The spec's rule, read plainly. */
const plainlyMatches = (teacher, job, school) =>
  teacher.subjects.includes(job.subject) &&
  YEARS.slice(job.year_group, (job.last_year_group ?? job.year_group) + 1).every((year) =>
    teacher.year_groups.includes(year),
  ) &&
  (job.days ?? [job]).every(({ date }) => ['full', job.slot].includes(teacher.days[date])) &&
  (teacher.preferred_areas.some((area) => km(area, school) <= area.radius_km) ||
    minutes(teacher.transport_mode, km(teacher.home, school)) <= teacher.max_travel_min);

for (const seed of [1, 2, 3]) {
  test(`lists, alerts and a plain reading of the rule agree (seed ${seed})`, async (t) => {
    const agency = await startAgency(t);
    const sample = (arbitrary, numRuns) => fc.sample(fc.noBias(arbitrary), { seed, numRuns });
    const near = (centre) => fc.integer({ min: -1500, max: 1500 }).map((step) => centre + step / 10_000);
    const place = { lat: near(NEWPORT.lat), lng: near(NEWPORT.lng) };
    const [subjects, years, dates] = [['Maths', 'English'], [0, 1, 2, 13], [1, 2, 3].map(agency.day)];
    const mark = fc.constantFrom('full', 'full', 'am', 'pm', 'none');

    const schools = await Promise.all(sample(fc.record(place), 6).map(agency.school));
    const people = sample(
      fc.record({
        subjects: fc.subarray(subjects, { minLength: 1 }),
        year_groups: fc.subarray(years, { minLength: 1 }),
        days: fc.record(Object.fromEntries(dates.map((date) => [date, mark])), { requiredKeys: [dates[0]] }),
        home: fc.record(place),
        transport_mode: fc.constantFrom('car', 'transit', 'bike', 'walk'),
        max_travel_min: fc.integer({ min: 15, max: 120 }),
        preferred_areas: fc.array(
          fc.record({ ...place, label: fc.constant('Area'), radius_km: fc.integer({ min: 1, max: 12 }) }),
          { maxLength: 2 },
        ),
        favourite_school_ids: fc.subarray(
          schools.map((school) => school.id),
          { maxLength: 2 },
        ),
      }),
      30,
    );
    const teachers = await Promise.all(
      people.map((person) => agency.teacher({ ...person, home_lat: person.home.lat, home_lng: person.home.lng })),
    );
    const forms = fc.record({
      school_id: fc.constantFrom(...schools.map((school) => school.id)),
      subject: fc.constantFrom(...subjects),
      years: fc.constantFrom([0], [1], [2], [13], [0, 1], [0, 2], [1, 2]),
      dates: fc.subarray(dates, { minLength: 1 }),
      slot: fc.constantFrom('full', 'am', 'pm'),
    });
    const jobs = await Promise.all(
      sample(forms, 120).map(({ years: [year_group, last_year_group], ...form }) =>
        agency.job({ ...form, year_group, last_year_group }),
      ),
    );
    const schoolOf = (job) => schools.find((school) => school.id === job.school_id);

    const matched = [];
    for (const [index, person] of people.entries()) {
      const expected = jobs
        .filter((job) => plainlyMatches(person, job, schoolOf(job)))
        .map((job) => job.id)
        .sort();
      const listed = await teachers[index].list('/jobs/matched?limit=7');
      assert.deepEqual(listed.map((job) => job.id).sort(), expected);
      assert.deepEqual((await teachers[index].alerts()).map((alert) => alert.job_id).sort(), expected);

      const travel = (job) => minutes(person.transport_mode, km(person.home, schoolOf(job)));
      const rank = (job) =>
        [person.favourite_school_ids.includes(job.school_id) ? 0 : 1, job.date, 1000 + travel(job)].join();
      assert.deepEqual(
        listed.map((job) => job.travel_min),
        listed.map(travel),
      );
      assert.deepEqual(listed.map(rank), listed.map(rank).sort());
      matched.push(...listed);
    }
    assert.ok(
      matched.length > 50 && matched.length < 1800,
      `${matched.length} matching pairs leave one side of the rule untried`,
    );
    assert.ok(matched.some((job) => job.days && job.last_year_group));
  });
}

test('an open job leaves the list when it ends, and is unfilled, not completed', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const job = await agency.job();
  agency.setClock(agency.day(1), '15:29');
  assert.deepEqual(await teacher.matched(), [job.id]);
  agency.setClock(agency.day(1), '15:30');
  assert.deepEqual(await teacher.matched(), []);
  const [past] = await agency.coordinator.list('/coordinator/jobs?segment=past');
  assert.deepEqual([past.status, past.unfilled], ['open', true]);
});

test('changed preferences update the list without a push, now or at the next calendar save', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher({ subjects: ['Art'] });
  const job = await agency.job();
  await teacher.put('/me/profile', { ...(await teacher.get('/me/profile')), subjects: ['Maths'] });
  await teacher.mark({ [agency.day(2)]: 'full' });
  assert.deepEqual([await teacher.matched(), await teacher.alerts()], [[job.id], []]);
});

test('moving a school rematches its open jobs', async (t) => {
  const agency = await startAgency(t);
  const [near, far] = [await agency.teacher(), await agency.teacher({ home_lat: 53.48, home_lng: -2.24 })];
  const job = await agency.job();
  await agency.coordinator.put(`/coordinator/schools/${job.school_id}`, {
    ...agency.usualSchool,
    lat: 53.47,
    lng: -2.25,
  });
  assert.deepEqual([await near.matched(), await far.matched()], [[], [job.id]]);
  assert.equal((await far.alerts()).length, 1);
});

test('marking a booked day unavailable keeps the booking', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const job = await agency.job();
  await teacher.accept(job);
  assert.deepEqual((await teacher.mark({ [job.date]: 'none' })).booked, [job.date]);
  assert.equal((await teacher.get(`/jobs/${job.id}`)).state, 'yours');
});
