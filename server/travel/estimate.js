import { sql } from 'kysely';

// Distance and estimated minutes are SQL, so that matching, the job card and the directions panel share one number.

const EARTH_DIAMETER_KM = 12742;

/** Great-circle km between two points, each a pair of SQL expressions: [latitude, longitude]. */
export const distanceKm = ([lat1, lng1], [lat2, lng2]) =>
  `(${EARTH_DIAMETER_KM} * asin(sqrt(power(sin(radians(${lat2} - ${lat1}) / 2), 2)
    + cos(radians(${lat1})) * cos(radians(${lat2})) * power(sin(radians(${lng2} - ${lng1}) / 2), 2))))`;

const WALK = (1.25 * 60) / 4.8;
const BIKE = (1.4 * 60) / 16;
const TOWN = (1.4 * 60) / 40;
const OPEN_ROAD = (1.4 * 60) / 65;
const TOWN_KM = 5 / 1.4;
const TRANSIT = { wait: 20, perKm: 5 };

/** Whole minutes for `km` in a straight line. The constants are minutes per such km: see docs/travel.md. */
export const estimatedMinutes = (mode, km) =>
  `cast(floor(0.5 + case ${mode}
    when 'walk' then ${km} * ${WALK}
    when 'bike' then ${km} * ${BIKE}
    when 'car' then case when ${km} <= ${TOWN_KM} then 5 + ${km} * ${TOWN}
      else ${5 + TOWN_KM * (TOWN - OPEN_ROAD)} + ${km} * ${OPEN_ROAD} end
    else case when ${km} <= ${TRANSIT.wait / (WALK - TRANSIT.perKm)} then ${km} * ${WALK}
      else ${TRANSIT.wait} + ${km} * ${TRANSIT.perKm} end
  end) as integer)`;

export const point = (value) => sql`cast(${value} as double precision)`;
