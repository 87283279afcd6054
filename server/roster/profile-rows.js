import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { lacksOf, USUAL_TRAVEL } from '../../rules/profiles.js';
import { measureCatchments } from '../matching/rule.js';

// A whole profile is in teacher_profiles, where matching finds it. Until then it is in partial_profiles.

const TABLES = ['teacher_profiles', 'partial_profiles', 'teacher_lessons', 'preferred_areas'];

function rowsOf(profile) {
  const { user_id, revision, subjects = [], year_groups = [], preferred_areas = [] } = profile;
  const columns = {
    user_id,
    revision,
    max_travel_min: profile.max_travel_min ?? USUAL_TRAVEL.max_travel_min,
    transport_mode: profile.transport_mode ?? USUAL_TRAVEL.transport_mode,
    home_label: profile.home_label || null,
    home_lat: profile.home_lat ?? null,
    home_lng: profile.home_lng ?? null,
  };
  const teacher_lessons = subjects.flatMap((subject) =>
    year_groups.map((year_group) => ({ user_id, subject, year_group })),
  );
  const areas = preferred_areas.map(({ id = newId(), ...area }) => ({ ...area, user_id, id }));
  if (!lacksOf(profile).length) {
    return { teacher_lessons, preferred_areas: areas, teacher_profiles: { ...columns, saved_revision: revision } };
  }
  const lists = {
    subjects: JSON.stringify(subjects),
    year_groups: JSON.stringify(year_groups),
    preferred_areas: JSON.stringify(areas),
  };
  return { teacher_lessons, partial_profiles: { ...columns, ...lists } };
}

/** Stores any number of `{user_id, revision, ...fields}`, each in place of whatever profile that teacher had. */
export async function storeProfiles(tx, profiles) {
  const ids = profiles.map((profile) => profile.user_id);
  const rows = profiles.map(rowsOf);
  for (const table of TABLES) {
    await sql`delete from ${sql.table(table)} where user_id ${tx.anyOf(ids)}`.execute(tx.db);
    await tx.insertMany(
      table,
      rows.flatMap((each) => each[table] ?? []),
    );
  }
  await measureCatchments(tx, ids);
}
