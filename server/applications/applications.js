import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { check } from '../../rules/fields.js';
import { applicationForm } from '../../rules/forms.js';
import { LIMITS, NO_DOCUMENTS } from '../../rules/limits.js';
import { findPostcode, readPostcode } from '../../rules/postcodes.js';
import { addDays, formatDate, londonDate } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { searchable } from '../db/search.js';
import { conflict, invalid } from '../errors.js';

/** Sent, and not yet decided. */
export const WAITING = ['submitted', 'in_review'];

export const APPLICATIONS = sql`select a.*, u.email, u.phone from applications a join users u on u.id = a.user_id`;

export const applicationOf = (ctx, userId) => first(ctx, sql`${APPLICATIONS} where a.user_id = ${userId}`);

/** Nothing changes a rejected application but reapplying, so updated_at is when it was rejected. */
const reapplyFrom = (row) =>
  row.status === 'rejected' ? addDays(londonDate(row.updated_at), LIMITS.reapplyDays) : null;

export const summarise = ({ search_name: _name, decided_by: _decider, ...row }) => ({
  ...row,
  subjects: JSON.parse(row.subjects),
  reapply_from: reapplyFrom(row),
});

export async function withDetails(ctx, row) {
  const of = (table) => ctx.db.selectFrom(table).where('application_id', '=', row.id);
  const timeline = await of('application_steps').select(['status', 'note', 'at']).orderBy('position').execute();
  const documents = await of('documents').selectAll().orderBy('id').execute();
  return { ...summarise(row), timeline, documents: documents.map(presentDocument) };
}

export const presentDocument = (row) => ({ ...row, file_path: `/documents/${row.id}` });

const BLANK = { status: 'draft', subjects: [], timeline: [], documents: [] };

export async function readOwnApplication(ctx, user) {
  const row = await applicationOf(ctx, user.id);
  return row ? withDetails(ctx, row) : { ...BLANK, user_id: user.id };
}

/** Every step is kept for the timeline. Opening an application changes nothing a decision rests on, nor its version. */
export async function moveTo(tx, application, status, columns = {}) {
  const at = tx.now();
  await tx.db
    .updateTable('applications')
    .set({ status, updated_at: at, version: application.version + Number(status !== 'in_review'), ...columns })
    .where('id', '=', application.id)
    .execute();
  await sql`
    insert into application_steps (application_id, position, status, note, at)
    values (${application.id}, (select count(*) from application_steps where application_id = ${application.id}),
      ${status}, ${columns.coordinator_note ?? null}, ${at})`.execute(tx.db);
}

/** The user's application, locked and open for changes. Starts one if they have none, or may now reapply. */
export async function editableApplication(tx, user) {
  await tx.lockRow('users', user.id);
  let application = await applicationOf(tx, user.id);
  if (['draft', 'info_needed'].includes(application?.status)) return application;

  if (!application) {
    application = { id: newId(), user_id: user.id, subjects: '[]', status: 'draft', version: 0, updated_at: tx.now() };
    await tx.insertMany('applications', [application]);
  } else if (application.status !== 'rejected') {
    throw conflict('locked', 'Your application has been submitted, so it cannot be changed');
  } else if (londonDate(tx.now()) < reapplyFrom(application)) {
    throw conflict('too_soon', `You can apply again from ${formatDate(reapplyFrom(application), 'D MMMM YYYY')}`);
  }
  await moveTo(tx, application, 'draft', { coordinator_note: null });
  return applicationOf(tx, user.id);
}

/** Home is typed as a postcode or an address. A postcode inside an address is picked out. */
function homeOf(typed) {
  if (!typed) return { postcode: null, address: null };
  return { postcode: findPostcode(typed) ?? typed, address: readPostcode(typed) ? null : typed };
}

export const saveDraft = (ctx, user, { legal_name, phone, postcode, subjects, qualification }) =>
  ctx.write(async (tx) => {
    const { id } = await editableApplication(tx, user);
    await tx.db.updateTable('users').set({ phone }).where('id', '=', user.id).execute();
    await tx.db
      .updateTable('applications')
      .set({ legal_name, search_name: searchable(legal_name ?? ''), qualification, ...homeOf(postcode) })
      .set({ subjects: JSON.stringify(subjects), updated_at: tx.now() })
      .where('id', '=', id)
      .execute();
  });

export const submitApplication = (ctx, user) =>
  ctx.write(async (tx) => {
    await tx.lockRow('users', user.id);
    // A second tap, or a retry after a lost reply.
    if (WAITING.includes((await applicationOf(tx, user.id))?.status)) return;

    const application = await withDetails(tx, await editableApplication(tx, user));
    const faults = check(applicationForm, application).fields ?? {};
    if (!application.documents.length) faults.documents = NO_DOCUMENTS;
    if (Object.keys(faults).length) throw invalid(faults);
    await moveTo(tx, application, 'submitted', { submitted_at: tx.now() });
    tx.publish({ type: 'desk' });
  });
