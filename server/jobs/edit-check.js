import { sql } from 'kysely';
import { all, distinct } from '../db/queries.js';
import { reasonsOf } from '../matching/conditions.js';
import { holderFits } from '../matching/rule.js';
import { changesOf, editedDays, misfitsCaused, withChanges } from './editing.js';
import { withDraft } from './fits.js';
import { heldAmong, jobInCover } from './rows.js';

// What a coordinator is asked about before an edit is saved.

const PAST = { code: 'past', words: 'It would already be over', blocks: false, name: null };

const draftFits = holderFits('draft');

/** The ways in which an edit would make any of these days unsuitable for its holder. */
async function reasonsAgainst(ctx, job, edited, changes) {
  const booked = heldAmong(edited);
  if (!booked.length) return [];
  const fits = await all(ctx, sql`${withDraft(booked)} select * from ${draftFits(ctx)} as f`);
  const reasons = new Map();
  for (const fit of fits) {
    for (const reason of reasonsOf(misfitsCaused(ctx, job, changes, fit)))
      reasons.set(fit.user_id + reason.code, { ...reason, name: fit.name });
  }
  const { ends_at } = edited.find((day) => day.id === job.id);
  const over = ends_at <= ctx.now() && ends_at !== job.ends_at && (job.ends_at > ctx.now() || changes.date);
  return [...(over ? [PAST] : []), ...reasons.values()];
}

/** `replaces` has the dates of the later days that have their own value of something which the edit would set. */
export async function checkEdit(ctx, id, { following, new_plan, ...form }) {
  const job = await jobInCover(ctx, id);
  const [days, changes] = [editedDays(ctx, job, following), changesOf(job, form)];
  const { date: _own, ...shared } = { ...changes, ...(new_plan && { lesson_plan_path: null }) };
  const losesOwn = (day) => Object.keys(shared).some((name) => ![job[name], shared[name]].includes(day[name]));
  const reasons = await reasonsAgainst(ctx, job, withChanges(job, days, changes), changes);
  return {
    reasons,
    misfits: distinct(reasons, 'code'),
    replaces: days.filter(losesOwn).map((day) => day.date),
  };
}
