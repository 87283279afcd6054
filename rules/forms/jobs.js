import { JOB_SLOTS } from '../catalogue.js';
import * as field from '../fields.js';
import { endAfter, subject, yearGroup } from './shared.js';

const { choice, optional, record, text } = field;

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
