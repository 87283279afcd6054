import { sql } from 'kysely';
import { first } from '../db/queries.js';

// Each mark has the revision of the save that last changed it, and a calendar's revision is the highest of those.

const REMARK =
  'on conflict (date, user_id) do update set slot = excluded.slot, revision = excluded.revision, overruled = 0';

export const calendarRevision = async (ctx, user_id) =>
  (await first(ctx, sql`select max(revision) as last from availability where user_id = ${user_id}`)).last ?? 1;

/** Stores a teacher's marks, each `{date, slot}`. Call it inside a rematch. */
export async function storeMarks(tx, user_id, marks) {
  const revision = (await calendarRevision(tx, user_id)) + 1;
  const rows = marks.map((mark) => ({ user_id, ...mark, revision }));
  await tx.insertMany('availability', rows, REMARK);
}
