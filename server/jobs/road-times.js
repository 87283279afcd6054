import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { all, distinct } from '../db/queries.js';
import { atNow, LEADS, onOffer, ROAD_TIME } from '../matching/columns.js';
import { candidates } from '../matching/rule.js';
import { withRoads } from '../travel/background.js';
import { distanceKm, estimatedMinutes } from '../travel/estimate.js';
import { currentGraph } from '../travel/graph.js';
import { ROAD_MODES, roadRoute } from '../travel/router.js';
import { singly, withDraft } from './fits.js';
import { draftDays } from './posting.js';
import { rematch } from './rematch.js';
import { jobInCover } from './rows.js';

const TRIPS_PER_ROUND = 100;
const ROUND_MS = 250;

const ESTIMATE = estimatedMinutes('transport_mode', distanceKm(['home_lat', 'home_lng'], ['lat', 'lng']));

async function holdersAmong(ctx, times) {
  const held = await all(
    ctx,
    sql`select assigned_to, school_id from jobs where assigned_to ${ctx.anyOf(times.map((time) => time.user_id))} and ends_at > ${ctx.now()}`,
  );
  const isTimed = (job) => times.some((time) => time.user_id === job.assigned_to && time.school_id === job.school_id);
  return held.filter(isTimed).map((job) => job.assigned_to);
}

/**
 * Caches `times`, each `{user_id, school_id, mode, from, to, minutes}`, and tells the teachers whose matches change.
 * One is dropped if its home, its school or the graph has changed since it was worked out.
 */
export const storeRoadTimes = (ctx, graph, { scope, alert }, times) =>
  ctx.writeInTurn((tx) =>
    rematch(tx, { ...scope, user_ids: distinct(times, 'user_id') }, alert, async () => {
      if (currentGraph(tx.config) !== graph) return;
      for (const { user_id, school_id, mode, from, to, minutes } of times) {
        await sql`
          insert into travel_estimates (user_id, school_id, mode, minutes, computed_at)
          select p.user_id, s.id, ${mode}, cast(${minutes} as integer), ${tx.now()} from teacher_profiles p, schools s
          where p.user_id = ${user_id} and p.home_lat = ${from.lat} and p.home_lng = ${from.lng}
            and s.id = ${school_id} and s.lat = ${to.lat} and s.lng = ${to.lng}
          on conflict do nothing`.execute(tx.db);
      }
      // Their booked jobs show these times too.
      tx.publish({ type: 'changed', user_ids: await holdersAmong(tx, times) });
    }),
  );

const TRIP = 'p.user_id, p.transport_mode, p.max_travel_min, p.home_lat, p.home_lng, j.school_id, s.lat, s.lng';

const unsavedTrips = atNow(`select ${TRIP} from ${candidates('draft', { waived: ['distance'] })}`);
const tripsTo = (wanted, ...waived) =>
  atNow(`select ${TRIP} from ${candidates('jobs', { wanted, waived: ['distance', ...waived] })}`);
const offeredTrips = tripsTo(`${onOffer('j')} and ${LEADS}`);
const tripsIfFree = tripsTo(onOffer('j'), 'availability');
const bookedTrips = atNow(`select ${TRIP} from jobs j join schools s on s.id = j.school_id
  join teacher_profiles p on p.user_id = j.assigned_to ${ROAD_TIME} where j.ends_at > :now`);

/** The trips from any of `sources` that have no time. Those whose match a road time may well overturn come first. */
async function missingTrips(ctx, { prelude = sql``, sources }) {
  const untimed = sources.map(
    (source) => sql`${source} and te.user_id is null and p.transport_mode ${ctx.anyOf(ROAD_MODES)}`,
  );
  const rows = await all(
    ctx,
    sql`${prelude} select * from (select distinct * from (${sql.join(untimed, sql` union all `)}) as trips) as missing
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
  for (let lastRound; wanted && !signal?.aborted;) {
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

const fillBriefly = (ctx, describe) => withRoads(ctx, async (_graph, signal) => fill(ctx, await describe(), signal));

const comingAt = (ctx, school_id, alert) => ({
  scope: { school_id },
  alert,
  sources: [offeredTrips, bookedTrips].map((trips) => sql`${trips(ctx)} and j.school_id = ${school_id}`),
});

/** For days that are about to be offered, each taken alone, and for those who hold jobs at their school. */
const aboutToOffer = (ctx, days) => ({
  scope: { school_id: days[0].school_id },
  alert: 'new',
  prelude: withDraft(singly(days)),
  sources: [unsavedTrips(ctx), sql`${bookedTrips(ctx)} and j.school_id = ${days[0].school_id}`],
});

export const roadTimesForForm = (ctx, form) => fillBriefly(ctx, () => aboutToOffer(ctx, draftDays(form)));

/** For a stored job and the days of its cover that are still to come. */
export const roadTimesForJob = (ctx, id) =>
  fillBriefly(ctx, async () => {
    const job = await jobInCover(ctx, id).catch(() => undefined);
    return job && aboutToOffer(ctx, [job, ...job.cover.filter((day) => day.id !== id && day.ends_at > ctx.now())]);
  });

/** For a teacher's bookings, and the open jobs on the days that they have marked or, given `dates`, are about to mark. */
export const roadTimesForTeacher = (ctx, user_id, { alert, dates }) =>
  fillBriefly(ctx, () => {
    const offered = dates ? sql`${tripsIfFree(ctx)} and j.date ${ctx.anyOf(dates)}` : offeredTrips(ctx);
    return {
      scope: { user_id },
      alert,
      sources: [offered, bookedTrips(ctx)].map((trips) => sql`${trips} and p.user_id = ${user_id}`),
    };
  });

/** For a school that has moved. Its matches are alerted once their times are in, or routing has failed. */
export const roadTimesForSchool = (ctx, school_id) =>
  withRoads(ctx, (_graph, signal) =>
    fill(ctx, comingAt(ctx, school_id, 'none'), signal).finally(() =>
      ctx.write((tx) => rematch(tx, { school_id }, 'all', () => {})),
    ),
  );

/** For every coming job, however long it takes. New roads update teachers' lists without a push. */
export async function roadTimesForOpenJobs(ctx) {
  const coming = sql`select distinct school_id from jobs where status <> 'cancelled' and ends_at > ${ctx.now()}`;
  for (const { school_id } of await all(ctx, coming)) await fill(ctx, comingAt(ctx, school_id, 'none'));
}
