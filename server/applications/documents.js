import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { DOCUMENT_KINDS } from '../../rules/catalogue.js';
import * as field from '../../rules/fields.js';
import { LIMITS } from '../../rules/limits.js';
import { first } from '../db/queries.js';
import { checked, conflict, found } from '../errors.js';
import { lockDraftSpace, makeRoomInDraft } from '../files/drafts.js';
import { removeUploads } from '../files/uploads.js';
import { presentDocument, revise } from './applications.js';
import { editableApplication } from './applying.js';

const details = field.record({
  kind: field.choice(DOCUMENT_KINDS).required('Say what kind of document this is'),
  name: field.text().required('The file needs a name'),
});

/** Records a file that receiveUpload() has stored. */
export async function addDocument(tx, userId, { file_path, size_bytes, filename, fields }) {
  const ending = [...(filename || 'Document')].slice(-LIMITS.shortText / 2).join('');
  const { kind, name } = checked(details, { kind: fields.kind, name: ending });

  await lockDraftSpace(tx);
  const application = await editableApplication(tx, userId);
  const application_id = application.id;
  const { held, own } = await first(
    tx,
    sql`select count(*) as held, coalesce(sum(size_bytes), 0) as own from documents
      where application_id = ${application_id}`,
  );
  if (held >= LIMITS.documents) throw conflict('too_many', `You can add at most ${LIMITS.documents} documents`);
  // Someone whom a coordinator has asked for more has submitted already, and needs none of the drafts' space.
  if (application.status === 'draft') await makeRoomInDraft(tx, { id: application_id, own }, size_bytes);

  const document = { id: newId(), application_id, kind, name, file_path, size_bytes, uploaded_at: tx.now() };
  await tx.insertMany('documents', [document]);
  await revise(tx, application);
  return presentDocument(document);
}

/** Documents are for their owner and, once the application has been sent, for coordinators. */
export async function documentFor(ctx, user, id) {
  const document = await first(
    ctx,
    sql`select d.file_path, a.user_id, a.status from documents d join applications a on a.id = d.application_id
      where d.id = ${id}`,
  );
  const allowed = user.role === 'coordinator' ? document?.status !== 'draft' : document?.user_id === user.id;
  return found(allowed && document, 'document');
}

export async function removeDocument(tx, user, id) {
  await tx.lockRow('users', user.id);
  const { file_path } = await documentFor(tx, user, id);
  await revise(tx, await editableApplication(tx, user.id));
  await tx.db.deleteFrom('documents').where('id', '=', id).execute();
  tx.afterCommit(() => removeUploads(tx, [file_path]));
}
