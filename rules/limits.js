export const LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  documents: 5,
  photos: 10,
  contacts: 20,
  areas: 5,
  favourites: 200,
  shortText: 200,
  longText: 5000,
  calendarDays: 90,
  runDays: 60,
  jobDaysAhead: 400,
  holidays: 200,
  holidayDays: 100,
  reapplyDays: 90,
  draftDays: 90,
  breakMinutes: 120,
};

export const FILE_TOO_LARGE = 'File must be under 10 MB';
export const NO_DOCUMENTS = 'Add at least one document';
