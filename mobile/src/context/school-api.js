import { api, change, KEPT, paged, read, replacing, withId } from './api';

const itsProfile = replacing((school) => ['school', school.id]);
const rewriting = { repeatable: true, ...itsProfile };
const profileOf = (id) => withId('/schools/:id', id);
const BARRING = ['Desk', 'People', 'Reach'];

export const schoolApi = api.injectEndpoints({
  endpoints: (build) => ({
    schools: paged(build, '/schools', ['Schools']),
    // It has no tag, because invalidating a profile that is not on screen would drop the saved copy.
    school: build.query({ query: profileOf, ...KEPT }),
    travel: read(build, ({ id, ...params }) => ({ url: withId('/schools/:id/travel', id), params })),
    addFavourite: change(build, 'PUT /me/favourites/:id', ['Profile', 'Matched']),
    removeFavourite: change(build, 'DELETE /me/favourites/:id', ['Profile', 'Matched']),

    similarSchools: read(build, (params) => ({ url: '/coordinator/schools/similar', params })),
    createSchool: change(build, 'POST /coordinator/schools', ['Schools'], itsProfile),
    editSchool: change(build, 'PUT /coordinator/schools/:id', ['Schools', 'Desk'], rewriting),
    archiveSchool: change(build, 'PUT /coordinator/schools/:id/archived', ['Schools'], rewriting),
    restoreSchool: change(build, 'DELETE /coordinator/schools/:id/archived', ['Schools'], rewriting),
    addPhoto: change(build, 'POST /coordinator/schools/:id/photos', [], {
      what: 'Your photo',
      async landed({ id, known }, get) {
        const school = await get(profileOf(id));
        return school.photos.some((path) => !known.includes(path)) && school;
      },
      ...itsProfile,
    }),
    removePhoto: change(build, 'DELETE /coordinator/photos/:id'),

    barred: paged(build, '/coordinator/schools/:id/barred', ['Desk']),
    bar: change(build, 'PUT /coordinator/schools/:id/barred/:user_id', BARRING, { repeatable: true }),
    unbar: change(build, 'DELETE /coordinator/schools/:id/barred/:user_id', BARRING, { repeatable: true }),

    confirmation: read(build, (id) => withId('/coordinator/jobs/:id/confirmation', id), 'Desk'),

    places: read(build, (search) => ({ url: '/places', params: { search } })),
    placeData: read(build, () => '/places/status'),
  }),
});

export const {
  useSchoolsInfiniteQuery,
  useSchoolQuery,
  useTravelQuery,
  useAddFavouriteMutation,
  useRemoveFavouriteMutation,
  useSimilarSchoolsQuery,
  useConfirmationQuery,
  useCreateSchoolMutation,
  useEditSchoolMutation,
  useArchiveSchoolMutation,
  useRestoreSchoolMutation,
  useBarredInfiniteQuery,
  useBarMutation,
  useUnbarMutation,
  useAddPhotoMutation,
  useRemovePhotoMutation,
  usePlacesQuery,
  useLazyPlacesQuery,
  usePlaceDataQuery,
} = schoolApi;
