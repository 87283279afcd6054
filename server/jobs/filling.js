import { sql } from 'kysely';
import { REFUSALS } from '../../rules/catalogue.js';
import { isTeacher } from '../accounts/users.js';
import { first } from '../db/queries.js';
import { conflict, invalid } from '../errors.js';
import { BLOCKS, refusalOf } from '../matching/conditions.js';
import { fits } from '../matching/rule.js';
import { claimDays } from './bookings.js';
import { changeBookings } from './changes.js';
import { closeOffer, turnDown } from './respond.js';
import { idsOf, lockDays } from './rows.js';
import { overruleMarks } from './unsound.js';

// What a coordinator records after ringing a teacher.

const jobFits = fits('jobs');
const BLOCKED = sql.raw(BLOCKS.map((name) => `misfit_${name} = 1`).join(' or '));

async function lockTeacher(tx, id, field = 'user_id') {
  await tx.lockRow('users', id);
  if (!(await isTeacher(tx, id))) throw invalid({ [field]: 'Choose an approved teacher' });
}

/** Books the open, locked days of one offer for a teacher, all or none. Only a condition that blocks stands in the way. */
export async function bookDays(tx, coordinator, days, { user_id: holder, told }, field) {
  await lockTeacher(tx, holder, field);
  const obstacles = sql`select * from ${jobFits(tx)} as f
    where job_id ${tx.anyOf(idsOf(days))} and user_id = ${holder} and (${BLOCKED})`;
  async function book() {
    if (await claimDays(tx, days, { holder, by: coordinator.id, onlyIf: sql`not exists (${obstacles})` })) return;
    throw refusalOf(await first(tx, obstacles));
  }
  await changeBookings(tx, days, book, { told });
  await overruleMarks(tx, days);
}

/** Gives an open or unfilled job, or every day of its offer, to a teacher. With `told`, they agreed on the phone. */
export async function bookJob(tx, coordinator, id, { revision, ...booking }) {
  const job = await lockDays(tx, id, { revision });
  if (job.assigned_to === booking.user_id) return;
  if (job.status === 'assigned') throw conflict('taken', REFUSALS.taken);
  if (job.status === 'cancelled') throw conflict('cancelled', 'This job was cancelled. Reopen it first');
  await bookDays(tx, coordinator, job.offer, booking);
  closeOffer(tx, job.offer, booking.user_id);
}

export async function noteSaidNo(tx, id, { user_id, reason }) {
  const job = await lockDays(tx, id);
  await lockTeacher(tx, user_id);
  if (job.assigned_to === user_id) throw conflict('held', 'This teacher has accepted the job. Replace them instead');
  await turnDown(tx, user_id, job, reason);
}
