import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { presentForTeacher } from '../matching/present.js';
import { matches } from '../matching/rule.js';
import { rowsFor } from '../matching/views.js';

// A cover's days, as the app presents them to one teacher.

export const isHeld = (day) => day.state === 'yours';

async function presented(ctx, userId, query) {
  const ids = (await all(ctx, query)).map((job) => job.id);
  const days = (await rowsFor(ctx, userId, ids)).map((row) => presentForTeacher(row, ctx.now()));
  return days.sort((a, b) => a.starts_at.localeCompare(b.starts_at));
}

const coversOf = (ctx, jobIds) => sql`(select cover_id from jobs where id ${ctx.anyOf(jobIds)})`;

/** The days that the teacher holds or once held in these jobs' covers, earliest first. */
export const bookedDays = (ctx, userId, jobIds) =>
  presented(
    ctx,
    userId,
    sql`select j.id from jobs j where j.cover_id in ${coversOf(ctx, jobIds)}
      and exists (select 1 from bookings b where b.job_id = j.id and b.user_id = ${userId})`,
  );

/** What is on offer to the teacher in this job's cover, with a run as its first day. */
export const offeredDays = (ctx, userId, jobId) =>
  presented(
    ctx,
    userId,
    sql`select m.id from ${matches(ctx)} as m
      where m.user_id = ${userId} and m.id in (select id from jobs where cover_id in ${coversOf(ctx, [jobId])})`,
  );
