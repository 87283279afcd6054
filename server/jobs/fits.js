import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { atNow, clashDate } from '../matching/columns.js';
import { candidates, fits, MISFITS } from '../matching/rule.js';
import { draftDays } from './posting.js';

// How teachers fit a job that is stored, or one that is still a form.

const TEXTS = [
  'id',
  'run_id',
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
      ...TEXTS.map((name) => sql`cast(${day[name]} as text)`),
      ...NUMBERS.map((name) => sql`cast(${day[name] ?? null} as integer)`),
    ])})`;
  return sql`with draft (${sql.raw([...TEXTS, ...NUMBERS].join())}) as (values ${sql.join(days.map(rowOf))})`;
}

const jobFits = fits('jobs');
export const draftFits = fits('draft');
export const misfitsOf = (row) => MISFITS.filter((name) => row[`misfit_${name}`]);

/** The lowest rank of anyone who does not teach the subject. It is above that of all the lesser misfits together. */
export const OTHER_SUBJECT = 5;

// Those who cannot be booked come last, after those who have said no.
const WEIGHTS = { barred: 100, clash: 50, rejected: 10, subject: OTHER_SUBJECT };
const RANK = sql.raw(MISFITS.map((name) => `misfit_${name} * ${WEIGHTS[name] ?? 1}`).join(' + '));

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

const draftTeachers = atNow(`select j.date, count(*) as matched, count(*) - count(${clashDate('draft')}) as free
  from ${candidates('draft')}`);

/** How many teachers would match a form and are free: for all of its days, and for each alone. */
export async function previewJob(ctx, form) {
  const run = draftDays(form);
  async function count(days, only = sql``) {
    const rows = await all(ctx, sql`${withDraft(days)} ${draftTeachers(ctx)} ${only} group by j.date`);
    return days.map(({ date }) => rows.find((row) => row.date === date) ?? { date, matched: 0, free: 0 });
  }
  const days = await count(run.map((day) => ({ ...day, run_id: null })));
  const [{ matched, free }] = run.length > 1 ? await count(run, sql`and j.id = ${run[0].id}`) : days;
  return { matched, free, days };
}
