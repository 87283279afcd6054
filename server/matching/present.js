import { isOnOffer } from '../../rules/catalogue.js';

// Turns rows with JOB_COLUMNS into what the API answers with.

/** Completion is worked out on reading, so it holds even if no server was running when the job ended. */
const statusOf = (row, now) => (row.status === 'assigned' && row.ends_at <= now ? 'completed' : row.status);

export const presentJob = (row, now) => ({
  id: row.id,
  version: row.version,
  school_id: row.school_id,
  school: { id: row.school_id, name: row.school_name, type: row.school_type, address: row.school_address },
  subject: row.subject,
  year_group: row.year_group,
  date: row.date,
  slot: row.slot,
  start_time: row.start_time,
  end_time: row.end_time,
  starts_at: row.starts_at,
  ends_at: row.ends_at,
  status: statusOf(row, now),
  assigned_to: row.assigned_to,
  notes: row.notes,
  lesson_plan_path: row.lesson_plan_path && `/jobs/${row.id}/lesson-plan?file=${row.lesson_plan_path}`,
});

/** Where a teacher stands with a job. All but 'available', 'yours', 'rejected' and 'released' are refusal codes. */
export function stateOf(row, now) {
  const holds = row.assigned_to === row.user_id;
  if (row.status === 'cancelled') return 'cancelled';
  if (holds) return 'yours';
  if (row.response) return row.response === 'accepted' ? 'released' : 'rejected';
  if (row.status === 'assigned') return 'taken';
  if (row.ends_at <= now) return 'expired';
  if (row.suited === 0) return 'not_matched';
  return row.clash ? 'overlap' : 'available';
}

/** For a row that also has TEACHER_COLUMNS. Notes and the plan are only for those who match or hold the job. */
export function presentForTeacher(row, now) {
  const job = presentJob(row, now);
  job.state = stateOf(row, now);
  job.travel_min = row.travel_min;
  job.travel_mode = row.travel_mode;
  job.travel_estimated = Boolean(row.travel_estimated);
  job.favourite = Boolean(row.favourite);
  job.clash = job.state === 'overlap';
  if (row.assigned_to !== row.user_id) job.assigned_to = null;
  if (!isOnOffer(job) && job.state !== 'yours') job.notes = job.lesson_plan_path = null;
  return job;
}
