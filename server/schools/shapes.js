import { flag, listOf, maybe, number, record, text, whole } from '../http/replies.js';
import { JOB_IN_BRIEF } from '../matching/shapes.js';

export const SCHOOL_SUMMARY = record({
  id: text,
  revision: whole,
  name: text,
  type: text,
  address: text,
  lat: number,
  lng: number,
  archived_at: maybe(text),
});

export const SCHOOL = record({
  ...SCHOOL_SUMMARY.properties,
  procedures: maybe(text),
  contacts: listOf(
    record({ id: text, school_id: text, role: text, phone: maybe(text), email: maybe(text), confirmations: flag }),
  ),
  photos: listOf(text),
  favourite: flag,
});

export const BARRED_TEACHER = record({
  user_id: text,
  name: maybe(text),
  email: text,
  barred_at: text,
  bookings: listOf(record(JOB_IN_BRIEF)),
});
