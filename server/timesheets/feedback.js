import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { LOW_RATING } from '../../rules/claims.js';
import { bit, first, page } from '../db/queries.js';
import { conflict, found } from '../errors.js';
import { announce } from './news.js';
import { holds, lockWorkedJob } from './timesheets.js';

export async function leaveFeedback(tx, userId, values) {
  const { school_id } = await lockWorkedJob(tx, userId, values.job_id);
  const earlier = await first(tx, sql`select * from feedback where job_id = ${values.job_id} and user_id = ${userId}`);
  if (earlier && holds(earlier, values)) return earlier;
  if (earlier) throw conflict('exists', 'You have already left feedback for this job');

  const feedback = { id: newId(), user_id: userId, school_id, ...values };
  await tx.insertMany('feedback', [feedback]);
  announce(tx, [userId]);
  return feedback;
}

/** What teachers said of a school, newest first, with the `count`, `average` and number of `low` ratings. */
export async function feedbackOn(ctx, schoolId, query) {
  found(await first(ctx, sql`select 1 from schools where id = ${schoolId}`), 'school');
  const { count, stars, low } = await first(
    ctx,
    sql`select count(*) as count, sum(rating) as stars, sum(${bit(sql`rating <= ${LOW_RATING}`)}) as low
      from feedback where school_id = ${schoolId}`,
  );
  const listed = await page(
    ctx,
    sql`select f.*, j.date, u.name as teacher_name from feedback f join jobs j on j.id = f.job_id
      left join users u on u.id = f.user_id where f.school_id = ${schoolId}`,
    { ...query, order: { id: 'text' }, newestFirst: true },
  );
  return { ...listed, count, low: low ?? 0, average: count ? Math.round((10 * stars) / count) / 10 : null };
}
