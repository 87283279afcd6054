import { sql } from 'kysely';
import { LIMITS } from '../../rules/limits.js';
import { all } from '../db/queries.js';
import { conflict, invalid, notFound } from '../errors.js';

export const favouritesOf = (ctx, userId) =>
  all(
    ctx,
    sql`select s.id, s.name from favourite_schools f join schools s on s.id = f.school_id
      where f.user_id = ${userId} order by s.search_name`,
  );

const areSchools = async (ctx, ids) =>
  (await all(ctx, sql`select id from schools where id ${ctx.anyOf(ids)}`)).length === ids.length;

export async function setFavourite(tx, user_id, school_id, favourite) {
  await tx.lockRow('users', user_id);
  if (!(await areSchools(tx, [school_id]))) throw notFound('school');
  const held = await favouritesOf(tx, user_id);
  if (held.some((school) => school.id === school_id) === favourite) return;

  if (favourite) {
    if (held.length >= LIMITS.favourites)
      throw conflict('too_many', `You can have at most ${LIMITS.favourites} favourites`);
    await tx.insertMany('favourite_schools', [{ user_id, school_id }]);
  } else {
    await sql`delete from favourite_schools where user_id = ${user_id} and school_id = ${school_id}`.execute(tx.db);
  }
  await sql`update teacher_profiles set revision = revision + 1 where user_id = ${user_id}`.execute(tx.db);
  tx.publish({ type: 'changed', user_ids: [user_id] });
}

export async function replaceFavourites(tx, user_id, ids) {
  if (!(await areSchools(tx, ids))) throw invalid({ favourite_school_ids: 'One of these schools could not be found' });
  await tx.db.deleteFrom('favourite_schools').where('user_id', '=', user_id).execute();
  await tx.insertMany(
    'favourite_schools',
    ids.map((school_id) => ({ user_id, school_id })),
  );
}
