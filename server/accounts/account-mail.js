import { minutesAfter } from '../../rules/time.js';
import { MAIL } from '../mail/outbox.js';
import { mailKind } from '../mail/sender.js';
import { bodyOf } from '../mail/text.js';
import { makeEmailLink } from './addresses.js';
import { addPasswordLink } from './password-links.js';

const RESET_MINUTES = 60;
const WANTED_MINUTES = 24 * 60;

/** For mail that someone asked for. After a day without a mail server, they are no longer waiting for it. */
const onRequest = (write, options) =>
  mailKind({
    write: (tx, { user, queued_at }) =>
      minutesAfter(queued_at, WANTED_MINUTES) > tx.now() && write(tx, user, tx.config.agency.name),
    ...options,
  });

export const accountMail = {
  [MAIL.confirm]: onRequest(
    async (tx, user, agency) =>
      !user.email_confirmed_at && {
        subject: `Confirm your email address for ${agency}`,
        text: bodyOf(
          [`To let ${agency} email you, open this link within a day:`, await makeEmailLink(tx, user.id)],
          'If you did not ask for this, ignore it.',
        ),
      },
    { toUnconfirmed: true },
  ),
  [MAIL.reset]: onRequest(async (tx, user, agency) => ({
    subject: `Set a new password for ${agency}`,
    text: bodyOf(
      [
        'To set a new password, open this link within an hour:',
        (await addPasswordLink(tx, user.id, { minutes: RESET_MINUTES })).url,
      ],
      'If you did not ask for this, ignore it. Your password stays as it is.',
    ),
  })),
  [MAIL.test]: onRequest((tx, user, agency) => ({
    subject: `Test alert from ${agency}`,
    text: bodyOf('Email reaches you. If your phone made no sound, mark this sender as a VIP or as important.'),
  })),
};
