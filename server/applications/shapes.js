import { flag, listOf, maybe, record, text, whole } from '../http/replies.js';

export const DOCUMENT = record({
  id: text,
  application_id: text,
  kind: text,
  name: text,
  file_path: text,
  size_bytes: whole,
  uploaded_at: text,
});

export const APPLICATION_SUMMARY = record({
  id: text,
  user_id: text,
  version: whole,
  status: text,
  withdrawn: flag,
  legal_name: maybe(text),
  email: text,
  phone: maybe(text),
  postcode: maybe(text),
  address: maybe(text),
  subjects: listOf(text),
  qualification: maybe(text),
  coordinator_note: maybe(text),
  submitted_at: maybe(text),
  updated_at: text,
  reapply_from: maybe(text),
});

export const APPLICATION = record({
  ...APPLICATION_SUMMARY.properties,
  timeline: listOf(record({ status: text, note: maybe(text), at: text })),
  documents: listOf(DOCUMENT),
});
