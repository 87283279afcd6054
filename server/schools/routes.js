import * as field from '../../rules/fields.js';
import { schoolForm } from '../../rules/forms.js';
import { sendUpload } from '../files/uploads.js';
import { allow, SCHOOL_READERS } from '../http/access.js';
import { noContent } from '../http/replies.js';
import { listQuery } from '../http/validation.js';
import { addPhoto, photoRow, removePhoto } from './photos.js';
import { createSchool, editSchool, listSchools, readSchool } from './schools.js';

export function schoolRoutes(app, ctx) {
  app.get(
    '/schools',
    allow(SCHOOL_READERS, 'Schools by name', { querystring: listQuery({ search: field.text() }) }),
    ({ query }) => listSchools(ctx, query),
  );

  app.get('/schools/:id', allow(SCHOOL_READERS, 'A school’s profile'), ({ user, params }) =>
    readSchool(ctx, user, params.id),
  );

  app.get('/photos/:id', allow(SCHOOL_READERS, 'A school photo'), async ({ params }, reply) =>
    sendUpload(ctx, reply, (await photoRow(ctx, params.id)).file_path),
  );

  app.post(
    '/coordinator/schools',
    allow('coordinator', 'Add a school', { body: schoolForm }),
    async ({ user, body }, reply) => reply.code(201).send(await readSchool(ctx, user, await createSchool(ctx, body))),
  );

  app.put(
    '/coordinator/schools/:id',
    allow('coordinator', 'Edit a school', { body: schoolForm }),
    async ({ user, params, body }) => {
      await editSchool(ctx, params.id, body);
      return readSchool(ctx, user, params.id);
    },
  );

  app.post(
    '/coordinator/schools/:id/photos',
    allow('coordinator', 'Add a photo (multipart: file)'),
    async (request, reply) => {
      await addPhoto(ctx, request.params.id, request);
      return reply.code(201).send(await readSchool(ctx, request.user, request.params.id));
    },
  );

  app.delete(
    '/coordinator/photos/:id',
    allow('coordinator', 'Remove a school photo'),
    noContent(({ params }) => removePhoto(ctx, params.id)),
  );
}
