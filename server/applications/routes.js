import * as field from '../../rules/fields.js';
import { applicationDecisionForm, applicationDraftForm } from '../../rules/forms.js';
import { sendUpload } from '../files/uploads.js';
import { allow, APPLICANTS, SIGNED_IN } from '../http/access.js';
import { noContent } from '../http/replies.js';
import { listQuery } from '../http/validation.js';
import { readOwnApplication, saveDraft, submitApplication } from './applications.js';
import { addDocument, documentFor, removeDocument } from './documents.js';
import { decide, openApplication, queue, QUEUE_FILTERS } from './review.js';

export function applicationRoutes(app, ctx) {
  app.get('/applications/me', allow([...APPLICANTS, 'teacher'], 'One’s own application'), ({ user }) =>
    readOwnApplication(ctx, user),
  );

  app.put(
    '/applications/me',
    allow(APPLICANTS, 'Save a draft', { body: applicationDraftForm }),
    async ({ user, body }) => {
      await saveDraft(ctx, user, body);
      return readOwnApplication(ctx, user);
    },
  );

  app.post('/applications/me/submit', allow(APPLICANTS, 'Submit the draft'), async ({ user }) => {
    await submitApplication(ctx, user);
    return readOwnApplication(ctx, user);
  });

  app.post('/documents', allow(APPLICANTS, 'Add a document (multipart: kind, then file)'), async (request, reply) =>
    reply.code(201).send(await addDocument(ctx, request)),
  );

  app.get(
    '/documents/:id',
    allow(SIGNED_IN, 'A document’s file, for its owner or a coordinator'),
    async ({ user, params }, reply) => sendUpload(ctx, reply, (await documentFor(ctx, user, params.id)).file_path),
  );

  app.delete(
    '/documents/:id',
    allow(APPLICANTS, 'Remove a document'),
    noContent(({ user, params }) => removeDocument(ctx, user, params.id)),
  );

  app.get(
    '/coordinator/applications',
    allow('coordinator', 'The queue, oldest first', {
      querystring: listQuery({ status: field.choice(QUEUE_FILTERS), search: field.text() }),
    }),
    ({ query }) => queue(ctx, query),
  );

  app.get(
    '/coordinator/applications/:id',
    allow('coordinator', 'Open an application, which puts it in review'),
    ({ params }) => openApplication(ctx, params.id),
  );

  app.post(
    '/coordinator/applications/:id/decision',
    allow('coordinator', 'Approve, reject or ask for more', { body: applicationDecisionForm }),
    ({ user, params, body }) => decide(ctx, user, params.id, body),
  );
}
