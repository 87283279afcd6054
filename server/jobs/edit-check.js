import { sql } from 'kysely';
import { first } from '../db/queries.js';
import { MISFITS } from '../matching/rule.js';
import { changesOf, editedDays, withChanges } from './editing.js';
import { draftFits, misfitsOf, withDraft } from './fits.js';
import { jobInRun } from './rows.js';

// What a coordinator is asked about before an edit to a booked job is saved.

/** The fields on which each misfit depends. */
const CAUSES = {
  subject: ['subject'],
  year_group: ['year_group', 'last_year_group'],
  availability: ['date', 'slot'],
  distance: ['school_id'],
  barred: ['school_id'],
  clash: ['date', 'start_time', 'end_time'],
};

/** The ways in which an edit would make a booked job unsuitable for its holder. `past` means that it would be over. */
async function misfitsOfEdit(ctx, job, days, changes) {
  const worst = await first(
    ctx,
    sql`${withDraft(days)} select ${sql.raw(MISFITS.map((name) => `max(misfit_${name}) as misfit_${name}`).join())}
      from ${draftFits(ctx)} as f where user_id = ${job.assigned_to}`,
  );
  const caused = misfitsOf(worst).filter((name) => CAUSES[name]?.some((field) => field in changes));
  const [{ ends_at }] = days;
  return ends_at <= ctx.now() && ends_at !== job.ends_at && (job.ends_at > ctx.now() || changes.date)
    ? ['past', ...caused]
    : caused;
}

/** `replaces` has the dates of the later days that have their own value of something which the edit would set. */
export async function checkEdit(ctx, id, { following, new_plan, ...form }) {
  const job = await jobInRun(ctx, id);
  if (!job.assigned_to) return { misfits: [], replaces: [] };
  const [days, changes] = [editedDays(job, following), changesOf(job, form)];
  const { date: _own, ...shared } = { ...changes, ...(new_plan && { lesson_plan_path: null }) };
  const losesOwn = (day) => Object.keys(shared).some((name) => ![job[name], shared[name]].includes(day[name]));
  return {
    misfits: await misfitsOfEdit(ctx, job, withChanges(job, days, changes), changes),
    replaces: days.filter(losesOwn).map((day) => day.date),
  };
}
