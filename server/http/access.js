import { userOfToken } from '../accounts/sessions.js';
import { Refusal } from './errors.js';

// A former teacher is an applicant whose approval was withdrawn. They keep the jobs they worked, and no more.
export const APPLICANTS = ['applicant', 'former_teacher'];
export const WORKERS = ['teacher', 'former_teacher'];
export const SIGNED_IN = [...APPLICANTS, 'teacher', 'coordinator'];
export const ANYONE = 'anyone';

/** A route's options: who may call it, a line for the API description, and the schemas of its input. */
export const allow = (access, summary, schemas) => ({
  config: { access: access === ANYONE ? access : [access].flat() },
  schema: { summary, ...schemas },
});

/** Checks the caller before a body is read. A route that does not say who may call it stops start-up. */
export function enforceAccess(app, ctx) {
  app.decorateRequest('user', null);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} does not say who may call it`);
  });

  app.addHook('onRequest', async (request, reply) => {
    if (request.is404) return;
    const { access } = request.routeOptions.config;
    if (access === ANYONE) return;

    reply.header('cache-control', 'no-store');
    const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    request.user = token && (await userOfToken(ctx, token));
    if (!request.user) throw new Refusal(401, 'unauthorized', 'Please sign in again');
    if (!access.includes(request.user.standing)) throw new Refusal(403, 'forbidden', 'Your account cannot do that');
  });
}
