import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { livingAt, pointsOf } from './support/geography.js';
import { NEWPORT } from './support/people.js';

const MODES = ['car', 'transit', 'bike', 'walk'];

// Ten km due north of Newport.
const NORTH = { lat: 51.67413, lng: NEWPORT.lng };

test('with no roads, every mode is an estimate on a straight line', async (t) => {
  const agency = await startAgency(t);
  const school = await agency.school(NORTH);
  const teacher = await agency.teacher({ transport_mode: 'bike' });

  const { polyline, ...travel } = await teacher.get(`/schools/${school.id}/travel`);
  assert.deepEqual(travel, {
    minutes: { car: 21, transit: 70, bike: 52, walk: 156 },
    estimated: MODES,
    mode: 'bike',
    from: NEWPORT,
    to: NORTH,
  });
  assert.deepEqual(pointsOf(polyline), [NEWPORT, NORTH]);
  assert.equal((await teacher.get(`/schools/${school.id}/travel?mode=Walk&from=`)).mode, 'walk');
});

test('the card and the panel show one number in every mode', async (t) => {
  const agency = await startAgency(t);
  const job = await agency.job();
  for (const transport_mode of MODES) {
    const teacher = await agency.teacher({
      transport_mode,
      max_travel_min: 120,
      ...livingAt({ lat: 51.6, lng: -3.03 }),
    });
    const { minutes } = await teacher.get(`/schools/${agency.usualSchool.id}/travel`);
    assert.equal(minutes[transport_mode], (await teacher.get(`/jobs/${job.id}`)).travel_min);
  }
});

test('a coordinator has no home, so must give a starting point', async (t) => {
  const { coordinator, school } = await startAgency(t);
  const path = `/schools/${(await school(NORTH)).id}/travel`;
  assert.match((await refused(coordinator.send('GET', path), 400, 'invalid')).message, /starting point/);

  const travel = await coordinator.get(`${path}?from=${NEWPORT.lat}, ${NEWPORT.lng}`);
  assert.deepEqual([travel.mode, travel.from, travel.minutes.car], ['car', NEWPORT, 21]);
});

test('bad directions requests are refused with the reason', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const path = `/schools/${agency.usualSchool.id}/travel`;
  for (const [query, reason] of [
    ['mode=boat', /car, transit, bike, walk/],
    ['from=51.5', /latitude and longitude/],
    ['from=51,5,-3,0', /latitude and longitude/],
    ['from=north,west', /Enter a latitude/],
    ['from=51.5,%20,', /latitude and longitude/],
    ['from=-2.99,51.58', /outside the UK/],
  ]) {
    assert.match((await refused(teacher.send('GET', `${path}?${query}`), 400, 'invalid')).message, reason);
  }
  await refused(teacher.send('GET', `/schools/${randomUUID()}/travel`), 404, 'not_found');
  await refused((await agency.account()).send('GET', `${path}?from=51.5,-3`), 403, 'forbidden');
});
