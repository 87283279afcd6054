import * as field from '../../rules/fields.js';
import { found } from '../errors.js';
import { allow, WORKERS } from '../http/access.js';
import { noContent, record, text } from '../http/replies.js';
import { endPause } from '../mail/server-state.js';
import { sendCalendar } from './calendar.js';
import { bookedDays } from './days.js';
import { shareOffer } from './links.js';
import { offerPageRoutes } from './page-routes.js';
import { MAIL_TROUBLE, mailTrouble } from './trouble.js';

export async function offerRoutes(app, ctx) {
  app.post(
    '/coordinator/jobs/:id/offer-link',
    allow('coordinator', 'Make a link with which one teacher can answer this job', {
      body: field.record({ user_id: field.id().required('Choose a teacher') }),
      reply: record({ url: text }),
    }),
    ({ params, body }) => ctx.write((tx) => shareOffer(tx, params.id, body.user_id)),
  );

  app.get(
    '/coordinator/mail',
    allow('coordinator', 'Whether email is failing, why, and whom to ring meanwhile', { reply: MAIL_TROUBLE }),
    () => mailTrouble(ctx),
  );

  app.post(
    '/coordinator/mail/retry',
    allow('coordinator', 'Try the mail server again now'),
    noContent(() => ctx.write(endPause)),
  );

  app.get(
    '/jobs/:id/calendar.ics',
    allow(WORKERS, 'A calendar file of the caller’s days in this job’s cover. Those that they have lost are cancelled'),
    async ({ user, params }, reply) => {
      const days = await bookedDays(ctx, user.id, [params.id]);
      const theirs = days.some((day) => day.id === params.id);
      return sendCalendar(ctx, reply, found(theirs && days, 'booking'));
    },
  );

  await app.register(async (scope) => offerPageRoutes(scope, ctx));
}
