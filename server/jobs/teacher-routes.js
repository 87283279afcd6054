import * as field from '../../rules/fields.js';
import { rejectionForm, version } from '../../rules/forms.js';
import { sendUpload } from '../files/uploads.js';
import { allow, WORKERS } from '../http/access.js';
import { found } from '../errors.js';
import { noContent } from '../http/replies.js';
import { listQuery } from '../http/validation.js';
import { markOpened } from '../push/inbox.js';
import { deskJob } from './desk.js';
import { jobRow } from './rows.js';
import { acceptJob, rejectJob } from './respond.js';
import { matchedJobs, myJobs, readJob, SEGMENTS } from './teacher-view.js';

const READERS = [...WORKERS, 'coordinator'];

export function teacherJobRoutes(app, ctx) {
  const jobFor = ({ user, params }) =>
    user.role === 'coordinator' ? deskJob(ctx, params.id) : readJob(ctx, user, params.id);

  app.get('/jobs/matched', allow('teacher', 'Open jobs that match', { querystring: listQuery() }), ({ user, query }) =>
    matchedJobs(ctx, user, query),
  );

  app.get(
    '/jobs/mine',
    allow(WORKERS, 'Accepted jobs', { querystring: listQuery({ segment: field.choice(SEGMENTS) }) }),
    ({ user, query }) => myJobs(ctx, user, query),
  );

  app.get('/jobs/:id', allow(READERS, 'One job as it stands now'), jobFor);

  app.get('/jobs/:id/lesson-plan', allow(READERS, 'The lesson plan file'), async (request, reply) => {
    found((await jobFor(request)).lesson_plan_path, 'lesson plan');
    return sendUpload(ctx, reply, found((await jobRow(ctx, request.params.id)).lesson_plan_path, 'lesson plan'));
  });

  app.post(
    '/jobs/:id/accept',
    allow('teacher', 'Take the job, if it is still open', { body: field.record({ version: version() }) }),
    ({ user, params, body }) => acceptJob(ctx, user, params.id, body.version),
  );

  app.post(
    '/jobs/:id/reject',
    allow('teacher', 'Turn the job down', { body: rejectionForm }),
    ({ user, params, body }) => rejectJob(ctx, user, params.id, body.reason),
  );

  app.post(
    '/jobs/:id/opened',
    allow(WORKERS, 'Mark this job’s notifications as opened'),
    noContent(({ user, params }) => ctx.write((tx) => markOpened(tx, user, { job_id: params.id }))),
  );
}
