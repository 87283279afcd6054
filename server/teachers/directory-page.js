import { sql } from 'kysely';
import { londonDate } from '../../rules/time.js';
import { all, first } from '../db/queries.js';
import { found } from '../errors.js';
import { channelsOf } from '../push/channels.js';

const COMING = 100;
const WORKED = 5;

function jobsOf(ctx, user_id, { which, order, most }) {
  return all(
    ctx,
    sql`select j.*, s.name as school_name from jobs j join schools s on s.id = j.school_id
      where j.assigned_to = ${user_id} and j.status = 'assigned' and ${which}
      order by j.ends_at ${order} limit ${sql.lit(most)}`,
  );
}

/** What a coordinator sees of anyone who is or was a teacher. */
export async function readTeacher(ctx, user_id) {
  const row = await first(
    ctx,
    sql`select a.user_id, a.id as application_id, a.version, a.status, a.legal_name as name, a.qualification,
        a.subjects as applied_subjects, u.email, u.phone, p.home_label, p.transport_mode, p.max_travel_min
      from applications a join users u on u.id = a.user_id left join teacher_profiles p on p.user_id = a.user_id
      where a.user_id = ${user_id}
        and exists (select 1 from application_steps where application_id = a.id and status = 'approved')`,
  );
  const teacher = found(row, 'teacher');
  const has_profile = Boolean(teacher.transport_mode);
  const lessons = await all(
    ctx,
    sql`select * from teacher_lessons where user_id = ${user_id} order by subject, year_group`,
  );
  const taught = (column) => [...new Set(lessons.map((lesson) => lesson[column]))];
  const now = ctx.now();

  return {
    ...teacher,
    has_profile,
    subjects: has_profile ? taught('subject') : JSON.parse(teacher.applied_subjects),
    year_groups: taught('year_group'),
    availability: await all(
      ctx,
      sql`select date, slot from availability where user_id = ${user_id} and date >= ${londonDate(now)} order by date`,
    ),
    bookings: await jobsOf(ctx, user_id, { which: sql`j.ends_at > ${now}`, order: sql`asc`, most: COMING }),
    worked: await jobsOf(ctx, user_id, { which: sql`j.ends_at <= ${now}`, order: sql`desc`, most: WORKED }),
    barred_from: await all(
      ctx,
      sql`select s.id, s.name from barred_teachers b join schools s on s.id = b.school_id
        where b.user_id = ${user_id} order by s.search_name`,
    ),
    alerts: (await channelsOf(ctx, [user_id])).get(user_id),
  };
}
