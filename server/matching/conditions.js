import { formatDate } from '../../rules/time.js';
import { conflict } from '../errors.js';
import { distanceKm } from '../travel/estimate.js';
import { AREA, clashDate, HOME, lastDate, markedFree, SCHOOL, shortBy, TRAVEL_MIN } from './columns.js';

/**
 * False for most points that are over `km` from s, and for none that is not, without any trigonometry. Up to the north
 * of Shetland, a degree of latitude is over 111 km and one of longitude over 53.
 */
const mayBeWithin = ([lat, lng], km) => `abs(${lat} - s.lat) * 111 <= ${km} and abs(${lng} - s.lng) * 53 <= ${km}`;

export const IN_CATCHMENT = mayBeWithin(HOME, 'p.catchment_km');

/**
 * Every condition between a teacher and a job, the gravest first. Each is named by the misfit that it is when it does
 * not hold. Matching, the picker, Accept, Book, edits and the board all read this table.
 *
 *   holds    Its SQL, in the aliases of columns.js. It looks rows up by key and joins nothing, which leaves either
 *            engine's planner few orders to choose from.
 *   words    The misfit, as a coordinator reads it.
 *   fields   What an edit must change to cause it.
 *   blocks   Present if no booking can be made in spite of it. It words the refusal, given a row of `fits`, and the
 *            refusal's code is `code` or else the misfit's name. A booking becomes unsound when such a one stops holding.
 *   listed   The job is on the teacher's list all the same, with a mark.
 *   weight   How far down the picker it puts someone, if not by the usual amount.
 */
export const CONDITIONS = {
  not_a_teacher: {
    holds: () => `u.role = 'teacher'`,
    words: 'No longer with the agency',
    fields: [],
    blocks: () => 'is no longer with the agency',
  },
  paused: {
    holds: () => 'u.paused_at is null',
    words: 'Paused',
    fields: [],
    blocks: () => 'is paused',
  },
  barred: {
    holds: () => `(select 1 from barred_teachers b where b.school_id = s.id and b.user_id = u.id) is null`,
    words: 'On this school’s Do not send list',
    fields: ['school_id'],
    blocks: () => 'is on this school’s Do not send list',
  },
  not_cleared: {
    holds: (days) => `(u.cleared_until is null or u.cleared_until >= ${lastDate(days)})`,
    words: 'Not cleared to work then',
    fields: ['date'],
    blocks: (fit) => `is cleared only until ${formatDate(fit.cleared_until)}`,
  },
  clash: {
    holds: (days) => `${clashDate(days)} is null`,
    words: 'Already booked then',
    fields: ['date', 'start_time', 'end_time'],
    blocks: (fit) => `has another job at that time on ${formatDate(fit.clash_date)}`,
    code: 'overlap',
    listed: true,
    weight: 50,
  },
  subject: {
    holds: () => `(select 1 from teacher_lessons l where l.user_id = u.id and l.subject = j.subject limit 1) = 1`,
    words: 'Does not teach this subject',
    fields: ['subject'],
    weight: 10,
  },
  year_group: {
    holds: () => `(select count(distinct l.year_group) from teacher_lessons l where l.user_id = u.id
        and l.year_group between j.year_group and coalesce(j.last_year_group, j.year_group)
      ) = coalesce(j.last_year_group - j.year_group, 0) + 1`,
    words: 'Does not teach this year group',
    fields: ['year_group', 'last_year_group'],
  },
  availability: {
    holds: markedFree,
    words: 'Has not marked this time as free',
    fields: ['date', 'slot'],
  },
  distance: {
    holds: () => `${IN_CATCHMENT} and (
      (te.minutes is not null or ${mayBeWithin(HOME, 'p.max_travel_min')}) and ${TRAVEL_MIN} <= p.max_travel_min
      or exists (select 1 from preferred_areas area where area.user_id = p.user_id
        and ${mayBeWithin(AREA, 'area.radius_km')} and ${distanceKm(AREA, SCHOOL)} <= area.radius_km))`,
    words: 'Lives too far away',
    fields: ['school_id'],
  },
  // An answer is stored for every day of its offer, so one day speaks for all.
  rejected: {
    holds: () => `(select 1 from job_responses r
      where r.job_id = j.id and r.user_id = u.id and r.response in ('rejected', 'released')) is null`,
    words: 'Said no to this job, or was taken off it',
    fields: [],
    weight: 20,
  },
  journey: {
    holds: (days) => `(coalesce(${shortBy(days)}, 0) <= 0 or ${clashDate(days)} is not null)`,
    words: 'The journey from their other job will not fit',
    fields: ['school_id', 'date', 'start_time', 'end_time'],
    listed: true,
  },
};

export const MISFITS = Object.keys(CONDITIONS);
export const MATCHED_ON = MISFITS.filter((name) => !CONDITIONS[name].listed);
export const BLOCKS = MISFITS.filter((name) => CONDITIONS[name].blocks);

export const weightOf = (name) => CONDITIONS[name].weight ?? (CONDITIONS[name].blocks ? 100 : 1);

/** The misfits in a row of `fits`. */
export const misfitsOf = (fit) => MISFITS.filter((name) => fit[`misfit_${name}`]);

export const reasonsOf = (misfits) =>
  misfits.map((code) => ({ code, words: CONDITIONS[code].words, blocks: BLOCKS.includes(code) }));

/** The refusal for the gravest of these misfits that blocks a booking, if any does. */
export function refusalOf(fit, misfits = misfitsOf(fit)) {
  const name = BLOCKS.find((block) => misfits.includes(block));
  return (
    name && conflict(CONDITIONS[name].code ?? name, `${fit.name ?? 'This teacher'} ${CONDITIONS[name].blocks(fit)}`)
  );
}
