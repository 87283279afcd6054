import { api, change, paged, read, replacing, withId } from './api';

// Applications, and the teachers whom they become.

export const {
  useApplicationsInfiniteQuery,
  useTeachersInfiniteQuery,
  useReviewQuery,
  useDecideApplicationMutation,
  useMakePasswordLinkMutation,
  useApplicationQuery,
  useSaveApplicationMutation,
  useSubmitApplicationMutation,
  useAddDocumentMutation,
  useRemoveDocumentMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    applications: paged(build, '/coordinator/applications', ['Desk']),
    teachers: paged(build, '/coordinator/teachers', ['People']),
    review: read(build, (id) => withId('/coordinator/applications/:id', id), 'Desk'),
    decideApplication: change(build, 'POST /coordinator/applications/:id/decision', ['Desk']),
    makePasswordLink: change(build, 'POST /coordinator/password-links'),
    application: read(build, () => '/applications/me', 'Application'),
    saveApplication: change(build, 'PUT /applications/me'),
    submitApplication: change(
      build,
      'POST /applications/me/submit',
      ['Me'],
      replacing(() => ['application']),
    ),
    addDocument: change(build, 'POST /documents', ['Application']),
    removeDocument: change(build, 'DELETE /documents/:id', ['Application']),
  }),
});
