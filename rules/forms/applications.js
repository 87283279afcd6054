import { QUALIFICATIONS } from '../catalogue.js';
import * as field from '../fields.js';
import { findPostcode } from '../postcodes.js';
import { atLeastOne, decision, subjects, version } from './shared.js';

const { choice, optional, record, text } = field;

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
  version: version(),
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

export const renameForm = record({ legal_name: text().required('Enter their legal name'), version: version() });
