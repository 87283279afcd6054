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
  }),
});
