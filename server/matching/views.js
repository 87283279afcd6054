import { sql } from 'kysely';
import { all, bit, first } from '../db/queries.js';
import { ANY_PROFILE, atNow, HIDDEN, JOB_COLUMNS, TEACHER_COLUMNS } from './columns.js';
import { fits, suited } from './rule.js';

const teacherColumns = atNow(`${TEACHER_COLUMNS}, case when ${HIDDEN} then 1 else 0 end as hidden`);

/** These jobs' rows with their schools, earliest first. */
export const jobRows = (ctx, ids) =>
  all(
    ctx,
    sql`select ${sql.raw(JOB_COLUMNS)} from jobs j join schools s on s.id = j.school_id
      where j.id ${ctx.anyOf(ids)} order by j.starts_at`,
  );

/** These jobs' rows as they lie for one teacher, whether or not they match. */
export const rowsFor = async (ctx, userId, ids) =>
  ids.length
    ? all(
        ctx,
        sql`select ${sql.raw(JOB_COLUMNS)}, ${teacherColumns(ctx)}, u.role, r.response,
            ${bit(sql`exists (select 1 from ${suited(ctx)} as m where m.id = j.id and m.user_id = u.id)`)} as suited
          from jobs j join schools s on s.id = j.school_id join users u on u.id = ${userId}
          ${sql.raw(ANY_PROFILE)}
          left join job_responses r on r.job_id = j.id and r.user_id = u.id
          where j.id ${ctx.anyOf(ids)}`,
      )
    : [];

const jobFits = fits('jobs');

/** 'paused' or 'not_cleared', if that is why the teacher cannot have the job. Do not send is never told. */
export async function blockOn(ctx, userId, jobId) {
  const fit = await first(ctx, sql`select * from ${jobFits(ctx)} as f where job_id = ${jobId} and user_id = ${userId}`);
  return ['paused', 'not_cleared'].find((name) => fit?.[`misfit_${name}`]);
}
