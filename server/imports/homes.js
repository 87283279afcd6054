import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { metresBetween } from '../places/geometry.js';
import { importInUse, placeOfPostcode } from '../places/lookup.js';
import { townsCalled } from '../places/towns.js';
import { squashed, quoted } from './cells.js';

// No job matches a teacher with no home, and an agency that has just started has loaded no postcodes. So a home that
// cannot be placed exactly is placed roughly, with a label that says so. One that is "Near NP20 4UR" is put right
// when postcodes are imported.

const WORKING_METRES = 50_000;

/** NP20 4 and NP20, for np204ur. */
const sectorAndDistrictOf = (postcode) => [`${postcode.slice(0, -3)} ${postcode.at(-3)}`, postcode.slice(0, -3)];

const mean = (places, axis) => Number((places.reduce((sum, place) => sum + place[axis], 0) / places.length).toFixed(4));

/** Gives `find({position, postcode, town})`, which resolves to `{label?, lat?, lng?, rough?, remarks}`. */
export async function homeFinder(ctx) {
  const havePostcodes = Boolean(await importInUse(ctx));
  const schools = await all(ctx, sql`select search_postcode, lat, lng from schools`);
  const [schoolsIn, townsBy] = [new Map(), new Map()];
  for (const school of schools.filter((each) => each.search_postcode)) {
    for (const area of sectorAndDistrictOf(school.search_postcode)) {
      if (!schoolsIn.has(area)) schoolsIn.set(area, []);
      schoolsIn.get(area).push(school);
    }
  }

  function amongSchools(postcode) {
    const near = schoolsIn.get(sectorAndDistrictOf(squashed(postcode)).find((area) => schoolsIn.has(area)));
    return near && { label: `Near ${postcode}`, lat: mean(near, 'lat'), lng: mean(near, 'lng') };
  }

  /** Of several towns with one name, only those from which one of the agency's schools can be reached. */
  function townsFor(typed) {
    const towns = townsCalled(typed);
    const near = towns.filter((town) => schools.some((school) => metresBetween(town, school) <= WORKING_METRES));
    return near.length ? near : towns;
  }

  function inTown(typed, postcode, remarks) {
    if (!townsBy.has(typed)) townsBy.set(typed, townsFor(typed));
    const [town, another] = townsBy.get(typed);
    if (!town) remarks.push(`${quoted(typed)} is not in the list of towns. Give a larger one nearby`);
    if (another) remarks.push(`Several towns are called ${quoted(typed)}. Say which, as in ${quoted(town.label)}`);
    if (!town || another) return undefined;
    return postcode ? { ...town, label: `Near ${postcode} (${town.label})` } : town;
  }

  return async ({ position, postcode, town }) => {
    const remarks = [];
    const exact = position ?? (postcode && havePostcodes && (await placeOfPostcode(ctx, postcode)));
    if (exact) return { label: postcode, ...exact, remarks };
    if (postcode && havePostcodes) remarks.push(`${postcode} is not in the postcode list. Check it`);
    const rough = (postcode && amongSchools(postcode)) || (town && inTown(town, postcode, remarks));
    return rough ? { ...rough, rough: true, remarks } : { label: postcode, remarks };
  };
}
