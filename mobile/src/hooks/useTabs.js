import { useSelector } from 'react-redux';
import { useWaitingQuery } from '@/context/account-api';
import { itemsOf } from '@/context/api';
import { teacherApi } from '@/context/teacher-api';
import { useMe } from './useMe';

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

const finished = teacherApi.endpoints.myJobs.select({ segment: 'completed' });
const isDue = ({ timesheet }) => !timesheet || timesheet.status === 'queried';
const selectDue = (state) => itemsOf(finished(state).data).filter(isDue).length;

/** This person's tabs, each with how many things are `waiting` in it. */
export function useTabs() {
  const { role } = useMe();
  const { data } = useWaitingQuery(undefined, { skip: role !== 'coordinator', pollingInterval: RECOUNT_MS });
  const counts = { ...data, due: useSelector(selectDue) };
  return TABS.filter(({ only = role }) => only === role).map((tab) => ({ ...tab, waiting: counts[tab.counts] }));
}
