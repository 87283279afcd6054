import { sql } from 'kysely';
import { distanceKm } from '../travel/estimate.js';
import {
  atNow,
  clashDate,
  FAVOURITE,
  HOME,
  JOB_COLUMNS,
  LEADS,
  onOffer,
  overDays,
  ROAD_TIME,
  SCHOOL,
  TEACHER_COLUMNS,
  TRAVEL_MIN,
} from './columns.js';

// The matching rule, written once. The aliases are those of columns.js.

const AREA = ['area.lat', 'area.lng'];

/**
 * False for most points that are over `km` from s, and for none that is not, without any trigonometry. Up to the north
 * of Shetland, a degree of latitude is over 111 km and one of longitude over 53.
 */
const mayBeWithin = ([lat, lng], km) => `abs(${lat} - s.lat) * 111 <= ${km} and abs(${lng} - s.lng) * 53 <= ${km}`;

/**
 * Notes how far from home a school in range can be, so that the rule can dismiss most with one comparison. Call it when
 * a profile or its areas change. No drive covers two kilometres a minute, and no other journey or estimate one.
 */
export const measureCatchments = (tx, userIds) =>
  sql`update teacher_profiles as p set catchment_km = (select max(km) from (
      select p.max_travel_min * case p.transport_mode when 'car' then 2 else 1 end as km
      union all select ${sql.raw(distanceKm(HOME, AREA))} + area.radius_km
      from preferred_areas area where area.user_id = p.user_id
    ) as bounds) where p.user_id ${tx.anyOf(userIds)}`.execute(tx.db);

const IN_CATCHMENT = mayBeWithin(HOME, 'p.catchment_km');

const bit = (condition) => `case when ${condition} then 1 else 0 end`;
const everyDay = (days, holdsOn) => `${overDays(days, 'min', (day) => bit(holdsOn(day)))} = 1`;

/**
 * A job suits a teacher when all of these hold. Each is named by the misfit that it would otherwise be. They look up
 * one row by its key, and are not joins, which leaves either engine's planner few orders to choose from.
 */
const conditionsOver = (days) => ({
  availability: everyDay(
    days,
    (day) =>
      `(select a.slot from availability a where a.date = ${day}.date and a.user_id = u.id) in (${day}.slot, 'full')`,
  ),
  distance: `${IN_CATCHMENT} and (
    (te.minutes is not null or ${mayBeWithin(HOME, 'p.max_travel_min')}) and ${TRAVEL_MIN} <= p.max_travel_min
    or exists (select 1 from preferred_areas area where area.user_id = p.user_id
      and ${mayBeWithin(AREA, 'area.radius_km')} and ${distanceKm(AREA, SCHOOL)} <= area.radius_km))`,
  // They rejected it, or were taken off it.
  rejected: everyDay(
    days,
    (day) => `(select 1 from job_responses r
      where r.job_id = ${day}.id and r.user_id = u.id and r.response <> 'accepted') is null`,
  ),
  barred: `(select 1 from barred_teachers b where b.school_id = s.id and b.user_id = u.id) is null`,
  subject: `(select 1 from teacher_lessons l where l.user_id = u.id and l.subject = j.subject limit 1) = 1`,
  year_group: `(select count(distinct l.year_group) from teacher_lessons l where l.user_id = u.id
      and l.year_group between j.year_group and coalesce(j.last_year_group, j.year_group)
    ) = coalesce(j.last_year_group - j.year_group, 0) + 1`,
});

/**
 * Joins j to each teacher who meets every condition but those `waived`. Ends inside a where clause. Teachers are found
 * by the job's subject and first year group, which settles both unless it has several. The `case` keeps a planner from
 * making the look-ups before it has tried the catchment.
 */
export function candidates(days, ...waived) {
  const { subject: _joined, year_group, ...others } = conditionsOver(days);
  const conditions = Object.entries(others).flatMap(([name, condition]) => (waived.includes(name) ? [] : condition));
  const near = waived.includes('distance') ? 'true' : IN_CATCHMENT;
  return `${days} j join schools s on s.id = j.school_id
    join teacher_lessons tl on tl.subject = j.subject and tl.year_group = j.year_group
    join teacher_profiles p on p.user_id = tl.user_id ${ROAD_TIME} join users u on u.id = p.user_id
    where u.role = 'teacher' and ${near}
      and case when ${near} then ${conditions.join(' and ')} and (j.last_year_group is null or ${year_group}) end`;
}

const pairs = (from) => atNow(`(select ${JOB_COLUMNS}, ${TEACHER_COLUMNS} from ${from})`);

/** The spec's rule. Filter it by `id` for a job's teachers, or by `user_id` for a teacher's jobs. */
export const matches = pairs(`${candidates('jobs')} and ${onOffer('j')} and ${LEADS}`);

/** A row for each job and each teacher whom it suits, whether or not it is still on offer. */
export const suited = pairs(candidates('jobs'));

/** The same, with those who have turned it down. */
export const suitedOrRejected = pairs(candidates('jobs', 'rejected'));

export const MISFITS = ['subject', 'year_group', 'availability', 'distance', 'rejected', 'clash', 'barred'];

/** Every job in `days` beside every teacher, with a column for each misfit that is 1 if it applies. */
export function fits(days) {
  const conditions = { ...conditionsOver(days), clash: `${clashDate(days)} is null` };
  return atNow(`(select j.id as job_id, u.id as user_id, ${FAVOURITE} as favourite, ${TRAVEL_MIN} as travel_min,
      ${clashDate(days)} as clash_date, ${MISFITS.map((name) => `1 - ${bit(conditions[name])} as misfit_${name}`)}
    from ${days} j join schools s on s.id = j.school_id join users u on u.role = 'teacher'
    left join teacher_profiles p on p.user_id = u.id ${ROAD_TIME})`);
}
