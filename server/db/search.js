import { sql } from 'kysely';

const plain = (text) => text.normalize('NFD').toLowerCase().replace(/\p{M}/gu, '');

/**
 * A name without case, accents or punctuation, and with one spelling of "saint" and of "and". Names are stored this
 * way, so a change here needs a migration.
 */
export const searchable = (name) =>
  plain(name)
    .replace(/\b(saint|st)\b(?!['’])/g, ' st ')
    .replaceAll('&', ' and ')
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

const wordsIn = (typed) =>
  plain(typed)
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [''];

function holds(text, word) {
  const stored = typeof text === 'string' ? sql.ref(text) : text;
  const asTyped = sql`${stored} like ${`%${word}%`}`;
  const saintly = word.length > 1 && 'saint'.startsWith(word);
  return saintly ? sql`(${asTyped} or ' ' || ${stored} || ' ' like '% st %')` : asTyped;
}

/**
 * True where `where(isIn)` is for every word of `typed`. `isIn(text)` is true if the word is in that searchable() text,
 * which is a column's name, or SQL.
 */
export const forEveryWord = (typed, where) =>
  sql.join(
    [...new Set(wordsIn(typed ?? ''))].map((word) => where((text) => holds(text, word))),
    sql` and `,
  );

/** True where `text` holds every word of `typed`, so that "saint marys" finds "St. Mary’s". */
export const containsWords = (text, typed) => forEveryWord(typed, (isIn) => isIn(text));
