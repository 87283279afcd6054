import { FILE_TOO_LARGE } from '../../rules/limits.js';
import { isDiskFull, isUnavailable, isVanishedRow } from '../db/faults.js';
import { conflict, Refusal } from '../errors.js';

/** What to tell the caller about any error. Faults of our own are logged, and their details stay here. */
export function refusalFor(error, log) {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return new Refusal(413, 'too_large', FILE_TOO_LARGE);
  if (error.statusCode === 413) return new Refusal(413, 'too_large', 'That request is too large');
  if (error.statusCode < 500) return new Refusal(error.statusCode, 'invalid', 'That request could not be read');
  if (isVanishedRow(error)) return conflict('changed', 'Something that this needs has just been deleted');
  log.error(error);
  if (isDiskFull(error))
    return new Refusal(507, 'disk_full', 'The server’s disk is full, so this was not saved. Please tell the agency');
  if (isUnavailable(error))
    return new Refusal(503, 'unavailable', 'The database is not answering. Please try again in a moment');
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Please try again');
}

export function handleError(error, request, reply) {
  const { statusCode, code, message, fields } = refusalFor(error, request.log);
  return reply.code(statusCode).type('application/json').send({ code, message, fields });
}
