import { isSame } from '@/helpers/merging';
import { api, change, paged, read, replacing, withId } from './api';

// What coordinators do with jobs.

/** A job starts and ends with no event to say so. */
export const BY_THE_CLOCK = { pollingInterval: 60_000 };

const JOBS = ['Desk', 'Job', 'Reach', 'People', 'Schools', 'Timesheets'];
const itsPage = replacing((job) => ['job', job.id]);

/** For a lost reply: the job, if it has changed since the write's author saw it and `isDone(job, argument)`. */
const landedIf = (isDone) => async (argument, get) => {
  const job = await get(withId('/jobs/:id', argument.id));
  return job.revision > argument.revision && isDone(job, argument) && job;
};

const wasReplaced = landedIf((job) => job.replaced_by);
const hasAllOf = (job, edit) =>
  Object.keys(edit).every((name) => name.endsWith('revision') || !(name in job) || isSame(job[name], edit[name]));

const changeJob = (build, route, what, isDone) =>
  change(build, route, JOBS, { what, landed: landedIf(isDone), ...itsPage });

export const {
  useDeskJobsInfiniteQuery,
  usePreviewQuery,
  useMisfitsQuery,
  useLazyMisfitsQuery,
  useUsualTeachersQuery,
  useUploadPlanMutation,
  useCreateJobMutation,
  useCheckEditMutation,
  useEditJobMutation,
  useCancelJobMutation,
  useReopenJobMutation,
  useEndJobMutation,
  useSplitRunMutation,
  useBookTeacherMutation,
  useReplaceHolderMutation,
  useOpenToAllMutation,
  useExtendCoverMutation,
  useReachQuery,
  useReachGroupInfiniteQuery,
  useSaidNoMutation,
  useUnopenedInfiniteQuery,
  useMarkToldMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    deskJobs: paged(build, '/coordinator/jobs', ['Desk']),
    preview: read(build, (data) => ({ method: 'POST', url: '/coordinator/jobs/preview', data }), 'Desk'),
    misfits: build.query({
      query: (params) => ({ url: '/coordinator/teachers', params }),
      transformResponse: ({ items }, _meta, { user_id }) => items.find((row) => row.user_id === user_id)?.reasons ?? [],
    }),
    usualTeachers: read(build, (data) => ({ method: 'POST', url: '/coordinator/jobs/usual-teachers', data })),
    uploadPlan: change(build, 'POST /coordinator/lesson-plans', [], { repeatable: true }),
    createJob: change(build, 'POST /coordinator/jobs', ['Desk', 'People']),
    checkEdit: change(build, 'POST /coordinator/jobs/:id/check', [], { repeatable: true }),

    editJob: changeJob(build, 'PUT /coordinator/jobs/:id', 'Your edit', hasAllOf),
    cancelJob: changeJob(
      build,
      'POST /coordinator/jobs/:id/cancel',
      'The cancellation',
      (job) => job.status === 'cancelled',
    ),
    reopenJob: changeJob(
      build,
      'POST /coordinator/jobs/:id/reopen',
      'The reopening',
      (job) => job.status !== 'cancelled',
    ),
    endJob: changeJob(build, 'POST /coordinator/jobs/:id/end', 'The early end', (job) => job.status === 'completed'),
    splitRun: changeJob(build, 'POST /coordinator/jobs/:id/split', 'The split', (job) => !job.days),
    bookTeacher: changeJob(
      build,
      'POST /coordinator/jobs/:id/book',
      'The booking',
      (job, { user_id }) => job.teacher?.user_id === user_id,
    ),
    openToAll: changeJob(
      build,
      'POST /coordinator/jobs/:id/open-to-all',
      'The offer to everyone',
      (job) => !job.first_until,
    ),
    extendCover: change(build, 'POST /coordinator/jobs/:id/extend', JOBS),
    replaceHolder: change(build, 'POST /coordinator/jobs/:id/replace', JOBS, {
      what: 'The replacement',
      async landed(argument, get) {
        const old = await wasReplaced(argument, get);
        return old && get(withId('/jobs/:id', old.replaced_by));
      },
    }),

    reach: read(build, (id) => withId('/coordinator/jobs/:id/reach', id), 'Reach'),
    reachGroup: paged(build, '/coordinator/jobs/:id/reach/teachers', ['Reach']),
    saidNo: change(build, 'POST /coordinator/jobs/:id/said-no', JOBS, { repeatable: true }),
    unopened: paged(build, '/coordinator/unopened', ['Desk']),
    markTold: change(build, 'POST /coordinator/unopened/:id/told', ['Desk', 'Job'], { repeatable: true }),
  }),
});
