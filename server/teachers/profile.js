import { sql } from 'kysely';
import { profileForm } from '../../rules/forms.js';
import { findPostcode } from '../../rules/postcodes.js';
import { lacksOf, USUAL_TRAVEL } from '../../rules/profiles.js';
import { all, first } from '../db/queries.js';
import { checked, conflict } from '../errors.js';
import { rematch } from '../jobs/rematch.js';
import { placeOfPostcode } from '../places/lookup.js';
import { storeProfiles } from '../roster/profile-rows.js';
import { favouritesOf, replaceFavourites } from './favourites.js';

const BLANK = { revision: 1, subjects: '[]', year_groups: '[]', preferred_areas: '[]', ...USUAL_TRAVEL };
const NO_HOME = { home_label: null, home_lat: null, home_lng: null };

/** A home that is only a postcode gets its place, if that postcode has been imported. */
export async function withHomePlaced(ctx, profile) {
  const home = !profile.home_lat && profile.home_label && (await placeOfPostcode(ctx, profile.home_label));
  return home ? { ...profile, home_label: home.label, home_lat: home.lat, home_lng: home.lng } : profile;
}

/** A whole or partial profile, without favourites. */
export async function storedProfile(ctx, user_id) {
  const rowsOf = (table, columns, order) =>
    all(
      ctx,
      sql`select ${sql.raw(columns)} from ${sql.table(table)} where user_id = ${user_id} order by ${sql.ref(order)}`,
    );
  const taught = async (column) =>
    (await rowsOf('teacher_lessons', `distinct ${column}`, column)).map((row) => row[column]);

  // The revision is read first, so that it is never newer than the lists that it is sent with.
  const whole = await first(ctx, sql`select * from teacher_profiles where user_id = ${user_id}`);
  if (whole) {
    return {
      ...whole,
      subjects: await taught('subject'),
      year_groups: await taught('year_group'),
      preferred_areas: await rowsOf('preferred_areas', 'id, label, lat, lng, radius_km', 'id'),
    };
  }
  const partial = (await first(ctx, sql`select * from partial_profiles where user_id = ${user_id}`)) ?? BLANK;
  return {
    ...{ user_id, ...NO_HOME, ...partial, saved_revision: partial.revision },
    subjects: JSON.parse(partial.subjects),
    year_groups: JSON.parse(partial.year_groups),
    preferred_areas: JSON.parse(partial.preferred_areas),
  };
}

export async function readProfile(ctx, userId) {
  const profile = await withHomePlaced(ctx, await storedProfile(ctx, userId));
  const favourite_schools = await favouritesOf(ctx, userId);
  return { ...profile, favourite_schools, favourite_school_ids: favourite_schools.map((school) => school.id) };
}

/** Gives a newly approved teacher what their application says, unless they have taught here before. */
export async function startProfile(tx, user_id, { subjects, postcode }) {
  const old = await storedProfile(tx, user_id);
  if (!old.subjects.length) await storeProfiles(tx, [{ ...old, subjects, home_label: old.home_label ?? postcode }]);
}

/**
 * `revision` rises with every change, and `saved_revision` is what it was after the last save of the form. A form that
 * leaves favourites out cannot undo a change to them, so only a later save makes it stale.
 */
function isStale({ revision, favourite_school_ids }, old) {
  if (!revision) return false;
  return revision > old.revision || revision < (favourite_school_ids ? old.revision : old.saved_revision);
}

/**
 * What the form leaves out stays as it is, and a whole profile stays whole. Changed preferences update the list of jobs
 * without a push. Returns the profile as it was.
 */
export async function saveProfile(tx, user_id, form) {
  let old;
  await rematch(tx, { user_id }, 'none', async () => {
    old = await storedProfile(tx, user_id);
    if (isStale(form, old)) throw conflict('changed', 'These preferences have been changed elsewhere');
    const moved = form.home_lat !== undefined || (form.home_label ?? old.home_label) !== old.home_label;
    const profile = await withHomePlaced(tx, { ...old, ...(moved && NO_HOME), ...form, revision: old.revision + 1 });
    if (lacksOf(profile).length && !lacksOf(old).length) checked(profileForm, profile);

    if (old.home_lat !== profile.home_lat || old.home_lng !== profile.home_lng) {
      await tx.db.deleteFrom('travel_estimates').where('user_id', '=', user_id).execute();
    }
    if (form.favourite_school_ids) await replaceFavourites(tx, user_id, form.favourite_school_ids);
    await storeProfiles(tx, [profile]);
    tx.publish({ type: 'changed', user_ids: [user_id] });
  });
  return old;
}

/** For when postcodes have been imported: places the homes that had no place or a rough one, and counts those. */
export async function placeHomes(ctx) {
  const waiting = sql`select user_id, revision, home_label from partial_profiles
      where home_lat is null or home_label like 'Near %'
    union all select user_id, revision, home_label from teacher_profiles where home_label like 'Near %'`;
  let placed = 0;
  for (const { user_id, revision, home_label } of await all(ctx, waiting)) {
    const form = await withHomePlaced(ctx, { revision, home_label: findPostcode(home_label ?? '') });
    if (!form.home_lat) continue;
    await ctx
      .write((tx) => saveProfile(tx, user_id, form))
      .then(
        () => placed++,
        (error) => error.code === 'changed' || Promise.reject(error),
      );
  }
  return placed;
}
