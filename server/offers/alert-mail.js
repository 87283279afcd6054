import { sql } from 'kysely';
import { heldUntil } from '../../rules/wording.js';
import { takesMail } from '../accounts/addresses.js';
import { makeOfferLinks } from '../accounts/offer-links.js';
import { all } from '../db/queries.js';
import { mailKind } from '../mail/sender.js';
import { isNotice } from '../push/notice-wording.js';
import { bookedDays } from './days.js';
import { isMatch, jobMessage, missedRecords, recordJobMail } from './job-mail.js';
import { isAlive } from './links.js';

const linesOf = (alert) => (isMatch(alert) ? [alert.body] : (alert.body?.split('\n') ?? []));
const rankOf = (alert) => `${isNotice(alert) ? 0 : isMatch(alert) ? 1 : 2} ${alert.job?.starts_at}`;

function actionOf(alert) {
  if (isMatch(alert)) return 'Accept or reject';
  return isNotice(alert) ? 'Tell us that you have seen this' : 'Your timesheet';
}

/** The alerts that these orders still have, each with its job and link: notices, then offers by start, then the rest. */
async function alertsFor(tx, orders) {
  const records = await missedRecords(
    tx,
    orders.filter(({ user }) => takesMail(user)).flatMap(({ ids }) => ids),
  );
  const held = records.flatMap((record) => (!record.job && record.job_id) || []);
  const jobs = held.length ? await all(tx, sql`select * from jobs where id ${tx.anyOf(held)}`) : [];
  const alerts = records
    .map((record) => ({ ...record, job: record.job ?? jobs.find(({ id }) => id === record.job_id) }))
    .sort((a, b) => rankOf(a).localeCompare(rankOf(b)));

  // A link would be dead for someone whose approval was withdrawn, or for a day that is long past.
  const teachers = orders.filter(({ user }) => user.role === 'teacher').map(({ user }) => user.id);
  const linked = [];
  for (const alert of alerts.filter(({ job, user_id }) => job && teachers.includes(user_id))) {
    if (isMatch(alert) || (await isAlive(tx, alert))) linked.push(alert);
  }
  for (const [index, link] of (await makeOfferLinks(tx, linked)).entries()) linked[index].link = link;
  return alerts;
}

async function messageOf(tx, user, alerts) {
  const [lead, ...more] = alerts;
  const headline = [lead.title, linesOf(lead).join(' · ')].filter(Boolean).join(isMatch(lead) ? ' · ' : ': ');
  const changed = alerts.filter(isNotice).map((alert) => alert.job_id);
  return jobMessage(tx, user, {
    subject: more.length ? `${headline} (and ${more.length} more)` : headline,
    paragraphs: alerts.map((alert) => [
      alert.title,
      ...linesOf(alert),
      isMatch(alert) && alert.job.first_until && `Held for you until ${heldUntil(alert.job, tx.now())}.`,
      alert.link && `${actionOf(alert)}: ${alert.link.url}`,
    ]),
    records: alerts,
    links: alerts.flatMap((alert) => alert.link ?? []),
    days: changed.length ? await bookedDays(tx, user.id, changed) : [],
  });
}

/** One message for all of a user's notifications that did not get through. */
export const alertMail = mailKind({
  async writeAll(tx, orders) {
    const alerts = await alertsFor(tx, orders);
    const messages = [];
    for (const { user, ids } of orders) {
      const theirs = alerts.filter((alert) => ids.includes(alert.id));
      messages.push(theirs.length && (await messageOf(tx, user, theirs)));
    }
    return messages;
  },
  record: recordJobMail,
});
