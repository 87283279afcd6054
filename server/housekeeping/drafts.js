import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { emptyDraft } from '../files/drafts.js';

/** Removes the documents of drafts untouched since then, one draft to a step. */
export async function* emptyDrafts(ctx, since) {
  const untouched = await all(
    ctx,
    sql`select a.id, a.user_id, a.version, a.updated_at from applications a
      where a.status = 'draft' and a.updated_at < ${since}
        and exists (select 1 from documents d where d.application_id = a.id)
        and not exists (select 1 from upkeep where name = 'drafts_counted_from' and at >= ${since})`,
  );
  for (const draft of untouched) yield await ctx.writeInTurn((tx) => emptyDraft(tx, draft));
}
