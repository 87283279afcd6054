import { useHolidaysQuery } from '@/context/holiday-api';

const NONE = [];

/** They seldom change, and are fetched again whenever the live channel connects, so a calendar does not ask on opening. */
export const useHolidays = () => useHolidaysQuery(undefined, { refetchOnMountOrArgChange: false }).data?.items ?? NONE;
