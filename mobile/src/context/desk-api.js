import { isSame } from '@/helpers/merging';
import { api, change, paged, read, replacing, withId } from './api';

// What coordinators do with jobs.

/** A job starts and ends with no event to say so. */
export const BY_THE_CLOCK = { pollingInterval: 60_000 };

const JOBS = ['Desk', 'Job', 'Reach', 'People'];
const itsPage = replacing((job) => ['job', job.id]);

/** For a lost reply: the job, if it has changed since the write's author saw it and `isDone(job, argument)`. */
const landedIf = (isDone) => async (argument, get) => {
  const job = await get(withId('/jobs/:id', argument.id));
  return job.revision > (argument.params ?? argument).revision && isDone(job, argument) && job;
};

const wasReplaced = landedIf((job) => job.replaced_by);
const hasAllOf = (job, edit) =>
  Object.keys(edit).every((name) => name === 'revision' || !(name in job) || isSame(job[name], edit[name]));

const changeJob = (build, route, what, isDone) =>
  change(build, route, JOBS, { what, landed: landedIf(isDone), ...itsPage });

export const {
  useDeskJobsInfiniteQuery,
  usePreviewQuery,
  useLazyMisfitsQuery,
  useCreateJobMutation,
  useCheckEditMutation,
  useEditJobMutation,
  useCancelJobMutation,
  useReopenJobMutation,
  useEndJobMutation,
  useSplitRunMutation,
  useBookTeacherMutation,
  useReplaceHolderMutation,
  useAttachPlanMutation,
  useRemovePlanMutation,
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
      transformResponse: ({ items }, _meta, { user_id }) => items.find((row) => row.user_id === user_id)?.misfits ?? [],
    }),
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
    attachPlan: changeJob(
      build,
      'POST /coordinator/jobs/:id/lesson-plan',
      'The lesson plan',
      (job) => job.lesson_plan_path,
    ),
    removePlan: changeJob(
      build,
      'DELETE /coordinator/jobs/:id/lesson-plan',
      'The plan’s removal',
      (job) => !job.lesson_plan_path,
    ),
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
