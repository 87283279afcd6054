import { fix, isValid } from 'postcode';

const INSIDE_TEXT = /\b[a-z]{1,2}\d[a-z\d]?[\s.,-]*\d[a-z]{2}\b/gi;

/** The postcode that `text` is, spelled as Royal Mail does; undefined if it is anything else. */
export function readPostcode(text) {
  const postcode = fix(text.replace(/[\s.,\u200b-\u200f\u202a-\u202e-]/g, ''));
  // fix() reads O as 0 where a digit belongs, which would make a postcode of Poole.
  return /\d/.test(text) && isValid(postcode) ? postcode : undefined;
}

/** The postcode that `text` is, or else the last one inside it. */
export const findPostcode = (text) => readPostcode(text) ?? text.match(INSIDE_TEXT)?.map(readPostcode).pop();
