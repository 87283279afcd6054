import { isSame } from '@/helpers/merging';
import { api, change, KEPT, paged, read, replacing, withId } from './api';
import { NOTICES } from './inbox-api';

export const SEGMENTS = { upcoming: 'Upcoming', completed: 'Completed', history: 'History' };

/** What the Preferences form edits. Favourites are saved apart, and an area's id does not outlast a save. */
export const preferencesOf = ({ favourite_schools: _schools, favourite_school_ids: _ids, ...profile }) => ({
  ...profile,
  subjects: [...profile.subjects].sort(),
  year_groups: [...profile.year_groups].sort((a, b) => a - b),
  preferred_areas: profile.preferred_areas.map(({ id: _id, ...area }) => area),
});

async function profileIfSaved(sent, get) {
  const profile = await get('/me/profile');
  const saved = preferencesOf(profile);
  return isSame(saved, { ...saved, ...preferencesOf(sent), revision: saved.revision }) && profile;
}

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
