import { sql } from 'kysely';

/** A name without case, accents or punctuation, so that "st marys" finds "St. Mary’s". */
export const searchable = (name) =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

/** True where a column of searchable() names holds every word of `typed`. */
export function containsWords(column, typed) {
  const words = searchable(typed ?? '').split(' ');
  return sql.join(
    words.map((word) => sql`${sql.ref(column)} like ${`%${word}%`}`),
    sql` and `,
  );
}
