import { AVAILABILITY_SLOTS, TRANSPORT_MODES, YEAR_GROUPS } from '../catalogue.js';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { atLeastOne, subjects, version, yearGroup } from './shared.js';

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

export const availabilityForm = record({
  days: list(
    record({ date: field.date(), slot: choice(AVAILABILITY_SLOTS).required('Choose a slot') }),
    LIMITS.calendarDays + 1,
    `Send at most ${LIMITS.calendarDays} days`,
  ).required('Send a list of days'),
});
