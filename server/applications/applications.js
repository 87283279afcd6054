import { sql } from 'kysely';
import { EDITABLE } from '../../rules/applications.js';
import { check } from '../../rules/fields.js';
import { applicationForm } from '../../rules/forms.js';
import { LIMITS, NO_DOCUMENTS } from '../../rules/limits.js';
import { addDays, londonDate } from '../../rules/time.js';
import { named } from '../accounts/users.js';
import { bit, first } from '../db/queries.js';

// An application's row, as both its owner and its reviewers read and change it.

const WITHDRAWN = sql`a.status = 'rejected' and 'approved' = (
  select status from application_steps where application_id = a.id order by position desc limit 1 offset 1)`;

export const APPLICATIONS = sql`
  select a.*, u.name, u.email, u.phone, ${bit(WITHDRAWN)} as withdrawn
  from applications a join users u on u.id = a.user_id`;

export const applicationOf = (ctx, userId) => first(ctx, sql`${APPLICATIONS} where a.user_id = ${userId}`);

export const reapplyAfter = (instant) => addDays(londonDate(instant), LIMITS.reapplyDays);

/** Nothing changes a rejected application without changing its status, so updated_at is when it was rejected. */
export const summarise = (row) => ({
  ...row,
  // What is typed in the form becomes the person's name only when it is sent: a former teacher's is on timesheets.
  legal_name: EDITABLE.includes(row.status) ? row.legal_name : row.name,
  subjects: JSON.parse(row.subjects),
  withdrawn: Boolean(row.withdrawn),
  reapply_from: row.status === 'rejected' ? reapplyAfter(row.updated_at) : null,
});

export async function withDetails(ctx, row) {
  const of = (table) => ctx.db.selectFrom(table).where('application_id', '=', row.id);
  const timeline = await of('application_steps').select(['status', 'note', 'at']).orderBy('position').execute();
  const documents = await of('documents').selectAll().orderBy('id').execute();
  return { ...summarise(row), timeline, documents: documents.map(presentDocument) };
}

export const presentDocument = (row) => ({ ...row, file_path: `/documents/${row.id}` });

/** What withDetails() lacks of a whole application, as a message for each field; undefined if nothing. */
export function gapsIn(application) {
  const { fields } = check(applicationForm, application);
  return application.documents.length ? fields : { ...fields, documents: NO_DOCUMENTS };
}

export const adoptName = (tx, { user_id, legal_name }) =>
  tx.db.updateTable('users').set(named(legal_name)).where('id', '=', user_id).execute();

/** Every change goes through here, with the owner's row locked, so that each has a version of its own. */
export async function revise(tx, { id, user_id, version }, columns = {}) {
  const { status } = await tx.db
    .updateTable('applications')
    .set({ updated_at: tx.now(), version: version + 1, ...columns })
    .where('id', '=', id)
    .returning('status')
    .executeTakeFirst();
  tx.publish({ type: 'changed', user_ids: [user_id] });
  if (status !== 'draft') tx.publish({ type: 'desk' });
}

/** Every step is kept for the timeline. */
export async function moveTo(tx, application, status, columns = {}) {
  await revise(tx, application, { status, ...columns });
  await sql`
    insert into application_steps (application_id, position, status, note, at)
    values (${application.id}, (select count(*) from application_steps where application_id = ${application.id}),
      ${status}, ${columns.coordinator_note ?? null}, ${tx.now()})`.execute(tx.db);
}
