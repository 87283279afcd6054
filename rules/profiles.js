import { TRANSPORT_MODES, YEAR_GROUPS } from './catalogue.js';

export const INVITATION_DAYS = 14;
export const INVITATION_MINUTES = INVITATION_DAYS * 24 * 60;

export const USUAL_TRAVEL = { max_travel_min: 30, transport_mode: 'car' };

const NEEDS = { subjects: 'subjects', year_groups: 'year groups', home: 'home', days: 'free days' };

/** Which of subjects, year_groups and home a profile lacks. With any of them missing, no job can match. */
export function lacksOf({ subjects, year_groups, home_lat }) {
  const has = { subjects: subjects?.length, year_groups: year_groups?.length, home: home_lat };
  return Object.keys(has).filter((need) => !has[need]);
}

/** "no year groups or home". */
export const lackInWords = (lacks) =>
  `no ${lacks.map((need) => NEEDS[need]).join(', ')}`.replace(/, (?=[^,]*$)/, ' or ');

/** "Reception to Year 2, Year 7". */
export function yearsInWords(years) {
  const sorted = [...years].sort((a, b) => a - b);
  const lasts = sorted.filter((year) => !years.includes(year + 1));
  return sorted
    .filter((year) => !years.includes(year - 1))
    .map((first, index) => [...new Set([first, lasts[index]])].map((year) => YEAR_GROUPS[year]).join(' to '))
    .join(', ');
}

/** Each part of a profile under its title, and empty if it is not known. */
export const profileInWords = ({ home_label, home_lat, home_lng, preferred_areas = [], ...profile }) => ({
  Subjects: [...profile.subjects].sort().join(', '),
  'Year groups': yearsInWords(profile.year_groups),
  Home: home_label ?? (home_lat ? `${home_lat}, ${home_lng}` : ''),
  Travel: `${TRANSPORT_MODES[profile.transport_mode]}, up to ${profile.max_travel_min} min`,
  'Preferred areas': preferred_areas.map((area) => `${area.label} (${area.radius_km} km)`).join(', '),
});

/** The groups that the list of teachers can be narrowed to. */
export const TEACHER_GROUPS = {
  not_signed_in: 'Not signed in yet',
  cannot_match: 'Cannot match',
  no_checks: 'No checks recorded',
  running_out: 'Clearance running out',
  paused: 'Paused',
  withdrawn: 'Withdrawn',
};
