import { invitationMail } from '../roster/inviting.js';
import { warnOfClearances } from '../roster/warnings.js';
import { remindToMark } from './reminder.js';

export const teacherTasks = {
  availability: remindToMark,
  clearances: warnOfClearances,
  mail_invitation: invitationMail,
};
