import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { allow, ANYONE } from './access.js';

const { description, version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));

const REFUSAL = {
  description: 'A refusal. `message` is fit to show, and `fields` maps each field at fault to its message',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
  },
};

function describeRoute({ url, schema, route }) {
  const { access } = route.config;
  const inputs = ['params', 'querystring', 'body'].filter((part) => schema[part]);
  const guarded = access !== ANYONE && {
    description: `For: ${access.join(', ')}`,
    security: [{ bearer: [] }],
    response: { '2xx': { description: 'Done' }, ...schema.response, default: REFUSAL },
  };
  return {
    url,
    schema: { ...schema, ...Object.fromEntries(inputs.map((part) => [part, convertSchema(schema[part])])), ...guarded },
  };
}

/** Describes the routes that are added after it. The description is made when it is first asked for, and kept. */
export async function serveOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Supply Teacher Jobs', description, version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', allow(ANYONE, 'This description of the API'), async () => app.swagger());
}
