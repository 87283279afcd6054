import { sql } from 'kysely';
import { distanceKm, estimatedMinutes } from '../travel/estimate.js';

// The pieces of SQL that say how a job lies for a teacher. Throughout, j is a job, s its school, u a teacher and p their
// profile. `days` names the table that j is from, which is `jobs` unless j is a form that has not been saved.

/** Turns SQL in which :now stands for the present instant into a function of a context. */
export function atNow(text) {
  const parts = text.split(':now');
  return (ctx) => sql(parts, ...Array(parts.length - 1).fill(ctx.now()));
}

export const onOffer = (day) => `(${day}.status = 'open' and ${day}.ends_at > :now)`;

/** `valueOn(j)` or, while j's run is on offer, the `aggregate` of `valueOn` over its days still to come. */
export const overDays = (days, aggregate, valueOn) => `case when j.run_id is not null and ${onOffer('j')}
  then (select ${aggregate}(${valueOn('d')}) from ${days} d where d.run_id = j.run_id and ${onOffer('d')})
  else ${valueOn('j')} end`;

/** A run is offered once, as its first day still to come. */
export const LEADS = `(j.run_id is null or (select min(d.starts_at) from jobs d
  where d.run_id = j.run_id and ${onOffer('d')}) = j.starts_at)`;

export const SCHOOL = ['s.lat', 's.lng'];
export const HOME = ['p.home_lat', 'p.home_lng'];

/** Joins te, the road time from p's home to s in p's own mode, if there is one. */
export const ROAD_TIME = `left join travel_estimates te
  on te.user_id = p.user_id and te.school_id = s.id and te.mode = p.transport_mode`;

// The estimate names the distance several times, and this way it is worked out once.
const minutesFrom = (place) =>
  `(select ${estimatedMinutes('p.transport_mode', 'km')} from (select ${distanceKm(place, SCHOOL)} as km) as trip)`;

export const TRAVEL_MIN = `coalesce(te.minutes, ${minutesFrom(HOME)})`;

const heldOn = (day) => `held.assigned_to = u.id and held.date = ${day}.date and held.id <> ${day}.id`;

/** The first day at some of whose time the teacher holds another job, or null. Times that only touch do not clash. */
export const clashDate = (days) =>
  overDays(
    days,
    'min',
    (day) => `(select held.date from jobs held
      where ${heldOn(day)} and held.ends_at > ${day}.starts_at and held.starts_at < ${day}.ends_at limit 1)`,
  );

const minuteOf = (time) => `(cast(substr(${time}, 1, 2) as integer) * 60 + cast(substr(${time}, 4, 2) as integer))`;
const gap = (earlier, later) => `${minuteOf(`${later}.start_time`)} - ${minuteOf(`${earlier}.end_time`)}`;

/** By how many minutes the journey to or from another school that day is longer than the gap between the jobs. */
const SHORT_BY = overDays(
  'jobs',
  'max',
  (day) => `(select max(${minutesFrom(['other.lat', 'other.lng'])}
      - case when held.start_time < ${day}.start_time then ${gap('held', day)} else ${gap(day, 'held')} end)
    from jobs held join schools other on other.id = held.school_id where ${heldOn(day)} and held.school_id <> s.id)`,
);

export const FAVOURITE = `coalesce((select 1 from favourite_schools f where f.user_id = u.id and f.school_id = s.id), 0)`;

/** What is the same for every reader. `open_days` is read by present.js. */
export const JOB_COLUMNS = `j.*, s.name as school_name, s.type as school_type, s.address as school_address,
  s.revision as school_revision,
  case when j.run_id is not null and j.status = 'open' then (select string_agg(d.ends_at || ' ' || d.date || ' ' || d.id, ',')
    from jobs d where d.run_id = j.run_id and d.status = 'open') end as open_days`;

/** What differs from teacher to teacher about one job. */
export const TEACHER_COLUMNS = `u.id as user_id, u.push_enabled, p.transport_mode as travel_mode, ${TRAVEL_MIN} as travel_min,
  case when te.minutes is null then 1 else 0 end as travel_estimated, ${clashDate('jobs')} as clash_date,
  ${SHORT_BY} as short_by_min, ${FAVOURITE} as favourite`;
