import * as field from '../../rules/fields.js';
import { passwordLinkForm, teachersAddressForm } from '../../rules/forms.js';
import { found } from '../errors.js';
import { allow, ANYONE, SIGNED_IN } from '../http/access.js';
import { flag, maybe, noContent, record, text } from '../http/replies.js';
import { askToConfirm, changeTeachersAddress, insistOnPassword } from './addresses.js';
import { describeUser, updateUser } from './me.js';
import { makePasswordLink } from './password-links.js';
import { endSessions } from './sessions.js';
import { userByEmail } from './users.js';

const settings = field.record({
  push_enabled: field.flag(),
  mail_enabled: field.flag(),
  phone: field.phone(),
  email: field.email().min(1, 'Enter your new email address'),
  password: field.password().min(0).optional(),
});

const AGENCY = record({ name: text, phone: maybe(text), email: maybe(text) });
const ME = record({
  id: text,
  auth_id: text,
  role: text,
  email: text,
  phone: maybe(text),
  created_at: text,
  push_enabled: flag,
  name: maybe(text),
  application_status: maybe(text),
  has_profile: flag,
  cleared_until: maybe(text),
  withdrawn: flag,
  mail: record({ available: flag, confirmed: flag, enabled: flag, refusal: text }),
  agency: AGENCY,
});

export function accountRoutes(app, ctx) {
  app.get('/agency', allow(ANYONE, 'The agency’s name and contacts', { reply: AGENCY }), async () => ctx.config.agency);

  app.get('/me', allow(SIGNED_IN, 'The signed-in user', { reply: ME }), ({ user }) => describeUser(ctx, user));

  const changing = allow(SIGNED_IN, 'Change settings. A new `email` needs the `password`', {
    body: settings,
    reply: ME,
  });
  app.patch('/me', changing, async ({ user, body, ip }) => {
    if (body.email) await insistOnPassword(ctx, user, body, ip);
    await ctx.write((tx) => updateUser(tx, user, body));
    return describeUser(ctx, user);
  });

  app.post(
    '/me/email/confirm',
    allow(SIGNED_IN, 'Mail oneself the link that confirms one’s address'),
    noContent(({ user }) => ctx.write((tx) => askToConfirm(tx, user))),
  );

  app.post(
    '/auth/sign-out',
    allow(SIGNED_IN, 'End this sign-in'),
    noContent(({ user }) => ctx.write((tx) => endSessions(tx, user.id, user.session_id))),
  );

  app.post(
    '/coordinator/password-links',
    allow('coordinator', 'Make a one-time password link for an applicant or teacher', {
      body: passwordLinkForm,
      reply: record({ url: text, expires_at: text }),
    }),
    async ({ user: coordinator, body }, reply) => {
      const user = await userByEmail(ctx, body.email);
      found(user && user.role !== 'coordinator', 'applicant or teacher');
      return reply.code(201).send(await ctx.write((tx) => makePasswordLink(tx, user.id, coordinator.id)));
    },
  );

  app.put(
    '/coordinator/teachers/:id/email',
    allow('coordinator', 'Change a teacher’s email address. It starts unconfirmed, and links sent to the old one die', {
      body: teachersAddressForm,
      reply: record({ user_id: text, email: text }),
    }),
    ({ params, body }) => ctx.write((tx) => changeTeachersAddress(tx, params.id, body)),
  );
}
