import { api, change, paged, read, withId } from './api';

// Timesheets and feedback.

export const {
  useTimesheetsInfiniteQuery,
  useHoursInfiniteQuery,
  useTeacherDaysInfiniteQuery,
  useJobTimesheetQuery,
  useSchoolFeedbackInfiniteQuery,
  useWeeklyHoursQuery,
  useApproveTogetherMutation,
  useDecideTimesheetMutation,
  useSubmitTimesheetMutation,
  useEditTimesheetMutation,
  useLeaveFeedbackMutation,
  useDeletionWarningsQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    timesheets: paged(build, '/coordinator/timesheets', ['Timesheets']),
    hours: paged(build, '/coordinator/hours', ['Timesheets']),
    teacherDays: paged(build, '/coordinator/teachers/:id/days', ['Timesheets']),
    jobTimesheet: read(build, (id) => withId('/coordinator/jobs/:id/timesheet', id), 'Timesheets'),
    schoolFeedback: paged(build, '/coordinator/schools/:id/feedback', ['Timesheets']),
    weeklyHours: read(build, () => '/me/hours', 'Mine'),
    approveTogether: change(build, 'POST /coordinator/timesheets/approve', ['Timesheets', 'Desk']),
    decideTimesheet: change(build, 'POST /coordinator/timesheets/:id/decision', ['Timesheets', 'Desk']),
    submitTimesheet: change(build, 'POST /timesheets', ['Mine', 'Job']),
    editTimesheet: change(build, 'PUT /timesheets/:id', ['Mine', 'Job']),
    leaveFeedback: change(build, 'POST /feedback', ['Mine', 'Job']),
    deletionWarnings: read(build, () => '/me/deletion', 'Mine'),
  }),
});
