import { sql } from 'kysely';
import { distanceKm, estimatedMinutes } from '../travel/estimate.js';

// The matching rule, written once. Throughout, j is a job, s its school and p a teacher's profile.

const SCHOOL = ['s.lat', 's.lng'];

/** Joins te, the road time from p's home to s in p's own mode, if there is one. */
export const ROAD_TIME = `left join travel_estimates te
  on te.user_id = p.user_id and te.school_id = s.id and te.mode = p.transport_mode`;

const HOME = ['p.home_lat', 'p.home_lng'];
const AREA = ['area.lat', 'area.lng'];

// The estimate names the distance several times, and this way it is worked out once.
const TRAVEL_MIN = `coalesce(te.minutes,
  (select ${estimatedMinutes('p.transport_mode', 'km')} from (select ${distanceKm(HOME, SCHOOL)} as km) as trip))`;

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

const IN_RANGE = `${mayBeWithin(HOME, 'p.catchment_km')} and (
  (te.minutes is not null or ${mayBeWithin(HOME, 'p.max_travel_min')}) and ${TRAVEL_MIN} <= p.max_travel_min
  or exists (select 1 from preferred_areas area where area.user_id = p.user_id
    and ${mayBeWithin(AREA, 'area.radius_km')} and ${distanceKm(AREA, SCHOOL)} <= area.radius_km))`;

/** True if the teacher holds another job at some of j's time. Times that only touch do not clash. */
export const clashFor = (teacher) => `exists (
  select 1 from jobs held where held.assigned_to = ${teacher} and held.status = 'assigned' and held.id <> j.id
    and held.ends_at > j.starts_at and held.starts_at < j.ends_at)`;

export const JOB_COLUMNS = `j.*, s.name as school_name, s.type as school_type, s.address as school_address`;

/** What differs from teacher to teacher about one job. */
export const TEACHER_COLUMNS = `p.user_id, p.transport_mode as travel_mode, ${TRAVEL_MIN} as travel_min,
  case when te.minutes is null then 1 else 0 end as travel_estimated,
  case when ${clashFor('p.user_id')} then 1 else 0 end as clash,
  case when exists (select 1 from favourite_schools f where f.user_id = p.user_id and f.school_id = s.id)
    then 1 else 0 end as favourite`;

/**
 * Joins j to each teacher p who meets every condition but the one on place. Ends inside a where clause.
 * SQLite never moves a table ahead of a cross join, so the checks that rule out most people are made first.
 */
export const CANDIDATES = `
  join schools s on s.id = j.school_id
  join teacher_lessons tl on tl.subject = j.subject and tl.year_group = j.year_group
  join teacher_profiles p on p.user_id = tl.user_id
  cross join availability a
  ${ROAD_TIME}
  cross join users u
  left join job_responses answer on answer.job_id = j.id and answer.user_id = u.id
  where a.user_id = p.user_id and a.date = j.date and (a.slot = j.slot or a.slot = 'full')
    and u.id = p.user_id and u.role = 'teacher' and answer.user_id is null`;

/**
 * A row for each job and each teacher whom it suits, whether or not it is still open. Any response rules a teacher
 * out: either they rejected the job, or they hold it, or they held it and were released.
 */
export const SUITED = sql.raw(`(select ${JOB_COLUMNS}, ${TEACHER_COLUMNS} from jobs j ${CANDIDATES} and ${IN_RANGE})`);

/** The spec's rule. Filter it by `id` for a job's teachers, or by `user_id` for a teacher's jobs. */
export const matches = (ctx) =>
  sql`(select * from ${SUITED} as suited where status = 'open' and ends_at > ${ctx.now()})`;
