import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { DOCUMENT_KINDS } from '../../rules/catalogue.js';
import * as field from '../../rules/fields.js';
import { LIMITS } from '../../rules/limits.js';
import { first } from '../db/queries.js';
import { DOCUMENTS, receiveUpload, removeUploads } from '../files/uploads.js';
import { conflict, found, invalid } from '../errors.js';
import { editableApplication, presentDocument } from './applications.js';

const details = field.record({
  kind: field.choice(DOCUMENT_KINDS).required('Say what kind of document this is'),
  name: field.text().required('The file needs a name'),
});

export const addDocument = (ctx, request) =>
  receiveUpload(ctx, request, DOCUMENTS, ({ file_path, size_bytes, filename, fields: sent }) => {
    const name = [...(filename || 'Document')].slice(-LIMITS.shortText / 2).join('');
    const { value, fields } = field.check(details, { kind: sent.kind, name });
    if (fields) throw invalid(fields);

    return ctx.write(async (tx) => {
      const application_id = (await editableApplication(tx, request.user)).id;
      const { held } = await first(
        tx,
        sql`select count(*) as held from documents where application_id = ${application_id}`,
      );
      if (held >= LIMITS.documents) throw conflict('too_many', `You can add at most ${LIMITS.documents} documents`);
      const document = { id: newId(), application_id, ...value, file_path, size_bytes, uploaded_at: tx.now() };
      await tx.insertMany('documents', [document]);
      return presentDocument(document);
    });
  });

/** Documents are for their owner and for coordinators. */
export async function documentFor(ctx, user, id) {
  const document = await first(
    ctx,
    sql`select d.file_path, a.user_id from documents d join applications a on a.id = d.application_id where d.id = ${id}`,
  );
  return found((user.role === 'coordinator' || document?.user_id === user.id) && document, 'document');
}

export async function removeDocument(ctx, user, id) {
  const { file_path } = await ctx.write(async (tx) => {
    const document = await documentFor(tx, user, id);
    await editableApplication(tx, user);
    await tx.db.deleteFrom('documents').where('id', '=', id).execute();
    return document;
  });
  await removeUploads(ctx, [file_path]);
}
