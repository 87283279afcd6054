import * as field from '../../rules/fields.js';
import { rejectionForm, version } from '../../rules/forms.js';
import { found } from '../errors.js';
import { sendUpload } from '../files/uploads.js';
import { allow, WORKERS } from '../http/access.js';
import { noContent, pageOf } from '../http/replies.js';
import { listQuery } from '../http/validation.js';
import { deskJob } from './desk.js';
import { acceptJob, refuseIfTaken, rejectJob } from './respond.js';
import { jobRow } from './rows.js';
import { JOB_FOR_ANY_READER, MY_JOBS, OFFER } from './shapes.js';
import { matchedJobs, myJobs, openJob, readJob, SEGMENTS } from './teacher-view.js';

const READERS = [...WORKERS, 'coordinator'];

export function teacherJobRoutes(app, ctx) {
  const jobFor = ({ user, params }) =>
    user.role === 'coordinator' ? deskJob(ctx, params.id) : readJob(ctx, user, params.id);

  app.get(
    '/jobs/matched',
    allow('teacher', 'Open jobs that match. A run is listed once', { querystring: listQuery(), reply: pageOf(OFFER) }),
    ({ user, query }) => matchedJobs(ctx, user, query),
  );

  app.get(
    '/jobs/mine',
    allow(WORKERS, 'Booked jobs', { querystring: listQuery({ segment: field.choice(SEGMENTS) }), reply: MY_JOBS }),
    ({ user, query }) => myJobs(ctx, user, query),
  );

  app.get(
    '/jobs/:id',
    allow(READERS, 'One job as it is now, with the fields for the caller’s role', { reply: JOB_FOR_ANY_READER }),
    jobFor,
  );

  app.get('/jobs/:id/lesson-plan', allow(READERS, 'The lesson plan file'), async (request, reply) => {
    found((await jobFor(request)).lesson_plan_path, 'lesson plan');
    return sendUpload(ctx, reply, found((await jobRow(ctx, request.params.id)).lesson_plan_path, 'lesson plan'));
  });

  app.post(
    '/jobs/:id/accept',
    allow('teacher', 'Take the job, or all the days of its run, if it is still open', {
      body: field.record({ version: version() }),
      reply: OFFER,
      urgent: true,
    }),
    async ({ user, params, body }) => {
      await refuseIfTaken(ctx.urgent, user, params.id);
      return ctx.urgent.write((tx) => acceptJob(tx, user, params.id, body.version));
    },
  );

  app.post(
    '/jobs/:id/reject',
    allow('teacher', 'Turn the job, or its run, down', { body: rejectionForm, reply: OFFER }),
    ({ user, params, body }) => ctx.write((tx) => rejectJob(tx, user, params.id, body.reason)),
  );

  app.post(
    '/jobs/:id/opened',
    allow(WORKERS, 'Mark this job’s alert as opened, and the notice that was on the screen', {
      body: field.record({ notice_id: field.id().nullable() }),
    }),
    noContent(({ user, params, body }) => ctx.write((tx) => openJob(tx, user, params.id, body.notice_id))),
  );
}
