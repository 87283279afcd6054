import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { ANY_PROFILE, atNow, clashDate } from '../matching/columns.js';
import { CONDITIONS, MATCHED_ON, MISFITS, misfitsOf, reasonsOf, weightOf } from '../matching/conditions.js';
import { candidates, fits } from '../matching/rule.js';
import { draftDays } from './posting.js';
import { idsOf } from './rows.js';

// How teachers fit a job that is stored, or one that is still a form.

const DAYS_PER_COUNT = 5;

const TEXTS = [
  'id',
  'offer_id',
  'assigned_to',
  'status',
  'school_id',
  'subject',
  'date',
  'slot',
  'start_time',
  'end_time',
  'starts_at',
  'ends_at',
];
const NUMBERS = ['year_group', 'last_year_group'];

/** A `with` clause that makes these unsaved days the table `draft`. */
export function withDraft(days) {
  const rowOf = (day) =>
    sql`(${sql.join([
      ...TEXTS.map((name) => sql`cast(${day[name] ?? null} as text)`),
      ...NUMBERS.map((name) => sql`cast(${day[name] ?? null} as integer)`),
    ])})`;
  return sql`with draft (${sql.raw([...TEXTS, ...NUMBERS].join())}) as (values ${sql.join(days.map(rowOf))})`;
}

const jobFits = fits('jobs');
const draftFits = fits('draft');

/** The same days, each as an offer of its own. */
export const singly = (days) => days.map((day) => ({ ...day, offer_id: day.id }));

/** The lowest rank of anyone who does not teach the subject. It is above that of all the lesser misfits together. */
export const OTHER_SUBJECT = weightOf('subject');

const RANK = sql.raw(MISFITS.map((name) => `misfit_${name} * ${weightOf(name)}`).join(' + '));

/**
 * `relation` has a row for each teacher, with `user_id`, `favourite`, `travel_min` and `misfit_rank`, which is lowest for
 * the best fit. `job` is `{job_id}` or a job's form.
 */
export function fitsFor(ctx, job) {
  const days = !job.job_id && draftDays(job);
  const select = (source, id) =>
    sql`select f.*, ${RANK} as misfit_rank from ${source(ctx)} as f where f.job_id = ${id}`;
  return {
    relation: days ? sql`(${withDraft(days)} ${select(draftFits, days[0].id)})` : sql`(${select(jobFits, job.job_id)})`,
    misfitsOf,
  };
}

const MOST_USUAL = 20;

/** Those who have worked at a form's school, the latest first, with how they fit it. */
export async function usualTeachers(ctx, form) {
  const worked = await all(
    ctx,
    sql`select u.id as user_id, count(distinct j.date) as days_worked, max(j.date) as last_worked
      from jobs j join users u on u.id = j.assigned_to
      where j.school_id = ${form.school_id} and j.assigned_to is not null and j.ends_at <= ${ctx.now()} and u.role = 'teacher'
        and not exists (select 1 from timesheets t where t.job_id = j.id and t.status = 'not_worked')
      group by u.id order by last_worked desc, days_worked desc, u.id limit ${sql.lit(MOST_USUAL)}`,
  );
  const theirs = ctx.anyOf(worked.map((teacher) => teacher.user_id));
  const rows = await all(ctx, sql`select * from ${fitsFor(ctx, form).relation} as fit where user_id ${theirs}`);
  const items = worked.flatMap((teacher) => {
    const fit = rows.find((row) => row.user_id === teacher.user_id);
    return fit ? { ...teacher, name: fit.name, misfits: misfitsOf(fit), reasons: reasonsOf(misfitsOf(fit)) } : [];
  });
  return { items, next: null };
}

const HEADCOUNT = `count(*) as matched, count(*) - count(${clashDate('draft')}) as free`;

// What does not depend on the date is worked out once, and not for each day of a run.
const BY_DATE = MATCHED_ON.filter((name) => CONDITIONS[name].fields.includes('date'));
const onAnyDate = atNow(`select u.id from ${candidates('draft', { waived: BY_DATE })}`);
const onEachDate = atNow(`select j.date, ${HEADCOUNT}
  from draft j join schools s on s.id = j.school_id cross join users u ${ANY_PROFILE}
  where ${BY_DATE.map((name) => CONDITIONS[name].holds('draft')).join(' and ')}`);

/** How many teachers would match a form and are free: for all of its days, and for each alone. */
export async function previewJob(ctx, form) {
  const run = draftDays(form);
  const likely = idsOf(await all(ctx, sql`${withDraft(run.slice(0, 1))} ${onAnyDate(ctx)}`));
  async function count(days, only = sql``) {
    // SQLite never waits, so posts and accepts are let in between queries.
    await nextTurn();
    const rows = await all(
      ctx,
      sql`${withDraft(days)} ${onEachDate(ctx)} and u.id ${ctx.anyOf(likely)} ${only} group by j.date`,
    );
    return days.map(({ date }) => rows.find((row) => row.date === date) ?? { date, matched: 0, free: 0 });
  }
  const days = [];
  while (days.length < run.length)
    days.push(...(await count(singly(run.slice(days.length, days.length + DAYS_PER_COUNT)))));
  const [{ matched, free }] = run.length > 1 ? await count(run, sql`and j.id = ${run[0].id}`) : days;
  return { matched, free, days };
}
