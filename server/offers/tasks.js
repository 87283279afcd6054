import { accountMail } from '../accounts/account-mail.js';
import { soon } from '../due/schedule.js';
import { MAIL } from '../mail/outbox.js';
import { mailUndelivered, UNDELIVERED } from '../push/mail-due.js';
import { alertMail } from './alert-mail.js';
import { bookingMail } from './booking-mail.js';

export const mailTasks = {
  ...accountMail,
  [MAIL.alerts]: alertMail,
  [MAIL.booking]: bookingMail,
  [UNDELIVERED]: soon(mailUndelivered),
};
