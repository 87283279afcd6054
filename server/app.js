import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import Fastify from 'fastify';
import { accountRoutes } from './accounts/routes.js';
import { userOfToken } from './accounts/sessions.js';
import { signInRoutes } from './accounts/sign-in-routes.js';
import { applicationRoutes } from './applications/routes.js';
import { confirmFormat } from './db/migrate.js';
import { confirmationRoutes } from './confirmations/routes.js';
import { MULTIPART_LIMITS } from './files/uploads.js';
import { holidayRoutes } from './holidays/routes.js';
import { allow, ANYONE, enforceAccess } from './http/access.js';
import { TIMEOUTS } from './http/connections.js';
import { handleError } from './http/errors.js';
import { notFound } from './errors.js';
import { loggerAt } from './http/log.js';
import { serveOpenApi } from './http/openapi.js';
import { flag, record, serializeLazily } from './http/replies.js';
import { takeTurns } from './http/turns.js';
import { useYupSchemas } from './http/validation.js';
import { webAppRoutes } from './http/web-app.js';
import { importRoutes } from './imports/routes.js';
import { boardRoutes } from './jobs/board-routes.js';
import { coordinatorJobRoutes } from './jobs/coordinator-routes.js';
import { teacherJobRoutes } from './jobs/teacher-routes.js';
import { leavingRoutes } from './leaving/routes.js';
import { manualRoutes } from './manual/routes.js';
import { offerRoutes } from './offers/routes.js';
import { openLiveChannel } from './push/live.js';
import { pushRoutes } from './push/routes.js';
import { rosterRoutes } from './roster/routes.js';
import { placeRoutes } from './schools/place-routes.js';
import { schoolRoutes } from './schools/routes.js';
import { directoryRoutes } from './teachers/directory-routes.js';
import { teacherRoutes } from './teachers/routes.js';
import { timesheetRoutes } from './timesheets/routes.js';
import { travelRoutes } from './schools/travel-routes.js';

const FEATURES = [
  signInRoutes,
  accountRoutes,
  leavingRoutes,
  offerRoutes,
  applicationRoutes,
  teacherRoutes,
  directoryRoutes,
  rosterRoutes,
  schoolRoutes,
  holidayRoutes,
  importRoutes,
  confirmationRoutes,
  placeRoutes,
  travelRoutes,
  teacherJobRoutes,
  coordinatorJobRoutes,
  boardRoutes,
  pushRoutes,
  timesheetRoutes,
  manualRoutes,
  webAppRoutes,
];

const SECURITY_HEADERS = {
  // It would cut a sign-in window off from the app that opened it.
  crossOriginOpenerPolicy: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'blob:', 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      // The PDF viewer decodes scans with WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
};

/** The HTTP API, the web app and the live channel, not yet listening. `onRoute` is told of each route. */
export async function buildApp(ctx, { onRoute } = {}) {
  const app = Fastify({
    bodyLimit: 128 * 1024,
    ...TIMEOUTS,
    trustProxy: ctx.config.trustProxy,
    return503OnClosing: false,
    logger: loggerAt(ctx.config.logLevel),
    frameworkErrors: handleError,
  });
  if (onRoute) app.addHook('onRoute', onRoute);

  await app.register(helmet, SECURITY_HEADERS);
  await app.register(formbody);
  await app.register(multipart, { limits: MULTIPART_LIMITS });
  await app.register(staticFiles, { root: ctx.uploadsDir, serve: false, preCompressed: true });
  useYupSchemas(app);
  app.setSerializerCompiler(serializeLazily);
  takeTurns(app);
  enforceAccess(app, (token, { routeOptions }) => userOfToken(routeOptions.config.urgent ? ctx.urgent : ctx, token));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async () => {
    throw notFound('page');
  });

  ctx.log = ctx.urgent.log = app.log;
  ctx.receipts = await openLiveChannel(app, ctx);

  await serveOpenApi(app);
  app.get(
    '/health',
    allow(ANYONE, 'Whether the server and its database answer', { reply: record({ ok: flag }) }),
    async () => {
      await confirmFormat(ctx.db, ctx.engine.format);
      ctx.engine.confirmStored();
      return { ok: true };
    },
  );
  for (const routes of FEATURES) await app.register(async (scope) => routes(scope, ctx));
  return app;
}
