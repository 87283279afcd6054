import { randomUUID } from 'node:crypto';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { first } from '../db/queries.js';
import { conflict, Refusal } from '../errors.js';
import { LESSON_PLANS } from './kinds.js';
import { redraw } from './pictures.js';

// Release 0.1.0 stored pictured lesson plans as they came, location included. Each is listed in plans_to_redraw until it
// is first asked for. It keeps its name, and so its format, because to a job's holder a new name is a new plan.

const underWay = new Map();

async function redrawInPlace(ctx, name) {
  const [file, draft] = [name, `${randomUUID()}.part`].map((each) => path.join(ctx.uploadsDir, each));
  const picture = await redraw(file, LESSON_PLANS.longestSide, path.extname(name).slice(1));
  await writeFile(draft, picture, { mode: 0o600, flush: true });
  await rename(draft, file);
  // Or a power cut could bring the original back, and no longer listed. Windows cannot sync a folder.
  if (process.platform !== 'win32') {
    const folder = await open(ctx.uploadsDir);
    await folder.sync().finally(() => folder.close());
  }
  await ctx.write((tx) => sql`delete from plans_to_redraw where file_path = ${name}`.execute(tx.db));
  // The plan may have been removed meanwhile.
  if (!(await first(ctx, sql`select 1 from jobs where lesson_plan_path = ${name} limit 1`)))
    await rm(file, { force: true });
}

/** Redraws this upload if it is such a plan. One that cannot be redrawn stays as it is, for coordinators only. */
export async function redrawIfOld(ctx, name, user) {
  if (!(await first(ctx, sql`select 1 from plans_to_redraw where file_path = ${name}`))) return;
  const key = path.join(ctx.uploadsDir, name);
  if (!underWay.has(key))
    underWay.set(
      key,
      redrawInPlace(ctx, name).finally(() => underWay.delete(key)),
    );
  try {
    await underWay.get(key);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    ctx.log.warn(`The lesson plan ${name} could not be redrawn, so teachers cannot open it: ${error.message}`);
    if (user.role === 'coordinator') return;
    throw conflict('unreadable', 'This lesson plan cannot be shown. Please ask the agency to attach it again');
  }
}
