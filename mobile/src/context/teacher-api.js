import { api, change, KEPT, paged, read, replacing, withId } from './api';
import { NOTICES } from './inbox-api';
import { profileIfSaved } from './profiles';

export const SEGMENTS = { upcoming: 'Upcoming', completed: 'Completed', history: 'History' };

async function jobIfRejected({ id }, get) {
  const job = await get(withId('/jobs/:id', id));
  return job.state === 'rejected' && job;
}

export const teacherApi = api.injectEndpoints({
  endpoints: (build) => ({
    profile: read(build, () => '/me/profile', 'Profile'),
    saveProfile: change(build, 'PUT /me/profile', ['Me', 'Matched'], {
      ...replacing(() => ['profile']),
      what: 'Your change of preferences',
      landed: profileIfSaved,
    }),
    availability: build.query({ query: () => '/me/availability', providesTags: ['Availability'], ...KEPT }),
    saveAvailability: change(build, 'PUT /me/availability', ['Matched', 'Inbox'], {
      ...replacing(() => ['availability']),
      repeatable: true,
    }),

    matchedJobs: paged(build, '/jobs/matched', ['Matched'], KEPT),
    myJobs: paged(build, '/jobs/mine', ['Mine'], KEPT),
    job: build.query({
      query: (id) => withId('/jobs/:id', id),
      providesTags: (job, _error, id) => [{ id }, ...(job?.days ?? [])].map((day) => ({ type: 'Job', id: day.id })),
    }),
    openJob: change(build, 'POST /jobs/:id/opened', ['Inbox', NOTICES], { repeatable: true }),
    acceptJob: change(build, 'POST /jobs/:id/accept'),
    rejectJob: change(build, 'POST /jobs/:id/reject', ['Job', 'Inbox'], {
      repeatable: true,
      what: 'Your rejection',
      landed: jobIfRejected,
    }),
  }),
});

export const {
  useProfileQuery,
  useSaveProfileMutation,
  useAvailabilityQuery,
  useSaveAvailabilityMutation,
  useMatchedJobsInfiniteQuery,
  useMyJobsInfiniteQuery,
  useJobQuery,
  useOpenJobMutation,
  useRejectJobMutation,
} = teacherApi;
