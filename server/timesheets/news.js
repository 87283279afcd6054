import { mailLater } from '../push/mail-due.js';
import { notify, retire } from '../push/notify.js';

// Who hears of a change to a timesheet.

export function announce(tx, userIds) {
  tx.publish({ type: 'desk' });
  tx.publish({ type: 'changed', user_ids: userIds.filter(Boolean) });
}

/** A reminder or decision is no longer news once its timesheet has moved on. */
export const retireNotices = (tx, userId, jobId) =>
  retire(tx, { user_ids: [userId], kind: 'timesheet', job_ids: [jobId] });

/** Notifies the teachers of any number of `[day, title, body]`. */
export async function tell(tx, news, { mail = true } = {}) {
  const drafts = news
    .filter(([day]) => day.user_id)
    .map(([{ user_id, job_id }, title, body]) => ({ user_id, job_id, kind: 'timesheet', title, body }));
  const notifications = await notify(tx, drafts);
  if (mail) await mailLater(tx, notifications);
}
