import { useWaitingQuery } from '@/context/account-api';
import { TABS } from '@/helpers/tabs';
import { useMe } from './useMe';
import { useTimesheetsDue } from './useTimesheetsDue';

// A job comes to need someone as its start draws near, with no event to say so.
const RECOUNT_MS = 60_000;

/** This person's tabs, each with how many things are `waiting` in it. */
export function useTabs() {
  const { role } = useMe();
  const { data } = useWaitingQuery(undefined, { skip: role !== 'coordinator', pollingInterval: RECOUNT_MS });
  const counts = { ...data, due: useTimesheetsDue() };
  return TABS.filter(({ only = role }) => only === role).map((tab) => ({ ...tab, waiting: counts[tab.counts] }));
}
