import * as field from '../../rules/fields.js';
import { jobForm, newJobForm } from '../../rules/forms.js';
import { allow } from '../http/access.js';
import { noContent } from '../http/replies.js';
import { listQuery } from '../http/validation.js';
import { markTold, unseenNotices } from '../push/chasing.js';
import { countWaiting, DESK_SEGMENTS, listDeskJobs } from './board.js';
import { checkEdit } from './edit-check.js';
import { previewJob, usualTeachers } from './fits.js';
import { REACH_GROUPS, reachCounts, reachGroup } from './reach.js';
import { BOARD, EDIT_CHECK, PREVIEW, REACH, REACHED, UNOPENED, USUAL_TEACHERS, WAITING } from './shapes.js';

const boardQuery = listQuery({
  segment: field.choice(DESK_SEGMENTS),
  search: field.text(),
  from: field.optional(field.date().notRequired()),
  to: field.optional(field.lastDate().notRequired()),
});

/** What coordinators read about jobs. */
export function boardRoutes(app, ctx) {
  const desk = (summary, schemas) => allow('coordinator', summary, schemas);

  app.get('/coordinator/jobs', desk('List jobs', { querystring: boardQuery, reply: BOARD }), ({ query }) =>
    listDeskJobs(ctx, query),
  );

  app.get('/coordinator/waiting', desk('How many things wait in each tab, up to 100', { reply: WAITING }), () =>
    countWaiting(ctx),
  );

  app.post(
    '/coordinator/jobs/preview',
    desk('How many teachers a job would match. Changes nothing', { body: newJobForm, reply: PREVIEW }),
    ({ body }) => previewJob(ctx, body),
  );

  app.post(
    '/coordinator/jobs/usual-teachers',
    desk('Who has worked at a job’s school, and how they would fit it. Changes nothing', {
      body: newJobForm,
      reply: USUAL_TEACHERS,
    }),
    ({ body }) => usualTeachers(ctx, body),
  );

  app.post(
    '/coordinator/jobs/:id/check',
    desk('How an edit would not suit the holders that it reaches, and which later days’ own details it would replace', {
      body: jobForm.shape({ following: field.flag(), new_plan: field.flag() }),
      reply: EDIT_CHECK,
    }),
    ({ params, body }) => checkEdit(ctx, params.id, body),
  );

  app.get('/coordinator/jobs/:id/reach', desk('How many teachers a job has reached', { reply: REACH }), ({ params }) =>
    reachCounts(ctx, params.id),
  );

  app.get(
    '/coordinator/jobs/:id/reach/teachers',
    desk('The teachers in one group of a job’s reach, with phone numbers', {
      querystring: listQuery({ group: field.choice(REACH_GROUPS).default('not_reached') }),
      reply: REACHED,
    }),
    ({ params, query }) => reachGroup(ctx, params.id, query),
  );

  app.get(
    '/coordinator/unopened',
    desk('Notices that their holders have not opened', { querystring: listQuery(), reply: UNOPENED }),
    ({ query }) => unseenNotices(ctx, query),
  );

  app.post(
    '/coordinator/unopened/:id/told',
    desk('Note that the holder was told another way'),
    noContent(({ params }) => ctx.write((tx) => markTold(tx, params.id))),
  );
}
