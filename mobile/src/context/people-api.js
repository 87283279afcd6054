import { WAITING } from '@rules/applications';
import { api, change, paged, read, replacing, withId } from './api';

// Applications, and the teachers whom they become.

export const APPLICATION_DRAFT = 'application';

const OWN = '/applications/me';
const ownApplication = replacing(() => ['application']);
const reviewOf = (id) => withId('/coordinator/applications/:id', id);

/** The record, if `holds` of it. */
const given = (holds) => (record) => holds(record) && record;

export const {
  useApplicationsInfiniteQuery,
  useReviewQuery,
  useDecideApplicationMutation,
  useTeachersInfiniteQuery,
  useTeacherQuery,
  useRenameTeacherMutation,
  useMakePasswordLinkMutation,
  useApplicationQuery,
  useSaveApplicationMutation,
  useSubmitApplicationMutation,
  useAddDocumentMutation,
  useRemoveDocumentMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    applications: paged(build, '/coordinator/applications', ['Desk']),
    review: read(build, reviewOf, 'Desk'),
    decideApplication: change(build, 'POST /coordinator/applications/:id/decision', ['Desk', 'People'], {
      repeatable: true,
      what: 'Your decision',
      landed: ({ id, status }, get) => get(reviewOf(id)).then(given((stored) => stored.status === status)),
    }),

    teachers: paged(build, '/coordinator/teachers', ['People']),
    teacher: read(build, (id) => withId('/coordinator/teachers/:id', id), 'People'),
    renameTeacher: change(build, 'PUT /coordinator/applications/:id/name', ['Desk', 'People', 'Timesheets'], {
      repeatable: true,
    }),
    makePasswordLink: change(build, 'POST /coordinator/password-links'),

    application: read(build, () => OWN, 'Application'),
    saveApplication: change(build, `PUT ${OWN}`, [], { repeatable: true, ...ownApplication }),
    submitApplication: change(build, `POST ${OWN}/submit`, ['Me'], {
      repeatable: true,
      what: 'Your application',
      landed: (_body, get) => get(OWN).then(given(({ status }) => WAITING.includes(status))),
      ...ownApplication,
    }),
    addDocument: change(build, 'POST /documents', ['Application'], {
      what: 'Your document',
      landed: async ({ known }, get) => (await get(OWN)).documents.find(({ id }) => !known.includes(id)),
    }),
    removeDocument: change(build, 'DELETE /documents/:id', ['Application'], {
      landed: ({ id }, get) => get(OWN).then(given(({ documents }) => documents.every((each) => each.id !== id))),
    }),
  }),
});
