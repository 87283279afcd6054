import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { findPostcode } from '../../rules/postcodes.js';
import { digest } from '../accounts/secrets.js';
import { all, first, page } from '../db/queries.js';
import { containsWords, searchable } from '../db/search.js';
import { conflict, found, refuseIfStale } from '../errors.js';
import { changeSchool } from '../jobs/school-changes.js';
import { currentGraph } from '../travel/graph.js';

const NAME_AND_POSTCODE = sql`(search_name || ' ' || search_postcode)`;

export const schoolRow = async (ctx, id) =>
  found(await first(ctx, sql`select * from schools where id = ${id}`), 'school');

export const listSchools = (ctx, { search, archived, ...query }) =>
  page(
    ctx,
    sql`select id, name, search_name, type, address, lat, lng, revision, archived_at from schools
      where archived_at is ${archived ? sql`not null` : sql`null`} and ${containsWords(NAME_AND_POSTCODE, search)}`,
    { ...query, order: { search_name: 'text', id: 'text' } },
  );

const rowsOf = (ctx, table, id) => all(ctx, sql`select * from ${sql.table(table)} where school_id = ${id} order by id`);

export async function readSchool(ctx, user, id) {
  const school = await schoolRow(ctx, id);
  const favourite = await first(
    ctx,
    sql`select 1 from favourite_schools where user_id = ${user.id} and school_id = ${id}`,
  );
  return {
    ...school,
    contacts: await rowsOf(ctx, 'school_contacts', id),
    photos: (await rowsOf(ctx, 'school_photos', id)).map((photo) => `/photos/${photo.id}`),
    favourite: Boolean(favourite),
  };
}

/** Every change to a school goes through here, so that each has a revision of its own. */
export async function reviseSchool(tx, id, columns) {
  await tx.db
    .updateTable('schools')
    .set({ ...columns, revision: sql`revision + 1` })
    .where('id', '=', id)
    .execute();
  tx.publish({ type: 'desk' });
}

async function replaceContacts(tx, school_id, contacts) {
  if (!contacts) return;
  await tx.db.deleteFrom('school_contacts').where('school_id', '=', school_id).execute();
  await tx.insertMany(
    'school_contacts',
    contacts.map((contact) => ({ id: newId(), school_id, ...contact })),
  );
}

const columnsOf = ({ contacts: _contacts, revision: _revision, ...form }) => ({
  ...form,
  search_name: searchable(form.name),
  search_postcode: findPostcode(form.address)?.replace(' ', '').toLowerCase() ?? '',
});

/** Whether saving `form` would leave the school as it is, as a repeat after a lost reply does. */
async function alreadySays(ctx, school, { contacts, revision: _revision, ...form }) {
  const stored = await rowsOf(ctx, 'school_contacts', school.id);
  const typed = contacts?.map((contact, index) => ({ ...stored[index], ...contact })) ?? stored;
  return isDeepStrictEqual([{ ...school, ...form }, typed], [school, stored]);
}

/** Returns the school's id. A repeat with the same `key` returns the first one's, and makes nothing. */
export async function createSchool(tx, user, form, key) {
  await tx.lockRow('users', user.id);
  const idempotency_key = key ? digest(user.id + key) : null;
  const earlier = key && (await first(tx, sql`select * from schools where idempotency_key = ${idempotency_key}`));
  if (earlier && (await alreadySays(tx, earlier, form))) return earlier.id;
  if (earlier)
    throw conflict('already_added', 'This school was already added with other details. Edit it from Schools');

  const id = newId();
  await tx.insertMany('schools', [{ id, idempotency_key, ...columnsOf(form) }]);
  await replaceContacts(tx, id, form.contacts);
  tx.publish({ type: 'desk' });
  return id;
}

async function lockSchool(tx, id) {
  await tx.lockMatching();
  await tx.lockRow('schools', id);
  return schoolRow(tx, id);
}

/** Returns whether the school has moved, which changes who is in range of its open jobs. */
export async function editSchool(tx, id, form) {
  const school = await lockSchool(tx, id);
  if (await alreadySays(tx, school, form)) return false;
  refuseIfStale(form.revision, school.revision, 'Someone else has changed this school');

  const moving = school.lat !== form.lat || school.lng !== form.lng;
  // With roads, alerts wait for the new road times, which may overturn a match on the estimate.
  await changeSchool(tx, id, moving && !currentGraph(tx.config) ? 'all' : 'none', async () => {
    await reviseSchool(tx, id, columnsOf(form));
    await replaceContacts(tx, id, form.contacts);
    if (moving) await tx.db.deleteFrom('travel_estimates').where('school_id', '=', id).execute();
  });
  return moving;
}

/** An archived school is in no list and takes no new jobs. Those that it has stay as they are. */
export async function setArchived(tx, id, archived) {
  const school = await lockSchool(tx, id);
  if (archived !== Boolean(school.archived_at)) await reviseSchool(tx, id, { archived_at: archived ? tx.now() : null });
}
