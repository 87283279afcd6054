import { sql } from 'kysely';
import { SCHOOL_TYPES } from '../../rules/catalogue.js';
import { findPostcode } from '../../rules/postcodes.js';
import { countOf } from '../../rules/wording.js';
import { digest } from '../accounts/secrets.js';
import { all } from '../db/queries.js';
import { importInUse, placeOfPostcode } from '../places/lookup.js';
import { isSameSchool, mayBeSameSchool, spellingsOf, stemOf } from '../schools/likeness.js';
import { addSchools } from '../schools/schools.js';

const OR_BY_HAND = 'give its Latitude and Longitude';

/** Teachers are given directions to a school, so it is never placed roughly. */
async function place(ctx, { form, faults }) {
  const postcode = findPostcode(form.address);
  const found = postcode && (await placeOfPostcode(ctx, postcode));
  if (found) Object.assign(form, { lat: found.lat, lng: found.lng });
  else if (!postcode) faults.push(`It cannot be placed on the map. Give its whole postcode, or ${OR_BY_HAND}`);
  else if (await importInUse(ctx)) faults.push(`${postcode} is not in the postcode list. Check it, or ${OR_BY_HAND}`);
  else faults.push(`${postcode} cannot be placed, as no postcodes are loaded. Use its row from GIAS, or ${OR_BY_HAND}`);
}

function pointOut(entry, twin, surely) {
  const where = twin.row ? `in row ${twin.row}` : `which is ${twin.archived_at ? 'archived' : 'here already'}`;
  entry.existing = !twin.row;
  if (!surely)
    entry.faults.push(`It is probably ${twin.name}, ${twin.address}, ${where}. If it is not, use Add a school`);
  else if (twin.row) entry.faults.push(`It repeats row ${twin.row}`);
  else if (twin.archived_at) entry.faults.push('It is here already, but archived. Restore it from its page');
}

/** Each school keeps a key made from its row, so that the row is known again after the school has been edited. */
export async function schoolImporter(ctx) {
  const [byStem, byKey] = [new Map(), new Map()];
  function remember(school) {
    const stem = stemOf(school);
    if (!byStem.has(stem)) byStem.set(stem, []);
    byStem.get(stem).push(school);
    byKey.set(school.idempotency_key, school);
  }
  (await all(ctx, sql`select * from schools`)).forEach(remember);

  async function judge(entry) {
    const { form, row } = entry;
    const spellings = spellingsOf(form);
    form.idempotency_key = digest(`${spellings.search_name}\n${spellings.search_address}`);
    const namesakes = byStem.get(stemOf(spellings)) ?? [];
    const same = byKey.get(form.idempotency_key) ?? namesakes.find((known) => isSameSchool(spellings, known));
    if (same) return pointOut(entry, same, true);

    if (form.lat === undefined) await place(ctx, entry);
    if (entry.faults.length) return undefined;
    const school = { ...form, ...spellings, row };
    const alike = namesakes.find((known) => mayBeSameSchool(school, known));
    return alike ? pointOut(entry, alike, false) : remember(school);
  }

  return {
    async judge(entries) {
      for (const entry of entries) await judge(entry);
    },
    async store(tx, entries) {
      const keys = tx.anyOf(entries.map(({ form }) => form.idempotency_key));
      const stored = await all(tx, sql`select idempotency_key as key from schools where idempotency_key ${keys}`);
      const fresh = entries.filter(({ form }) => !stored.some(({ key }) => key === form.idempotency_key));
      await addSchools(
        tx,
        fresh.map(({ form }) => form),
      );
      return fresh;
    },
    describe: (form) => ({ detail: `${SCHOOL_TYPES[form.type]} · ${form.address}` }),
    notesOn(_added, entries) {
      const closed = entries.filter((entry) => entry.closed).length;
      return closed ? [`${countOf(closed, 'closed school')} ${closed > 1 ? 'are' : 'is'} left out.`] : [];
    },
  };
}
