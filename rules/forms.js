// What each form accepts. The app checks these as people type, and the server checks them again.

export * from './forms/accounts.js';
export * from './forms/applications.js';
export * from './forms/holidays.js';
export * from './forms/jobs.js';
export * from './forms/schools.js';
export * from './forms/teachers.js';
export * from './forms/timesheets.js';
export { version } from './forms/shared.js';
