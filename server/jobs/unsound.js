import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { BLOCKS, reasonsOf } from '../matching/conditions.js';
import { holderFits } from '../matching/rule.js';
import { idsOf } from './rows.js';

// A booking that has not ended is unsound if something now blocks it, or its holder has since marked its time off.

const MARKED_OFF = { code: 'marked_off', words: 'Has marked this time as unavailable', blocks: false };

const markAgainst = (day) =>
  `a.date = ${day}.date and a.user_id = ${day}.assigned_to and a.slot not in (${day}.slot, 'full')`;

const WHY = sql.raw(`case ${BLOCKS.map((name) => `when f.misfit_${name} = 1 then '${name}'`).join(' ')}
  when (select a.overruled from availability a where ${markAgainst('f')}) = 0 then '${MARKED_OFF.code}' end`);

const bookingFits = holderFits('jobs');

/** A relation of `job_id` and `why`. */
export const unsoundBookings = (
  ctx,
  among = sql`true`,
) => sql`(select f.job_id, ${WHY} as why from ${bookingFits(ctx)} as f
  where ${among} and f.status = 'assigned' and f.ends_at > ${ctx.now()} and ${WHY} is not null)`;

const unsoundAmong = (ctx, among) =>
  all(ctx, sql`select * from ${unsoundBookings(ctx, among)} as unsound order by job_id`);

export const unsoundBookingsOf = (ctx, userId) => unsoundAmong(ctx, sql`f.assigned_to = ${userId}`);

/** Gives each of these jobs `unsound`: the reason, or null. */
export async function withUnsound(ctx, jobs) {
  const rows = jobs.length ? await unsoundAmong(ctx, sql`f.job_id ${ctx.anyOf(idsOf(jobs))}`) : [];
  const reasons = new Map(
    rows.map(({ job_id, why }) => [job_id, why === MARKED_OFF.code ? MARKED_OFF : reasonsOf([why])[0]]),
  );
  return jobs.map((job) => ({ ...job, unsound: reasons.get(job.id) ?? null }));
}

/** A coordinator who books or moves days in spite of their holder's marks has been warned, and need not be again. */
export const overruleMarks = (tx, days) =>
  sql`update availability as a set overruled = 1 from jobs j
    where j.id ${tx.anyOf(idsOf(days))} and ${sql.raw(markAgainst('j'))}`.execute(tx.db);
