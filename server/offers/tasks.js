export const mailTasks = {};
