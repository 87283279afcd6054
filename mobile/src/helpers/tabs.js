export const TABS = [
  { name: 'my-jobs', title: 'My jobs', icon: 'checkmark-circle', only: 'teacher', counts: 'due' },
  { name: 'availability', title: 'Availability', icon: 'calendar', only: 'teacher' },
  { name: 'queue', title: 'People', icon: 'people', only: 'coordinator', counts: 'applications' },
  { name: 'schools', title: 'Schools', icon: 'school', only: 'coordinator' },
  { name: 'jobs', title: 'Jobs', icon: 'briefcase', counts: 'jobs' },
  { name: 'preferences', title: 'Preferences', icon: 'options', only: 'teacher' },
  { name: 'timesheets', title: 'Timesheets', icon: 'time', only: 'coordinator', counts: 'timesheets' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];
