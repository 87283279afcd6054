import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { CANDIDATES } from '../matching/rule.js';
import { rematch } from './rematch.js';
import { withRoads } from '../travel/background.js';
import { distanceKm, estimatedMinutes } from '../travel/estimate.js';
import { currentGraph } from '../travel/graph.js';
import { ROAD_MODES, roadRoute } from '../travel/router.js';

const TRIPS_PER_ROUND = 100;
const ROUND_MS = 250;

const ESTIMATE = estimatedMinutes('transport_mode', distanceKm(['home_lat', 'home_lng'], ['lat', 'lng']));

/**
 * Caches `times`, each `{user_id, school_id, mode, from, to, minutes}`, and tells the teachers whose matches change.
 * One is dropped if its home, its school or the graph has changed since it was worked out.
 */
export const storeRoadTimes = (ctx, graph, { scope, alert }, times) =>
  ctx.write((tx) =>
    rematch(tx, scope, alert, async () => {
      if (currentGraph(tx.config) !== graph) return;
      for (const { user_id, school_id, mode, from, to, minutes } of times) {
        await sql`
          insert into travel_estimates (user_id, school_id, mode, minutes, computed_at)
          select p.user_id, s.id, ${mode}, cast(${minutes} as integer), ${tx.now()} from teacher_profiles p, schools s
          where p.user_id = ${user_id} and p.home_lat = ${from.lat} and p.home_lng = ${from.lng}
            and s.id = ${school_id} and s.lat = ${to.lat} and s.lng = ${to.lng}
          on conflict do nothing`.execute(tx.db);
      }
    }),
  );

/** The trips that candidates for `jobs` have no time for. Those whose match a road time may well overturn come first. */
async function missingTrips(ctx, { scope, jobs, prelude = sql`` }) {
  const rows = await all(
    ctx,
    sql`${prelude} select * from (
        select distinct p.user_id, p.transport_mode, p.max_travel_min, p.home_lat, p.home_lng, j.school_id, s.lat, s.lng
        from (${jobs}) as j ${sql.raw(CANDIDATES)}
          and te.user_id is null and p.transport_mode ${ctx.anyOf(ROAD_MODES)}
          ${scope.user_id ? sql`and p.user_id = ${scope.user_id}` : sql``}
      ) as missing
      order by abs(${sql.raw(ESTIMATE)} - max_travel_min) limit ${sql.lit(TRIPS_PER_ROUND)}`,
  );
  return rows.map(({ user_id, school_id, transport_mode, home_lat, home_lng, lat, lng }) => ({
    user_id,
    school_id,
    mode: transport_mode,
    from: { lat: home_lat, lng: home_lng },
    to: { lat, lng },
  }));
}

/** Works in short rounds, so that whoever stops waiting has all but the last round's times. */
async function fill(ctx, wanted, signal) {
  for (let lastRound; !signal?.aborted;) {
    const graph = currentGraph(ctx.config);
    const trips = graph ? await missingTrips(ctx, wanted) : [];
    // The same round twice means that its times cannot be stored.
    if (!trips.length || isDeepStrictEqual(lastRound, { graph, trips })) return;
    lastRound = { graph, trips };

    const times = [];
    const roundEnds = performance.now() + ROUND_MS;
    for (const trip of trips) {
      times.push({ ...trip, minutes: (await roadRoute(graph, trip))?.minutes ?? null });
      if (performance.now() > roundEnds) break;
    }
    await storeRoadTimes(ctx, graph, wanted, times);
  }
}

const fillBriefly = (ctx, describe) => withRoads(ctx, (_graph, signal) => fill(ctx, describe(), signal));

const openJobs = (ctx) => sql`select * from jobs where status = 'open' and ends_at > ${ctx.now()}`;

const openAtSchool = (ctx, school_id, alert) => ({
  scope: { school_id },
  alert,
  jobs: sql`${openJobs(ctx)} and school_id = ${school_id}`,
});

/** For a job with these fields, stored or not. */
export const roadTimesForJob = (ctx, { id = '', school_id, subject, year_group, date, slot }) =>
  fillBriefly(ctx, () => ({
    scope: { school_id },
    alert: 'new',
    jobs: sql`select ${id} as id, ${school_id} as school_id, ${subject} as subject,
      cast(${year_group} as integer) as year_group, ${date} as date, ${slot} as slot`,
  }));

/** Stands in for the table that CANDIDATES reads, as if the teacher were already free on all of `dates`. */
const asIfFree = (ctx, user_id, dates) => sql`with availability as (
  select distinct ${user_id} as user_id, date, 'full' as slot from (${openJobs(ctx)}) as o where date ${ctx.anyOf(dates)})`;

/** For the open jobs on the days that a teacher has marked or, given `dates`, is about to mark. */
export const roadTimesForTeacher = (ctx, user_id, { alert, dates }) =>
  fillBriefly(ctx, () => ({
    scope: { user_id },
    alert,
    jobs: openJobs(ctx),
    prelude: dates && asIfFree(ctx, user_id, dates),
  }));

/** For a school that has moved. Its matches are alerted once their times are in, or routing has failed. */
export const roadTimesForSchool = (ctx, school_id) =>
  withRoads(ctx, (_graph, signal) =>
    fill(ctx, openAtSchool(ctx, school_id, 'none'), signal).finally(() =>
      ctx.write((tx) => rematch(tx, { school_id }, 'all', () => {})),
    ),
  );

/** For every open job, however long it takes. New roads update teachers' lists without a push. */
export async function roadTimesForOpenJobs(ctx) {
  for (const { school_id } of await all(ctx, sql`select distinct school_id from (${openJobs(ctx)}) as o`)) {
    await fill(ctx, openAtSchool(ctx, school_id, 'none'));
  }
}
