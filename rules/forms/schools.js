import { SCHOOL_TYPES } from '../catalogue.js';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { version } from './shared.js';

const { choice, list, optional, record, text } = field;

const contact = record({
  role: text().required('Say who this is, such as Cover manager'),
  phone: optional(field.phoneWithExtension()).test(
    'reachable',
    'Give a phone number or an email address',
    (phone, { parent }) => {
      return Boolean(phone || parent.email);
    },
  ),
  email: optional(field.email()).test(
    'confirmable',
    'Give the address to send confirmations to',
    (email, { parent }) => {
      return Boolean(email) || parent.confirmations !== true;
    },
  ),
  confirmations: field.flag(),
});

export const schoolForm = record({
  name: text().required("Enter the school's name"),
  type: choice(SCHOOL_TYPES, 'Choose a type').required('Choose a type'),
  address: text().required('Enter the address'),
  lat: field.latitude().required('Enter a latitude such as 51.5842'),
  lng: field.longitude().required('Enter a longitude such as -2.9977'),
  procedures: optional(field.longText()),
  contacts: list(contact, LIMITS.contacts),
  revision: version(),
});
