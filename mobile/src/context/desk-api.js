import { api, change, paged, read, withId } from './api';

// What coordinators do.

const JOBS = ['Desk', 'Job', 'Reach'];

export const {
  useDeskJobsInfiniteQuery,
  useCreateJobMutation,
  useEditJobMutation,
  useCancelJobMutation,
  useReopenJobMutation,
  useEndJobMutation,
  useAttachPlanMutation,
  useRemovePlanMutation,
  useReachQuery,
  useReachGroupInfiniteQuery,
  useUnopenedInfiniteQuery,
  useMarkToldMutation,
  useApplicationsInfiniteQuery,
  useReviewQuery,
  useDecideApplicationMutation,
  useMakePasswordLinkMutation,
  useTimesheetsInfiniteQuery,
  useDecideTimesheetMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    deskJobs: paged(build, '/coordinator/jobs', ['Desk']),
    createJob: change(build, 'POST /coordinator/jobs', ['Desk']),
    editJob: change(build, 'PUT /coordinator/jobs/:id', JOBS),
    cancelJob: change(build, 'POST /coordinator/jobs/:id/cancel', JOBS),
    reopenJob: change(build, 'POST /coordinator/jobs/:id/reopen', JOBS),
    endJob: change(build, 'POST /coordinator/jobs/:id/end', JOBS),
    attachPlan: change(build, 'POST /coordinator/jobs/:id/lesson-plan', ['Job']),
    removePlan: change(build, 'DELETE /coordinator/jobs/:id/lesson-plan', ['Job']),

    reach: read(build, (id) => withId('/coordinator/jobs/:id/reach', id), 'Reach'),
    reachGroup: paged(build, '/coordinator/jobs/:id/reach/teachers', ['Reach']),
    unopened: paged(build, '/coordinator/unopened', ['Desk']),
    markTold: change(build, 'POST /coordinator/unopened/:id/told', ['Desk']),

    applications: paged(build, '/coordinator/applications', ['Desk']),
    review: read(build, (id) => withId('/coordinator/applications/:id', id), 'Desk'),
    decideApplication: change(build, 'POST /coordinator/applications/:id/decision', ['Desk']),
    makePasswordLink: change(build, 'POST /coordinator/password-links'),

    timesheets: paged(build, '/coordinator/timesheets', ['Desk']),
    decideTimesheet: change(build, 'POST /coordinator/timesheets/:id/decision', ['Desk']),
  }),
});
