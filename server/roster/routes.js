import { CHECKS } from '../../rules/checks.js';
import * as field from '../../rules/fields.js';
import { checksForm, coordinatorForm, version } from '../../rules/forms.js';
import { allow } from '../http/access.js';
import { flag, listOf, maybe, noContent, pageOf, record, text, whole } from '../http/replies.js';
import { keyOf, listQuery } from '../http/validation.js';
import { roadTimesForTeacher } from '../jobs/road-times.js';
import { checksWithHistory, saveChecks } from './checks.js';
import { addCoordinator, listCoordinators, removeCoordinator } from './coordinators.js';
import { countNotIn, invite, inviteAll } from './inviting.js';
import { setPaused } from './standing.js';

const LINK = { url: text, expires_at: text };

const RECORDED = {
  revision: whole,
  cleared_until: maybe(text),
  dbs_number: maybe(text),
  dates: record(Object.fromEntries(Object.keys(CHECKS).map((name) => [name, maybe(text)]))),
};
const CHANGE = record({ ...RECORDED, changed_by: maybe(text), changed_by_name: maybe(text), changed_at: text });

function clearanceRoutes(app, ctx) {
  const reply = record({ ...RECORDED, history: listOf(CHANGE) });
  app.get(
    '/coordinator/teachers/:id/checks',
    allow('coordinator', 'A teacher’s or applicant’s checks, and who changed them', { reply }),
    ({ params }) => checksWithHistory(ctx, params.id),
  );

  app.put(
    '/coordinator/teachers/:id/checks',
    allow('coordinator', 'Record checks. What is left out stays, and null clears', { body: checksForm, reply }),
    async ({ user, params: { id }, body }) => {
      await ctx.writeInTurn((tx) => saveChecks(tx, user.id, id, body));
      await roadTimesForTeacher(ctx, id, { alert: 'new' });
      return checksWithHistory(ctx, id);
    },
  );

  const pausing = { body: field.record({ revision: version() }), reply: record({ paused: flag }) };
  const pause =
    (paused) =>
    async ({ user, params: { id }, body }) => {
      await ctx.writeInTurn((tx) => setPaused(tx, user.id, id, { ...body, paused }));
      if (!paused) await roadTimesForTeacher(ctx, id, { alert: 'new' });
      return { paused };
    };
  app.put('/coordinator/teachers/:id/paused', allow('coordinator', 'Stop a teacher’s offers', pausing), pause(true));
  app.delete('/coordinator/teachers/:id/paused', allow('coordinator', 'End a teacher’s pause', pausing), pause(false));
}

function invitingRoutes(app, ctx) {
  app.post(
    '/coordinator/teachers/:id/invitation',
    allow('coordinator', 'Make an invitation and, with `send`, mail one. Takes an Idempotency-Key header', {
      body: field.record({ send: field.flag() }),
      reply: record({ ...LINK, sent: flag }),
    }),
    async (request, reply) => {
      const options = { ...request.body, key: keyOf(request), made_by: request.user.id };
      return reply.code(201).send(await ctx.write((tx) => invite(tx, request.params.id, options)));
    },
  );

  app.get(
    '/coordinator/invitations',
    allow('coordinator', 'How many added teachers are not in yet, and how many of them have no invitation', {
      reply: record({ not_signed_in: whole, uninvited: whole }),
    }),
    () => countNotIn(ctx),
  );

  app.post(
    '/coordinator/invitations',
    allow('coordinator', 'Mail an invitation to every added teacher who needs one', {
      reply: record({ invited: whole }),
    }),
    () => ctx.write(inviteAll),
  );
}

function officeRoutes(app, ctx) {
  app.get(
    '/coordinator/coordinators',
    allow('coordinator', 'The coordinators', {
      querystring: listQuery(),
      reply: pageOf(record({ id: text, name: maybe(text), email: text, joined: flag })),
    }),
    ({ query }) => listCoordinators(ctx, query),
  );

  app.post(
    '/coordinator/coordinators',
    allow('coordinator', 'Add a coordinator, and make the link that sets their password', {
      body: coordinatorForm,
      reply: record({ id: text, email: text, ...LINK }),
    }),
    async ({ user, body }, reply) => reply.code(201).send(await ctx.write((tx) => addCoordinator(tx, user.id, body))),
  );

  app.delete(
    '/coordinator/coordinators/:id',
    allow('coordinator', 'Remove a coordinator, which ends their sign-ins'),
    noContent(({ params }) => ctx.write((tx) => removeCoordinator(tx, params.id))),
  );
}

export function rosterRoutes(app, ctx) {
  for (const routes of [clearanceRoutes, invitingRoutes, officeRoutes]) routes(app, ctx);
}
