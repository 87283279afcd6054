import { sql } from 'kysely';
import { unsubscribeLink } from '../accounts/addresses.js';
import { bodyOf, oneLine } from '../mail/text.js';
import { liveRecords } from '../push/live-records.js';
import { isNotice } from '../push/notice-wording.js';
import { calendarFile } from './calendar.js';

// What alerts and confirmations of bookings share.

export const isMatch = (record) => record.kind === 'match';

/** Of these notifications, those that are still worth an email, worded as of now. */
export const missedRecords = async (ctx, ids) =>
  (await liveRecords(ctx, ids)).filter(
    (record) => isNotice(record) || !(record.delivered_at || record.emailed_at || record.job?.clash),
  );

async function markEmailed(tx, records, at) {
  const ids = records.map((record) => record.id);
  if (ids.length) await sql`update notifications set emailed_at = ${at} where id ${tx.anyOf(ids)}`.execute(tx.db);
}

/** A message that tells of these `records` and holds these offer `links`. Booked `days` go with it as a calendar file. */
export async function jobMessage(tx, user, { subject, paragraphs, records, links, days }) {
  // A holder may read a notice from now on, so a change that is put back while it is on its way must be news too.
  await markEmailed(tx, records.filter(isNotice), tx.now());
  const stop = unsubscribeLink(tx.config, user);
  return {
    records,
    links,
    subject: oneLine(subject),
    text: bodyOf(
      ...paragraphs,
      days.length > 0 && 'Open the attached file to bring your calendar up to date.',
      links.length > 0 && 'Do not forward this email: whoever has its links can answer for you.',
      [tx.config.agency.name, `Stop job emails: ${stop}`],
    ),
    attachments: days.length ? [calendarFile(tx, days)] : [],
    headers: { 'List-Unsubscribe': `<${stop}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  };
}

const recordsIn = (messages) => messages.flatMap((message) => message.records);

export async function recordJobMail(tx, { sent, unsent }) {
  await markEmailed(tx, recordsIn(sent), tx.now());
  for (const job_id of new Set(recordsIn(sent).flatMap((record) => record.job_id ?? [])))
    tx.publish({ type: 'reach', job_id });

  await markEmailed(tx, recordsIn(unsent.filter(({ order }) => order.row.begun === 1)).filter(isNotice), null);
  const unused = unsent.flatMap((message) => message.links).map((link) => link.secret_hash);
  if (unused.length) await sql`delete from offer_links where secret_hash ${tx.anyOf(unused)}`.execute(tx.db);
}
