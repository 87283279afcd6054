import { TIMESHEET_STATUSES } from '../../rules/claims.js';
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
import { csvOfDates, sendCsv } from './csv.js';
import { listDaysOf, listTimesheets, readDay } from './days.js';
import { correctTimesheet, enterTimesheet } from './entering.js';
import { feedbackOn, leaveFeedback } from './feedback.js';
import { hoursByTeacher, hoursByWeek } from './hours.js';
import { payRoutes } from './pay-routes.js';
import { approveTogether, closeUnclaimed, decideTimesheet } from './review.js';
import { APPROVALS, DAY, FEEDBACK, SCHOOL_FEEDBACK, TEACHERS_HOURS, TIMESHEET, WEEKS_HOURS } from './shapes.js';
import { editTimesheet, submitTimesheet } from './timesheets.js';

const forJob = (form) => form.shape({ job_id: field.id().required('Name the job') });
const editForm = timesheetForm.shape({ version: version() });
const inRange = listQuery(rangeForm.fields);

function teacherRoutes(app, ctx) {
  app.post(
    '/timesheets',
    allow(WORKERS, 'Send a completed job’s timesheet', { body: forJob(timesheetForm), reply: TIMESHEET }),
    async ({ user, body }, reply) => reply.code(201).send(await ctx.write((tx) => submitTimesheet(tx, user.id, body))),
  );

  app.put(
    '/timesheets/:id',
    allow(WORKERS, 'Edit a timesheet that is submitted or queried', { body: editForm, reply: TIMESHEET }),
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

function enteringRoutes(app, ctx) {
  app.post(
    '/coordinator/timesheets',
    allow('coordinator', 'Enter a timesheet for a job’s holder', { body: forJob(timesheetForm), reply: TIMESHEET }),
    async ({ user, body }, reply) => reply.code(201).send(await ctx.write((tx) => enterTimesheet(tx, user.id, body))),
  );

  app.put(
    '/coordinator/timesheets/:id',
    allow('coordinator', 'Correct a timesheet that is submitted or queried', { body: editForm, reply: TIMESHEET }),
    ({ user, params, body }) => ctx.write((tx) => correctTimesheet(tx, user.id, params.id, body)),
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
    allow('coordinator', 'Approve or query a timesheet, or end its day as not worked', {
      body: timesheetDecisionForm,
      reply: DAY,
    }),
    ({ user, params, body }) =>
      ctx.write(async (tx) => readDay(tx, await decideTimesheet(tx, user.id, params.id, body))),
  );

  app.post(
    '/coordinator/jobs/:id/timesheet/not-worked',
    allow('coordinator', 'End a finished job that has no timesheet as not worked', {
      body: timesheetDecisionForm.pick(['note']),
      reply: DAY,
    }),
    ({ user, params, body }) =>
      ctx.write(async (tx) => readDay(tx, await closeUnclaimed(tx, user.id, params.id, body))),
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

function reportRoutes(app, ctx) {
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
    ({ query }, reply) => sendCsv(reply, `timesheets-${query.from}-to-${query.to}`, csvOfDates(ctx, query)),
  );
}

export function timesheetRoutes(app, ctx) {
  for (const routes of [teacherRoutes, enteringRoutes, reviewRoutes, reportRoutes, payRoutes]) routes(app, ctx);
}
