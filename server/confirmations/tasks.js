import { sql } from 'kysely';
import { first } from '../db/queries.js';
import { soon } from '../due/schedule.js';
import { idsOf } from '../jobs/rows.js';
import { PRIORITY, queueMail } from '../mail/outbox.js';
import { mailKind } from '../mail/sender.js';
import { isAmong, newsOf } from './news.js';
import { bookedDays, confirmedDays, forgetDays, markDays, mayBelieve, noteTelling, readersOf } from './rows.js';
import { wordNews } from './wording.js';

// Every change to a cover's bookings puts its task off for two minutes. The task queues a message for each contact, and
// that is worded as it is sent, from what is true then and what they were last told. With nothing new, it is dropped.

const TASK = 'school-confirmation';
const MAIL = 'mail_school';

const isSettling = (ctx, cover_id) =>
  first(ctx, sql`select 1 from due_work where kind = ${TASK} and key = ${cover_id}`);

export const isOnItsWay = async (ctx, cover_id) =>
  (await isSettling(ctx, cover_id)) ??
  first(ctx, sql`select 1 from outbox where kind = ${MAIL} and details like ${`%${cover_id}%`} limit 1`);

async function queueConfirmations(tx, cover_id) {
  const readers = await readersOf(tx, cover_id);
  await queueMail(
    tx,
    readers.map((reader) => ({ kind: MAIL, priority: PRIORITY.booking, ...reader })),
  );
}

const isSameReader = (a, b) => ['cover_id', 'school_id', 'to'].every((name) => a[name] === b[name]);

async function write(tx, order) {
  const stillWanted = (await readersOf(tx, order.cover_id)).some((reader) => isSameReader(reader, order));
  if (!stillWanted || (await isSettling(tx, order.cover_id))) return undefined;

  const told = (await confirmedDays(tx, order)).filter(mayBelieve);
  const news = newsOf(await bookedDays(tx, order), told, tx.now());
  const untold = news.days.filter((day) => !isAmong(told, day));
  const unsure = told.filter((day) => !day.sent_at && isAmong(news.days, day));
  if (!untold.length && !unsure.length && !news.untrue.length) return undefined;
  return {
    to: order.to,
    ...(await wordNews(tx, order.school_id, news)),
    days: { fresh: await noteTelling(tx, order, untold), unsure: idsOf(unsure), untrue: idsOf(news.untrue) },
  };
}

/** While the mail server is down, several changes may each queue a message to one contact. One says it all. */
async function writeAll(tx, orders) {
  const messages = [];
  for (const order of orders) {
    messages.push(order === orders.find((other) => isSameReader(other, order)) && (await write(tx, order)));
  }
  return messages;
}

async function record(tx, { sent, unsent, refused }) {
  for (const { days } of sent) {
    const gone = { sent_at: tx.now(), refusal: null };
    await markDays(tx, [...days.fresh, ...days.unsure], gone);
    await markDays(tx, days.untrue, { ...gone, stands: 0 });
  }
  for (const { days, reason } of refused) await markDays(tx, Object.values(days).flat(), { refusal: reason });
  for (const message of unsent) if (!refused.includes(message)) await forgetDays(tx, message.days.fresh);
  if (sent.length || refused.length) tx.publish({ type: 'desk' });
}

export const confirmationTasks = { [TASK]: soon(queueConfirmations), [MAIL]: mailKind({ writeAll, record }) };
