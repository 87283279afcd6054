export const applicationTasks = {};
