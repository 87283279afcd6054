import { isOnOffer } from '../../rules/catalogue.js';

// Turns rows with JOB_COLUMNS into what the API answers with.

/** Completion is worked out on reading, so it holds even if no server was running when the job ended. */
export const statusOf = (row, now) => (row.status === 'assigned' && row.ends_at <= now ? 'completed' : row.status);

function daysOf({ open_days, ends_at }, now) {
  if (!open_days || ends_at <= now) return null;
  const days = open_days.split(',').sort();
  return days.map((day) => day.split(' ')).flatMap(([ends, date, id]) => (ends > now ? { id, date } : []));
}

export const presentJob = (row, now) => ({
  id: row.id,
  version: row.version,
  revision: row.revision,
  school_id: row.school_id,
  school: {
    id: row.school_id,
    name: row.school_name,
    type: row.school_type,
    address: row.school_address,
    revision: row.school_revision,
  },
  subject: row.subject,
  year_group: row.year_group,
  last_year_group: row.last_year_group,
  date: row.date,
  slot: row.slot,
  start_time: row.start_time,
  end_time: row.end_time,
  starts_at: row.starts_at,
  ends_at: row.ends_at,
  cover_id: row.cover_id,
  run_id: row.offer_id === row.id ? null : row.offer_id,
  days: daysOf(row, now),
  first_until: row.status === 'open' && row.first_until > now ? row.first_until : null,
  status: statusOf(row, now),
  assigned_to: row.assigned_to,
  notes: row.notes,
  lesson_plan_path: row.lesson_plan_path && `/jobs/${row.id}/lesson-plan?file=${row.lesson_plan_path}`,
});

/** A job's state for one teacher. All but 'available', 'yours', 'rejected' and 'released' are refusal codes. */
export function stateOf(job, teacher, now) {
  if (job.assigned_to === teacher.user_id) return 'yours';
  if (teacher.response === 'released') return 'released';
  if (job.status === 'cancelled') return 'cancelled';
  if (teacher.response === 'rejected') return 'rejected';
  if (job.status !== 'open') return 'taken';
  if (job.ends_at <= now) return 'expired';
  if (teacher.suited === 0) return 'not_matched';
  return teacher.clash_date ? 'overlap' : 'available';
}

/**
 * A presented job as one teacher reads it, given their TEACHER_COLUMNS. Notes and the plan are only for those who match
 * or hold it.
 */
export function asSeenBy(job, teacher, now, state = stateOf(job, teacher, now)) {
  const theirs = state === 'yours' || isOnOffer({ state });
  return {
    // Node 20 is many times slower to add to an object that begins with a spread.
    state,
    ...job,
    assigned_to: state === 'yours' ? job.assigned_to : null,
    notes: theirs ? job.notes : null,
    lesson_plan_path: theirs ? job.lesson_plan_path : null,
    travel_min: teacher.travel_min,
    travel_mode: teacher.travel_mode,
    travel_estimated: Boolean(teacher.travel_estimated),
    favourite: Boolean(teacher.favourite),
    clash: state === 'overlap',
    clash_date: state === 'overlap' ? teacher.clash_date : null,
    short_by_min: theirs && !teacher.clash_date && teacher.short_by_min > 0 ? teacher.short_by_min : null,
  };
}

/** For a row that has both sets of columns. */
export const presentForTeacher = (row, now, state) => asSeenBy(presentJob(row, now), row, now, state);
