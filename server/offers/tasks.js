import { accountMail } from '../accounts/account-mail.js';
import { MAIL } from '../mail/outbox.js';
import { mailErrand } from '../mail/sender.js';
import { mailUndelivered, UNDELIVERED } from '../push/mail-due.js';
import { alertMail } from './alert-mail.js';

const sendMail = mailErrand({ ...accountMail, [MAIL.alerts]: alertMail });

export const mailTasks = {
  [UNDELIVERED]: mailUndelivered,
  ...Object.fromEntries(Object.values(MAIL).map((kind) => [kind, sendMail])),
};
