import * as field from '../fields.js';
import { readTime } from '../time.js';
import { SUBJECTS, YEAR_GROUPS } from '../catalogue.js';

const { choice, list, optional, record, whole } = field;

export const isTime = (value) => typeof value === 'string' && readTime(value) === value;
export const endAfter = (start) =>
  field.time().test('after', 'The end must be later than the start', (end, { parent }) => {
    return !isTime(end) || !isTime(parent[start]) || end > parent[start];
  });

export const subject = () => choice(SUBJECTS, 'Choose a subject from the list');
export const subjects = () => list(subject(), SUBJECTS.length);
export const atLeastOne = (items, noun) =>
  items.min(1, `Choose at least one ${noun}`).required(`Choose at least one ${noun}`);
export const yearGroup = () => whole(0, YEAR_GROUPS.length - 1, 'Choose a year group');

/** The version of a record that its reader saw, so that a stale screen cannot overwrite a newer change. */
export const version = () => whole(1, 1e9).nullable();

export const decision = (statuses, needingNote, message) =>
  record({
    status: choice(statuses).required('Choose a decision'),
    note: optional(field.longText()).test('needed', message, (note, { parent }) => {
      return Boolean(note) || parent.status !== needingNote;
    }),
    version: version(),
  });
