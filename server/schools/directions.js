import polyline from '@googlemaps/polyline-codec';
import { sql } from 'kysely';
import { TRANSPORT_MODES } from '../../rules/catalogue.js';
import { all, first } from '../db/queries.js';
import { invalid } from '../errors.js';
import { schoolRow } from './schools.js';
import { withRoads } from '../travel/background.js';
import { distanceKm, estimatedMinutes, point } from '../travel/estimate.js';
import { storeRoadTimes } from '../jobs/road-times.js';
import { ROAD_MODES, roadRoute } from '../travel/router.js';

const MODES = Object.keys(TRANSPORT_MODES);
const KM = distanceKm(['from_lat', 'from_lng'], ['to_lat', 'to_lng']);
const ESTIMATES = sql.raw(MODES.map((mode) => `${estimatedMinutes(`'${mode}'`, KM)} as ${mode}`).join());

const estimatesFor = (ctx, from, to) =>
  first(
    ctx,
    sql`select ${ESTIMATES} from (select ${point(from.lat)} as from_lat, ${point(from.lng)} as from_lng,
      ${point(to.lat)} as to_lat, ${point(to.lng)} as to_lng) as trip`,
  );

async function cachedTimes(ctx, { user_id, school_id }) {
  const rows = await all(
    ctx,
    sql`select mode, minutes from travel_estimates where user_id = ${user_id} and school_id = ${school_id}`,
  );
  return Object.fromEntries(rows.map((row) => [row.mode, row]));
}

/** Gives the `routes` found in time, and the `times` to show, both by mode. From a home, those are the cached ones. */
async function byRoad(ctx, from, to, pair) {
  const routes = {};
  await withRoads(ctx, async (graph) => {
    for (const mode of ROAD_MODES) routes[mode] = await roadRoute(graph, { mode, from, to });
    if (!pair) return;
    const cached = await cachedTimes(ctx, pair);
    const times = ROAD_MODES.filter((mode) => !cached[mode]).map((mode) => ({
      ...pair,
      mode,
      from,
      to,
      minutes: routes[mode]?.minutes ?? null,
    }));
    if (times.length) await storeRoadTimes(ctx, graph, { scope: pair, alert: 'new' }, times);
  });
  return { routes, times: pair ? await cachedTimes(ctx, pair) : routes };
}

/** Minutes to a school in every mode, and the line of one, from `query.from` or else from the teacher's home. */
export async function directionsTo(ctx, user, school_id, query) {
  const { lat, lng } = await schoolRow(ctx, school_id);
  const profile = await first(ctx, sql`select * from teacher_profiles where user_id = ${user.id}`);
  if (!query.from && !profile) throw invalid({ from: 'There is no home to start from. Choose a starting point' });
  const from = query.from ?? { lat: profile.home_lat, lng: profile.home_lng };
  const to = { lat, lng };
  const mode = query.mode ?? profile?.transport_mode ?? 'car';

  const { routes, times } = await byRoad(ctx, from, to, !query.from && { user_id: user.id, school_id });
  const estimates = await estimatesFor(ctx, from, to);
  // A cached time can outlive its graph. It is still the number, but a straight line is never passed off as its road.
  const estimated = MODES.filter((each) => !Number.isInteger(times[each]?.minutes) || (each === mode && !routes[mode]));
  return {
    minutes: Object.fromEntries(MODES.map((each) => [each, times[each]?.minutes ?? estimates[each]])),
    estimated,
    mode,
    polyline: estimated.includes(mode) ? polyline.encode([from, to], 5) : routes[mode].polyline,
    from,
    to,
  };
}
