import {
  AVAILABILITY_SLOTS,
  JOB_SLOTS,
  QUALIFICATIONS,
  SCHOOL_TYPES,
  SUBJECTS,
  TRANSPORT_MODES,
  YEAR_GROUPS,
} from './catalogue.js';
import * as field from './fields.js';
import { LIMITS } from './limits.js';
import { findPostcode } from './postcodes.js';
import { readTime, workedHours } from './time.js';

// What each form accepts. The app checks these as people type, and the server checks them again.

const { choice, list, optional, record, text, whole } = field;

const isTime = (value) => typeof value === 'string' && readTime(value) === value;
const endAfter = (start) =>
  field.time().test('after', 'The end must be later than the start', (end, { parent }) => {
    return !isTime(end) || !isTime(parent[start]) || end > parent[start];
  });

const subject = () => choice(SUBJECTS, 'Choose a subject from the list');
const subjects = () => list(subject(), SUBJECTS.length);
const atLeastOne = (items, noun) => items.min(1, `Choose at least one ${noun}`).required(`Choose at least one ${noun}`);
const yearGroup = () => whole(0, YEAR_GROUPS.length - 1, 'Choose a year group');

/** The version of a record that its reader saw, so that a stale screen cannot overwrite a newer change. */
export const version = () => whole(1, 1e9).nullable();

const decision = (statuses, needingNote, message) =>
  record({
    status: choice(statuses).required('Choose a decision'),
    note: optional(field.longText()).test('needed', message, (note, { parent }) => {
      return Boolean(note) || parent.status !== needingNote;
    }),
    version: version(),
  });

export const credentialsForm = record({
  email: field.email().required('Enter your email address'),
  password: field.password(),
});

export const passwordLinkForm = record({ email: field.email().required('Enter their email address') });

const applicationFields = {
  legal_name: text(),
  phone: field.phone(),
  postcode: text().test('home', 'Enter a full postcode, such as NP20 4UR, or an address', (home) => {
    return !home || Boolean(findPostcode(home)) || /\p{L}{3}.*[\s,].*\p{L}{2}/u.test(home);
  }),
  qualification: choice(QUALIFICATIONS, 'Choose a qualification level'),
};

export const applicationDraftForm = record({
  ...Object.fromEntries(Object.entries(applicationFields).map(([name, schema]) => [name, optional(schema)])),
  subjects: subjects().default([]),
});

export const applicationForm = record({
  legal_name: applicationFields.legal_name.required('Enter your legal name'),
  phone: applicationFields.phone.required('Enter your phone number'),
  postcode: applicationFields.postcode.required('Enter your home postcode or address'),
  subjects: atLeastOne(subjects(), 'subject'),
  qualification: applicationFields.qualification.required('Choose a qualification level'),
});

export const applicationDecisionForm = decision(
  ['approved', 'rejected', 'info_needed'],
  'info_needed',
  'Say what you need from them',
);

const area = record({
  label: text().required('Name this area'),
  lat: field.latitude().required('Choose a place'),
  lng: field.longitude().required('Choose a place'),
  radius_km: whole(1, 50).required('Enter a radius from 1 to 50 km'),
});

export const profileForm = record({
  subjects: atLeastOne(subjects(), 'subject'),
  year_groups: atLeastOne(list(yearGroup(), YEAR_GROUPS.length), 'year group'),
  max_travel_min: whole(15, 120).required('Enter a whole number from 15 to 120'),
  transport_mode: choice(TRANSPORT_MODES).required('Choose how you travel'),
  home_label: optional(text()),
  home_lat: field.latitude().required('Choose where you live'),
  home_lng: field.longitude().required('Choose where you live'),
  preferred_areas: list(area, LIMITS.areas),
  favourite_school_ids: list(field.id(), LIMITS.favourites),
});

export const availabilityForm = record({
  days: list(
    record({ date: field.date(), slot: choice(AVAILABILITY_SLOTS).required('Choose a slot') }),
    LIMITS.calendarDays + 1,
    `Send at most ${LIMITS.calendarDays} days`,
  ).required('Send a list of days'),
});

const contact = record({
  role: text().required('Say who this is, such as Cover manager'),
  phone: optional(field.phone()).test('reachable', 'Give a phone number or an email address', (phone, { parent }) => {
    return Boolean(phone || parent.email);
  }),
  email: optional(field.email()),
});

export const schoolForm = record({
  name: text().required("Enter the school's name"),
  type: choice(SCHOOL_TYPES, 'Choose a type').required('Choose a type'),
  address: text().required('Enter the address'),
  lat: field.latitude().required('Enter a latitude such as 51.5842'),
  lng: field.longitude().required('Enter a longitude such as -2.9977'),
  procedures: optional(field.longText()),
  contacts: list(contact, LIMITS.contacts),
});

export const jobForm = record({
  school_id: field.id('Choose a school').required('Choose a school'),
  subject: subject().required('Choose a subject'),
  year_group: yearGroup().required('Choose a year group'),
  date: field.date(),
  slot: choice(JOB_SLOTS).required('Choose full day, AM or PM'),
  start_time: field.time(),
  end_time: endAfter('start_time'),
  notes: optional(field.longText()),
});

export const rejectionForm = record({ reason: optional(text(1000)) });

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
