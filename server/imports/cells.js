import * as field from '../../rules/fields.js';
import { searchable } from '../db/search.js';
import { placeOnGrid } from '../places/geometry.js';

// Reads the kinds of cell that both lists have. A reader gives `{value}`, or `{fault}` in words that say how to mend it.

const LONGEST_QUOTE = 60;
const POSITION = field.record({ lat: field.latitude(), lng: field.longitude() });
const IN_POWERS_OF_TEN = /^\d(?:[.,](\d+))?e\+?(\d+)$/i;

/** Text without case, accents, punctuation or spaces, so that "E-mail" is "email" and "P.E." is "pe". */
export const squashed = (text) => searchable(text).replaceAll(' ', '');

export const quoted = (text) => `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`;

/** Reads a value by the rules of a form's field. */
export const asField = (schema) => (typed) => {
  const { value, fields } = field.check(schema, typed);
  return fields ? { fault: Object.values(fields)[0] } : { value };
};

/** Reads a field of a row, if it is filled in. What is wrong with it is added to `complaints`. */
export function take(row, name, read, complaints) {
  const typed = row.one(name);
  const { value, fault } = typed ? read(typed) : {};
  if (fault) complaints.push(`${row.headingOf(name)} ${quoted(typed)}: ${fault}`);
  return value;
}

const ungrouped = (typed) => (/^\d{1,3}([,. ]\d{3})+$/.test(typed) ? typed.replace(/\D/g, '') : typed);

/** For digits that a spreadsheet may have taken for a quantity, and so rounded, or given commas or a fraction. */
export const asDigits = (read) => (typed) => {
  const [, fraction = '', power] = IN_POWERS_OF_TEN.exec(typed) ?? [];
  if (!power) return read(ungrouped(typed).replace(/^(\d{7,})[.,]0+$/, '$1'));
  if (fraction.length >= power) return read(String(Number(typed.replace(',', '.'))));
  return { fault: 'Excel has lost this number’s digits. Format the column as Text, and type the number again' };
};

export const asEmail = (schema) => (typed) => {
  const address = (/^[^<>]*<([^<>]*)>$/.exec(typed)?.[1] ?? typed).replace(/^mailto:|[;,]$/gi, '');
  // The form allows an address with no dot, such as one on an office's own network. In a list it has been cut short.
  if (/^[^@]+@[^@.]*$/.test(address))
    return { fault: 'This email address is incomplete. Give it whole, as in name@example.com' };
  return asField(schema)(address);
};

const degreesOf = (typed) => Number(typed.replace(',', '.').replace('−', '-').replace('°', '') || NaN);

/** Where a row's latitude and longitude, or else its easting and northing, put it. It has no value if it has neither. */
export function positionIn(row) {
  const [lat, lng, easting, northing] = ['lat', 'lng', 'easting', 'northing'].map(row.one);
  if (lat || lng) {
    const { value, fault } = asField(POSITION)({ lat: degreesOf(lat), lng: degreesOf(lng) });
    return { value, fault: fault && `Position ${quoted(`${lat}, ${lng}`)}: ${fault}` };
  }
  const [east, north] = [easting, northing].map(ungrouped).map(Number);
  if (east === 0 && north === 0) return {};
  const place = east && north && placeOnGrid(east, north);
  if (place && asField(POSITION)(place).value) return { value: place };
  return { fault: `Grid reference ${quoted(`${easting}, ${northing}`)}: Give both in metres, as in 330405 and 188210` };
}

/** The headings that say where someone or somewhere is. */
export const PLACE_COLUMNS = {
  address: [
    /^((home|school|full|postal|street)?addr(ess)?(line)?1?|street)$/,
    /^((home|school)?addr(ess)?(line)?2|locality)$/,
    /^(home|school)?addr(ess)?(line)?[3-5]$/,
  ],
  town: /^((home|post|postal)?town|city|town(or)?city)$/,
  county: /^county(name)?$/,
  postcode: /^(home|school)?(post(al)?code|pcode|zip(code)?)$/,
  lat: /^(home)?lat(itude)?$/,
  lng: /^(home)?(lng|lon|long|longitude)$/,
  easting: /^eastings?$/,
  northing: /^northings?$/,
};

/** The parts of a row's address, from the street down, without its town, county or postcode columns. */
export const addressLinesIn = (row) =>
  row
    .all('address')
    .flatMap((cell) => cell.split(/[,\n]/))
    .map((line) => line.trim())
    .filter(Boolean);
