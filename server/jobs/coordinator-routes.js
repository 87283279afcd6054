import * as field from '../../rules/fields.js';
import { extendForm, jobForm, newJobForm, planId, rejectionForm, version } from '../../rules/forms.js';
import { LESSON_PLANS, receiveUpload } from '../files/uploads.js';
import { allow } from '../http/access.js';
import { noContent, record, text } from '../http/replies.js';
import { keyOf } from '../http/validation.js';
import { deskJob } from './desk.js';
import { editJob, endJobNow, setLessonPlan } from './editing.js';
import { bookJob, noteSaidNo } from './filling.js';
import { cancelJob, endFirstRefusal, reopenJob, splitRun } from './lifecycle.js';
import { keepPlan } from './plans.js';
import { createJob, extendCover } from './posting.js';
import { replaceJob } from './replacing.js';
import { roadTimesForForm, roadTimesForJob, roadTimesForTeacher } from './road-times.js';
import { jobRow } from './rows.js';
import { DESK_JOB, FIRST_JOB_MADE } from './shapes.js';

/** The revisions that the coordinator saw, and whether the later days of the cover go with this one. */
const SEEN = { revision: version(), cover_revision: version(), following: field.flag() };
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

  async function sendMade(reply, ids) {
    const job = await deskJob(ctx, ids[0]);
    return reply.code(201).send({ ...job, made: job.run_days.filter((day) => ids.includes(day.id)) });
  }

  app.post(
    '/coordinator/jobs',
    desk('Post a job or a run and alert its teachers, or book one. Takes an Idempotency-Key header', {
      body: newJobForm,
    }),
    async (request, reply) => {
      const [{ user, body }, key] = [request, keyOf(request)];
      if (!body.book_user_id) await roadTimesForForm(ctx, body);
      const [id] = await write((tx) => createJob(tx, user, body, key));
      if (body.book_user_id) await roadTimesForTeacher(ctx, body.book_user_id, { alert: 'new' });
      return reply.code(201).send(await deskJob(ctx, id));
    },
  );

  app.post(
    '/coordinator/jobs/:id/extend',
    desk('Add days to a job’s cover, and offer or book them. Takes an Idempotency-Key header', {
      body: extendForm,
      reply: FIRST_JOB_MADE,
    }),
    async (request, reply) => {
      const [{ user, params, body }, key] = [request, keyOf(request)];
      if (!body.book_user_id) await roadTimesForForm(ctx, { ...(await jobRow(ctx, params.id)), dates: body.dates });
      const ids = await write((tx) => extendCover(tx, user, params.id, body, key));
      if (body.book_user_id) await roadTimesForTeacher(ctx, body.book_user_id, { alert: 'new' });
      return sendMade(reply, ids);
    },
  );

  app.put(
    '/coordinator/jobs/:id',
    desk('Edit a job', { body: jobForm.shape({ version: version(), plan_id: planId(), ...SEEN }) }),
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
  action('open-to-all', 'End a first refusal, and offer the job to everyone', endFirstRefusal);

  app.post(
    '/coordinator/jobs/:id/book',
    desk('Give an open or unfilled job to a teacher', {
      body: field.record({ ...TEACHER, revision: version(), told: field.flag() }),
    }),
    changing(async (id, { user, body }) => {
      await ctx.urgent.write((tx) => bookJob(tx, user, id, body));
      await roadTimesForTeacher(ctx, body.user_id, { alert: 'new' });
    }),
  );

  app.post(
    '/coordinator/jobs/:id/replace',
    desk('End a job for its holder and post a fresh one, which is the reply', {
      body: seen.shape({ unavailable: field.flag(), told: field.flag(), no_show: field.flag() }),
      reply: FIRST_JOB_MADE,
    }),
    async ({ user, params, body }, reply) => {
      await roadTimesForJob(ctx, params.id);
      return sendMade(reply, await write((tx) => replaceJob(tx, user, params.id, body)));
    },
  );

  app.post(
    '/coordinator/jobs/:id/said-no',
    allow('coordinator', 'Note that a teacher has turned the job down', { body: rejectionForm.shape(TEACHER) }),
    noContent(({ params, body }) => ctx.write((tx) => noteSaidNo(tx, params.id, body))),
  );

  app.post(
    '/coordinator/lesson-plans',
    desk('Upload a lesson plan for a job that is about to be saved (multipart: file)', {
      reply: record({ plan_id: text }),
    }),
    async (request, reply) => {
      const keep = ({ file_path }) => ctx.write((tx) => keepPlan(tx, file_path));
      return reply.code(201).send(await receiveUpload(ctx, request, LESSON_PLANS, keep));
    },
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
