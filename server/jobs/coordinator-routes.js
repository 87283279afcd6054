import * as field from '../../rules/fields.js';
import { jobForm, version } from '../../rules/forms.js';
import { allow } from '../http/access.js';
import { invalid } from '../errors.js';
import { noContent } from '../http/replies.js';
import { listQuery } from '../http/validation.js';
import { markTold, REACH_GROUPS, reachCounts, reachGroup, unopenedNotices } from './reach.js';
import { DESK_SEGMENTS, deskJob, deskJobs } from './desk.js';
import { cancelJob, reopenJob } from './lifecycle.js';
import { jobRow } from './rows.js';
import { createJob, editJob, endJobNow, setLessonPlan } from './posting.js';

export function coordinatorJobRoutes(app, ctx) {
  const desk = (summary, schemas) => allow('coordinator', summary, schemas);

  /** A handler that changes the job in the address, and answers with it. */
  const changing = (change) => async (request) => {
    await change(request.params.id, request);
    return deskJob(ctx, request.params.id);
  };

  app.get(
    '/coordinator/jobs',
    desk('List jobs', { querystring: listQuery({ segment: field.choice(DESK_SEGMENTS) }) }),
    ({ query }) => deskJobs(ctx, query),
  );

  app.post(
    '/coordinator/jobs',
    desk('Post a job and alert its teachers. Takes an Idempotency-Key header', { body: jobForm }),
    async ({ user, body, headers }, reply) => {
      const key = headers['idempotency-key'];
      if (key?.length > 200) throw invalid({ 'Idempotency-Key': 'Use at most 200 characters' });
      return reply.code(201).send(await deskJob(ctx, await createJob(ctx, user, body, key)));
    },
  );

  app.put(
    '/coordinator/jobs/:id',
    desk('Edit a job', { body: jobForm.shape({ version: version() }) }),
    changing((id, { body: { version: seen, ...form } }) => editJob(ctx, id, form, seen)),
  );
  app.post(
    '/coordinator/jobs/:id/cancel',
    desk('Cancel a job'),
    changing((id) => cancelJob(ctx, id)),
  );
  app.post(
    '/coordinator/jobs/:id/reopen',
    desk('Offer a booked or cancelled job again'),
    changing((id) => reopenJob(ctx, id)),
  );
  app.post(
    '/coordinator/jobs/:id/end',
    desk('End a job that is under way'),
    changing((id) => endJobNow(ctx, id)),
  );
  app.post(
    '/coordinator/jobs/:id/lesson-plan',
    desk('Attach a lesson plan (multipart: file)'),
    changing((id, request) => setLessonPlan(ctx, id, request)),
  );
  app.delete(
    '/coordinator/jobs/:id/lesson-plan',
    desk('Remove the lesson plan'),
    changing((id) => setLessonPlan(ctx, id)),
  );

  app.get('/coordinator/jobs/:id/reach', desk('How many teachers a job has reached'), async ({ params }) => {
    await jobRow(ctx, params.id);
    return reachCounts(ctx, params.id);
  });

  app.get(
    '/coordinator/jobs/:id/reach/teachers',
    desk('The teachers in one group of a job’s reach, with phone numbers', {
      querystring: listQuery({ group: field.choice(REACH_GROUPS).default('not_reached') }),
    }),
    ({ params, query }) => reachGroup(ctx, params.id, query),
  );

  app.get(
    '/coordinator/unopened',
    desk('Cancellations, changes and releases that their holder has not opened', { querystring: listQuery() }),
    ({ query }) => unopenedNotices(ctx, query),
  );

  app.post(
    '/coordinator/unopened/:id/told',
    desk('Note that the holder was told another way'),
    noContent(({ params }) => markTold(ctx, params.id)),
  );
}
