import { APPROVED_TOGETHER, ASK_PAID_UP_TO, endsInFuture, FUTURE_END } from '../claims.js';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { workedHours } from '../time.js';
import { decision, endAfter, isTime, version } from './shared.js';

const { optional, record, whole } = field;

const BREAK = `Enter a break from 0 to ${LIMITS.breakMinutes} minutes`;

export const timesheetForm = record({
  actual_start: field.time(),
  actual_end: endAfter('actual_start'),
  break_min: whole(0, LIMITS.breakMinutes, BREAK)
    .required(BREAK)
    .test('hours', 'These times and this break leave no hours', (minutes, { parent }) => {
      const { actual_start, actual_end } = parent;
      const readable = isTime(actual_start) && isTime(actual_end) && actual_end > actual_start;
      return !readable || !Number.isInteger(minutes) || workedHours(parent) > 0;
    }),
  note: optional(field.longText()),
});

/** The form for a job on `date`, by this device’s clock. */
export const timesheetFormOn = (date) =>
  timesheetForm.shape({
    actual_end: endAfter('actual_start').test(
      'past',
      FUTURE_END,
      (end) => !isTime(end) || !endsInFuture(date, end, new Date().toISOString()),
    ),
  });

export const approvalsForm = record({
  timesheets: field
    .list(
      record({ id: field.id().required('Name the timesheet'), version: version().required('Give its version') }),
      APPROVED_TOGETHER,
    )
    .required('Name the timesheets'),
});

export const rangeForm = record({ from: field.date(), to: field.lastDate() });

export const timesheetDecisionForm = decision(
  ['approved', 'queried', 'not_worked'],
  'queried',
  'Say what needs checking',
);

/** Null says that nothing has been paid. Left out, it is no answer. */
export const paidUpToForm = record({ paid_up_to: field.date().notRequired().min(1, ASK_PAID_UP_TO) });

export const payRunForm = paidUpToForm.shape({ version: version().required('Give the version of what is to pay') });

export const feedbackForm = record({
  rating: whole(1, 5, 'Choose from 1 to 5 stars').required('Choose from 1 to 5 stars'),
  comment: optional(field.longText()),
});
