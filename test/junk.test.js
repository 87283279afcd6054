import assert from 'node:assert/strict';
import { Agent, request } from 'node:http';
import { test } from 'node:test';
import fc from 'fast-check';
import { digest } from '../server/accounts/secrets.js';
import { multipart } from './support/client.js';
import { APPLICATION, NEWPORT, PASSWORD, PDF, PROFILE } from './support/people.js';
import { agencyWithRoutes } from './support/routes.js';
import { PICTURE, TIMES } from './support/story.js';

const seed = Number(process.env.JUNK_SEED ?? 1);
const numRuns = Number(process.env.JUNK_RUNS ?? 3);

const cursorOf = (...values) => Buffer.from(JSON.stringify(values)).toString('base64url');

const JUNK = [
  ...[undefined, null, true, -1, 1.5, 2 ** 31, 1e308, [], [null], [[]], {}, { toString: 1 }],
  ...['', 'a\0b', '\ud800', '%_\\\'"', '__proto__', 'x'.repeat(6000), '2027-02-30', '9999-12-31', '24:00', 'NaN,NaN'],
  ...['00000000-0000-0000-0000-000000000000', cursorOf('\ud800', '\0'), cursorOf(1e99, 'a', 1, 'a', 'a')],
  ...fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.double()), { seed, numRuns }),
];

/** A good value for each name that a schema may have, so that the one bad value is what each request turns on. */
const goodValues = (agency, story) => ({
  ...APPLICATION,
  ...PROFILE,
  ...TIMES,
  ...NEWPORT,
  ...agency.jobForm({ date: agency.day(3) }),
  preferred_areas: [{ label: 'Home', ...NEWPORT, radius_km: 5 }],
  favourite_school_ids: [story.school.id],
  days: [{ date: agency.day(3), slot: 'full' }],
  contacts: [{ role: 'Office', phone: '01632 960001', email: 'office@school.example' }],
  name: 'A school',
  address: 'A road',
  note: 'A note',
  job_id: story.worked.id,
  user_id: story.teacher.id,
  from: agency.day(0),
  to: agency.day(3),
  cleared_until: agency.day(30),
  phone_digits: '0123',
  rating: 3,
  device_id: 'story-phone',
  email: story.teacher.email,
  password: PASSWORD,
  redirect_uri: 'supplyteacherjobs://callback',
  code_challenge: digest('verifier'),
  client_id: 'app',
});

function goodInput(schema, good) {
  const fields = Object.entries(schema?.describe().fields ?? {});
  return Object.fromEntries(fields.map(([name, { oneOf }]) => [name, good[name] ?? oneOf?.[0]]));
}

/** Copies of `value`, each with one part at any depth, or the whole of it, replaced by junk. */
function* spoiled(value) {
  yield* JUNK;
  if (typeof value !== 'object' || !value) return;
  for (const key of Object.keys(value)) {
    for (const part of spoiled(value[key])) yield Object.assign(structuredClone(value), { [key]: part });
  }
}

const textOf = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();

function formOf(fields) {
  const given = Object.entries(fields ?? {}).filter(([, value]) => value !== undefined);
  return new URLSearchParams(given.flatMap(([name, value]) => [value].flat().map((item) => [name, textOf(item)])));
}

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';
const PART = '--b\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-';
const BROKEN_BODIES = [
  [JSON_TYPE, '{"a":'],
  [JSON_TYPE, '{"__proto__":{"role":"coordinator"}}'],
  [JSON_TYPE, `{"email":${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
  [JSON_TYPE, Buffer.from([0xff, 0xfe, 0])],
  [FORM_TYPE, '%&=&%00=%ff&email=a&email=b&toString=1'],
  ['text/plain', 'text'],
  ['nonsense', 'text'],
  ['multipart/form-data', PART],
  ['multipart/form-data; boundary=b', PART],
  ['multipart/form-data; boundary=b', '--b--'],
];

/** Requests for one route as `{path, query, type, body}`, each wrong in one way. */
function* requestsFor({ method, url, schema }, story, good) {
  const query = goodInput(schema.querystring, good);
  const body = schema.body ? goodInput(schema.body, good) : { email: good.email, password: good.password };
  const type = schema.consumes?.[0] ?? JSON_TYPE;
  const encode = (value) =>
    method !== 'GET' && { type, body: type === JSON_TYPE ? JSON.stringify(value) : formOf(value) };
  const base = { path: story.pathOf(url), query, ...encode(body) };

  const segments = [
    ...JUNK.map((junk) => encodeURIComponent(textOf(junk))),
    '%',
    '%00.js',
    '..%2fpackage.json',
    `${'x'.repeat(300)}.js`,
  ];
  for (const [place] of url.matchAll(/:\w+|\*/g))
    for (const segment of segments) yield { ...base, path: story.pathOf(url.replace(place, segment)) };
  for (const name of Object.keys(query)) for (const junk of JUNK) yield { ...base, query: { ...query, [name]: junk } };
  if (method === 'GET') return yield base;

  if (schema.body || url === '/auth/authorize') for (const value of spoiled(body)) yield { ...base, ...encode(value) };
  for (const [brokenType, bytes] of BROKEN_BODIES) yield { ...base, type: brokenType, body: bytes };
  if (!schema.summary.includes('multipart')) return;
  for (const junk of JUNK.map(textOf)) {
    for (const form of [
      multipart(junk),
      multipart(PDF, { kind: junk }),
      multipart(PICTURE.subarray(0, 60), { kind: 'id' }, junk),
    ]) {
      yield { ...base, type: undefined, body: form };
    }
  }
}

/** Gives `{status, text}`. Over so many requests, fetch would cost more than the server does. */
async function send(address, { body, ...options }) {
  if (body instanceof FormData) {
    const reply = await fetch(address, { ...options, body });
    return { status: reply.status, text: await reply.text() };
  }
  const bytes = Buffer.from(body instanceof URLSearchParams ? String(body) : (body ?? ''));
  return new Promise((resolve, reject) => {
    request(address, options, (reply) => {
      let text = '';
      reply.on('data', (chunk) => (text += chunk)).on('end', () => resolve({ status: reply.statusCode, text }));
    })
      .on('error', reject)
      .setHeader('content-length', bytes.length)
      .end(bytes);
  });
}

test(`junk in any part of a request to any route is never a server error (seed ${seed})`, async (t) => {
  const { agency, routes, story } = await agencyWithRoutes(t);
  const good = goodValues(agency, story);
  const people = { teacher: story.teacher, coordinator: agency.coordinator };
  const agent = new Agent({ keepAlive: true });
  const faults = [];
  const statuses = new Set();

  // Without a web build, its pages rightly answer 503.
  const isFault = (status, text) => status >= 500 && !text.includes('not_built');

  for (const route of routes.filter(({ method }) => method !== 'HEAD')) {
    const role = Object.keys(people).find((name) => route.config.access.includes(name));
    const endsSignIn = route.url === '/auth/sign-out' || (route.method === 'DELETE' && route.url === '/me');
    const caller = (!endsSignIn && people[role]) || (await agency.account());

    const requests = requestsFor(route, story, good);
    async function sendTheRest() {
      for (const { path, query, type, body } of requests) {
        const address = `${path}?${formOf(query)}`;
        const headers = { authorization: `Bearer ${caller.token}`, ...(type && { 'content-type': type }) };
        const reply = await send(agency.url + address, { method: route.method, agent, headers, body });
        statuses.add(reply.status);
        if (isFault(reply.status, reply.text)) faults.push(`${route.method} ${address} ${body}`.slice(0, 400));
      }
    }
    await Promise.all([sendTheRest(), sendTheRest(), sendTheRest()]);
  }

  assert.deepEqual(faults, []);
  assert.ok(
    [200, 201, 400, 404, 409].every((status) => statuses.has(status)),
    'The sweep gets past validation',
  );
});
