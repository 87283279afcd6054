import * as yup from 'yup';
import { JOB_SLOTS } from '../catalogue.js';
import { FIRST_REFUSAL } from '../covers.js';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { timeFaults } from '../slots.js';
import { formatDate, readDate } from '../time.js';
import { endAfter, isTime, subject, version, yearGroup } from './shared.js';

const { choice, optional, record, text } = field;

const lastYearGroup = () =>
  yearGroup()
    .nullable()
    .test(
      'range',
      'The last year group must not be below the first',
      (last, { parent }) => !(last < parent.year_group) || last === null,
    );

/** For editing. The server checks the times against the slot only if they change. */
export const jobForm = record({
  school_id: field.id('Choose a school').required('Choose a school'),
  subject: subject().required('Choose a subject'),
  year_group: yearGroup().required('Choose a year group'),
  last_year_group: lastYearGroup(),
  date: field.date(),
  slot: choice(JOB_SLOTS).required('Choose full day, AM or PM'),
  start_time: field.time(),
  end_time: endAfter('start_time'),
  notes: optional(field.longText()),
});

const readDay = (typed) =>
  typeof typed === 'string' && typed.length <= LIMITS.shortText ? readDate(typed) : undefined;

function faultIn(dates) {
  if (!dates.length) return 'Choose at least one day';
  if (dates.length > LIMITS.runDays) return `Choose at most ${LIMITS.runDays} days`;
  if (!dates.every(readDay)) return 'Each must be a real date, such as 12/01/2027';
  const repeated = dates.find((date, index) => date === dates[index - 1]);
  return repeated && `${formatDate(repeated)} is given twice`;
}

/** The days of a run, in order. One that is too long is cut before its items are read, so that refusing it is quick. */
const runDates = () =>
  yup
    .array()
    .transform((dates) =>
      Array.isArray(dates)
        ? dates
            .slice(0, LIMITS.runDays + 1)
            .map((date) => readDay(date) ?? '')
            .sort()
        : dates,
    )
    .typeError('Must be a list')
    .nullable()
    .test('days', (dates, { createError }) => {
      const message = Array.isArray(dates) && faultIn(dates);
      return message ? createError({ message }) : true;
    });

const fitting = (name) =>
  jobForm.fields[name].test('fits', (_value, { parent, createError }) => {
    const readable = isTime(parent.start_time) && isTime(parent.end_time) && parent.slot in JOB_SLOTS;
    const message = readable && timeFaults(parent)?.[name];
    return message ? createError({ message }) : true;
  });

/** An uploaded lesson plan. In an edit, null removes the job's. */
export const planId = () => text().nullable();

const bookUserId = () => optional(field.id('Choose a teacher'));

const { teachers, leastMinutes, usualMinutes, mostMinutes } = FIRST_REFUSAL;

/** For posting. With `dates` in place of `date` it is a run. */
export const newJobForm = jobForm.shape({
  last_year_group: lastYearGroup().default(null),
  date: field.date().when('dates', ([dates], date) => (dates ? yup.mixed().nullable().strip() : date)),
  dates: runDates(),
  slot: fitting('slot'),
  start_time: fitting('start_time'),
  end_time: fitting('end_time'),
  book_user_id: bookUserId(),
  told: field.flag(),
  first_user_ids: field
    .list(field.id('Choose a teacher'), teachers, `Ask at most ${teachers} teachers first`)
    .nullable()
    .test(
      'unbooked',
      'A job that is booked cannot be offered first',
      (ids, { parent }) => !ids?.length || !parent.book_user_id,
    ),
  first_minutes: field
    .whole(leastMinutes, mostMinutes, `Hold it for between ${leastMinutes} minutes and ${mostMinutes / 60} hours`)
    .transform((minutes) => minutes ?? undefined)
    .default(usualMinutes),
  plan_id: planId(),
  plan_from: optional(field.id()),
});

export const extendForm = record({
  dates: runDates().required('Choose at least one day'),
  book_user_id: bookUserId(),
  told: field.flag(),
  revision: version(),
  cover_revision: version(),
});

export const rejectionForm = record({ reason: optional(text(1000)) });
