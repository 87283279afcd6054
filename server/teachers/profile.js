import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { LIMITS } from '../../rules/limits.js';
import { applicationOf } from '../applications/applications.js';
import { all, first } from '../db/queries.js';
import { conflict, invalid } from '../errors.js';
import { measureCatchments } from '../matching/rule.js';
import { rematch } from '../jobs/rematch.js';
import { placeOfPostcode } from '../places/lookup.js';
import { schoolRow } from '../schools/schools.js';
import { roadTimesForTeacher } from '../jobs/road-times.js';

const profileRow = (ctx, userId) =>
  first(
    ctx,
    sql`select user_id, max_travel_min, transport_mode, home_label, home_lat, home_lng
      from teacher_profiles where user_id = ${userId}`,
  );

/** Before a first save, what the application already says. */
async function suggestedProfile(ctx, user_id) {
  const application = await applicationOf(ctx, user_id);
  const home = application?.postcode && (await placeOfPostcode(ctx, application.postcode));
  return {
    user_id,
    subjects: JSON.parse(application?.subjects ?? '[]'),
    max_travel_min: 30,
    transport_mode: 'car',
    home_label: home?.label ?? null,
    home_lat: home?.lat ?? null,
    home_lng: home?.lng ?? null,
  };
}

export async function readProfile(ctx, user) {
  const rowsOf = (table, columns, order) =>
    all(
      ctx,
      sql`select ${sql.raw(columns)} from ${sql.table(table)} where user_id = ${user.id} order by ${sql.ref(order)}`,
    );
  const taught = async (column) =>
    (await rowsOf('teacher_lessons', `distinct ${column}`, column)).map((row) => row[column]);

  const favourite_schools = await all(
    ctx,
    sql`select s.id, s.name from favourite_schools f join schools s on s.id = f.school_id
      where f.user_id = ${user.id} order by s.search_name`,
  );
  return {
    subjects: await taught('subject'),
    year_groups: await taught('year_group'),
    preferred_areas: await rowsOf('preferred_areas', 'id, label, lat, lng, radius_km', 'id'),
    favourite_school_ids: favourite_schools.map((school) => school.id),
    favourite_schools,
    ...((await profileRow(ctx, user.id)) ?? (await suggestedProfile(ctx, user.id))),
  };
}

/** Lists that the form leaves out stay as they are. Changed preferences update the list of jobs without a push. */
export async function saveProfile(ctx, user, form) {
  const { subjects, year_groups, preferred_areas, favourite_school_ids, ...columns } = form;
  const user_id = user.id;
  const lists = {
    teacher_lessons: subjects.flatMap((subject) => year_groups.map((year_group) => ({ user_id, subject, year_group }))),
    preferred_areas: preferred_areas?.map((area) => ({ user_id, id: newId(), ...area })),
    favourite_schools: favourite_school_ids?.map((school_id) => ({ user_id, school_id })),
  };

  async function save(tx) {
    const ids = favourite_school_ids ?? [];
    const known = await all(tx, sql`select id from schools where id ${tx.anyOf(ids)}`);
    if (known.length < ids.length) throw invalid({ favourite_school_ids: 'One of these schools could not be found' });

    const old = await profileRow(tx, user_id);
    if (old?.home_lat !== columns.home_lat || old?.home_lng !== columns.home_lng) {
      await tx.db.deleteFrom('travel_estimates').where('user_id', '=', user_id).execute();
    }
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
  }

  await ctx.write((tx) => rematch(tx, { user_id }, 'none', () => save(tx)));
  await roadTimesForTeacher(ctx, user_id, { alert: 'none' });
}

export const setFavourite = (ctx, user, school_id, favourite) =>
  ctx.write(async (tx) => {
    await schoolRow(tx, school_id);
    const row = { user_id: user.id, school_id };
    await tx.db
      .deleteFrom('favourite_schools')
      .where((eb) => eb.and(row))
      .execute();
    if (favourite) {
      const { held } = await first(tx, sql`select count(*) as held from favourite_schools where user_id = ${user.id}`);
      if (held >= LIMITS.favourites) throw conflict('too_many', `You can have at most ${LIMITS.favourites} favourites`);
      await tx.insertMany('favourite_schools', [row]);
    }
    tx.publish({ type: 'changed', user_ids: [user.id] });
  });
