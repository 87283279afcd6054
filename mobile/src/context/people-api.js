import { WAITING } from '@rules/applications';
import { api, change, paged, read, replacing, withId } from './api';
import { profileIfSaved } from './profiles';

// Applications, teachers as coordinators see them, and the coordinators themselves.

export const APPLICATION_DRAFT = 'application';

const OWN = '/applications/me';
const ownApplication = replacing(() => ['application']);
const reviewOf = (id) => withId('/coordinator/applications/:id', id);
const TEACHER = '/coordinator/teachers/:id';
const teachers = (part) => (id) => withId(`${TEACHER}${part}`, id);
const OFFICE = '/coordinator/coordinators';
const REPEATABLE = { repeatable: true };

/** The record, if `holds` of it. */
const given = (holds) => (record) => holds(record) && record;

export const {
  useApplicationsInfiniteQuery,
  useReviewQuery,
  useDecideApplicationMutation,
  useTeachersInfiniteQuery,
  useTeacherQuery,
  useAddTeacherMutation,
  useChangeDetailsMutation,
  useDecideOnTeacherMutation,
  usePauseMutation,
  useUnpauseMutation,
  useTheirProfileQuery,
  useSaveTheirProfileMutation,
  useTheirDaysQuery,
  useSaveTheirDaysMutation,
  useChecksQuery,
  useSaveChecksMutation,
  useNotInQuery,
  useInviteMutation,
  useInviteAllMutation,
  useCoordinatorsQuery,
  useAddCoordinatorMutation,
  useRemoveCoordinatorMutation,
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
    teacher: read(build, teachers(''), 'People'),
    addTeacher: change(build, 'POST /coordinator/teachers', ['People']),
    changeDetails: change(build, `PATCH ${TEACHER}`, ['Desk', 'People', 'Timesheets'], REPEATABLE),
    decideOnTeacher: change(build, `POST ${TEACHER}/decision`, ['Desk', 'People'], REPEATABLE),
    pause: change(build, `PUT ${TEACHER}/paused`, ['Desk', 'People'], REPEATABLE),
    unpause: change(build, `DELETE ${TEACHER}/paused`, ['Desk', 'People'], REPEATABLE),
    theirProfile: read(build, teachers('/profile'), 'People'),
    saveTheirProfile: change(build, `PUT ${TEACHER}/profile`, ['Desk', 'People'], {
      what: 'Your change to their profile',
      landed: ({ id, ...sent }, get) => profileIfSaved(sent, get, teachers('/profile')(id)),
    }),
    theirDays: read(build, teachers('/availability'), 'People'),
    saveTheirDays: change(build, `PUT ${TEACHER}/availability`, ['Desk', 'People'], {
      ...REPEATABLE,
      ...replacing(({ user_id }) => ['theirDays', user_id]),
    }),
    checks: read(build, teachers('/checks'), 'People'),
    saveChecks: change(build, `PUT ${TEACHER}/checks`, ['Desk', 'People'], REPEATABLE),

    notIn: read(build, () => '/coordinator/invitations', 'People'),
    invite: change(build, `POST ${TEACHER}/invitation`, ['People']),
    inviteAll: change(build, 'POST /coordinator/invitations', ['People'], REPEATABLE),
    coordinators: read(build, () => `${OFFICE}?limit=100`, 'People'),
    addCoordinator: change(build, `POST ${OFFICE}`, ['People'], REPEATABLE),
    removeCoordinator: change(build, `DELETE ${OFFICE}/:id`, ['People'], {
      what: 'The removal',
      landed: ({ id }, get) =>
        get(OFFICE, { limit: 100 }).then(given(({ items }) => items.every((each) => each.id !== id))),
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
