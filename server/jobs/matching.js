import { sql } from 'kysely';
import { distanceKm, estimatedMinutes } from '../travel/estimate.js';

// The matching rule, written once. Throughout, j is a job, s its school and p a teacher's profile.

const SCHOOL = ['s.lat', 's.lng'];

/** Joins te, the road time from p's home to s in p's own mode, if there is one. */
export const ROAD_TIME = `left join travel_estimates te
  on te.user_id = p.user_id and te.school_id = s.id and te.mode = p.transport_mode`;

const TRAVEL_MIN = `coalesce(te.minutes,
  ${estimatedMinutes('p.transport_mode', distanceKm(['p.home_lat', 'p.home_lng'], SCHOOL))})`;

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

/** Joins j to each teacher p who meets every condition but the one on place. Ends inside a where clause. */
export const CANDIDATES = `
  join schools s on s.id = j.school_id
  join teacher_subjects ts on ts.subject = j.subject
  join teacher_year_groups ty on ty.user_id = ts.user_id and ty.year_group = j.year_group
  join availability a on a.user_id = ts.user_id and a.date = j.date and a.slot in ('full', j.slot)
  join teacher_profiles p on p.user_id = ts.user_id
  join users u on u.id = p.user_id and u.role = 'teacher'
  ${ROAD_TIME}
  where not exists (select 1 from job_responses r where r.job_id = j.id and r.user_id = p.user_id)`;

/**
 * A row for each job and each teacher whom it suits, whether or not it is still open. Any response rules a teacher
 * out: either they rejected the job, or they hold it, or they held it and were released.
 */
export const SUITED = sql.raw(`(select ${JOB_COLUMNS}, ${TEACHER_COLUMNS} from jobs j ${CANDIDATES}
  and (${TRAVEL_MIN} <= p.max_travel_min or exists (
    select 1 from preferred_areas area
    where area.user_id = p.user_id and ${distanceKm(['area.lat', 'area.lng'], SCHOOL)} <= area.radius_km)))`);

/** The spec's rule. Filter it by `id` for a job's teachers, or by `user_id` for a teacher's jobs. */
export const matches = (ctx) =>
  sql`(select * from ${SUITED} as suited where status = 'open' and ends_at > ${ctx.now()})`;
