import { sql } from 'kysely';
import { lacksOf } from '../../rules/profiles.js';
import { londonDate } from '../../rules/time.js';
import { all, first } from '../db/queries.js';
import { found } from '../errors.js';
import { withUnsound } from '../jobs/unsound.js';
import { EVER_TAUGHT } from '../roster/standing.js';
import { storedProfile } from './profile.js';
import { summarise, SUMMARY } from './summary.js';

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
    sql`select ${SUMMARY}, u.role, u.revision, a.id as application_id, a.version, a.status as application_status,
        a.qualification, coalesce(c.name, c.email) as paused_by_name
      from users u left join applications a on a.user_id = u.id left join users c on c.id = u.paused_by
      where u.id = ${user_id} and ${EVER_TAUGHT}`,
  );
  const [teacher] = await summarise(ctx, [found(row, 'teacher')]);
  const profile = await storedProfile(ctx, user_id);
  const now = ctx.now();
  const coming = await jobsOf(ctx, user_id, { which: sql`j.ends_at > ${now}`, order: sql`asc`, most: COMING });

  return {
    ...profile,
    ...teacher,
    status: teacher.role === 'teacher' ? 'approved' : (teacher.application_status ?? 'rejected'),
    has_profile: !lacksOf(profile).length,
    availability: await all(
      ctx,
      sql`select date, slot from availability where user_id = ${user_id} and date >= ${londonDate(now)} order by date`,
    ),
    bookings: await withUnsound(ctx, coming),
    worked: await jobsOf(ctx, user_id, { which: sql`j.ends_at <= ${now}`, order: sql`desc`, most: WORKED }),
    barred_from: await all(
      ctx,
      sql`select s.id, s.name from barred_teachers b join schools s on s.id = b.school_id
        where b.user_id = ${user_id} order by s.search_name`,
    ),
  };
}
