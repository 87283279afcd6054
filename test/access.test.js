import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agencyWithRoutes } from './support/routes.js';
import { TIMES } from './support/story.js';

// Who may call what, stated apart from the routes' own settings. A former teacher's approval was withdrawn.
const RULES = {
  'stranger applicant former teacher coordinator': `
    GET /, GET /app, GET /app/*, GET /health, GET /openapi.json, GET /auth/authorize, POST /auth/authorize,
    GET /auth/password, POST /auth/password, POST /auth/token, POST /auth/refresh, GET /agency,
    GET /auth/forgot, POST /auth/forgot, GET /auth/email, POST /auth/email, GET /auth/unsubscribe, POST /auth/unsubscribe,
    GET /offer/:secret, POST /offer/:secret, GET /offer/:secret/calendar.ics, GET /offer/:secret/lesson-plan,
    GET /auth/invitation, POST /auth/invitation, GET /help/coordinators, GET /help/teachers, GET /help/pictures/:picture`,
  'applicant former teacher coordinator': `
    GET /me, PATCH /me, DELETE /me, GET /me/deletion, POST /auth/sign-out, GET /documents/:id,
    POST /me/push, POST /me/push/poll, POST /me/push/ack, POST /me/push/test, POST /me/email/confirm,
    GET /notifications/live, GET /holidays,
    GET /notifications, GET /notifications/unread, POST /notifications/read, POST /notifications/:id/read`,
  'applicant former teacher': 'GET /applications/me',
  'applicant former': 'PUT /applications/me, POST /applications/me/submit, POST /documents, DELETE /documents/:id',
  'former teacher': `
    GET /jobs/mine, POST /jobs/:id/opened, POST /timesheets, PUT /timesheets/:id, POST /feedback, GET /me/hours,
    GET /me/payments, GET /jobs/:id/calendar.ics`,
  'former teacher coordinator': 'GET /jobs/:id, GET /jobs/:id/lesson-plan',
  teacher: `
    GET /me/profile, PUT /me/profile, GET /me/availability, PUT /me/availability, PUT /me/favourites/:id,
    DELETE /me/favourites/:id, GET /jobs/matched, POST /jobs/:id/accept, POST /jobs/:id/reject`,
  coordinator: 'PUT /holidays',
  'teacher coordinator': `
    GET /schools, GET /schools/:id, GET /schools/:id/travel, GET /photos/:id, GET /places, GET /places/status`,
};

// Of those who may call these, only coordinators may touch another person's record. To the rest it does not exist.
const PRIVATE = `
  GET /documents/:id, DELETE /documents/:id, POST /notifications/:id/read, GET /jobs/:id, GET /jobs/:id/lesson-plan,
  GET /jobs/:id/calendar.ics, POST /jobs/:id/reject, POST /timesheets, PUT /timesheets/:id, POST /feedback`;

const namesIn = (list) => list.trim().split(/,\s+/);
const callersOf = new Map(
  Object.entries(RULES).flatMap(([callers, list]) => namesIn(list).map((name) => [name, callers.split(' ')])),
);
// All that is under /coordinator is theirs alone.
const callersFor = (name) => (name.includes(' /coordinator/') ? ['coordinator'] : callersOf.get(name));
const nameOf = ({ method, url }) => `${method === 'HEAD' ? 'GET' : method} ${url}`;

function expectedOf(route, caller) {
  if (!callersFor(nameOf(route)).includes(caller)) return caller === 'stranger' ? 401 : 403;
  if (nameOf(route) === 'POST /notifications/:id/read') return 404;
  return namesIn(PRIVATE).includes(nameOf(route)) && caller !== 'coordinator' ? 404 : 'let in';
}

test('every route has a stated rule, and keeps it for every kind of caller', async (t) => {
  const { agency, routes, story } = await agencyWithRoutes(t);
  assert.deepEqual(
    routes.map(nameOf).filter((name) => !callersFor(name)),
    [],
    'State who may call these routes',
  );

  const uninvolved = () => agency.teacher({ subjects: ['Art'], days: {} });
  const former = await uninvolved();
  await agency.coordinator.post(`/coordinator/applications/${former.application.id}/decision`, { status: 'rejected' });
  // The coordinator comes last, and what removes things after all else, so that each record is there to be asked for.
  const people = {
    stranger: undefined,
    applicant: await agency.account(),
    former,
    teacher: await uninvolved(),
    coordinator: await agency.account('coordinator'),
  };
  const lateness = (route) => (route.method === 'DELETE') + (nameOf(route) === 'DELETE /me');
  const ordered = routes.toSorted((a, b) => lateness(a) - lateness(b));
  const formFor = ({ url }) => ({
    ...TIMES,
    job_id: story[url.startsWith('/offer') ? 'offered' : 'worked'].id,
    rating: 1,
  });

  const wrong = [];
  for (const [caller, person] of Object.entries(people)) {
    for (const route of ordered) {
      const client = person ? await agency.signInAgain(person) : agency.stranger;
      const body = ['POST', 'PUT', 'PATCH'].includes(route.method) ? formFor(route) : undefined;
      const { status, headers } = await client.send(route.method, story.pathOf(route.url), body);
      const isData = status < 300 && headers.get('content-type')?.includes('json') && route.url !== '/openapi.json';
      if (isData && !route.schema.response) wrong.push(`${route.method} ${route.url} has no schema for its reply`);
      const outcome = [401, 403, 404, 500].includes(status) ? status : 'let in';
      if (outcome !== expectedOf(route, caller)) wrong.push(`${route.method} ${route.url} as ${caller}: ${status}`);
    }
  }
  assert.deepEqual(wrong, []);
});

test('/openapi.json describes every route from its own schemas', async (t) => {
  const { agency, routes } = await agencyWithRoutes(t);
  const { paths } = await agency.stranger.get('/openapi.json');
  const operations = Object.values(paths).flatMap(Object.values);
  assert.deepEqual(
    operations.map((operation) => operation.summary).sort(),
    routes.flatMap((route) => (route.method === 'HEAD' ? [] : route.schema.summary)).sort(),
  );

  const { requestBody, parameters, security } = paths['/coordinator/jobs/{id}'].put;
  const { required, properties } = requestBody.content['application/json'].schema;
  assert.ok(required.includes('school_id') && !required.includes('notes'));
  assert.deepEqual([properties.slot.enum, properties.year_group.maximum], [['full', 'am', 'pm'], 13]);
  assert.deepEqual([parameters[0].name, parameters[0].in, security], ['id', 'path', [{ bearer: [] }]]);
  assert.ok(paths['/jobs/matched'].get.parameters.some(({ name }) => name === 'cursor'));
  assert.ok(paths['/auth/token'].post.requestBody.content['application/x-www-form-urlencoded']);
  assert.equal(paths['/health'].get.security, undefined);
  const { items } = paths['/jobs/matched'].get.responses['2XX'].content['application/json'].schema.properties;
  assert.equal(items.items.properties.version.type, 'integer');
});
