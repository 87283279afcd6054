import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { all, first, page } from '../db/queries.js';
import { containsWords, searchable } from '../db/search.js';
import { found } from '../errors.js';
import { rematch } from '../jobs/rematch.js';
import { currentGraph } from '../travel/graph.js';
import { roadTimesForSchool } from '../jobs/road-times.js';

const present = ({ search_name: _name, ...school }) => school;

export const schoolRow = async (ctx, id) =>
  found(await first(ctx, sql`select * from schools where id = ${id}`), 'school');

export const listSchools = (ctx, { search, ...query }) =>
  page(
    ctx,
    sql`select id, name, search_name, type, address, lat, lng from schools where ${containsWords('search_name', search)}`,
    {
      ...query,
      order: { search_name: 'text', id: 'text' },
      present,
    },
  );

export async function readSchool(ctx, user, id) {
  const school = present(await schoolRow(ctx, id));
  const rowsOf = (table) => all(ctx, sql`select * from ${sql.table(table)} where school_id = ${id} order by id`);
  const favourite = await first(
    ctx,
    sql`select 1 from favourite_schools where user_id = ${user.id} and school_id = ${id}`,
  );
  return {
    ...school,
    contacts: await rowsOf('school_contacts'),
    photos: (await rowsOf('school_photos')).map((photo) => `/photos/${photo.id}`),
    favourite: Boolean(favourite),
  };
}

async function replaceContacts(tx, school_id, contacts) {
  if (!contacts) return;
  await tx.db.deleteFrom('school_contacts').where('school_id', '=', school_id).execute();
  await tx.insertMany(
    'school_contacts',
    contacts.map((contact) => ({ id: newId(), school_id, ...contact })),
  );
}

const columnsOf = ({ contacts: _contacts, ...form }) => ({ ...form, search_name: searchable(form.name) });

export const createSchool = (ctx, form) =>
  ctx.write(async (tx) => {
    const id = newId();
    await tx.insertMany('schools', [{ id, ...columnsOf(form) }]);
    await replaceContacts(tx, id, form.contacts);
    return id;
  });

/** Moving a school changes who is in range of its open jobs. */
export async function editSchool(ctx, school_id, form) {
  const moved = await ctx.write(async (tx) => {
    await tx.lockMatching();
    const old = await schoolRow(tx, school_id);
    const moving = old.lat !== form.lat || old.lng !== form.lng;
    async function save() {
      await tx.db.updateTable('schools').set(columnsOf(form)).where('id', '=', school_id).execute();
      await replaceContacts(tx, school_id, form.contacts);
      if (moving) await tx.db.deleteFrom('travel_estimates').where('school_id', '=', school_id).execute();
    }
    // With roads, alerts wait for the new road times, which may overturn a match on the estimate.
    await (moving ? rematch(tx, { school_id }, currentGraph(tx.config) ? 'none' : 'all', save) : save());
    return moving;
  });
  if (moved) await roadTimesForSchool(ctx, school_id);
}
