import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { schedule } from '../due/schedule.js';
import { invalid } from '../errors.js';
import { removeUploads } from '../files/uploads.js';

// A lesson plan is uploaded before its job is saved, so that a wrong file is refused while nothing has gone out. Until
// a job has it, its only record is the due work that will remove it.

const WAIT_MINUTES = 24 * 60;

const awaited = (file) => sql`due_work where kind = 'unused-plan' and key = ${file}`;

export async function keepPlan(tx, file) {
  await schedule(tx, [{ kind: 'unused-plan', key: file, run_at: minutesAfter(tx.now(), WAIT_MINUTES) }]);
  return { plan_id: file };
}

/** The file that a form names, as an upload or as another job's, or null. */
export async function planIn(tx, { plan_id, plan_from }) {
  if (plan_id) {
    if (await first(tx, sql`select 1 from ${awaited(plan_id)}`)) return plan_id;
    throw invalid({ plan_id: 'That lesson plan is no longer here. Attach it again' });
  }
  if (!plan_from) return null;
  const source = await first(tx, sql`select lesson_plan_path from jobs where id = ${plan_from}`);
  if (!source) throw invalid({ plan_from: 'The job with that lesson plan could not be found' });
  return source.lesson_plan_path;
}

/** Jobs can share a plan, so its file goes with the last of them. */
export async function removePlanIfUnused(tx, file) {
  await tx.lockMatching();
  if (await first(tx, sql`select 1 from jobs where lesson_plan_path = ${file} limit 1`)) return;
  await sql`delete from ${awaited(file)}`.execute(tx.db);
  tx.afterCommit(() => removeUploads(tx, [file]));
}
