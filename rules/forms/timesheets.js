import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { workedHours } from '../time.js';
import { decision, endAfter, isTime } from './shared.js';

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

export const timesheetDecisionForm = decision(['approved', 'queried'], 'queried', 'Say what needs checking');

export const feedbackForm = record({
  rating: whole(1, 5, 'Choose from 1 to 5 stars').required('Choose from 1 to 5 stars'),
  comment: optional(field.longText()),
});
