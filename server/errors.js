import { check } from '../rules/fields.js';

/** A refusal whose message is fit to show to the person who caused it. */
export class Refusal extends Error {
  constructor(statusCode, code, message, fields) {
    super(message);
    Object.assign(this, { statusCode, code, fields });
  }
}

export const invalid = (fields) => new Refusal(400, 'invalid', Object.values(fields)[0], fields);
export const notFound = (what) => new Refusal(404, 'not_found', `That ${what} could not be found`);
export const conflict = (code, message) => new Refusal(409, code, message);
export const tooOften = (message) => new Refusal(429, 'too_often', message);

export function found(row, what) {
  if (!row) throw notFound(what);
  return row;
}

/** A write says which version of its record its author saw. One that names none is taken on trust. */
export function refuseIfStale(seen, present, message) {
  if (seen && seen !== present) throw conflict('changed', message);
}

/** The input as `schema` cleans it. Throws the refusal that names the fields at fault. */
export function checked(schema, input) {
  let result;
  try {
    result = check(schema, input ?? {});
  } catch {
    // yup throws when it cannot turn a value into a string, as with {"toString": 1}.
    result = { fields: { body: 'That request could not be read' } };
  }
  if (result.fields) throw invalid(result.fields);
  return result.value;
}

/** A fault that the operator can mend. The command prints its message without a stack. */
export class OperatorError extends Error {}

export const wrongSetting = (name, reason, cause) => new OperatorError(`${name}: ${reason}`, { cause });
