import assert from 'node:assert/strict';
import { chown, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';
import { Piscina } from 'piscina';
import { startAgency } from './support/agency.js';
import {
  imported,
  livingAt,
  mapOf,
  metres,
  NO_VALHALLA,
  pointsOf,
  publicData,
  scratchFile,
} from './support/geography.js';
import { PROFILE } from './support/people.js';
import { phoneOf, until } from './support/phone.js';
import { runCommand, spawnServer } from './support/processes.js';

// An invented river runs north between two banks 1.4 km apart. Its only bridge is 22 km upstream.
const WEST = { lat: 52, lng: -1.02 };
const EAST = { lat: 52, lng: -1 };
const BRIDGE = [
  { lat: 52.2, lng: -1.02 },
  { lat: 52.2, lng: -1 },
];
const RIVER = [[WEST, BRIDGE[0]], BRIDGE, [BRIDGE[1], EAST]];

// Estimated at 23 minutes from EAST, on a straight and fast road that takes under 15.
const UPSTREAM = { lat: 52.1, lng: -1 };
const OFF_THE_MAP = { lat: 52, lng: -0.97 };

const NOT_ROOT = process.geteuid?.() !== 0 && 'only root can give a folder away';

async function riverside(t, { roads = RIVER, env } = {}) {
  const agency = await startAgency(t, { env });
  const school = await agency.school(EAST);
  const lay = async (map) => imported(agency, 'roads', await scratchFile(agency, 'map.osm', mapOf(map)));
  if (roads) await lay(roads);
  return {
    ...agency,
    school,
    lay,
    at: (home, details) => agency.teacher({ ...livingAt(home), max_travel_min: 15, ...details }),
    post: () => agency.job({ school_id: school.id }),
    travel: (person, query = '') => person.get(`/schools/${school.id}/travel${query}`),
    cached: () => agency.ctx.db.selectFrom('travel_estimates').selectAll().execute(),
  };
}

/** Keeps requests from the routing worker, until the function that this returns is called. */
function holdRouting(t) {
  const { run } = Piscina.prototype;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  t.mock.method(Piscina.prototype, 'run', function (trip) {
    return released.then(() => run.call(this, trip));
  });
  return release;
}

const offers = async (teacher) => ({
  listed: (await teacher.matched()).length,
  alerts: (await teacher.alerts()).length,
});
const OFFERED = { listed: 1, alerts: 1 };
const NOT_OFFERED = { listed: 0, alerts: 0 };

describe('with roads imported', { skip: NO_VALHALLA }, () => {
  test('a new job goes by the road, and by the estimate off the map and for transit', async (t) => {
    const { at, post, travel } = await riverside(t);
    const [across, upstream, offMap] = [await at(WEST), await at(UPSTREAM), await at(OFF_THE_MAP)];
    const onTheBus = await at(WEST, { transport_mode: 'transit', max_travel_min: 30 });
    const job = await post();

    assert.deepEqual(await offers(across), NOT_OFFERED);
    for (const [teacher, estimated] of [
      [upstream, false],
      [offMap, true],
      [onTheBus, true],
    ]) {
      assert.deepEqual(await offers(teacher), OFFERED);
      const [card, panel] = [await teacher.get(`/jobs/${job.id}`), await travel(teacher)];
      assert.equal(card.travel_min, panel.minutes[panel.mode]);
      assert.deepEqual([card.travel_estimated, panel.estimated.includes(panel.mode)], [estimated, estimated]);
    }
    assert.deepEqual(pointsOf((await travel(offMap)).polyline), [OFF_THE_MAP, EAST]);
  });

  test('new availability and new preferences go by the road', async (t) => {
    const { at, post, day } = await riverside(t);
    await post();
    const [across, upstream] = [await at(WEST, { days: {} }), await at(UPSTREAM, { days: {} })];
    for (const teacher of [across, upstream]) await teacher.mark({ [day(1)]: 'full' });
    assert.deepEqual([await offers(across), await offers(upstream)], [NOT_OFFERED, OFFERED]);

    await across.put('/me/profile', { ...PROFILE, ...livingAt(UPSTREAM), max_travel_min: 15 });
    assert.deepEqual(await offers(across), { listed: 1, alerts: 0 });
  });

  test('a school that moves gets new times', async (t) => {
    const { at, post, school, coordinator } = await riverside(t);
    const teacher = await at({ lat: 52.1, lng: -1.02 });
    const across = await at(WEST);
    await post();
    assert.deepEqual(await offers(teacher), NOT_OFFERED);
    const moved = await coordinator.put(`/coordinator/schools/${school.id}`, { ...school, lat: 52.001 });
    assert.deepEqual(await offers(across), NOT_OFFERED, 'in range only by the estimate');
    await coordinator.put(`/coordinator/schools/${school.id}`, { ...moved, ...WEST });
    assert.deepEqual(await offers(teacher), OFFERED);
  });

  test('directions follow the road, and only those from home are cached', async (t) => {
    const { at, travel, cached } = await riverside(t);
    const teacher = await at(UPSTREAM);
    const fromHere = await travel(teacher, `?mode=bike&from=${WEST.lat},${WEST.lng}`);
    assert.deepEqual(pointsOf(fromHere.polyline), [WEST, ...BRIDGE, EAST]);
    assert.deepEqual([fromHere.estimated, await cached()], [['transit'], []]);

    const { transit: _transit, ...byRoad } = (await travel(teacher)).minutes;
    assert.deepEqual(Object.fromEntries((await cached()).map((row) => [row.mode, row.minutes])), byRoad);
  });

  test('a job does not wait for a slow router, and is rematched when the times land', async (t) => {
    const { at, post } = await riverside(t);
    const [across, upstream] = [await at(WEST), await at(UPSTREAM)];
    const [acrossPhone, upstreamPhone] = [await phoneOf(t, across), await phoneOf(t, upstream)];
    const release = holdRouting(t);
    const job = await post().finally(async () => {
      const byEstimate = [await offers(across), await offers(upstream)];
      release();
      assert.deepEqual(byEstimate, [OFFERED, NOT_OFFERED]);
    });

    await until(() => acrossPhone.closed.length && upstreamPhone.jobIds().length);
    assert.deepEqual([await across.matched(), upstreamPhone.jobIds()], [[], [job.id]]);
  });

  test('a late time is dropped if the home has moved meanwhile', async (t) => {
    const { at, post, cached } = await riverside(t);
    const teacher = await at(WEST);
    const release = holdRouting(t);
    await post();
    await teacher.put('/me/profile', { ...PROFILE, ...livingAt(UPSTREAM) });
    release();

    const [time] = await until(async () => (await cached()).length && cached());
    assert.ok(time.minutes < 15, `${time.minutes} minutes is the time from the old home`);
  });

  test('a routing fault stops nothing, and is not remembered', async (t) => {
    const { at, post, travel, cached } = await riverside(t, { env: { LOG_LEVEL: 'silent' } });
    const teacher = await at(WEST);
    const fault = t.mock.method(Piscina.prototype, 'run', async () => assert.fail('The router is down'));
    await post();
    assert.deepEqual([await offers(teacher), await cached()], [OFFERED, []]);
    assert.equal((await travel(teacher)).estimated.length, 4);

    fault.mock.restore();
    assert.deepEqual((await travel(teacher)).estimated, ['transit']);
    assert.deepEqual(await teacher.matched(), []);
  });

  test('each import replaces the times and the graph under a running server', async (t) => {
    const { at, post, travel, lay, coordinator, env } = await riverside(t, { roads: null });
    const teacher = await at(WEST);
    const job = await post();
    await lay(RIVER);
    assert.deepEqual(await teacher.matched(), []);
    assert.ok((await travel(teacher)).minutes.car > 15);

    await lay([...RIVER, [WEST, EAST]]);
    assert.deepEqual(await teacher.matched(), [job.id]);
    const { polyline, estimated } = await travel(teacher);
    assert.deepEqual([pointsOf(polyline), estimated], [[WEST, EAST], ['transit']]);
    assert.equal((await readdir(path.join(env.DATA_DIR, 'roads'))).length, 2);

    const status = await coordinator.get('/places/status');
    assert.equal(status.roads, true);
    assert.match(status.credits.join(), /OpenStreetMap/);
  });

  test('a bad file leaves the roads in use', async (t) => {
    const agency = await riverside(t);
    for (const [file, cause] of [
      [await scratchFile(agency, 'page.osm.pbf', '<html>Not found</html>'), /Is it a whole \.osm\.pbf file/],
      [await scratchFile(agency, 'sea.osm', mapOf([])), /holds no roads|could not be built/],
      ['missing.osm.pbf', /no such file/],
    ]) {
      const { code, stderr } = await runCommand(['import-roads', file], agency.env);
      assert.equal(code, 1);
      assert.match(stderr, cause);
    }
    assert.deepEqual((await agency.travel(await agency.at(WEST))).estimated, ['transit']);
  });

  test('another user’s import is refused, as the server could not read it', { skip: NOT_ROOT }, async (t) => {
    const agency = await riverside(t, { roads: null });
    await chown(agency.ctx.uploadsDir, 65534, 65534);
    const { code, stderr } = await runCommand(
      ['import-roads', await scratchFile(agency, 'map.osm', mapOf(RIVER))],
      agency.env,
    );
    assert.equal(code, 1);
    assert.match(stderr, /^DATA_DIR: .* belongs to user 65534.*Run this as that user/);
    assert.equal((await agency.coordinator.get('/places/status')).roads, false);
  });

  test('a time that outlives its graph keeps its number, on a line marked as straight', async (t) => {
    const { at, travel, env } = await riverside(t);
    const teacher = await at(WEST);
    const before = await travel(teacher);
    await rm(path.join(env.DATA_DIR, 'roads'), { recursive: true });
    const after = await travel(teacher);
    assert.deepEqual([after.minutes, after.estimated], [before.minutes, ['car', 'transit']]);
    assert.deepEqual(pointsOf(after.polyline), [WEST, EAST]);
  });

  test('a server that has routed still stops when told to', async (t) => {
    const { at, school, env } = await riverside(t);
    const { token } = await at(WEST);
    const server = await spawnServer(env);
    const reply = await fetch(`${server.url}/schools/${school.id}/travel`, {
      headers: { authorization: `Bearer ${token}` },
    });
    const { estimated } = await reply.json();
    assert.deepEqual([await server.stop(), estimated], [0, ['transit']]);
  });

  const newport = publicData('newport-2023-06-roads.osm.pbf');

  test('in Newport, a trip across the Usk goes by a bridge, which puts it out of range', newport, async (t) => {
    const agency = await startAgency(t);
    const [pillgwenlly, corporationRoad] = [
      { lat: 51.5715, lng: -2.9885 },
      { lat: 51.5735, lng: -2.9715 },
    ];
    const cityBridge = { lat: 51.5768, lng: -2.9761 };
    const school = await agency.school(corporationRoad);
    const teacher = await agency.teacher({ ...livingAt(pillgwenlly), transport_mode: 'walk', max_travel_min: 20 });
    const travel = (mode) => teacher.get(`/schools/${school.id}/travel?mode=${mode}`);
    assert.ok((await travel('walk')).minutes.walk <= 20);

    await imported(agency, 'roads', newport.file);
    await agency.job({ school_id: school.id });
    assert.deepEqual(await offers(teacher), NOT_OFFERED);
    const { polyline, estimated } = await travel('car');
    assert.deepEqual(estimated, ['transit']);
    assert.ok(pointsOf(polyline).some((point) => metres(point, cityBridge) < 30));
  });
});
