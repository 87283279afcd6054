export const USUAL_TRAVEL = { max_travel_min: 30, transport_mode: 'car' };

const NEEDS = { subjects: 'subjects', year_groups: 'year groups', home: 'home' };

/** Which of subjects, year_groups and home a profile lacks. With any of them missing, no job can match. */
export function lacksOf({ subjects, year_groups, home_lat }) {
  const has = { subjects: subjects?.length, year_groups: year_groups?.length, home: home_lat };
  return Object.keys(NEEDS).filter((need) => !has[need]);
}

/** "no year groups or home". */
export const lackInWords = (lacks) =>
  `no ${lacks.map((need) => NEEDS[need]).join(', ')}`.replace(/, (?=[^,]*$)/, ' or ');
