import { confirmationTasks } from './confirmations/tasks.js';
import { jobTasks } from './jobs/tasks.js';
import { mailTasks } from './offers/tasks.js';
import { teacherTasks } from './teachers/tasks.js';
import { timesheetTasks } from './timesheets/tasks.js';

/** Every kind of work that can fall due, and what does it. */
export const TASKS = { ...confirmationTasks, ...jobTasks, ...mailTasks, ...teacherTasks, ...timesheetTasks };
