import { sql } from 'kysely';
import { findPostcode } from '../../rules/postcodes.js';
import { all } from '../db/queries.js';
import { containsWords, searchable } from '../db/search.js';
import { metresBetween } from '../places/geometry.js';

// Whether two records are of one school. Many schools share a name, and many share a site, so it takes both.

const NEAR_METRES = 1000;
const MOST_SHOWN = 3;

// The words that people put in or leave out of a name. "Infant" and "Girls" are not among them.
const FILLERS = new Set(
  `the school academy college primary secondary high comprehensive community county and of in voluntary aided controlled
  va vc church england wales cofe ce ciw roman catholic rc c e`.split(/\s+/),
);

/** The columns by which a school is searched for and compared. */
export const spellingsOf = ({ name, address = '' }) => ({
  search_name: searchable(name),
  search_address: searchable(address),
  search_postcode: findPostcode(address)?.replace(' ', '').toLowerCase() ?? '',
});

function ownWords({ search_name }) {
  const words = search_name.split(' ');
  return words.some((word) => !FILLERS.has(word)) ? words.filter((word) => !FILLERS.has(word)) : words;
}

/** What "St. Mary’s R.C. Primary School" and "Saint Marys" have in common. Only schools with one stem are compared. */
export const stemOf = (school) => ownWords(school).join('');

const shares = (a, b, column) => Boolean(a[column]) && a[column] === b[column];
const sharesSite = (a, b) => shares(a, b, 'search_postcode') || shares(a, b, 'search_address');

export const isSameSchool = (school, known) => shares(school, known, 'search_name') && sharesSite(school, known);

/** What `school` does not say yet, such as its type or position, is no sign of a difference. */
export function mayBeSameSchool(school, known) {
  const placed = Number.isFinite(school.lat) && Number.isFinite(school.lng);
  return (
    stemOf(school) === stemOf(known) &&
    (!school.type || school.type === known.type || shares(school, known, 'search_name')) &&
    (sharesSite(school, known) || (placed ? metresBetween(school, known) <= NEAR_METRES : !school.search_postcode))
  );
}

/** The schools, archived ones too, that a form which is being filled in may be about. */
export async function schoolsLike(ctx, form) {
  const school = { ...form, ...spellingsOf(form) };
  const named = containsWords(sql`replace(search_name, ' ', '')`, ownWords(school)[0]);
  const known = await all(ctx, sql`select * from schools where ${named} order by search_name, id`);
  return known.filter((each) => mayBeSameSchool(school, each)).slice(0, MOST_SHOWN);
}
