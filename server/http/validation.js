import * as field from '../../rules/fields.js';
import { checked } from '../errors.js';

/** A list's query string: the cursor and page size, and its own filters. */
export const listQuery = (filters = {}) =>
  field.record({ cursor: field.text(4000), limit: field.whole(1, 100), ...filters });

const KEY = field.record({ 'Idempotency-Key': field.optional(field.text()) });

/** A request's Idempotency-Key header, or null. */
export const keyOf = ({ headers }) =>
  checked(KEY, { 'Idempotency-Key': headers['idempotency-key'] })['Idempotency-Key'];

/** Makes routes take the yup schemas that the app's forms use. */
export function useYupSchemas(app) {
  app.setValidatorCompiler(({ schema }) => (input) => {
    try {
      return { value: checked(schema, input) };
    } catch (error) {
      return { error };
    }
  });

  app.addHook('onRoute', (route) => {
    if (route.url.includes(':id')) route.schema = { params: field.record({ id: field.id() }), ...route.schema };
  });

  // Many clients send a JSON content type with every POST, also with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
}
