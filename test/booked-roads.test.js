import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { imported, livingAt, mapOf, NO_VALHALLA, scratchFile } from './support/geography.js';

// The only road between two points 1.4 km apart goes 22 km north and back.
const [HOME, SCHOOL] = [-1.02, -1].map((lng) => ({ lat: 52, lng }));
const [WEST_END, EAST_END] = [HOME, SCHOOL].map((point) => ({ ...point, lat: 52.2 }));
const ROADS = [
  [HOME, WEST_END],
  [WEST_END, EAST_END],
  [EAST_END, SCHOOL],
];

test(
  'a booked job’s minutes are the road’s, whether it was booked before or after the import',
  { skip: NO_VALHALLA },
  async (t) => {
    const agency = await startAgency(t, { startAt: Date.now() });
    const school = await agency.school(SCHOOL);
    const [before, after] = [
      await agency.teacher(livingAt(HOME)),
      await agency.teacher({ ...livingAt(HOME), days: {} }),
    ];
    await before.accept(await agency.job({ school_id: school.id }));
    await imported(agency, 'roads', await scratchFile(agency, 'map.osm', mapOf(ROADS)));
    await agency.job({ school_id: school.id, book_user_id: after.id });

    for (const teacher of [before, after]) {
      const [{ travel_min, travel_estimated }] = await teacher.list('/jobs/mine');
      const { minutes } = await teacher.get(`/schools/${school.id}/travel`);
      assert.deepEqual([travel_min, travel_estimated], [minutes.car, false]);
    }
  },
);
