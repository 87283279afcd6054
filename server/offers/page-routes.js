import * as field from '../../rules/fields.js';
import { usePages } from '../accounts/pages.js';
import { found } from '../errors.js';
import { sendUpload } from '../files/uploads.js';
import { allow, ANYONE } from '../http/access.js';
import { jobRow } from '../jobs/rows.js';
import { answerOffer } from './answers.js';
import { sendCalendar } from './calendar.js';
import { findLink } from './links.js';
import { followLink, readOffer } from './offer.js';
import { viewOf } from './view.js';

// `day` chooses another day of the link's cover, and `sent` names the day whose timesheet has just gone.
const querystring = field.record({ day: field.id(), sent: field.id() });
const byLink = (summary, options) => allow(ANYONE, summary, { querystring, ...options });

const typedIn = (body) =>
  Object.fromEntries(Object.entries(body ?? {}).filter(([, value]) => typeof value === 'string'));

export function offerPageRoutes(app, ctx) {
  const show = usePages(app, ctx, 'offers');
  const linkOf = ({ params, query }) => findLink(ctx, params.secret, query.day);
  const pathOf = ({ params }) => `/offer/${params.secret}`;
  const addressOf = (request) => `${pathOf(request)}${request.query.day ? `?day=${request.query.day}` : ''}`;

  async function showOffer(request, reply, refused) {
    const view = viewOf(await readOffer(ctx, await linkOf(request)), ctx.now(), refused);
    return show(reply, 'offer', {
      ...view,
      path: pathOf(request),
      address: addressOf(request),
      sent: request.query.sent,
    });
  }

  app.get('/offer/:secret', byLink('The page of an offer link. Fetching it changes nothing'), showOffer);

  app.post('/offer/:secret', byLink('Answer from that page', { urgent: true }), async (request, reply) => {
    try {
      const { answer, jobId } = await answerOffer(ctx.urgent, request.params.secret, request.body);
      // Reloading the result must not answer again.
      return reply.redirect(answer === 'timesheet' ? `${pathOf(request)}?sent=${jobId}` : addressOf(request), 303);
    } catch (error) {
      const { statusCode, message, fields } = error;
      if (![400, 404, 409].includes(statusCode)) throw error;
      return showOffer(request, reply.code(statusCode), { message, fields, typed: typedIn(request.body) });
    }
  });

  app.get('/offer/:secret/calendar.ics', byLink('The holder’s calendar file'), async (request, reply) => {
    const { booked } = await followLink(ctx, await linkOf(request));
    return sendCalendar(ctx, reply, found(booked.length && booked, 'booking'));
  });

  app.get('/offer/:secret/lesson-plan', byLink('The lesson plan of the page’s day'), async (request, reply) => {
    const link = await linkOf(request);
    const { job } = await followLink(ctx, link);
    request.user = link.user;
    return sendUpload(
      ctx,
      reply,
      found(job.lesson_plan_path && (await jobRow(ctx, job.id)).lesson_plan_path, 'lesson plan'),
    );
  });
}
