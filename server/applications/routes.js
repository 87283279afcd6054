import * as field from '../../rules/fields.js';
import {
  applicationDecisionForm,
  applicationDraftForm,
  renameForm,
  teacherDecisionForm,
  version,
} from '../../rules/forms.js';
import { DOCUMENTS, receiveUpload, sendUpload } from '../files/uploads.js';
import { allow, APPLICANTS, SIGNED_IN } from '../http/access.js';
import { noContent, pageOf } from '../http/replies.js';
import { listQuery } from '../http/validation.js';
import { readTeacher } from '../teachers/directory-page.js';
import { TEACHER } from '../teachers/directory-routes.js';
import { readOwnApplication, saveDraft, submitApplication } from './applying.js';
import { addDocument, documentFor, removeDocument } from './documents.js';
import {
  decide,
  decideOnTeacher,
  openApplication,
  queue,
  QUEUE_FILTERS,
  renameTeacher,
  sentApplication,
} from './review.js';
import { APPLICATION, APPLICATION_SUMMARY, DOCUMENT } from './shapes.js';

export function applicationRoutes(app, ctx) {
  const applying = (change) => (request) =>
    ctx.write(async (tx) => {
      await change(tx, request);
      return readOwnApplication(tx, request.user.id);
    });
  const reviewing = (change) => (request) =>
    ctx.write(async (tx) => {
      await change(tx, request.params.id, request);
      return sentApplication(tx, request.params.id);
    });

  app.get(
    '/applications/me',
    allow([...APPLICANTS, 'teacher'], 'One’s own application', { reply: APPLICATION }),
    ({ user }) => readOwnApplication(ctx, user.id),
  );

  app.put(
    '/applications/me',
    allow(APPLICANTS, 'Save a draft', { body: applicationDraftForm, reply: APPLICATION }),
    applying((tx, { user, body }) => saveDraft(tx, user.id, body)),
  );

  app.post(
    '/applications/me/submit',
    allow(APPLICANTS, 'Submit the draft', { body: field.record({ version: version() }), reply: APPLICATION }),
    applying((tx, { user, body }) => submitApplication(tx, user.id, body?.version)),
  );

  app.post(
    '/documents',
    allow(APPLICANTS, 'Add a document (multipart: kind, then file)', { reply: DOCUMENT }),
    async (request, reply) => {
      const keep = (upload) => ctx.write((tx) => addDocument(tx, request.user.id, upload));
      return reply.code(201).send(await receiveUpload(ctx, request, DOCUMENTS, keep));
    },
  );

  app.get(
    '/documents/:id',
    allow(SIGNED_IN, 'A document’s file, for its owner or, once submitted, a coordinator'),
    async ({ user, params }, reply) => sendUpload(ctx, reply, (await documentFor(ctx, user, params.id)).file_path),
  );

  app.delete(
    '/documents/:id',
    allow(APPLICANTS, 'Remove a document'),
    noContent(({ user, params }) => ctx.write((tx) => removeDocument(tx, user, params.id))),
  );

  app.get(
    '/coordinator/applications',
    allow('coordinator', 'The queue, oldest first', {
      querystring: listQuery({ status: field.choice(QUEUE_FILTERS), search: field.text() }),
      reply: pageOf(APPLICATION_SUMMARY),
    }),
    ({ query }) => queue(ctx, query),
  );

  app.get(
    '/coordinator/applications/:id',
    allow('coordinator', 'Open an application, which puts it in review', { reply: APPLICATION }),
    reviewing(openApplication),
  );

  app.post(
    '/coordinator/applications/:id/decision',
    allow('coordinator', 'Approve, reject or ask for more; withdraw an approval; reverse a rejection', {
      body: applicationDecisionForm,
      reply: APPLICATION,
    }),
    reviewing((tx, id, { user, body }) => decide(tx, user, id, body)),
  );

  app.post(
    '/coordinator/teachers/:id/decision',
    allow('coordinator', 'Withdraw or restore any teacher’s approval', { body: teacherDecisionForm, reply: TEACHER }),
    async ({ user, params, body }) => {
      await ctx.write((tx) => decideOnTeacher(tx, user, params.id, body));
      return readTeacher(ctx, params.id);
    },
  );

  app.put(
    '/coordinator/applications/:id/name',
    allow('coordinator', 'Change an approved teacher’s name', { body: renameForm, reply: APPLICATION }),
    reviewing((tx, id, { body }) => renameTeacher(tx, id, body)),
  );
}
