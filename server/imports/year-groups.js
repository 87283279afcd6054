import { YEAR_GROUPS } from '../../rules/catalogue.js';
import { squashed } from './cells.js';

const LAST_YEAR = YEAR_GROUPS.length - 1;

// Each name's first and last year group, where 0 is Reception.
const STAGES = [
  [/^(y?r|rec|reception|eyfs|earlyyears)$/, 0, 0],
  [/^ks1$/, 1, 2],
  [/^(ks2|juniors?)$/, 3, 6],
  [/^l(ower)?ks2$/, 3, 4],
  [/^u(pper)?ks2$/, 5, 6],
  [/^ks3$/, 7, 9],
  [/^(ks4|gcse)$/, 10, 11],
  [/^(ks5|(sixth|6th)form|post16|alevels?)$/, 12, 13],
  [/^infants?$/, 0, 2],
  [/^primary$/, 0, 6],
  [/^secondary$/, 7, 11],
  [/^(all|any)(years|ages)?$/, 0, LAST_YEAR],
];

// What Excel makes of 7-11: 07-Nov, Jul-11, 07/11/2026, or a cell that holds the date itself.
const A_DATE = /^(\d+[- ])?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)([- ]\d+)?$|\d{4}/i;

/** A bare number is a key stage if it follows one, as in "KS3/4". */
function spanOf(key, afterKeyStage) {
  const name = afterKeyStage && /^[1-5]$/.test(key) ? `ks${key}` : key;
  const year = Number(/^(?:y|yrs?|years?|yeargroups?)?(\d+)$/.exec(name)?.[1]);
  return year <= LAST_YEAR ? [year, year] : STAGES.find(([pattern]) => pattern.test(name))?.slice(1);
}

/**
 * The year groups that a cell lists, as `known`, and its parts that are none, as `unknown`. It is `dated` if a
 * spreadsheet has turned it into a date.
 */
export function readYearGroups(typed) {
  if (A_DATE.test(typed)) return { known: [], unknown: [], dated: true };
  const parts = typed
    .replace(/key ?stages?/gi, 'KS')
    .replace(/\b(post|a|sixth|6th)-/gi, '$1 ')
    .replace(/\.0+\b/g, '')
    .split(/[,;/|+&\n]|\band\b|(?<=\d)[ .](?=[\dky])/i);

  const [known, unknown] = [new Set(), []];
  let afterKeyStage = false;
  for (const part of parts.filter(squashed)) {
    const ends = part.split(/\p{Pd}|\bto\b/iu).map((end) => {
      const key = squashed(end);
      if (/\D/.test(key)) afterKeyStage = key.startsWith('ks');
      return spanOf(key, afterKeyStage);
    });
    const [first, last] = [ends[0]?.[0], ends.at(-1)?.[1]];
    if (ends.length <= 2 && first <= last) for (let year = first; year <= last; year++) known.add(year);
    else unknown.push(part.trim());
  }
  return { known: [...known].sort((a, b) => a - b), unknown };
}
