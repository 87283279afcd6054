import { useWaitingQuery } from '@/context/account-api';
import { useMe } from './useMe';
import { useTimesheetsDue } from './useTimesheetsDue';

// A job comes to need someone as its start draws near, with no event to say so.
const RECOUNT_MS = 60_000;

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

/** This person's tabs, each with how many things are `waiting` in it. */
export function useTabs() {
  const { role } = useMe();
  const { data } = useWaitingQuery(undefined, { skip: role !== 'coordinator', pollingInterval: RECOUNT_MS });
  const counts = { ...data, due: useTimesheetsDue() };
  return TABS.filter(({ only = role }) => only === role).map((tab) => ({ ...tab, waiting: counts[tab.counts] }));
}
