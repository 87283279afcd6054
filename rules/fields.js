import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as yup from 'yup';
import { LIMITS } from './limits.js';
import { readDate, readTime } from './time.js';

// The kinds of field that forms and routes are made of. Each reads a value as people type it.

// Control characters other than tab and line breaks, and halves of a surrogate pair: databases cannot store them all.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/u;

const string = () => yup.string().typeError('Must be text');

export const text = (max = LIMITS.shortText) =>
  string()
    .trim()
    .max(max, `Use at most ${max} characters`)
    .test('storable', 'Remove the invisible control characters', (value) => !value || !UNSTORABLE.test(value));

export const longText = () => text(LIMITS.longText);

/** Lets a field be left out or blank, and gives null for it. */
export const optional = (field) =>
  field
    .transform((value, typed) => (typeof typed === 'string' && !typed.trim() ? null : value))
    .nullable()
    .default(null);

// Text copied from a contact card or a document comes wrapped in marks that set its direction, or have no width.
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const visible = (value) => (typeof value === 'string' ? value.replace(INVISIBLE, '').trim() : value);

/** Text that `read` turns into its one stored spelling, or into undefined if it makes no sense. */
function spelled(read, message) {
  const readOrKeep = (value) =>
    (typeof value === 'string' && value.length <= LIMITS.shortText && read(visible(value))) || value;
  return text()
    .transform(readOrKeep)
    .test('spelled', message, (value) => !value || (value.length <= LIMITS.shortText && read(value) !== undefined));
}

function parsePhone(typed) {
  const number = parsePhoneNumberFromString(typed.replace(/\s/g, ' '), { defaultCountry: 'GB', extract: false });
  // isValid() would refuse Ofcom's numbers for samples. A UK number has nine or ten digits after its 0.
  const whole = number?.isPossible() && (number.countryCallingCode !== '44' || number.nationalNumber.length >= 9);
  return whole ? number : {};
}

function readPhone(typed) {
  const { number, ext } = parsePhone(typed);
  return ext ? undefined : number;
}

function readSwitchboard(typed) {
  const { number, ext } = parsePhone(typed);
  return ext ? `${number} ext ${ext}` : number;
}

export const date = () => spelled(readDate, 'Enter a real date, such as 12/01/2027').required('Choose a date');
const noSuchDate = ({ value }) => `“${value.slice(0, 40)}” is not a real date. Put the day first, as in 31/01/2027`;
export const optionalDate = () => optional(spelled(readDate, noSuchDate));
const isDate = (value) => typeof value === 'string' && readDate(value) === value;
/** The end of a range that starts at `from`. */
export const lastDate = () =>
  date().test('order', 'The last date must not be before the first', (to, { parent: { from } }) => {
    return !isDate(to) || !isDate(from) || to >= from;
  });
export const time = () => spelled(readTime, 'Enter a time such as 08:30').required('Enter a time such as 08:30');
export const phone = () => spelled(readPhone, 'Enter a phone number such as 07700 900123');
/** Stored as "+441632960000 ext 204". */
export const phoneWithExtension = () => spelled(readSwitchboard, 'Enter a phone number such as 01632 960000 ext 204');
export const email = () =>
  text().transform(visible).lowercase().email('Enter an email address such as name@example.com');

export const password = () =>
  string()
    .required('Enter a password')
    .min(8, 'Use at least 8 characters')
    .max(LIMITS.shortText, `Use at most ${LIMITS.shortText} characters`);

export const id = (message = 'Not a valid id') =>
  string()
    .lowercase()
    .matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, message);

export const number = (min, max, message) =>
  yup
    .number()
    .transform((value, typed) => (['number', 'string'].includes(typeof typed) || typed === null ? value : NaN))
    .typeError(message)
    .min(min, message)
    .max(max, message);

export const whole = (min, max, message = `Enter a whole number from ${min} to ${max}`) =>
  number(min, max, message).integer(message);

export const flag = () => yup.boolean().typeError('Must be true or false');

/** One of a list's values or of a map's keys, in any letter case. */
export function choice(options, message) {
  const values = Array.isArray(options) ? options : Object.keys(options);
  const byLowerCase = new Map(values.map((value) => [value.toLowerCase(), value]));
  return string()
    .transform((value) => (typeof value === 'string' && byLowerCase.get(value.trim().toLowerCase())) || value)
    .oneOf(values, message ?? `Must be one of ${values.join(', ')}`);
}

/** A list without repeats. One that is too long is cut before its items are read, so that refusing it is quick. */
export const list = (item, max, message = `Choose at most ${max}`) =>
  yup
    .array(item.required('Must not be empty'))
    .transform((items) => (Array.isArray(items) ? [...new Set(items)].slice(0, max + 1) : items))
    .typeError('Must be a list')
    .max(max, message);

export const record = (shape) => yup.object(shape).typeError('Must be an object');

const OUTSIDE_UK = 'This is outside the UK. Are latitude and longitude swapped?';
export const latitude = () => number(49.8, 61, OUTSIDE_UK).typeError('Enter a latitude such as 51.5842');
export const longitude = () => number(-8.7, 1.8, OUTSIDE_UK).typeError('Enter a longitude such as -2.9977');

/** Gives `{value}`, the cleaned input, or `{fields}`, the first message for each field at fault. */
export function check(schema, input) {
  try {
    return { value: schema.validateSync(input, { abortEarly: false, stripUnknown: true }) };
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    const fields = {};
    for (const fault of error.inner) fields[fault.path || 'body'] ??= fault.message;
    return { fields };
  }
}
