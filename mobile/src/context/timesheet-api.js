import { isSame, pick } from '@/helpers/merging';
import { api, change, paged, read, withId } from './api';

// Timesheets, hours, pay and feedback.

const DAY = '/coordinator/jobs/:id/timesheet';
const RUNS = '/coordinator/pay-runs';
const CLAIM = ['actual_start', 'actual_end', 'break_min', 'note'];

const holding = (timesheet, sent) =>
  timesheet?.version > (sent.version ?? 0) && isSame(pick(timesheet, CLAIM), pick(sent, CLAIM)) && timesheet;

const claiming = {
  what: 'Your timesheet',
  repeatable: true,
  landed: async (sent, get) => holding((await get(withId('/jobs/:id', sent.job_id))).timesheet, sent),
};

const entering = {
  what: 'The timesheet',
  repeatable: true,
  landed: async (sent, get) => holding(await get(withId(DAY, sent.job_id)), sent),
};

const undoing = {
  what: 'Your undo',
  repeatable: true,
  landed: async ({ id }, get) => (await get(RUNS)).items.every((run) => run.id !== id),
};

const deciding = {
  what: 'Your decision',
  repeatable: true,
  async landed({ job_id, version = 1, status, note }, get) {
    const day = await get(withId(DAY, job_id));
    const made = day.decisions.find((decision) => decision.version === version + 1);
    return made?.status === status && isSame(made.note, note) && day;
  },
};

const rating = {
  what: 'Your feedback',
  repeatable: true,
  landed: async ({ job_id }, get) => (await get(withId('/jobs/:id', job_id))).has_feedback,
};

export const {
  useTimesheetsInfiniteQuery,
  useHoursInfiniteQuery,
  useTeacherDaysInfiniteQuery,
  useJobTimesheetQuery,
  useSchoolFeedbackInfiniteQuery,
  useWeeklyHoursQuery,
  useApproveTogetherMutation,
  useDecideTimesheetMutation,
  useSubmitTimesheetMutation,
  useEditTimesheetMutation,
  useLeaveFeedbackMutation,
  useDeletionWarningsQuery,
  useEnterTimesheetMutation,
  useCorrectTimesheetMutation,
  useCloseUnclaimedMutation,
  useToPayQuery,
  useUnpaidDaysInfiniteQuery,
  usePayRunsInfiniteQuery,
  usePaymentsQuery,
  useClosePayRunMutation,
  useUndoPayRunMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    timesheets: paged(build, '/coordinator/timesheets', ['Timesheets']),
    hours: paged(build, '/coordinator/hours', ['Timesheets']),
    teacherDays: paged(build, '/coordinator/teachers/:id/days', ['Timesheets']),
    jobTimesheet: read(build, (id) => withId(DAY, id), 'Timesheets'),
    schoolFeedback: paged(build, '/coordinator/schools/:id/feedback', ['Timesheets']),
    weeklyHours: read(build, () => '/me/hours', 'Mine'),
    approveTogether: change(build, 'POST /coordinator/timesheets/approve', ['Timesheets', 'Desk'], {
      repeatable: true,
    }),
    decideTimesheet: change(build, 'POST /coordinator/timesheets/:id/decision', ['Timesheets', 'Desk'], deciding),
    submitTimesheet: change(build, 'POST /timesheets', ['Mine', 'Job'], claiming),
    editTimesheet: change(build, 'PUT /timesheets/:id', ['Mine', 'Job'], claiming),
    leaveFeedback: change(build, 'POST /feedback', ['Mine', 'Job'], rating),
    deletionWarnings: read(build, () => '/me/deletion', 'Mine'),
    enterTimesheet: change(build, 'POST /coordinator/timesheets', ['Timesheets', 'Desk'], entering),
    correctTimesheet: change(build, 'PUT /coordinator/timesheets/:id', ['Timesheets', 'Desk'], entering),
    closeUnclaimed: change(
      build,
      'POST /coordinator/jobs/:job_id/timesheet/not-worked',
      ['Timesheets', 'Desk'],
      deciding,
    ),
    toPay: read(build, (params) => ({ url: `${RUNS}/next`, params }), 'Timesheets'),
    unpaidDays: paged(build, '/coordinator/teachers/:id/unpaid', ['Timesheets']),
    payRuns: paged(build, RUNS, ['Timesheets']),
    payments: read(build, () => '/me/payments', 'Mine'),
    closePayRun: change(build, `POST ${RUNS}`, ['Timesheets']),
    undoPayRun: change(build, `DELETE ${RUNS}/:id`, ['Timesheets'], undoing),
  }),
});
