import { sql } from 'kysely';
import { distanceKm } from '../travel/estimate.js';
import {
  ANY_PROFILE,
  AREA,
  atNow,
  clashDate,
  FAVOURITE,
  HIDDEN,
  HOME,
  JOB_COLUMNS,
  LEADS,
  onOffer,
  ROAD_TIME,
  TEACHER_COLUMNS,
  TRAVEL_MIN,
} from './columns.js';
import { CONDITIONS, IN_CATCHMENT, MATCHED_ON, MISFITS } from './conditions.js';

// The relations that are made of the conditions. The aliases are those of columns.js.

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

/**
 * Joins each j that is `wanted` to each teacher who meets every condition but those `waived`. Ends inside a where
 * clause. Teachers are found by the job's subject and first year group, which settles both unless it has several. The
 * `case` keeps a planner from making the look-ups before it has tried the catchment.
 */
export function candidates(days, { wanted = 'true', waived = [] } = {}) {
  const tested = MATCHED_ON.filter((name) => ![...waived, 'subject', 'year_group'].includes(name));
  const near = waived.includes('distance') ? 'true' : IN_CATCHMENT;
  return `${days} j join schools s on s.id = j.school_id
    join teacher_lessons tl on tl.subject = j.subject and tl.year_group = j.year_group
    join teacher_profiles p on p.user_id = tl.user_id ${ROAD_TIME} join users u on u.id = p.user_id
    where ${near} and ${wanted} and case when ${near} then ${tested.map((name) => CONDITIONS[name].holds(days)).join(' and ')}
      and (j.last_year_group is null or ${CONDITIONS.year_group.holds(days)}) end`;
}

const pairs = ({ wanted = 'true', waived } = {}) =>
  atNow(`(select ${JOB_COLUMNS}, ${TEACHER_COLUMNS}
    from ${candidates('jobs', { wanted: `${wanted} and not ${HIDDEN}`, waived })})`);

/** The spec's rule. Filter it by `id` for a job's teachers, or by `user_id` for a teacher's jobs. */
export const matches = pairs({ wanted: `${onOffer('j')} and ${LEADS}` });

/** A row for each job and each teacher whom it suits, whether or not it is still on offer. */
export const suited = pairs();

/** The same, with those who have turned it down. */
export const suitedOrRejected = pairs({ waived: ['rejected'] });

/** With a column for each misfit, which is 1 if it applies. */
const fitsOf = (days, users) =>
  atNow(`(select j.id as job_id, j.status, j.date, j.slot, j.ends_at, j.assigned_to, u.id as user_id, u.name, u.cleared_until,
      ${FAVOURITE} as favourite, ${TRAVEL_MIN} as travel_min, ${clashDate(days)} as clash_date,
      ${MISFITS.map((name) => `case when ${CONDITIONS[name].holds(days)} then 0 else 1 end as misfit_${name}`)}
    from ${days} j join schools s on s.id = j.school_id ${users} ${ANY_PROFILE})`);

/** How every teacher fits every job in `days`. */
export const fits = (days) => fitsOf(days, `join users u on u.role = 'teacher'`);

/** How each job in `days` fits its own holder. */
export const holderFits = (days) => fitsOf(days, 'left join users u on u.id = j.assigned_to');
