import { readFileSync } from 'node:fs';
import { searchable } from '../db/search.js';

const MOST_TOWNS = 20;
const COUNCIL_TITLES = /^(.*\b(Borough|City|County|District) of|Sir) | (City|County Borough|Council)$/gi;

const wordsOf = (text) =>
  searchable(text.replace(/\p{Pd}/gu, ' ').replaceAll('&', ' and '))
    .split(' ')
    .filter(Boolean)
    .map((word) => (word === 'saint' ? 'st' : word));

function prepare({ name, county: council, nation, lat, lng }) {
  const county = council.replace(COUNCIL_TITLES, '');
  const words = wordsOf(name);
  // The data has no populations, but a town that gives its name to a council is a large one.
  const large = wordsOf(county).join() === words.join();
  return {
    place: { label: `${name}, ${county && !large ? county : nation}`, lat, lng },
    words,
    spelling: words.join(''),
    regionWords: wordsOf(`${county} ${nation}`),
    large,
  };
}

let prepared;

// scripts/build-towns.js writes the list, when the package is installed from source or packed.
const allTowns = () => (prepared ??= JSON.parse(readFileSync(new URL('towns.json', import.meta.url))).map(prepare));

const begins = (words, typed) => words.some((word) => word.startsWith(typed));

/** The towns that `typed` names or begins to name. Its last words may be a county or nation, known to us or not. */
function named(towns, typed) {
  const spelling = typed.join('');
  const fits = (town) =>
    town.spelling.startsWith(spelling) ||
    (begins(town.words, typed[0]) && typed.every((word) => begins(town.words, word) || begins(town.regionWords, word)));
  const leads = (town) => town.words.every((word, index) => word === typed[index]);
  const rank = (town) =>
    [town.spelling === spelling, leads(town), town.spelling.startsWith(spelling), true].indexOf(true);

  const fitting = towns.filter(fits);
  return (fitting.length ? fitting : towns.filter(leads))
    .map((town) => ({ ...town, rank: rank(town) }))
    .sort((a, b) => a.rank - b.rank || b.large - a.large || a.spelling.length - b.spelling.length);
}

function narrowed(towns, qualifiers) {
  const hits = towns.map((town) => qualifiers.filter((word) => begins(town.regionWords, word)).length);
  const most = Math.max(...hits);
  return towns.filter((_town, index) => hits[index] === most);
}

/** Towns as `{label, lat, lng}`, best first. The first part between commas that names any counts; the rest narrow it. */
export function findTowns(text) {
  const parts = text
    .split(',')
    .map(wordsOf)
    .filter((words) => words.length);
  for (const [index, typed] of parts.entries()) {
    const towns = narrowed(named(allTowns(), typed), parts.slice(index + 1).flat());
    if (towns.length) return towns.slice(0, MOST_TOWNS).map((town) => town.place);
  }
  return [];
}

/** The towns whose whole name comes before any comma in `text`, narrowed by what comes after. */
export function townsCalled(text) {
  const [name, ...regions] = text.split(',').map(wordsOf);
  const spelling = name.join('');
  const towns = allTowns().filter((town) => town.spelling === spelling);
  return narrowed(towns, regions.flat()).map((town) => town.place);
}
