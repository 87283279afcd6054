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

/**
 * True where searchable() text holds every word of `typed`, so that "saint marys" finds "St. Mary’s". `text` is a
 * column's name, or SQL.
 */
export function containsWords(text, typed) {
  const stored = typeof text === 'string' ? sql.ref(text) : text;
  function holds(word) {
    const asTyped = sql`${stored} like ${`%${word}%`}`;
    const saintly = word.length > 1 && 'saint'.startsWith(word);
    return saintly ? sql`(${asTyped} or ' ' || ${stored} || ' ' like '% st %')` : asTyped;
  }
  return sql.join(wordsIn(typed ?? '').map(holds), sql` and `);
}
