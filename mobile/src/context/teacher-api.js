import { api, change, KEPT, paged, read, replacing, withId } from './api';

export const SEGMENTS = { upcoming: 'Upcoming', completed: 'Completed', history: 'History' };

export const teacherApi = api.injectEndpoints({
  endpoints: (build) => ({
    profile: read(build, () => '/me/profile', 'Profile'),
    saveProfile: change(
      build,
      'PUT /me/profile',
      ['Me', 'Matched'],
      replacing(() => ['profile']),
    ),
    availability: read(build, () => '/me/availability', 'Availability'),
    saveAvailability: change(
      build,
      'PUT /me/availability',
      ['Matched', 'Inbox'],
      replacing(() => ['availability']),
    ),

    matchedJobs: paged(build, '/jobs/matched', ['Matched'], KEPT),
    myJobs: paged(build, '/jobs/mine', ['Mine'], KEPT),
    job: build.query({
      query: (id) => withId('/jobs/:id', id),
      providesTags: (_job, _error, id) => [{ type: 'Job', id }],
    }),
    openJob: change(build, 'POST /jobs/:id/opened', ['Inbox']),
    acceptJob: change(build, 'POST /jobs/:id/accept'),
    rejectJob: change(build, 'POST /jobs/:id/reject', ['Job', 'Inbox']),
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
