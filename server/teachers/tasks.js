export const teacherTasks = {};
