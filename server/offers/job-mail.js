import { sql } from 'kysely';
import { takesMail, unsubscribeLink } from '../accounts/addresses.js';
import { makeOfferLinks } from '../accounts/offer-links.js';
import { all } from '../db/queries.js';
import { mailKind } from '../mail/sender.js';
import { bodyOf, oneLine } from '../mail/text.js';
import { liveRecords } from '../push/live-records.js';
import { dayOf } from './offer.js';

const isMatch = (record) => record.kind === 'match';
const linesOf = (record) => (isMatch(record) ? [record.body] : record.body.split('\n'));

export const missedRecords = async (ctx, ids) =>
  (await liveRecords(ctx, ids)).filter((record) => !isMatch(record) || !(record.delivered_at || record.job.clash));

/** The alerts among these that are still worth an email, each with its job and link: notices first, then by start. */
async function alertsFor(tx, orders) {
  const missed = await missedRecords(
    tx,
    orders.filter(({ user }) => takesMail(user)).flatMap(({ ids }) => ids),
  );
  const held = missed.filter((record) => !record.job).map((record) => record.job_id);
  const jobs = held.length ? await all(tx, sql`select * from jobs where id ${tx.anyOf(held)}`) : [];
  const alerts = missed
    .map((record) => ({ ...record, job: record.job ?? jobs.find(({ id }) => id === record.job_id) }))
    .sort((a, b) => isMatch(a) - isMatch(b) || a.job.starts_at.localeCompare(b.job.starts_at));

  // There is no link for someone whose approval was withdrawn, or to a job that has been cut short and so is over.
  const teachers = orders.filter(({ user }) => user.role === 'teacher').map(({ user }) => user.id);
  const linked = [];
  for (const alert of alerts) {
    if (teachers.includes(alert.user_id) && (await dayOf(tx, { ...alert.job, ...alert }))) linked.push(alert);
  }
  for (const [index, link] of (await makeOfferLinks(tx, linked)).entries()) linked[index].link = link;
  return alerts;
}

function messageOf(config, user, alerts) {
  const [lead, ...more] = alerts;
  const stop = unsubscribeLink(config, user);
  const headline = `${lead.title}${isMatch(lead) ? ' ·' : ':'} ${linesOf(lead).join(' · ')}`;
  return {
    alerts,
    subject: oneLine(more.length ? `${headline} (and ${more.length} more)` : headline),
    text: bodyOf(
      ...alerts.map((alert) => [
        alert.title,
        ...linesOf(alert),
        alert.link && `${isMatch(alert) ? 'Accept or reject' : 'Tell us that you have seen this'}: ${alert.link.url}`,
      ]),
      'Do not forward this email: whoever has its links can answer for you.',
      [config.agency.name, `Stop job emails: ${stop}`],
    ),
    headers: { 'List-Unsubscribe': `<${stop}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  };
}

async function markEmailed(tx, alerts, at) {
  const ids = alerts.map((alert) => alert.id);
  if (ids.length) await sql`update notifications set emailed_at = ${at} where id ${tx.anyOf(ids)}`.execute(tx.db);
}

const alertsIn = (messages) => messages.flatMap((message) => message.alerts);
const noticesAmong = (alerts) => alerts.filter((alert) => !isMatch(alert));

export const alertMail = mailKind({
  async writeAll(tx, orders) {
    const alerts = await alertsFor(tx, orders);
    // A holder may read a notice from now on, so a change that is put back while it is on its way must be news too.
    await markEmailed(tx, noticesAmong(alerts), tx.now());
    return orders.map(({ user, ids }) => {
      const theirs = alerts.filter((alert) => ids.includes(alert.id));
      return theirs.length && messageOf(tx.config, user, theirs);
    });
  },

  async record(tx, { sent, unsent }) {
    await markEmailed(tx, alertsIn(sent), tx.now());
    for (const job_id of new Set(alertsIn(sent).map((alert) => alert.job_id))) tx.publish({ type: 'reach', job_id });

    await markEmailed(tx, noticesAmong(alertsIn(unsent.filter(({ order }) => order.row.begun === 1))), null);
    const unused = alertsIn(unsent).flatMap((alert) => alert.link?.secret_hash ?? []);
    if (unused.length) await sql`delete from offer_links where secret_hash ${tx.anyOf(unused)}`.execute(tx.db);
  },
});
