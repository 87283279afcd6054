import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { addDays, readDate } from '../time.js';
import { version } from './shared.js';

// A mistyped year would otherwise untick every day of every run.
const lastDay = () =>
  field
    .lastDate()
    .test(
      'length',
      `A holiday can last at most ${LIMITS.holidayDays} days. Check the year`,
      (to, { parent: { from } }) => !readDate(String(from)) || !(to >= addDays(from, LIMITS.holidayDays)),
    );

export const holidayForm = field.record({
  label: field.text(60).required('Give it a name, such as Half-term'),
  from: field.date(),
  to: lastDay(),
});

export const holidaysForm = field.record({
  items: field
    .list(holidayForm, LIMITS.holidays, `Keep at most ${LIMITS.holidays} holidays. Remove some that are over`)
    .required('Give the list of holidays'),
  revision: version(),
});
