import * as field from '../../rules/fields.js';
import { schoolForm } from '../../rules/forms.js';
import { sendUpload } from '../files/uploads.js';
import { allow, SCHOOL_READERS } from '../http/access.js';
import { noContent, pageOf } from '../http/replies.js';
import { keyOf, listQuery } from '../http/validation.js';
import { roadTimesForSchool } from '../jobs/road-times.js';
import { bar, listBarred, unbar } from './barred.js';
import { schoolsLike } from './likeness.js';
import { addPhoto, photoRow, removePhoto } from './photos.js';
import { createSchool, editSchool, listSchools, readSchool, setArchived } from './schools.js';
import { BARRED_TEACHER, SCHOOL, SCHOOL_SUMMARY } from './shapes.js';

const SCHOOL_AND_TEACHER = field.record({ id: field.id(), user_id: field.id() });
const SO_FAR = schoolForm
  .pick(['type', 'address', 'lat', 'lng'])
  .partial()
  .concat(schoolForm.pick(['name']));

export function schoolRoutes(app, ctx) {
  app.get(
    '/schools',
    allow(SCHOOL_READERS, 'Schools by name, town or postcode; with `archived`, the archived ones', {
      querystring: listQuery({ search: field.text(), archived: field.flag() }),
      reply: pageOf(SCHOOL_SUMMARY),
    }),
    ({ query }) => listSchools(ctx, query),
  );

  app.get('/schools/:id', allow(SCHOOL_READERS, 'A school’s profile', { reply: SCHOOL }), ({ user, params }) =>
    readSchool(ctx, user, params.id),
  );

  app.get('/photos/:id', allow(SCHOOL_READERS, 'A school photo'), async ({ params }, reply) =>
    sendUpload(ctx, reply, (await photoRow(ctx, params.id)).file_path),
  );

  app.get(
    '/coordinator/schools/similar',
    allow('coordinator', 'The schools that one which is about to be added may be', {
      querystring: SO_FAR,
      reply: pageOf(SCHOOL_SUMMARY),
    }),
    async ({ query }) => ({ items: await schoolsLike(ctx, query), next: null }),
  );

  app.post(
    '/coordinator/schools',
    allow('coordinator', 'Add a school. Takes an Idempotency-Key header', { body: schoolForm, reply: SCHOOL }),
    async (request, reply) => {
      const [{ user, body }, key] = [request, keyOf(request)];
      const id = await ctx.write((tx) => createSchool(tx, user, body, key));
      return reply.code(201).send(await readSchool(ctx, user, id));
    },
  );

  app.put(
    '/coordinator/schools/:id',
    allow('coordinator', 'Edit a school', { body: schoolForm, reply: SCHOOL }),
    async ({ user, params, body }) => {
      const moved = await ctx.write((tx) => editSchool(tx, params.id, body));
      if (moved) await roadTimesForSchool(ctx, params.id);
      return readSchool(ctx, user, params.id);
    },
  );

  const archiving =
    (archived) =>
    async ({ user, params }) => {
      await ctx.write((tx) => setArchived(tx, params.id, archived));
      return readSchool(ctx, user, params.id);
    };
  app.put(
    '/coordinator/schools/:id/archived',
    allow('coordinator', 'Archive a school', { reply: SCHOOL }),
    archiving(true),
  );
  app.delete(
    '/coordinator/schools/:id/archived',
    allow('coordinator', 'Bring a school back from the archive', { reply: SCHOOL }),
    archiving(false),
  );

  app.post(
    '/coordinator/schools/:id/photos',
    allow('coordinator', 'Add a photo (multipart: file)', { reply: SCHOOL }),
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

  app.get(
    '/coordinator/schools/:id/barred',
    allow('coordinator', 'A school’s “Do not send” list, with each teacher’s coming bookings there', {
      querystring: listQuery(),
      reply: pageOf(BARRED_TEACHER),
    }),
    ({ params, query }) => listBarred(ctx, params.id, query),
  );

  app.put(
    '/coordinator/schools/:id/barred/:user_id',
    allow('coordinator', 'Stop sending a teacher to a school', { params: SCHOOL_AND_TEACHER, reply: BARRED_TEACHER }),
    ({ params }) => ctx.write((tx) => bar(tx, params.id, params.user_id)),
  );

  app.delete(
    '/coordinator/schools/:id/barred/:user_id',
    allow('coordinator', 'Take a teacher off a school’s “Do not send” list', { params: SCHOOL_AND_TEACHER }),
    noContent(({ params }) => ctx.write((tx) => unbar(tx, params.id, params.user_id))),
  );
}
