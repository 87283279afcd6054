import { Refusal } from '../errors.js';

// A former teacher is an applicant whose approval was withdrawn. They keep the jobs they worked, and no more.
export const APPLICANTS = ['applicant', 'former_teacher'];
export const WORKERS = ['teacher', 'former_teacher'];
export const SIGNED_IN = [...APPLICANTS, 'teacher', 'coordinator'];
export const SCHOOL_READERS = ['teacher', 'coordinator'];
export const ANYONE = 'anyone';

/**
 * A route's options: who may call it, a line for the API description, the yup schemas of its input, and `reply`, the
 * JSON Schema of its answer. Only the fields that `reply` names are sent. turns.js explains `urgent`.
 */
export const allow = (access, summary, { reply, urgent, ...inputs } = {}) => ({
  config: { access: access === ANYONE ? access : [access].flat(), urgent },
  schema: { summary, ...inputs, ...(reply && { response: { '2xx': reply } }) },
});

/** Checks the caller before a body is read. A route that does not say who may call it stops start-up. */
export function enforceAccess(app, userOf) {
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
    request.user = token && (await userOf(token, request));
    if (!request.user) throw new Refusal(401, 'unauthorized', 'Please sign in again');
    if (!access.includes(request.user.access)) throw new Refusal(403, 'forbidden', 'Your account cannot do that');
  });
}
