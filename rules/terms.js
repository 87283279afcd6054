/** What a teacher agrees to by accepting, and so what decides who matches. A change to any makes a new version. */
export const TERMS = [
  'school_id',
  'subject',
  'year_group',
  'last_year_group',
  'date',
  'slot',
  'start_time',
  'end_time',
];
