import { api, change, KEPT, paged, read, replacing, withId } from './api';

const itsProfile = replacing((school) => ['school', school.id]);

export const schoolApi = api.injectEndpoints({
  endpoints: (build) => ({
    schools: paged(build, '/schools', ['Schools']),
    // It has no tag, because invalidating a profile that is not on screen would drop the saved copy.
    school: build.query({ query: (id) => withId('/schools/:id', id), ...KEPT }),
    travel: read(build, ({ id, ...params }) => ({ url: withId('/schools/:id/travel', id), params })),
    addFavourite: change(build, 'PUT /me/favourites/:id', ['Profile', 'Matched']),
    removeFavourite: change(build, 'DELETE /me/favourites/:id', ['Profile', 'Matched']),

    createSchool: change(build, 'POST /coordinator/schools', ['Schools'], itsProfile),
    editSchool: change(build, 'PUT /coordinator/schools/:id', ['Schools', 'Desk'], itsProfile),
    addPhoto: change(build, 'POST /coordinator/schools/:id/photos', [], itsProfile),
    removePhoto: change(build, 'DELETE /coordinator/photos/:id'),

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
  useCreateSchoolMutation,
  useEditSchoolMutation,
  useAddPhotoMutation,
  useRemovePhotoMutation,
  usePlacesQuery,
  useLazyPlacesQuery,
  usePlaceDataQuery,
} = schoolApi;
