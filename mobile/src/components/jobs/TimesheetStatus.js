export { default } from '../timesheets/TimesheetStatus';
