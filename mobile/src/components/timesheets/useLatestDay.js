import { useJobTimesheetQuery } from '@/context/timesheet-api';

/** Follows a listed day, so that a sheet shows what a colleague or the teacher does while it is open. */
export function useLatestDay(listed) {
  const { currentData } = useJobTimesheetQuery(listed.job_id);
  return currentData?.version >= listed.version ? currentData : listed;
}
