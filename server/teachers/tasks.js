import { remindToMark } from './reminder.js';

export const teacherTasks = { availability: remindToMark };
