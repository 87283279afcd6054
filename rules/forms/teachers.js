import { AVAILABILITY_SLOTS, TRANSPORT_MODES, YEAR_GROUPS } from '../catalogue.js';
import { CHECKS } from '../checks.js';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { atLeastOne, decision, subjects, version, yearGroup } from './shared.js';

const { choice, list, optional, record, text, whole } = field;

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
  revision: version(),
});

const halfOfHome = (coordinate, other) =>
  coordinate.nullable().test('pair', 'Give both latitude and longitude', (value, { parent }) => {
    return typeof value === 'number' || typeof parent[other] !== 'number';
  });

/** A coordinator may know only some of a profile. */
export const partialProfileForm = profileForm.shape({
  subjects: subjects(),
  year_groups: list(yearGroup(), YEAR_GROUPS.length),
  max_travel_min: whole(15, 120),
  transport_mode: choice(TRANSPORT_MODES),
  home_label: text().nullable(),
  home_lat: halfOfHome(field.latitude(), 'home_lng'),
  home_lng: halfOfHome(field.longitude(), 'home_lat'),
});

export const personForm = record({
  name: text().required('Enter their name'),
  email: field.email().required('Enter their email address'),
  phone: field.phone().required('Enter their phone number'),
});

export const newTeacherForm = personForm.concat(partialProfileForm.omit(['revision']));

export const teacherDetailsForm = record({
  name: text().min(1, 'Enter their name'),
  phone: field.phone().min(1, 'Enter their phone number'),
  revision: version(),
});

export const teacherDecisionForm = decision(['approved', 'rejected']).omit(['version']).shape({ revision: version() });

export const coordinatorForm = record({ name: optional(text()), email: personForm.fields.email });

/** Blank is null, which clears it. Left out, it stays as it is. */
const clearable = (schema) => optional(schema).default(undefined);

export const checksForm = record({
  cleared_until: clearable(field.optionalDate()),
  dbs_number: clearable(
    text()
      .transform((typed) => (typeof typed === 'string' ? typed.replace(/[\s-]/g, '') : typed))
      .matches(/^\d{12}$/, 'A DBS certificate number has 12 digits, counting any zeros at its start'),
  ),
  dates: record(Object.fromEntries(Object.keys(CHECKS).map((name) => [name, clearable(field.optionalDate())]))),
  revision: version(),
});

export const availabilityForm = record({
  days: list(
    record({ date: field.date(), slot: choice(AVAILABILITY_SLOTS).required('Choose a slot') }),
    LIMITS.calendarDays + 1,
    `Send at most ${LIMITS.calendarDays} days`,
  ).required('Send a list of days'),
  revision: version(),
});
