import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { all, first } from '../db/queries.js';
import { conflict, invalid } from '../errors.js';
import { rematch } from '../jobs/rematch.js';
import { measureCatchments } from '../matching/rule.js';
import { placeOfPostcode } from '../places/lookup.js';
import { areSchools, favouritesOf } from './favourites.js';

const profileRow = (ctx, userId) => first(ctx, sql`select * from teacher_profiles where user_id = ${userId}`);

/** Before a first save, what the application already says. */
async function suggestedProfile(ctx, user_id) {
  const application = await first(ctx, sql`select postcode, subjects from applications where user_id = ${user_id}`);
  const home = application?.postcode && (await placeOfPostcode(ctx, application.postcode));
  return {
    user_id,
    revision: 1,
    subjects: JSON.parse(application?.subjects ?? '[]'),
    max_travel_min: 30,
    transport_mode: 'car',
    home_label: home?.label ?? null,
    home_lat: home?.lat ?? null,
    home_lng: home?.lng ?? null,
  };
}

export async function readProfile(ctx, userId) {
  const rowsOf = (table, columns, order) =>
    all(
      ctx,
      sql`select ${sql.raw(columns)} from ${sql.table(table)} where user_id = ${userId} order by ${sql.ref(order)}`,
    );
  const taught = async (column) =>
    (await rowsOf('teacher_lessons', `distinct ${column}`, column)).map((row) => row[column]);

  // The revision is read first, so that it is never newer than the lists that it is sent with.
  const profile = (await profileRow(ctx, userId)) ?? (await suggestedProfile(ctx, userId));
  const favourite_schools = await favouritesOf(ctx, userId);
  return {
    subjects: await taught('subject'),
    year_groups: await taught('year_group'),
    preferred_areas: await rowsOf('preferred_areas', 'id, label, lat, lng, radius_km', 'id'),
    favourite_school_ids: favourite_schools.map((school) => school.id),
    favourite_schools,
    ...profile,
  };
}

/**
 * `revision` rises with every change, and `saved_revision` is what it was after the last save of the form. A form that
 * leaves favourites out cannot undo a change to them, so only a later save makes it stale.
 */
function isStale({ revision, favourite_school_ids }, old) {
  if (!revision || !old) return false;
  return revision > old.revision || revision < (favourite_school_ids ? old.revision : old.saved_revision);
}

/** Lists that the form leaves out stay as they are. Changed preferences update the list of jobs without a push. */
export function saveProfile(tx, user_id, form) {
  const { subjects, year_groups, preferred_areas, favourite_school_ids, revision: _seen, ...fields } = form;
  const lists = {
    teacher_lessons: subjects.flatMap((subject) => year_groups.map((year_group) => ({ user_id, subject, year_group }))),
    preferred_areas: preferred_areas?.map((area) => ({ user_id, id: newId(), ...area })),
    favourite_schools: favourite_school_ids?.map((school_id) => ({ user_id, school_id })),
  };

  return rematch(tx, { user_id }, 'none', async () => {
    const old = await profileRow(tx, user_id);
    if (isStale(form, old)) throw conflict('changed', 'Your preferences were changed on another device');
    if (favourite_school_ids?.length && !(await areSchools(tx, favourite_school_ids))) {
      throw invalid({ favourite_school_ids: 'One of these schools could not be found' });
    }

    if (old?.home_lat !== fields.home_lat || old?.home_lng !== fields.home_lng) {
      await tx.db.deleteFrom('travel_estimates').where('user_id', '=', user_id).execute();
    }
    const revision = (old?.revision ?? 1) + 1;
    const columns = { ...fields, revision, saved_revision: revision };
    await tx.db
      .insertInto('teacher_profiles')
      .values({ user_id, ...columns })
      .onConflict((clash) => clash.column('user_id').doUpdateSet(columns))
      .execute();
    for (const [table, rows] of Object.entries(lists)) {
      if (!rows) continue;
      await tx.db.deleteFrom(table).where('user_id', '=', user_id).execute();
      await tx.insertMany(table, rows);
    }
    await measureCatchments(tx, [user_id]);
    tx.publish({ type: 'changed', user_ids: [user_id] });
  });
}
