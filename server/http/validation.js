import * as field from '../../rules/fields.js';
import { invalid } from './errors.js';

/** A list's query string: the cursor and page size, and its own filters. */
export const listQuery = (filters = {}) =>
  field.record({ cursor: field.text(4000), limit: field.whole(1, 100), ...filters });

/** The input as `schema` cleans it. Throws the refusal that names the fields at fault. */
export function checked(schema, input) {
  let result;
  try {
    result = field.check(schema, input ?? {});
  } catch {
    // yup throws when it cannot turn a value into a string, as with {"toString": 1}.
    result = { fields: { body: 'That request could not be read' } };
  }
  if (result.fields) throw invalid(result.fields);
  return result.value;
}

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
