import { api, change, paged, read } from './api';

// Timesheets and feedback.

export const {
  useTimesheetsInfiniteQuery,
  useDecideTimesheetMutation,
  useSubmitTimesheetMutation,
  useEditTimesheetMutation,
  useLeaveFeedbackMutation,
  useDeletionWarningsQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    timesheets: paged(build, '/coordinator/timesheets', ['Desk']),
    decideTimesheet: change(build, 'POST /coordinator/timesheets/:id/decision', ['Desk']),
    submitTimesheet: change(build, 'POST /timesheets', ['Mine', 'Job']),
    editTimesheet: change(build, 'PUT /timesheets/:id', ['Mine', 'Job']),
    leaveFeedback: change(build, 'POST /feedback', ['Mine', 'Job']),
    deletionWarnings: read(build, () => '/me/deletion'),
  }),
});
