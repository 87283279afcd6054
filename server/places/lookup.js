import { sql } from 'kysely';
import { readPostcode } from '../../rules/postcodes.js';
import { first } from '../db/queries.js';

const IN_USE = sql`(select max(generation) from postcode_imports where finished_at is not null)`;

/** The last import that finished, or undefined while no postcodes are loaded. */
export const importInUse = (ctx) => first(ctx, sql`select * from postcode_imports where generation = ${IN_USE}`);

/** Gives `{label, lat, lng}`, or undefined if `text` is no postcode or is not in the table. */
export async function placeOfPostcode(ctx, text) {
  const postcode = readPostcode(text);
  return (
    postcode &&
    first(
      ctx,
      sql`select postcode as label, lat, lng from postcodes where generation = ${IN_USE} and postcode = ${postcode}`,
    )
  );
}
