import { accountMail } from '../accounts/account-mail.js';
import { soon } from '../due/schedule.js';
import { MAIL } from '../mail/outbox.js';
import { mailUndelivered, UNDELIVERED } from '../push/mail-due.js';
import { alertMail } from './job-mail.js';

export const mailTasks = { ...accountMail, [MAIL.alerts]: alertMail, [UNDELIVERED]: soon(mailUndelivered) };
