import { sql } from 'kysely';
import { first, page } from '../db/queries.js';
import { found } from '../errors.js';
import { JOB_COLUMNS } from '../matching/rule.js';
import { presentJob } from '../matching/present.js';

// Jobs as coordinators see them.

const DESK = sql.raw(`
  select ${JOB_COLUMNS}, a.legal_name as teacher_name, u.phone as teacher_phone,
    exists (select 1 from notifications n where n.kind = 'match' and n.job_id = j.id) as alerted_anyone
  from jobs j join schools s on s.id = j.school_id
  left join users u on u.id = j.assigned_to left join applications a on a.user_id = j.assigned_to`);

const present = (row, now) => ({
  ...presentJob(row, now),
  created_by: row.created_by,
  teacher: row.assigned_to && { name: row.teacher_name, phone: row.teacher_phone },
  unfilled: row.status === 'open' && row.ends_at <= now,
  alerted_anyone: Boolean(row.alerted_anyone),
});

export const deskJob = async (ctx, id) =>
  present(found(await first(ctx, sql`${DESK} where j.id = ${id}`), 'job'), ctx.now());

export const DESK_SEGMENTS = {
  open: (now) => sql`where j.ends_at > ${now} and j.status = 'open'`,
  booked: (now) => sql`where j.ends_at > ${now} and j.status = 'assigned'`,
  past: (now) => sql`where j.ends_at <= ${now} or j.status = 'cancelled'`,
};

export function deskJobs(ctx, { segment, ...query }) {
  const now = ctx.now();
  return page(ctx, segment ? sql`${DESK} ${DESK_SEGMENTS[segment](now)}` : DESK, {
    ...query,
    order: { ends_at: 'text', id: 'text' },
    newestFirst: !segment || segment === 'past',
    present: (row) => present(row, now),
  });
}
