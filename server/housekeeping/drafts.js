import { sql } from 'kysely';
import { all, first } from '../db/queries.js';
import { removeUploads } from '../files/uploads.js';

const untouched = (since) => sql`
  select a.id, a.user_id from applications a
  where a.status = 'draft' and a.updated_at < ${since}
    and exists (select 1 from documents d where d.application_id = a.id)
    and not exists (select 1 from upkeep where name = 'drafts_counted_from' and at >= ${since})`;

async function removeDocuments(tx, { id, user_id }, since) {
  // Its owner may have come back to it meanwhile.
  await tx.lockRow('users', user_id);
  if (!(await first(tx, sql`${untouched(since)} and a.id = ${id}`))) return;

  const removed = await all(tx, sql`delete from documents where application_id = ${id} returning file_path`);
  await sql`update applications set version = version + 1 where id = ${id}`.execute(tx.db);
  tx.publish({ type: 'changed', user_ids: [user_id] });
  const files = removed.map((document) => document.file_path);
  tx.afterCommit(() => removeUploads(tx, files));
}

/** Removes the documents of drafts untouched since then, one draft to a step. What was typed stays. */
export async function* emptyDrafts(ctx, since) {
  for (const draft of await all(ctx, untouched(since))) {
    yield await ctx.writeInTurn((tx) => removeDocuments(tx, draft, since));
  }
}
