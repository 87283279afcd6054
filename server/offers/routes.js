import * as field from '../../rules/fields.js';
import { rejectionForm } from '../../rules/forms.js';
import { usePages } from '../accounts/pages.js';
import { checked } from '../errors.js';
import { allow, ANYONE, WORKERS } from '../http/access.js';
import { noContent, record, text } from '../http/replies.js';
import { endPause } from '../mail/server-state.js';
import { sendCalendar } from './calendar.js';
import { answerOffer, readOffer, refuseIfHopeless, shareOffer } from './offer.js';
import { MAIL_TROUBLE, mailTrouble } from './trouble.js';
import { viewOf } from './view.js';

const AGAIN = 'That answer could not be read. Please try again';

const answerForm = rejectionForm.shape({
  answer: field.choice(['accept', 'reject', 'seen'], AGAIN).default('accept'),
  version: field.whole(1, 2 ** 31 - 1, AGAIN).required(AGAIN),
  job_id: field.id(AGAIN),
  notice_id: field.id(AGAIN),
});

function offerPage(app, ctx) {
  const show = usePages(app, ctx, 'offers');
  const showOffer = async (reply, secret, data) =>
    show(reply, 'offer', { ...viewOf(await readOffer(ctx, secret), ctx.now()), address: `/offer/${secret}`, ...data });

  app.get(
    '/offer/:secret',
    allow(ANYONE, 'The page of an offer link. Fetching it changes nothing'),
    ({ params }, reply) => showOffer(reply, params.secret),
  );

  const answering = allow(ANYONE, 'Answer from that page', { urgent: true });
  app.post('/offer/:secret', answering, async ({ params: { secret }, body }, reply) => {
    try {
      const answer = checked(answerForm, body);
      await refuseIfHopeless(ctx.urgent, secret, answer);
      await ctx.urgent.write((tx) => answerOffer(tx, secret, answer));
    } catch (error) {
      if (![400, 409].includes(error.statusCode)) throw error;
      const reason = typeof body?.reason === 'string' ? body.reason : '';
      return showOffer(reply.code(error.statusCode), secret, { refusal: error.message, reason });
    }
    // Reloading the result must not answer again.
    return reply.redirect(`/offer/${secret}`, 303);
  });
}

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
    ({ user, params }, reply) => sendCalendar(ctx, reply, user, params.id),
  );

  await app.register(async (scope) => offerPage(scope, ctx));
}
