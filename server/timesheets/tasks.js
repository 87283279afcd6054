export const timesheetTasks = {};
