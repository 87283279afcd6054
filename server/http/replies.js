import serializerOf from 'fast-json-stringify';

// The pieces of a reply's JSON Schema. A field that can be null needs maybe(), or it is sent as '', 0 or false.

export const text = { type: 'string' };
export const whole = { type: 'integer' };
export const number = { type: 'number' };
export const flag = { type: 'boolean' };

export const maybe = (schema) => ({ ...schema, type: [schema.type, 'null'] });
export const listOf = (items) => ({ type: 'array', items });
export const record = (properties) => ({ type: 'object', properties });
export const pageOf = (item, more) => record({ items: listOf(item), next: maybe(text), ...more });

/** Compiles each reply's schema when it is first used. Compiling them all would be a third of start-up. */
export function serializeLazily({ schema }) {
  let serialize;
  return (reply) => (serialize ??= serializerOf(schema))(reply);
}

/** A handler that does `work(request)` and answers 204. */
export const noContent = (work) => async (request, reply) => {
  await work(request);
  return reply.code(204).send();
};
