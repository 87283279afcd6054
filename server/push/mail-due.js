import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { londonDate, minutesAfter } from '../../rules/time.js';
import { TAKES_MAIL } from '../accounts/addresses.js';
import { all, distinct, first } from '../db/queries.js';
import { schedule } from '../due/schedule.js';
import { MAIL, PRIORITY, queueMail } from '../mail/outbox.js';
import { FAVOURITE, ROAD_TIME, TRAVEL_MIN } from '../matching/columns.js';
import { channelsOf } from './channels.js';
import { isNotice } from './notice-wording.js';

// Which notifications are emailed, and when.

export const UNDELIVERED = 'undelivered';

const UNDELIVERED_MINUTES = 2 / 60;
const UNSEEN_MINUTES = 2;

async function lookAt(tx, rows, run_at) {
  const ids = rows.map((row) => row.id);
  await schedule(tx, [{ kind: UNDELIVERED, key: newId(), run_at, details: JSON.stringify({ ids }) }]);
}

/** Notes that these notifications are to be emailed unless they get through first. One row, however many they are. */
export async function mailLater(tx, rows) {
  if (tx.config.mail && rows.length) await lookAt(tx, rows, minutesAfter(tx.now(), UNDELIVERED_MINUTES));
}

/** The same for alerts that hold again. One whose match had lapsed when its turn came was never emailed. */
export async function mailIfMissed(tx, ids) {
  if (!tx.config.mail || !ids.length) return;
  const missed = sql`select id from notifications where id ${tx.anyOf(ids)} and delivered_at is null and emailed_at is null`;
  await mailLater(tx, await all(tx, missed));
}

export async function mailTest(tx, user_id) {
  if (await first(tx, sql`select 1 from users u where u.id = ${user_id} and ${TAKES_MAIL}`)) {
    await queueMail(tx, [{ user_id, kind: MAIL.test }]);
  }
}

const PLACE_ON_CALL_LIST = sql.raw(
  `row_number() over (partition by n.job_id order by ${FAVOURITE} desc, ${TRAVEL_MIN}, u.id)`,
);

const unopened = (tx, ids) =>
  all(
    tx,
    sql`select n.id, n.user_id, n.job_id, n.kind, n.sent_at, n.delivered_at, j.date, ${PLACE_ON_CALL_LIST} as place
      from notifications n join users u on u.id = n.user_id left join teacher_profiles p on p.user_id = u.id
      left join jobs j on j.id = n.job_id left join schools s on s.id = j.school_id ${sql.raw(ROAD_TIME)}
      where n.id ${tx.anyOf(ids)} and n.opened_at is null and ${TAKES_MAIL}`,
  );

/** A timesheet can wait until the phone app next looks. A closed browser never does. */
async function whatCannotWait(tx, rows) {
  const canWait = ({ kind }) => kind === 'timesheet';
  if (!rows.some(canWait)) return rows;
  const channels = await channelsOf(tx, distinct(rows, 'user_id'));
  return rows.filter((row) => !canWait(row) || channels.get(row.user_id).platforms.every((name) => name === 'web'));
}

function priorityOf(row, today) {
  if (isNotice(row)) return PRIORITY.booking;
  return row.kind === 'match' && row.date <= today ? PRIORITY.today : PRIORITY.later;
}

/** Makes one message for each user of these and of what is still waiting for them. It keeps the best place of any. */
async function queueAlerts(tx, rows) {
  const waiting = await all(
    tx,
    sql`delete from outbox where user_id ${tx.anyOf(distinct(rows, 'user_id'))} and kind = ${MAIL.alerts}
      and begun = 0 returning *`,
  );
  const today = londonDate(tx.now());
  const parts = [
    ...waiting.map((row) => ({ ...row, ids: JSON.parse(row.details).ids })),
    ...rows.map((row) => ({ ...row, ids: [row.id], priority: priorityOf(row, today) })),
  ].sort((a, b) => a.priority - b.priority || a.place - b.place);

  const messages = new Map();
  for (const { user_id, ids, priority, place, queued_at } of parts) {
    if (messages.has(user_id)) messages.get(user_id).ids.push(...ids);
    else messages.set(user_id, { kind: MAIL.alerts, user_id, ids, priority, place, queued_at });
  }
  await queueMail(tx, [...messages.values()]);
}

/**
 * Queues mail for what no device has had. A new booking is confirmed whoever has it. A change that a device has waits a
 * little longer, to be seen, since that device may be a tab left open.
 */
export async function mailUndelivered(tx, _key, { ids }) {
  const [bookings, missed, unseen] = [[], [], []];
  const deadlineOf = (row) => minutesAfter(row.sent_at, UNSEEN_MINUTES);
  const hasTime = (row) => row.sent_at <= tx.now() && tx.now() < deadlineOf(row);
  for (const row of await unopened(tx, ids)) {
    if (row.kind === 'booked') bookings.push(row);
    else if (!row.delivered_at) missed.push(row);
    else if (isNotice(row)) (hasTime(row) ? unseen : missed).push(row);
  }
  for (const { id, user_id, job_id } of bookings) await confirmBooking(tx, { user_id, job_id, notice_id: id });
  if (missed.length) await queueAlerts(tx, await whatCannotWait(tx, missed));
  if (unseen.length) await lookAt(tx, unseen, deadlineOf(unseen[0]));
}

/** Takes `{user_id, job_id}`, and the `notice_id` if a coordinator made the booking. */
export const confirmBooking = (tx, booking) =>
  queueMail(tx, [{ kind: MAIL.booking, priority: PRIORITY.booking, ...booking }]);
