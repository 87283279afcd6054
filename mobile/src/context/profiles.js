import { isSame } from '@/helpers/merging';

/** What the Preferences form edits. Favourites are saved apart, and an area's id does not outlast a save. */
export const preferencesOf = ({ favourite_schools: _schools, favourite_school_ids: _ids, ...profile }) => ({
  ...profile,
  subjects: [...profile.subjects].sort(),
  year_groups: [...profile.year_groups].sort((a, b) => a - b),
  preferred_areas: profile.preferred_areas.map(({ id: _id, ...area }) => area),
});

export async function profileIfSaved(sent, get, path = '/me/profile') {
  const profile = await get(path);
  const saved = preferencesOf(profile);
  return isSame(saved, { ...saved, ...preferencesOf(sent), revision: saved.revision }) && profile;
}
