import * as field from '../../rules/fields.js';
import { passwordLinkForm } from '../../rules/forms.js';
import { allow, SIGNED_IN } from '../http/access.js';
import { found } from '../errors.js';
import { noContent } from '../http/replies.js';
import { makePasswordLink } from './password-links.js';
import { endSessions } from './sessions.js';
import { describeUser, updateUser, userByEmail } from './users.js';

const settings = field.record({ push_enabled: field.flag(), phone: field.phone() });

export function accountRoutes(app, ctx) {
  app.get('/me', allow(SIGNED_IN, 'The signed-in user'), ({ user }) => describeUser(ctx, user));

  app.patch('/me', allow(SIGNED_IN, 'Change settings', { body: settings }), async ({ user, body }) => {
    await updateUser(ctx, user, body);
    return describeUser(ctx, user);
  });

  app.post(
    '/auth/sign-out',
    allow(SIGNED_IN, 'End this sign-in'),
    noContent(({ user }) => ctx.write((tx) => endSessions(tx, user.id, user.session_id))),
  );

  app.post(
    '/coordinator/password-links',
    allow('coordinator', 'Make a one-time password link for an applicant or teacher', { body: passwordLinkForm }),
    async ({ body }, reply) => {
      const user = await userByEmail(ctx, body.email);
      found(user && user.role !== 'coordinator', 'applicant or teacher');
      return reply.code(201).send(await makePasswordLink(ctx, user.id));
    },
  );
}
