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

/** A one-day offer has its job's id. */
const IN_RUN = 'j.offer_id <> j.id';

/** From and where for d, the days still to come of j's offer. */
const offerDays = (days) => `${days} d where d.offer_id = j.offer_id and ${onOffer('d')}`;

/** A run on offer is judged as a whole. Any other job is judged alone, also a day of a run that is booked or over. */
const asWhole = (ofRun, ofJob) => `case when ${IN_RUN} and ${onOffer('j')} then ${ofRun} else ${ofJob} end`;

const outerDate = (days, order) => `(select d.date from ${offerDays(days)} order by d.date ${order} limit 1)`;
export const lastDate = (days) => asWhole(outerDate(days, 'desc'), 'j.date');

/** Whether u's marks allow every day of j's offer. For a run they are read as one range, which is quicker than by day. */
export function markedFree(days) {
  const free = `select a.date from availability a where a.user_id = u.id and a.slot in (j.slot, 'full')`;
  const unmarked = `select d.date from ${offerDays(days)}
    except ${free} and a.date between ${outerDate(days, 'asc')} and ${outerDate(days, 'desc')}`;
  return `(${free} and a.date = j.date) is not null and ${asWhole(`(${unmarked} limit 1) is null`, 'true')}`;
}

/** An offer is listed once, as its first day still to come. */
export const LEADS = `(not ${IN_RUN} or (select d.id from ${offerDays('jobs')} order by d.date limit 1) = j.id)`;

/** While others have first refusal of j, it does not exist for u. */
export const HIDDEN = `(j.first_until is not null and j.first_until > :now
  and (select 1 from asked_first asked where asked.job_id = j.id and asked.user_id = u.id) is null)`;

export const SCHOOL = ['s.lat', 's.lng'];
export const HOME = ['p.home_lat', 'p.home_lng'];
export const AREA = ['area.lat', 'area.lng'];

/** Joins te, the road time from p's home to s in p's own mode, if there is one. */
export const ROAD_TIME = `left join travel_estimates te
  on te.user_id = p.user_id and te.school_id = s.id and te.mode = p.transport_mode`;

/** Joins p and te for a u who may have no profile. */
export const ANY_PROFILE = `left join teacher_profiles p on p.user_id = u.id ${ROAD_TIME}`;

// The estimate names the distance several times, and this way it is worked out once.
const minutesFrom = (place) =>
  `(select ${estimatedMinutes('p.transport_mode', 'km')} from (select ${distanceKm(place, SCHOOL)} as km) as trip)`;

export const TRAVEL_MIN = `coalesce(te.minutes, ${minutesFrom(HOME)})`;

/**
 * The `aggregate` of `valueOn(day)` over each job that u has `held` on the date of a day of j's offer. It goes through
 * their bookings, which are usually fewer than a run's days.
 */
const overBookings = (days, aggregate, valueOn) =>
  asWhole(
    `(select ${aggregate}((select ${valueOn('d')} from ${offerDays(days)} and d.date = held.date))
      from jobs held where held.assigned_to = u.id and held.date >= substr(cast(:now as text), 1, 10))`,
    `(select ${aggregate}(${valueOn('j')})
      from jobs held where held.assigned_to = u.id and held.date = j.date and held.id <> j.id)`,
  );

/** The first day at some of whose time the teacher holds another job, or null. Times that only touch do not clash. */
export const clashDate = (days) =>
  overBookings(
    days,
    'min',
    (day) => `case when held.ends_at > ${day}.starts_at and held.starts_at < ${day}.ends_at then held.date end`,
  );

const minuteOf = (time) => `(cast(substr(${time}, 1, 2) as integer) * 60 + cast(substr(${time}, 4, 2) as integer))`;
const gap = (earlier, later) => `${minuteOf(`${later}.start_time`)} - ${minuteOf(`${earlier}.end_time`)}`;

/** By how many minutes the journey to or from another school that day is longer than the gap between the jobs. */
export const shortBy = (days) =>
  overBookings(
    days,
    'max',
    (day) => `(select ${minutesFrom(['other.lat', 'other.lng'])}
        - case when held.start_time < ${day}.start_time then ${gap('held', day)} else ${gap(day, 'held')} end
      from schools other where other.id = held.school_id and other.id <> s.id)`,
  );

export const FAVOURITE = `coalesce((select 1 from favourite_schools f where f.user_id = u.id and f.school_id = s.id), 0)`;

/** What is the same for every reader. `open_days` is read by present.js. */
export const JOB_COLUMNS = `j.*, s.name as school_name, s.type as school_type, s.address as school_address,
  s.revision as school_revision,
  case when ${IN_RUN} and j.status = 'open' then (select string_agg(d.ends_at || ' ' || d.date || ' ' || d.id, ',')
    from jobs d where d.offer_id = j.offer_id and d.status = 'open') end as open_days`;

/** What differs from teacher to teacher about one job. */
export const TEACHER_COLUMNS = `u.id as user_id, u.push_enabled, p.transport_mode as travel_mode, ${TRAVEL_MIN} as travel_min,
  case when te.minutes is null then 1 else 0 end as travel_estimated, ${clashDate('jobs')} as clash_date,
  ${shortBy('jobs')} as short_by_min, ${FAVOURITE} as favourite`;
