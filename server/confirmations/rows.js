import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { all } from '../db/queries.js';

// confirmed_days has a row for each day that each contact has been told of. It is written as its message is, and has no
// `sent_at` until that has surely gone, so a booking that they may have heard of is still withdrawn. Once they have been
// told that a day does not stand, its row has `stands` 0, and the `sent_at` of that message.

// The first revision of u's checks that reads to a school as the latest does. The DBS number is no part of that.
const CHECKS_REVISION = sql`coalesce((select min(c.revision) from checks c
  where c.user_id = u.id and (c.dates, coalesce(c.cleared_until, '')) = (
    select dates, coalesce(cleared_until, '') from checks where user_id = u.id order by revision desc limit 1)), 1)`;

export const bookedDays = (ctx, { cover_id, school_id }) =>
  all(
    ctx,
    sql`select j.*, u.id as user_id, u.name, case when j.ends_at > ${ctx.now()} then ${CHECKS_REVISION} end as checks_revision
      from jobs j join users u on u.id = j.assigned_to
      where j.cover_id = ${cover_id} and j.school_id = ${school_id} and j.status = 'assigned' order by j.starts_at, j.id`,
  );

const toldTo = ({ cover_id, school_id, to }) =>
  sql`cover_id = ${cover_id} and school_id = ${school_id} and address = ${to}`;

export const confirmedDays = (ctx, reader) =>
  all(
    ctx,
    sql`select c.*, u.name from confirmed_days c left join users u on u.id = c.user_id
      where ${toldTo(reader)} order by c.ends_at, c.id`,
  );

export const mayBelieve = (row) => Boolean(row.stands && (row.sent_at || !row.refusal));

/** Each `{cover_id, school_id, to}` that hears of this cover, which an edit may have moved from one school to another. */
export const readersOf = async (ctx, cover_id) =>
  (
    await all(
      ctx,
      sql`select distinct school_id, email from school_contacts where confirmations = 1 and school_id in (
        select school_id from jobs where cover_id = ${cover_id}
        union select school_id from confirmed_days where cover_id = ${cover_id}) order by email`,
    )
  ).map(({ school_id, email }) => ({ cover_id, school_id, to: email }));

/** Notes the days that a message is about to tell of for the first time, and returns their ids. */
export async function noteTelling(tx, reader, days) {
  const { cover_id, school_id, to: address } = reader;
  const rows = days.map(({ user_id, date, start_time, end_time, ends_at, checks_revision }) => {
    return { id: newId(), cover_id, school_id, address, user_id, date, start_time, end_time, ends_at, checks_revision };
  });
  await sql`delete from confirmed_days where ${toldTo(reader)} and sent_at is null and refusal is not null`.execute(
    tx.db,
  );
  await tx.insertMany('confirmed_days', rows);
  return rows.map((row) => row.id);
}

const these = (tx, ids) => sql`id ${tx.anyOf(ids)}`;
export const markDays = (tx, ids, columns) =>
  tx.db.updateTable('confirmed_days').set(columns).where(these(tx, ids)).execute();
export const forgetDays = (tx, ids) => tx.db.deleteFrom('confirmed_days').where(these(tx, ids)).execute();
