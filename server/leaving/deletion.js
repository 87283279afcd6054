import { sql } from 'kysely';
import { countOf } from '../../rules/wording.js';
import { all, first } from '../db/queries.js';
import { removeUploads } from '../files/uploads.js';
import { conflict } from '../errors.js';
import { replaceJobsOf } from '../jobs/replacing.js';
import { notify } from '../push/notify.js';
import { endSessions } from '../accounts/sessions.js';
import { coordinatorIds } from '../accounts/users.js';

/** What the person should know before they delete their account. */
export function deletionWarnings(ctx, user) {
  const held = sql`from jobs j where j.assigned_to = ${user.id} and j.status = 'assigned'`;
  return first(
    ctx,
    sql`select (select count(*) ${held} and j.ends_at > ${ctx.now()}) as upcoming_jobs,
      (select count(*) ${held} and j.ends_at <= ${ctx.now()} and not exists (
        select 1 from timesheets t where t.job_id = j.id and t.status = 'approved'
      )) as unapproved_timesheets`,
  );
}

/** Everything personal goes with the user's row. Timesheets stay for payroll, without the person or any note. */
export async function deleteAccount(ctx, user) {
  const documents = await ctx.write(async (tx) => {
    await tx.lockMatching();
    await tx.lockRow('users', user.id);
    const coordinators = (await coordinatorIds(tx)).filter((id) => id !== user.id);
    if (user.role === 'coordinator' && !coordinators.length) {
      throw conflict('last_coordinator', 'You are the only coordinator. Add another before you delete this account');
    }

    const reopened = await replaceJobsOf(tx, user.id, 'left');
    if (reopened.length) {
      const title = `${countOf(reopened.length, 'job')} reopened`;
      const body = `A teacher deleted their account. Reopened: ${reopened.join('; ')}`;
      await notify(
        tx,
        coordinators.map((user_id) => ({ user_id, kind: 'staffing', title, body })),
      );
    }

    const files = await all(
      tx,
      sql`select d.file_path from documents d join applications a on a.id = d.application_id where a.user_id = ${user.id}`,
    );
    await tx.db
      .updateTable('timesheets')
      .set({ note: null, coordinator_note: null })
      .where('user_id', '=', user.id)
      .execute();
    await endSessions(tx, user.id);
    await tx.db.deleteFrom('users').where('id', '=', user.id).execute();
    tx.publish({ type: 'desk' });
    return files;
  });
  await removeUploads(
    ctx,
    documents.map((document) => document.file_path),
  );
}
