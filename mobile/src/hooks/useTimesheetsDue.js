import { useMyJobs } from './useMyJobs';

/** How many of a teacher's timesheets are missing or queried. */
export const useTimesheetsDue = () => useMyJobs('completed').length;
