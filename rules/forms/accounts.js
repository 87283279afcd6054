import * as field from '../fields.js';

const { record } = field;

export const credentialsForm = record({
  email: field.email().required('Enter your email address'),
  password: field.password(),
});

export const passwordLinkForm = record({ email: field.email().required('Enter their email address') });

export const ownAddressForm = record({
  email: field.email().required('Enter your new email address'),
  password: field.password(),
});

/** `previous` is the address that the coordinator saw. */
export const teachersAddressForm = passwordLinkForm.shape({ previous: field.email() });
