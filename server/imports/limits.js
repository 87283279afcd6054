import { CUT_DOWN } from '../../rules/imports.js';
import { Refusal } from '../errors.js';

export const tooLarge = (message) => new Refusal(413, 'too_large', message);

/** Adds what to do about it to the refusal of a file that is past any limit. */
export const withAdvice = (error, kind) =>
  error.code === 'too_large' ? tooLarge(`${error.message}. ${CUT_DOWN[kind]}`) : error;
