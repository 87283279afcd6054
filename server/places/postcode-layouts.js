import * as field from '../../rules/fields.js';
import { readPostcode } from '../../rules/postcodes.js';
import { placeOnGrid } from './geometry.js';

// A layout turns a row's cells into `{postcode, lat, lng}`, or into the reason for skipping it.

export const NO_POSITION = 'no position';
const NO_POSTCODE = 'not a postcode';
const NO_NUMBER = 'a coordinate is not a number';
const NO_METRES = 'the easting or northing is not whole metres, such as 330405';
const OUTSIDE_UK = 'outside the UK (are the coordinates swapped?)';
const TOO_WIDE = 'more cells than the heading has (is a comma unquoted?)';

const ONS_NO_LATITUDE = 99.999999;
const QUALITIES = [10, 20, 30, 40, 50, 60, 90];
const HEADINGS = [/^(postcodes?|postalcode|pcd[s278]?)$/, /^lat(itude)?$/, /^(lng|lon|long|longitude)$/];

/** The form's own limits. Running yup on each of two million rows would take longer than the rest of the import. */
function rangeOf(schema) {
  const { min, max } = Object.assign({}, ...schema.describe().tests.map((test) => test.params));
  return (value) => value >= min && value <= max;
}
const [isLatitude, isLongitude] = [field.latitude(), field.longitude()].map(rangeOf);

function placed(text, lat, lng) {
  const postcode = readPostcode(text);
  if (!postcode) return NO_POSTCODE;
  return isLatitude(lat) && isLongitude(lng) ? { postcode, lat, lng } : OUTSIDE_UK;
}

const isWhole = (cell) => Boolean(cell?.trim()) && Number.isInteger(Number(cell)) && Number(cell) >= 0;

function codePointRow([postcode, _quality, easting, northing]) {
  if (!isWhole(easting) || !isWhole(northing)) return NO_METRES;
  const [east, north] = [Number(easting), Number(northing)];
  if (!east && !north) return NO_POSITION;
  const place = placeOnGrid(east, north);
  return place ? placed(postcode, place.lat, place.lng) : OUTSIDE_UK;
}

/** Code-Point Open has no heading. Its rows are postcode, quality, easting, northing and area codes. */
export const codePointLayout = (cells) =>
  cells.length >= 4 && readPostcode(cells[0]) && QUALITIES.includes(Number(cells[1])) ? codePointRow : undefined;

const degreesOf = (cell) => Number(cell.replace(',', '.').replace('−', '-'));

/** The layout that `headings` announce, if they name a postcode, a latitude and a longitude. */
export function headedLayout(headings) {
  const names = headings.map((heading) => heading.toLowerCase().replace(/\(.*\)|[^a-z\d]/g, ''));
  const columns = HEADINGS.map((pattern) => names.findIndex((name) => pattern.test(name)));
  if (columns.includes(-1)) return undefined;

  return (cells) => {
    if (cells.slice(headings.length).some((cell) => cell.trim())) return TOO_WIDE;
    const [postcode, latitude, longitude] = columns.map((column) => cells[column]?.trim() ?? '');
    if (!latitude || !longitude) return NO_POSITION;
    const [lat, lng] = [degreesOf(latitude), degreesOf(longitude)];
    if (lat === ONS_NO_LATITUDE || (lat === 0 && lng === 0)) return NO_POSITION;
    return Number.isNaN(lat + lng) ? NO_NUMBER : placed(postcode, lat, lng);
  };
}
