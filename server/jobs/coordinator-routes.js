import * as field from '../../rules/fields.js';
import { jobForm, newJobForm, rejectionForm, version } from '../../rules/forms.js';
import { invalid } from '../errors.js';
import { LESSON_PLANS, receiveUpload } from '../files/uploads.js';
import { allow } from '../http/access.js';
import { noContent } from '../http/replies.js';
import { deskJob } from './desk.js';
import { editJob, endJobNow, setLessonPlan } from './editing.js';
import { bookJob, noteSaidNo } from './filling.js';
import { cancelJob, reopenJob, splitRun } from './lifecycle.js';
import { createJob } from './posting.js';
import { replaceJob } from './replacing.js';
import { roadTimesForForm, roadTimesForJob, roadTimesForTeacher } from './road-times.js';
import { DESK_JOB } from './shapes.js';

/** The revision that the coordinator saw, and whether the later days of a run go with this one. */
const SEEN = { revision: version(), following: field.flag() };
const seen = field.record(SEEN);
const TEACHER = { user_id: field.id('Choose a teacher').required('Choose a teacher') };

/** What coordinators do to jobs. */
export function coordinatorJobRoutes(app, ctx) {
  const desk = (summary, schemas) => allow('coordinator', summary, { reply: DESK_JOB, urgent: true, ...schemas });
  const write = (work) => ctx.urgent.writeInTurn(work);

  /** A handler that changes the job in the address, and answers with it. */
  const changing = (change) => async (request) => {
    await change(request.params.id, request);
    return deskJob(ctx, request.params.id);
  };
  const action = (name, summary, act, before) =>
    app.post(
      `/coordinator/jobs/:id/${name}`,
      desk(summary, { body: seen }),
      changing(async (id, { body }) => {
        await before?.(ctx, id);
        await write((tx) => act(tx, id, body));
      }),
    );

  app.post(
    '/coordinator/jobs',
    desk('Post a job or a run and alert its teachers, or book one. Takes an Idempotency-Key header', {
      body: newJobForm,
    }),
    async ({ user, body, headers }, reply) => {
      const key = headers['idempotency-key'];
      if (key?.length > 200) throw invalid({ 'Idempotency-Key': 'Use at most 200 characters' });
      if (!body.book_user_id) await roadTimesForForm(ctx, body);
      const id = await write((tx) => createJob(tx, user, body, key));
      if (body.book_user_id) await roadTimesForTeacher(ctx, body.book_user_id, { alert: 'new' });
      return reply.code(201).send(await deskJob(ctx, id));
    },
  );

  app.put(
    '/coordinator/jobs/:id',
    desk('Edit a job', { body: jobForm.shape({ version: version(), ...SEEN }) }),
    changing(async (id, { body }) => {
      await roadTimesForForm(ctx, body);
      await write((tx) => editJob(tx, id, body));
      await roadTimesForJob(ctx, id);
    }),
  );

  action('cancel', 'Cancel a job', cancelJob);
  action('reopen', 'Offer a booked or cancelled job again', reopenJob, roadTimesForJob);
  action('end', 'End a job that is under way', endJobNow);
  action('split', 'Offer the days of a run separately', splitRun, roadTimesForJob);

  app.post(
    '/coordinator/jobs/:id/book',
    desk('Give an open or unfilled job to a teacher', { body: field.record({ ...TEACHER, revision: version() }) }),
    changing(async (id, { user, body }) => {
      await ctx.urgent.write((tx) => bookJob(tx, user, id, body));
      await roadTimesForTeacher(ctx, body.user_id, { alert: 'new' });
    }),
  );

  app.post(
    '/coordinator/jobs/:id/replace',
    desk('End a job for its holder and post a fresh one, which is the reply', {
      body: seen.shape({ unavailable: field.flag(), told: field.flag() }),
    }),
    async ({ user, params, body }, reply) => {
      await roadTimesForJob(ctx, params.id);
      return reply.code(201).send(await deskJob(ctx, await write((tx) => replaceJob(tx, user, params.id, body))));
    },
  );

  app.post(
    '/coordinator/jobs/:id/said-no',
    allow('coordinator', 'Note that a teacher has turned the job down', { body: rejectionForm.shape(TEACHER) }),
    noContent(({ params, body }) => ctx.write((tx) => noteSaidNo(tx, params.id, body))),
  );

  app.post(
    '/coordinator/jobs/:id/lesson-plan',
    desk('Attach a lesson plan (multipart: file)', { querystring: seen }),
    changing((id, request) =>
      receiveUpload(ctx, request, LESSON_PLANS, ({ file_path }) =>
        write((tx) => setLessonPlan(tx, id, file_path, request.query)),
      ),
    ),
  );
  app.delete(
    '/coordinator/jobs/:id/lesson-plan',
    desk('Remove the lesson plan', { querystring: seen }),
    changing((id, { query }) => write((tx) => setLessonPlan(tx, id, null, query))),
  );
}
