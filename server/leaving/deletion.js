import { sql } from 'kysely';
import { countOf } from '../../rules/wording.js';
import { endSessions } from '../accounts/sessions.js';
import { isLastCoordinator } from '../accounts/users.js';
import { all } from '../db/queries.js';
import { conflict } from '../errors.js';
import { removeUploads } from '../files/uploads.js';
import { replaceJobsOf } from '../jobs/replacing.js';
import { notifyCoordinators } from '../push/notify.js';
import { newsOfAnonymising } from './unpaid.js';

async function handOverJobs(tx, userId) {
  const jobs = await replaceJobsOf(tx, userId, 'left');
  if (!jobs.length) return undefined;
  return {
    title: `${countOf(jobs.length, 'job')} offered again`,
    body: ['A teacher deleted their account.', ...jobs].join('\n'),
  };
}

/** Notes may name the person. Clearing the timesheets first also waits for any decision that is being made. */
async function clearNotes(tx, userId) {
  await sql`update timesheets set note = null, coordinator_note = null where user_id = ${userId}`.execute(tx.db);
  await sql`update timesheet_decisions set note = null
    where timesheet_id in (select id from timesheets where user_id = ${userId})`.execute(tx.db);
}

/** Everything personal goes with the user's row. Timesheets stay for payroll, without the person or any note. */
export async function deleteAccount(tx, { id, role }) {
  await tx.lockMatching();
  await tx.lockRow('users', id);
  if (role === 'coordinator' && (await isLastCoordinator(tx, id))) {
    throw conflict('last_coordinator', 'You are the only coordinator. Add another before you delete this account');
  }

  for (const news of [await handOverJobs(tx, id), await newsOfAnonymising(tx, id)]) {
    if (news) await notifyCoordinators(tx, { kind: 'staffing', ...news });
  }

  const documents = await all(
    tx,
    sql`select d.file_path from documents d join applications a on a.id = d.application_id where a.user_id = ${id}`,
  );
  await clearNotes(tx, id);
  await endSessions(tx, id);
  await tx.db.deleteFrom('due_work').where('key', '=', id).execute();
  await tx.db.deleteFrom('users').where('id', '=', id).execute();
  tx.publish({ type: 'desk' });
  const files = documents.map((document) => document.file_path);
  tx.afterCommit(() => removeUploads(tx, files));
}
