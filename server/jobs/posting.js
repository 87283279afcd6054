import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { LIMITS } from '../../rules/limits.js';
import { addDays, instantOf, londonDate, londonTime } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { LESSON_PLANS, receiveUpload, removeUploads } from '../files/uploads.js';
import { conflict, invalid } from '../errors.js';
import { roadTimesForJob } from './road-times.js';
import { lockJob, refuseIfPaid, tellHolder } from './lifecycle.js';
import { describe } from './rows.js';
import { clashFor } from '../matching/rule.js';
import { rematch } from './rematch.js';

/** What a teacher agrees to by accepting. A change to any of these makes a new version. */
const TERMS = ['school_id', 'subject', 'year_group', 'date', 'slot', 'start_time', 'end_time'];

const sameIn = (names, a, b) => names.every((name) => a[name] === b[name]);

async function columnsFor(ctx, form, { mayBeOver }) {
  const columns = {
    ...form,
    starts_at: instantOf(form.date, form.start_time),
    ends_at: instantOf(form.date, form.end_time),
  };
  const today = londonDate(ctx.now());
  if (!mayBeOver && columns.ends_at <= ctx.now()) {
    throw invalid(form.date < today ? { date: 'This date has passed' } : { end_time: 'This time has passed' });
  }
  if (form.date > addDays(today, LIMITS.jobDaysAhead)) {
    throw invalid({ date: `Choose a date within ${LIMITS.jobDaysAhead} days` });
  }
  if (!(await first(ctx, sql`select 1 from schools where id = ${form.school_id}`))) {
    throw invalid({ school_id: 'Choose a school' });
  }
  return columns;
}

/** Returns the job's id. A repeat with the same `key` returns the first one's, and makes nothing. */
export async function createJob(ctx, user, form, key = null) {
  await roadTimesForJob(ctx, form);
  return ctx.write(async (tx) => {
    await tx.lockMatching();
    const earlier =
      key && (await first(tx, sql`select * from jobs where created_by = ${user.id} and idempotency_key = ${key}`));
    if (earlier && sameIn([...TERMS, 'notes'], earlier, form)) return earlier.id;
    if (earlier) throw conflict('already_posted', 'This job was already posted with other details. Edit it from Jobs');

    const id = newId();
    const columns = await columnsFor(tx, form, { mayBeOver: false });
    const job = { ...columns, id, status: 'open', created_by: user.id, idempotency_key: key, version: 1 };
    await rematch(tx, { job_id: id }, 'all', () => tx.insertMany('jobs', [job]));
    tx.publish({ type: 'desk' });
    return id;
  });
}

export async function editJob(ctx, id, form, seenVersion) {
  await roadTimesForJob(ctx, form);
  await ctx.write(async (tx) => {
    const job = await lockJob(tx, id);
    if (job.status === 'cancelled') throw conflict('cancelled', 'This job was cancelled. Reopen or duplicate it');
    if (seenVersion && seenVersion !== job.version) {
      throw conflict('changed', 'Someone else has changed this job. Go back and check the new details');
    }
    await refuseIfPaid(tx, job);
    const columns = await columnsFor(tx, form, { mayBeOver: job.status === 'assigned' });
    await changeJob(tx, job, columns);
  });
}

/** Ends a job that is under way at this minute, so that its teacher can still claim the time they worked. */
export const endJobNow = (ctx, id) =>
  ctx.write(async (tx) => {
    const job = await lockJob(tx, id);
    const end_time = londonTime(tx.now());
    const ends_at = instantOf(londonDate(tx.now()), end_time);
    if (job.status !== 'assigned' || ends_at <= job.starts_at || ends_at >= job.ends_at) {
      throw conflict('not_under_way', 'Only a booked job that is under way can be ended');
    }
    await changeJob(tx, job, { end_time, ends_at });
  });

async function changeJob(tx, job, columns) {
  const changed = !sameIn(TERMS, job, { ...job, ...columns });
  const update = () =>
    tx.db
      .updateTable('jobs')
      .set({ ...columns, version: job.version + Number(changed) })
      .where('id', '=', job.id)
      .execute();
  await rematch(tx, { job_id: job.id }, 'all', update);
  tx.publish({ type: 'desk' });
  if (!job.assigned_to) return;
  if (!changed) return tx.publish({ type: 'changed', user_ids: [job.assigned_to] });

  if (await first(tx, sql`select 1 from jobs j where j.id = ${job.id} and ${sql.raw(clashFor('j.assigned_to'))}`)) {
    throw conflict('overlap', 'These times clash with another job that this teacher holds');
  }
  const edited = await lockJob(tx, job.id);
  const later = edited.ends_at > job.ends_at ? edited : job;
  await tellHolder(tx, later, 'changed', 'Your job has changed', `Now: ${describe(edited)}\nWas: ${describe(job)}`);
}

/** Swaps the plan for the request's file or, with no request, removes it. */
export async function setLessonPlan(ctx, id, request) {
  async function keep({ file_path }) {
    const replaced = await ctx.write(async (tx) => {
      const job = await lockJob(tx, id);
      await changeJob(tx, job, { lesson_plan_path: file_path });
      return job.lesson_plan_path;
    });
    await removeUploads(ctx, [replaced]);
  }
  await (request ? receiveUpload(ctx, request, LESSON_PLANS, keep) : keep({ file_path: null }));
}
