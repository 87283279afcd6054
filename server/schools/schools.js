import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { digest } from '../accounts/secrets.js';
import { all, bit, first, page } from '../db/queries.js';
import { containsWords } from '../db/search.js';
import { conflict, found, refuseIfStale } from '../errors.js';
import { followCovers } from '../jobs/follow-ups.js';
import { changeSchool, describeSchool } from '../jobs/school-changes.js';
import { currentGraph } from '../travel/graph.js';
import { spellingsOf } from './likeness.js';

const NAME_AND_PLACE = sql`(search_name || ' ' || search_address || ' ' || search_postcode)`;

export const schoolRow = async (ctx, id) =>
  found(await first(ctx, sql`select * from schools where id = ${id}`), 'school');

/** Those found by name come before those found by address, so that "high" is not led by the High Street. */
export const listSchools = (ctx, { search, archived, ...query }) =>
  page(
    ctx,
    sql`select id, name, search_name, type, address, lat, lng, revision, archived_at,
        1 - ${bit(containsWords('search_name', search))} as by_address
      from schools where archived_at is ${archived ? sql`not null` : sql`null`} and ${containsWords(NAME_AND_PLACE, search)}`,
    { ...query, order: { by_address: 'integer', search_name: 'text', id: 'text' } },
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

const contactColumns = (contact) => ({ ...contact, confirmations: Number(Boolean(contact.confirmations)) });

const contactRows = (school_id, contacts = []) =>
  contacts.map((contact) => ({ id: newId(), school_id, ...contactColumns(contact) }));

async function replaceContacts(tx, school_id, contacts) {
  if (!contacts) return;
  await tx.db.deleteFrom('school_contacts').where('school_id', '=', school_id).execute();
  await tx.insertMany('school_contacts', contactRows(school_id, contacts));
}

const columnsOf = ({ contacts: _contacts, revision: _revision, ...form }) => ({ ...form, ...spellingsOf(form) });

/** Whether saving `form` would leave the school as it is, as a repeat after a lost reply does. */
async function alreadySays(ctx, school, { contacts, revision: _revision, ...form }) {
  const stored = await rowsOf(ctx, 'school_contacts', school.id);
  const typed = contacts?.map((contact, index) => ({ ...stored[index], ...contactColumns(contact) })) ?? stored;
  return isDeepStrictEqual([{ ...school, ...form }, typed], [school, stored]);
}

/** Stores new schools, and returns their ids. */
export async function addSchools(tx, forms) {
  const schools = forms.map((form) => ({ id: newId(), ...form }));
  await tx.insertMany('schools', schools.map(columnsOf));
  await tx.insertMany(
    'school_contacts',
    schools.flatMap(({ id, contacts }) => contactRows(id, contacts)),
  );
  tx.publish({ type: 'desk' });
  return schools.map((school) => school.id);
}

/** Returns the school's id. A repeat with the same `key` returns the first one's, and makes nothing. */
export async function createSchool(tx, user, form, key) {
  await tx.lockRow('users', user.id);
  const idempotency_key = key ? digest(user.id + key) : null;
  const earlier = key && (await first(tx, sql`select * from schools where idempotency_key = ${idempotency_key}`));
  if (earlier && (await alreadySays(tx, earlier, form))) return earlier.id;
  if (earlier)
    throw conflict('already_added', 'This school was already added with other details. Edit it from Schools');

  const [id] = await addSchools(tx, [{ ...form, idempotency_key }]);
  return id;
}

async function lockSchool(tx, id) {
  await tx.lockRow('schools', id);
  return schoolRow(tx, id);
}

/** A contact that is sent without `confirmations` keeps what their address has. */
async function withMarksKept(ctx, id, form) {
  const stored = await rowsOf(ctx, 'school_contacts', id);
  const isMarked = ({ email }) => stored.some((contact) => contact.confirmations && contact.email === email);
  const contacts = form.contacts?.map((each) => ({ ...each, confirmations: each.confirmations ?? isMarked(each) }));
  return { ...form, contacts };
}

/** Returns whether the school has moved, which is the only edit that can change a match. */
export async function editSchool(tx, id, sent) {
  const school = await lockSchool(tx, id);
  const form = await withMarksKept(tx, id, sent);
  if (await alreadySays(tx, school, form)) return false;
  refuseIfStale(form.revision, school.revision, 'Someone else has changed this school');

  const changes = (...columns) => columns.some((column) => school[column] !== form[column]);
  const moving = changes('lat', 'lng');
  async function save() {
    await reviseSchool(tx, id, columnsOf(form));
    await replaceContacts(tx, id, form.contacts);
    if (moving) await tx.db.deleteFrom('travel_estimates').where('school_id', '=', id).execute();
  }

  // With roads, alerts wait for the new road times, which may overturn a match on the estimate.
  if (moving) await changeSchool(tx, id, currentGraph(tx.config) ? 'none' : 'all', save);
  else if (changes('name', 'address')) await describeSchool(tx, id, save);
  else await save();
  // A contact who is newly marked, or whose address is mended, hears of the bookings to come. The rest know already.
  if (form.contacts?.some((contact) => contact.confirmations))
    await followCovers(tx, sql`school_id = ${id} and assigned_to is not null`);
  return moving;
}

/** An archived school is in no list and takes no new jobs. Those that it has stay as they are. */
export async function setArchived(tx, id, archived) {
  const school = await lockSchool(tx, id);
  if (archived !== Boolean(school.archived_at)) await reviseSchool(tx, id, { archived_at: archived ? tx.now() : null });
}
