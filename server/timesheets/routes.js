import { TIMESHEET_STATUSES } from '../../rules/catalogue.js';
import * as field from '../../rules/fields.js';
import { feedbackForm, timesheetDecisionForm, timesheetForm } from '../../rules/forms.js';
import { allow, WORKERS } from '../http/access.js';
import { listQuery } from '../http/validation.js';
import { decideTimesheet, listTimesheets } from './review.js';
import { editTimesheet, leaveFeedback, submitTimesheet } from './timesheets.js';

const forJob = (form) => form.shape({ job_id: field.id().required('Name the job') });

export function timesheetRoutes(app, ctx) {
  app.post(
    '/timesheets',
    allow(WORKERS, 'Send a completed job’s timesheet', { body: forJob(timesheetForm) }),
    async ({ user, body }, reply) => reply.code(201).send(await submitTimesheet(ctx, user, body)),
  );

  app.put(
    '/timesheets/:id',
    allow(WORKERS, 'Edit a timesheet that is not yet approved', { body: timesheetForm }),
    ({ user, params, body }) => editTimesheet(ctx, user, params.id, body),
  );

  app.post(
    '/feedback',
    allow(WORKERS, 'Say how a completed job went', { body: forJob(feedbackForm) }),
    async ({ user, body }, reply) => reply.code(201).send(await leaveFeedback(ctx, user, body)),
  );

  app.get(
    '/coordinator/timesheets',
    allow('coordinator', 'Timesheets beside their jobs', {
      querystring: listQuery({ status: field.choice(TIMESHEET_STATUSES) }),
    }),
    ({ query }) => listTimesheets(ctx, query),
  );

  app.post(
    '/coordinator/timesheets/:id/decision',
    allow('coordinator', 'Approve or query a timesheet', { body: timesheetDecisionForm }),
    ({ params, body }) => decideTimesheet(ctx, params.id, body),
  );
}
