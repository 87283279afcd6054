import { Readable } from 'node:stream';
import { TIMESHEET_STATUSES } from '../../rules/catalogue.js';
import * as field from '../../rules/fields.js';
import {
  approvalsForm,
  feedbackForm,
  rangeForm,
  timesheetDecisionForm,
  timesheetForm,
  version,
} from '../../rules/forms.js';
import { allow, WORKERS } from '../http/access.js';
import { pageOf } from '../http/replies.js';
import { listQuery } from '../http/validation.js';
import { csvOf } from './csv.js';
import { listDaysOf, listTimesheets, readDay } from './days.js';
import { feedbackOn, leaveFeedback } from './feedback.js';
import { hoursByTeacher, hoursByWeek } from './hours.js';
import { approveTogether, decideTimesheet } from './review.js';
import { APPROVALS, DAY, FEEDBACK, SCHOOL_FEEDBACK, TEACHERS_HOURS, TIMESHEET, WEEKS_HOURS } from './shapes.js';
import { editTimesheet, submitTimesheet } from './timesheets.js';

const forJob = (form) => form.shape({ job_id: field.id().required('Name the job') });
const inRange = listQuery(rangeForm.fields);

function teacherRoutes(app, ctx) {
  app.post(
    '/timesheets',
    allow(WORKERS, 'Send a completed job’s timesheet', { body: forJob(timesheetForm), reply: TIMESHEET }),
    async ({ user, body }, reply) => reply.code(201).send(await ctx.write((tx) => submitTimesheet(tx, user.id, body))),
  );

  app.put(
    '/timesheets/:id',
    allow(WORKERS, 'Edit a timesheet that is not approved', {
      body: timesheetForm.shape({ version: version() }),
      reply: TIMESHEET,
    }),
    ({ user, params, body }) => ctx.write((tx) => editTimesheet(tx, user.id, params.id, body)),
  );

  app.post(
    '/feedback',
    allow(WORKERS, 'Say how a completed job went', { body: forJob(feedbackForm), reply: FEEDBACK }),
    async ({ user, body }, reply) => reply.code(201).send(await ctx.write((tx) => leaveFeedback(tx, user.id, body))),
  );

  app.get('/me/hours', allow(WORKERS, 'The hours of each week worked', { reply: WEEKS_HOURS }), ({ user }) =>
    hoursByWeek(ctx, user.id),
  );
}

function reviewRoutes(app, ctx) {
  app.get(
    '/coordinator/timesheets',
    allow('coordinator', 'Timesheets beside their jobs, or the finished jobs that lack one', {
      querystring: listQuery({ status: field.choice([...Object.keys(TIMESHEET_STATUSES), 'missing']) }),
      reply: pageOf(DAY),
    }),
    ({ query }) => listTimesheets(ctx, query),
  );

  app.get(
    '/coordinator/jobs/:id/timesheet',
    allow('coordinator', 'Where a booked job’s timesheet stands', { reply: DAY }),
    ({ params }) => readDay(ctx, params.id),
  );

  app.post(
    '/coordinator/timesheets/:id/decision',
    allow('coordinator', 'Approve or query a timesheet', { body: timesheetDecisionForm, reply: DAY }),
    ({ user, params, body }) =>
      ctx.write(async (tx) => readDay(tx, await decideTimesheet(tx, user.id, params.id, body))),
  );

  app.post(
    '/coordinator/timesheets/approve',
    allow('coordinator', 'Approve several timesheets that agree with their bookings', {
      body: approvalsForm,
      reply: APPROVALS,
    }),
    ({ user, body }) => ctx.write((tx) => approveTogether(tx, user.id, body.timesheets)),
  );

  app.get(
    '/coordinator/schools/:id/feedback',
    allow('coordinator', 'What teachers said of a school', { querystring: listQuery(), reply: SCHOOL_FEEDBACK }),
    ({ params, query }) => feedbackOn(ctx, params.id, query),
  );
}

function payrollRoutes(app, ctx) {
  app.get(
    '/coordinator/hours',
    allow('coordinator', 'Each teacher’s hours between two dates', { querystring: inRange, reply: TEACHERS_HOURS }),
    ({ query }) => hoursByTeacher(ctx, query),
  );

  app.get(
    '/coordinator/teachers/:id/days',
    allow('coordinator', 'A teacher’s booked days between two dates', { querystring: inRange, reply: pageOf(DAY) }),
    ({ params, query }) => listDaysOf(ctx, params.id, query),
  );

  app.get(
    '/coordinator/teachers/deleted/days',
    allow('coordinator', 'Deleted accounts’ days between two dates', { querystring: inRange, reply: pageOf(DAY) }),
    ({ query }) => listDaysOf(ctx, null, query),
  );

  app.get(
    '/coordinator/timesheets.csv',
    allow('coordinator', 'Every booked day between two dates, as CSV', { querystring: rangeForm }),
    ({ query }, reply) =>
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="timesheets-${query.from}-to-${query.to}.csv"`)
        .send(Readable.from(csvOf(ctx, query), { objectMode: false })),
  );
}

export function timesheetRoutes(app, ctx) {
  for (const routes of [teacherRoutes, reviewRoutes, payrollRoutes]) routes(app, ctx);
}
